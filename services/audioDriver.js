import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { removeLockScreenHandlers, stopOtherApps } from './audioOutput.js';

/**
 * On Android, expo-audio abandons audio focus on each pause and seek, and requests it only in
 * `play`. After a seek or a resume from the lock screen, a phone call would not pause the player.
 */
function requestFocusOnResume(player) {
  let wasAdvancing = false;
  player.addListener('playbackStatusUpdate', ({ playing, isBuffering }) => {
    const isAdvancing = playing && !isBuffering;
    // An event can be stale, so the player's own state decides.
    if (isAdvancing && !wasAdvancing && player.playing) {
      player.play();
    }
    wasAdvancing = isAdvancing;
  });
}

/** The native calls that the audio service depends on. */
export const audioDriver = {
  setAudioMode: setAudioModeAsync,
  stopOtherApps,

  /** The previous player must be released. */
  createPlayer(uri) {
    removeLockScreenHandlers();
    // By default, iOS deactivates the audio session 100 ms after a player pauses or ends. That stops
    // a following player that is still loading, and resumes other apps' audio between two tracks.
    const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    if (Platform.OS === 'android') {
      requestFocusOnResume(player);
    }
    return player;
  },

  // Android release builds have played silence for assets that were not resolved to a local file.
  async resolveAssetUri(assetModule) {
    const asset = Asset.fromModule(assetModule);
    try {
      return (await asset.downloadAsync()).localUri;
    } catch {
      // Android copies the asset to the cache, which fails when storage is full. asset.uri names
      // the resource in the app package.
      return asset.uri;
    }
  },
};
