import { listLocativeStems, listSpellingVariants } from '@guide/core/text';
import { createBoundedCache } from '../bounded-cache';
import { MATCH_COSTS } from './costs';
import { ROMAN_NUMERALS, STREET_TYPES } from './file/address-words';
import { listHomophones } from './homophones';

const CACHED_WORD_COUNT = 24;
const MIN_CORRECTED_LENGTH = { word: 3, prefix: 5 };
const PREFIX_COSTS = {
  unfinished: MATCH_COSTS.unfinishedWord,
  finished: MATCH_COSTS.shortenedWord,
  whole: Infinity,
  inflected: Infinity,
};

/** Each is also matched as it is typed. A later expansion is less likely than the first. */
const EXPANSIONS = new Map([
  ['u', ['utca', 'ut', 'utja']],
  ['ut', ['ut', 'utja']],
  ['ter', ['ter', 'tere']],
  ['ker', ['kerulet']],
  ['palyaudvar', ['palyaudvar', 'vasutallomas']],
  ['bp', ['budapest']],
  ['bpest', ['budapest']],
  ['street', ['utca', 'ut']],
  ['road', ['ut']],
  ['avenue', ['ut', 'sugarut']],
  ['square', ['ter', 'tere']],
  ['district', ['kerulet']],
]);
const LATER_EXPANSION_COST = 0.2;

/**
 * `unfinished` is still being typed, `finished` may be shortened, and `whole` is neither shortened nor
 * inflected. `inflected` may have a suffix, but no typing error.
 */
export type WordState = keyof typeof PREFIX_COSTS;

export interface WordMatches {
  /** The vocabulary's words that the typed word can stand for. */
  wordIds: number[];
  /** By word id. `Infinity` for every other word. */
  costs: Float32Array;
}

export function expandWord(text: string): string {
  return EXPANSIONS.get(text)?.[0] ?? text;
}

export function isStreetType(text: string): boolean {
  return STREET_TYPES.includes(expandWord(text));
}

export function isNumber(text: string): boolean {
  return text[0]! <= '9';
}

/** Lists the names whose adjective `text` can be, as szegedi, nyíregyházi and egri are. */
function listAdjectiveStems(text: string): string[] {
  if (text.length < 4 || !text.endsWith('i')) return [];
  const stem = text.slice(0, -1);
  return [
    stem,
    `${stem}a`,
    ...['e', 'o'].map((vowel) => stem.slice(0, -1) + vowel + stem.slice(-1)),
  ];
}

/** `words` is sorted. */
export function createWordLookup(words: readonly string[]) {
  // A keystroke changes only the last word of a query.
  const cache = createBoundedCache<string, WordMatches>(CACHED_WORD_COUNT);

  function findLowerBound(text: string): number {
    let low = 0;
    let high = words.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (words[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Returns -1 for an unknown word. */
  function findWordId(text: string): number {
    const wordId = findLowerBound(text);
    return words[wordId] === text ? wordId : -1;
  }

  function isKnownPrefix(text: string): boolean {
    return words[findLowerBound(text)]?.startsWith(text) ?? false;
  }

  function matchWord(text: string, state: WordState, isAttribute: boolean): WordMatches {
    const costs = new Float32Array(words.length).fill(Infinity);
    const wordIds: number[] = [];

    /** Gives `variant` the `cost`, and each longer word that it begins `prefixCost` more. */
    function addMatches(variant: string, cost: number, prefixCost = Infinity): void {
      for (let id = findLowerBound(variant); words[id]?.startsWith(variant); id++) {
        const wordCost = words[id] === variant ? cost : cost + prefixCost;
        if (wordCost === Infinity) return;
        if (costs[id] === Infinity) wordIds.push(id);
        if (wordCost < costs[id]!) costs[id] = wordCost;
      }
    }

    const isNumeral = isNumber(text) || (state !== 'unfinished' && ROMAN_NUMERALS.includes(text));
    addMatches(text, 0, isNumeral ? Infinity : PREFIX_COSTS[state]);
    EXPANSIONS.get(text)?.forEach((word, index) => addMatches(word, index * LATER_EXPANSION_COST));
    if (!isNumeral && state !== 'whole') {
      // "Kisba" more likely begins Kisbajcs than it inflects "kis".
      const prefixCost = state === 'unfinished' && isKnownPrefix(text) ? PREFIX_COSTS[state] : 0;
      for (const stem of listLocativeStems(text).concat(
        isAttribute ? listAdjectiveStems(text) : [],
      )) {
        addMatches(stem, MATCH_COSTS.suffix + prefixCost);
      }
    }
    if (!isNumeral && state !== 'inflected' && text.length >= MIN_CORRECTED_LENGTH.word) {
      const isPrefix = state === 'unfinished' && text.length >= MIN_CORRECTED_LENGTH.prefix;
      const prefixCost = isPrefix ? PREFIX_COSTS[state] : Infinity;
      for (const variant of listSpellingVariants(text)) {
        addMatches(variant, MATCH_COSTS.typingError, prefixCost);
      }
      // No user reviews the result for a `whole` word, and Kis utca is not Kiss utca.
      for (const variant of state === 'whole' ? [] : listHomophones(text, isKnownPrefix)) {
        addMatches(variant, MATCH_COSTS.homophone, prefixCost);
      }
    }
    return { costs, wordIds };
  }

  return {
    findWordId,
    /** With `isAttribute`, `text` can also be the adjective of a name. */
    matchWord: (text: string, state: WordState, isAttribute: boolean) =>
      cache.getOrCreate(`${state} ${isAttribute} ${text}`, () =>
        matchWord(text, state, isAttribute),
      ),
  };
}
