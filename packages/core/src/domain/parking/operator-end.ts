import { HOUR_MS, MINUTE_MS } from '../../lib/time';
import type { SwappedDays } from '../calendar';
import {
  createSearchRange,
  iterateBillableIntervals,
  type BillableInterval,
  type TimeInterval,
} from './paid-time';
import type { Tariff } from './parking-zone';

/** The limit in Budapest's classes A to C. The national operator's data states none. */
const USUAL_LIMIT_MS = 3 * HOUR_MS;

/** The time and cause of the operator's automatic stop, assuming current zone data. */
export interface OperatorEnd {
  timeMs: number;
  /** `usualLimit` is an assumption for a zone whose data gives no end. */
  reason: 'timeLimit' | 'paidPeriodEnd' | 'usualLimit';
  /** An earlier time at which a limit that the zone's data omits may end the session. */
  usualLimitMs?: number;
}

/**
 * Lists what one session over `range` can be billed for. A session that starts outside the paid hours
 * is billed from the start of the next ones. It ends with them, and does not resume.
 */
export function listSessionIntervals(
  tariff: Tariff,
  range: TimeInterval,
  swappedDays: SwappedDays,
): BillableInterval[] {
  const intervals: BillableInterval[] = [];
  for (const interval of iterateBillableIntervals(tariff, range, swappedDays)) {
    const previous = intervals.at(-1);
    if (previous?.status === 'paid' && previous.endMs < interval.startMs) break;
    intervals.push(interval);
  }
  return intervals;
}

/** Returns `null` if only a STOP ends a session that starts at `startMs`. */
export function findOperatorEnd(
  tariff: Tariff,
  startMs: number,
  swappedDays: SwappedDays,
): OperatorEnd | null {
  const range = createSearchRange(startMs);
  const [first, second] = iterateBillableIntervals(tariff, range, swappedDays);
  if (!first) return null;
  const isEndKnown = first.status === 'paid' && first.endMs < (second?.startMs ?? range.endMs);
  const paidEndMs = isEndKnown ? first.endMs : Infinity;
  const limitMs = first.startMs + (tariff.maxMinutes ?? Infinity) * MINUTE_MS;
  if (limitMs < paidEndMs) return { timeMs: limitMs, reason: 'timeLimit' };

  const usualLimitMs = tariff.maxMinutes === undefined ? first.startMs + USUAL_LIMIT_MS : Infinity;
  if (isEndKnown) {
    return {
      timeMs: paidEndMs,
      reason: 'paidPeriodEnd',
      ...(usualLimitMs < paidEndMs && { usualLimitMs }),
    };
  }
  return usualLimitMs < Infinity ? { timeMs: usualLimitMs, reason: 'usualLimit' } : null;
}

/** Returns the end that the zone's data states, or `Infinity`. */
export function getKnownEndMs(operatorEnd: OperatorEnd | null): number {
  return operatorEnd && operatorEnd.reason !== 'usualLimit' ? operatorEnd.timeMs : Infinity;
}
