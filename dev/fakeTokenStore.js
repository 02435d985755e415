const KEY = 'dev.credentials';

/** `storage` has the interface of AsyncStorage. */
export function createFakeTokenStore(storage) {
  return {
    readCredentials: async () => JSON.parse(await storage.getItem(KEY)),
    writeCredentials: (credentials) => storage.setItem(KEY, JSON.stringify(credentials)),
    deleteCredentials: () => storage.removeItem(KEY),
  };
}
