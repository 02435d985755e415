import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  renderApp,
  runAction,
} from '../../support/app.js';
import { confirmDeletion } from '../../support/dataDeletion.js';
import { setAppState } from '../../support/device.js';
import { getPlayingUris, renderPlayer, renderSleepTab, renderSoundscapes } from './sleepActions.js';

async function renderSettingsDuringPlayback() {
  const services = await renderApp();
  await pressTab('Breathe & Sleep');
  await pressButton('Soft rain');
  await pressButton('Back');
  await pressTab('Home');
  await pressButton('Settings');
  return services;
}

const getSeekBar = () => screen.getByRole('adjustable', { name: 'Playback position' });

test('a bundled story plays offline', async () => {
  const services = await renderSleepTab();
  await runAction(() => services.network.setIsOnline(false));

  await pressButton('Featured story: The Lighthouse Keeper');

  expect(getPlayingUris(services)).toEqual(['lighthouse-keeper.m4a']);
});

test('a soundscape loops', async () => {
  const { audioDriver } = await renderPlayer('soft-rain');

  expect(audioDriver.getLatestPlayer().loop).toBe(true);
});

test('the forward button skips 15 seconds', async () => {
  const { audioDriver } = await renderPlayer('settling-in');

  await pressButton('Forward 15 seconds');

  expect(audioDriver.getLatestPlayer().currentTime).toBeCloseTo(15, 0);
});

test('a screen reader moves the seek bar by 15 seconds', async () => {
  await renderPlayer('settling-in');

  await runAction(() =>
    fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(getSeekBar()).toHaveAccessibilityValue({ text: /^0:15 of/ });
});

test.each([
  ['soft-rain', 'Fades out at 12:05 AM'],
  ['settling-in', 'Stops by 12:05 AM'],
])('the sleep timer of %s shows "%s"', async (itemId, expectedText) => {
  await renderPlayer(itemId);

  await pressRadio('15 min');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the sleep timer stops playback in the background', async () => {
  const services = await renderPlayer('soft-rain');
  await pressRadio('15 min');
  await setAppState('background');
  await advanceClock(services, { minutes: 15 });

  await runAction(() => services.audioDriver.getLatestPlayer().emitStatus());

  expect(getPlayingUris(services)).toEqual([]);
});

test('the mini player pauses the item from another tab', async () => {
  const services = await renderSleepTab();
  await pressButton('Soft rain');
  await pressButton('Back');
  await pressTab('Tools');

  await pressButton('Pause Soft rain');

  expect(getPlayingUris(services)).toEqual([]);
});

test('the mini player opens a paused item without resuming it', async () => {
  await renderSoundscapes();
  await pressButton('Soft rain');
  await pressButton('Pause');
  await pressButton('Back');

  await pressButton('Open Soft rain');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('SOS replaces the sleep audio', async () => {
  const services = await renderPlayer('soft-rain');

  await pressButton('SOS');

  expect(getPlayingUris(services)).toEqual(['sos.m4a']);
});

test('pause mode stops playback', async () => {
  const services = await renderSettingsDuringPlayback();

  await pressControl('switch', 'Pause mode');

  expect(getPlayingUris(services)).toEqual([]);
});

test('deleting all data stops playback', async () => {
  const services = await renderSettingsDuringPlayback();

  await confirmDeletion();

  expect(getPlayingUris(services)).toEqual([]);
});
