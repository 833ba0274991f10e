import { findKeywordCategories } from './search-words';

/** The map names a station without its type, as in "Budapest-Keleti". */
const STATION_WORDS = new Set(['palyaudvar', 'pu', 'vasutallomas']);
/** The adjective of a settlement, as in "siófoki". A shorter stem is the prefix of too many words. */
const ADJECTIVE_PATTERN = /^([a-z]{4,})i$/;

const isKeyword = (word: string) => findKeywordCategories(word).length > 0;

/**
 * Returns a broader query for `words` that match nothing together: "keleti" for "keleti pályaudvar",
 * and "siófok patika" for "siófoki patika". Returns `null` if there is none.
 */
export function generalizeWords(words: readonly string[]): string[] | null {
  const [name, type] = words.slice(-2);
  if (name === undefined || type === undefined) return null;
  if (STATION_WORDS.has(type)) return words.slice(0, -1);
  const stem = ADJECTIVE_PATTERN.exec(name)?.[1];
  return stem && isKeyword(type) && !isKeyword(name) ? [...words.slice(0, -2), stem, type] : null;
}
