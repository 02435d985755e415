import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useSettings } from '../contexts/SettingsContext.js';

/** Returns playHaptic('selection' | 'light' | 'medium' | 'success'), which honors the setting. */
export function useHaptics() {
  const { haptics } = useServices();
  const { isHapticsEnabled } = useSettings().settings;
  return useCallback(
    (effectName) => {
      if (isHapticsEnabled) {
        haptics.playEffect(effectName);
      }
    },
    [haptics, isHapticsEnabled],
  );
}
