import { HOLIDAY_BIT, MONTH_FACTOR, YEAR_FACTOR, type HoursRule } from '../compiled-hours';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const YEAR_RANGE_PATTERN = /^(\d{4})(?:-(\d{4}))?$/;
const MONTH_RANGE_PATTERN = /^(?:(\d{4}) )?([A-Z][a-z]{2})(?:-([A-Z][a-z]{2}))?$/;
const DATE_RANGE_PATTERN = /^(?:(\d{4}) )?(\w{3}) (\d\d)(?:-(?:(?:(\d{4}) )?(\w{3}) )?(\d\d))?$/;
const EASTER_PATTERN = /^easter(?: ([+-]\d+) days?)?$/;
const WEEK_RANGE_PATTERN = /^(\d+)(?:-(\d+)(?:\/(\d+))?)?$/;
const WEEKDAY_RANGE_PATTERN = /^(\w\w)(?:-(\w\w)|\[(-?\d(?:,-?\d)*)\])?$/;

/** Returns the captured groups, or throws if `text` uses syntax that `HoursRule` cannot express. */
export function matchSyntax(pattern: RegExp, text: string): (string | undefined)[] {
  const match = pattern.exec(text);
  if (!match) throw new SyntaxError(`Expected text that matches ${pattern}, received "${text}"`);
  return match.slice(1);
}

function getNameIndex(names: string[], name = ''): number {
  const index = names.indexOf(name);
  if (index < 0) throw new SyntaxError(`Expected one of ${names.join()}, received "${name}"`);
  return index;
}

function encodeDate(year = '0', monthName?: string, day?: string): number {
  const month = getNameIndex(MONTH_NAMES, monthName) + 1;
  return Number(year) * YEAR_FACTOR + month * MONTH_FACTOR + Number(day);
}

/** `listYear` precedes the whole list. It applies to each month, and to the first date only. */
function parseDateRange(text: string, listYear?: string): [number, number] {
  if (YEAR_RANGE_PATTERN.test(text)) {
    const [firstYear, lastYear = firstYear] = matchSyntax(YEAR_RANGE_PATTERN, text);
    return [encodeDate(firstYear, 'Jan', '1'), encodeDate(lastYear, 'Dec', '31')];
  }
  if (MONTH_RANGE_PATTERN.test(text)) {
    const [year = listYear, first, last = first] = matchSyntax(MONTH_RANGE_PATTERN, text);
    return [encodeDate(year, first, '1'), encodeDate(year, last, '31')];
  }
  const [year, month, day, lastYear = year, lastMonth = month, lastDay = day] = matchSyntax(
    DATE_RANGE_PATTERN,
    text,
  );
  return [encodeDate(year, month, day), encodeDate(lastYear, lastMonth, lastDay)];
}

/** Reads a list such as "Apr-Sep", "2026 Jun 22-2026 Aug 30" or "Dec 24-26,easter +1 day". */
export function parseDates(text: string): Pick<HoursRule, 'dates' | 'easterOffsets'> {
  const selector: Pick<HoursRule, 'dates' | 'easterOffsets'> = {};
  const listYear = /^\d{4}(?= \D+$)/.exec(text)?.[0];
  for (const item of text.split(',')) {
    if (EASTER_PATTERN.test(item)) {
      const [offsetDays = '0'] = matchSyntax(EASTER_PATTERN, item);
      (selector.easterOffsets ??= []).push(Number(offsetDays));
      continue;
    }
    const [first, last] = parseDateRange(item, listYear);
    if (last > YEAR_FACTOR && (first < YEAR_FACTOR || first > last)) {
      throw new SyntaxError(`Expected a year at both ends of the range, received "${item}"`);
    }
    (selector.dates ??= []).push([first, last]);
  }
  return selector;
}

/** Reads a list such as "01-53/2". */
export function parseWeeks(text: string): Pick<HoursRule, 'weeks'> {
  return {
    weeks: text.split(',').map((item) => {
      const [first, last = first, step = '1'] = matchSyntax(WEEK_RANGE_PATTERN, item);
      return [Number(first), Number(last), Number(step)];
    }),
  };
}

/** Reads a list such as "Fr-Mo,We[1,-1],PH". */
export function parseDays(text: string): Pick<HoursRule, 'days' | 'nthWeekdays'> {
  let days = 0;
  let nthWeekdays: HoursRule['nthWeekdays'];
  for (const item of text.split(/,(?=[A-Z])/)) {
    if (item === 'PH') {
      days |= HOLIDAY_BIT;
      continue;
    }
    const [first, last = first, occurrences] = matchSyntax(WEEKDAY_RANGE_PATTERN, item);
    const firstIndex = getNameIndex(WEEKDAY_NAMES, first);
    if (occurrences) {
      for (const occurrence of occurrences.split(',')) {
        (nthWeekdays ??= []).push([firstIndex, Number(occurrence)]);
      }
      continue;
    }
    const lastOffset = (getNameIndex(WEEKDAY_NAMES, last) - firstIndex + 7) % 7;
    for (let offset = 0; offset <= lastOffset; offset += 1) {
      days |= 1 << ((firstIndex + offset) % 7);
    }
  }
  return { days, nthWeekdays };
}
