import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useIsInForeground } from '../../hooks/useAppState.js';
import { useClockValue, useLocalDate } from '../../hooks/useClockValue.js';
import { reconcileNotifications } from '../../services/notificationReconciler.js';
import { useNotificationPermission } from './useNotificationPermission.js';
import { useNotificationSources } from './useNotificationSources.js';

/** A query that reconciles the pending notifications on mount and whenever its key changes. */
export function useNotificationReconciliation() {
  const services = useServices();
  const { settings } = useSettings();
  const sources = useNotificationSources();
  const triggers = {
    isInForeground: useIsInForeground(),
    permissionStatus: useNotificationPermission().data,
    today: useLocalDate(),
    utcOffsetMinutes: useClockValue((timestamp) => timestamp.utcOffsetMinutes),
  };

  return useQuery({
    queryKey: ['notificationReconciliation', sources, settings, triggers],
    // Reading `signal` makes a key change cancel the query, so a return to this key runs it again.
    async queryFn({ signal }) {
      await reconcileNotifications(services, { ...sources, settings }, signal);
      return null;
    },
    enabled: sources !== undefined,
    staleTime: 0,
    gcTime: 0,
  });
}
