import * as Linking from 'expo-linking';
import { links } from '../../../services/links.js';

let mockStoredUrl = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => mockStoredUrl,
  clearInitialURL() {
    mockStoredUrl = null;
  },
}));

test('getLaunchUrl returns the stored URL once', async () => {
  mockStoredUrl = 'stillpaw://sos';

  const urls = [await links.getLaunchUrl(), await links.getLaunchUrl()];

  expect(urls).toEqual(['stillpaw://sos', null]);
});

test('a URL that a subscriber received is not a launch URL', async () => {
  links.subscribeToUrls(jest.fn());
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  mockStoredUrl = 'stillpaw://sos';

  emitUrl({ url: mockStoredUrl });

  expect(await links.getLaunchUrl()).toBeNull();
});
