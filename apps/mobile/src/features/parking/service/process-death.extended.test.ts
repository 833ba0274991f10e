import { isRunning, isUnresolved } from '@guide/core/parking';
import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SMS_GATEWAY_MODES } from '../../../../dev/stand-ins/fake-sms-gateway';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';

const MAX_OPERATION_MICROTASK_COUNT = 10_000;

/** Half of the kills target the interval between an SMS and the write of its result. */
const killArbitrary = fc.noBias(
  fc.oneof(
    fc.record({ origin: fc.constant('operationStart'), microtaskCount: fc.nat(250) }),
    fc.record({ origin: fc.constant('sms'), microtaskCount: fc.nat(30) }),
  ),
);

const stepArbitrary = fc.record({
  action: fc.constantFrom('stop', 'stop', 'changePlan', 'checkReply', 'none'),
  plannedMinutes: fc.option(fc.integer({ min: 1, max: 60 })),
  composerAction: fc.constantFrom('send', 'send', 'cancel'),
  hasService: fc.constantFrom(true, true, true, false),
  diskFullFrom: fc.constantFrom(null, null, null, null, 'operationStart', 'sms'),
  kill: fc.option(killArbitrary, { freq: 4 }),
  clockJumpMinutes: fc.oneof(fc.integer({ min: -5, max: 40 }), fc.integer({ min: -1e5, max: 1e5 })),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer TStep> ? TStep : never;

/** Models the operator: the last message determines whether a plate is being billed. */
function getBilledPlate(device: TestDevice): string | null {
  const text = device.sms.store.getState().sentMessages.at(-1)?.text ?? 'STOP';
  return text === 'STOP' ? null : text;
}

/** Simulates a user who responds to every prompt with the actual result. */
async function performAction(device: TestDevice, step: Step, newPlate: string): Promise<void> {
  const { parking } = device.runtime;
  const { session } = parking.store.getState();
  const isBilled = getBilledPlate(device) !== null;
  const plannedEndAt =
    step.plannedMinutes === null
      ? null
      : formatTimestamp(device.clock.getTimeMs() + step.plannedMinutes * MINUTE_MS);

  if (!session || !isUnresolved(session)) {
    return parking.startSession(createTestRequest({ plate: newPlate, plannedEndAt }));
  }
  if (step.action === 'none') return;
  if (session.state === 'stopping') {
    return parking.updateSession({ type: 'messageVerified', wasSent: !isBilled });
  }
  if (step.action === 'stop') return parking.stopSession(session.id);
  if (session.state === 'sending') {
    return parking.updateSession({ type: 'messageVerified', wasSent: isBilled });
  }
  if (step.action === 'changePlan') {
    return parking.updateSession({ type: 'plannedEndChanged', plannedEndAt });
  }
  if (isBilled) return parking.updateSession({ type: 'startReplyReceived' });
  return parking.updateSession({
    type: session.state === 'failed' ? 'discarded' : 'startReplyMissing',
  });
}

/** SQLite and the stand-ins are synchronous, so an operation advances by microtasks alone. */
async function runMicrotasks(maxCount: number, shouldStop = () => false): Promise<void> {
  for (let index = 0; index < maxCount && !shouldStop(); index += 1) await Promise.resolve();
}

const setDiskFull = (device: TestDevice, isFull: boolean) =>
  device.runtime.userDatabase.executeScript(`PRAGMA query_only = ${isFull}`);

function assertWriteError(error: unknown): void {
  expect(error).toMatchObject({ code: 'SQLITE_READONLY' });
}

async function runStep(device: TestDevice, step: Step, newPlate: string): Promise<void> {
  const { kill } = step;
  const isComposerOpen = () => device.sms.store.getState().draft !== null;
  const closeComposer = () => isComposerOpen() && device.sms.closeComposer(step.composerAction);
  const countSentMessages = () => device.sms.store.getState().sentMessages.length;
  const initialMessageCount = countSentMessages();
  device.sms.store.setState({ hasService: step.hasService });
  if (step.diskFullFrom === 'operationStart') await setDiskFull(device, true);
  const unsubscribe = device.sms.store.subscribe((state, previousState) => {
    const hasSentMessage = state.sentMessages !== previousState.sentMessages;
    if (hasSentMessage && step.diskFullFrom === 'sms') void setDiskFull(device, true);
  });

  let isSettled = false;
  const operation = performAction(device, step, newPlate);
  void Promise.allSettled([operation]).then(() => (isSettled = true));
  if (kill?.origin !== 'operationStart') {
    await runMicrotasks(
      MAX_OPERATION_MICROTASK_COUNT,
      () => isSettled || isComposerOpen() || countSentMessages() > initialMessageCount,
    );
    closeComposer();
  }

  if (kill) {
    await runMicrotasks(kill.microtaskCount);
    unsubscribe();
    await device.killApp();
    closeComposer();
  } else {
    await operation.catch(assertWriteError);
    unsubscribe();
    // A restart discards whatever the app could not store.
    if (step.diskFullFrom) await device.killApp();
  }
  device.advanceClock(step.clockJumpMinutes * MINUTE_MS);
  if (kill || step.diskFullFrom) await device.launchApp();
  await device.runtime.parking.refreshSession();
  device.reportedErrors.splice(0).forEach(assertWriteError);
}

async function assertInvariants(device: TestDevice, knownSessionIds: Set<string>): Promise<void> {
  const sessions = await device.runtime.parking.listSessions();
  const { session } = device.runtime.parking.store.getState();
  const { sentMessages, scheduledMessage } = device.sms.store.getState();
  const sentPlates = sentMessages.map(({ text }) => text).filter((text) => text !== 'STOP');
  const billedPlate = getBilledPlate(device);

  sessions.forEach(({ id }) => knownSessionIds.add(id));
  expect(sessions, 'no session is lost').toHaveLength(knownSessionIds.size);
  expect(sessions.map(({ plate }) => plate)).toEqual(expect.arrayContaining(sentPlates));
  expect(sentPlates, 'no start SMS is sent twice').toEqual([...new Set(sentPlates)]);
  expect(sessions.filter(isUnresolved).length).toBeLessThanOrEqual(1);

  if (billedPlate !== null) {
    expect(session?.plate).toBe(billedPlate);
    expect(isRunning(session!), 'a billed session shows as running').toBe(true);
    if (Date.parse(session!.plannedEndAt ?? '') > device.clock.getTimeMs()) {
      expect(device.notifications.store.getState().scheduled).toContainEqual(
        expect.objectContaining({ channel: 'parking' }),
      );
    }
  } else {
    expect(session?.state, 'a stopped session does not show as paid').not.toBe('active');
  }
  if (scheduledMessage?.attempt === null) {
    expect(scheduledMessage.id, 'a pending STOP belongs to the current plan').toBe(
      `${session?.id}/${session?.plannedEndAt}`,
    );
  }
}

it.each(SMS_GATEWAY_MODES)(
  'keeps its invariants through kills, a full disk, SMS results and clock jumps with the %s gateway',
  async (mode) => {
    const recoveredStates = new Set<string | undefined>();
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const device = createTestDevice();
        const knownSessionIds = new Set<string>();
        device.sms.store.setState({ mode });
        await (await device.launchApp()).parking.refreshSession();
        for (const [index, step] of steps.entries()) {
          await runStep(device, step, `ABC${100 + index}`);
          await assertInvariants(device, knownSessionIds);
          if (step.kill) {
            recoveredStates.add(device.runtime.parking.store.getState().session?.state);
          }
        }
        await device.killApp();
      }),
      { numRuns: 20 },
    );
    expect([...recoveredStates]).toEqual(
      expect.arrayContaining(['sending', 'active', 'stopping', 'ended', 'failed']),
    );
  },
);
