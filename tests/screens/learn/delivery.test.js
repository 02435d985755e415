import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, runAction } from '../../support/app.js';
import { MANIFEST_ROUTE, createLesson, createManifest } from '../../support/content.js';
import { createTestServices } from '../../support/createTestServices.js';
import { queryButton } from '../../support/queries.js';
import { getLesson, renderLearnTab, renderLesson, renderTrack } from './learnActions.js';

describe('manifest', () => {
  test('no request is sent at launch', async () => {
    const { apiClient } = await renderApp();

    expect(apiClient.requests).toEqual([]);
  });

  test('an added lesson remains after an offline relaunch', async () => {
    const manifest = createManifest({ lessons: [createLesson()] });
    const services = createTestServices();
    services.apiClient.routeHandlers[MANIFEST_ROUTE] = () => ({
      data: manifest,
      headers: { etag: '"1"' },
    });
    await renderLearnTab({ services });
    await runAction(() => services.network.setIsOnline(false));

    screen.unmount();
    await renderLearnTab({ scenario: null, services });

    expect(queryButton('Panic attacks, 0 of 13 lessons')).toBeOnTheScreen();
  });
});

describe('narration', () => {
  async function renderSuspendedDownload() {
    const services = await renderTrack('panic');
    await pressButton('Start lesson 1');
    services.mediaCache.suspendDownloads();
    await pressButton('Listen');
    return services;
  }

  test('Listen plays the downloaded file', async () => {
    const { audioDriver } = await renderLesson('panic-01');

    await pressButton('Listen');

    expect(audioDriver.getLatestPlayer()).toMatchObject({
      uri: 'file:///cache/media/panic-01.m4a',
      playing: true,
    });
  });

  test('opening another lesson stops the narration', async () => {
    const { audioDriver } = await renderLesson('panic-01');
    await pressButton('Listen');

    await pressButton(getLesson('panic-02').title);

    expect(audioDriver.getLatestPlayer().isReleased).toBe(true);
  });

  test('a reopened lesson shows the progress of its running download', async () => {
    await renderSuspendedDownload();
    await pressButton('Back');

    await pressButton('Start lesson 1');

    expect(queryButton('Downloading, 50%')).toBeOnTheScreen();
  });

  test('an interrupted download shows Not available offline', async () => {
    const { mediaCache, network } = await renderSuspendedDownload();
    await runAction(() => network.setIsOnline(false));

    await runAction(mediaCache.resumeDownloads);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not available offline/);
  });

  test('Listen retries a failed download', async () => {
    const { mediaCache } = await renderLesson('panic-01');
    jest.spyOn(mediaCache, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Listen');

    await pressButton('Listen');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });
});
