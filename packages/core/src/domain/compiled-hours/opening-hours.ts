import { DAY_MS, fromLocalTimeMs, MINUTE_MS, toLocalTimeMs } from '../../lib/time';
import { HOLIDAY_BIT, MINUTES_PER_DAY, type CompiledHours } from './compiled-hours';
import { listIntervals, type OpenInterval } from './list-intervals';
import { isOnPublicHoliday } from './select-rules';

const STATUS_HORIZON_MS = 7 * DAY_MS;

interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  /** When an open place closes or a closed place opens, if that is certain and within a week. */
  changeMs: number | null;
}

const UNKNOWN_STATUS: OpeningStatus = { state: 'unknown', changeMs: null };

export interface OpeningHours {
  /** Cheaper than `getStatus`, which looks a week ahead. */
  getState(timestampMs: number): OpeningStatus['state'];
  getStatus(timestampMs: number): OpeningStatus;
  getIntervals: (startLocalMs: number, endLocalMs: number) => OpenInterval[];
}

function getStatusFromIntervals(intervals: OpenInterval[], localTimeMs: number): OpeningStatus {
  const [first, ...laterIntervals] = intervals;
  if (!first || first.startMs > localTimeMs) {
    return {
      state: 'closed',
      changeMs: first && !first.isUncertain ? fromLocalTimeMs(first.startMs) : null,
    };
  }
  if (first.isUncertain) return UNKNOWN_STATUS;

  // A change of comment splits an opening into adjacent intervals.
  let endMs = first.endMs;
  for (const interval of laterIntervals) {
    if (interval.startMs === endMs && !interval.isUncertain) endMs = interval.endMs;
  }
  const isWithinHorizon = endMs < localTimeMs + STATUS_HORIZON_MS - MINUTE_MS;
  return { state: 'open', changeMs: isWithinHorizon ? fromLocalTimeMs(endMs) : null };
}

/** Returns `null` for a place whose hours are unknown, or can only be shown as they are written. */
export function getOpeningHours(place: { compiledHours?: CompiledHours }): OpeningHours | null {
  if (!place.compiledHours) return null;
  const { rules, coversHolidays } = place.compiledHours;

  // Most places close on public holidays, so hours that do not mention them are uncertain then.
  const getIntervals: OpeningHours['getIntervals'] = (startLocalMs, endLocalMs) =>
    listIntervals(rules, startLocalMs, endLocalMs).map((interval) =>
      !coversHolidays && isOnPublicHoliday(interval.startMs)
        ? { ...interval, isUncertain: true }
        : interval,
    );

  return {
    getIntervals,
    getState(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      const [interval] = getIntervals(localTimeMs, localTimeMs + 1);
      if (!interval) return 'closed';
      return interval.isUncertain ? 'unknown' : 'open';
    },
    getStatus(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      const intervals = getIntervals(localTimeMs, localTimeMs + STATUS_HORIZON_MS);
      return getStatusFromIntervals(intervals, localTimeMs);
    },
  };
}

/** Whether some rule covers every day of the year, and no rule shortens a day. */
export function isAlwaysOpen({ rules }: CompiledHours): boolean {
  const everyWeekday = HOLIDAY_BIT - 1;
  return (
    rules.every(
      ({ state, times }) => !state && times.some(([start, end]) => end - start >= MINUTES_PER_DAY),
    ) &&
    rules.some(
      ({ dates, easterOffsets, weeks, nthWeekdays, days = everyWeekday }) =>
        !(dates ?? easterOffsets ?? weeks ?? nthWeekdays) && (days & everyWeekday) === everyWeekday,
    )
  );
}
