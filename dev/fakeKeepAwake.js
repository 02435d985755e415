export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    acquireLock: (tag) => activeTags.add(tag),
    releaseLock: (tag) => activeTags.delete(tag),
    getActiveTags: () => [...activeTags],
  };
}
