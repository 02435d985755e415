import { getStreakCount } from '../domain/streak.js';
import { getDailyGoals } from './activityRepository.js';
import { getUnclaimedAdventure } from './adventureRepository.js';
import { getNextGiftDate } from './giftRepository.js';
import { getPet } from './petRepository.js';
import { getProfile } from './profileRepository.js';
import { getQuestBoard } from './questRepository.js';
import { getReflectedGoalKinds } from './reflectionRepository.js';
import { getRoom } from './roomRepository.js';
import { getLatestSosSession } from './sosRepository.js';
import { getWeekPlan } from './weekPlanRepository.js';

function getLatestMood(database) {
  return database
    .selectFrom('moodCheckIns')
    .select(['score', 'createdAt'])
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns everything that Home shows on localDate, or null when there is no profile. */
export async function getHomeState(database, localDate) {
  const profile = await getProfile(database);
  if (!profile) {
    return null;
  }
  return {
    localDate,
    coinCount: profile.coins,
    streakCount: getStreakCount(profile, localDate),
    pet: await getPet(database),
    room: await getRoom(database),
    goals: await getDailyGoals(database, localDate),
    reflectedGoalKinds: await getReflectedGoalKinds(database, localDate),
    adventure: await getUnclaimedAdventure(database),
    nextGiftDate: await getNextGiftDate(database, localDate),
    questBoard: await getQuestBoard(database, localDate),
    weekPlan: profile.weekPlanClaimedAt === null ? await getWeekPlan(database) : null,
    latestSosSession: await getLatestSosSession(database),
    latestMood: await getLatestMood(database),
  };
}
