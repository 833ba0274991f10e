import { PLACE_CATEGORIES, type Place, type PlaceCategory } from '@guide/core/places';
import { createSearchKey } from '@guide/core/text';

/** Initials such as "K & H" and "P+R" are one word: each letter alone would match almost anything. */
const INITIALS_PATTERN = /\b([a-z]) ?[&+] ?([a-z])\b/g;
/** Excludes white space, and the punctuation and symbols of ASCII, Latin-1 and General Punctuation. */
const WORD_PATTERN = /\b[a-z]&[a-z]\b|[a-z0-9\u00c0-\u1fff\u2070-\ud7ff]+/g;
const APOSTROPHE_PATTERN = /['’]/g;

const ABBREVIATIONS = new Map([
  ['krt', 'korut'],
  ['rkp', 'rakpart'],
  ['sgt', 'sugarut'],
  ['szt', 'szent'],
]);

/**
 * A query can be in either language, independent of the app's. A keyword also matches by its
 * prefix.
 */
const CATEGORY_KEYWORDS: Record<PlaceCategory, string> = {
  atm: 'atm atms bankautomatak penzautomatak keszpenz cash cashpoint machine',
  tobacco: 'nemzeti dohanyboltok trafik tobacconist shop',
  pharmacy: 'gyogyszertarak patikak pharmacy pharmacies chemist',
  police: 'rendorsegek rendorkapitanysag rendorors police station',
  shop: 'uzletek boltok shops stores',
  carpark:
    'parkolok parkolas parkolohazak melygarazsok garazsok car carparks parks parking garages',
  fuel: 'benzinkutak toltoallomasok uzemanyag tankolas kut fuel petrol gas filling stations',
  attraction: 'latnivalok nevezetessegek attractions sights',
  cycling: 'kerekparos bicikli bringa cycling bicycle bike',
};
/** A shorter word, such as "par", is more likely the prefix of a name. */
const MIN_KEYWORD_PREFIX_LENGTH = 4;

/** Returns the distinct words of `text`, without case and accents. "Joe's" is the word "joes". */
export function getSearchWords(text: string): string[] {
  const words = createSearchKey(text)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(INITIALS_PATTERN, '$1&$2')
    .match(WORD_PATTERN);
  return [...new Set(words?.map((word) => ABBREVIATIONS.get(word) ?? word))];
}

/** Returns the words that find `place`. "kh" finds "K&H", and "occitane" finds "L'Occitane". */
export function getIndexWords({ name, brand, address, searchTerms, carPark }: Place): string[] {
  const nameParts = name.replace(APOSTROPHE_PATTERN, ' ');
  const texts = [name, nameParts, brand, address, searchTerms, carPark?.isParkAndRide ? 'P+R' : ''];
  const words = getSearchWords(texts.join(', '));
  return [...new Set([...words, ...words.map((word) => word.replace('&', ''))])];
}

/** Returns the categories that the search word names, such as the pharmacies for "patika". */
export function findKeywordCategories(word: string): PlaceCategory[] {
  const pattern = word.length < MIN_KEYWORD_PREFIX_LENGTH ? ` ${word} ` : ` ${word}`;
  return PLACE_CATEGORIES.filter((category) =>
    ` ${CATEGORY_KEYWORDS[category]} `.includes(pattern),
  );
}
