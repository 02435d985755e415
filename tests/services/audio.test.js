import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeAudioDriver } from '../../dev/fakeAudioDriver.js';
import { createAudio } from '../../services/audio.js';

function createTestAudio(driverOverrides) {
  const driver = Object.assign(createFakeAudioDriver(), driverOverrides);
  const audio = createAudio(driver);
  async function startPlayback(options) {
    const playback = audio.startPlayback({ uri: 'track.m4a', ...options });
    await flushMicrotasks();
    return playback;
  }
  return { audio, driver, startPlayback };
}

test('nothing plays until the audio mode is set', async () => {
  const { driver, startPlayback } = createTestAudio({ setAudioMode: () => new Promise(() => {}) });

  await startPlayback();

  assert.equal(driver.players.length, 0);
});

test('the audio mode plays on silent and in the background', async () => {
  const { driver, startPlayback } = createTestAudio();

  await startPlayback();

  assert.deepEqual(driver.audioMode, {
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('a new playback releases the previous player', async () => {
  const { driver, startPlayback } = createTestAudio();
  await startPlayback();

  await startPlayback();

  assert.deepEqual(
    driver.players.map(({ isReleased }) => isReleased),
    [true, false],
  );
});

test('a playback without priority cannot replace one with priority', async () => {
  const { startPlayback } = createTestAudio();
  const priorityPlayback = await startPlayback({ hasPriority: true });

  const otherPlayback = await startPlayback();

  assert.deepEqual([priorityPlayback.getState(), otherPlayback.getState()], ['playing', 'stopped']);
});

test('a playback that is stopped while loading creates no player', async () => {
  const driver = createFakeAudioDriver();

  createAudio(driver).startPlayback({ uri: 'track.m4a' }).stopPlayback();
  await flushMicrotasks();

  assert.equal(driver.players.length, 0);
});

test('an asset that cannot be resolved gives the failed state', async () => {
  const { startPlayback } = createTestAudio({
    resolveAssetUri: () => Promise.reject(new Error('missing asset')),
  });

  const playback = await startPlayback({ uri: undefined, asset: 1 });

  assert.equal(playback.getState(), 'failed');
});

test('buffering is not reported as a pause', async () => {
  const { driver, startPlayback } = createTestAudio();
  const playback = await startPlayback();

  driver.getLatestPlayer().emitStatus({ playing: false });

  assert.equal(playback.getState(), 'playing');
});

test('a status at the end of the track without didJustFinish is not a pause', async () => {
  const { driver, startPlayback } = createTestAudio();
  const playback = await startPlayback();
  const player = Object.assign(driver.getLatestPlayer(), { playing: false });

  player.emitStatus({ currentTime: 76, duration: 76 });

  assert.equal(playback.getState(), 'finished');
});

test('a playback that starts during a phone call is paused, not failed', async () => {
  const { startPlayback } = createTestAudio({ isSessionBusy: true });

  const playback = await startPlayback();

  assert.equal(playback.getState(), 'paused');
});

test('the lock screen has no scrub bar without canSeek', async () => {
  const { driver, startPlayback } = createTestAudio();

  await startPlayback({ lockScreen: { title: 'Breathing' } });

  assert.equal(driver.getLatestPlayer().lockScreenControls.isLiveStream, true);
});

test('pauseCurrentPlayback pauses the player', async () => {
  const { audio, driver, startPlayback } = createTestAudio();
  await startPlayback();

  audio.pauseCurrentPlayback();

  assert.equal(driver.getLatestPlayer().playing, false);
});

test('pauseCurrentPlayback leaves a finished playback unchanged', async () => {
  const { audio, driver, startPlayback } = createTestAudio();
  const playback = await startPlayback();
  driver.getLatestPlayer().emitStatus({ didJustFinish: true });

  audio.pauseCurrentPlayback();

  assert.equal(playback.getState(), 'finished');
});
