import { DAY_MS, toLocalTimeMs } from '@guide/core/time';
import { useFormatter } from '../../hooks/use-formatter';
import { useRuntime } from '../../hooks/use-runtime';

function getDayIndex(timestampMs: number): number {
  return Math.floor(toLocalTimeMs(timestampMs) / DAY_MS);
}

/** Returns a function that formats a time, with its date unless that is today. */
export function useDeadlineFormat(): (timestampMs: number) => string {
  const { clock } = useRuntime().platform;
  const { formatShortDate, formatTime } = useFormatter();
  return (timestampMs) =>
    getDayIndex(timestampMs) === getDayIndex(clock.getTimeMs())
      ? formatTime(timestampMs)
      : `${formatShortDate(timestampMs)} ${formatTime(timestampMs)}`;
}
