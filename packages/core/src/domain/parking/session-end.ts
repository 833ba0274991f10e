import { formatTimestamp, MINUTE_MS, SECOND_MS } from '../../lib/time';
import type { SwappedDays } from '../calendar';
import { quoteStay } from './cost';
import { getKnownEndMs } from './operator-end';
import type { CostAccuracy, ParkingSession, SentStop } from './parking-session';
import { getSessionProgress, type SessionContext } from './session-progress';

/** The timeout of the STOP alarm. After it, the user must send STOP. */
const MAX_AUTOMATIC_STOP_DELAY_MS = MINUTE_MS;
/** Allows for the latency of the alarm and the delivery of the SMS. */
const AUTOMATIC_STOP_LEAD_MS = 30 * SECOND_MS;

/**
 * Returns when a gateway that sends unattended must send STOP, or `null` if it must not. That is the
 * planned end, or slightly earlier where a late arrival would start another billing increment.
 */
export function getAutomaticStopTimeMs(
  { state, tariff, startAt, plannedEndAt, isStopAutomatic }: ParkingSession,
  { timeMs, swappedDays }: SessionContext,
): number | null {
  if (plannedEndAt === null || (state !== 'sending' && state !== 'active')) return null;
  const plannedEndMs = Date.parse(plannedEndAt);
  if (timeMs >= plannedEndMs + (isStopAutomatic ? MAX_AUTOMATIC_STOP_DELAY_MS : 0)) return null;

  const getCost = (endMs: number) =>
    quoteStay(tariff, { startMs: Date.parse(startAt), endMs }, swappedDays).cost;
  const isAtBoundary = getCost(plannedEndMs + AUTOMATIC_STOP_LEAD_MS) > getCost(plannedEndMs);
  return isAtBoundary ? plannedEndMs - AUTOMATIC_STOP_LEAD_MS : plannedEndMs;
}

/**
 * The operator received each SMS between its earliest sending and the confirmation of its reply.
 * Returns whether the shortest and the longest session within those bounds cost the same.
 */
function isCostIndependentOfDelays(
  { tariff, startAt, startConfirmedAt }: ParkingSession,
  { earliestAt, confirmedAt }: Required<SentStop>,
  swappedDays: SwappedDays,
): boolean {
  function getCost(fromAt: string, toAt: string): number {
    const startMs = Date.parse(fromAt);
    const endMs = Math.max(Date.parse(toAt), startMs + 1);
    return quoteStay(tariff, { startMs, endMs }, swappedDays).cost;
  }
  return getCost(startConfirmedAt ?? confirmedAt, earliestAt) === getCost(startAt, confirmedAt);
}

/** Returns the properties of `session` after `sentStop` has ended it. */
export function endSession(session: ParkingSession, sentStop: SentStop, swappedDays: SwappedDays) {
  const stopMs = Math.max(Date.parse(sentStop.sentAt), Date.parse(session.startAt));
  const progress = getSessionProgress(session, { timeMs: stopMs, swappedDays });
  const endMs = Math.min(stopMs, getKnownEndMs(progress.operatorEnd));

  function getCostAccuracy(): CostAccuracy {
    const { confirmedAt } = sentStop;
    if (progress.isUpperBound) return 'unknownHours';
    if (endMs < stopMs) return 'operatorEnd';
    if (confirmedAt === undefined) return 'noReply';
    const isExact =
      session.isTariffCurrent &&
      isCostIndependentOfDelays(session, { ...sentStop, confirmedAt }, swappedDays);
    return isExact ? 'exact' : 'estimate';
  }

  return {
    state: 'ended',
    pendingStop: null,
    sentStop,
    endAt: formatTimestamp(endMs),
    costEstimate: progress.costEstimate,
    costAccuracy: getCostAccuracy(),
  } satisfies Partial<ParkingSession>;
}
