import { isAlwaysOpen } from '@guide/core/compiled-hours';
import { PLACE_CATEGORIES, type Place, type PlaceCategory } from '@guide/core/places';
import { createSearchKey, expandAbbreviation, listSpellingVariants } from '@guide/core/text';

/** Initials such as "K & H" and "P+R" are one word: each letter alone would match almost anything. */
const INITIALS_PATTERN = /\b([a-z]) ?[&+] ?([a-z])\b/g;
/** Excludes white space, and the punctuation and symbols of ASCII, Latin-1 and General Punctuation. */
const WORD_PATTERN = /\b[a-z]&[a-z]\b|[a-z0-9\u00c0-\u1fff\u2070-\ud7ff]+/g;
const APOSTROPHE_PATTERN = /['’]/g;

/** The index word of a place that never closes, for any of the phrases of `NONSTOP_PATTERN`. */
export const NONSTOP_WORD = 'nonstop';
const NONSTOP_PATTERN =
  /\b(non[ -]stop|00? ?[-–] ?24|24\/7|24[ -]?(h|hours?|oras)|ejjel[ -]?nappali?)\b/g;
const OPEN_NOW_PATTERN = /\b(open( now)?|(most )?nyitva( tarto| levo)?|nyitott|ugyeletes)\b/g;
const NEARBY_PATTERN =
  /\b(near me|nearby|nearest|legkozelebbi|kozeli|kozel(em|e)?ben|kornyeken|mellett)\b|(^| )az?(?= \S)/g;
/** As in "Váci úti" and "Deák téren". */
const INFLECTED_STREET_PATTERN = / (utca|ut|korut|ter)(i|[eo]?n|ban?|r[ae]|n[ae]l)\b/g;
/** People call Széchenyi Gyógyfürdő "Széchenyi fürdő". */
const COMPOUND_PATTERN = /(fürdő|múzeum|templom|színház|kastély|csarnok|állatkert)/g;

/** Precedes a second index entry for each word of the name or brand. No typed word contains it. */
export const NAME_WORD_MARKER = '#';

/**
 * A query can be in either language, independent of the app's. A keyword also matches by its
 * prefix.
 */
const CATEGORY_KEYWORDS: Record<PlaceCategory, string> = {
  atm: 'atm atms bankautomatak penzautomatak keszpenz cash cashpoint machine',
  tobacco: 'nemzeti dohanyboltok trafik cigi cigaretta tobacconist shop',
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
const KEYWORD_FORMS = new Set(
  Object.values(CATEGORY_KEYWORDS)
    .flatMap((keywords) => keywords.split(' '))
    .flatMap((keyword) => [keyword, keyword.replace(/[ks]$/, ''), keyword.replace(/[aeo]k$/, '')])
    .filter((form) => form.length > MIN_KEYWORD_PREFIX_LENGTH),
);

/** Returns the distinct words of `text`, without case and accents. "Joe's" is the word "joes". */
export function getSearchWords(text: string): string[] {
  const words = createSearchKey(text)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(INITIALS_PATTERN, '$1&$2')
    .match(WORD_PATTERN);
  return [...new Set(words?.map(expandAbbreviation))];
}

/** Separates what to find from phrases such as "open now" and "near me". */
export function parseSearchText(text: string): { words: string[]; isOpenNow: boolean } {
  const key = createSearchKey(text)
    .replace(NONSTOP_PATTERN, NONSTOP_WORD)
    .replace(NEARBY_PATTERN, '')
    .replace(INFLECTED_STREET_PATTERN, ' $1');
  const subject = key.replace(OPEN_NOW_PATTERN, '');
  return { words: getSearchWords(subject), isOpenNow: subject !== key };
}

/** "kh" finds "K&H". */
function listWordForms(texts: (string | undefined)[]): string[] {
  const words = getSearchWords(texts.join(', '));
  return [...new Set([...words, ...words.map((word) => word.replace('&', ''))])];
}

/** Returns the words by which people know `place`. "occitane" finds "L'Occitane". */
export function getNameWords({ name, brand, carPark }: Place): string[] {
  const nameParts = name.replace(APOSTROPHE_PATTERN, ' ');
  const compoundHeads = name.match(COMPOUND_PATTERN) ?? [];
  return listWordForms([
    name,
    nameParts,
    ...compoundHeads,
    brand,
    carPark?.isParkAndRide ? 'P+R' : '',
  ]);
}

export function getIndexWords(place: Place): string[] {
  const nameWords = getNameWords(place);
  const isNonstop = place.compiledHours
    ? isAlwaysOpen(place.compiledHours)
    : createSearchKey(place.name).search(NONSTOP_PATTERN) >= 0;
  const otherWords = listWordForms([
    place.address,
    place.searchTerms,
    isNonstop ? NONSTOP_WORD : '',
  ]);
  return [
    ...new Set([...nameWords, ...otherWords]),
    ...nameWords.map((word) => NAME_WORD_MARKER + word),
  ];
}

/** Returns the categories that the search word names, such as the pharmacies for "patika". */
export function findKeywordCategories(word: string): PlaceCategory[] {
  // Among `CATEGORY_KEYWORDS`, it would also match by the prefix "autó".
  if (word === 'automata') return ['atm'];
  const pattern = word.length < MIN_KEYWORD_PREFIX_LENGTH ? ` ${word} ` : ` ${word}`;
  return PLACE_CATEGORIES.filter((category) =>
    ` ${CATEGORY_KEYWORDS[category]} `.includes(pattern),
  );
}

/** Returns the category keyword that is one typing error away from `word`, apart from a plural ending. */
export function findSimilarKeyword(word: string): string | undefined {
  return listSpellingVariants(word).find((variant) => KEYWORD_FORMS.has(variant));
}
