import { screen } from '@testing-library/react-native';
import { getScenario } from '../../../dev/scenarios/index.js';
import { advanceClock, pressButton, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { renderRoute } from '../../support/renderRoute.js';
import { pressStoreButton } from '../premium/paywallActions.js';
import { getPlayingUris, renderSleepTab, renderSoundscapes } from './sleepActions.js';

const WAVES_URI = 'file:///cache/media/slow-waves.m4a';

const createHttpError = (status) => Object.assign(new Error(`Status ${status}`), { status });

async function renderOfflinePlayer() {
  const services = await renderSoundscapes({ hasPremium: true });
  await runAction(() => services.network.setIsOnline(false));
  await pressButton('Slow waves');
  return services;
}

async function renderRemovalConfirmation() {
  const services = await renderSoundscapes({ hasPremium: true });
  await pressButton('Slow waves');
  await pressButton('Back');
  await pressButton('Remove download of Slow waves');
  return services;
}

test('a locked item opens the paywall and plays after the purchase', async () => {
  const services = await renderSleepTab();
  await pressButton('Slow waves');
  await pressStoreButton(/^Start /);

  await pressButton('Continue');

  expect(getPlayingUris(services)).toEqual([WAVES_URI]);
});

test('the player locks a downloaded item once premium has lapsed', async () => {
  const services = await renderSoundscapes({ hasPremium: true });
  await pressButton('Slow waves');
  await pressButton('Pause');
  await services.billing.revokePurchase();

  await advanceClock(services, { days: 8 });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('the player shows a locked item when the stored manifest is unreadable', async () => {
  const services = createTestServices();
  await getScenario('onboarded')(services);
  const database = await services.databaseConnection.getDatabase();
  await database.schema.dropTable('contentManifest').execute();

  await renderRoute(
    { name: 'SleepPlayer', params: { itemId: 'slow-waves' } },
    { scenario: null, services },
  );

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('a download that completes after the player was closed does not play', async () => {
  const services = await renderSoundscapes({ hasPremium: true });
  services.mediaCache.suspendDownloads();
  await pressButton('Slow waves');
  await pressButton('Back');

  await runAction(services.mediaCache.resumeDownloads);

  expect(getPlayingUris(services)).toEqual([]);
});

test('an unavailable item offers the bundled item of its kind', async () => {
  const services = await renderOfflinePlayer();

  await pressButton('Play Soft rain');

  expect(getPlayingUris(services)).toEqual(['soft-rain.m4a']);
});

test('Not available offline is cleared when connectivity returns', async () => {
  const { network } = await renderOfflinePlayer();

  await runAction(() => network.setIsOnline(true));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('after a 403, the download is repeated with a newly registered token', async () => {
  const { apiClient, mediaCache } = await renderSoundscapes({ hasPremium: true });
  apiClient.routeHandlers['POST /entitlement'] = ({ token }) => ({
    status: token === 'guest-1' ? 401 : 200,
  });
  jest.spyOn(mediaCache, 'downloadFile').mockRejectedValueOnce(createHttpError(403));

  await pressButton('Slow waves');

  expect(mediaCache.downloads).toMatchObject([{ headers: { Authorization: 'Bearer guest-2' } }]);
});

test('a second 403 is not retried', async () => {
  const { mediaCache } = await renderSoundscapes({ hasPremium: true });
  jest.spyOn(mediaCache, 'downloadFile').mockRejectedValue(createHttpError(403));

  await pressButton('Slow waves');

  expect(mediaCache.downloadFile).toHaveBeenCalledTimes(2);
});

test('Try again repeats a failed download and plays the item', async () => {
  const services = await renderSoundscapes({ hasPremium: true });
  jest.spyOn(services.mediaCache, 'downloadFile').mockRejectedValueOnce(createHttpError(503));
  await pressButton('Slow waves');

  await pressButton('Try again');

  expect(getPlayingUris(services)).toEqual([WAVES_URI]);
});

test('an item that was downloaded in the library plays offline', async () => {
  const services = await renderSleepTab({ hasPremium: true });
  await pressButton('See all soundscapes');
  await pressButton('Download Slow waves');
  await runAction(() => services.network.setIsOnline(false));

  await pressButton('Slow waves');

  expect(getPlayingUris(services)).toEqual([WAVES_URI]);
});

test('removing a download deletes its file', async () => {
  const { mediaCache } = await renderRemovalConfirmation();

  await pressButton('Remove');

  expect(mediaCache.listFiles()).toEqual([]);
});

test('removing the download of the current item stops playback', async () => {
  const services = await renderRemovalConfirmation();

  await pressButton('Remove');

  expect(getPlayingUris(services)).toEqual([]);
});
