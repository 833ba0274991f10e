import { createSearchKey } from '@guide/core/text';

/** White space, and the punctuation and symbols of ASCII, Latin-1 and General Punctuation. */
const SEPARATOR_PATTERN = /[^a-z0-9\u00c0-\u1fff\u2070-\ud7ff]+/;

/** Returns the distinct words of `text`, without case and accents. "Joe's" is the word "joes". */
export function getSearchWords(text: string): string[] {
  const words = createSearchKey(text).replace(/['’]/g, '').split(SEPARATOR_PATTERN);
  return [...new Set(words)].filter((word) => word !== '');
}
