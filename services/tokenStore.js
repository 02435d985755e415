import * as SecureStore from 'expo-secure-store';

const KEY = 'credentials';

// A download can start while the phone is locked. The item is not restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores { token, email }. A guest's email is null. */
export const tokenStore = {
  readCredentials: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  writeCredentials: (credentials) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
