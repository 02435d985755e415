import { useIsFocused } from '@react-navigation/native';
import { useSosState } from '../contexts/SosContext.js';
import { useIsInForeground } from './useAppState.js';

/** False while another screen or SOS covers the calling screen, and in the background. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const { isSosOpen } = useSosState();
  return isFocused && isInForeground && !isSosOpen;
}
