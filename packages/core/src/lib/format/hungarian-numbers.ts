/** The suffix follows the last spoken word: by the units digit, else by the tens digit. */
const UNIT_SUFFIXES = ['', 'es', 'es', 'as', 'es', 'ös', 'os', 'es', 'as', 'es'];
const TENS_SUFFIXES = ['', 'es', 'as', 'as', 'es', 'es', 'as', 'es', 'as', 'es'];
/**
 * A vowel, a letter whose name starts with one, the ordinal V. (ötödik), or a number that starts
 * with egy, öt or ezer. The ordinals II., III., IV. and IX. start with a consonant.
 */
const VOWEL_SOUND_PATTERN = /^(?!i[ivx]+\.)([aáeéiíoóöőuúüű]|[flmnrsx]\d|v\.|5|1(\d{3})?(?!\d))/i;

/** The article follows the pronunciation of `text`: `az M7-es`, `az 1-es`, `a 10-es`. */
export function getHungarianArticle(text: string): 'a' | 'az' {
  return VOWEL_SOUND_PATTERN.test(text) ? 'az' : 'a';
}

/** The suffix that turns an integer below one million into an adjective: `ös` for `65-ös`. */
export function getHungarianNumberSuffix(value: number): string {
  if (value === 0) return 's';
  return (
    UNIT_SUFFIXES[value % 10] ||
    TENS_SUFFIXES[(value % 100) / 10] ||
    (value % 1000 === 0 ? 'es' : 'as')
  );
}
