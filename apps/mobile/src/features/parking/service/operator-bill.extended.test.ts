import {
  isRunning,
  quoteSession,
  type ParkingSession,
  type UserSessionEvent,
} from '@guide/core/parking';
import { createTestRequest, createTestZone } from '@guide/core/test/parking-fixtures';
import { DAY_MS, formatLocalDate, formatTimestamp, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SMS_GATEWAY_MODES, type SmsGatewayMode } from '../../../../dev/stand-ins/fake-sms-gateway';
import {
  createSimulatedParkingOperator,
  OPERATOR_BEHAVIORS,
} from '../../../../dev/stand-ins/simulated-parking-operator';
import { createTestDevice } from '../../../../test/test-device';

const SESSION_COUNT = 150;
const REPLY_TIMEOUT_MS = 2 * MINUTE_MS;
const COMPLETE_YEARS = ['2027', '2028', '2029', '2030'].map((id) => ({ id }));
const WORKING_DAY = { dayType: 'workingDay', startMinute: 480, endMinute: 1320 } as const;
const SATURDAY = { dayType: 'saturday', startMinute: 480, endMinute: 780 } as const;
const TARIFFS = [
  { tariffPerHour: 800, maxMinutes: 180, billingIncrementMinutes: 1, paidPeriods: [WORKING_DAY] },
  { tariffPerHour: 600, maxMinutes: 180, paidPeriods: [WORKING_DAY, SATURDAY] },
  { tariffPerHour: 300, minimumMinutes: 30, paidPeriods: [WORKING_DAY, SATURDAY] },
];

const reliableMessage = fc.record({
  behavior: fc.constantFrom(OPERATOR_BEHAVIORS[0]),
  composerAction: fc.constant('send'),
  /** How long the composer is open before the user acts, and until they return to the app. */
  composerMs: fc.constant(0),
  returnMs: fc.constant(0),
  latencyMs: fc.constant(3 * SECOND_MS),
  delayMs: fc.constant(0),
});
const unreliableMessage = fc.record({
  behavior: fc.constantFrom('confirm', 'confirm', 'confirm', ...OPERATOR_BEHAVIORS),
  composerAction: fc.constantFrom('send', 'send', 'send', 'send', 'cancel'),
  composerMs: fc.constantFrom(2 * SECOND_MS, 5 * SECOND_MS, 12 * MINUTE_MS),
  returnMs: fc.constantFrom(0, SECOND_MS, 40 * MINUTE_MS),
  latencyMs: fc.integer({ min: 1, max: 20 * SECOND_MS }),
  delayMs: fc.integer({ min: 20 * SECOND_MS, max: 20 * MINUTE_MS }),
});
type MessagePlan = typeof unreliableMessage extends fc.Arbitrary<infer TPlan> ? TPlan : never;

function sampleSessions(message: fc.Arbitrary<MessagePlan>) {
  const plan = fc.record({
    tariff: fc.constantFrom(...TARIFFS),
    startOffsetMs: fc.nat(DAY_MS),
    plannedMinutes: fc.constantFrom(null, 20, 30, 60),
    stayMs: fc.oneof(fc.nat(60 * MINUTE_MS), fc.nat(240 * MINUTE_MS), fc.nat(2 * DAY_MS)),
    start: message,
    stops: fc.array(message, { minLength: 2, maxLength: 2 }),
  });
  return fc.sample(fc.noBias(plan), SESSION_COUNT);
}

