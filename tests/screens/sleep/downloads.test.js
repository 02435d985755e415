import { screen } from '@testing-library/react-native';
import { advanceClock, pressButton, runAction } from '../../support/app.js';
import { pressStoreButton } from '../premium/paywallActions.js';
import { getPlayingUris, renderSleepTab } from './sleepActions.js';

const WAVES_URI = 'file:///cache/media/slow-waves.m4a';

async function renderPendingDownload() {
  const services = await renderSleepTab({ hasPremium: true });
  services.mediaCache.suspendDownloads();
  await pressButton('Slow waves');
  return services;
}

async function renderOfflinePlayer() {
  const services = await renderSleepTab({ hasPremium: true });
  await runAction(() => services.network.setIsOnline(false));
  await pressButton('Slow waves');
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
  const services = await renderSleepTab({ hasPremium: true });
  await pressButton('Slow waves');
  await pressButton('Pause');
  await services.billing.revokePurchase();

  await advanceClock(services, { days: 8 });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('the player shows the progress of a download', async () => {
  await renderPendingDownload();

  expect(screen.getByRole('progressbar', { name: 'Download progress' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('a download that completes while SOS is open does not play', async () => {
  const services = await renderPendingDownload();
  await pressButton('SOS');

  await runAction(services.mediaCache.resumeDownloads);

  expect(getPlayingUris(services)).toEqual(['sos.m4a']);
});

test('a download that completes after the player was closed does not play', async () => {
  const services = await renderPendingDownload();
  await pressButton('Back');

  await runAction(services.mediaCache.resumeDownloads);

  expect(getPlayingUris(services)).toEqual([]);
});

test('an item without a download is not available offline', async () => {
  await renderOfflinePlayer();

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

test('an unavailable item offers the bundled item of its kind', async () => {
  const services = await renderOfflinePlayer();

  await pressButton('Play Soft rain');

  expect(getPlayingUris(services)).toEqual(['soft-rain.m4a']);
});

test('Try again repeats a failed download and plays the item', async () => {
  const services = await renderSleepTab({ hasPremium: true });
  jest.spyOn(services.mediaCache, 'downloadFile').mockRejectedValueOnce(new Error('Status 503'));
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

test('removing the download of the current item deletes the file and stops playback', async () => {
  const services = await renderSleepTab({ hasPremium: true });
  await pressButton('See all soundscapes');
  await pressButton('Slow waves');
  await pressButton('Back');
  await pressButton('Remove download of Slow waves');

  await pressButton('Remove');

  expect(await services.mediaCache.listFiles()).toEqual([]);
  expect(getPlayingUris(services)).toEqual([]);
});
