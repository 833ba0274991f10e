const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** No longer word is corrected, since the variants' total size is quadratic in its length. */
const MAX_CORRECTED_LENGTH = 30;

const ABBREVIATIONS = new Map([
  ['krt', 'korut'],
  ['ltp', 'lakotelep'],
  ['rkp', 'rakpart'],
  ['sgt', 'sugarut'],
  ['stny', 'setany'],
  ['szt', 'szent'],
]);

/** The Hungarian suffixes for "in", "at" and "to", without accents. */
const LOCATIVE_SUFFIXES = 'n en on ett ott ban ben ba be ra re nal nel hoz hez ig'.split(' ');

/** Lists what the search key `word` can be without a suffix of place: "szeged" for "szegeden". */
export function listLocativeStems(word: string): string[] {
  return LOCATIVE_SUFFIXES.filter(
    (suffix) => word.length >= Math.max(4, suffix.length + 2) && word.endsWith(suffix),
  ).map((suffix) => word.slice(0, -suffix.length));
}

/** Returns the word that the search key `word` abbreviates in an address, or else `word`. */
export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/**
 * Lists what the search key `word` becomes when one letter is inserted, deleted or replaced, or two
 * neighbours are transposed. The list has duplicates, and can include `word`.
 */
export function listSpellingVariants(word: string): string[] {
  const variants: string[] = [];
  if (word.length > MAX_CORRECTED_LENGTH) return variants;
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    if (tail) variants.push(head + rest);
    if (rest) variants.push(head + rest[0] + tail[0] + rest.slice(1));
    for (const letter of LETTERS) {
      variants.push(head + letter + tail);
      if (tail) variants.push(head + letter + rest);
    }
  }
  return variants;
}
