import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { Notice } from '../ui/index.js';
import { useNotificationPermission } from './useNotificationPermission.js';

/** Offers the next step toward the permission. Renders nothing once it is granted. */
export function PermissionNotice() {
  const { links, notifier } = useServices();
  const { data: permissionStatus, refetch } = useNotificationPermission();
  const requestMutation = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSettled: () => refetch(),
  });

  if (permissionStatus === undefined || permissionStatus === 'granted') {
    return null;
  }
  if (permissionStatus === 'denied' || requestMutation.isError) {
    return (
      <Notice
        icon="bell-off"
        message="Notifications are off for Stillpaw in your phone’s settings, so none of these will arrive. Everything else works the same."
        actionLabel="Open phone settings"
        onAction={() => links.openSystemSettings()}
      />
    );
  }
  return (
    <Notice
      icon="bell"
      message="Your phone needs your okay before any of these can arrive."
      actionLabel="Allow notifications"
      onAction={() => requestMutation.mutate()}
    />
  );
}
