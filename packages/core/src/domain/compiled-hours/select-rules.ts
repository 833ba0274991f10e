import { DAY_MS, formatUtcDate, getDayStartMs } from '../../lib/time';
import { getEasterOffsetDays, isPublicHoliday } from '../calendar';
import { HOLIDAY_BIT, MONTH_FACTOR, YEAR_FACTOR, type HoursRule } from './compiled-hours';

const MAX_CACHED_DAY_COUNT = 1000;
const THURSDAY_INDEX = 3;

type CalendarDay = ReturnType<typeof createCalendarDay>;

function createCalendarDay(dayMs: number) {
  const date = new Date(dayMs);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  const weekdayIndex = (date.getUTCDay() + 6) % 7;
  const monthDayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  // An ISO week belongs to the year of its Thursday.
  const thursdayMs = dayMs + (THURSDAY_INDEX - weekdayIndex) * DAY_MS;
  const weekYearStartMs = Date.UTC(new Date(thursdayMs).getUTCFullYear(), 0, 1);
  const isoDate = formatUtcDate(dayMs);
  return {
    date: year * YEAR_FACTOR + month * MONTH_FACTOR + day,
    easterOffset: getEasterOffsetDays(isoDate),
    week: Math.floor((thursdayMs - weekYearStartMs) / (7 * DAY_MS)) + 1,
    dayBits: (1 << weekdayIndex) | (isPublicHoliday(isoDate) ? HOLIDAY_BIT : 0),
    weekdayIndex,
    /** Counted from the start and from the end of the month. */
    weekdayOccurrences: [Math.ceil(day / 7), -Math.ceil((monthDayCount - day + 1) / 7)],
  };
}

// Every row of a list evaluates the same few days.
const calendarDays = new Map<number, CalendarDay>();

function getCalendarDay(dayMs: number): CalendarDay {
  let day = calendarDays.get(dayMs);
  if (!day) {
    day = createCalendarDay(dayMs);
    if (calendarDays.size >= MAX_CACHED_DAY_COUNT) calendarDays.clear();
    calendarDays.set(dayMs, day);
  }
  return day;
}

export function isOnPublicHoliday(localTimeMs: number): boolean {
  return (getCalendarDay(getDayStartMs(localTimeMs)).dayBits & HOLIDAY_BIT) !== 0;
}

/** A range whose `first` exceeds its `last` spans the end of the year. */
function isInRange(value: number, first: number, last: number): boolean {
  return first <= last ? value >= first && value <= last : value >= first || value <= last;
}

function matchesDate({ dates, easterOffsets }: HoursRule, day: CalendarDay): boolean {
  if (easterOffsets?.includes(day.easterOffset)) return true;
  if (!dates) return !easterOffsets;
  return dates.some(([first, last]) =>
    isInRange(first < YEAR_FACTOR ? day.date % YEAR_FACTOR : day.date, first, last),
  );
}

function matchesWeek({ weeks }: HoursRule, { week }: CalendarDay): boolean {
  if (!weeks) return true;
  return weeks.some(
    ([first, last, step]) => isInRange(week, first, last) && (week - first) % step === 0,
  );
}

function matchesDay({ days, nthWeekdays }: HoursRule, day: CalendarDay): boolean {
  if (((days ?? 0) & day.dayBits) !== 0) return true;
  if (!nthWeekdays) return days === undefined;
  return nthWeekdays.some(
    ([weekdayIndex, occurrence]) =>
      weekdayIndex === day.weekdayIndex && day.weekdayOccurrences.includes(occurrence),
  );
}

/** Returns the rules in force on the day that starts at `dayMs` in local time, in their order. */
export function selectRules(rules: readonly HoursRule[], dayMs: number): HoursRule[] {
  const day = getCalendarDay(dayMs);
  let dayRules: HoursRule[] = [];
  for (const rule of rules) {
    if (!matchesDay(rule, day) || !matchesDate(rule, day) || !matchesWeek(rule, day)) continue;
    dayRules = rule.mode ? [...dayRules, rule] : [rule];
  }
  return dayRules;
}
