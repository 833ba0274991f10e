import { MINUTE_MS } from '../../lib/time';
import type { SwappedDays } from '../calendar';
import { findOperatorEnd } from './operator-end';
import { findNextPaidTimeMs } from './paid-time';
import { isRunning, type ParkingRecord, type ParkingSession } from './parking-session';
import type { PaidHours } from './parking-zone';

const END_WARNING_LEAD_MINUTES = 5;
/** The lead time allows for the walk back to the car. */
const LIMIT_WARNING_LEAD_MINUTES = 15;
const PAID_PERIOD_WARNING_LEAD_MINUTES = 15;
const AUTOMATIC_STOP_CHECK_DELAY_MINUTES = 1;
/** The first overdue reminder is the server's push, and the later ones are local. */
const END_PUSH_DELAY_MINUTES = 2;
const OVERDUE_DELAYS_MINUTES = [5, 15, 30, 60, 120];

const SINGLE_REMINDER_TYPES = [
  'endWarning',
  'end',
  'automaticStopWarning',
  'automaticStopCheck',
  'limitWarning',
  'limitReached',
  'usualLimitWarning',
  'paidPeriodWarning',
] as const;
type ReminderType = (typeof SINGLE_REMINDER_TYPES)[number] | 'overdue';

export interface Reminder {
  /** One of `REMINDER_KEYS`. */
  key: string;
  type: ReminderType;
  triggerTimeMs: number;
  /** The deadline to which the reminder refers. */
  deadlineMs: number;
}

/** Every key that a plan can contain. None is a prefix of another. */
export const REMINDER_KEYS = [
  ...SINGLE_REMINDER_TYPES.map((type) => `${type}:0`),
  ...OVERDUE_DELAYS_MINUTES.map((_, index) => `overdue:${index}`),
];

function createReminder(
  type: ReminderType,
  deadlineMs: number,
  offsetMinutes: number,
  repetitionIndex = 0,
): Reminder {
  const triggerTimeMs = deadlineMs + offsetMinutes * MINUTE_MS;
  return { key: `${type}:${repetitionIndex}`, type, triggerTimeMs, deadlineMs };
}

/**
 * Returns the reminder for a car that is parked without a session at `timeMs`, or `null` if that is
 * within the paid hours or none are known.
 */
export function planPaidHoursReminder(
  hours: PaidHours,
  timeMs: number,
  swappedDays: SwappedDays,
): Reminder | null {
  const nextPaidMs = findNextPaidTimeMs(hours, timeMs, swappedDays);
  if (nextPaidMs === null || nextPaidMs === timeMs) return null;
  const reminder = createReminder(
    'paidPeriodWarning',
    nextPaidMs,
    -PAID_PERIOD_WARNING_LEAD_MINUTES,
  );
  return reminder.triggerTimeMs > timeMs ? reminder : { ...reminder, triggerTimeMs: nextPaidMs };
}

function planZoneReminders(session: ParkingSession, swappedDays: SwappedDays): Reminder[] {
  const { tariff, startAt, endAt } = session;
  const operatorEnd = findOperatorEnd(tariff, Date.parse(startAt), swappedDays);
  if (!operatorEnd) return [];
  // The app advises a STOP after the paid hours, so such a STOP does not imply that the car has
  // left.
  const wasStoppedAfterPaidHours =
    operatorEnd.reason === 'paidPeriodEnd' &&
    endAt !== null &&
    Date.parse(endAt) >= operatorEnd.timeMs;
  if (!isRunning(session) && !wasStoppedAfterPaidHours) return [];

  const createUsualLimitWarning = (deadlineMs: number) =>
    createReminder('usualLimitWarning', deadlineMs, -LIMIT_WARNING_LEAD_MINUTES);
  if (operatorEnd.reason === 'usualLimit') return [createUsualLimitWarning(operatorEnd.timeMs)];
  if (operatorEnd.reason === 'paidPeriodEnd') {
    const { usualLimitMs } = operatorEnd;
    const reminders = usualLimitMs === undefined ? [] : [createUsualLimitWarning(usualLimitMs)];
    // The session does not resume in the morning, when the car may still be there.
    const nextPaidMs = findNextPaidTimeMs(tariff, operatorEnd.timeMs, swappedDays);
    if (nextPaidMs === null) return reminders;
    return [
      ...reminders,
      createReminder('paidPeriodWarning', nextPaidMs, -PAID_PERIOD_WARNING_LEAD_MINUTES),
    ];
  }
  const leadMinutes = Math.min(LIMIT_WARNING_LEAD_MINUTES, (tariff.maxMinutes ?? Infinity) / 2);
  return [
    createReminder('limitWarning', operatorEnd.timeMs, -leadMinutes),
    createReminder('limitReached', operatorEnd.timeMs, 0),
  ];
}

/** Returns the local notifications of `session`, past ones included. */
export function planReminders(session: ParkingSession, swappedDays: SwappedDays): Reminder[] {
  const zoneReminders = planZoneReminders(session, swappedDays);
  if (session.plannedEndAt === null || session.isClosed) return zoneReminders;
  const endMs = Date.parse(session.plannedEndAt);

  if (session.isStopAutomatic && session.state !== 'stopping') {
    // The app may not be running when STOP is sent, so no later reminder assumes either result.
    const check = createReminder('automaticStopCheck', endMs, AUTOMATIC_STOP_CHECK_DELAY_MINUTES);
    if (!isRunning(session)) return [...zoneReminders, check];
    return [
      ...zoneReminders.filter(({ deadlineMs }) => deadlineMs < endMs),
      createReminder('automaticStopWarning', endMs, -END_WARNING_LEAD_MINUTES),
      check,
    ];
  }

  if (!isRunning(session)) return zoneReminders;
  const endReminders = [
    createReminder('endWarning', endMs, -END_WARNING_LEAD_MINUTES),
    createReminder('end', endMs, 0),
    ...OVERDUE_DELAYS_MINUTES.map((delayMinutes, index) =>
      createReminder('overdue', endMs, delayMinutes, index),
    ),
  ];
  const zoneTriggerTimes = zoneReminders.map(({ triggerTimeMs }) => triggerTimeMs);
  return [
    ...zoneReminders,
    ...endReminders.filter(({ triggerTimeMs }) => !zoneTriggerTimes.includes(triggerTimeMs)),
  ];
}

/**
 * Returns when the server pushes that a session was not stopped. No local reminder has that time or
 * text, so nothing arrives twice, and the push still covers an alarm that Android has delayed.
 */
export function getEndPushTimeMs(record: ParkingRecord): number | null {
  if (!isRunning(record) || record.plannedEndAt === null || record.isStopAutomatic) return null;
  return Date.parse(record.plannedEndAt) + END_PUSH_DELAY_MINUTES * MINUTE_MS;
}
