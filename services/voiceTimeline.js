// A phone call pauses the player and deactivates the app at about the same time. Unplugging
// headphones only pauses the player, and the voice must not then continue from the speaker.
const CALL_DETECTION_WINDOW_MS = 3000;

/**
 * Plays a voice track and reports a position that never stops: it follows the player while that
 * plays, and the monotonic clock while the track is loading, paused from outside or failed.
 * onUpdate(state) receives each playback status. The other options go to audio.startPlayback.
 */
export function startVoiceTimeline({ audio, clock, loopDurationMs, onUpdate, ...playbackOptions }) {
  let anchor = {
    positionMs: playbackOptions.startPositionMs ?? 0,
    monotonicMs: clock.getMonotonicMs(),
  };
  let pausedAtMs = null;
  let deactivatedAtMs = null;

  const getPositionMs = () => anchor.positionMs + clock.getMonotonicMs() - anchor.monotonicMs;

  function handleStatus({ state }) {
    if (state === 'playing') {
      // Events queue up while JavaScript is suspended, so the position in an event can be stale.
      anchor = { positionMs: playback.getPositionMs(), monotonicMs: clock.getMonotonicMs() };
    }
    pausedAtMs = state === 'paused' ? (pausedAtMs ?? clock.getMonotonicMs()) : null;
    onUpdate(state);
  }

  const playback = audio.startPlayback({
    ...playbackOptions,
    isLooping: Boolean(loopDurationMs),
    onStatus: handleStatus,
  });

  function resumeVoice() {
    if (loopDurationMs) {
      playback.seekTo(getPositionMs() % loopDurationMs);
    }
    playback.resumePlayback();
  }

  function handleAppStateChange(appState) {
    if (appState !== 'active') {
      deactivatedAtMs ??= clock.getMonotonicMs();
      return;
    }
    const wasPausedByCall =
      pausedAtMs !== null &&
      deactivatedAtMs !== null &&
      Math.abs(pausedAtMs - deactivatedAtMs) <= CALL_DETECTION_WINDOW_MS;
    deactivatedAtMs = null;
    // Android always resumes after a call by itself; iOS does not.
    if (wasPausedByCall) {
      resumeVoice();
    }
  }

  return {
    getPositionMs,
    resumeVoice,
    handleAppStateChange,
    setMuted: playback.setMuted,
    stopVoice: playback.stopPlayback,
  };
}
