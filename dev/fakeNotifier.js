const PERMISSION_KEY = 'dev.notificationPermission';

/** Records its calls. As on a phone, the first response to the permission request is kept. */
export function createFakeNotifier({ storage }) {
  const calls = [];
  const scheduledNotifications = new Map();
  let permissionResponse = 'granted';

  const readPermission = () => storage.getItem(PERMISSION_KEY);

  return {
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      const permission = (await readPermission()) ?? permissionResponse;
      await storage.setItem(PERMISSION_KEY, permission);
      return permission === 'granted';
    },
    async schedule(id, at, text) {
      calls.push({ method: 'schedule', id, at, text });
      if ((await readPermission()) === 'granted') {
        scheduledNotifications.set(id, { id, at, text });
      }
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      scheduledNotifications.delete(id);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      scheduledNotifications.clear();
    },

    calls,
    getScheduledNotifications: () => [...scheduledNotifications.values()],
    /** `response` is 'granted' or 'denied'. */
    setPermissionResponse(response) {
      permissionResponse = response;
    },
  };
}
