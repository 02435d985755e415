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

export const notifier = {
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
      content: { body: text },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  },

  // Needs no permission, so that a canceled notification cannot appear after a later grant.
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes every scheduled notification, and every delivered one from the notification center. */
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
