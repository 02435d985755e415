import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from '../../../services/notifier.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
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
    content: { body: 'Good morning', data: { at: 1_800_000_000_000 } },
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

test('cancelAll removes scheduled and delivered notifications', async () => {
  await notifier.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('getPermissionStatus maps %j to %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
});

test('getScheduledNotifications returns the arguments of schedule', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await notifier.schedule('insight', 1_800_000_000_000, 'Good morning');
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  const notifications = await notifier.getScheduledNotifications();

  expect(notifications).toEqual([{ id: 'insight', at: 1_800_000_000_000, text: 'Good morning' }]);
});

test('on Android, a request from an earlier process has no time', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'earlier', content: { body: 'Good morning', data: { at: 1_800_000_000_000 } } },
  ]);

  const [{ at }] = await notifier.getScheduledNotifications();

  expect(at).toBe(Platform.select({ android: null, ios: 1_800_000_000_000 }));
});

test('a launch response that also arrives as an event is reported once', () => {
  let lastResponse = { notification: { request: { identifier: 'worry:w1' } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  const listener = jest.fn();
  notifier.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse();

  expect(listener.mock.calls).toEqual([['worry:w1']]);
});
