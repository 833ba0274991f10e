import OpeningHoursParser, { type nominatim_object } from 'opening_hours';
import { getOpeningHours, type OpenInterval } from '../src/domain/compiled-hours';
import { compileOpeningHours } from '../src/domain/opening-hours';
import { translateHungarianHours } from '../src/domain/opening-hours/hungarian-hours';
import { DAY_MS } from '../src/lib/time';

const LOCATION = { address: { country_code: 'hu', state: '' } } as nominatim_object;
const TIME_RANGE_PATTERN = /"[^"]*"|(\d\d:\d\d)-(\d\d):(\d\d)/g;
/** Stands for an empty range, which the syntax lacks. No night lasts this long. */
const EMPTY_RANGE = '23:59-24:00';

/** Rewrites each range as its part before midnight, or as its part after midnight. */
function selectRangePart(canonicalText: string, part: 'day' | 'night'): string {
  return canonicalText.replace(
    TIME_RANGE_PATTERN,
    (match, start: string | undefined, endHour: string, endMinute: string) => {
      if (!start) return match;
      const end = `${endHour}:${endMinute}`;
      const nightEnd = `${String(Number(endHour) % 24).padStart(2, '0')}:${endMinute}`;
      const isOvernight = end <= start || end > '24:00';
      if (part === 'day') return isOvernight ? `${start}-24:00` : match;
      return isOvernight && nightEnd !== '00:00' ? `00:00-${nightEnd}` : EMPTY_RANGE;
    },
  );
}

function evaluateText(text: string, startMs: number, endMs: number, offsetMs = 0): OpenInterval[] {
  return new OpeningHoursParser(text, LOCATION)
    .getOpenIntervals(new Date(startMs - offsetMs), new Date(endMs - offsetMs))
    .map(([start, end, isUncertain, comment]) => ({
      startMs: start.getTime() + offsetMs,
      endMs: end.getTime() + offsetMs,
      isUncertain,
      // The library adds comments of its own, such as a holiday's name.
      comment: comment && text.includes(comment) ? comment : undefined,
    }));
}

function mergeIntervals(intervals: OpenInterval[]): OpenInterval[] {
  const results: OpenInterval[] = [];
  for (const interval of intervals.sort((first, second) => first.startMs - second.startMs)) {
    const last = results.at(-1);
    const isSameState =
      last?.isUncertain === interval.isUncertain && last.comment === interval.comment;
    if (isSameState && last.endMs >= interval.startMs) {
      last.endMs = Math.max(last.endMs, interval.endMs);
    } else {
      results.push(interval);
    }
  }
  return results;
}

/** The package does not know that 24 December is a holiday, so that day and its night are cut out. */
function omitChristmasEve(text: string, intervals: OpenInterval[]): OpenInterval[] {
  if (!/\bPH\b/i.test(translateHungarianHours(text) ?? text)) return intervals;
  return intervals.flatMap((interval) => {
    const parts: OpenInterval[] = [];
    let { startMs } = interval;
    for (let year = new Date(startMs).getUTCFullYear(); startMs < interval.endMs; year += 1) {
      const endMs = Math.min(interval.endMs, Date.UTC(year, 11, 24));
      if (startMs < endMs) parts.push({ ...interval, startMs, endMs });
      startMs = Math.max(startMs, Date.UTC(year, 11, 26));
    }
    return parts;
  });
}

/**
 * Evaluates `text` with the opening_hours package, in a process whose time zone is UTC. The package
 * lets the next day's rule cut off a night, so the nights are evaluated as days of their own.
 */
export function listLibraryIntervals(text: string, startMs: number, endMs: number): OpenInterval[] {
  const syntaxText = translateHungarianHours(text) ?? text;
  const canonicalText = new OpeningHoursParser(syntaxText, LOCATION).prettifyValue();
  const dayText = selectRangePart(canonicalText, 'day');
  const nightText = `${selectRangePart(canonicalText, 'night')}; ${EMPTY_RANGE} off`;
  const intervals =
    dayText === canonicalText
      ? evaluateText(syntaxText, startMs, endMs)
      : [
          ...evaluateText(dayText, startMs, endMs),
          ...evaluateText(nightText, startMs, endMs, DAY_MS),
        ];
  return omitChristmasEve(text, mergeIntervals(intervals));
}

/** Evaluates the compiled `text` as the package would: without doubts about public holidays. */
export function listCompiledIntervals(text: string, startMs: number, endMs: number) {
  const compiledHours = compileOpeningHours(text);
  const intervals = getOpeningHours({
    compiledHours: compiledHours && { ...compiledHours, coversHolidays: true },
  })?.getIntervals(startMs, endMs);
  return intervals && omitChristmasEve(text, intervals);
}
