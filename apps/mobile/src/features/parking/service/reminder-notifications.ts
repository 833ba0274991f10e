import { getFormatter } from '@guide/core/format';
import {
  formatPlate,
  isRunning,
  planReminders,
  REMINDER_KEYS,
  type ParkingSession,
  type Reminder,
} from '@guide/core/parking';
import type { i18n as I18n } from 'i18next';
import { getAppLanguage } from '../../../i18n/app-language';
import type { LocalNotification } from '../../../platform/notifications/notification-scheduler';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getStopPath, PARKING_PATH } from '../parking-paths';

const ID_PREFIX = 'parking:';

function createNotification(
  i18n: I18n,
  session: ParkingSession,
  { key, type, triggerTimeMs, deadlineMs }: Reminder,
): LocalNotification {
  const values = {
    plate: formatPlate(session.plate),
    zoneCode: session.zoneCode,
    time: getFormatter(getAppLanguage(i18n)).formatTime(deadlineMs),
  };
  const stopPath = getStopPath(session.id);
  return {
    id: ID_PREFIX + key,
    channel: 'parking',
    title: i18n.t(`parking:reminders.${type}.title`, values),
    body: i18n.t(`parking:reminders.${type}.body`, values),
    path: type === 'end' || type === 'overdue' ? stopPath : PARKING_PATH,
    triggerTimeMs,
    ...(isRunning(session) &&
      type !== 'automaticStopCheck' && {
        actionLabel: i18n.t('parking:active.stop'),
        actionPath: stopPath,
      }),
  };
}

/** Makes the scheduled notifications equal to the future reminders of `session`. */
export async function updateReminders(
  { platform: { clock, notifications }, publicData, i18n }: RuntimeContext,
  session: ParkingSession | null,
): Promise<void> {
  const swappedDays = publicData.swappedDays.store.getState().records;
  const reminders = (session ? planReminders(session, swappedDays) : []).filter(
    ({ triggerTimeMs }) => triggerTimeMs > clock.getTimeMs(),
  );
  if (!session || reminders.length === 0) return notifications.cancelNotifications(ID_PREFIX);

  // Scheduling precedes cancellation, so a kill in between cannot lose a reminder.
  for (const reminder of reminders) {
    await notifications.scheduleNotification(createNotification(i18n, session, reminder));
  }
  const obsoleteKeys = REMINDER_KEYS.filter((key) => reminders.every((other) => other.key !== key));
  await Promise.all(obsoleteKeys.map((key) => notifications.cancelNotifications(ID_PREFIX + key)));
}
