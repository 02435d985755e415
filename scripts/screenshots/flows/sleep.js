import { runWithBackend } from '../../preview/backend.js';
import {
  expireManifest,
  resolveManifestRequest,
  stallApiRequests,
  stallDownloads,
} from '../contentStubs.js';
import { dropTable, stallDatabase } from '../databaseStubs.js';

const BEDTIME = '2027-03-10T23:12:00-05:00';

const ADDED_ITEM = {
  id: 'quiet-hills',
  kind: 'bodyscan',
  title: 'Quiet Hills',
  description: 'A slow walk from head to toe.',
  durationSec: 420,
  free: true,
  audioUrl: '/media/quiet-hills',
};

async function openSleepTab(app, parameters) {
  await app.launchApp({ now: BEDTIME, ...parameters });
  await app.pressTab('Breathe & Sleep');
}

export async function captureLibrary({ app, captureState }) {
  await openSleepTab(app, { scenario: 'onboarded' });
  await captureState('tab');
  await app.scrollToText('Sleep stories');
  await captureState('tab-scrolled');
  await app.pressButton('See all sleep stories');
  await captureState('stories');
}

export async function capturePlayer({ app, captureState }) {
  await openSleepTab(app, { scenario: 'onboarded' });
  await app.pressButton('Soft rain');
  await captureState('player-soundscape');
  await app.pressButton('Back');
  await app.pressButton('The Lighthouse Keeper');
  await app.pressRadio('30 min');
  await app.pressControl('slider', 'Playback position');
  await captureState('player-story');
  await app.pressButton('Back');
  await app.pressTab('Tools');
  await captureState('mini-player');
}

export async function captureDownloads({ app, captureState }) {
  await runWithBackend(async ({ apiPort }) => {
    const purchaseRegistration = app.page.waitForResponse('**/entitlement', { timeout: 120_000 });
    await openSleepTab(app, { scenario: 'premium', apiPort });
    await purchaseRegistration;
    await app.pressButton('See all soundscapes');
    await app.pressButton('Slow waves');
    await app.getControl('button', 'Pause').waitFor();
    await app.pressButton('Back');
    await stallDownloads(app);
    await app.pressButton('Night forest');
    await captureState('player-downloading');
    await app.pressButton('Back');
    await captureState('downloads');
    await app.pressButton('Remove download of Slow waves');
    await captureState('remove-download');
  });
}

export async function captureFailures({ app, captureState }) {
  await openSleepTab(app, { scenario: 'premium' });
  await app.page.evaluate(() => {
    globalThis.services.network.setIsOnline(false);
    globalThis.services.mediaCache.downloadFile = () =>
      Promise.reject(new Error('Network unreachable'));
  });
  await app.scrollToText('Slow waves');
  await captureState('tab-offline');
  await app.pressButton('Slow waves');
  await captureState('player-offline');
  // The cached entitlement expires after a week offline.
  await app.advanceClock({ days: 8 });
  await captureState('player-locked');
  await app.recordAudioElements();
  await app.pressButton('Play Soft rain');
  await app.page.waitForFunction(() => globalThis.audioElements[0]?.currentTime > 0);
  await app.page.evaluate(() => globalThis.audioElements[0].dispatchEvent(new Event('error')));
  await captureState('player-failed');
}

export async function captureManifestItem({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await stallApiRequests(app);
  await app.pressTab('Breathe & Sleep');
  await resolveManifestRequest(app, { sleepItems: [ADDED_ITEM] });
  await app.pressButton('See all body scans');
  await app.scrollToText(ADDED_ITEM.title);
  await captureState('added-item');
  await expireManifest(app);
  await app.pressButton('Back');
  await app.pressButton('See all body scans');
  await app.pressButton(ADDED_ITEM.title);
  await resolveManifestRequest(app, { sleepItems: [] });
  await captureState('player-removed-item');
}

/** The entitlement is normally cached. After a failed read, each screen loads it again. */
export async function captureLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await dropTable(app, 'entitlements');
  await app.launchApp();
  await app.waitForText('Today’s goals');
  await stallDatabase(app);
  await app.pressTab('Breathe & Sleep');
  await app.pressButton('See all soundscapes');
  await captureState('library-loading');
  await app.pressButton('Slow waves');
  await captureState('player-loading');
}
