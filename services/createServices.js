import { createApiClient } from './apiClient.js';
import { pauseOnOutputDisconnect } from './audioOutput.js';
import { backupExclusion } from './backupExclusion.js';
import { createDeviceServices } from './createDeviceServices.js';
import { documents } from './documents.js';
import { mediaCache } from './mediaCache.js';
import { notifier } from './notifier.js';
import { quickActions } from './quickActions.js';
import { storeBilling } from './storeBilling.js';
import { tokenStore } from './tokenStore.js';

/** An apiUrl that is missing or not HTTPS leaves the server features unreachable. */
export function createServices({ apiUrl }) {
  const deviceServices = createDeviceServices();
  pauseOnOutputDisconnect(deviceServices.audio);
  const baseUrl = apiUrl?.startsWith('https://') ? apiUrl : null;
  return {
    ...deviceServices,
    apiClient: createApiClient({ baseUrl, tokenStore, clock: deviceServices.clock }),
    backupExclusion,
    billing: storeBilling,
    documents,
    mediaCache,
    notifier,
    quickActions,
  };
}
