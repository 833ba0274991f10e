import { createSearchKey } from '@guide/core/text';
import { MATCH_COSTS } from './costs';
import { WORD_KINDS, type AddressTables } from './file/address-tables';
import { ROMAN_NUMERALS, splitAddressWords, STREET_TYPES } from './file/address-words';
import {
  createWordLookup,
  expandWord,
  isNumber,
  isStreetType,
  type WordMatches,
  type WordState,
} from './word-lookup';

const MAX_TEXT_LENGTH = 200;
/** A set of terms is a bit mask of 16 bits, in which bit `index` stands for `terms[index]`. */
const MAX_TERM_COUNT = 15;
const MAX_READING_COUNT = 3;
const MIN_SPLIT_LENGTH = 5;
const POSTCODE_PATTERN = /^[1-9]\d{3}$/;
const STREET_TYPE_FORM_PATTERN = new RegExp(
  `^(u|${STREET_TYPES.join('|')})(i|[eo]?n|ban?|r[ae])?$`,
);
/** "Keleti pu" is not a street of Püspökladány. */
const STATION_PATTERN = / pu(?=$|[\s.,])/i;
const FINISHED_TEXT_PATTERN = /[\s.,]$/;
/** The parts of a postal address that the index lacks, and words such as "centre" and "near". */
const MINOR_WORDS = new Set(
  'em emelet ajto fsz fszt foldszint lph lepcsohaz ep epulet sz szam kerulet h hu magyarorszag hungary belvaros belvarosaban centrum kozpont kozpontjaban kornyeken kozeleben mellett'.split(
    ' ',
  ),
);
const ARTICLES = ['a', 'az'];

interface QueryTerm extends WordMatches {
  text: string;
  /** The cost of a result that does not account for this term. `Infinity` excludes the result. */
  unmatchedCost: number;
  /** A given name or an initial, which may follow a surname that the map has without it. */
  isGivenName: boolean;
  isArticle: boolean;
  isStreetType: boolean;
  isHouseNumber: boolean;
  /** The localities that have this term as a postcode. */
  postcodeLocalityIds: number[];
}

/** One way to read a typed text. */
export interface AddressQuery {
  terms: QueryTerm[];
  /** The cost of the spacing that this reading corrects. */
  baseCost: number;
  /** The terms that can stand for a street type. */
  streetTypeMask: number;
  /** Whether a locality matches by its everyday names too. */
  allowsAliases: boolean;
}

/** Reads the number in "11. kerület" and "Budapest 11" as the district "XI". */
function convertDistrictNumber(word: string, index: number, words: string[]): string {
  const nextWord = expandWord(words[index + 1] ?? '');
  const isDistrict =
    (nextWord.length >= 3 && 'keruletben'.startsWith(nextWord)) ||
    (index === 1 && expandWord(words[0]!) === 'budapest' && !isStreetType(nextWord));
  return (isDistrict && ROMAN_NUMERALS[Number(word) - 1]) || word;
}

/** "Szegedi patika" is in Szeged, unlike "Szegedi út" and "Tesco Szegedi". */
function isAttribute(word: string, nextWord = ''): boolean {
  return (
    word.endsWith('i') &&
    !STREET_TYPE_FORM_PATTERN.test(nextWord) &&
    !STREET_TYPES.some((type) => type.startsWith(expandWord(nextWord)))
  );
}

function getUnmatchedCost(text: string, isKnownPostcode: boolean): number {
  if (isKnownPostcode || ROMAN_NUMERALS.includes(text)) return MATCH_COSTS.wrongDistrict;
  if (isNumber(text) || MINOR_WORDS.has(expandWord(text))) return MATCH_COSTS.minorWord;
  if (isStreetType(text)) return MATCH_COSTS.wrongStreetType;
  // A word this short is not corrected.
  return text.length <= 2 ? MATCH_COSTS.typingError : Infinity;
}

