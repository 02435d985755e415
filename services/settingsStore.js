import { parseSettings } from '../domain/settings.js';

const STORAGE_KEY = 'stillpaw.settings';

/** `storage` has the getItem, setItem and removeItem methods of AsyncStorage. */
export function createSettingsStore(storage) {
  return {
    async readSettings() {
      const json = await storage.getItem(STORAGE_KEY);
      return parseSettings(JSON.parse(json ?? '{}'));
    },
    writeSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
    deleteSettings: () => storage.removeItem(STORAGE_KEY),
  };
}
