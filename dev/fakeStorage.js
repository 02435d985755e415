/** An in-memory stand-in for AsyncStorage. */
export function createFakeStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
