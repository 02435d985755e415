import { MINIMUM_SESSION_COUNT } from '../../domain/sos.js';
import { MINUTE_MS } from '../../utils/dates.js';

/** Explains why calculateBetterRate(counts) is null. */
export function describeMissingRate({ skippedCount }) {
  return skippedCount >= MINIMUM_SESSION_COUNT
    ? 'How often you felt better appears once you answer the question after a session.'
    : `How often you felt better appears after ${MINIMUM_SESSION_COUNT} sessions.`;
}

/** endedAt is null when the app was terminated during the session. */
export function formatSessionDuration({ startedAt, endedAt }) {
  if (endedAt === null) {
    return 'Length not recorded';
  }
  const durationMs = endedAt - startedAt;
  return durationMs < MINUTE_MS ? 'Under 1 min' : `${Math.round(durationMs / MINUTE_MS)} min`;
}
