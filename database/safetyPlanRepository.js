import * as v from 'valibot';
import { safetyPlanItemSchema } from '../domain/safetyPlan.js';
import { deleteEntry, getEntry, saveEntry } from './entryRepository.js';

export async function saveSafetyPlanItem(database, { id, draftKey, timestamp, ...fields }) {
  const values = v.parse(safetyPlanItemSchema, fields);
  await saveEntry(database, 'safetyPlan', { id, values, draftKey, timestamp });
}

export function deleteSafetyPlanItem(database, { id }) {
  return deleteEntry(database, 'safetyPlan', id);
}

export function getSafetyPlanItem(database, id) {
  return getEntry(database, 'safetyPlan', id);
}

/** Returns the items of every section, oldest first. */
export function getSafetyPlanItems(database) {
  return database.selectFrom('safetyPlan').selectAll().orderBy('createdAt').orderBy('id').execute();
}
