import { getFormatter } from '@guide/core/format';
import {
  formatPlate,
  getSessionProgress,
  isRunning,
  type ParkingSession,
} from '@guide/core/parking';
import { getAppLanguage } from '../../../i18n/app-language';
import { createCompactDateFormatter } from '../../../i18n/compact-date-formatter';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getStopPath, PARKING_PATH } from '../parking-paths';

const NOTIFICATION_ID = 'parking-status';

/** Shows a silent notification with the end time while `session` is running. */
export async function updateStatusNotification(
  { platform: { clock, notifications }, publicData, i18n }: RuntimeContext,
  session: ParkingSession | null,
): Promise<void> {
  if (!session || !isRunning(session)) return notifications.cancelNotifications(NOTIFICATION_ID);
  // The system presents asynchronously, so an update could overtake the imminent cancellation.
  if (session.state === 'stopping') return;

  const timeMs = clock.getTimeMs();
  const swappedDays = publicData.swappedDays.store.getState().records;
  const { endMs } = getSessionProgress(session, { timeMs, swappedDays });
  const { formatDeadline } = createCompactDateFormatter(getFormatter(getAppLanguage(i18n)), timeMs);
  const t = i18n.getFixedT(null, 'parking');
  const values = {
    plate: formatPlate(session.plate),
    zoneCode: session.zoneCode,
    time: formatDeadline(endMs ?? Date.parse(session.startAt)),
  };
  const isConfirmed = session.isStartConfirmed && session.unansweredStopAt === null;
  const stopKey = session.isStopAutomatic ? 'automaticStop' : 'manualStop';
  const notification = {
    id: NOTIFICATION_ID,
    channel: 'parkingStatus',
    path: PARKING_PATH,
    actionLabel: t('active.stop'),
    actionPath: getStopPath(session.id),
  } as const;

  // An earlier planned end may have left its replacement scheduled.
  if (endMs === null) await notifications.cancelNotifications(NOTIFICATION_ID);
  if (endMs === null || timeMs < endMs) {
    await notifications.scheduleNotification({
      ...notification,
      title: t(endMs === null ? 'notification.since' : 'notification.until', values),
      body: t(`notification.${isConfirmed ? stopKey : 'unconfirmed'}`, values),
      isSticky: true,
    });
  }
  if (endMs === null) return;
  // The app may not be running at the end, so the system replaces the sticky notification.
  await notifications.scheduleNotification({
    ...notification,
    title: t('notification.expiredTitle', values),
    body: t('notification.expiredBody', values),
    triggerTimeMs: timeMs < endMs ? endMs : undefined,
  });
}
