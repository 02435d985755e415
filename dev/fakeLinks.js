import { createEmitter } from '../utils/emitter.js';

export function createFakeLinks({ launchUrl = null } = {}) {
  const incomingUrls = createEmitter();
  const openedUrls = [];
  return {
    openUrl: async (url) => openedUrls.push(url),
    openSystemSettings: async () => openedUrls.push('app-settings:'),
    getLaunchUrl: async () => launchUrl,
    subscribeToUrls: incomingUrls.addListener,

    openedUrls,
    receiveUrl: incomingUrls.emitEvent,
  };
}
