import { countCalendarDays } from '../utils/dates.js';

// A streak is { streakCount, streakLastDay, streakProtectedDay, pausedDay }. streakLastDay is the
// last day with a goal, and streakProtectedDay is the last day that an ended pause covered.

/** Returns the count on localDate. A missed day is derived here and never stored. */
export function getStreakCount(streak, localDate) {
  const referenceDay = streak.pausedDay ?? localDate;
  const isUnbroken = [streak.streakLastDay, streak.streakProtectedDay].some(
    (day) => day !== null && countCalendarDays(day, referenceDay) <= 1,
  );
  return isUnbroken ? streak.streakCount : 0;
}

/** Returns the fields that a goal on localDate changes. */
export function advanceStreak(streak, localDate) {
  if (streak.streakLastDay !== null && localDate <= streak.streakLastDay) {
    return {};
  }
  return { streakCount: getStreakCount(streak, localDate) + 1, streakLastDay: localDate };
}

/** Returns the fields that ending a pause on localDate changes. A broken streak stays broken. */
export function protectStreak(streak, localDate) {
  return getStreakCount(streak, localDate) > 0 ? { streakProtectedDay: localDate } : {};
}
