import { StatusBar } from 'expo-status-bar';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';

/** A covered screen stays mounted, so `style`, 'light' or 'dark', applies only while it is visible. */
export function ScreenStatusBar({ style }) {
  return useIsScreenVisible() ? <StatusBar style={style} /> : null;
}
