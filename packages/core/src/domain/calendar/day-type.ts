import { z } from 'zod';
import { isPublicHoliday } from './public-holidays';
import { findCalendarEntry, type SwappedDays } from './swapped-day';

/** `saturday` excludes working Saturdays and holidays. `restDay` is any other non-working day. */
export const dayTypeSchema = z.enum(['workingDay', 'saturday', 'restDay']);
export type DayType = z.infer<typeof dayTypeSchema>;

const SUNDAY = 0;
const SATURDAY = 6;

export function getDayType(isoDate: string, swappedDays: SwappedDays): DayType {
  const entry = findCalendarEntry(isoDate, swappedDays);
  if (entry && 'isWorkingDay' in entry) return entry.isWorkingDay ? 'workingDay' : 'restDay';
  const weekday = new Date(isoDate).getUTCDay();
  if (weekday === SUNDAY || isPublicHoliday(isoDate)) return 'restDay';
  return weekday === SATURDAY ? 'saturday' : 'workingDay';
}

/** Returns whether `isoDate` is a Saturday in a year whose swapped days may be incomplete. */
export function isUnverifiedSaturday(isoDate: string, swappedDays: SwappedDays): boolean {
  const year = isoDate.slice(0, 4);
  return !findCalendarEntry(year, swappedDays) && getDayType(isoDate, swappedDays) === 'saturday';
}
