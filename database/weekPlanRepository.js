import { WEEK_PLAN_KINDS, WEEK_PLAN_REWARD_COINS, evaluateWeekPlan } from '../domain/weekPlan.js';
import { adjustCoins, getProfile, updateProfile } from './profileRepository.js';

export async function getWeekPlan(database) {
  const rows = await database
    .selectFrom('dailyActivities')
    .select('kind')
    .distinct()
    .where('kind', 'in', WEEK_PLAN_KINDS)
    .execute();
  return evaluateWeekPlan(rows.map((row) => row.kind));
}

/** Does nothing unless the plan is complete and unclaimed. */
export function claimWeekPlanReward(database, { timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const { weekPlanClaimedAt } = await getProfile(transaction);
    const { isComplete } = await getWeekPlan(transaction);
    if (isComplete && weekPlanClaimedAt === null) {
      await updateProfile(transaction, {
        changes: { weekPlanClaimedAt: timestamp.epochMs },
        timestamp,
      });
      await adjustCoins(transaction, { coinDelta: WEEK_PLAN_REWARD_COINS, timestamp });
    }
  });
}
