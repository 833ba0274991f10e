import { getFormatter } from '@guide/core/format';
import type { Coordinates } from '@guide/core/geo';
import { planPaidHoursReminder } from '@guide/core/parking';
import { getAppLanguage } from '../../../i18n/app-language';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { getZonePath, type ParkingService } from '../../parking/runtime';

const NOTIFICATION_ID = 'trip-paid-hours';

/**
 * Schedules the reminder for a car that stands at `carPosition` before the zone's paid hours begin.
 * `null` cancels it.
 */
export function updatePaidHoursReminder(
  { i18n, publicData, platform: { clock, notifications } }: RuntimeContext,
  { zones }: ParkingService,
  carPosition: Coordinates | null,
): Promise<void> {
  const zone = carPosition && zones.findParkingAt(carPosition)?.zone;
  const swappedDays = publicData.swappedDays.store.getState().records;
  const reminder = zone && planPaidHoursReminder(zone, clock.getTimeMs(), swappedDays);
  if (!reminder) return notifications.cancelNotifications(NOTIFICATION_ID);

  const time = getFormatter(getAppLanguage(i18n)).formatTime(reminder.deadlineMs);
  return notifications.scheduleNotification({
    id: NOTIFICATION_ID,
    channel: 'parking',
    title: i18n.t('parking:reminders.paidPeriodWarning.title', { time }),
    body: i18n.t('trip:arrival.reminder', { zoneCode: zone.code }),
    actionLabel: i18n.t('trip:arrival.action'),
    path: getZonePath(zone.code),
    triggerTimeMs: reminder.triggerTimeMs,
  });
}
