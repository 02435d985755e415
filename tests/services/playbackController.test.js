import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeAudioDriver } from '../../dev/fakeAudioDriver.js';
import { createFakeKeepAwake } from '../../dev/fakeKeepAwake.js';
import { createAudio } from '../../services/audio.js';
import { createPlaybackController } from '../../services/playbackController.js';

const STORY = {
  id: 'story',
  title: 'Story',
  uri: 'story.m4a',
  durationMs: 600_000,
  isSleepItem: true,
};
const SOUNDSCAPE = { ...STORY, id: 'rain', uri: 'rain.m4a', isLooping: true };
const NARRATION = { id: 'lesson', title: 'Lesson', uri: 'lesson.m4a', durationMs: 180_000 };

let audio;
let controller;
let driver;
let keepAwake;
let currentIsoTime;

beforeEach(({ mock }) => {
  // The fake player's position follows performance.now, so it changes only with a seek.
  mock.method(performance, 'now', () => 0);
  currentIsoTime = '2027-03-10T23:50:00Z';
  const clock = { getTimestamp: () => ({ epochMs: Date.parse(currentIsoTime) }) };
  driver = createFakeAudioDriver();
  audio = createAudio(driver);
  keepAwake = createFakeKeepAwake();
  controller = createPlaybackController({ audio, clock, keepAwake });
});

async function runAction(actionName, parameter) {
  controller.actions[actionName](parameter);
  await flushMicrotasks();
}

function emitStatusAt(isoTime) {
  currentIsoTime = isoTime;
  driver.getLatestPlayer().emitStatus();
}

const getPlayingUris = () => driver.players.filter(({ playing }) => playing).map(({ uri }) => uri);

describe('playback', () => {
  test('a new item replaces the current one', async () => {
    await runAction('playItem', STORY);

    await runAction('playItem', NARRATION);

    assert.deepEqual(getPlayingUris(), ['lesson.m4a']);
  });

  test('an item stops the audio of other apps permanently', async () => {
    await runAction('playItem', STORY);

    assert.equal(driver.areOtherAppsStopped, true);
  });

  test('the lock screen shows the title of the item', async () => {
    await runAction('playItem', STORY);

    assert.equal(driver.getLatestPlayer().lockScreenMetadata.title, 'Story');
  });

  test('a player error sets the status to failed', async () => {
    await runAction('playItem', STORY);

    driver.getLatestPlayer().emitStatus({ error: 'Decoder failure' });

    assert.equal(controller.getState().status, 'failed');
  });

  test('stopPlayback clears the item', async () => {
    await runAction('playItem', STORY);

    await runAction('stopPlayback');

    assert.equal(controller.getState().item, null);
  });

  test('a pause from the lock screen changes the status', async () => {
    await runAction('playItem', STORY);

    driver.getLatestPlayer().pause();
    await flushMicrotasks();

    assert.equal(controller.getState().status, 'paused');
  });

  test('an item that other audio stopped resumes at the same position', async () => {
    await runAction('playItem', STORY);
    await runAction('seekToPosition', 245_000);
    audio.startPlayback({ uri: 'box.m4a' });

    await runAction('resumePlayback');

    const { uri, currentTime } = driver.getLatestPlayer();
    assert.deepEqual({ uri, currentTime }, { uri: 'story.m4a', currentTime: 245 });
  });

  test('a finished item replays from position 0', async () => {
    await runAction('playItem', STORY);
    await runAction('seekToPosition', 600_000);
    driver.getLatestPlayer().emitStatus({ didJustFinish: true });

    await runAction('resumePlayback');

    assert.equal(driver.getLatestPlayer().currentTime, 0);
  });

  test('a position update keeps the identity of the state', async () => {
    await runAction('playItem', STORY);
    const previousState = controller.getState();

    driver.getLatestPlayer().emitStatus({ currentTime: 12 });

    assert.equal(controller.getState(), previousState);
  });

  test('an item that is requested during a suspension does not start, then or afterward', async () => {
    controller.setIsSuspended(true);

    await runAction('playItem', STORY);
    controller.setIsSuspended(false);
    await flushMicrotasks();

    assert.equal(driver.players.length, 0);
  });

  test('seekByOffset stops at position 0', async () => {
    await runAction('playItem', STORY);

    await runAction('seekByOffset', -15_000);

    assert.equal(driver.getLatestPlayer().currentTime, 0);
  });

  test('a stale position between two seeks is ignored', async () => {
    await runAction('playItem', STORY);
    controller.actions.seekByOffset(15_000);
    driver.getLatestPlayer().emitStatus({ currentTime: 0 });

    await runAction('seekByOffset', 15_000);

    assert.equal(controller.getPositionMs(), 30_000);
  });
});

