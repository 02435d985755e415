import { parseSettings } from '../domain/settings.js';

const STORAGE_KEY = 'stillpaw.settings';
const DELETION_FLAG_KEY = 'stillpaw.isDeletionPending';

/** `storage` has the getItem, setItem and removeItem methods of AsyncStorage. */
export function createSettingsStore(storage) {
  return {
    async readSettings() {
      const json = await storage.getItem(STORAGE_KEY);
      return parseSettings(JSON.parse(json ?? '{}'));
    },
    writeSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
    deleteSettings: () => storage.removeItem(STORAGE_KEY),

    // The flag has its own key, because it must outlive both the database and the settings.
    getIsDeletionPending: async () => (await storage.getItem(DELETION_FLAG_KEY)) !== null,
    setIsDeletionPending: (isPending) =>
      isPending
        ? storage.setItem(DELETION_FLAG_KEY, 'true')
        : storage.removeItem(DELETION_FLAG_KEY),
  };
}
