import { parseReflectionText } from '../domain/reflections.js';
import { getLocalDate } from '../utils/dates.js';
import { recordActivity } from './activityRepository.js';
import { deleteDraft } from './draftRepository.js';
import { selectPage } from './pagination.js';
import { truncateWriteAheadLog } from './writeAheadLog.js';

export function getReflectionDraftKey(kind) {
  return `goalReflection:${kind}`;
}

export function saveReflection(database, { id, kind, text, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .replaceInto('goalReflections')
      .values({
        id,
        kind,
        text: parseReflectionText(text),
        day: getLocalDate(timestamp),
        createdAt: timestamp.epochMs,
        utcOffsetMinutes: timestamp.utcOffsetMinutes,
      })
      .execute();
    await deleteDraft(transaction, getReflectionDraftKey(kind));
    await recordActivity(transaction, { kind: 'reflection', timestamp });
  });
}

export async function deleteReflection(database, { id }) {
  await database.deleteFrom('goalReflections').where('id', '=', id).execute();
  await truncateWriteAheadLog(database);
}

export function getReflectionPage(database, cursor) {
  return selectPage(database.selectFrom('goalReflections').selectAll(), {
    sortColumn: 'createdAt',
    cursor,
  });
}

export async function getReflectedGoalKinds(database, localDate) {
  const rows = await database
    .selectFrom('goalReflections')
    .select('kind')
    .where('day', '=', localDate)
    .execute();
  return rows.map((row) => row.kind);
}
