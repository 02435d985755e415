import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { runAction } from './app.js';

/** `appState` is 'active', 'inactive' or 'background'. */
export function setAppState(appState) {
  return runAction(() => {
    AppState.currentState = appState;
    DeviceEventEmitter.emit('testAppStateChange', appState);
  });
}

/** Calls the hardwareBackPress listeners, newest first, until one handles the event. */
export function pressHardwareBack() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function showKeyboard(height) {
  const event = { endCoordinates: { height, screenX: 0, screenY: 0, width: 390 } };
  return runAction(() => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit('keyboardWillShow', event);
    }
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });
}