describe('wake lock', () => {
  test('is held while a sleep item plays', async () => {
    await runAction('playItem', STORY);

    assert.deepEqual(keepAwake.getActiveTags(), ['sleep']);
  });

  test('is not held for narration', async () => {
    await runAction('playItem', STORY);

    await runAction('playItem', NARRATION);

    assert.deepEqual(keepAwake.getActiveTags(), []);
  });

  test('is released on pause', async () => {
    await runAction('playItem', STORY);

    await runAction('pausePlayback');

    assert.deepEqual(keepAwake.getActiveTags(), []);
  });

  test('is released when the item finishes', async () => {
    await runAction('playItem', STORY);

    driver.getLatestPlayer().emitStatus({ didJustFinish: true });

    assert.deepEqual(keepAwake.getActiveTags(), []);
  });
});

describe('a 15-minute timer that is set at 23:50', () => {
  beforeEach(async () => {
    await runAction('playItem', SOUNDSCAPE);
    await runAction('setSleepTimer', 15);
  });

  test('keeps the full volume until 00:04:30', () => {
    emitStatusAt('2027-03-11T00:04:30Z');

    assert.equal(driver.getLatestPlayer().volume, 1);
  });

  test('has faded to a quarter at 00:04:45', () => {
    emitStatusAt('2027-03-11T00:04:45Z');

    assert.equal(driver.getLatestPlayer().volume, 0.25);
  });

  test('still plays at 00:04:59', () => {
    emitStatusAt('2027-03-11T00:04:59Z');

    assert.deepEqual(getPlayingUris(), ['rain.m4a']);
  });

  test('stops playback on the status event at 00:05', () => {
    emitStatusAt('2027-03-11T00:05:00Z');

    assert.deepEqual(getPlayingUris(), []);
  });

  test('releases the wake lock on the status event at 00:05', () => {
    emitStatusAt('2027-03-11T00:05:00Z');

    assert.deepEqual(keepAwake.getActiveTags(), []);
  });

  test('restores the volume when it is canceled during the fade', async () => {
    emitStatusAt('2027-03-11T00:04:45Z');

    await runAction('setSleepTimer', null);
    emitStatusAt('2027-03-11T00:04:46Z');

    assert.equal(driver.getLatestPlayer().volume, 1);
  });

  test('does not stop playback that resumes from the lock screen after 00:05', async () => {
    await runAction('pausePlayback');
    currentIsoTime = '2027-03-11T03:00:00Z';

    driver.getLatestPlayer().play();
    await flushMicrotasks();

    assert.deepEqual(getPlayingUris(), ['rain.m4a']);
  });

  test('does not stop playback that resumes in the app after 00:05', async () => {
    await runAction('pausePlayback');
    currentIsoTime = '2027-03-11T03:00:00Z';

    await runAction('resumePlayback');

    assert.deepEqual(getPlayingUris(), ['rain.m4a']);
  });

  test('also stops the next sleep item', async () => {
    await runAction('playItem', STORY);

    emitStatusAt('2027-03-11T00:05:00Z');

    assert.deepEqual(getPlayingUris(), []);
  });

  test('does not stop narration', async () => {
    await runAction('playItem', NARRATION);

    emitStatusAt('2027-03-11T00:05:00Z');

    assert.deepEqual(getPlayingUris(), ['lesson.m4a']);
  });
});
