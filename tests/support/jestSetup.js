import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { AppState, DeviceEventEmitter, Dimensions, NativeModules } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The iOS BackHandler is a no-op. With the Android one, back button tests run on both presets.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android.js'),
);

// The preset mocks React Native's version, so the stack imports the deprecated InteractionManager.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// On Android, the package requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Shapes are most of the element tree and have no behavior. Tests of drawings unmock the package.
jest.mock(
  'react-native-svg',
  () => new Proxy({ __esModule: true }, { get: (exports, name) => (exports[name] ??= () => null) }),
);

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

const FRAME_DURATION_MS = 1000 / 60;

// The preset ends each native animation after one frame, which makes every loop render at 60 Hz.
function mockAnimationDurations() {
  const timeoutIds = new Map();
  const { startAnimatingNode, stopAnimation } = NativeModules.NativeAnimatedModule;
  startAnimatingNode.mockImplementation((animationId, nodeTag, config, onEnd) => {
    const durationMs = (config.frames?.length ?? 1) * FRAME_DURATION_MS;
    timeoutIds.set(animationId, setTimeout(onEnd, durationMs, { finished: true }));
  });
  stopAnimation.mockImplementation((animationId) => clearTimeout(timeoutIds.get(animationId)));
}

mockAnimationDurations();

// React's development build captures a stack for each element, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 8;

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  DeviceEventEmitter.emit('keyboardDidHide');
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) =>
    DeviceEventEmitter.addListener('testAppStateChange', listener);

  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

// A warning fails the test. A test that expects one replaces the console mock's implementation.
afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
