import { countCalendarDays } from '../utils/dates.js';

// A streak is { streakCount, streakLastDay, streakProtectedDay, pausedDay }. streakLastDay is the
// last day with a goal, and streakProtectedDay is the last day that an ended pause covered.

// UTC offsets span 26 hours, so travel moves the local date back by at most 2 days.
const MAXIMUM_TRAVEL_DAY_COUNT = 2;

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
  const { streakLastDay } = streak;
  const dayFields = { streakLastDay: localDate, streakProtectedDay: null };
  if (streakLastDay === null || localDate > streakLastDay) {
    return { ...dayFields, streakCount: getStreakCount(streak, localDate) + 1 };
  }
  // After a clock that was set ahead is corrected, the count continues from localDate.
  const isClockCorrected = countCalendarDays(localDate, streakLastDay) > MAXIMUM_TRAVEL_DAY_COUNT;
  return isClockCorrected ? dayFields : {};
}

/** Returns the fields that ending a pause on localDate changes. A broken streak stays broken. */
export function protectStreak(streak, localDate) {
  return getStreakCount(streak, localDate) > 0 ? { streakProtectedDay: localDate } : {};
}
