import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight.js';
import { SIZES } from './theme.js';

const MINIMUM_BOTTOM_GAP = 8;

/** The geometry that the floating SOS button and the bar to its left share. */
export function useBottomBarLayout() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { isNarrow } = useViewport();
  const margin = isNarrow ? 8 : 14;
  const gap = isNarrow ? 8 : 10;
  const isKeyboardVisible = keyboardHeight > 0;

  return {
    isKeyboardVisible,
    margin,
    rightOffset: margin + SIZES.sosLauncher + gap,
    bottomOffset: isKeyboardVisible
      ? keyboardHeight + MINIMUM_BOTTOM_GAP
      : Math.max(insets.bottom, MINIMUM_BOTTOM_GAP),
  };
}
