import { DAY_MS } from '../../utils/dates.js';

/** Onboarding is on dayIndex 0. */
export const TODAY_INDEX = 30;

/** The rows that largeHistory adds are at least this old, so they precede onboarding. */
export const MINIMUM_HISTORY_AGE_MS = (TODAY_INDEX + 1) * DAY_MS;
