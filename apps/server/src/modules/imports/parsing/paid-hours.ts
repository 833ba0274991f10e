import { getDayType } from '@guide/core/calendar';
import {
  createPaidHours,
  MINUTES_PER_DAY,
  type PaidHours,
  type PaidPeriod,
} from '@guide/core/parking';
import { z } from 'zod';
import { createLabelKey } from './table-format';

const TIME_RANGE_PATTERN =
  /^(\d{1,2})(?:[:.]([0-5]\d))? ?[-‐‑–—−] ?(\d{1,2})(?:[:.]([0-5]\d))?(?: ?(?:h|óra|óráig|-ig))?$/i;
const TIMETABLE_PATTERN = /^(ma|\d{4}-\d\d-\d\d) ?: ?(.+)$/i;
const UNPAID_LABELS = ['ingyenes', 'ingyen', 'dijmentes', 'nemfizetos', 'free', 'unpaid'];
const ALL_DAY_LABELS = ['egesznap', 'ejjelnappal', 'nonstop', 'allday'];

type DayPeriod = Omit<PaidPeriod, 'dayType'>;

function convertTimeRange(text: string): DayPeriod | undefined {
  const match = TIME_RANGE_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const startMinute = Number(match[1]) * 60 + Number(match[2] ?? 0);
  const statedEndMinute = Number(match[3]) * 60 + Number(match[4] ?? 0);
  // The national operator writes the end of the day as 23:59.
  const isEndOfDay =
    statedEndMinute === MINUTES_PER_DAY - 1 || (statedEndMinute === 0 && startMinute > 0);
  const endMinute = isEndOfDay ? MINUTES_PER_DAY : statedEndMinute;
  const isValid = startMinute < endMinute && endMinute <= MINUTES_PER_DAY;
  return isValid ? { startMinute, endMinute } : undefined;
}

/** Returns the paid periods of one day, or `undefined` if `text` does not state them. */
export function convertDayPeriods(text: string): DayPeriod[] | undefined {
  const labelKey = createLabelKey(text);
  if (UNPAID_LABELS.includes(labelKey)) return [];
  if (ALL_DAY_LABELS.includes(labelKey)) return [{ startMinute: 0, endMinute: MINUTES_PER_DAY }];
  const periods = text.split(/[,;]| és | and /).map(convertTimeRange);
  return periods.every((period) => period !== undefined) ? periods : undefined;
}

/**
 * Parses the national operator's `timetable`, such as `Ma: 08:00 - 18:00`. It gives the hours of its
 * own date's day type, and of no other. "Ma" (today) is `dataDate`.
 */
export function parseTimetable(
  text: string,
  dataDate: string | undefined,
): PaidHours | 'undated' | 'invalid' {
  const [, day = '', hoursText = ''] = TIMETABLE_PATTERN.exec(text) ?? [];
  const periods = convertDayPeriods(hoursText);
  if (!periods?.length) return 'invalid';
  const date = day.toLowerCase() === 'ma' ? dataDate : day;
  if (date === undefined) return 'undated';
  if (!z.iso.date().safeParse(date).success) return 'invalid';
  return createPaidHours((dayType) => (dayType === getDayType(date, []) ? periods : undefined));
}
