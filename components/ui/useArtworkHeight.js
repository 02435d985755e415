import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../contexts/ViewportContext.js';
import { clampValue } from '../../utils/math.js';

/** Returns the height of the safe area minus reservedHeight, clamped to the given range. */
export function useArtworkHeight({ reservedHeight, minimumHeight, maximumHeight }) {
  const insets = useSafeAreaInsets();
  const { height, hasLargeText } = useViewport();
  if (hasLargeText) {
    return minimumHeight;
  }
  const availableHeight = height - insets.top - insets.bottom - reservedHeight;
  return clampValue(availableHeight, minimumHeight, maximumHeight);
}
