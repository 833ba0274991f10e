import OpeningHoursParser, { type nominatim_object } from 'opening_hours';
import { getOpeningHours, type CompiledHours, type OpeningHours } from '../compiled-hours';
import { translateHungarianHours } from './hungarian-hours';
import { parseRules } from './parse-rules';

const MAX_TEXT_LENGTH = 1000;
// The library rejects `PH` without a country.
const LOCATION = { address: { country_code: 'hu', state: '' } } as nominatim_object;

/** Without one of these, as in "Mo-Fr", the syntax would mean whole days. */
const STATED_HOURS_PATTERN = /\d:\d\d|24\/7|^(closed|off)$/;
const COMMENT_PATTERN = /"[^"]*"/g;
const COVERS_HOLIDAYS_PATTERN = /\bPH\b|24\/7|^(Mo-Su +)?00:00-24:00/i;

/**
 * Compiles the hours of a place in Hungary, in OpenStreetMap's `opening_hours` syntax or in
 * Hungarian. Returns `undefined` for text that can only be shown as it is written.
 */
export function compileOpeningHours(text = ''): CompiledHours | undefined {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return undefined;
  const syntaxText = translateHungarianHours(text.trim());
  if (syntaxText === undefined) return undefined;
  // The library logs an error for the school holidays of a year that it does not list.
  if (/\bSH\b/.test(syntaxText.replace(COMMENT_PATTERN, ''))) return undefined;
  try {
    // The library validates the text, and rewrites its many tolerated spellings into one.
    const canonicalText = new OpeningHoursParser(syntaxText, LOCATION).prettifyValue();
    if (!STATED_HOURS_PATTERN.test(canonicalText.replace(COMMENT_PATTERN, ''))) return undefined;
    return {
      rules: parseRules(canonicalText),
      coversHolidays: COVERS_HOLIDAYS_PATTERN.test(syntaxText) || undefined,
    };
  } catch {
    return undefined;
  }
}

/** Compiles `text` for immediate use. Returns `null` where `compileOpeningHours` has no result. */
export function parseOpeningHours(text: string): OpeningHours | null {
  return getOpeningHours({ compiledHours: compileOpeningHours(text) });
}
