import { createEmitter } from '../utils/emitter.js';

/** The part of expo-audio's AudioPlayer that the audio service uses. Its position follows real time. */
function createFakePlayer(uri, driver) {
  let statusUpdates = createEmitter();
  let anchor = { positionMs: 0, monotonicMs: 0 };

  function setPlaybackState(isPlaying, positionMs = player.currentTime * 1000) {
    anchor = { positionMs, monotonicMs: performance.now() };
    player.playing = isPlaying;
    // The native module delivers events asynchronously.
    Promise.resolve().then(() => player.emitStatus());
  }

  const player = {
    uri,
    playing: false,
    volume: 1,
    lockScreenMetadata: null,
    isReleased: false,
    get paused() {
      return !player.playing;
    },
    get currentTime() {
      const elapsedMs = player.playing ? performance.now() - anchor.monotonicMs : 0;
      return (anchor.positionMs + elapsedMs) / 1000;
    },
    play() {
      if (driver.isSessionBusy) {
        throw new Error('audio session activation failed: isSessionBusy is true');
      }
      setPlaybackState(true);
    },
    pause: () => setPlaybackState(false),
    seekTo: async (seconds) => setPlaybackState(player.playing, seconds * 1000),
    addListener: (eventName, listener) => statusUpdates.addListener(listener),
    removeAllListeners() {
      statusUpdates = createEmitter();
    },
    setActiveForLockScreen: (isActive, metadata, controls) =>
      Object.assign(player, { lockScreenMetadata: metadata, lockScreenControls: controls }),
    clearLockScreenControls: () => Object.assign(player, { lockScreenMetadata: null }),
    remove: () => {},
    release: () => Object.assign(player, { isReleased: true }),

    /** Emits playbackStatusUpdate. `overrides` can add `error` or `didJustFinish`. */
    emitStatus(overrides) {
      const { playing, currentTime } = player;
      statusUpdates.emitEvent({ playing, currentTime, ...overrides });
    },
  };
  return player;
}

/** A silent stand-in for services/audioDriver.js. It records the players that it creates. */
export function createFakeAudioDriver() {
  const driver = {
    audioMode: null,
    areOtherAppsStopped: false,
    // While true, play throws, as on iOS during a phone call.
    isSessionBusy: false,
    players: [],
    resolveAssetUri: async (assetModule) => String(assetModule),
    async setAudioMode(audioMode) {
      driver.audioMode = audioMode;
    },
    stopOtherApps() {
      driver.areOtherAppsStopped = true;
    },
    createPlayer(uri) {
      driver.players.push(createFakePlayer(uri, driver));
      return driver.getLatestPlayer();
    },
    getLatestPlayer: () => driver.players.at(-1),
  };
  return driver;
}
