import { writeRows } from '../../database/batchWrite.js';
import { saveJournalEntry } from '../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../database/moodRepository.js';
import { saveSafetyPlanItem } from '../../database/safetyPlanRepository.js';
import { saveThoughtRecord } from '../../database/thoughtRecordRepository.js';
import { saveWorry, setWorryStatus } from '../../database/worryRepository.js';
import { getCreationDate } from '../../domain/entries.js';
import { getCyclicItem } from '../../domain/rotation.js';
import { DAY_MS, HOUR_MS } from '../../utils/dates.js';
import { MINIMUM_HISTORY_AGE_MS } from './timeline.js';
import ENTRIES from './toolsEntries.json' with { type: 'json' };

const SAFETY_PLAN_DAY_INDEX = 6;

const getMoodTags = (score, index) => getCyclicItem(ENTRIES.moodTagsByScore[score], index);

/** The entries of toolsEntries.json are keyed by dayIndex. */
export async function seedToolsDay({ services, database, dayIndex, getTimestampAt }) {
  async function seedEntry(saveEntry, fields, timestamp) {
    const id = services.random.createId();
    await saveEntry(database, { ...fields, id, timestamp });
    return id;
  }

  const score = ENTRIES.moodScores[dayIndex];
  if (score) {
    const checkIn = {
      score,
      tags: getMoodTags(score, dayIndex),
      note: ENTRIES.moodNotes[dayIndex] ?? '',
    };
    await seedEntry(
      saveMoodCheckIn,
      checkIn,
      getTimestampAt(8 + ((dayIndex * 4) % 9), (dayIndex * 17) % 60),
    );
  }
  if (ENTRIES.thoughtRecords[dayIndex]) {
    await seedEntry(saveThoughtRecord, ENTRIES.thoughtRecords[dayIndex], getTimestampAt(17, 40));
  }
  if (ENTRIES.worries[dayIndex]) {
    const { isDone, planDayOffset, ...worry } = ENTRIES.worries[dayIndex];
    const planAt = planDayOffset ? getTimestampAt(9).epochMs + planDayOffset * DAY_MS : null;
    const id = await seedEntry(
      saveWorry,
      { ...worry, planAt, isReminderEnabled: false },
      getTimestampAt(18, 15),
    );
    if (isDone) {
      await setWorryStatus(database, { id, status: 'done', timestamp: getTimestampAt(19) });
    }
  }
  if (dayIndex === SAFETY_PLAN_DAY_INDEX) {
    for (const [index, item] of ENTRIES.safetyPlanItems.entries()) {
      await seedEntry(saveSafetyPlanItem, item, getTimestampAt(20, index));
    }
  }
  if (ENTRIES.journalEntries[dayIndex]) {
    await seedEntry(saveJournalEntry, ENTRIES.journalEntries[dayIndex], getTimestampAt(21, 30));
  }
}

/** Inserts rows intervalMs apart, before the seeded month. They earn no rewards. */
async function insertHistory(context, { tableName, rowCount, intervalMs, createFields }) {
  const { services, database, historyScale, timestamp } = context;
  const rows = Array.from({ length: Math.round(rowCount * historyScale) }, (_, index) => {
    const createdAt = timestamp.epochMs - MINIMUM_HISTORY_AGE_MS - index * intervalMs;
    const row = {
      id: services.random.createId(),
      createdAt,
      updatedAt: createdAt,
      utcOffsetMinutes: timestamp.utcOffsetMinutes,
    };
    return { ...row, ...createFields(row, index) };
  });
  await database.transaction().execute((transaction) => writeRows(transaction, tableName, rows));
}

export async function seedToolsHistory(context) {
  const scores = ENTRIES.moodScores.filter(Boolean);
  const journalEntries = Object.values(ENTRIES.journalEntries);
  await insertHistory(context, {
    tableName: 'moodCheckIns',
    rowCount: 10_000,
    intervalMs: 7 * HOUR_MS,
    createFields(row, index) {
      const score = getCyclicItem(scores, index);
      const tags = JSON.stringify(getMoodTags(score, index));
      return { localDate: getCreationDate(row), score, tags, note: '' };
    },
  });
  await insertHistory(context, {
    tableName: 'journalEntries',
    rowCount: 3000,
    intervalMs: DAY_MS,
    createFields: (row, index) => getCyclicItem(journalEntries, index),
  });
}
