import { MINUTE_MS } from '../../lib/time';
import type { SwappedDays } from '../calendar';
import { quoteSession } from './cost';
import { findOperatorEnd, getKnownEndMs, type OperatorEnd } from './operator-end';
import type { ParkingSession } from './parking-session';

const EXTENSION_MS = 30 * MINUTE_MS;

/** The external inputs of the session rules, which read no clock themselves. */
export interface SessionContext {
  timeMs: number;
  swappedDays: SwappedDays;
}

export interface SessionProgress {
  /** Elapsed time changes only this value, never the session's `state`. */
  phase: 'onTime' | 'overdue' | 'probablyEnded';
  /** Stops growing, as `costEstimate` does, at an end that the zone's data states. */
  elapsedMs: number;
  costEstimate: number;
  /** Never set for an old tariff, which may have risen. */
  isUpperBound: boolean;
  operatorEnd: OperatorEnd | null;
  /** The earlier of the planned end and an end that the zone's data states. */
  endMs: number | null;
  /** The planned end after one extension, or `null` if there is none or the zone allows no more. */
  extendedEndMs: number | null;
}

export function getSessionProgress(
  { tariff, isTariffCurrent, startAt, plannedEndAt }: ParkingSession,
  { timeMs, swappedDays }: SessionContext,
): SessionProgress {
  const startMs = Date.parse(startAt);
  // The minimum fee is due from the first instant, even if the clock was set back since.
  const range = { startMs, endMs: Math.max(timeMs, startMs + 1) };
  const { cost, isUpperBound } = quoteSession(tariff, range, swappedDays);
  const operatorEnd = findOperatorEnd(tariff, startMs, swappedDays);
  const knownEndMs = getKnownEndMs(operatorEnd);
  const plannedEndMs = plannedEndAt === null ? Infinity : Date.parse(plannedEndAt);
  const endMs = Math.min(plannedEndMs, knownEndMs);
  const extensionStartMs = Math.max(plannedEndMs, timeMs);

  let phase: SessionProgress['phase'] = 'onTime';
  if (operatorEnd && timeMs >= operatorEnd.timeMs) phase = 'probablyEnded';
  else if (timeMs >= plannedEndMs) phase = 'overdue';

  return {
    phase,
    elapsedMs: Math.min(range.endMs, knownEndMs) - startMs,
    costEstimate: cost,
    isUpperBound: isUpperBound && isTariffCurrent,
    operatorEnd,
    endMs: endMs < Infinity ? endMs : null,
    extendedEndMs:
      extensionStartMs + MINUTE_MS < knownEndMs
        ? Math.min(extensionStartMs + EXTENSION_MS, knownEndMs)
        : null,
  };
}