export function createQueryParser(tables: AddressTables) {
  const { postcodes, postcodeLocalities, wordKinds } = tables;
  const { findWordId, matchWord } = createWordLookup(tables.words);
  const streetTypeIds = STREET_TYPES.map(findWordId).filter((wordId) => wordId >= 0);
  const isKnownWord = (word: string) => findWordId(expandWord(word)) >= 0;

  function listPostcodeLocalities(postcode: number): number[] {
    const localityIds: number[] = [];
    for (let row = -1; (row = postcodes.indexOf(postcode, row + 1)) >= 0;) {
      localityIds.push(postcodeLocalities[row]!);
    }
    return localityIds;
  }

  function createTerm(text: string, state: WordState, nextWord?: string): QueryTerm {
    const isPostcode = POSTCODE_PATTERN.test(text);
    const postcodeLocalityIds = isPostcode ? listPostcodeLocalities(Number(text)) : [];
    return {
      ...matchWord(text, state, isAttribute(text, nextWord)),
      text,
      unmatchedCost: getUnmatchedCost(text, postcodeLocalityIds.length > 0),
      isGivenName:
        (text.length === 1 && !isStreetType(text)) ||
        wordKinds[findWordId(text)] === WORD_KINDS.givenName,
      isArticle: state !== 'unfinished' && ARTICLES.includes(text),
      isStreetType: isStreetType(text),
      isHouseNumber: isNumber(text) && !isPostcode,
      postcodeLocalityIds,
    };
  }

  /** Lists the readings of `words` with two words joined or an unknown word split. */
  function listRespacings(words: string[]): string[][] {
    const respacings: string[][] = [];
    for (const [index, word] of words.entries()) {
      const replaceWords = (count: number, ...replacements: string[]) =>
        respacings.push([...words.slice(0, index), ...replacements, ...words.slice(index + count)]);
      if (isNumber(word)) continue;
      const nextWord = words[index + 1];
      if (nextWord && isKnownWord(word + nextWord)) replaceWords(2, word + nextWord);
      if (word.length < MIN_SPLIT_LENGTH || isKnownWord(word)) continue;
      for (let length = word.length - 1; length >= 2; length--) {
        const parts = [word.slice(0, length), word.slice(length)];
        if (parts.every(isKnownWord)) replaceWords(1, ...parts);
      }
    }
    return respacings;
  }

  /** Returns the readings of `text`. With `isComplete`, no word matches as a prefix. */
  function parseQueries(text: string, isComplete: boolean): AddressQuery[] {
    if (text.length > MAX_TEXT_LENGTH) return [];
    const typedWords = splitAddressWords(text.replace(STATION_PATTERN, ' pályaudvar')).map(
      convertDistrictNumber,
    );
    const earlierState = isComplete ? 'whole' : 'finished';
    const lastState = isComplete || FINISHED_TEXT_PATTERN.test(text) ? earlierState : 'unfinished';
    return [typedWords, ...listRespacings(typedWords)]
      .slice(0, MAX_READING_COUNT)
      .filter((words) => words.length <= MAX_TERM_COUNT)
      .map((words) => {
        const terms = words.map((word, index) =>
          createTerm(word, index === words.length - 1 ? lastState : earlierState, words[index + 1]),
        );
        return {
          terms,
          baseCost: words === typedWords ? 0 : MATCH_COSTS.spacingError,
          streetTypeMask: createTermMask(terms, ({ costs }) =>
            streetTypeIds.some((wordId) => costs[wordId] !== Infinity),
          ),
          allowsAliases: !isComplete,
        };
      });
  }

  /**
   * Reads `tokens` as a subject and a locality, with a term for each. Returns `undefined` for one token,
   * or for a street.
   */
  function parseLocatedQuery(tokens: string[]): AddressQuery | undefined {
    if (tokens.length < 2 || tokens.length > MAX_TERM_COUNT) return undefined;
    const words = tokens.map(createSearchKey).map(convertDistrictNumber);
    if (words.some((word) => STREET_TYPE_FORM_PATTERN.test(word))) return undefined;
    const terms = words.map((word, index) => createTerm(word, 'inflected', words[index + 1]));
    return { terms, baseCost: 0, streetTypeMask: 0, allowsAliases: true };
  }

  return { parseQueries, parseLocatedQuery };
}

export function createTermMask(
  terms: QueryTerm[],
  predicate: (term: QueryTerm) => boolean,
): number {
  return terms.reduce((mask, term, index) => (predicate(term) ? mask | (1 << index) : mask), 0);
}
