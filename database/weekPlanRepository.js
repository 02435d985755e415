import { WEEK_PLAN_KINDS, WEEK_PLAN_REWARD_COINS, evaluateWeekPlan } from '../domain/weekPlan.js';
import { adjustCoins, getProfile, updateProfile } from './profileRepository.js';

export async function getWeekPlan(database) {
  // EXISTS stops at the first row of a kind, where DISTINCT would scan the whole history.
  const flagsByKind = await database
    .selectNoFrom(({ exists, selectFrom }) =>
      WEEK_PLAN_KINDS.map((kind) =>
        exists(selectFrom('dailyActivities').select('kind').where('kind', '=', kind)).as(kind),
      ),
    )
    .executeTakeFirst();
  return evaluateWeekPlan(WEEK_PLAN_KINDS.filter((kind) => flagsByKind[kind] === 1));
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
