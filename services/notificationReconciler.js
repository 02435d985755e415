import { diffNotifications, planNotifications } from '../domain/notifications.js';
import { createSerialQueue } from '../utils/serialQueue.js';

const enqueueReconciliation = createSerialQueue();

async function applyPlan({ notifier, clock }, state) {
  const scheduledNotifications = await notifier.getScheduledNotifications();
  const permissionStatus = await notifier.getPermissionStatus();
  const timestamp = clock.getTimestamp();
  const { getUtcOffsetMinutes } = clock;
  const { obsoleteNotifications, missingNotifications } = diffNotifications({
    plannedNotifications: planNotifications({ ...state, timestamp, getUtcOffsetMinutes }),
    scheduledNotifications,
    epochMs: timestamp.epochMs,
  });

  // Canceling first keeps the pending count under the iOS limit throughout.
  for (const { id } of obsoleteNotifications) {
    await notifier.cancel(id);
  }
  if (permissionStatus === 'granted') {
    for (const { id, at, text } of missingNotifications) {
      await notifier.schedule(id, at, text);
    }
  }
}

/**
 * Makes the pending notifications match `state`: the settings and the result of
 * getNotificationSources. Calls run one at a time, whether the previous one succeeded or failed.
 * A call whose `signal` aborts while it waits is skipped.
 */
export function reconcileNotifications(services, state, signal) {
  return enqueueReconciliation(async () => {
    if (!signal?.aborted) {
      await applyPlan(services, state);
    }
  });
}
