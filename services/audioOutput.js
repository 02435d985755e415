import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

// Each function compensates for a fault of expo-audio on one platform. Expo Go lacks the module.
const nativeModule = requireOptionalNativeModule('AudioOutput');

/** On Android, expo-audio keeps playing from the speaker after headphones disconnect. */
export function pauseOnOutputDisconnect(audio) {
  if (Platform.OS === 'android') {
    nativeModule?.addListener('onOutputDisconnect', audio.pauseCurrentPlayback);
  }
}

/** On Android, expo-audio takes transient audio focus, so an interrupted app resumes afterward. */
export function stopOtherApps() {
  if (Platform.OS === 'android') {
    nativeModule?.stopOtherApps();
  }
}

/**
 * On iOS, expo-audio never removes a player's lock screen handlers. With those of two players, the
 * headphone button pauses and resumes at once, and a skip moves twice.
 */
export function removeLockScreenHandlers() {
  if (Platform.OS === 'ios') {
    nativeModule?.removeLockScreenHandlers();
  }
}
