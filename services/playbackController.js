import {
  calculateFadeVolume,
  createSleepTimer,
  isSleepTimerExpired,
} from '../domain/sleepTimer.js';
import { createEmitter } from '../utils/emitter.js';
import { clampValue } from '../utils/math.js';

const WAKE_LOCK_TAG = 'sleep';

const IDLE_STATE = { item: null, status: 'idle', isPlaying: false, sleepTimer: null };

/** Holds the current sleep item or narration, which outlives the screen that started it. */
export function createPlaybackController({ audio, clock, keepAwake }) {
  const updates = createEmitter();
  let state = IDLE_STATE;
  let positionMs = 0;
  let playback = null;
  let pendingSeekCount = 0;
  let isSuspended = false;

  const getEpochMs = () => clock.getTimestamp().epochMs;
  const hasOpenPlayback = () => playback !== null && playback.getState() !== 'stopped';

  function updateState(changes) {
    const previousState = state;
    const { status } = { ...state, ...changes };
    state = { ...state, ...changes, isPlaying: status === 'loading' || status === 'playing' };
    if (needsWakeLock(state) && !needsWakeLock(previousState)) {
      keepAwake.acquireLock(WAKE_LOCK_TAG);
    } else if (!needsWakeLock(state) && needsWakeLock(previousState)) {
      keepAwake.releaseLock(WAKE_LOCK_TAG);
    }
    updates.emitEvent();
  }

  function updatePosition(nextPositionMs) {
    positionMs = clampValue(nextPositionMs, 0, state.item.durationMs);
    updates.emitEvent();
  }

  /** A timer that expired during a pause must not stop the playback that follows it. */
  function discardExpiredTimer() {
    if (isSleepTimerExpired(state.sleepTimer, getEpochMs())) {
      updateState({ sleepTimer: null });
    }
  }

  function applySleepTimer() {
    if (isSleepTimerExpired(state.sleepTimer, getEpochMs())) {
      playback.stopPlayback();
      updateState({ sleepTimer: null });
    } else {
      playback.setVolume(calculateFadeVolume(state.sleepTimer, getEpochMs()));
    }
  }

  // Android suspends JavaScript timers in the background, so these events drive the sleep timer.
  function handleStatus(event) {
    // The player reports its previous position until it has loaded and completed each seek.
    if (state.status !== 'loading' && pendingSeekCount === 0) {
      updatePosition(event.positionMs);
    }
    if (!state.isPlaying) {
      discardExpiredTimer();
    }
    // A stopped playback is presented as paused, because resumePlayback reopens it at positionMs.
    const status = event.state === 'stopped' ? 'paused' : event.state;
    if (status === 'finished') {
      playback.stopPlayback();
      updatePosition(0);
      updateState({ status, sleepTimer: null });
    } else if (status === 'failed') {
      playback.stopPlayback();
      updateState({ status });
    } else if (status !== state.status) {
      updateState({ status });
    }
    if (status === 'playing') {
      applySleepTimer();
    }
  }

  function openPlayback() {
    const { asset, uri, title, isLooping = false } = state.item;
    updateState({ status: 'loading' });
    playback = audio.startPlayback({
      asset,
      uri,
      isLooping,
      startPositionMs: positionMs,
      lockScreen: { title, canSeek: !isLooping },
      // A podcast that resumed after a sleep story would wake the user.
      shouldStopOtherApps: true,
      onStatus: handleStatus,
    });
  }

  function playItem(item) {
    playback?.stopPlayback();
    positionMs = 0;
    updateState({ item, status: 'paused', sleepTimer: item.isSleepItem ? state.sleepTimer : null });
    resumePlayback();
  }

  function pausePlayback() {
    if (state.isPlaying) {
      playback.pausePlayback();
    }
  }

  function resumePlayback() {
    if (state.item === null || state.isPlaying || isSuspended) {
      return;
    }
    discardExpiredTimer();
    if (hasOpenPlayback()) {
      playback.resumePlayback();
    } else {
      openPlayback();
    }
  }

  function stopPlayback() {
    playback?.stopPlayback();
    positionMs = 0;
    updateState(IDLE_STATE);
  }

  async function seekToPosition(targetPositionMs) {
    updatePosition(targetPositionMs);
    pendingSeekCount += 1;
    try {
      await playback?.seekTo(positionMs);
    } catch {
      // After a rejected seek, the next status event restores the actual position.
    }
    pendingSeekCount -= 1;
  }

  function setSleepTimer(durationMinutes) {
    const sleepTimer =
      durationMinutes === null ? null : createSleepTimer(durationMinutes, getEpochMs());
    updateState({ sleepTimer });
  }

  return {
    actions: {
      playItem,
      pausePlayback,
      resumePlayback,
      stopPlayback,
      seekToPosition,
      seekByOffset: (offsetMs) => seekToPosition(positionMs + offsetMs),
      setSleepTimer,
    },
    getState: () => state,
    getPositionMs: () => positionMs,

    subscribeToChanges: updates.addListener,

    /** Suspension also removes the lock screen controls. Playback stays paused when it ends. */
    setIsSuspended(nextIsSuspended) {
      isSuspended = nextIsSuspended;
      if (isSuspended) {
        playback?.stopPlayback();
      }
    },
  };
}

function needsWakeLock({ isPlaying, item }) {
  return isPlaying && Boolean(item.isSleepItem);
}
