import { createEmitter } from '../utils/emitter.js';

const PERMISSION_KEY = 'dev.notificationPermission';

/** Records its calls. As on a phone, the first response to the permission request is kept. */
export function createFakeNotifier({ storage }) {
  const calls = [];
  const scheduledNotifications = new Map();
  const taps = createEmitter();
  let permissionResponse = 'granted';
  let unhandledTapId = null;

  const readPermission = () => storage.getItem(PERMISSION_KEY);

  return {
    getPermissionStatus: async () => (await readPermission()) ?? 'undetermined',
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
    getScheduledNotifications: () => [...scheduledNotifications.values()],
    subscribeToTaps(listener) {
      function consumeTap() {
        const id = unhandledTapId;
        unhandledTapId = null;
        if (id) {
          listener(id);
        }
      }
      consumeTap();
      return taps.addListener(consumeTap);
    },

    calls,
    /** Before the app subscribes, this is the tap that launches it. */
    tapNotification(id) {
      unhandledTapId = id;
      taps.emitEvent();
    },
    /** Changes the permission as the system settings do. `status` is 'granted' or 'denied'. */
    setPermissionStatus: (status) => storage.setItem(PERMISSION_KEY, status),
    /** `response` is 'granted' or 'denied'. */
    setPermissionResponse(response) {
      permissionResponse = response;
    },
  };
}
