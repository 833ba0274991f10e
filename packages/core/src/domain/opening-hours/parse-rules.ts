import { MINUTES_PER_DAY, type HoursRule } from '../compiled-hours';
import { matchSyntax, parseDates, parseDays, parseWeeks } from './parse-selectors';

/** A separator, and the rule up to the next separator outside a comment. */
const RULE_LIST_PATTERN = /(^|; |, | \|\| )((?:"[^"]*"|(?!; |, | \|\| )[^"])+)/g;
/** Every part is optional, and ends with a space. */
const RULE_PART_PATTERNS = {
  dates: /(?:([\w ,+-]+?):? )??/,
  weeks: /(?:week ([\d,/-]+):? )?/,
  days: /(?:((?:Mo|Tu|We|Th|Fr|Sa|Su|PH)[^ :]*):? )?/,
  times: /(?:(\d\d:[\d:,+-]+) |24\/7 )?/,
  modifier: /(?:(open|closed|off|unknown) )?/,
  comment: /(?:"([^"]*)" )?/,
};
const RULE_PATTERN = new RegExp(
  `^${Object.values(RULE_PART_PATTERNS)
    .map(({ source }) => source)
    .join('')}$`,
);
const TIME_RANGE_PATTERN = /^(\d\d:\d\d)(?=.)(?:-(\d\d:\d\d))?(\+)?$/;
const WHOLE_DAY = '00:00-24:00';

function parseMinutes(time = ''): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The end that the library assumes for "18:00+": midnight, or the night after an evening. */
function estimateEndMinutes(startMinutes: number): number {
  if (startMinutes >= 22 * 60) return Math.min(startMinutes + 8 * 60, 2 * MINUTES_PER_DAY);
  return startMinutes >= 17 * 60 ? startMinutes + 10 * 60 : MINUTES_PER_DAY;
}

function parseTimes(text = WHOLE_DAY) {
  const times: HoursRule['times'] = [];
  const openEndTimes: HoursRule['times'] = [];
  for (const item of text.split(',')) {
    const range = item === '00:00+' ? WHOLE_DAY : item;
    const [start, end, openEndSign] = matchSyntax(TIME_RANGE_PATTERN, range);
    const startMinutes = parseMinutes(start);
    let endMinutes = parseMinutes(end ?? start);
    if (end && endMinutes <= startMinutes) endMinutes += MINUTES_PER_DAY;
    if (end) times.push([startMinutes, endMinutes]);
    if (openEndSign) openEndTimes.push([endMinutes, estimateEndMinutes(endMinutes)]);
  }
  return { times, openEndTimes };
}

function parseState(modifier?: string, comment?: string): HoursRule['state'] {
  if (modifier === 'off' || modifier === 'closed') return 'closed';
  return modifier === 'unknown' || (!modifier && comment) ? 'uncertain' : undefined;
}

/**
 * Reads the library's canonical spelling. Throws `SyntaxError` for what `HoursRule` cannot express,
 * such as solar times and school holidays.
 */
export function parseRules(canonicalText: string): HoursRule[] {
  const rules: HoursRule[] = [];
  let followsDailyRule = false;
  for (const [, separator, ruleText] of canonicalText.matchAll(RULE_LIST_PATTERN)) {
    const [dates, weeks, days, timesText, modifier, comment] = matchSyntax(
      RULE_PATTERN,
      `${ruleText} `,
    );
    const selectors = {
      ...(dates && parseDates(dates)),
      ...(weeks && parseWeeks(weeks)),
      ...(days && parseDays(days)),
    };
    const isDaily = !dates && !weeks && !days;
    const state = parseState(modifier, comment);
    const { times, openEndTimes } = parseTimes(timesText);

    // As in the library, a rule without selectors adds to earlier rules that have some.
    const isReplacing =
      separator !== ', ' && state !== 'closed' && (!isDaily || (followsDailyRule && !state));
    let mode: HoursRule['mode'];
    if (separator === ' || ') mode = 'fallback';
    else if (!isReplacing && rules.length > 0) mode = 'overlay';
    followsDailyRule = isDaily;

    if (state === 'closed') {
      // A closed day loses its night too, so it replaces the earlier rules.
      const isClosedDay = !timesText && mode !== 'fallback';
      rules.push(isClosedDay ? { ...selectors, times: [] } : { ...selectors, times, state, mode });
      continue;
    }
    rules.push({ ...selectors, times, state, comment, mode });
    if (openEndTimes.length > 0) {
      rules.push({
        ...selectors,
        times: openEndTimes,
        state: 'uncertain',
        comment,
        mode: 'fallback',
      });
    }
  }
  return rules;
}
