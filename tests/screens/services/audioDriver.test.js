import { requireOptionalNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { audioDriver } from '../../../services/audioDriver.js';

jest.mock('expo', () => {
  const nativeModule = { removeLockScreenHandlers: jest.fn(), stopOtherApps: jest.fn() };
  return { requireOptionalNativeModule: () => nativeModule };
});
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ playing: true, addListener: jest.fn(), play: jest.fn() }),
}));

const PLAYING_STATUS = { playing: true, isBuffering: false };
const BUFFERING_STATUS = { playing: true, isBuffering: true };
const PAUSED_STATUS = { playing: false, isBuffering: false };

const nativeModule = requireOptionalNativeModule('AudioOutput');

function emitStatus(player, status) {
  player.addListener.mock.calls.forEach(([, listener]) => listener(status));
}

test('an asset that cannot be copied resolves to its resource name', async () => {
  Asset.fromModule.mockReturnValue({
    uri: 'assets_audio_sos',
    downloadAsync: () => Promise.reject(new Error('ENOSPC')),
  });

  expect(await audioDriver.resolveAssetUri(1)).toBe('assets_audio_sos');
});

test('on iOS, createPlayer removes the lock screen handlers of earlier players', () => {
  audioDriver.createPlayer('story.m4a');

  expect(nativeModule.removeLockScreenHandlers).toHaveBeenCalledTimes(
    Platform.select({ android: 0, ios: 1 }),
  );
});

test('stopOtherApps calls the native module on Android only', () => {
  audioDriver.stopOtherApps();

  expect(nativeModule.stopOtherApps).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test.each([
  ['a seek', BUFFERING_STATUS],
  ['a pause on the lock screen', PAUSED_STATUS],
])('on Android, a player requests audio focus once when it resumes after %s', (_, status) => {
  const player = audioDriver.createPlayer('story.m4a');
  emitStatus(player, PLAYING_STATUS);
  emitStatus(player, status);
  player.play.mockClear();

  emitStatus(player, PLAYING_STATUS);
  emitStatus(player, PLAYING_STATUS);

  expect(player.play).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('a stale status does not restart a paused player', () => {
  const player = Object.assign(audioDriver.createPlayer('story.m4a'), { playing: false });

  emitStatus(player, PLAYING_STATUS);

  expect(player.play).not.toHaveBeenCalled();
});
