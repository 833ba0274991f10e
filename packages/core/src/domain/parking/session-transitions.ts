import type { Coordinates } from '../../lib/geo';
import { formatTimestamp, MINUTE_MS } from '../../lib/time';
import { isRunning, parkingSessionSchema, type ParkingSession } from './parking-session';
import type { ParkingZone } from './parking-zone';
import { getSessionProgress, type SessionContext } from './session-progress';
import { STOP_TEXT, type SmsAttempt, type SmsMessage, type SmsResult } from './sms-message';

/** The timeout of the STOP alarm. After it, the user must send STOP. */
const MAX_AUTOMATIC_STOP_DELAY_MS = MINUTE_MS;

export interface ParkingRequest {
  plate: string;
  zone: ParkingZone;
  /** The result of `resolveSmsNumber`. */
  smsNumber: string;
  plannedEndAt: string | null;
  carPosition: Coordinates | null;
}

/** The changes that the user can make without an SMS. */
export type UserSessionEvent =
  /** The user's statement of whether a message with the result `unknown` was sent. */
  | { type: 'messageVerified'; wasSent: boolean }
  | { type: 'startReplyReceived' }
  | { type: 'startReplyMissing' }
  | { type: 'stopReplyReceived' }
  | { type: 'stopReplyMissing' }
  | { type: 'discarded' }
  | { type: 'plannedEndChanged'; plannedEndAt: string | null }
  | { type: 'carChanged'; carPosition: Coordinates | null; carNote: string };

export type SessionEvent =
  | UserSessionEvent
  | { type: 'stopRequested' }
  | { type: 'messageCompleted'; result: SmsResult }
  | { type: 'automaticStopChanged'; isStopAutomatic: boolean }
  | { type: 'automaticStopAttempted'; attempt: SmsAttempt };

/** `null` when the event does not apply to the session's state. */
type SessionChange = Partial<ParkingSession> | null;

export function createSession(id: string, request: ParkingRequest, timeMs: number): ParkingSession {
  return parkingSessionSchema.parse({
    ...request,
    id,
    version: 0,
    state: 'sending',
    zoneCode: request.zone.code,
    city: request.zone.city,
    tariff: request.zone,
    startAt: formatTimestamp(timeMs),
    endAt: null,
    costEstimate: 0,
    isStartConfirmed: false,
    isStopAutomatic: false,
    carNote: '',
    pendingStop: null,
    unansweredStopAt: null,
    isClosed: false,
  } satisfies ParkingSession);
}

export function composeStartMessage({
  smsNumber,
  plate,
}: Pick<ParkingSession, 'smsNumber' | 'plate'>): SmsMessage {
  return { phoneNumber: smsNumber, text: plate };
}

export function composeStopMessage({ smsNumber }: Pick<ParkingSession, 'smsNumber'>): SmsMessage {
  return { phoneNumber: smsNumber, text: STOP_TEXT };
}

/** Returns when a gateway that sends unattended must send STOP, or `null` if it must not. */
export function getAutomaticStopTimeMs(
  { state, plannedEndAt, isStopAutomatic }: ParkingSession,
  timeMs: number,
): number | null {
  if (plannedEndAt === null || (state !== 'sending' && state !== 'active')) return null;
  const dueAtMs = Date.parse(plannedEndAt);
  return timeMs < dueAtMs + (isStopAutomatic ? MAX_AUTOMATIC_STOP_DELAY_MS : 0) ? dueAtMs : null;
}

function beginStop({ state, pendingStop }: ParkingSession, timeMs: number) {
  return {
    state: 'stopping',
    pendingStop: pendingStop ?? { requestedAt: formatTimestamp(timeMs), previousState: state },
  } satisfies SessionChange;
}

function endSession(session: ParkingSession, context: SessionContext): SessionChange {
  return {
    state: 'ended',
    pendingStop: null,
    endAt: formatTimestamp(Math.max(context.timeMs, Date.parse(session.startAt))),
    costEstimate: getSessionProgress(session, context).costEstimate,
  };
}

