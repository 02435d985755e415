import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** Calls onForeground on mount and on each return from the background. */
export function useForegroundEffect(onForeground) {
  const isInForeground = useIsInForeground();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    if (isInForeground) {
      handleForeground();
    }
  }, [isInForeground]);
}
