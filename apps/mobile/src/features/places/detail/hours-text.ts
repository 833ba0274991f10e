import type { Formatter } from '@guide/core/format';
import { capitalizeText } from '@guide/core/text';
import type { TFunction } from 'i18next';

const WEEKDAYS = 'Mo Tu We Th Fr Sa Su'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** This year starts on a Monday. */
const REFERENCE_YEAR = 2024;
const TOKEN_PATTERN = /"[^"]*"|[A-Za-zÀ-ű]+|; */g;

/** Translates the keywords of OpenStreetMap's `opening_hours`, and puts each rule on its own line. */
export function formatHoursText(
  hours: string,
  t: TFunction<'places'>,
  { formatShortMonth, formatWeekday }: Formatter,
): string {
  function translateToken(token: string): string {
    const weekdayIndex = WEEKDAYS.indexOf(token);
    if (weekdayIndex >= 0) return formatWeekday(Date.UTC(REFERENCE_YEAR, 0, 1 + weekdayIndex));
    const monthIndex = MONTHS.indexOf(token);
    if (monthIndex >= 0) return formatShortMonth(Date.UTC(REFERENCE_YEAR, monthIndex));
    if (token === 'PH') return t('hours.publicHoliday').toLowerCase();
    if (token === 'off' || token === 'closed') return t('hours.closed').toLowerCase();
    if (token.startsWith(';')) return '\n';
    return token.startsWith('"') ? token.slice(1, -1) : token;
  }
  return hours
    .replace(TOKEN_PATTERN, translateToken)
    .trim()
    .split('\n')
    .map(capitalizeText)
    .join('\n');
}
