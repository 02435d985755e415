import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, StyleSheet } from 'react-native';
import {
  advanceClock,
  pressButton,
  pressControl,
  readTable,
  renderApp,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setAppState } from '../../support/device.js';
import { queryButton } from '../../support/queries.js';
import { renderRoute } from '../../support/renderRoute.js';
import { launchSos } from '../../support/sos.js';

const GUIDE_LABEL = 'Breathing guide: Breathe in';

describe('before SOS opens', () => {
  test('the guide is already rendered', async () => {
    await renderRoute({ name: 'Disclaimer' });

    expect(screen.getByLabelText(GUIDE_LABEL, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a screen reader cannot reach the guide', async () => {
    await renderRoute({ name: 'Disclaimer' });

    expect(screen.queryByLabelText(GUIDE_LABEL)).toBeNull();
  });

  test('no session is stored', async () => {
    const services = await renderApp();

    expect(await readTable(services, 'sosSessions')).toEqual([]);
  });

  test('no audio plays', async () => {
    const { audioDriver } = await renderApp();

    expect(audioDriver.getLatestPlayer()).toBeUndefined();
  });

  test('the screen can sleep', async () => {
    const { keepAwake } = await renderApp();

    expect(keepAwake.getActiveTags()).toEqual([]);
  });
});

describe('a session that opens long after its first render', () => {
  test('starts at the press', async () => {
    const services = await renderApp();
    await advanceClock(services, { hours: 3 });
    const pressedAt = services.clock.getTimestamp().epochMs;

    await pressButton('SOS');

    expect(await readTable(services, 'sosSessions')).toMatchObject([{ startedAt: pressedAt }]);
  });

  test('does not offer human help at once', async () => {
    const services = await renderApp();
    await advanceClock(services, { hours: 3 });

    await pressButton('SOS');

    expect(queryButton('Talk to a person')).toBeNull();
  });

  test('uses the current voice setting', async () => {
    const { audioDriver } = await renderRoute({ name: 'Settings' });
    await pressControl('switch', /^SOS voice/);

    await pressButton('SOS');

    expect(audioDriver.getLatestPlayer().muted).toBe(true);
  });

  test('announces the phase after a launch in the background', async () => {
    const services = createTestServices();
    await services.settingsStore.writeSettings({ isSosVoiceEnabled: false });
    AppState.currentState = 'background';
    await renderApp({ scenario: null, services });
    await setAppState('active');

    await pressButton('SOS');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Breathe in');
  });
});

// Android mounts hidden views, so flattening the container would reparent them as SOS opens.
test('the container of an open session is excluded from view flattening', async () => {
  await launchSos();

  const container = screen.UNSAFE_getByProps({
    'aria-hidden': false,
    style: StyleSheet.absoluteFill,
  });

  expect(container.props.collapsable).toBe(false);
});

test('muting one session does not mute the next', async () => {
  const { audioDriver } = await launchSos();
  await pressButton('Mute voice');
  await pressButton('Close');

  await pressButton('SOS');

  expect(audioDriver.getLatestPlayer().muted).toBe(false);
});
