import { formatLocalDate } from '@guide/core/time';
import { useFormatter } from '../../hooks/use-formatter';
import { useRuntime } from '../../hooks/use-runtime';

/** Returns a function that formats a time, with its date unless that is today. */
export function useDeadlineFormat(): (timestampMs: number) => string {
  const { clock } = useRuntime().platform;
  const { formatShortDate, formatTime } = useFormatter();
  return (timestampMs) =>
    formatLocalDate(timestampMs) === formatLocalDate(clock.getTimeMs())
      ? formatTime(timestampMs)
      : `${formatShortDate(timestampMs)} ${formatTime(timestampMs)}`;
}
