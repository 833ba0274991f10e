import { DAY_MS, formatUtcDate, fromLocalTimeMs, MINUTE_MS, toLocalTimeMs } from '../../lib/time';
import { isPublicHoliday } from '../calendar';
import { createHoursEvaluator, type OpenInterval } from './hours-evaluator';
import { translateHungarianHours } from './hungarian-hours';

const STATUS_HORIZON_MS = 7 * DAY_MS;
const COVERS_HOLIDAYS_PATTERN = /\bPH\b|24\/7|^(Mo-Su +)?00:00-24:00/i;

interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  /** When an open place closes or a closed place opens, if that is certain and within a week. */
  changeMs: number | null;
}

const UNKNOWN_STATUS: OpeningStatus = { state: 'unknown', changeMs: null };

export interface OpeningHours {
  isOpen(timestampMs: number): boolean;
  getStatus(timestampMs: number): OpeningStatus;
  /** Returns `null` when the hours cannot be evaluated for this period. */
  getIntervals: (startLocalMs: number, endLocalMs: number) => OpenInterval[] | null;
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

/**
 * Parses the hours of a place in Hungary, in OpenStreetMap's `opening_hours` syntax or in Hungarian.
 * Returns `null` for text that can only be shown as it is written.
 */
export function parseOpeningHours(text: string): OpeningHours | null {
  const syntaxText = translateHungarianHours(text.trim());
  const evaluator = createHoursEvaluator(syntaxText);
  if (!evaluator) return null;

  // Most places close on public holidays, so hours that do not mention them are uncertain then.
  const coversHolidays = COVERS_HOLIDAYS_PATTERN.test(syntaxText);
  const isUnstatedHoliday = (localTimeMs: number) =>
    !coversHolidays && isPublicHoliday(formatUtcDate(localTimeMs));

  const getIntervals: OpeningHours['getIntervals'] = (startLocalMs, endLocalMs) =>
    evaluator.getIntervals(startLocalMs, endLocalMs)?.map((interval) => ({
      ...interval,
      isUncertain: interval.isUncertain || isUnstatedHoliday(interval.startMs),
    })) ?? null;

  return {
    getIntervals,
    isOpen(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      return evaluator.isOpen(localTimeMs) && !isUnstatedHoliday(localTimeMs);
    },
    getStatus(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      const intervals = getIntervals(localTimeMs, localTimeMs + STATUS_HORIZON_MS);
      return intervals ? getStatusFromIntervals(intervals, localTimeMs) : UNKNOWN_STATUS;
    },
  };
}