/** Simulates a driver who answers each question by the replies that have arrived. */
async function createDriver(mode: SmsGatewayMode) {
  const device = createTestDevice({ bundle: { swappedDays: COMPLETE_YEARS } });
  const operator = createSimulatedParkingOperator(device.clock);
  device.sms.store.setState({ mode });
  const { parking } = await device.launchApp();
  const getSession = () => parking.store.getState().session!;
  const answerQuestion = (type: UserSessionEvent['type'], properties = {}) =>
    parking.updateSession({ type, ...properties } as UserSessionEvent);
  const hasReply = (type: string) =>
    operator.store.getState().replies.some((reply) => reply.type === type);
  device.sms.store.subscribe(({ sentMessages }, previousState) => {
    if (sentMessages === previousState.sentMessages) return;
    operator.submitMessage(sentMessages.at(-1)!, getSession().tariff);
  });

  /** The alarm of a scheduled STOP fires 3 ms late. */
  function advanceClock(durationMs: number): void {
    const endMs = device.clock.getTimeMs() + durationMs;
    const alarmMs = (device.sms.store.getState().scheduledMessage?.dueAtMs ?? Infinity) + 3;
    for (const timeMs of [Math.min(alarmMs, endMs), endMs]) {
      device.advanceClock(Math.max(0, timeMs - device.clock.getTimeMs()));
    }
    operator.deliverDueMessages();
  }

  function waitForReply(): void {
    const arrivalMs = operator.store.getState().pendingMessages.at(-1)?.receivedAtMs ?? 0;
    advanceClock(Math.max(0, Math.min(REPLY_TIMEOUT_MS, arrivalMs - device.clock.getTimeMs())));
  }

  /** Resolves to whether the message left the phone. */
  async function sendMessage(plan: MessagePlan, startOperation: () => Promise<void>) {
    const { behavior, latencyMs, delayMs } = plan;
    operator.store.setState({ behavior, latencyMs, delayMs });
    const unsubscribe = device.sms.store.subscribe(({ draft }) => {
      if (!draft) return;
      unsubscribe();
      advanceClock(plan.composerMs);
      device.sms.closeComposer(plan.composerAction);
      // Android reports the result only when the user has returned from the messaging app.
      if (mode === 'androidComposer') advanceClock(plan.returnMs);
    });
    await startOperation();
    unsubscribe();
    waitForReply();
    return mode === 'unattended' || plan.composerAction === 'send';
  }

  async function answerStartQuestion(wasSent: boolean): Promise<void> {
    if (hasReply('started')) return answerQuestion('startReplyReceived');
    if (hasReply('rejected')) return answerQuestion('startRejected');
    await answerQuestion('messageVerified', { wasSent });
    await answerQuestion('startReplyMissing');
  }

  async function answerStopQuestion(wasSent: boolean): Promise<void> {
    if (getSession().isStartConfirmed && (hasReply('stopped') || hasReply('notRunning'))) {
      return answerQuestion('stopReplyReceived');
    }
    await answerQuestion('messageVerified', { wasSent });
    await answerQuestion('stopReplyMissing');
  }

  return async function completeSession(plan: ReturnType<typeof sampleSessions>[number]) {
    advanceClock(plan.startOffsetMs);
    operator.store.setState({ replies: [], sessions: [] });
    const startMs = device.clock.getTimeMs();
    const plannedEndMs = plan.plannedMinutes && startMs + plan.plannedMinutes * MINUTE_MS;
    const request = createTestRequest({
      zone: createTestZone({ ...plan.tariff, dataDate: formatLocalDate(startMs) }),
      plannedEndAt: plannedEndMs ? formatTimestamp(plannedEndMs) : null,
    });
    await answerStartQuestion(await sendMessage(plan.start, () => parking.startSession(request)));

    const [{ behavior, latencyMs, delayMs }] = plan.stops;
    operator.store.setState({ behavior, latencyMs, delayMs });
    advanceClock(plan.stayMs);
    await parking.refreshSession();
    const wasStoppedAutomatically = getSession().state === 'ended';
    if (wasStoppedAutomatically) {
      waitForReply();
      await answerStopQuestion(true);
    }
    const stopSession = () => parking.stopSession(getSession().id);
    for (const stop of plan.stops) {
      if (!getSession().isClosed) await answerStopQuestion(await sendMessage(stop, stopSession));
    }
    // After two attempts, the driver sends a last STOP and ignores its reply.
    if (isRunning(getSession())) {
      await sendMessage({ ...plan.start, composerAction: 'send' }, stopSession);
      await answerQuestion('messageVerified', { wasSent: true });
    }
    await answerQuestion('discarded');
    advanceClock(5 * DAY_MS);

    const [session] = (await parking.listHistory()) as ParkingSession[];
    const quote = wasStoppedAutomatically
      ? quoteSession(request.zone, { startMs, endMs: plannedEndMs! }, COMPLETE_YEARS).cost
      : null;
    return { session: session!, bill: operator.getBill(request.plate), quote };
  };
}

async function runSessions(mode: SmsGatewayMode, message: fc.Arbitrary<MessagePlan>) {
  const completeSession = await createDriver(mode);
  const results = [];
  for (const plan of sampleSessions(message))
    results.push({ plan, ...(await completeSession(plan)) });
  return results;
}

it.each(SMS_GATEWAY_MODES)(
  'the history equals the bill on a reliable network with the %s gateway',
  async (mode) => {
    const results = await runSessions(mode, reliableMessage);

    expect(results.filter(({ session, bill }) => session.costEstimate !== bill)).toEqual([]);
    expect(results.filter(({ quote, bill }) => quote !== null && bill > quote)).toEqual([]);
    expect(results.filter(({ bill }) => bill > 0).length).toBeGreaterThan(SESSION_COUNT / 3);
    expect(results.some(({ quote }) => quote)).toBe(mode === 'unattended');
  },
);

it.each(SMS_GATEWAY_MODES)(
  'the history equals the bill or says that it may not, through delays, rejections and losses with the %s gateway',
  async (mode) => {
    const results = await runSessions(mode, unreliableMessage);
    const mismatches = results.filter(({ session, bill }) => session.costEstimate !== bill);
    const isExact = ({ session }: (typeof results)[number]) => session.costAccuracy === 'exact';

    expect(mismatches.filter(isExact)).toEqual([]);
    expect(mismatches.length).toBeGreaterThan(0);
    expect(results.filter(isExact).length).toBeGreaterThan(SESSION_COUNT / 4);
    expect(results.filter(isExact).some(({ bill }) => bill > 0)).toBe(true);
  },
);
