import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Android emits only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

const getReportedHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Returns the distance from the bottom of the window to the top of the keyboard, or 0. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [reportedHeight, setReportedHeight] = useState(getReportedHeight);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setReportedHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setReportedHeight(0)),
      // On iOS, a caller that mounts during the hide animation has missed keyboardWillHide.
      Keyboard.addListener('keyboardDidHide', () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android subtracts the navigation bar from the height, though the window extends under it.
  const isInsetExcluded = Platform.OS === 'android' && reportedHeight > 0;
  return isInsetExcluded ? reportedHeight + insets.bottom : reportedHeight;
}
