import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDailyMoodAverages,
  getLatestMoodCheckIn,
  getMoodCheckIn,
  getRecentMoodTags,
  saveMoodCheckIn,
} from '../../database/moodRepository.js';
import { createTestDatabase } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

const RANGE = { startDate: '2027-05-10', endDate: '2027-05-12' };

function saveMood(database, isoTime, fields) {
  const timestamp = parseTimestamp(isoTime);
  return saveMoodCheckIn(database, {
    id: isoTime,
    score: 3,
    tags: [],
    note: '',
    timestamp,
    ...fields,
  });
}

async function getAveragedDates(database) {
  return (await getDailyMoodAverages(database, RANGE)).map(({ localDate }) => localDate);
}

test('getDailyMoodAverages averages the check-ins of a day', async () => {
  const database = await createTestDatabase();
  await saveMood(database, '2027-05-10T08:00-07:00', { score: 2 });
  await saveMood(database, '2027-05-10T12:00-07:00', { score: 5 });

  const dailyAverages = await getDailyMoodAverages(database, RANGE);

  assert.deepEqual(dailyAverages, [{ localDate: '2027-05-10', averageScore: 3.5 }]);
});

test('getDailyMoodAverages returns only days in the range that have a check-in', async () => {
  const database = await createTestDatabase();
  for (const day of ['09', '10', '12', '13']) {
    await saveMood(database, `2027-05-${day}T08:00-07:00`);
  }

  assert.deepEqual(await getAveragedDates(database), ['2027-05-10', '2027-05-12']);
});

test('a check-in at 23:30 in Los Angeles counts on its local date', async () => {
  const database = await createTestDatabase();

  await saveMood(database, '2027-05-10T23:30-07:00');

  assert.deepEqual(await getAveragedDates(database), ['2027-05-10']);
});

test('an edit in Berlin keeps the local date of Los Angeles', async () => {
  const database = await createTestDatabase();
  await saveMood(database, '2027-05-10T23:30-07:00', { id: 'mood' });

  await saveMood(database, '2027-05-12T09:00+02:00', { id: 'mood', score: 4 });

  assert.equal((await getMoodCheckIn(database, 'mood')).localDate, '2027-05-10');
});

test('getRecentMoodTags returns distinct tags, most recent first', async () => {
  const database = await createTestDatabase();
  await saveMood(database, '2027-05-10T08:00-07:00', { tags: ['Work', 'Choir'] });
  await saveMood(database, '2027-05-11T08:00-07:00', { tags: ['Sleep', 'Work'] });

  assert.deepEqual(await getRecentMoodTags(database), ['Sleep', 'Work', 'Choir']);
});

test('getLatestMoodCheckIn returns the last check-in of localDate', async () => {
  const database = await createTestDatabase();
  await saveMood(database, '2027-05-10T08:00-07:00', { score: 4 });
  await saveMood(database, '2027-05-10T12:00-07:00', { score: 2 });
  await saveMood(database, '2027-05-11T08:00-07:00', { score: 5 });

  assert.equal((await getLatestMoodCheckIn(database, '2027-05-10')).score, 2);
});

test('saveMoodCheckIn rejects score 6', async () => {
  const database = await createTestDatabase();

  await assert.rejects(saveMood(database, '2027-05-10T08:00-07:00', { score: 6 }), {
    name: 'ValiError',
  });
});
