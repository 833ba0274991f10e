import { describe, expect, it } from 'vitest';
import { createTestSession, createTestZone } from '../../../test/parking-fixtures';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '../../lib/time';
import { isUnresolved } from './parking-session';
import { getSessionProgress } from './session-progress';
import { transitionSession, type SessionEvent } from './session-transitions';

const START_MS = Date.parse('2027-01-06T10:00+01:00');

const EVENTS = {
  sent: { type: 'messageCompleted', result: 'sent' },
  cancelled: { type: 'messageCompleted', result: 'cancelled' },
  failed: { type: 'messageCompleted', result: 'failed' },
  unknown: { type: 'messageCompleted', result: 'unknown' },
  verifiedSent: { type: 'messageVerified', wasSent: true },
  verifiedUnsent: { type: 'messageVerified', wasSent: false },
  stop: { type: 'stopRequested' },
  discard: { type: 'discarded' },
  startReply: { type: 'startReplyReceived' },
  noStartReply: { type: 'startReplyMissing' },
  rejection: { type: 'startRejected' },
  stopReply: { type: 'stopReplyReceived' },
  automaticStop: {
    type: 'automaticStopAttempted',
    attempt: { result: 'sent', attemptedAtMs: START_MS },
  },
  noStopReply: { type: 'stopReplyMissing' },
} satisfies Record<string, SessionEvent>;

const createContext = (elapsedMs: number) => ({ timeMs: START_MS + elapsedMs, swappedDays: [] });

describe('transitionSession', () => {
  it.each<[(keyof typeof EVENTS)[], string]>([
    [['sent'], 'active'],
    [['cancelled'], 'failed'],
    [['failed'], 'failed'],
    [['unknown'], 'sending'],
    [['unknown', 'verifiedSent'], 'active'],
    [['unknown', 'verifiedUnsent'], 'failed'],
    [['unknown', 'stop', 'cancelled'], 'sending'],
    [['sent', 'stop', 'sent'], 'ended'],
    [['sent', 'stop', 'cancelled'], 'active'],
    [['sent', 'stop', 'unknown'], 'stopping'],
    [['sent', 'stop', 'sent', 'noStopReply'], 'active'],
    [['sent', 'stopReply'], 'active'],
    [['sent', 'automaticStop'], 'ended'],
    [['sent', 'automaticStop', 'noStopReply', 'automaticStop'], 'active'],
    [['sent', 'noStartReply'], 'failed'],
    [['sent', 'discard'], 'active'],
    [['failed', 'startReply'], 'active'],
    [['failed', 'stop', 'sent'], 'failed'],
    [['unknown', 'startReply'], 'active'],
    [['unknown', 'startReply', 'stop', 'unknown', 'stopReply'], 'ended'],
    [['sent', 'startReply', 'rejection'], 'active'],
    [['failed', 'stop', 'cancelled'], 'failed'],
  ])('applies %j and reaches the state %s', (eventNames, expectedState) => {
    const events = eventNames.map((name) => EVENTS[name]);
    expect(createTestSession(START_MS, {}, events).state).toBe(expectedState);
  });

  it.each<[(keyof typeof EVENTS)[], string]>([
    [['cancelled', 'stop', 'sent'], 'exact'],
    [['sent', 'rejection', 'stop', 'sent'], 'exact'],
    [['unknown', 'stop', 'unknown', 'rejection'], 'exact'],
    [['sent', 'stop', 'sent', 'rejection'], 'exact'],
    [['failed', 'stop', 'sent'], 'noReply'],
    [['sent', 'noStartReply', 'stop', 'unknown', 'verifiedSent'], 'noReply'],
  ])('books nothing after %j, with the accuracy %s', (eventNames, costAccuracy) => {
    const events = eventNames.map((name) => EVENTS[name]);
    expect(createTestSession(START_MS, {}, events)).toMatchObject({
      state: 'failed',
      isClosed: true,
      endAt: null,
      costEstimate: 0,
      costAccuracy,
    });
  });

  it("ends a session that was forgotten for a day at the zone's limit", () => {
    const paidPeriods = [{ dayType: 'workingDay', startMinute: 0, endMinute: 1440 } as const];
    const zone = createTestZone({ maxMinutes: 180, paidPeriods });
    const stopping = createTestSession(START_MS, { zone }, [EVENTS.sent, EVENTS.stop]);
    expect(transitionSession(stopping, EVENTS.sent, createContext(24 * HOUR_MS))).toMatchObject({
      endAt: formatTimestamp(START_MS + 3 * HOUR_MS),
      costEstimate: 1800,
      costAccuracy: 'operatorEnd',
    });
  });

  it.each([
    [false, 32],
    [true, 20],
  ])(
    'dates a STOP whose composer was open for 12 minutes, with wasSentEarlier %s',
    (wasSentEarlier, expectedMinutes) => {
      let session = createTestSession(START_MS);
      session = transitionSession(session, EVENTS.stop, createContext(20 * MINUTE_MS));
      session = transitionSession(session, EVENTS.unknown, createContext(32 * MINUTE_MS));
      session = transitionSession(
        session,
        { ...EVENTS.stopReply, wasSentEarlier },
        createContext(HOUR_MS),
      );
      expect(session.endAt).toBe(formatTimestamp(START_MS + expectedMinutes * MINUTE_MS));
    },
  );

  it('keeps a failed session unresolved until it is discarded', () => {
    const session = createTestSession(START_MS, {}, [EVENTS.failed]);
    expect(isUnresolved(session)).toBe(true);
    expect(isUnresolved(transitionSession(session, EVENTS.discard, createContext(0)))).toBe(false);
  });

  it('stores unansweredStopAt, and uses it as endAt after a delayed reply', () => {
    const events = [EVENTS.sent, EVENTS.stop, EVENTS.sent, EVENTS.noStopReply];
    const session = createTestSession(START_MS, {}, events);
    expect(session.unansweredStopAt).toBe(formatTimestamp(START_MS));
    expect(transitionSession(session, EVENTS.stopReply, createContext(HOUR_MS))).toMatchObject({
      state: 'ended',
      endAt: formatTimestamp(START_MS),
      isClosed: true,
    });
  });

  it('uses requestedAt as the end time of a STOP whose result a restart lost', () => {
    const session = createTestSession(START_MS);
    const stopping = transitionSession(session, EVENTS.stop, createContext(20 * MINUTE_MS));
    expect(transitionSession(stopping, EVENTS.verifiedSent, createContext(HOUR_MS))).toMatchObject({
      endAt: formatTimestamp(START_MS + 20 * MINUTE_MS),
      costEstimate: 300,
    });
  });

  it('bills the minimum and does not end before the start when the clock was set back', () => {
    const stopping = createTestSession(START_MS, {}, [EVENTS.sent, EVENTS.stop]);
    expect(transitionSession(stopping, EVENTS.sent, createContext(-HOUR_MS))).toMatchObject({
      endAt: stopping.startAt,
      costEstimate: 150,
    });
  });

  it('requires verification of an automatic STOP until its result arrives', () => {
    const createAttempt = (result: 'unknown' | 'sent'): SessionEvent => ({
      type: 'automaticStopAttempted',
      attempt: { result, attemptedAtMs: START_MS + HOUR_MS },
    });
    const session = createTestSession(START_MS, {}, [
      EVENTS.sent,
      { type: 'automaticStopChanged', isStopAutomatic: true },
      createAttempt('unknown'),
    ]);
    expect(session.state).toBe('stopping');
    expect(
      transitionSession(session, createAttempt('sent'), createContext(5 * HOUR_MS)),
    ).toMatchObject({ state: 'ended', costEstimate: 600 });
  });
});

