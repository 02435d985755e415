import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, relaunchApp, renderApp, runAction } from '../../support/app.js';
import { createLesson, createManifest } from '../../support/content.js';
import { MANIFEST_ROUTE, getLesson, queryButton, renderLearnTab } from './support.js';

describe('manifest', () => {
  const manifest = createManifest({ lessons: [createLesson()] });

  async function relaunchLearnTab(services) {
    await relaunchApp(services);
    await pressTab('Learn');
  }

  test('it is not requested at launch', async () => {
    const { apiClient } = await renderApp();

    expect(apiClient.requests).toEqual([]);
  });

  test('opening Learn sends one request, without an identity', async () => {
    const { apiClient } = await renderLearnTab({ manifest });

    expect(apiClient.requests).toMatchObject([{ route: MANIFEST_ROUTE, token: null }]);
  });

  test('a later request carries the stored ETag', async () => {
    const services = await renderLearnTab({ manifest });

    await relaunchLearnTab(services);

    expect(services.apiClient.requests.at(-1).headers['If-None-Match']).toBe('"1"');
  });

  test('an added lesson remains after an offline relaunch', async () => {
    const services = await renderLearnTab({ manifest });
    await runAction(() => services.network.setIsOnline(false));

    await relaunchLearnTab(services);

    expect(queryButton('Panic attacks, 0 of 13 lessons')).toBeOnTheScreen();
  });

  test.each([{ status: 304 }, { data: '<html>' }])(
    'the response %j changes nothing',
    async (response) => {
      const services = await renderLearnTab({ manifest });
      services.apiClient.routeHandlers[MANIFEST_ROUTE] = () => response;

      await relaunchLearnTab(services);

      expect(queryButton('Panic attacks, 0 of 13 lessons')).toBeOnTheScreen();
    },
  );
});

describe('narration', () => {
  async function renderNarratedLesson() {
    const services = await renderLearnTab();
    await pressButton(/^Start here/);
    return services;
  }

  async function renderSuspendedDownload() {
    const services = await renderNarratedLesson();
    services.mediaCache.suspendDownloads();
    await pressButton('Listen');
    return services;
  }

  test('Listen plays the downloaded file', async () => {
    const { audioDriver } = await renderNarratedLesson();

    await pressButton('Listen');

    expect(audioDriver.getLatestPlayer()).toMatchObject({
      uri: 'file:///cache/media/panic-01.m4a',
      playing: true,
    });
  });

  test('Pause pauses the player', async () => {
    const { audioDriver } = await renderNarratedLesson();
    await pressButton('Listen');

    await pressButton('Pause');

    expect(audioDriver.getLatestPlayer().playing).toBe(false);
  });

  test('opening another lesson stops the narration', async () => {
    const { audioDriver } = await renderNarratedLesson();
    await pressButton('Listen');

    await pressButton(getLesson('panic-02').title);

    expect(audioDriver.getLatestPlayer().isReleased).toBe(true);
  });

  test('a reopened lesson shows the progress of its running download', async () => {
    await renderSuspendedDownload();
    await pressButton('Back');

    await pressButton(/^Start here/);

    expect(queryButton('Downloading, 50%')).toBeOnTheScreen();
  });

  test('a download that ends after the lesson is closed plays nothing', async () => {
    const { audioDriver, mediaCache } = await renderSuspendedDownload();
    await pressButton('Back');

    await runAction(mediaCache.resumeDownloads);

    expect(audioDriver.players.filter((player) => player.playing)).toEqual([]);
  });

  test('an interrupted download shows Not available offline', async () => {
    const { mediaCache, network } = await renderSuspendedDownload();
    await runAction(() => network.setIsOnline(false));

    await runAction(mediaCache.resumeDownloads);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not available offline/);
  });

  test('Listen retries a failed download', async () => {
    const { network } = await renderNarratedLesson();
    await runAction(() => network.setIsOnline(false));
    await pressButton('Listen');
    await runAction(() => network.setIsOnline(true));

    await pressButton('Listen');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('a cached file plays offline', async () => {
    const { network } = await renderNarratedLesson();
    await pressButton('Listen');
    await pressButton('Stop narration');
    await runAction(() => network.setIsOnline(false));

    await pressButton('Listen');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });
});
