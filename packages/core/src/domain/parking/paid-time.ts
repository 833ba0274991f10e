import {
  DAY_MS,
  formatLocalDate,
  formatUtcDate,
  fromLocalTimeMs,
  getDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toLocalTimeMs,
} from '../../lib/time';
import { getDayType, isUnverifiedSaturday, type SwappedDay } from '../calendar';
import type { PaidPeriod, Tariff } from './parking-zone';

/** Longer than any gap between two days of one type. */
const SEARCH_WINDOW_MS = 28 * DAY_MS;
/** The limit in Budapest's classes A to C. The national operator's data states none. */
const USUAL_LIMIT_MS = 3 * HOUR_MS;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** The time and cause of the operator's automatic stop, assuming current zone data. */
export interface OperatorEnd {
  timeMs: number;
  /** `usualLimit` is an assumption for a zone whose data gives no end. */
  reason: 'timeLimit' | 'paidPeriodEnd' | 'usualLimit';
}

/** Yields the paid parts of `range` in order. Periods that touch or overlap are merged. */
export function* iteratePaidIntervals(
  paidPeriods: readonly PaidPeriod[],
  range: TimeInterval,
  swappedDays: readonly SwappedDay[],
): Generator<TimeInterval, undefined> {
  const periods = [...paidPeriods].sort((first, second) => first.startMinute - second.startMinute);
  const firstDayMs = getDayStartMs(toLocalTimeMs(range.startMs));
  let interval: TimeInterval | undefined;

  for (let dayMs = firstDayMs; dayMs < toLocalTimeMs(range.endMs); dayMs += DAY_MS) {
    const dayType = getDayType(formatUtcDate(dayMs), swappedDays);
    const getTimeMs = (minuteOfDay: number) => fromLocalTimeMs(dayMs + minuteOfDay * MINUTE_MS);
    for (const period of periods.filter((period) => period.dayType === dayType)) {
      const startMs = Math.max(range.startMs, getTimeMs(period.startMinute));
      const endMs = Math.min(range.endMs, getTimeMs(period.endMinute));
      if (startMs >= endMs) continue;
      if (interval && startMs <= interval.endMs) {
        interval.endMs = Math.max(interval.endMs, endMs);
      } else {
        if (interval) yield interval;
        interval = { startMs, endMs };
      }
    }
  }
  if (interval) yield interval;
}

/**
 * Returns the rest of the current paid interval, or else the next one. Unknown periods count as
 * paid without an end.
 */
export function findPaidInterval(
  { paidPeriods = [] }: Tariff,
  timeMs: number,
  swappedDays: readonly SwappedDay[],
): TimeInterval {
  const range = { startMs: timeMs, endMs: timeMs + SEARCH_WINDOW_MS };
  const interval = iteratePaidIntervals(paidPeriods, range, swappedDays).next().value ?? range;
  return interval.endMs === range.endMs ? { ...interval, endMs: Infinity } : interval;
}

/** A session that starts outside the paid hours is billed from the start of the next ones. */
function findBilledInterval(
  tariff: Tariff,
  startMs: number,
  swappedDays: readonly SwappedDay[],
): TimeInterval {
  const interval = findPaidInterval(tariff, startMs, swappedDays);
  const startDate = formatLocalDate(startMs);
  if (interval.startMs === startMs || !isUnverifiedSaturday(startDate, swappedDays))
    return interval;
  // This Saturday may be a swapped working day, in which case a warning on Monday is too late.
  return findPaidInterval(tariff, startMs, [{ id: startDate, isWorkingDay: true }, ...swappedDays]);
}

export function findOperatorEnd(
  tariff: Tariff,
  startMs: number,
  swappedDays: readonly SwappedDay[],
): OperatorEnd {
  const interval = findBilledInterval(tariff, startMs, swappedDays);
  const limitMs = interval.startMs + (tariff.maxMinutes ?? Infinity) * MINUTE_MS;
  if (limitMs < interval.endMs) return { timeMs: limitMs, reason: 'timeLimit' };
  if (interval.endMs < Infinity) return { timeMs: interval.endMs, reason: 'paidPeriodEnd' };
  return { timeMs: interval.startMs + USUAL_LIMIT_MS, reason: 'usualLimit' };
}
