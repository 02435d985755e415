// setAudioModeAsync replaces the whole mode, so every field is passed on every call.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

const END_TOLERANCE_SECONDS = 0.05;

// At the end of a track, iOS also emits a status without didJustFinish, which looks like a pause.
function isAtEnd({ loop, duration, currentTime }) {
  return !loop && duration > 0 && duration - currentTime < END_TOLERANCE_SECONDS;
}

function getNextState(state, playerStatus, player) {
  if (playerStatus.error) {
    return 'failed';
  }
  if (playerStatus.didJustFinish || (!playerStatus.playing && isAtEnd(playerStatus))) {
    return 'finished';
  }
  if (playerStatus.playing) {
    return 'playing';
  }
  // iOS reports playing: false while it buffers, which is not a pause.
  return state === 'playing' && player.paused ? 'paused' : state;
}

// Android stops background playback after about 3 minutes without lock screen controls.
function showLockScreenControls(player, { title, canSeek = false }) {
  // isLiveStream is the only option that removes the scrub bar.
  const controls = { showSeekBackward: canSeek, showSeekForward: canSeek, isLiveStream: !canSeek };
  player.setActiveForLockScreen(true, { title, artist: 'Stillpaw' }, controls);
}

function createPlayback(driver, options) {
  const { asset, uri, isLooping = false, startPositionMs = 0, lockScreen, onStatus } = options;
  const playerProperties = { loop: isLooping, muted: options.isMuted ?? false };
  let player = null;
  let state = 'loading';
  let isSessionBusy = false;

  const getPositionMs = () => (player ? player.currentTime * 1000 : startPositionMs);

  function reportStatus(nextState, positionMs = getPositionMs()) {
    if (state !== 'stopped') {
      state = nextState;
      isSessionBusy &&= state === 'paused';
      onStatus?.({ state, positionMs, isSessionBusy });
    }
  }

  function updatePlayerProperties(changes) {
    Object.assign(player ?? playerProperties, changes);
  }

  function startPlayer() {
    try {
      player?.play();
    } catch {
      // iOS throws when it cannot activate the audio session, as during a phone call.
      isSessionBusy = true;
      reportStatus('paused');
    }
  }

  async function loadAndPlay() {
    const [sourceUri] = await Promise.all([
      uri ?? driver.resolveAssetUri(asset),
      driver.setAudioMode(AUDIO_MODE),
    ]);
    if (state === 'stopped') {
      return;
    }
    if (options.shouldStopOtherApps) {
      driver.stopOtherApps();
    }
    player = Object.assign(driver.createPlayer(sourceUri), playerProperties);
    player.addListener('playbackStatusUpdate', (playerStatus) =>
      reportStatus(getNextState(state, playerStatus, player), playerStatus.currentTime * 1000),
    );
    if (lockScreen) {
      showLockScreenControls(player, lockScreen);
    }
    if (startPositionMs > 0) {
      seekTo(startPositionMs);
    }
    if (state === 'loading') {
      startPlayer();
    }
  }

  // Without the zero tolerances, iOS may seek to any nearby position.
  const seekTo = (positionMs) => player?.seekTo(positionMs / 1000, 0, 0);

  loadAndPlay().catch(() => reportStatus('failed'));

  return {
    getPositionMs,
    seekTo,
    getState: () => state,
    setMuted: (isMuted) => updatePlayerProperties({ muted: isMuted }),
    setVolume: (volume) => updatePlayerProperties({ volume }),

    pausePlayback() {
      player?.pause();
      reportStatus('paused');
    },

    resumePlayback() {
      reportStatus('loading');
      startPlayer();
    },

    stopPlayback() {
      reportStatus('stopped');
      player?.removeAllListeners('playbackStatusUpdate');
      player?.pause();
      player?.clearLockScreenControls();
      // remove only unregisters the player from the module; release frees the native object.
      player?.remove();
      player?.release();
      player = null;
    },
  };
}

/** Plays one source at a time. */
export function createAudio(driver) {
  let current = null;

  return {
    /**
     * Stops the current playback and starts a bundled `asset` or a `uri`. The other options are
     * isLooping, isMuted, startPositionMs, lockScreen: { title, canSeek }, hasPriority,
     * shouldStopOtherApps and onStatus({ state, positionMs, isSessionBusy }). `state` is 'loading',
     * 'playing', 'paused', 'finished', 'failed' or 'stopped', which is final. isSessionBusy marks a
     * pause in which the system refused to play. While playing, onStatus is called twice a second,
     * in the background too. Until a playback with hasPriority is stopped, one without stops at once.
     */
    startPlayback(options) {
      const playback = createPlayback(driver, options);
      const isBlocked = current?.hasPriority && current.playback.getState() !== 'stopped';
      if (isBlocked && !options.hasPriority) {
        playback.stopPlayback();
      } else {
        current?.playback.stopPlayback();
        current = { playback, hasPriority: options.hasPriority };
      }
      return playback;
    },

    pauseCurrentPlayback() {
      if (['loading', 'playing'].includes(current?.playback.getState())) {
        current.playback.pausePlayback();
      }
    },
  };
}
