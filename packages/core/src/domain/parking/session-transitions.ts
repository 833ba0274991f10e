import { formatTimestamp } from '../../lib/time';
import {
  isRunning,
  parkingSessionSchema,
  type ParkingSession,
  type SentStop,
} from './parking-session';
import { isTariffCurrent, type ZoneTerms } from './parking-zone';
import { endSession } from './session-end';
import type { SessionContext } from './session-progress';
import { STOP_TEXT, type SmsAttempt, type SmsMessage, type SmsResult } from './sms-message';

export interface ParkingRequest {
  plate: string;
  zone: ZoneTerms;
  /** The result of `resolveSmsNumber`. */
  smsNumber: string;
  plannedEndAt: string | null;
}

/** The changes that the user can make without an SMS. */
export type UserSessionEvent =
  /** The user's statement of whether a message with the result `unknown` was sent. */
  | { type: 'messageVerified'; wasSent: boolean }
  | { type: 'startReplyReceived' }
  | { type: 'startReplyMissing' }
  /** The operator replied that the session did not start. */
  | { type: 'startRejected' }
  /** With `wasSentEarlier`, the reply dates the STOP at `earliestAt` instead of `sentAt`. */
  | { type: 'stopReplyReceived'; wasSentEarlier?: boolean }
  | { type: 'stopReplyMissing' }
  | { type: 'discarded' }
  | { type: 'plannedEndChanged'; plannedEndAt: string | null };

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
    isTariffCurrent: isTariffCurrent(request.zone, timeMs),
    startAt: formatTimestamp(timeMs),
    endAt: null,
    costEstimate: 0,
    isStartConfirmed: false,
    isStopAutomatic: false,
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

function beginStop({ state, pendingStop }: ParkingSession, timeMs: number) {
  return {
    state: 'stopping',
    pendingStop: pendingStop ?? { requestedAt: formatTimestamp(timeMs), previousState: state },
  } satisfies SessionChange;
}

/** Returns the times of the STOP that `session` has sent or may have sent, if there is one. */
export function findSentStop(session: ParkingSession): SentStop | null {
  const { pendingStop, sentStop } = session;
  if (pendingStop) {
    const { requestedAt, completedAt = requestedAt } = pendingStop;
    return { earliestAt: sentStop?.earliestAt ?? requestedAt, sentAt: completedAt };
  }
  // A session of release 1.0 has no `sentStop`.
  const sentAt = session.endAt ?? session.unansweredStopAt;
  return sentStop ?? (sentAt === null ? null : { earliestAt: sentAt, sentAt });
}

/** `costAccuracy` is `noReply` if the start SMS may have reached the operator all the same. */
function failSession(costAccuracy: 'exact' | 'noReply') {
  return {
    state: 'failed',
    isStopAutomatic: false,
    pendingStop: null,
    endAt: null,
    costEstimate: 0,
    costAccuracy,
  } satisfies SessionChange;
}

function completeStop(
  session: ParkingSession,
  sentStop: SentStop | null,
  { swappedDays }: SessionContext,
): SessionChange {
  if (!session.pendingStop) return null;
  const { previousState } = session.pendingStop;
  if (!sentStop) return { state: previousState, pendingStop: null, isStopAutomatic: false };
  // The STOP of a failed session is a precaution, and no evidence that the session ran.
  if (previousState === 'failed') return { state: 'failed', pendingStop: null, isClosed: true };
  return endSession(session, sentStop, swappedDays);
}

/** Applies the gateway's result for the pending start or stop message, reported at `context.timeMs`. */
function completeMessage(
  session: ParkingSession,
  result: SmsResult,
  context: SessionContext,
): SessionChange {
  const { state, startAt, pendingStop, sentStop } = session;
  // The composer may have been open for minutes, and the message leaves when it closes.
  const completedAt = formatTimestamp(Math.max(context.timeMs, Date.parse(startAt)));
  if (result === 'unknown') return pendingStop && { pendingStop: { ...pendingStop, completedAt } };
  if (state === 'sending') {
    if (result === 'sent') return { state: 'active', startAt: completedAt };
    return failSession(result === 'cancelled' ? 'exact' : 'noReply');
  }
  const stop = { earliestAt: sentStop?.earliestAt ?? completedAt, sentAt: completedAt };
  return completeStop(session, result === 'sent' ? stop : null, context);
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
  const context = { timeMs: attemptedAtMs, swappedDays };
  return completeMessage({ ...session, ...stopChange }, result, context);
}

/** The operator's confirmation of a STOP also proves that the session had started. */
function confirmStop(
  session: ParkingSession,
  wasSentEarlier: boolean,
  context: SessionContext,
): SessionChange {
  const stop = findSentStop(session);
  if (!stop || session.state === 'failed') return null;
  const confirmedStop = {
    earliestAt: stop.earliestAt,
    sentAt: wasSentEarlier ? stop.earliestAt : stop.sentAt,
    confirmedAt: formatTimestamp(context.timeMs),
  };
  return {
    ...endSession(session, confirmedStop, context.swappedDays),
    isStartConfirmed: true,
    isClosed: true,
  };
}

function getSessionChange(
  session: ParkingSession,
  event: SessionEvent,
  context: SessionContext,
): SessionChange {
  const { state, isStartConfirmed } = session;
  switch (event.type) {
    case 'messageCompleted':
      return completeMessage(session, event.result, context);
    case 'messageVerified':
      // The verification can occur hours after the message was sent, so it changes no time.
      if (state === 'sending') return event.wasSent ? { state: 'active' } : failSession('exact');
      return completeStop(session, event.wasSent ? findSentStop(session) : null, context);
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
      if (state === 'stopping' || state === 'ended' || isStartConfirmed) return null;
      return {
        state: 'active',
        isStartConfirmed: true,
        startConfirmedAt: formatTimestamp(context.timeMs),
        costAccuracy: undefined,
      };
    case 'startReplyMissing':
      return state === 'active' && !isStartConfirmed ? failSession('noReply') : null;
    case 'startRejected':
      if (isStartConfirmed) return null;
      return { ...failSession('exact'), isClosed: state === 'stopping' || state === 'ended' };
    case 'stopReplyReceived':
      return confirmStop(session, event.wasSentEarlier ?? false, context);
    case 'stopReplyMissing':
      if (state !== 'ended') return null;
      return {
        state: 'active',
        unansweredStopAt: session.sentStop?.sentAt ?? session.endAt,
        endAt: null,
        costEstimate: 0,
        costAccuracy: undefined,
        isStopAutomatic: false,
      };
    case 'discarded':
      return state === 'failed' ? { isClosed: true } : null;
    case 'plannedEndChanged':
      if (state !== 'active') return null;
      return { plannedEndAt: event.plannedEndAt, isStopAutomatic: false };
  }
}

/**
 * Returns the next session, or `session` itself when `event` does not apply to its state. The usual
 * path is `sending`, `active`, `stopping`, `ended`. Time alone causes no transition, because the
 * zone's limit and paid hours may be out of date.
 */
export function transitionSession(
  session: ParkingSession,
  event: SessionEvent,
  context: SessionContext,
): ParkingSession {
  const change = session.isClosed ? null : getSessionChange(session, event, context);
  return change ? { ...session, ...change, version: session.version + 1 } : session;
}
