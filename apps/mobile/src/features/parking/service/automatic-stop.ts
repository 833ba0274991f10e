import {
  composeStopMessage,
  getAutomaticStopTimeMs,
  type ParkingSession,
  type SmsAttempt,
} from '@guide/core/parking';
import type { RuntimeContext } from '../../../runtime/runtime-context';

/** Contains the planned end, so that an attempt cannot be mistaken for that of a later plan. */
function getMessageId({ id, plannedEndAt }: ParkingSession): string {
  return `${id}/${plannedEndAt}`;
}

/** Wraps the gateway's scheduled STOP. A failing gateway must not block a manual stop. */
export function createAutomaticStop({ platform, i18n }: RuntimeContext) {
  const { sms, clock, reportError } = platform;
  const cancelStop = () => sms.cancelScheduledMessage().catch(reportError);

  return {
    cancelStop,
    async findAttempt(session: ParkingSession): Promise<SmsAttempt | null> {
      return (await sms.getScheduledAttempt(getMessageId(session)).catch(reportError)) ?? null;
    },
    /** Schedules or cancels the STOP of `session`, and resolves to whether one is scheduled. */
    async updateSchedule(session: ParkingSession): Promise<boolean> {
      const dueAtMs = getAutomaticStopTimeMs(session, clock.getTimeMs());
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
