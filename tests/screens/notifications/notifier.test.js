import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from '../../../services/notifier.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('only Android has a channel by the time of the permission request', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await notifier.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('schedule uses a date trigger and the given id', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await notifier.schedule('insight', 1_800_000_000_000, 'Good morning');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'insight',
    content: { body: 'Good morning' },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

test('schedule does nothing without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifier.schedule('insight', 1_800_000_000_000, 'Good morning');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancel works without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifier.cancel('insight');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('insight');
});
