import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordActivity } from '../../database/activityRepository.js';
import { claimGift, getNextGiftDate } from '../../database/giftRepository.js';
import { getHomeState } from '../../database/homeRepository.js';
import { endPause, startPause } from '../../database/profileRepository.js';
import { createOnboardedDatabase, getNoonTimestamp, recordActivities } from '../support/rewards.js';
import { parseTimestamp } from '../support/timestamps.js';

async function createDatabaseWithStreak(streakCount, streakLastDay) {
  const database = await createOnboardedDatabase();
  await database.updateTable('profile').set({ streakCount, streakLastDay }).execute();
  return database;
}

async function readStreakCount(database, localDate) {
  return (await getHomeState(database, localDate)).streakCount;
}

async function recordPause(database, firstDay, lastDay) {
  await startPause(database, { timestamp: getNoonTimestamp(firstDay) });
  await endPause(database, { timestamp: getNoonTimestamp(lastDay) });
}

async function recordWestwardTravel(database) {
  await claimGift(database, {
    timestamp: parseTimestamp('2027-06-11T00:30-04:00'),
    getRandomFraction: () => 0.5,
  });
  await getHomeState(database, '2027-06-11');
  await recordActivity(database, {
    kind: 'checkin',
    timestamp: parseTimestamp('2027-06-10T22:00-07:00'),
  });
}

test('the streak holds through the day after the last goal', async () => {
  const database = await createDatabaseWithStreak(5, '2027-02-01');

  assert.equal(await readStreakCount(database, '2027-02-02'), 5);
});

test('a goal late on the next day advances the streak', async () => {
  const database = await createDatabaseWithStreak(5, '2027-02-01');

  await recordActivity(database, {
    kind: 'checkin',
    timestamp: parseTimestamp('2027-02-02T22:30+00:00'),
  });

  assert.equal(await readStreakCount(database, '2027-02-02'), 6);
});

test('the streak is 0 after a day without a goal', async () => {
  const database = await createDatabaseWithStreak(5, '2027-02-01');

  assert.equal(await readStreakCount(database, '2027-02-03'), 0);
});

test('a goal after a missed day starts a new streak', async () => {
  const database = await createDatabaseWithStreak(5, '2027-02-01');

  await recordActivities(database, '2027-02-03', ['checkin']);

  assert.equal(await readStreakCount(database, '2027-02-03'), 1);
});

test('several goals on one day advance the streak once', async () => {
  const database = await createDatabaseWithStreak(2, '2027-03-09');

  await recordActivities(database, '2027-03-10', ['checkin', 'journal', 'journal']);

  assert.equal(await readStreakCount(database, '2027-03-10'), 3);
});

test('reading a later date before westward travel stores no reset', async () => {
  const database = await createDatabaseWithStreak(7, '2027-06-09');

  await recordWestwardTravel(database);

  assert.equal(await readStreakCount(database, '2027-06-10'), 8);
});

test('after westward travel, the next gift follows the latest claimed date', async () => {
  const database = await createDatabaseWithStreak(7, '2027-06-09');

  await recordWestwardTravel(database);

  assert.equal(await getNextGiftDate(database, '2027-06-10'), '2027-06-12');
});

test('a goal on the previous date after westward travel does not count a day twice', async () => {
  const database = await createDatabaseWithStreak(7, '2027-06-11');
  await recordActivities(database, '2027-06-10', ['checkin']);

  await recordActivities(database, '2027-06-11', ['checkin']);

  assert.equal(await readStreakCount(database, '2027-06-11'), 7);
});

test('the streak advances after a clock that was set ahead is corrected', async () => {
  const database = await createDatabaseWithStreak(1, '2030-01-01');
  await recordActivities(database, '2027-03-10', ['checkin']);

  await recordActivities(database, '2027-03-11', ['checkin']);

  assert.equal(await readStreakCount(database, '2027-03-11'), 2);
});

test('a pause that ended with the clock set ahead protects no day after the next goal', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');
  await recordPause(database, '2027-03-01', '2030-01-01');

  await recordActivities(database, '2027-03-04', ['checkin']);

  assert.equal(await readStreakCount(database, '2027-03-06'), 0);
});

test('the streak is unchanged during a pause', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');

  await startPause(database, { timestamp: getNoonTimestamp('2027-03-01') });

  assert.equal(await readStreakCount(database, '2027-04-01'), 4);
});

test('the streak is unchanged after a pause', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');

  await recordPause(database, '2027-03-01', '2027-03-04');

  assert.equal(await readStreakCount(database, '2027-03-04'), 4);
});

test('a goal on the last day of a pause advances the streak', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');
  await recordPause(database, '2027-03-01', '2027-03-04');

  await recordActivities(database, '2027-03-04', ['checkin']);

  assert.equal(await readStreakCount(database, '2027-03-04'), 5);
});

test('the first and last days of a pause need no goal', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');

  await recordPause(database, '2027-03-02', '2027-03-04');

  assert.equal(await readStreakCount(database, '2027-03-05'), 4);
});

test('a missed day after a pause breaks the streak', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');

  await recordPause(database, '2027-03-01', '2027-03-04');

  assert.equal(await readStreakCount(database, '2027-03-06'), 0);
});

test('a pause does not restore a broken streak', async () => {
  const database = await createDatabaseWithStreak(4, '2027-03-01');

  await recordPause(database, '2027-03-03', '2027-03-04');

  assert.equal(await readStreakCount(database, '2027-03-04'), 0);
});
