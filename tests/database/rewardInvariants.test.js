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

/** Runs each step as a double tap, and calls assertInvariant(database) after it. */
async function runSteps(steps, assertInvariant) {
  const database = await createOnboardedDatabase();
  let { epochMs } = getNoonTimestamp('2027-03-10');
  for (const [index, step] of steps.entries()) {
    epochMs += step.clockDeltaHours * HOUR_MS;
    const runAction = (id) =>
      ACTIONS[step.actionName](database, {
        ...step,
        id,
        timestamp: { epochMs, utcOffsetMinutes: step.utcOffsetMinutes },
        getRandomFraction: () => step.randomPercentage / 100,
      });
    await Promise.all([runAction(`${index}-first`), runAction(`${index}-second`)]);
    await assertInvariant(database);
  }
}

function checkInvariant(assertInvariant) {
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }));
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(steps, assertInvariant)),
    { seed: 20270310, numRuns: 12, endOnFailure: true },
  );
}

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

test('coins equal each reward paid once minus purchases, and are never negative', () =>
  checkInvariant(async (database) => {
    const { coins } = await getProfile(database);

    assert.equal(coins, await calculateExpectedCoinCount(database));
    assert.ok(coins >= 0);
  }));

test('energy stays within 0 to 100 and never exceeds what distinct goals paid', () =>
  checkInvariant(async (database) => {
    const { energy } = await getPet(database);
    const goalCount = (await selectAllRows(database, 'dailyActivities')).filter(
      isGoalActivity,
    ).length;
    const adventureCount = (await selectAllRows(database, 'adventures')).length;

    assert.ok(energy >= 0 && energy <= 100);
    assert.ok(energy <= 20 * goalCount - 50 * adventureCount);
  }));
