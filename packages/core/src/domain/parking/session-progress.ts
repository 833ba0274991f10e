import type { SwappedDay } from '../calendar';
import { estimateCost } from './cost';
import { findOperatorEnd, type OperatorEnd } from './paid-time';
import type { ParkingSession } from './parking-session';

/** The external inputs of the session rules, which read no clock themselves. */
export interface SessionContext {
  timeMs: number;
  swappedDays: readonly SwappedDay[];
}

export interface SessionProgress {
  /** Elapsed time changes only this value, never the session's `state`. */
  phase: 'onTime' | 'overdue' | 'probablyEnded';
  elapsedMs: number;
  costEstimate: number;
  operatorEnd: OperatorEnd;
}

export function getSessionProgress(
  { tariff, startAt, plannedEndAt }: ParkingSession,
  { timeMs, swappedDays }: SessionContext,
): SessionProgress {
  const startMs = Date.parse(startAt);
  // The minimum fee is due from the first instant, even if the clock was set back since.
  const endMs = Math.max(timeMs, startMs + 1);
  const operatorEnd = findOperatorEnd(tariff, startMs, swappedDays);

  let phase: SessionProgress['phase'] = 'onTime';
  if (timeMs >= operatorEnd.timeMs) phase = 'probablyEnded';
  else if (plannedEndAt !== null && timeMs >= Date.parse(plannedEndAt)) phase = 'overdue';

  return {
    phase,
    elapsedMs: endMs - startMs,
    costEstimate: estimateCost(tariff, { startMs, endMs }, swappedDays),
    operatorEnd,
  };
}
