import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** The expo-audio and expo-asset calls that the audio service depends on. */
export const audioDriver = {
  setAudioMode: setAudioModeAsync,
  createPlayer: (uri) => createAudioPlayer({ uri }),

  // Android release builds have played silence for assets that were not resolved to a local file.
  async resolveAssetUri(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return asset.localUri;
  },
};
