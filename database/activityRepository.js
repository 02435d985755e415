import { ENERGY_PER_GOAL, getGoalKinds, isGoalActivity } from '../domain/goals.js';
import { advanceStreak } from '../domain/streak.js';
import { getLocalDate } from '../utils/dates.js';
import { adjustEnergy } from './petRepository.js';
import { getProfile, updateProfile } from './profileRepository.js';
import { storeQuestRewards } from './questRepository.js';

/**
 * Advances goals, energy, streak, quests and the first-week plan. `kind` is one of GOAL_KINDS, or
 * 'reflection', 'adventure' or 'purchase'. Only the first activity of a kind on a day counts.
 */
export async function recordActivity(transaction, { kind, timestamp }) {
  const activity = { day: getLocalDate(timestamp), kind };
  const insertedRow = await transaction
    .insertInto('dailyActivities')
    .values(activity)
    .onConflict((conflict) => conflict.doNothing())
    .returning('kind')
    .executeTakeFirst();
  const profile = await getProfile(transaction);
  if (!insertedRow || !profile) {
    return;
  }
  if (isGoalActivity(activity)) {
    await adjustEnergy(transaction, { energyDelta: ENERGY_PER_GOAL, timestamp });
    await updateProfile(transaction, { changes: advanceStreak(profile, activity.day), timestamp });
  }
  await storeQuestRewards(transaction, timestamp);
}

/** Returns the three goals of localDate as { kind, isDone }. */
export async function getDailyGoals(database, localDate) {
  const activities = await database
    .selectFrom('dailyActivities')
    .select('kind')
    .where('day', '=', localDate)
    .execute();
  return getGoalKinds(localDate).map((kind) => ({
    kind,
    isDone: activities.some((activity) => activity.kind === kind),
  }));
}
