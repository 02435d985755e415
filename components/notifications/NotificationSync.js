import { useNotificationReconciliation } from './useNotificationReconciliation.js';
import { useNotificationTaps } from './useNotificationTaps.js';

export function NotificationSync() {
  useNotificationReconciliation();
  useNotificationTaps();
  return null;
}
