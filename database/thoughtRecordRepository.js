import * as v from 'valibot';
import { thoughtRecordSchema } from '../domain/thoughtRecord.js';
import { deleteEntry, getEntry, saveEntry } from './entryRepository.js';
import { selectPage } from './pagination.js';

export async function saveThoughtRecord(database, { id, draftKey, timestamp, ...fields }) {
  await saveEntry(database, 'thoughtRecords', {
    id,
    values: v.parse(thoughtRecordSchema, fields),
    activityKind: 'thought',
    draftKey,
    timestamp,
  });
}

export function deleteThoughtRecord(database, { id }) {
  return deleteEntry(database, 'thoughtRecords', id);
}

export function getThoughtRecord(database, id) {
  return getEntry(database, 'thoughtRecords', id);
}

export function getThoughtRecordPage(database, cursor) {
  const query = database.selectFrom('thoughtRecords').selectAll();
  return selectPage(query, { sortColumn: 'createdAt', cursor });
}
