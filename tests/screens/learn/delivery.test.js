import { screen } from '@testing-library/react-native';
import { pressButton, pressTab, relaunchApp, renderApp, runAction } from '../../support/app.js';
import { createLesson, createManifest } from '../../support/content.js';
import { queryButton } from '../../support/queries.js';
import { getLesson, renderFirstLesson, renderLearnTab } from './learnActions.js';

describe('manifest', () => {
  test('no request is sent at launch', async () => {
    const { apiClient } = await renderApp();

    expect(apiClient.requests).toEqual([]);
  });

  test('an added lesson remains after an offline relaunch', async () => {
    const manifest = createManifest({ lessons: [createLesson()] });
    const services = await renderLearnTab({ manifest });
    await runAction(() => services.network.setIsOnline(false));

    await relaunchApp(services);
    await pressTab('Learn');

    expect(queryButton('Panic attacks, 0 of 13 lessons')).toBeOnTheScreen();
  });
});

describe('narration', () => {
  async function renderSuspendedDownload() {
    const services = await renderFirstLesson();
    services.mediaCache.suspendDownloads();
    await pressButton('Listen');
    return services;
  }

  test('Listen plays the downloaded file', async () => {
    const { audioDriver } = await renderFirstLesson();

    await pressButton('Listen');

    expect(audioDriver.getLatestPlayer()).toMatchObject({
      uri: 'file:///cache/media/panic-01.m4a',
      playing: true,
    });
  });

  test('opening another lesson stops the narration', async () => {
    const { audioDriver } = await renderFirstLesson();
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

  test('an interrupted download shows Not available offline', async () => {
    const { mediaCache, network } = await renderSuspendedDownload();
    await runAction(() => network.setIsOnline(false));

    await runAction(mediaCache.resumeDownloads);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not available offline/);
  });

  test('Listen retries a failed download', async () => {
    const { mediaCache } = await renderFirstLesson();
    jest.spyOn(mediaCache, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Listen');

    await pressButton('Listen');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });
});
