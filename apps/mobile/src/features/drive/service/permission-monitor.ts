import { createSerialQueue } from '@guide/core/async';
import { SECOND_MS } from '@guide/core/time';
import type { LocationPermission } from '../../../platform/location/location-provider';
import type { RuntimeContext } from '../../../runtime/runtime-context';

const NOTIFICATION_ID = 'drive-location-lost';
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Names the cause when a drive loses location access, after awaiting `onLoss`. No platform has an
 * event for that, and the location tracker polls only in the foreground.
 */
export function createPermissionMonitor(context: RuntimeContext, onLoss: () => Promise<unknown>) {
  const { i18n } = context;
  const { location, notifications, reportError } = context.platform;
  const enqueueTask = createSerialQueue();
  let timer: ReturnType<typeof setInterval> | undefined;
  let lastPermission: LocationPermission | undefined;

  function checkPermission(): Promise<void> {
    return enqueueTask(async () => {
      const permission = timer === undefined ? 'granted' : await location.getPermission();
      if (permission === lastPermission) return;
      lastPermission = permission;
      await notifications.cancelNotifications(NOTIFICATION_ID);
      if (permission === 'granted') return;
      await onLoss();
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        channel: 'driveStatus',
        title: i18n.t('drive:paused.title'),
        body: i18n.t(permission === 'disabled' ? 'drive:paused.disabled' : 'drive:paused.denied'),
        path: '/drive',
      });
    }).catch(reportError);
  }

  context.addDisposer(() => clearInterval(timer));
  context.addDisposer(
    context.location.store.subscribe(({ permission }, previousState) => {
      if (permission !== previousState.permission) void checkPermission();
    }),
  );

  return {
    startMonitoring(): void {
      timer ??= setInterval(() => void checkPermission(), CHECK_INTERVAL_MS);
      void checkPermission();
    },
    stopMonitoring(): Promise<void> {
      clearInterval(timer);
      timer = undefined;
      return checkPermission();
    },
  };
}
