import { gregorianEaster } from 'date-easter';
import { DAY_MS } from '../../lib/time';

// The parser of date-holidays adds 1 MB to the app's bundle even without country data. The app
// imports only its Easter module, and a test compares the result with the whole library.
const FIXED_HOLIDAYS = ['01-01', '03-15', '05-01', '08-20', '10-23', '11-01', '12-25', '12-26'];
/** Parliament made 24 December a public holiday on 3 November 2026 (bill T/714). */
const FIRST_CHRISTMAS_EVE_HOLIDAY = '2026-12-24';
/** Good Friday, Easter Sunday and Monday, Whit Sunday and Monday. */
const EASTER_OFFSET_DAYS = [-2, 0, 1, 49, 50];

/** Returns how many days after that year's Easter Sunday `isoDate` (YYYY-MM-DD) is. */
export function getEasterOffsetDays(isoDate: string): number {
  const { year, month, day } = gregorianEaster(Number(isoDate.slice(0, 4)));
  return (Date.parse(isoDate) - Date.UTC(year, month - 1, day)) / DAY_MS;
}

/** Returns whether `isoDate` (YYYY-MM-DD) is a public holiday in Hungary. */
export function isPublicHoliday(isoDate: string): boolean {
  if (FIXED_HOLIDAYS.includes(isoDate.slice(5))) return true;
  if (isoDate.endsWith('-12-24')) return isoDate >= FIRST_CHRISTMAS_EVE_HOLIDAY;
  return EASTER_OFFSET_DAYS.includes(getEasterOffsetDays(isoDate));
}
