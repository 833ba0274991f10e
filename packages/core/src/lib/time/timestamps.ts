import { z } from 'zod';

export const HUNGARY_TIME_ZONE = 'Europe/Budapest';

/** An ISO 8601 instant. Offsets are accepted, so compare timestamps with `Date.parse`. */
export const timestampSchema = z.iso.datetime({ offset: true });

export function formatTimestamp(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}

/** Returns YYYY-MM-DD from the UTC fields of `timeMs`. */
export function formatUtcDate(timeMs: number): string {
  return formatTimestamp(timeMs).slice(0, 10);
}

/** Returns HH:MM from the UTC fields of `timeMs`. */
export function formatUtcTime(timeMs: number): string {
  return formatTimestamp(timeMs).slice(11, 16);
}
