import { createEmitter } from '../utils/emitter.js';

export function createFakeQuickActions({ isLaunchedBySosAction = false } = {}) {
  const sosActions = createEmitter();
  let isLaunchActionPending = isLaunchedBySosAction;
  let isRegistered = false;

  return {
    async registerSosAction() {
      isRegistered = true;
    },
    subscribeToSosAction(listener) {
      if (isLaunchActionPending) {
        isLaunchActionPending = false;
        listener();
      }
      return sosActions.addListener(listener);
    },

    selectSosAction() {
      if (!isRegistered) {
        throw new Error('selectSosAction requires an earlier call to registerSosAction');
      }
      sosActions.emitEvent();
    },
  };
}
