import { createSearchKey } from '../../lib/text';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** The Hungarian words for each token, without accents. */
const TOKEN_PATTERNS = Object.entries({
  Mo: /^(h|hetfon?)$/,
  Tu: /^(k|kedd(en)?)$/,
  We: /^(sze|szerdan?)$/,
  Th: /^(cs|csut|csutortok(on)?)$/,
  Fr: /^(p|pentek(en)?)$/,
  Sa: /^(szo|szombat(on)?)$/,
  Su: /^(v|vas|vasarnap)$/,
  'Mo-Fr': /^hetkoznap(okon)?$/,
  'Sa-Su': /^hetvegen?$/,
  'Mo-Su': /^(minden ?nap|naponta)$/,
  PH: /^unnepnap(on|okon)?$/,
  off: /^(zarva|szunnap)$/,
  break: /^(ebed)?szunet$/,
  '0-24': /^(non[ -]?stop|ejjel[ -]nappal)$/,
  ';': /^nyitva$/,
});
const WORD_PATTERN = /minden nap|non[ -]stop|ejjel[ -]nappal|[a-z]+/g;
const SYNTAX_PATTERN = /\b(mo|tu|we|th|fr|sa|su|ph|off)\b|"|^(24\/7|\d\d?:\d\d|[-+,;| ])+$/;
const TIME_RANGE_PATTERN = /(\d\d?)(?:[.:](\d\d))?-(\d\d?)(?:[.:](\d\d))?/g;
const DATE_RANGE_PATTERN = /^((0?[1-9]|1[0-2])\.(0[1-9]|[12]\d|3[01])-?){2}$/;

const DAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_RANGE = `(?:${DAY}(?:-${DAY})?|PH)`;
const DAYS = `${DAY_RANGE}(?:[, ]+${DAY_RANGE})*`;
const TIME_RANGE = String.raw`\d\d?(?:[.:]\d\d)?-\d\d?(?:[.:]\d\d)?(?!\d)`;
const SENTENCE_END = '(?= ?(?:[.;]|$))';
/** In "8-16 zárva: V" the word belongs to the day, and in "12-13 zárva" to the times. */
const BREAK_SUFFIX = ` (?:break|off)(?![: ]+(?:${DAY_RANGE}|\\d))`;
/** Each matches one form of clause at the start of a text of tokens. */
const CLAUSE_PATTERNS = [
  `(?<closedDays>${DAYS})[: ]+off(?![: ]+\\d)`,
  `off[: ]+(?<closedDays>${DAYS})${SENTENCE_END}`,
  // With more items, as in "zárva: H, K, Sze-V 10-18", the end of the closed days is unknown.
  `off[: ]+(?<closedDays>${DAY_RANGE})(?=[, ]+${DAY_RANGE}[: ]+\\d)`,
  `(?<breakTimes>${TIME_RANGE})${BREAK_SUFFIX}`,
  `(?:break|off)[: ]+(?<breakTimes>${TIME_RANGE})`,
  `(?:(?<days>${DAYS})[: ]*)?(?<times>${TIME_RANGE}(?:[, ]+${TIME_RANGE}(?![.:]\\d|${BREAK_SUFFIX}))*)`,
].map((source) => new RegExp(`^${source}[,.; ]*`));

/** Minutes from midnight. The end of a night precedes its start. */
type TimeRange = [startMinute: number, endMinute: number];

interface Rule {
  days: string[];
  /** Empty for closed days. */
  times: TimeRange[];
}

