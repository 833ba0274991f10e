import { MINUTES_PER_DAY, type CompiledHours, type HoursRule } from '@guide/core/compiled-hours';

export const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;
/** `PH` stands for public holidays. */
export const DAYS = [...WEEKDAYS, 'PH'] as const;
export type Day = (typeof DAYS)[number];

/** Both times are `HH:MM`. A period whose end is before its start ends on the next day. */
export interface Period {
  startTime: string;
  endTime: string;
}

/** An empty list or an omitted weekday means closed. An omitted `PH` means unknown. */
export type WeeklyHours = Partial<Record<Day, Period[]>>;

const END_OF_DAY = '24:00';

/** Parses a time such as `9`, `930`, `9:30` or `9.30`. Returns `null` if it is invalid. */
export function parseTime(text: string): string | null {
  const [, hour, minute = '00'] = /^(\d{1,2})(?:[:.,]?([0-5]\d))?$/.exec(text.trim()) ?? [];
  const time = hour && `${hour.padStart(2, '0')}:${minute}`;
  return time && time <= END_OF_DAY ? time : null;
}

/** Parses a start and an end time. Returns `null` if either is invalid or the duration is 0. */
export function parsePeriod(startText: string, endText: string): Period | null {
  const startTime = parseTime(startText);
  const endTime = parseTime(endText)?.replace('00:00', END_OF_DAY);
  if (!startTime || !endTime || startTime === endTime || startTime === END_OF_DAY) return null;
  return { startTime, endTime };
}

/**
 * Reads each time that steps backwards as p.m., where that restores the order: 9–5 becomes 9–17, and
 * 9–12, 1–5 becomes 9–12, 13–17. It leaves a night such as 18–2 unchanged.
 */
export function convertToAfternoon(periods: Period[]): Period[] {
  let previousTime = '00:00';
  function convertTime(time: string): string {
    const afternoonTime = `${Number(time.slice(0, 2)) + 12}${time.slice(2)}`;
    const isAfternoon =
      time < previousTime && previousTime < afternoonTime && afternoonTime <= END_OF_DAY;
    previousTime = isAfternoon ? afternoonTime : time;
    return previousTime;
  }
  return periods.map(({ startTime, endTime }) => ({
    startTime: convertTime(startTime),
    endTime: convertTime(endTime),
  }));
}

function parseDayRange(text: string): Day[] | null {
  if (text === 'PH') return ['PH'];
  const [firstIndex = -1, lastIndex = firstIndex, ...rest] = text
    .split('-')
    .map((name) => WEEKDAYS.findIndex((day) => day === name));
  if (firstIndex < 0 || lastIndex < firstIndex || rest.length > 0) return null;
  return WEEKDAYS.slice(firstIndex, lastIndex + 1);
}

function parsePeriods(text: string): Period[] | null {
  if (text === 'off' || text === 'closed') return [];
  const periods = text.split(/, ?/).map((periodText) => {
    const [, startText = '', endText = ''] = /^(\d?\d:\d\d)-(\d?\d:\d\d)$/.exec(periodText) ?? [];
    return parsePeriod(startText, endText);
  });
  return periods.every((period) => period !== null) ? periods : null;
}

/**
 * Parses `opening_hours` text that repeats every week. Returns `null` for other syntax, such as
 * seasons or comments, which the editor cannot represent.
 */
export function parseWeeklyHours(text: string): WeeklyHours | null {
  if (text === '24/7') return parseWeeklyHours(`Mo-Su,PH 00:00-${END_OF_DAY}`);
  const hours: WeeklyHours = {};
  for (const ruleGroup of text.split(';')) {
    // A rule after a semicolon replaces the hours of its days, and one after a comma adds to them.
    for (const [ruleIndex, rule] of ruleGroup.split(/(?<=\d), ?(?=[A-Z])/).entries()) {
      const [, daysText = '', periodsText = ''] = /^(\S+) (.+)$/.exec(rule.trim()) ?? [];
      const dayRanges = daysText.split(',').map(parseDayRange);
      const periods = parsePeriods(periodsText);
      if (!periods || !dayRanges.every((days) => days !== null)) return null;
      for (const day of dayRanges.flat()) {
        if (ruleIndex > 0 && (hours[day] || day === 'PH')) return null;
        hours[day] = periods;
      }
    }
  }
  return hours;
}

function formatPeriods(periods: Period[]): string {
  return periods.map(({ startTime, endTime }) => `${startTime}-${endTime}`).join(',');
}

/** Formats `opening_hours` text, with one rule per range of consecutive days with equal hours. */
export function formatWeeklyHours(hours: WeeklyHours): string {
  const periodTexts = WEEKDAYS.map((day) => formatPeriods(hours[day] ?? []));
  const rules: string[] = [];
  let firstIndex = 0;
  for (const [index, periodText] of periodTexts.entries()) {
    if (periodText === periodTexts[index + 1]) continue;
    const dayRange = [...new Set([WEEKDAYS[firstIndex], WEEKDAYS[index]])].join('-');
    if (periodText) rules.push(`${dayRange} ${periodText}`);
    firstIndex = index + 1;
  }

  // After a semicolon, the next day's rule would truncate a period that ends after midnight.
  const hasOvernightPeriod = WEEKDAYS.some((day) =>
    hours[day]?.some(({ startTime, endTime }) => endTime < startTime),
  );
  const weekText = rules.join(hasOvernightPeriod ? ', ' : '; ');
  const holidayText = hours.PH && `PH ${formatPeriods(hours.PH) || 'off'}`;
  if (!weekText && !hours.PH?.length) return '';
  return [weekText, holidayText].filter(Boolean).join('; ');
}

function getMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Equivalent to what the server compiles from `formatWeeklyHours(hours)`, whose parser the app lacks. */
export function compileWeeklyHours(hours: WeeklyHours): CompiledHours {
  const rules = DAYS.flatMap((day, dayIndex): HoursRule[] => {
    const times = hours[day]?.map(({ startTime, endTime }): [number, number] => [
      getMinutes(startTime),
      getMinutes(endTime) + (endTime < startTime ? MINUTES_PER_DAY : 0),
    ]);
    return times
      ? [{ days: 1 << dayIndex, times, mode: day === 'PH' ? undefined : 'overlay' }]
      : [];
  });
  return { rules, coversHolidays: hours.PH && true };
}
