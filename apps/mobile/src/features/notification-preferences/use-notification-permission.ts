import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/use-runtime';
import type { PermissionStatus } from '../../platform/permission-status';

/** `permission` is read again when the user returns from the system settings. */
export function useNotificationPermission() {
  const { device, notifications, reportError } = useRuntime().platform;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshPermission = () =>
      void notifications.getPermission().then(setPermission, reportError);
    refreshPermission();
    return device.addForegroundListener(refreshPermission);
  }, [device, notifications, reportError]);

  return {
    permission,
    requestPermission: () =>
      void notifications.requestPermission().then(setPermission, reportError),
  };
}
