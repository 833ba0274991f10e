import { z } from 'zod';
import { isPublicHoliday } from './public-holidays';
import { findSwappedDay, type SwappedDay } from './swapped-day';

/** `saturday` excludes working Saturdays and holidays. `restDay` is any other non-working day. */
export const dayTypeSchema = z.enum(['workingDay', 'saturday', 'restDay']);
export type DayType = z.infer<typeof dayTypeSchema>;

const SUNDAY = 0;
const SATURDAY = 6;

export function getDayType(isoDate: string, swappedDays: readonly SwappedDay[]): DayType {
  const swappedDay = findSwappedDay(isoDate, swappedDays);
  if (swappedDay) return swappedDay.isWorkingDay ? 'workingDay' : 'restDay';
  const weekday = new Date(isoDate).getUTCDay();
  if (weekday === SUNDAY || isPublicHoliday(isoDate)) return 'restDay';
  return weekday === SATURDAY ? 'saturday' : 'workingDay';
}

/** Returns whether `isoDate` is a Saturday in a year that has no entry in `swappedDays`. */
export function isUnverifiedSaturday(isoDate: string, swappedDays: readonly SwappedDay[]): boolean {
  const year = isoDate.slice(0, 4);
  return getDayType(isoDate, swappedDays) === 'saturday' && !findSwappedDay(year, swappedDays);
}
