import { SettingsScreen } from './SettingsScreen.js';

export const SETTINGS_ROUTES = [{ name: 'Settings', getComponent: () => SettingsScreen }];
