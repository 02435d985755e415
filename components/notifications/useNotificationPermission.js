import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { subscribeToAppState } from '../../hooks/useAppState.js';

/** A query of 'granted', 'denied' or 'undetermined'. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const query = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.getPermissionStatus(),
    staleTime: 0,
  });
  const { refetch } = query;

  // A return from the permission dialog or from the system settings changes the app state.
  useEffect(() => subscribeToAppState(() => refetch()), [refetch]);
  return query;
}
