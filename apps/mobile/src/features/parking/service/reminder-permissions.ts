import { createStore } from 'zustand/vanilla';
import type { ExactAlarmPermission } from '../../../platform/notifications/notification-scheduler';
import type { PermissionStatus } from '../../../platform/permission-status';
import type { PlatformServices } from '../../../platform/platform-services';

interface ReminderPermissionState {
  notifications: PermissionStatus;
  exactAlarms: ExactAlarmPermission;
}

/** Tracks the permissions without which a reminder is late or missing. */
export function createReminderPermissions({ notifications }: PlatformServices) {
  // The initial values show no warning until the real ones are read.
  const store = createStore<ReminderPermissionState>(() => ({
    notifications: 'granted',
    exactAlarms: 'granted',
  }));

  async function refreshPermissions(): Promise<void> {
    store.setState({
      notifications: await notifications.getPermission(),
      exactAlarms: await notifications.getExactAlarmPermission(),
    });
  }

  return {
    store,
    refreshPermissions,
    async requestPermission(): Promise<void> {
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
      await refreshPermissions();
    },
  };
}
