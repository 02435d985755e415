import * as v from 'valibot';
import { moodCheckInSchema } from '../domain/mood.js';
import { getLocalDate } from '../utils/dates.js';
import { deleteEntry, getEntry, saveEntry } from './entryRepository.js';
import { selectPage } from './pagination.js';

const RECENT_CHECK_IN_COUNT = 100;

const parseRow = (row) => ({ ...row, tags: JSON.parse(row.tags) });

export async function saveMoodCheckIn(database, { id, draftKey, timestamp, ...fields }) {
  const { score, tags, note } = v.parse(moodCheckInSchema, fields);
  await saveEntry(database, 'moodCheckIns', {
    id,
    values: { score, tags: JSON.stringify(tags), note },
    insertValues: { localDate: getLocalDate(timestamp) },
    activityKind: 'checkin',
    draftKey,
    timestamp,
  });
}

export function deleteMoodCheckIn(database, { id }) {
  return deleteEntry(database, 'moodCheckIns', id);
}

export async function getMoodCheckIn(database, id) {
  const row = await getEntry(database, 'moodCheckIns', id);
  return row && parseRow(row);
}

/** Returns the last check-in of localDate, or null. */
export async function getLatestMoodCheckIn(database, localDate) {
  const row = await database
    .selectFrom('moodCheckIns')
    .selectAll()
    .where('localDate', '=', localDate)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? parseRow(row) : null;
}

export async function getMoodCheckInPage(database, cursor) {
  const query = database.selectFrom('moodCheckIns').selectAll();
  const { rows, nextCursor } = await selectPage(query, { sortColumn: 'createdAt', cursor });
  return { rows: rows.map(parseRow), nextCursor };
}

/** Returns the distinct tags of the last RECENT_CHECK_IN_COUNT check-ins, most recent first. */
export async function getRecentMoodTags(database) {
  const rows = await database
    .selectFrom('moodCheckIns')
    .select('tags')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_CHECK_IN_COUNT)
    .execute();
  return [...new Set(rows.flatMap((row) => parseRow(row).tags))];
}

/**
 * Returns { localDate, averageScore } for each day from startDate to endDate inclusive, oldest
 * first. A day with no check-in has no row.
 */
export function getDailyMoodAverages(database, { startDate, endDate }) {
  return database
    .selectFrom('moodCheckIns')
    .select(({ fn }) => ['localDate', fn.avg('score').as('averageScore')])
    .where('localDate', '>=', startDate)
    .where('localDate', '<=', endDate)
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}