function findToken(word: string): string | undefined {
  return TOKEN_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

function parseDays(text = 'Mo-Su'): string[] {
  const days = text.split(/[, ]+/).flatMap((range) => {
    const [first = '', last] = range.split('-');
    if (!last) return first;
    const week = [...WEEKDAYS, ...WEEKDAYS].slice(WEEKDAYS.indexOf(first));
    return week.slice(0, week.indexOf(last) + 1);
  });
  return [...WEEKDAYS, 'PH'].filter((day) => days.includes(day));
}

/** Returns `undefined` if a range could be a season ("04.01-10.31") or end at a p.m. hour ("9-5"). */
function parseTimes(text: string, followsDays: boolean): TimeRange[] | undefined {
  const times: TimeRange[] = [];
  for (const [range, ...parts] of text.matchAll(TIME_RANGE_PATTERN)) {
    const [startHour = 0, startMinute = 0, endHour = 0, endMinute = 0] = parts.map(
      (part: string | undefined) => Number(part ?? 0),
    );
    const isUsualTime =
      followsDays && startHour >= 6 && startMinute % 5 === 0 && endMinute % 5 === 0;
    if (DATE_RANGE_PATTERN.test(range) && !(isUsualTime && startHour < endHour)) return undefined;
    if (startHour <= 10 && endHour >= 3 && endHour < startHour) return undefined;
    if (Math.max(startMinute, endMinute) >= 60 || Math.max(startHour, endHour) > 24)
      return undefined;
    times.push([startHour * 60 + startMinute, endHour * 60 + endMinute]);
  }
  return times;
}

/** Returns `undefined` unless the break lies inside one of `times`. */
function subtractBreak(times: TimeRange[], [from, to]: TimeRange): TimeRange[] | undefined {
  const parts = times.flatMap(([start, end]): TimeRange[] =>
    start < from && from < to && to < end
      ? [
          [start, from],
          [to, end],
        ]
      : [[start, end]],
  );
  return parts.length > times.length ? parts : undefined;
}

function parseClauses(tokens: string): Rule[] | undefined {
  const rules: Rule[] = [];
  for (let rest = tokens; rest !== '';) {
    const match = CLAUSE_PATTERNS.map((pattern) => pattern.exec(rest)).find(Boolean);
    if (!match?.groups) return undefined;
    rest = rest.slice(match[0].length);
    const { closedDays, breakTimes, days, times: timesText = '' } = match.groups;
    const [openRule, ...otherOpenRules] = rules.filter(({ times }) => times.length > 0);
    if (closedDays) {
      rules.push({ days: parseDays(closedDays), times: [] });
    } else if (breakTimes) {
      const [range] = parseTimes(breakTimes, true) ?? [];
      const times = openRule && range && subtractBreak(openRule.times, range);
      // After several rules, a break may apply to the last or to all.
      if (!times || otherOpenRules.length > 0) return undefined;
      openRule.times = times;
    } else {
      const times = parseTimes(timesText, days !== undefined);
      if (!times || (openRule && !days)) return undefined;
      rules.push({ days: parseDays(days), times });
    }
  }
  return rules;
}

/** Whether `rule` replaces `general` on its days. "H-P 8-12, Sze 14-18" may add to them instead. */
function isException(rule: Rule, general: Rule): boolean {
  const getEnd = ([start, end]: TimeRange) => (end > start ? end : Infinity);
  const overlaps = (range: TimeRange) =>
    general.times.some((other) => range[0] < getEnd(other) && other[0] < getEnd(range));
  return (
    rule.days.length < general.days.length &&
    (rule.times.length === 0 || general.times.length === 0 || rule.times.some(overlaps))
  );
}

function formatRule({ days, times }: Rule): string {
  const formatTime = (minutes: number) =>
    [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
  const selector = days.join() === WEEKDAYS.join() ? '' : days.join();
  return `${selector} ${times.map((range) => range.map(formatTime).join('-')).join() || 'off'}`.trim();
}

/** In the syntax a later rule replaces an earlier one, whereas people write them in any order. */
function formatRules(rules: Rule[]): string | undefined {
  const selectDays = (isHoliday: boolean) =>
    rules
      .map((rule) => ({ ...rule, days: rule.days.filter((day) => (day === 'PH') === isHoliday) }))
      .filter(({ days }) => days.length > 0)
      .sort((first, second) => second.days.length - first.days.length);
  const sortedRules = [...selectDays(false), ...selectDays(true)];
  const isAmbiguous = sortedRules.some((rule, index) =>
    sortedRules
      .slice(0, index)
      .some(
        (other) => other.days.some((day) => rule.days.includes(day)) && !isException(rule, other),
      ),
  );
  // "V zárva" alone does not say that the other days are closed too.
  if (isAmbiguous || rules.every(({ times }) => times.length === 0)) return undefined;
  return sortedRules.map(formatRule).join('; ');
}

/**
 * Converts Hungarian notation, such as "H–P: 7.30–18, V: zárva", into `opening_hours` syntax. Text in
 * another notation is returned unchanged. Hungarian text with more than one reading gives
 * `undefined`, because the syntax's tolerant parser would choose one.
 */
export function translateHungarianHours(text: string): string | undefined {
  const key = createSearchKey(text).replace(/ ?[-–—] ?/g, '-');
  const words = key.match(WORD_PATTERN) ?? [];
  if (SYNTAX_PATTERN.test(key)) return text;
  // "h" is also the unit in "8h-16h".
  if (!words.every(findToken))
    return words.some((word) => word !== 'h' && findToken(word)) ? undefined : text;
  const tokens = key
    .replace(WORD_PATTERN, (word) => findToken(word) ?? word)
    .replace(/;:/g, ';')
    .replace(/^[; ]+/, '');
  if (tokens === 'off') return tokens;
  const rules = parseClauses(tokens);
  return rules && formatRules(rules);
}
