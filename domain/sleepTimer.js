import { MINUTE_MS, SECOND_MS } from '../utils/dates.js';
import { clampValue } from '../utils/math.js';

export const SLEEP_TIMER_DURATIONS_MINUTES = [15, 30, 60];

const FADE_DURATION_MS = 30 * SECOND_MS;

/** The timer is a wall-clock deadline, so a pause does not extend it. */
export function createSleepTimer(durationMinutes, epochMs) {
  return { durationMinutes, endsAt: epochMs + durationMinutes * MINUTE_MS };
}

export function isSleepTimerExpired(sleepTimer, epochMs) {
  return sleepTimer !== null && epochMs >= sleepTimer.endsAt;
}

/** Returns a gain from 1 to 0. The curve is quadratic because a linear fade sounds abrupt at its end. */
export function calculateFadeVolume(sleepTimer, epochMs) {
  if (sleepTimer === null) {
    return 1;
  }
  const remainingFraction = (sleepTimer.endsAt - epochMs) / FADE_DURATION_MS;
  return clampValue(remainingFraction, 0, 1) ** 2;
}