describe('getSessionProgress', () => {
  it.each([
    [19, 'onTime', 300],
    [20, 'overdue', 300],
    [61, 'overdue', 750],
    [180, 'probablyEnded', 1800],
    [1444, 'probablyEnded', 1800],
  ])('at %i minutes is %s and costs %i Ft', (minutes, phase, costEstimate) => {
    const session = createTestSession(START_MS, {
      zone: createTestZone({ maxMinutes: 180 }),
      plannedEndAt: formatTimestamp(START_MS + 20 * MINUTE_MS),
    });
    expect(getSessionProgress(session, createContext(minutes * MINUTE_MS))).toMatchObject({
      phase,
      costEstimate,
    });
  });

  it.each([
    ['before the planned end', 20, 5, 50],
    ['after the planned end', 20, 25, 55],
    ['near the limit', 170, 5, 180],
    ['at the limit', 180, 5, null],
  ])('offers an extension %s', (_, plannedMinutes, elapsedMinutes, expectedMinutes) => {
    const session = createTestSession(START_MS, {
      zone: createTestZone({ maxMinutes: 180 }),
      plannedEndAt: formatTimestamp(START_MS + plannedMinutes * MINUTE_MS),
    });
    const { extendedEndMs } = getSessionProgress(
      session,
      createContext(elapsedMinutes * MINUTE_MS),
    );
    expect(extendedEndMs).toBe(expectedMinutes && START_MS + expectedMinutes * MINUTE_MS);
  });
});

it.each([
  ['2026-07-01', true, 'unknownHours'],
  ['2017-12-08', false, 'estimate'],
])(
  'with unknown hours, a tariff dated %s is an upper bound: %s',
  (dataDate, isUpperBound, costAccuracy) => {
    const request = { zone: createTestZone({ dataDate }) };
    const session = createTestSession(START_MS, request, [
      EVENTS.sent,
      EVENTS.stop,
      EVENTS.sent,
      EVENTS.stopReply,
    ]);
    expect(getSessionProgress(session, createContext(0))).toMatchObject({ isUpperBound });
    expect(session).toMatchObject({ costAccuracy });
  },
);
