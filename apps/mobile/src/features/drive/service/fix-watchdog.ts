import { createSerialQueue } from '@guide/core/async';
import { SECOND_MS } from '@guide/core/time';
import { FIX_TIMEOUT_MS, type UpcomingEvent } from '@guide/streets';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getAlertNotificationId } from './announcer';
import { createThrottle } from './throttle';

const NOTIFICATION_ID = 'drive-paused';
const RESCHEDULE_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Keeps an "alerts paused" notification scheduled just ahead of the latest fix. The system delivers
 * it when fixes stop, even if timers are suspended or the process has been killed.
 */
export function createFixWatchdog({ i18n, platform }: RuntimeContext) {
  const { clock, notifications, reportError } = platform;
  const enqueueTask = createSerialQueue();
  let isRescheduleDue = createThrottle(clock, RESCHEDULE_INTERVAL_MS);
  let replacesId: string | undefined;

  return {
    /** The warning replaces the latest alert's notification, which a killed process cannot dismiss. */
    async postponeWarning(newAlert?: UpcomingEvent): Promise<void> {
      if (newAlert) replacesId = getAlertNotificationId(newAlert);
      else if (!isRescheduleDue()) return;
      const timeMs = clock.getTimeMs();
      await enqueueTask(async () => {
        // This also dismisses a warning that was delivered in a tunnel.
        await notifications.cancelNotifications(NOTIFICATION_ID);
        await notifications.scheduleNotification({
          id: NOTIFICATION_ID,
          replacesId,
          channel: 'driveStatus',
          title: i18n.t('drive:paused.title'),
          // Android kills the process when the permission is revoked, so the cause is unknown.
          body: i18n.t('drive:paused.unknownCause'),
          path: '/drive',
          triggerTimeMs: timeMs + RESCHEDULE_INTERVAL_MS + FIX_TIMEOUT_MS,
        });
      }).catch(reportError);
    },
    cancelWarning(): Promise<void> {
      isRescheduleDue = createThrottle(clock, RESCHEDULE_INTERVAL_MS);
      return enqueueTask(() => notifications.cancelNotifications(NOTIFICATION_ID)).catch(
        reportError,
      );
    },
  };
}
