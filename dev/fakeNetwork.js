import { createEmitter } from '../utils/emitter.js';

export function createFakeNetwork() {
  const changes = createEmitter();
  let isOnline = true;

  return {
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return changes.addListener(listener);
    },

    getIsOnline: () => isOnline,
    setIsOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      changes.emitEvent(isOnline);
    },
  };
}
