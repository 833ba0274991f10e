import {
  composeStopMessage,
  getAutomaticStopTimeMs,
  isRunning,
  type ParkingSession,
  type SmsAttempt,
} from '@guide/core/parking';
import { FAILURE_NOTIFICATION_ID } from '../../../platform/sms/sms-gateway';
import type { RuntimeContext } from '../../../runtime/runtime-context';

/** Contains the planned end, so that an attempt cannot be mistaken for that of a later plan. */
function getMessageId({ id, plannedEndAt }: ParkingSession): string {
  return `${id}/${plannedEndAt}`;
}

/** Wraps the gateway's scheduled STOP. A failing gateway must not block a manual stop. */
export function createAutomaticStop({ platform, publicData, i18n }: RuntimeContext) {
  const { sms, clock, notifications, reportError } = platform;
  const cancelStop = () => sms.cancelScheduledMessage().catch(reportError);

  async function findAttempt(session: ParkingSession): Promise<SmsAttempt | null> {
    return (await sms.getScheduledAttempt(getMessageId(session)).catch(reportError)) ?? null;
  }

  return {
    cancelStop,
    findAttempt,
    /** The gateway's failure notification applies until `session` ends or gets a new planned end. */
    async dismissObsoleteFailure(session: ParkingSession | null): Promise<void> {
      if (session && isRunning(session) && (await findAttempt(session))) return;
      await notifications.cancelNotifications(FAILURE_NOTIFICATION_ID);
    },
    /** Schedules or cancels the STOP of `session`, and resolves to whether one is scheduled. */
    async updateSchedule(session: ParkingSession): Promise<boolean> {
      const swappedDays = publicData.swappedDays.store.getState().records;
      const dueAtMs = getAutomaticStopTimeMs(session, { timeMs: clock.getTimeMs(), swappedDays });
      const isScheduled =
        dueAtMs !== null &&
        (await sms
          .scheduleMessage({
            ...composeStopMessage(session),
            id: getMessageId(session),
            dueAtMs,
            failureNotification: i18n.t('parking:reminders.automaticStopFailed', {
              returnObjects: true,
            }),
          })
          .catch(reportError));
      if (!isScheduled) await cancelStop();
      return isScheduled === true;
    },
  };
}
