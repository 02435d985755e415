import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createApiClient } from '../services/apiClient.js';
import { createDeviceServices } from '../services/createDeviceServices.js';
import { documents } from '../services/documents.js';
import { mediaCache } from '../services/mediaCache.js';
import { tokenStore } from '../services/tokenStore.js';
import { createFakeBackupExclusion } from './fakeBackupExclusion.js';
import { createFakeBilling } from './fakeBilling.js';
import { createFakeBrowserDocuments } from './fakeBrowserDocuments.js';
import { createFakeBrowserMediaCache } from './fakeBrowserMediaCache.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeNotifier } from './fakeNotifier.js';
import { createFakeQuickActions } from './fakeQuickActions.js';
import { createFakeTokenStore } from './fakeTokenStore.js';
import { IS_BROWSER, LAUNCH_PARAMETERS } from './platform.js';

const DEFAULT_API_PORT = 8787;

/** The dev backend runs on the computer that serves the bundle. ?apiPort=none disables it. */
function getApiUrl() {
  const port = LAUNCH_PARAMETERS.get('apiPort') ?? DEFAULT_API_PORT;
  if (port === 'none') {
    return null;
  }
  const hostname = IS_BROWSER
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${Number(port)}`;
}

export function createDevServices() {
  const deviceServices = createDeviceServices();
  const clock = createFakeClock();
  const network = createFakeNetwork();
  deviceServices.network.subscribeToConnectivity(network.setIsOnline);

  return {
    ...deviceServices,
    apiClient: createApiClient({
      baseUrl: getApiUrl(),
      tokenStore: IS_BROWSER ? createFakeTokenStore(AsyncStorage) : tokenStore,
      clock,
    }),
    backupExclusion: createFakeBackupExclusion(),
    billing: createFakeBilling({ storage: AsyncStorage, clock }),
    clock,
    documents: IS_BROWSER ? createFakeBrowserDocuments() : documents,
    mediaCache: IS_BROWSER ? createFakeBrowserMediaCache() : mediaCache,
    network,
    notifier: createFakeNotifier({ storage: AsyncStorage }),
    quickActions: createFakeQuickActions(),
  };
}
