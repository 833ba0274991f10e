import { z } from 'zod';
import { isPublicHoliday } from './public-holidays';
import type { SwappedDay } from './swapped-day';

/** `saturday` is one that is neither worked nor a holiday; `restDay` is any other day off. */
export const dayTypeSchema = z.enum(['workingDay', 'saturday', 'restDay']);
export type DayType = z.infer<typeof dayTypeSchema>;

const SUNDAY = 0;
const SATURDAY = 6;

export function getDayType(isoDate: string, swappedDays: readonly SwappedDay[]): DayType {
  const swappedDay = swappedDays.find(({ id }) => id === isoDate);
  if (swappedDay) return swappedDay.isWorkingDay ? 'workingDay' : 'restDay';
  const weekday = new Date(isoDate).getUTCDay();
  if (weekday === SUNDAY || isPublicHoliday(isoDate)) return 'restDay';
  return weekday === SATURDAY ? 'saturday' : 'workingDay';
}
