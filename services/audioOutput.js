import { requireOptionalNativeModule } from 'expo';

// The module exists only on Android, where expo-audio keeps playing from the speaker after
// headphones disconnect. On iOS, expo-audio pauses by itself.
const nativeModule = requireOptionalNativeModule('AudioOutput');

export function pauseOnOutputDisconnect(audio) {
  nativeModule?.addListener('onOutputDisconnect', audio.pauseCurrentPlayback);
}
