import * as v from 'valibot';
import { getInitialWorryStatus, normalizeWorry, worrySchema } from '../domain/worry.js';
import { deleteEntry, getEntry, saveEntry, updateEntry } from './entryRepository.js';
import { selectPage } from './pagination.js';

const parseRow = (row) => ({
  ...row,
  isActionable: row.isActionable === 1,
  isReminderEnabled: row.isReminderEnabled === 1,
});

export async function saveWorry(database, { id, draftKey, timestamp, ...fields }) {
  const worry = v.parse(worrySchema, normalizeWorry(fields));
  await saveEntry(database, 'worries', {
    id,
    values: {
      ...worry,
      isActionable: Number(worry.isActionable),
      isReminderEnabled: Number(worry.isReminderEnabled),
      status: getInitialWorryStatus(worry),
    },
    activityKind: 'worry',
    draftKey,
    timestamp,
  });
}

export function setWorryStatus(database, { id, status, timestamp }) {
  return updateEntry(database, 'worries', { id, values: { status }, timestamp });
}

export function deleteWorry(database, { id }) {
  return deleteEntry(database, 'worries', id);
}

export async function getWorry(database, id) {
  const row = await getEntry(database, 'worries', id);
  return row && parseRow(row);
}

export async function getWorryPage(database, { status, cursor }) {
  const query = database.selectFrom('worries').selectAll().where('status', '=', status);
  const { rows, nextCursor } = await selectPage(query, { sortColumn: 'createdAt', cursor });
  return { rows: rows.map(parseRow), nextCursor };
}
