import type { Formatter } from '@guide/core/format';
import type { EventItem } from '@guide/core/places';
import { capitalizeText } from '@guide/core/text';
import { DAY_MS, toLocalTimeMs } from '@guide/core/time';
import type { TFunction } from 'i18next';
import { createCompactDateFormatter } from '../../i18n/compact-date-formatter';

type Period = Pick<EventItem, 'startAt' | 'endAt'>;

const RELATIVE_DAYS = ['today', 'tomorrow'] as const;
const getDayIndex = (timestampMs: number) => Math.floor(toLocalTimeMs(timestampMs) / DAY_MS);

/** Formats the dates of events and promotions relative to `timeMs`. */
export function createEventDateFormatter(
  formatter: Formatter,
  t: TFunction<'places'>,
  timeMs: number,
) {
  const { formatDay, formatPeriod } = createCompactDateFormatter(formatter, timeMs);

  function findDayName(timestampMs: number): string | undefined {
    const day = RELATIVE_DAYS[getDayIndex(timestampMs) - getDayIndex(timeMs)];
    return day && t(`dates.${day}`);
  }

  /** `endMs` is exclusive. */
  function formatLastDay(endMs: number): string {
    return t('dates.lastDay', { date: findDayName(endMs - 1) ?? formatDay(endMs - 1) });
  }

  /** With `omitsDate`, a later day is named by its weekday only. */
  function formatEventPeriod(period: Period, { omitsDate = false } = {}): string {
    const startMs = Date.parse(period.startAt);
    const dayName =
      findDayName(startMs) ?? (omitsDate ? formatter.formatWeekday(startMs) : undefined);
    return formatPeriod(period, dayName && capitalizeText(dayName));
  }

  /** Omits the start of an event that began on an earlier day and outlasts today. */
  function summarizeEventPeriod(period: Period, options?: { omitsDate: boolean }): string {
    const endMs = Date.parse(period.endAt);
    const todayIndex = getDayIndex(timeMs);
    return getDayIndex(Date.parse(period.startAt)) < todayIndex &&
      getDayIndex(endMs - 1) > todayIndex
      ? formatLastDay(endMs)
      : formatEventPeriod(period, options);
  }

  return { formatLastDay, formatEventPeriod, summarizeEventPeriod };
}
