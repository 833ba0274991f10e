import { createSearchKey } from '@guide/core/text';

/** Words that name a category, a company's form or a kind of street, and so identify no place. */
const GENERIC_WORDS = new Set(
  [
    'a az es the kft bt zrt nyrt kkt rt ev sz szamu non stop nonstop',
    'u ut uti utja utca utcai ter teri tere korut koruti krt',
    'atm automata bank bankautomata bankjegyautomata bankomat',
    'nemzeti dohany dohanybolt trafik tobacco',
    'patika gyogyszertar fiokgyogyszertar pharmacy',
    'rendorseg rendorkapitanysag rendorors police',
    'benzinkut toltoallomas bolt uzlet shop',
    'pr parkolo parkoloja parkolohaz melygarazs garazs parking',
  ].flatMap((words) => words.split(' ')),
);
const MIN_MISSPELLED_WORD_LENGTH = 6;
const STREET_ADDRESS_PATTERN =
  /([a-z]+)\.? (?:utca|u|ut|utja|ter|tere|korut|krt|koz|sor)\b\.? ?(\d+)/;

/** `contained`: one name has every word of the other. `unknown`: one has no identifying word. */
export type NameRelation = 'same' | 'contained' | 'unknown' | 'different';

export interface PlaceIdentity {
  nameWords: string[];
  brandWords: string[];
  /** The last word of the street's name, and the house number. */
  addressKey?: string;
}

function listIdentifyingWords(text: string): string[] {
  const words = createSearchKey(text)
    .replace(/\bp ?\+ ?r\b|\be\. ?v\.|['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu);
  return words?.filter((word) => !GENERIC_WORDS.has(word)) ?? [];
}

export function getPlaceIdentity(place: {
  name: string;
  brand?: string | null;
  address: string;
}): PlaceIdentity {
  return {
    nameWords: listIdentifyingWords(place.name),
    brandWords: listIdentifyingWords(place.brand ?? ''),
    addressKey: STREET_ADDRESS_PATTERN.exec(createSearchKey(place.address))?.slice(1).join(' '),
  };
}

/** Allows one inserted, missing or replaced letter in a long word. */
function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const lengthDifference = longer.length - shorter.length;
  if (longer.length < MIN_MISSPELLED_WORD_LENGTH || lengthDifference > 1 || /\d/.test(longer))
    return false;
  let index = 0;
  while (shorter[index] === longer[index]) index++;
  return longer.slice(index + 1) === shorter.slice(index + 1 - lengthDifference);
}

function containsWords(words: string[], expectedWords: string[]): boolean {
  return expectedWords.every((expected) => words.some((word) => isSameWord(word, expected)));
}

function compareWords(first: string[], second: string[]): NameRelation {
  if (first.length === 0 || second.length === 0) return 'unknown';
  const containments = [containsWords(first, second), containsWords(second, first)];
  if (containments.every(Boolean) || first.join('') === second.join('')) return 'same';
  return containments.some(Boolean) ? 'contained' : 'different';
}

/** A brand stands in for a missing name. Two named branches of one brand are different places. */
export function compareNames(first: PlaceIdentity, second: PlaceIdentity): NameRelation {
  const getWords = ({ nameWords, brandWords }: PlaceIdentity) =>
    nameWords.length > 0 ? nameWords : brandWords;
  return compareWords(getWords(first), getWords(second));
}
