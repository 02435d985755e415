// A phone call pauses the player and deactivates the app at about the same time. Unplugging
// headphones only pauses the player, and the voice must not then continue from the speaker.
const CALL_DETECTION_WINDOW_MS = 3000;

// No event reports that a busy audio session has become available.
const BUSY_SESSION_RETRY_MS = 2000;

/**
 * Plays a voice track and reports a position that never stops and never wraps: it follows the
 * player while that plays, and otherwise the monotonic clock. A track with pacedDurationMs resumes
 * at that position, and any other where it paused. onUpdate(state) receives each playback state, or
 * 'waiting' while the audio session is busy. The other options go to audio.startPlayback.
 */
export function startVoiceTimeline({
  audio,
  clock,
  pacedDurationMs,
  onUpdate,
  ...playbackOptions
}) {
  const { startPositionMs = 0, isLooping } = playbackOptions;
  let { isMuted } = playbackOptions;
  let anchor = createAnchor(startPositionMs);
  let pausedAtMs = null;
  let deactivatedAtMs = null;
  let retryTimeoutId;
  let playback = openPlayback(startPositionMs);

  function createAnchor(positionMs) {
    return { positionMs, monotonicMs: clock.getMonotonicMs() };
  }

  function getPositionMs() {
    return anchor.positionMs + clock.getMonotonicMs() - anchor.monotonicMs;
  }

  /** The player's position returns to 0 on each loop. This adds the loops that are complete. */
  function getUnwrappedPlayerPositionMs() {
    const playerPositionMs = playback.getPositionMs();
    if (!isLooping) {
      return playerPositionMs;
    }
    const loopCount = Math.round((getPositionMs() - playerPositionMs) / pacedDurationMs);
    return playerPositionMs + Math.max(0, loopCount) * pacedDurationMs;
  }

  function openPlayback(positionMs) {
    return audio.startPlayback({
      ...playbackOptions,
      isMuted,
      startPositionMs: positionMs,
      onStatus: handleStatus,
    });
  }

  function handleStatus({ state, positionMs, isSessionBusy }) {
    if (state === 'playing') {
      // Events queue up while JavaScript is suspended, so positionMs can be stale.
      anchor = createAnchor(getUnwrappedPlayerPositionMs());
    } else if (state === 'finished') {
      anchor = createAnchor(Math.max(positionMs, getPositionMs()));
    }
    pausedAtMs = state === 'paused' ? (pausedAtMs ?? clock.getMonotonicMs()) : null;
    clearTimeout(retryTimeoutId);
    if (isSessionBusy) {
      retryTimeoutId = setTimeout(resumeVoice, BUSY_SESSION_RETRY_MS);
    }
    onUpdate(isSessionBusy ? 'waiting' : state);
  }

  function resumeVoice() {
    const positionMs = pacedDurationMs
      ? getPositionMs() % pacedDurationMs
      : playback.getPositionMs();
    if (playback.getState() === 'failed') {
      playback = openPlayback(positionMs);
    } else {
      playback.seekTo(positionMs);
      playback.resumePlayback();
    }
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
    // iOS does not always report the end of a call to the native player.
    if (wasPausedByCall) {
      resumeVoice();
    }
  }

  function setMuted(nextIsMuted) {
    isMuted = nextIsMuted;
    playback.setMuted(isMuted);
  }

  return {
    getPositionMs,
    resumeVoice,
    handleAppStateChange,
    setMuted,
    stopVoice: () => playback.stopPlayback(),
  };
}
