import { DAY_MS, HOUR_MS } from './durations';
import { formatUtcDate, HUNGARY_TIME_ZONE } from './timestamps';

const MAX_CACHED_OFFSET_COUNT = 10_000;

// Time zone libraries read the `timeZoneName` part, which is incorrect in Hermes on iOS. Numeric
// fields are correct on every engine.
const numericFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: HUNGARY_TIME_ZONE,
  hour: 'numeric',
  hour12: false,
});
const offsetMsByHourIndex = new Map<number, number>();

/** Hungary's offsets are whole positive hours, and they change on the hour. */
function getUtcOffsetMs(timestampMs: number): number {
  const hourIndex = Math.floor(timestampMs / HOUR_MS);
  let offsetMs = offsetMsByHourIndex.get(hourIndex);
  if (offsetMs === undefined) {
    const date = new Date(timestampMs);
    const localHour = Number.parseInt(numericFormat.format(date), 10);
    offsetMs = ((localHour - date.getUTCHours() + 24) % 24) * HOUR_MS;
    if (offsetMsByHourIndex.size >= MAX_CACHED_OFFSET_COUNT) offsetMsByHourIndex.clear();
    offsetMsByHourIndex.set(hourIndex, offsetMs);
  }
  return offsetMs;
}

/**
 * Converts an instant to local time: a value whose UTC fields are the date and time in
 * Europe/Budapest, independent of the device's time zone. Every local day is `DAY_MS` long.
 */
export function toLocalTimeMs(timestampMs: number): number {
  return timestampMs + getUtcOffsetMs(timestampMs);
}

/** Returns the midnight before `localTimeMs`, also in local time. */
export function getDayStartMs(localTimeMs: number): number {
  return Math.floor(localTimeMs / DAY_MS) * DAY_MS;
}

/** Returns the date in Hungary as YYYY-MM-DD. */
export function formatLocalDate(timestampMs: number): string {
  return formatUtcDate(toLocalTimeMs(timestampMs));
}

/**
 * The inverse of `toLocalTimeMs`. A time that occurs twice in autumn resolves to the earlier
 * instant, and a time that is skipped in spring moves forward by an hour.
 */
export function fromLocalTimeMs(localTimeMs: number): number {
  const withEarlierOffsetMs = localTimeMs - getUtcOffsetMs(localTimeMs - DAY_MS);
  const withLaterOffsetMs = localTimeMs - getUtcOffsetMs(localTimeMs + DAY_MS);
  return (
    [withEarlierOffsetMs, withLaterOffsetMs].find(
      (timestampMs) => toLocalTimeMs(timestampMs) === localTimeMs,
    ) ?? withEarlierOffsetMs
  );
}
