import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to the screen reader on mount and whenever it changes, while isEnabled. It
 * replaces aria-live, which iOS ignores.
 */
export function useAnnouncement(message, isEnabled = true) {
  useEffect(() => {
    if (isEnabled) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isEnabled]);
}
