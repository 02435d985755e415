import { recordActivity } from './activityRepository.js';
import { deleteDraft } from './draftRepository.js';
import { sql } from './kysely.cjs';
import { truncateWriteAheadLog } from './writeAheadLog.js';

// Operations on the tables whose rows have id, createdAt, utcOffsetMinutes and updatedAt.

export async function getEntry(database, tableName, id) {
  const row = await database
    .selectFrom(tableName)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ?? null;
}

/** updatedAt increases even if the clock moved backward, because an import keeps the greater one. */
export async function updateEntry(database, tableName, { id, values, timestamp }) {
  await database
    .updateTable(tableName)
    .set({ ...values, updatedAt: sql`max(updatedAt + 1, ${timestamp.epochMs})` })
    .where('id', '=', id)
    .execute();
}

/**
 * Inserts or updates row `id` and deletes the draft at draftKey. insertValues and activityKind
 * apply to an insert only, so an entry counts as one activity however often it is saved.
 */
export function saveEntry(
  database,
  tableName,
  { id, values, insertValues, activityKind, draftKey = id, timestamp },
) {
  const { epochMs, utcOffsetMinutes } = timestamp;
  return database.transaction().execute(async (transaction) => {
    const storedRow = await getEntry(transaction, tableName, id);
    if (!storedRow) {
      await transaction
        .insertInto(tableName)
        .values({
          id,
          createdAt: epochMs,
          updatedAt: epochMs,
          utcOffsetMinutes,
          ...insertValues,
          ...values,
        })
        .execute();
      if (activityKind) {
        await recordActivity(transaction, { kind: activityKind, timestamp });
      }
    } else if (Object.keys(values).some((column) => values[column] !== storedRow[column])) {
      await updateEntry(transaction, tableName, { id, values, timestamp });
    }
    await deleteDraft(transaction, draftKey);
  });
}

/** Deletes row `id` and its unsaved edits, whose draft key is the id. */
export async function deleteEntry(database, tableName, id) {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom(tableName).where('id', '=', id).execute();
    await deleteDraft(transaction, id);
  });
  await truncateWriteAheadLog(database);
}
