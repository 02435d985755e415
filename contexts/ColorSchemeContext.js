import { createContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from './SettingsContext.js';

/** The name of the palette in force: 'light', 'dark' or 'night'. */
export const ColorSchemeContext = createContext('light');

/** Provides `scheme`, or without it the scheme of the theme setting. */
export function ColorSchemeProvider({ scheme, children }) {
  const { settings } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = settings.theme === 'system' ? systemScheme : settings.theme;
  return <ColorSchemeContext value={scheme ?? preferredScheme}>{children}</ColorSchemeContext>;
}
