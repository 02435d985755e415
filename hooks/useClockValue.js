import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { MINUTE_MS, getLocalDate } from '../utils/dates.js';
import { subscribeToAppState } from './useAppState.js';

/**
 * Returns selectValue(timestamp), which must be a primitive that is constant within one interval.
 * It is evaluated at each multiple of intervalMs, on a return to the foreground and on a clock
 * adjustment, and the caller renders only when it changes.
 */
export function useClockValue(selectValue, intervalMs = MINUTE_MS) {
  const { clock } = useServices();

  const subscribeToClock = useCallback(
    (onChange) => {
      let timeoutId;
      function scheduleTick() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(
          handleTick,
          intervalMs - (clock.getTimestamp().epochMs % intervalMs),
        );
      }
      function handleTick() {
        scheduleTick();
        onChange();
      }
      scheduleTick();
      const unsubscribeFromAppState = subscribeToAppState(handleTick);
      const unsubscribeFromAdjustments = clock.subscribeToAdjustments(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribeFromAppState();
        unsubscribeFromAdjustments();
      };
    },
    [clock, intervalMs],
  );

  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getTimestamp()));
}

/** Returns today's local date, and renders again at local midnight. */
export function useLocalDate() {
  return useClockValue(getLocalDate);
}
