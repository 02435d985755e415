import { usePlaybackState } from '../../contexts/PlaybackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { isSleepTimerExpired } from '../../domain/sleepTimer.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { createTimestamp } from '../../utils/dates.js';
import { formatLocalTime } from '../../utils/formatting.js';

/** Returns { durationMinutes, endTimeText }, or null without a timer or after it has expired. */
export function useSleepTimer() {
  const { clock } = useServices();
  const { sleepTimer } = usePlaybackState();
  const isExpired = useClockValue(({ epochMs }) => isSleepTimerExpired(sleepTimer, epochMs));
  if (sleepTimer === null || isExpired) {
    return null;
  }
  const { durationMinutes, endsAt } = sleepTimer;
  const endTimeText = formatLocalTime(createTimestamp(endsAt, clock.getUtcOffsetMinutes));
  return { durationMinutes, endTimeText };
}
