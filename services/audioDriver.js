import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** The expo-audio and expo-asset calls that the audio service depends on. */
export const audioDriver = {
  setAudioMode: setAudioModeAsync,

  // By default, iOS deactivates the audio session 100 ms after a player pauses or ends. That stops a
  // following player that is still loading, and resumes other apps' audio between two tracks.
  createPlayer: (uri) => createAudioPlayer({ uri }, { keepAudioSessionActive: true }),

  // Android release builds have played silence for assets that were not resolved to a local file.
  async resolveAssetUri(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return asset.localUri;
  },
};
