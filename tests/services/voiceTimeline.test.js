import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeAudioDriver } from '../../dev/fakeAudioDriver.js';
import { createAudio } from '../../services/audio.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { startVoiceTimeline } from '../../services/voiceTimeline.js';

beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  mock.method(performance, 'now', () => Date.now());
});

afterEach(() => mock.reset());

async function runAction(action) {
  action();
  await flushMicrotasks();
}

const advanceTimers = (durationMs) => runAction(() => mock.timers.tick(durationMs));

/** Starts a 10-minute loop unless timelineOptions override it. `states` collects each update. */
async function startTestTimeline({ isSessionBusy = false, ...timelineOptions } = {}) {
  const driver = Object.assign(createFakeAudioDriver(), { isSessionBusy });
  const states = [];
  const timeline = startVoiceTimeline({
    audio: createAudio(driver),
    clock: createFakeClock(),
    uri: 'voice.m4a',
    isLooping: true,
    pacedDurationMs: 600_000,
    onUpdate: (state) => states.push(state),
    ...timelineOptions,
  });
  await flushMicrotasks();
  return { driver, player: driver.getLatestPlayer(), states, timeline };
}

test('the position continues across the loop point', async () => {
  const { player, timeline } = await startTestTimeline();
  await advanceTimers(600_300);

  await runAction(() => player.seekTo(0.25));

  assert.equal(timeline.getPositionMs(), 600_250);
});

test('a finished track moves the position to its end', async () => {
  const { player, timeline } = await startTestTimeline({ isLooping: false });
  await advanceTimers(75_980);

  player.emitStatus({ didJustFinish: true, currentTime: 76 });

  assert.equal(timeline.getPositionMs(), 76_000);
});

test('a track without pacedDurationMs resumes where it paused', async () => {
  const { player, timeline } = await startTestTimeline({
    isLooping: false,
    pacedDurationMs: undefined,
  });
  await advanceTimers(3000);
  await runAction(player.pause);
  await advanceTimers(20_000);

  await runAction(timeline.resumeVoice);

  assert.equal(player.currentTime, 3);
});

test('a track that starts during a phone call reports the waiting state', async () => {
  const { states } = await startTestTimeline({ isSessionBusy: true });

  await advanceTimers(2000);

  assert.equal(states.at(-1), 'waiting');
});

test('a waiting track starts at the current position after the call', async () => {
  const { driver, player } = await startTestTimeline({ isSessionBusy: true });
  driver.isSessionBusy = false;

  await advanceTimers(2000);

  assert.deepEqual([player.playing, player.currentTime], [true, 2]);
});

test('a waiting track that was stopped stays silent after the call', async () => {
  const { driver, player, timeline } = await startTestTimeline({ isSessionBusy: true });
  timeline.stopVoice();
  driver.isSessionBusy = false;

  await advanceTimers(2000);

  assert.equal(player.playing, false);
});

test('the voice resumes after a call during which the user returned to the app', async () => {
  const { driver, player, timeline } = await startTestTimeline();
  driver.isSessionBusy = true;
  await runAction(player.pause);
  timeline.handleAppStateChange('background');
  await runAction(() => timeline.handleAppStateChange('active'));
  driver.isSessionBusy = false;

  await advanceTimers(2000);

  assert.equal(player.playing, true);
});

test('the voice stays paused after headphones were unplugged with the screen locked', async () => {
  const { player, timeline } = await startTestTimeline();
  timeline.handleAppStateChange('background');
  await advanceTimers(30_000);
  await runAction(player.pause);

  timeline.handleAppStateChange('active');

  assert.equal(player.playing, false);
});

test('the player that replaces a failed one keeps the mute state', async () => {
  const { driver, player, timeline } = await startTestTimeline();
  timeline.setMuted(true);
  player.emitStatus({ error: 'simulated decoder failure' });

  await runAction(timeline.resumeVoice);

  assert.equal(driver.players[1].muted, true);
});