/** Applies the result of the pending start or stop message, sent at `context.timeMs`. */
function completeMessage(
  session: ParkingSession,
  wasSent: boolean,
  context: SessionContext,
): SessionChange {
  if (session.state === 'sending') {
    return wasSent ? { state: 'active' } : { state: 'failed', isStopAutomatic: false };
  }
  if (!session.pendingStop) return null;
  if (!wasSent) {
    return { state: session.pendingStop.previousState, pendingStop: null, isStopAutomatic: false };
  }
  return endSession(session, context);
}

function applyStopAttempt(
  session: ParkingSession,
  { result, attemptedAtMs }: SmsAttempt,
  { swappedDays }: SessionContext,
): SessionChange {
  // A sent STOP counts even if its schedule was not stored, or the user reported it as unsent.
  const isNewStop = result === 'sent' && session.unansweredStopAt === null;
  if (!isRunning(session) || !(session.isStopAutomatic || isNewStop)) return null;
  const stopChange = beginStop(session, attemptedAtMs);
  if (result === 'unknown') return session.state === 'stopping' ? null : stopChange;
  return completeMessage({ ...session, ...stopChange }, result === 'sent', {
    timeMs: attemptedAtMs,
    swappedDays,
  });
}

function getSessionChange(
  session: ParkingSession,
  event: SessionEvent,
  context: SessionContext,
): SessionChange {
  const { state, pendingStop, unansweredStopAt } = session;
  switch (event.type) {
    case 'messageCompleted':
      if (event.result === 'unknown') return null;
      return completeMessage(session, event.result === 'sent', context);
    case 'messageVerified': {
      // The verification can occur hours after the message was sent.
      const timeMs = pendingStop ? Date.parse(pendingStop.requestedAt) : context.timeMs;
      return completeMessage(session, event.wasSent, { ...context, timeMs });
    }
    case 'stopRequested':
      // A start that is unverified, or reported as failed, can still have reached the operator.
      if (state === 'stopping' || state === 'ended') return null;
      return { ...beginStop(session, context.timeMs), isStopAutomatic: false };
    case 'automaticStopChanged':
      if (state !== 'sending' && state !== 'active') return null;
      if (event.isStopAutomatic === session.isStopAutomatic) return null;
      return { isStopAutomatic: event.isStopAutomatic };
    case 'automaticStopAttempted':
      return applyStopAttempt(session, event.attempt, context);
    case 'startReplyReceived':
      if (state !== 'active' && state !== 'failed') return null;
      return { state: 'active', isStartConfirmed: true };
    case 'startReplyMissing':
      if (state !== 'active' || session.isStartConfirmed) return null;
      return { state: 'failed', isStopAutomatic: false };
    case 'stopReplyReceived':
      if (state === 'ended') return { isClosed: true };
      if (state !== 'active' || unansweredStopAt === null) return null;
      return {
        ...endSession(session, { ...context, timeMs: Date.parse(unansweredStopAt) }),
        isClosed: true,
      };
    case 'stopReplyMissing':
      if (state !== 'ended') return null;
      return {
        state: 'active',
        unansweredStopAt: session.endAt,
        endAt: null,
        costEstimate: 0,
        isStopAutomatic: false,
      };
    case 'discarded':
      return state === 'failed' ? { isClosed: true } : null;
    case 'plannedEndChanged':
      if (state !== 'active') return null;
      return { plannedEndAt: event.plannedEndAt, isStopAutomatic: false };
    case 'carChanged':
      return { carPosition: event.carPosition, carNote: event.carNote };
  }
}

/** Returns the next session, or `session` itself when `event` does not apply to its state. */
export function transitionSession(
  session: ParkingSession,
  event: SessionEvent,
  context: SessionContext,
): ParkingSession {
  const change = session.isClosed ? null : getSessionChange(session, event, context);
  return change ? { ...session, ...change, version: session.version + 1 } : session;
}
