import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useSosState } from '../contexts/SosContext.js';
import { useIsInForeground } from './useAppState.js';

/** False while another screen or SOS covers the calling screen, and in the background. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  // Deferred, so that the first frame of SOS does not wait for the covered screen to render.
  const isSosOpen = useDeferredValue(useSosState().isSosOpen);
  return isFocused && isInForeground && !isSosOpen;
}
