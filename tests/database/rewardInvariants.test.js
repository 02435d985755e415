import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { recordActivity } from '../../database/activityRepository.js';
import { claimAdventure, startAdventure } from '../../database/adventureRepository.js';
import { claimGift } from '../../database/giftRepository.js';
import { getPet } from '../../database/petRepository.js';
import { endPause, getProfile, startPause } from '../../database/profileRepository.js';
import { claimExpiredQuestRewards, claimQuestReward } from '../../database/questRepository.js';
import { purchaseDecor } from '../../database/shopRepository.js';
import { claimWeekPlanReward } from '../../database/weekPlanRepository.js';
import { DECOR_ITEMS, getDecorItem } from '../../domain/decor.js';
import { GOAL_KINDS, isGoalActivity } from '../../domain/goals.js';
import { sumRewardCoins } from '../../domain/quests.js';
import { HOUR_MS } from '../../utils/dates.js';
import { selectAllRows } from '../support/database.js';
import { createOnboardedDatabase, getNoonTimestamp } from '../support/rewards.js';

// The claims name every row, claimed or not, so that a missing guard would pay twice.
const ACTIONS = {
  async recordActivities(database, { kinds, timestamp }) {
    for (const kind of kinds) {
      await database
        .transaction()
        .execute((transaction) => recordActivity(transaction, { kind, timestamp }));
    }
  },
  async claimEveryAdventure(database, { timestamp }) {
    for (const { id } of await selectAllRows(database, 'adventures')) {
      await claimAdventure(database, { id, timestamp });
    }
  },
  async claimEveryQuestReward(database, { timestamp }) {
    for (const { id } of await selectAllRows(database, 'questRewards')) {
      await claimQuestReward(database, { rewardId: id, timestamp });
    }
  },
  claimExpiredQuestRewards,
  startAdventure,
  claimGift,
  claimWeekPlanReward,
  purchaseDecor,
  startPause,
  endPause,
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  kinds: fc.subarray(GOAL_KINDS, { minLength: 2 }),
  decorId: fc.constantFrom(...DECOR_ITEMS.slice(0, 10).map(({ id }) => id)),
  randomPercentage: fc.integer({ min: 0, max: 99 }),
  clockDeltaHours: fc.oneof(
    { weight: 19, arbitrary: fc.integer({ min: -24, max: 36 }) },
    { weight: 1, arbitrary: fc.constantFrom(-30 * 24, 30 * 24) },
  ),
  utcOffsetMinutes: fc.constantFrom(-480, 0, 330, 780),
});

async function calculateExpectedCoinCount(database) {
  const { weekPlanClaimedAt } = await getProfile(database);
  const gifts = await selectAllRows(database, 'giftClaims');
  const claimedRewards = [
    ...(await selectAllRows(database, 'adventures')),
    ...(await selectAllRows(database, 'questRewards')),
  ].filter((reward) => reward.claimedAt !== null);
  const spentCoinCount = (await selectAllRows(database, 'ownedDecor'))
    .filter(({ id }) => !gifts.some((gift) => gift.decorId === id))
    .reduce((sum, { id }) => sum + getDecorItem(id).price, 0);
  const weekPlanCoinCount = weekPlanClaimedAt === null ? 0 : 50;
  return sumRewardCoins([...gifts, ...claimedRewards]) + weekPlanCoinCount - spentCoinCount;
}

async function readBalances(database) {
  const goals = (await selectAllRows(database, 'dailyActivities')).filter(isGoalActivity);
  const adventures = await selectAllRows(database, 'adventures');
  return {
    coinCount: (await getProfile(database)).coins,
    expectedCoinCount: await calculateExpectedCoinCount(database),
    energy: (await getPet(database)).energy,
    uncappedEnergy: 20 * goals.length - 50 * adventures.length,
  };
}

/** Runs each step twice concurrently, and returns the steps with the balances after each. */
async function runSteps(steps) {
  const database = await createOnboardedDatabase();
  const results = [];
  let { epochMs } = getNoonTimestamp('2027-03-10');
  for (const [stepIndex, step] of steps.entries()) {
    epochMs += step.clockDeltaHours * HOUR_MS;
    const runAction = (id) =>
      ACTIONS[step.actionName](database, {
        ...step,
        id,
        timestamp: { epochMs, utcOffsetMinutes: step.utcOffsetMinutes },
        getRandomFraction: () => step.randomPercentage / 100,
      });
    await Promise.all([runAction(`${stepIndex}-first`), runAction(`${stepIndex}-second`)]);
    results.push({ stepIndex, ...step, ...(await readBalances(database)) });
  }
  return results;
}

const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }));
const sequences = fc.sample(sequenceArbitrary, { seed: 20270310, numRuns: 12 });
const stepResults = (await Promise.all(sequences.map(runSteps))).flat();

for (const [description, isValid] of [
  [
    'coins equal each reward paid once minus purchases',
    ({ coinCount, expectedCoinCount }) => coinCount === expectedCoinCount,
  ],
  ['coins are not negative', ({ coinCount }) => coinCount >= 0],
  ['energy is from 0 to 100', ({ energy }) => energy >= 0 && energy <= 100],
  [
    'energy is at most what distinct goals paid minus adventures',
    ({ energy, uncappedEnergy }) => energy <= uncappedEnergy,
  ],
]) {
  test(`after every step, ${description}`, () => {
    const invalidResult = stepResults.find((result) => !isValid(result));

    assert.equal(invalidResult, undefined);
  });
}
