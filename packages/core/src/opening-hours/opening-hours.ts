import OpeningHoursEvaluator, { type nominatim_object } from 'opening_hours';
import { isPublicHoliday } from '../calendar';
import { DAY_MS, fromLocalTimeMs, MINUTE_MS, toLocalTimeMs } from '../time';

const STATUS_HORIZON_MS = 7 * DAY_MS;

// The country selects the public holidays. A position is needed only for solar times.
const LOCATION = { address: { country_code: 'hu', state: '' } } as nominatim_object;

/** The library computes these in the device's time zone, which need not be Hungary's. */
const SOLAR_TIME_PATTERN = /dawn|sunrise|sunset|dusk/i;
/** Without one of these, as in "Mo-Fr", the library would assume whole days. */
const STATED_HOURS_PATTERN = /\d:\d\d|24\/7|^(closed|off)$/i;
const COVERS_HOLIDAYS_PATTERN = /\bPH\b|24\/7|^(Mo-Su )?00:00-24:00/i;
const COMMENT_PATTERN = /"[^"]*"/g;

/** Both ends are in local time: see `toLocalTimeMs`. */
export interface OpenInterval {
  startMs: number;
  endMs: number;
  /** The hours do not promise that the place is open, as with "by appointment". */
  isUncertain: boolean;
  comment?: string;
}

export interface OpeningStatus {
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

// The library reads a `Date` in the device's time zone, so it receives dates whose device-local
// fields are those of the clock in Hungary.

function toDeviceDate(localTimeMs: number): Date {
  return new Date(new Date(localTimeMs).toISOString().replace('Z', ''));
}

function fromDeviceDate(date: Date): number {
  return Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  );
}

/** The library throws on bad syntax, and also later, as for school holidays of an unlisted year. */
function evaluateOrNull<TResult>(evaluate: () => TResult): TResult | null {
  try {
    return evaluate();
  } catch {
    return null;
  }
}

function createEvaluator(text: string): OpeningHoursEvaluator | null {
  const hasStatedHours = (value: string) =>
    STATED_HOURS_PATTERN.test(value.replace(COMMENT_PATTERN, ''));
  if (SOLAR_TIME_PATTERN.test(text)) return null;
  return evaluateOrNull(() => {
    const evaluator = new OpeningHoursEvaluator(text, LOCATION);
    return hasStatedHours(text) || hasStatedHours(evaluator.prettifyValue()) ? evaluator : null;
  });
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
 * Parses OpenStreetMap `opening_hours` syntax for a place in Hungary. Returns `null` for text that
 * can only be shown as it is written.
 */
export function parseOpeningHours(text: string): OpeningHours | null {
  const evaluator = createEvaluator(text.trim());
  if (!evaluator) return null;

  // Most places close on public holidays, so hours that do not mention them prove nothing there.
  const coversHolidays = COVERS_HOLIDAYS_PATTERN.test(text);
  const isUnstatedHoliday = (localTimeMs: number) =>
    !coversHolidays && isPublicHoliday(new Date(localTimeMs).toISOString().slice(0, 10));

  const getIntervals: OpeningHours['getIntervals'] = (startLocalMs, endLocalMs) =>
    evaluateOrNull(() =>
      evaluator.getOpenIntervals(toDeviceDate(startLocalMs), toDeviceDate(endLocalMs)),
    )?.map(([start, end, isUncertain, comment]) => ({
      startMs: fromDeviceDate(start),
      endMs: fromDeviceDate(end),
      isUncertain: isUncertain || isUnstatedHoliday(fromDeviceDate(start)),
      // The library adds comments of its own, such as a holiday's name.
      comment: comment && text.includes(comment) ? comment : undefined,
    })) ?? null;

  return {
    getIntervals,
    isOpen(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      const isOpen = evaluateOrNull(() => evaluator.getState(toDeviceDate(localTimeMs)));
      return isOpen === true && !isUnstatedHoliday(localTimeMs);
    },
    getStatus(timestampMs) {
      const localTimeMs = toLocalTimeMs(timestampMs);
      const intervals = getIntervals(localTimeMs, localTimeMs + STATUS_HORIZON_MS);
      return intervals ? getStatusFromIntervals(intervals, localTimeMs) : UNKNOWN_STATUS;
    },
  };
}
