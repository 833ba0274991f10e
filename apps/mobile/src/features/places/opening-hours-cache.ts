import { parseOpeningHours, type OpeningHours } from '@guide/core/opening-hours';
import type { Place } from '@guide/core/places';

/** More than the distinct values in Budapest, so that one "open now" scan never evicts its own. */
const MAX_ENTRY_COUNT = 4000;
const hoursByText = new Map<string, OpeningHours | null>();

/** Parsing takes far longer than evaluating, and many places share a value. */
export function getOpeningHours({ hours: text }: Place): OpeningHours | null {
  if (!text) return null;
  let hours = hoursByText.get(text);
  if (hours === undefined) {
    if (hoursByText.size >= MAX_ENTRY_COUNT) hoursByText.clear();
    hours = parseOpeningHours(text);
    hoursByText.set(text, hours);
  }
  return hours;
}
