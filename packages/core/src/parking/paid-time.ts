import { getDayType, type SwappedDay } from '../calendar';
import { DAY_MS, formatTimestamp, fromLocalTimeMs, MINUTE_MS, toLocalTimeMs } from '../time';
import type { PaidPeriod, Tariff } from './parking-zone';

/** Longer than any gap between two days of one type. */
const SEARCH_WINDOW_MS = 28 * DAY_MS;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** When and why the operator ends a session by itself, if the zone data is current. */
export interface OperatorEnd {
  timeMs: number;
  reason: 'timeLimit' | 'paidPeriodEnd';
}

/** Yields the paid parts of `range` in order. Periods that touch or overlap are merged. */
export function* iteratePaidIntervals(
  paidPeriods: readonly PaidPeriod[],
  range: TimeInterval,
  swappedDays: readonly SwappedDay[],
): Generator<TimeInterval, undefined> {
  const periods = [...paidPeriods].sort((first, second) => first.startMinute - second.startMinute);
  const firstDayMs = Math.floor(toLocalTimeMs(range.startMs) / DAY_MS) * DAY_MS;
  let interval: TimeInterval | undefined;

  for (let dayMs = firstDayMs; dayMs < toLocalTimeMs(range.endMs); dayMs += DAY_MS) {
    const dayType = getDayType(formatTimestamp(dayMs).slice(0, 10), swappedDays);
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

/** A session that starts outside the paid hours buys time from the start of the next ones. */
export function findOperatorEnd(
  tariff: Tariff,
  startMs: number,
  swappedDays: readonly SwappedDay[],
): OperatorEnd | null {
  const paidInterval = findPaidInterval(tariff, startMs, swappedDays);
  const limitMs = paidInterval.startMs + (tariff.maxMinutes ?? Infinity) * MINUTE_MS;
  if (limitMs < paidInterval.endMs) return { timeMs: limitMs, reason: 'timeLimit' };
  if (paidInterval.endMs === Infinity) return null;
  return { timeMs: paidInterval.endMs, reason: 'paidPeriodEnd' };
}
