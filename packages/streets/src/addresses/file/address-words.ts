import { createSearchKey, expandAbbreviation } from '@guide/core/text';

/** A number with its range or letter, such as "2-4", "24/A" or "24 a", or a run of letters. */
const WORD_PATTERN =
  /\d+(?:[-/]\d+)?(?:\.? ?\/ ?[a-z]\b|[a-t]\b| [a-f]\b)?|[a-z\u00c0-\u1fff\u2070-\ud7ff]+/g;
const LETTER_SEPARATOR_PATTERN = /[ ./]+(?=[a-z]$)/;

/** The last words that thousands of names share. Such a word narrows a search but starts none. */
export const STREET_TYPES = [
  'utca',
  'ut',
  'utja',
  'koz',
  'ter',
  'tere',
  'korut',
  'sugarut',
  'dulo',
  'sor',
  'fasor',
  'setany',
];

/** The numbers of Budapest's districts: the numeral of `number` has the index `number - 1`. */
export const ROMAN_NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii'.split(
    ' ',
  );

/** Returns the words of a name or query in order, without case, accents and abbreviations. */
export function splitAddressWords(text: string): string[] {
  const words = createSearchKey(text).replace(/–/g, '-').match(WORD_PATTERN) ?? [];
  return words.map((word) => expandAbbreviation(word.replace(LETTER_SEPARATOR_PATTERN, '')));
}
