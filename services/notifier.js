import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Every notification is local. expo-notifications registers for push only after a token request.

const CHANNEL_ID = 'reminders';

// In the foreground a banner or a sound could interrupt SOS, so a notification is only listed.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

// A force stop on Android removes the alarms but not the stored requests that list them, so only a
// notification scheduled by this process is known to have an alarm.
const idsScheduledByProcess = new Set();

function parseRequest({ identifier, content }) {
  const hasAlarm = Platform.OS !== 'android' || idsScheduledByProcess.has(identifier);
  return { id: identifier, at: hasAlarm ? content.data.at : null, text: content.body };
}

export const notifier = {
  /** Resolves to 'granted', 'denied' or, while a request can show the dialog, 'undetermined'. */
  async getPermissionStatus() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report the status 'denied' also before the first request.
    return !granted && canAskAgain ? 'undetermined' : status;
  },

  /** Resolves to whether the permission is granted. */
  async requestPermission() {
    // Android 13 and later show the permission dialog only once a channel exists.
    await ensureChannel();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return granted;
  },

  /** Replaces the notification `id`. `at` is in epoch milliseconds; iOS rejects a past time. */
  async schedule(id, at, text) {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) {
      return;
    }
    // Before Android 13 the permission is granted without a call to requestPermission.
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a date trigger as an interval with no start, so `data` keeps the time.
      content: { body: text, data: { at } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
    idsScheduledByProcess.add(id);
  },

  /** Resolves to [{ id, at, text }]. `at` is null for a notification that may have no alarm. */
  async getScheduledNotifications() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);
  },

  // Needs no permission, so that a canceled notification cannot appear after a later grant.
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes every scheduled notification, and every delivered one from the notification center. */
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Calls listener(id) once for each tap, including the tap that launched the app. */
  subscribeToTaps(listener) {
    // The native module stores a response before it emits the event, and keeps it until cleared.
    function consumeLastResponse() {
      const response = Notifications.getLastNotificationResponse();
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
    consumeLastResponse();
    return () => subscription.remove();
  },
};
