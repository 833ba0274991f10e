import { getDayType } from '@guide/core/calendar';
import { findDayPeriods, STOP_TEXT, type SmsMessage, type Tariff } from '@guide/core/parking';
import {
  DAY_MS,
  formatLocalDate,
  MINUTE_MS,
  SECOND_MS,
  toLocalTimeMs,
  type Clock,
} from '@guide/core/time';
import { createStore } from 'zustand/vanilla';

/** How the network and the operator handle a message. */
export const OPERATOR_BEHAVIORS = [
  'confirm',
  'delay',
  'reject',
  'loseReply',
  'loseMessage',
] as const;
type OperatorBehavior = (typeof OPERATOR_BEHAVIORS)[number];

/** A session that starts outside the paid hours waits at most this long for them. */
const MAX_SESSION_MS = 7 * DAY_MS;

interface PendingMessage extends SmsMessage {
  tariff: Tariff;
  behavior: OperatorBehavior;
  receivedAtMs: number;
}

interface OperatorSession {
  phoneNumber: string;
  plate: string;
  tariff: Tariff;
  billedFromMs: number;
  /** The zone's limit or the end of the paid hours, until a STOP arrives. */
  endMs: number;
}

interface OperatorReply extends SmsMessage {
  type: 'started' | 'rejected' | 'stopped' | 'notRunning';
  timeMs: number;
}

interface OperatorState {
  behavior: OperatorBehavior;
  /** The delivery time of a message, and that with the behavior `delay`. */
  latencyMs: number;
  delayMs: number;
  pendingMessages: PendingMessage[];
  sessions: OperatorSession[];
  /** The replies that reached the phone. */
  replies: OperatorReply[];
}

// The billing below shares no arithmetic with the app's, so that tests can compare the two.

/** The real operator knows its hours. Here, those that the tariff omits are paid. */
function isPaidAt(tariff: Tariff, timeMs: number): boolean {
  const periods = findDayPeriods(tariff, getDayType(formatLocalDate(timeMs), []));
  const minute = (toLocalTimeMs(timeMs) % DAY_MS) / MINUTE_MS;
  return (
    periods?.some((period) => period.startMinute <= minute && minute < period.endMinute) ?? true
  );
}

function findTimeMs(tariff: Tariff, fromMs: number, isPaid: boolean): number {
  let timeMs = fromMs;
  while (timeMs < fromMs + MAX_SESSION_MS && isPaidAt(tariff, timeMs) !== isPaid) {
    timeMs += MINUTE_MS - (timeMs % MINUTE_MS);
  }
  return timeMs;
}

function startSession({
  phoneNumber,
  text,
  tariff,
  receivedAtMs,
}: PendingMessage): OperatorSession {
  const billedFromMs = findTimeMs(tariff, receivedAtMs, true);
  const limitMs = billedFromMs + (tariff.maxMinutes ?? Infinity) * MINUTE_MS;
  const endMs = Math.min(limitMs, findTimeMs(tariff, billedFromMs, false));
  return { phoneNumber, plate: text, tariff, billedFromMs, endMs };
}

function getCharge({ tariff, billedFromMs, endMs }: OperatorSession): number {
  if (endMs < billedFromMs) return 0;
  const { tariffPerHour, billingIncrementMinutes = 15, minimumMinutes = 15 } = tariff;
  let minutes = billingIncrementMinutes;
  while (billedFromMs + minutes * MINUTE_MS < endMs) minutes += billingIncrementMinutes;
  return Math.round((Math.max(minutes, minimumMinutes) * tariffPerHour) / 60);
}

/** Simulates the parking operator, which bills by the times at which messages reach it. */
export function createSimulatedParkingOperator(clock: Clock) {
  const store = createStore<OperatorState>(() => ({
    behavior: 'confirm',
    latencyMs: 3 * SECOND_MS,
    delayMs: 4 * MINUTE_MS,
    pendingMessages: [],
    sessions: [],
    replies: [],
  }));

  function handleMessage(message: PendingMessage): Pick<OperatorReply, 'type' | 'text'> {
    const { sessions } = store.getState();
    const running = sessions.find(({ endMs }) => message.receivedAtMs < endMs);
    // Repeating the plate acts as STOP.
    const isStop = [STOP_TEXT, running?.plate].includes(message.text);
    if (isStop && running?.phoneNumber === message.phoneNumber) {
      const stopped = { ...running, endMs: message.receivedAtMs };
      store.setState({ sessions: sessions.map((other) => (other === running ? stopped : other)) });
      return {
        type: 'stopped',
        text: `${stopped.plate}: parking stopped, ${getCharge(stopped)} Ft.`,
      };
    }
    if (message.text === STOP_TEXT) return { type: 'notRunning', text: 'No parking is running.' };
    if (running || message.behavior === 'reject') {
      return { type: 'rejected', text: `${message.text}: parking could not be started.` };
    }
    store.setState({ sessions: [...sessions, startSession(message)] });
    return { type: 'started', text: `${message.text}: parking started.` };
  }

  return {
    store,
    /** Accepts a message that the phone has just sent to a zone with `tariff`. */
    submitMessage({ phoneNumber, text }: SmsMessage, tariff: Tariff): void {
      const { behavior, latencyMs, delayMs, pendingMessages } = store.getState();
      if (behavior === 'loseMessage') return;
      const receivedAtMs = clock.getTimeMs() + (behavior === 'delay' ? delayMs : latencyMs);
      store.setState({
        pendingMessages: pendingMessages
          .concat({ phoneNumber, text, tariff, behavior, receivedAtMs })
          .sort((first, second) => first.receivedAtMs - second.receivedAtMs),
      });
    },
    /** Call it after each advance of the clock. */
    deliverDueMessages: (): void => {
      for (const message of store.getState().pendingMessages) {
        const { phoneNumber, behavior, receivedAtMs: timeMs } = message;
        if (timeMs > clock.getTimeMs()) return;
        const reply = { ...handleMessage(message), phoneNumber, timeMs };
        store.setState(({ pendingMessages, replies }) => ({
          pendingMessages: pendingMessages.slice(1),
          replies: behavior === 'loseReply' ? replies : [...replies, reply],
        }));
      }
    },
    /** Returns the forints that `plate` is billed if no further message arrives. */
    getBill: (plate: string): number =>
      store
        .getState()
        .sessions.filter((session) => session.plate === plate)
        .reduce((sum, session) => sum + getCharge(session), 0),
  };
}
