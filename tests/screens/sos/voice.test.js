import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import {
  advanceTimers,
  pressButton,
  pressControl,
  pressRadio,
  readTable,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setAppState } from '../../support/device.js';
import { answerSosQuestion, launchSos } from '../../support/sos.js';
import { measureSosRenderRate } from '../../support/sosRenderRate.js';

function expectPhase(label, remainingSeconds) {
  const guide = screen.getByLabelText(`Breathing guide: ${label}`);
  expect(within(guide).getByText(String(remainingSeconds))).toBeOnTheScreen();
}

function createServicesWithoutAudio() {
  const services = createTestServices();
  services.audioDriver.resolveAssetUri = () => Promise.reject(new Error('simulated load failure'));
  return services;
}

describe('Breathe', () => {
  test('one tap loops the bundled voice track, with lock screen playback', async () => {
    const { audioDriver } = await launchSos();

    expect(audioDriver.getLatestPlayer()).toMatchObject({
      uri: 'sos.m4a',
      playing: true,
      loop: true,
      muted: false,
      lockScreenMetadata: { title: 'Breathing' },
    });
  });

  test('each phase starts with a haptic', async () => {
    const { haptics } = await launchSos();

    await advanceTimers(10_100);

    expect(haptics.playedEffects).toEqual(['medium', 'light', 'medium']);
  });

  test('the guide follows the player after timers were suspended', async () => {
    const { audioDriver } = await launchSos();
    await advanceTimers(60_000);

    await runAction(() => audioDriver.getLatestPlayer().seekTo(95));

    expectPhase('Breathe out', 5);
  });

  test('no cue is replayed after timers were suspended', async () => {
    const { audioDriver, haptics } = await launchSos();

    await runAction(() => audioDriver.getLatestPlayer().seekTo(95));

    expect(haptics.playedEffects).toEqual(['medium']);
  });

  test('the loop point has one haptic', async () => {
    const { audioDriver, haptics } = await launchSos();
    const player = audioDriver.getLatestPlayer();
    await runAction(() => player.seekTo(599.5));
    await advanceTimers(700);

    await runAction(() => player.seekTo(0.2));

    expect(haptics.playedEffects).toEqual(['medium', 'medium']);
  });

  test('unlocking the screen restarts the animation within the phase', async () => {
    await launchSos();
    await setAppState('background');
    await advanceTimers(25_500);
    await setAppState('active');
    const timingSpy = jest.spyOn(Animated, 'timing');

    await advanceTimers(600);

    expect(timingSpy).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ toValue: 2, duration: expect.closeTo(4000, -2) }),
    );
  });

  test('the caption follows the player', async () => {
    const { audioDriver } = await launchSos();

    await runAction(() => audioDriver.getLatestPlayer().seekTo(37));

    expect(screen.getByText('Panic rises, and then it passes.')).toBeOnTheScreen();
  });

  test('the guide continues when the audio fails to load', async () => {
    await launchSos({ services: createServicesWithoutAudio() });

    await advanceTimers(15_100);

    expectPhase('Breathe out', 5);
  });

  test('a voice that failed can be started again', async () => {
    const { audioDriver } = await launchSos({ services: createServicesWithoutAudio() });
    audioDriver.resolveAssetUri = async () => 'sos.m4a';

    await pressButton('Try the voice again');

    expect(audioDriver.getLatestPlayer().playing).toBe(true);
  });

  test('the session is saved when the audio fails to load', async () => {
    const services = await launchSos({ services: createServicesWithoutAudio() });

    await answerSosQuestion('Yes');

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ outcome: 'yes' }]);
  });

  test('React renders at most twice a second', async () => {
    expect(await measureSosRenderRate({ secondCount: 10 })).toBeLessThanOrEqual(2);
  });
});

describe('mute', () => {
  test('muting keeps the track playing', async () => {
    const { audioDriver } = await launchSos();

    await pressButton('Mute voice');

    expect(audioDriver.getLatestPlayer()).toMatchObject({ muted: true, playing: true });
  });

  test('the mute state persists across skills', async () => {
    const { audioDriver } = await launchSos();
    await pressButton('Mute voice');

    await pressRadio('STOP');

    expect(audioDriver.getLatestPlayer()).toMatchObject({ uri: 'stop-stop.m4a', muted: true });
  });

  test('the next session starts with the voice on', async () => {
    const { audioDriver } = await launchSos();
    await pressButton('Mute voice');
    await pressButton('Close');

    await pressButton('SOS');

    expect(audioDriver.getLatestPlayer().muted).toBe(false);
  });

  test('a session starts muted when the voice is off in Settings', async () => {
    const { audioDriver } = await renderApp();
    await pressButton('Settings');
    await pressControl('switch', 'SOS voice');

    await pressButton('SOS');

    expect(audioDriver.getLatestPlayer().muted).toBe(true);
  });

  test('phases are announced while muted', async () => {
    await launchSos();
    await pressButton('Mute voice');

    await advanceTimers(4100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Breathe out');
  });

  test('phases are not announced over the voice', async () => {
    await launchSos();

    await advanceTimers(4100);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Breathe out');
  });
});

describe('a pause from outside the app', () => {
  test('"Resume voice" continues at the position of the guide', async () => {
    const player = (await launchSos()).audioDriver.getLatestPlayer();
    await runAction(player.pause);
    await advanceTimers(7000);

    await pressButton('Resume voice');

    expect([player.playing, Math.round(player.currentTime)]).toEqual([true, 7]);
  });

  test('a return from a phone call resumes the voice on iOS, and leaves that to the player on Android', async () => {
    const player = (await launchSos()).audioDriver.getLatestPlayer();
    await runAction(player.pause);
    await setAppState('background');
    await advanceTimers(30_000);

    await setAppState('active');

    expect(player.playing).toBe(Platform.select({ ios: true, android: false }));
  });

  test('the guide follows a player that resumes by itself after a phone call', async () => {
    const player = (await launchSos()).audioDriver.getLatestPlayer();
    await advanceTimers(5000);
    await runAction(player.pause);
    await advanceTimers(26_000);

    await runAction(player.play);

    expectPhase('Breathe out', 5);
  });

  test('a session that opens during a phone call explains the silence', async () => {
    const services = createTestServices();
    services.audioDriver.isSessionBusy = true;

    await launchSos({ services });

    expect(screen.getByText('Voice returns after your call')).toBeOnTheScreen();
  });
});
