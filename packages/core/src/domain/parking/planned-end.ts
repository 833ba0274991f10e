import {
  DAY_MS,
  fromLocalTimeMs,
  getDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toLocalTimeMs,
} from '../../lib/time';

/** A numeric keypad has no colon, so the separator is optional. */
const CLOCK_TIME_PATTERN = /^([01]?\d|2[0-3])[:.,\s]?([0-5]\d)$/;
/** A time that passed this recently is a mistake, and does not mean tomorrow. */
const RECENT_PAST_MS = HOUR_MS;

/**
 * Returns the first instant after `timeMs` whose time in Europe/Budapest is `text`, or `null` if `text`
 * is invalid or has just passed.
 */
export function parseEndTimeMs(text: string, timeMs: number): number | null {
  const match = CLOCK_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const dayMs = getDayStartMs(toLocalTimeMs(timeMs));
  const localTimeMs = dayMs + Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS;
  const endMs = [-DAY_MS, 0, DAY_MS]
    .map((offsetMs) => fromLocalTimeMs(localTimeMs + offsetMs))
    .find((candidateMs) => candidateMs > timeMs - RECENT_PAST_MS);
  return endMs !== undefined && endMs > timeMs ? endMs : null;
}
