import OpeningHoursParser, { type nominatim_object } from 'opening_hours';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time';

// The country selects the public holidays. A position is needed only for solar times.
const LOCATION = { address: { country_code: 'hu', state: '' } } as nominatim_object;

/** The library computes these in the device's time zone, which need not be Hungary's. */
const SOLAR_TIME_PATTERN = /dawn|sunrise|sunset|dusk/i;
/** Without one of these, as in "Mo-Fr", the library would assume whole days. */
const STATED_HOURS_PATTERN = /\d:\d\d|24\/7|^(closed|off)$/i;
const COMMENT_PATTERN = /"[^"]*"/g;
const TIME_RANGE_PATTERN = /(\d\d?):(\d\d) ?- ?(\d\d?):(\d\d)/g;

/** Both ends are in local time: see `toLocalTimeMs`. */
export interface OpenInterval {
  startMs: number;
  endMs: number;
  /** The hours do not promise that the place is open, as with "by appointment". */
  isUncertain: boolean;
  comment?: string;
}

/** Evaluates `opening_hours` syntax by the clock in Hungary. */
interface HoursEvaluator {
  isOpen(localTimeMs: number): boolean;
  /** Returns `null` when the hours cannot be evaluated for this period. */
  getIntervals(startLocalMs: number, endLocalMs: number): OpenInterval[] | null;
}

// The library reads a `Date` in the device's time zone, so it receives dates whose device-local
// fields are those of the clock in Hungary.

function toDeviceDate(localTimeMs: number): Date {
  const date = new Date(localTimeMs);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
  );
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

function createParser(text: string): OpeningHoursParser | null {
  const hasStatedHours = (value: string) =>
    STATED_HOURS_PATTERN.test(value.replace(COMMENT_PATTERN, ''));
  if (SOLAR_TIME_PATTERN.test(text)) return null;
  return evaluateOrNull(() => {
    const parser = new OpeningHoursParser(text, LOCATION);
    return hasStatedHours(text) || hasStatedHours(parser.prettifyValue()) ? parser : null;
  });
}

/** Returns how long after midnight the first overnight range in `text` ends, or 0 without one. */
function getOvernightDurationMs(text: string): number {
  for (const [, ...fields] of text.replace(COMMENT_PATTERN, '').matchAll(TIME_RANGE_PATTERN)) {
    const [startHour = 0, startMinute = 0, endHour = 0, endMinute = 0] = fields.map(Number);
    const endMs = endHour * HOUR_MS + endMinute * MINUTE_MS;
    if (endMs < startHour * HOUR_MS + startMinute * MINUTE_MS && endMs > 0) return endMs;
  }
  return 0;
}

/**
 * Makes a night belong to the day on which it starts, as its author means. The library applies
 * rules by calendar day: with "18:00-02:00; Su off", it would close at midnight on Saturday and
 * open for the first two hours of Monday.
 */
function correctNights(parser: OpeningHoursParser, intervals: OpenInterval[]): OpenInterval[] {
  function getRuleOvernightDurationMs(localTimeMs: number): number {
    const ruleIndex = parser.getMatchingRule(toDeviceDate(localTimeMs));
    if (ruleIndex === undefined) return 0;
    return getOvernightDurationMs(parser.prettifyValue({ rule_index: ruleIndex }));
  }

  return intervals.flatMap((interval, index) => {
    const { startMs, endMs } = interval;
    const opensAtMidnight = startMs % DAY_MS === 0 && intervals[index - 1]?.endMs !== startMs;
    if (opensAtMidnight && endMs - startMs === getRuleOvernightDurationMs(startMs)) return [];
    if (endMs % DAY_MS !== 0) return interval;
    const nightEndMs = endMs + getRuleOvernightDurationMs(endMs - MINUTE_MS);
    return { ...interval, endMs: Math.min(nightEndMs, intervals[index + 1]?.startMs ?? Infinity) };
  });
}

/** Returns `null` for text that states no hours which the library can evaluate. */
export function createHoursEvaluator(text: string): HoursEvaluator | null {
  const parser = createParser(text);
  if (!parser) return null;
  const hasOvernightRange = getOvernightDurationMs(text) > 0;

  const getIntervals: HoursEvaluator['getIntervals'] = (startLocalMs, endLocalMs) =>
    evaluateOrNull(() => {
      // The margins keep the nights at both ends whole.
      const intervals = parser
        .getOpenIntervals(toDeviceDate(startLocalMs - DAY_MS), toDeviceDate(endLocalMs + DAY_MS))
        .map(([start, end, isUncertain, comment]) => ({
          startMs: fromDeviceDate(start),
          endMs: fromDeviceDate(end),
          isUncertain,
          // The library adds comments of its own, such as a holiday's name.
          comment: comment && text.includes(comment) ? comment : undefined,
        }));
      return (hasOvernightRange ? correctNights(parser, intervals) : intervals)
        .filter(({ startMs, endMs }) => endMs > startLocalMs && startMs < endLocalMs)
        .map((interval) => ({
          ...interval,
          startMs: Math.max(interval.startMs, startLocalMs),
          endMs: Math.min(interval.endMs, endLocalMs),
        }));
    });

  return {
    getIntervals,
    isOpen(localTimeMs) {
      if (!hasOvernightRange) {
        return evaluateOrNull(() => parser.getState(toDeviceDate(localTimeMs))) === true;
      }
      const [interval] = getIntervals(localTimeMs, localTimeMs + MINUTE_MS) ?? [];
      return interval?.startMs === localTimeMs && !interval.isUncertain;
    },
  };
}
