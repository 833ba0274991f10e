import type { Formatter } from '@guide/core/format';
import { formatLocalDate } from '@guide/core/time';

/** Date formats that omit the day or the year when it equals that of `timeMs`. */
export function createCompactDateFormatter(formatter: Formatter, timeMs: number) {
  const { formatDate, formatShortDate, formatTime, formatWeekday } = formatter;
  const getYear = (timestampMs: number) => formatLocalDate(timestampMs).slice(0, 4);
  const isSameDay = (firstMs: number, secondMs: number) =>
    formatLocalDate(firstMs) === formatLocalDate(secondMs);

  const formatDay = (timestampMs: number) =>
    getYear(timestampMs) === getYear(timeMs)
      ? formatShortDate(timestampMs)
      : formatDate(timestampMs);
  const formatDayAndTime = (timestampMs: number) =>
    `${formatDay(timestampMs)} ${formatTime(timestampMs)}`;

  return {
    /** `15 Mar`, with the year unless it is the current one. */
    formatDay,
    /** `15 Mar 08:05` */
    formatDayAndTime,
    /** `08:05`, with the day unless it is today. */
    formatDeadline: (timestampMs: number) =>
      isSameDay(timestampMs, timeMs) ? formatTime(timestampMs) : formatDayAndTime(timestampMs),
    /**
     * `15 Mar (Monday) 08:00–12:00`, `15 Mar 08:00 – 17 Mar 12:00`. `dayName` replaces the date of a
     * period within one day.
     */
    formatPeriod: ({ startAt, endAt }: { startAt: string; endAt: string }, dayName?: string) => {
      const startMs = Date.parse(startAt);
      const endMs = Date.parse(endAt);
      const startDay = dayName ?? `${formatDay(startMs)} (${formatWeekday(startMs)})`;
      // An end at midnight includes the day before it, and states no time.
      const hasEndTime = isSameDay(endMs - 1, endMs);
      const isAllDay = !hasEndTime && !isSameDay(startMs - 1, startMs);
      if (!isSameDay(startMs, endMs - 1)) {
        return isAllDay
          ? `${formatDay(startMs)} – ${formatDay(endMs - 1)}`
          : `${formatDayAndTime(startMs)} – ${formatDayAndTime(endMs)}`;
      }
      if (isAllDay) return startDay;
      return `${startDay} ${formatTime(startMs)}${hasEndTime ? `–${formatTime(endMs)}` : ''}`;
    },
  };
}

export type CompactDateFormatter = ReturnType<typeof createCompactDateFormatter>;
