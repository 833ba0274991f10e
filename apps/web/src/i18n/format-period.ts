import type { Formatter } from '@guide/core/format';

/** States the date once if both timestamps are on the same day. */
export function formatPeriod(
  { formatDate, formatDateTime, formatTime }: Formatter,
  startAt: string,
  endAt: string | null | undefined,
): string {
  const startMs = Date.parse(startAt);
  if (!endAt) return `${formatDateTime(startMs)} –`;
  const endMs = Date.parse(endAt);
  const formatEnd = formatDate(startMs) === formatDate(endMs) ? formatTime : formatDateTime;
  return `${formatDateTime(startMs)} – ${formatEnd(endMs)}`;
}
