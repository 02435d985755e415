import { createServices } from '../../../services/createServices.js';
import { createTestServices } from '../../support/createTestServices.js';

// The preset has no mocks for the native modules in modules/.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    ['PendingQuickAction', 'StoreBilling'].includes(name) ? {} : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

// These two packages publish their own mocks, which the preset does not install.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// At import, these two use parts of their native modules that the preset does not mock.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

// The methods with which a test controls or inspects a stand-in. The app never calls them.
const TEST_METHOD_NAMES = {
  backupExclusion: ['getIsDatabaseExcluded'],
  billing: ['purchaseOutsideApp', 'revokePurchase', 'setResult'],
  clock: ['advanceTime', 'getOffsetMs', 'setTime', 'setTimeZone'],
  documents: ['setPickedFileText'],
  keepAwake: ['getActiveTags'],
  links: ['receiveUrl'],
  mediaCache: ['listFiles', 'resumeDownloads', 'suspendDownloads'],
  network: ['getIsOnline', 'setIsOnline'],
  notifier: ['setPermissionResponse', 'setPermissionStatus', 'tapNotification'],
  quickActions: ['selectSosAction'],
};

const productionServices = createServices({ apiUrl: 'https://api.stillpaw.test' });
// In production, audioDriver is private to the audio service.
const { audioDriver, ...testServices } = createTestServices();

function listMethodNames(service) {
  return Object.keys(service)
    .filter((name) => typeof service[name] === 'function')
    .sort();
}

test('production has the same services as the tests', () => {
  expect(Object.keys(productionServices).sort()).toEqual(Object.keys(testServices).sort());
});

test.each(Object.keys(testServices))('%s has the same methods as its stand-in', (serviceName) => {
  const expectedNames = listMethodNames(testServices[serviceName]).filter(
    (name) => !TEST_METHOD_NAMES[serviceName]?.includes(name),
  );

  expect(listMethodNames(productionServices[serviceName])).toEqual(expectedNames);
});

test('an HTTPS apiUrl is the base of every request URL', () => {
  expect(productionServices.apiClient.getAbsoluteUrl('/health')).toBe(
    'https://api.stillpaw.test/health',
  );
});

test.each(['http://api.stillpaw.test', 'api.stillpaw.test', '', undefined])(
  'apiUrl %p leaves the server unreachable',
  (apiUrl) => {
    const { apiClient } = createServices({ apiUrl });

    expect(() => apiClient.getAbsoluteUrl('/health')).toThrow('/health is unreachable');
  },
);
