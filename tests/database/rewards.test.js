import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDailyGoals } from '../../database/activityRepository.js';
import { getPet } from '../../database/petRepository.js';
import { getProfile } from '../../database/profileRepository.js';
import {
  claimExpiredQuestRewards,
  claimQuestReward,
  getQuestBoard,
} from '../../database/questRepository.js';
import { getReflectionPage, saveReflection } from '../../database/reflectionRepository.js';
import { claimWeekPlanReward, getWeekPlan } from '../../database/weekPlanRepository.js';
import { WEEK_PLAN_KINDS } from '../../domain/weekPlan.js';
import { createOnboardedDatabase, getNoonTimestamp, recordActivities } from '../support/rewards.js';

const TODAY = '2027-03-10';
const timestamp = getNoonTimestamp(TODAY);

test('an activity completes the goal of its kind', async () => {
  const database = await createOnboardedDatabase();

  await recordActivities(database, TODAY, ['breathe']);

  assert.deepEqual(await getDailyGoals(database, TODAY), [
    { kind: 'checkin', isDone: false },
    { kind: 'breathe', isDone: true },
    { kind: 'journal', isDone: false },
  ]);
});

test('a goal gives 20 energy once, however often it is repeated', async () => {
  const database = await createOnboardedDatabase({ energy: 40 });

  await recordActivities(database, TODAY, ['journal', 'journal', 'journal']);

  assert.equal((await getPet(database)).energy, 60);
});

test('energy is capped at 100', async () => {
  const database = await createOnboardedDatabase({ energy: 90 });

  await recordActivities(database, TODAY, ['checkin']);

  assert.equal((await getPet(database)).energy, 100);
});

test('an activity that is not a goal of the day gives no energy', async () => {
  const database = await createOnboardedDatabase();

  await recordActivities(database, TODAY, ['worry']);

  assert.equal((await getPet(database)).energy, 0);
});

test('concurrent claims pay a quest reward once', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, ['checkin', 'breathe']);
  const claim = { rewardId: '2027-03-10:two-goals', timestamp };

  await Promise.all([claimQuestReward(database, claim), claimQuestReward(database, claim)]);

  assert.equal((await getProfile(database)).coins, 8);
});

test('an incomplete quest pays nothing', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, ['checkin']);

  await claimQuestReward(database, { rewardId: '2027-03-10:two-goals', timestamp });

  assert.equal((await getProfile(database)).coins, 0);
});

test('a completed quest keeps its reward after it expires', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, ['checkin', 'breathe']);

  const { expiredRewards } = await getQuestBoard(database, '2027-05-01');

  assert.deepEqual({ ...expiredRewards }, { rewardCount: 1, coinCount: 8 });
});

test('claimExpiredQuestRewards excludes the rewards of active quests', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, ['checkin', 'breathe']);
  await recordActivities(database, '2027-03-12', ['checkin']);

  await claimExpiredQuestRewards(database, { timestamp: getNoonTimestamp('2027-03-12') });

  assert.equal((await getProfile(database)).coins, 8);
});

test('the first-week plan has no deadline', async () => {
  const database = await createOnboardedDatabase();

  await recordActivities(database, '2028-01-01', ['lesson', 'worry']);

  assert.equal((await getWeekPlan(database)).doneCount, 2);
});

test('concurrent claims pay the first-week reward once', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, WEEK_PLAN_KINDS);

  await Promise.all([
    claimWeekPlanReward(database, { timestamp }),
    claimWeekPlanReward(database, { timestamp }),
  ]);

  assert.equal((await getProfile(database)).coins, 50);
});

test('an incomplete first-week plan pays nothing', async () => {
  const database = await createOnboardedDatabase();
  await recordActivities(database, TODAY, WEEK_PLAN_KINDS.slice(1));

  await claimWeekPlanReward(database, { timestamp });

  assert.equal((await getProfile(database)).coins, 0);
});

test('saving a reflection twice stores one row', async () => {
  const database = await createOnboardedDatabase();
  const reflection = { id: 'first', kind: 'checkin', text: 'Lighter', timestamp };

  await Promise.all([saveReflection(database, reflection), saveReflection(database, reflection)]);

  assert.equal((await getReflectionPage(database, null)).rows.length, 1);
});
