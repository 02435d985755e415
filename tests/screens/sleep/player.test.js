import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  runAction,
} from '../../support/app.js';
import { setAppState } from '../../support/device.js';
import { getPlayingUris, renderSleepTab } from './sleepActions.js';

async function renderPlayer(title) {
  const services = await renderSleepTab();
  await pressButton(title);
  return services;
}

const getSeekBar = () => screen.getByRole('adjustable', { name: 'Playback position' });

test('a bundled story plays offline, with lock screen controls', async () => {
  const { audioDriver, network } = await renderSleepTab();
  await runAction(() => network.setIsOnline(false));

  await pressButton('Featured story: The Lighthouse Keeper');

  expect(audioDriver.getLatestPlayer()).toMatchObject({
    uri: 'lighthouse-keeper.m4a',
    playing: true,
    loop: false,
    lockScreenMetadata: { title: 'The Lighthouse Keeper' },
  });
});

test('a soundscape loops and has no seek bar', async () => {
  const { audioDriver } = await renderPlayer('Soft rain');

  expect(audioDriver.getLatestPlayer().loop).toBe(true);
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('the forward button skips 15 seconds', async () => {
  const { audioDriver } = await renderPlayer('Settling In');

  await pressButton('Forward 15 seconds');

  expect(audioDriver.getLatestPlayer().currentTime).toBeCloseTo(15, 0);
});

test('a screen reader moves the seek bar by 15 seconds', async () => {
  await renderPlayer('Settling In');

  await runAction(() =>
    fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(getSeekBar()).toHaveAccessibilityValue({ text: /^0:15 of/ });
});

test('the sleep timer shows when it ends', async () => {
  await renderPlayer('Soft rain');

  await pressRadio('15 min');

  expect(screen.getByText('Fades out at 12:05 AM')).toBeOnTheScreen();
});

test('in the background, the sleep timer stops playback and releases the wake lock', async () => {
  const services = await renderPlayer('Soft rain');
  await pressRadio('15 min');
  await setAppState('background');
  await advanceClock(services, { minutes: 15 });

  await runAction(() => services.audioDriver.getLatestPlayer().emitStatus());

  expect(getPlayingUris(services)).toEqual([]);
  expect(services.keepAwake.getActiveTags()).toEqual([]);
});

test('a playback error is shown', async () => {
  const { audioDriver } = await renderPlayer('Soft rain');

  await runAction(() => audioDriver.getLatestPlayer().emitStatus({ error: 'Decoder failure' }));

  expect(screen.getByRole('alert')).toHaveTextContent('That didn’t play. Tap play to try again.');
});

test('the mini player pauses the item from another tab', async () => {
  const services = await renderPlayer('Soft rain');
  await pressButton('Back');
  await pressTab('Home');

  await pressButton('Pause Soft rain');

  expect(getPlayingUris(services)).toEqual([]);
});

test('the mini player opens a paused item without resuming it', async () => {
  await renderPlayer('Soft rain');
  await pressButton('Pause');
  await pressButton('Back');

  await pressButton('Open Soft rain');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('stopping the item removes the mini player', async () => {
  await renderPlayer('Soft rain');
  await pressButton('Back');

  await pressButton('Stop Soft rain');

  expect(screen.queryByRole('button', { name: 'Open Soft rain' })).toBeNull();
});

test('SOS replaces the sleep audio', async () => {
  const services = await renderPlayer('Soft rain');

  await pressButton('SOS');

  expect(getPlayingUris(services)).toEqual(['sos.m4a']);
});

test('pause mode stops playback', async () => {
  const services = await renderPlayer('Soft rain');
  await pressButton('Back');
  await pressTab('Home');
  await pressButton('Settings');

  await pressControl('switch', 'Pause mode');

  expect(getPlayingUris(services)).toEqual([]);
});

test('unmounting the app stops playback', async () => {
  const services = await renderPlayer('Soft rain');

  screen.unmount();

  expect(getPlayingUris(services)).toEqual([]);
});
