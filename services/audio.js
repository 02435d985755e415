// setAudioModeAsync replaces the whole mode, so every field is passed on every call.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

function getNextState(state, playerStatus, player) {
  if (playerStatus.error) {
    return 'failed';
  }
  if (playerStatus.didJustFinish) {
    return 'finished';
  }
  if (playerStatus.playing) {
    return 'playing';
  }
  // iOS reports playing: false while it buffers, which is not a pause.
  return state === 'playing' && player.paused ? 'paused' : state;
}

function createPlayback(driver, options) {
  const { asset, uri, isLooping = false, startPositionMs = 0, lockScreen, onStatus } = options;
  const playerProperties = { loop: isLooping, muted: options.isMuted ?? false };
  let player = null;
  let statusSubscription = null;
  let state = 'loading';

  const getPositionMs = () => (player ? player.currentTime * 1000 : startPositionMs);

  function reportStatus(nextState, positionMs = getPositionMs()) {
    if (state !== 'stopped') {
      state = nextState;
      onStatus?.({ state, positionMs });
    }
  }

  function updatePlayerProperties(changes) {
    Object.assign(player ?? playerProperties, changes);
  }

  async function loadAndPlay() {
    const [sourceUri] = await Promise.all([
      uri ?? driver.resolveAssetUri(asset),
      driver.setAudioMode(AUDIO_MODE),
    ]);
    if (state === 'stopped') {
      return;
    }
    player = Object.assign(driver.createPlayer(sourceUri), playerProperties);
    statusSubscription = player.addListener('playbackStatusUpdate', (playerStatus) =>
      reportStatus(getNextState(state, playerStatus, player), playerStatus.currentTime * 1000),
    );
    if (lockScreen) {
      // Android stops background playback after about 3 minutes without lock screen controls.
      const controls = {
        showSeekBackward: Boolean(lockScreen.canSeek),
        showSeekForward: Boolean(lockScreen.canSeek),
      };
      player.setActiveForLockScreen(
        true,
        { title: lockScreen.title, artist: 'Stillpaw' },
        controls,
      );
    }
    if (startPositionMs > 0) {
      seekTo(startPositionMs);
    }
    if (state === 'loading') {
      player.play();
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
      try {
        player?.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a phone call.
        reportStatus('paused');
      }
    },

    stopPlayback() {
      reportStatus('stopped');
      statusSubscription?.remove();
      statusSubscription = null;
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
     * isLooping, isMuted, startPositionMs, lockScreen: { title, canSeek }, hasPriority and
     * onStatus({ state, positionMs }). `state` is 'loading', 'playing', 'paused', 'finished',
     * 'failed' or 'stopped', which is final. While playing, onStatus is called twice a second, in
     * the background too. Until a playback with hasPriority is stopped, one without stops at once.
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
  };
}
