import { useEffect, useState } from 'react';
import { useServices } from '#shared/services';

/** The current NotificationPermission, or null until it has been read. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const refreshPermission = () => notifier.permission().then(setPermission);
    refreshPermission();
    return notifier.subscribeToPermission(refreshPermission);
  }, [notifier]);

  return permission;
}
