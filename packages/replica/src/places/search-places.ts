import { getOpeningHours } from '@guide/core/compiled-hours';
import type { SqlExecutor } from '../sqlite/database';
import { correctLongKeyword, correctSpelling } from './correct-spelling';
import { findPlaces, type PlaceQuery, type PlaceResult } from './find-places';
import { getSearchWords, NONSTOP_WORD, parseSearchText } from './search-words';

/** Up to this distance, a place that is known to be open is worth more than a nearer one that may be. */
const NEARBY_METERS = 10_000;

export interface PlaceSearchQuery extends PlaceQuery {
  timeMs: number;
  /** Omits the places that are known to be closed at `timeMs`, as "open" in `searchText` does. */
  isOpenNow?: boolean;
  /** Lists the places that match by name or category before those that match by address. */
  prefersNames?: boolean;
}

export interface PlaceSearchResult extends PlaceResult {
  /** Set when the search asks for open or nonstop places. */
  hoursGroup?: 'open' | 'unknown';
}

export interface PlaceSearchResponse {
  results: PlaceSearchResult[];
  /** The words that the results match. */
  words: string[];
  /** Whether one of `words` replaces a mistyped one. */
  isCorrected: boolean;
}

function omitListed(results: PlaceResult[], listedResults: PlaceResult[]): PlaceResult[] {
  const listedIds = new Set(listedResults.map(({ place }) => place.id));
  return results.filter(({ place }) => !listedIds.has(place.id));
}

async function findByNameFirst(executor: SqlExecutor, query: PlaceQuery): Promise<PlaceResult[]> {
  const nameResults = await findPlaces(executor, { ...query, isNameSearch: true });
  if (nameResults.length === query.limit) return nameResults;
  const otherResults = omitListed(await findPlaces(executor, query), nameResults);
  return [...nameResults, ...otherResults].slice(0, query.limit);
}

/**
 * Outside the capital few places have hours, so the nearest one that is known to be open can be an
 * hour away. The order is: open nearby, unknown nearby, open further away, unknown further away.
 */
async function findByHours(
  executor: SqlExecutor,
  query: PlaceSearchQuery,
  words: string[],
): Promise<PlaceSearchResult[]> {
  const findInState = (state: 'open' | 'unknown', stateWords: string[], hasHours?: boolean) =>
    findPlaces(executor, {
      ...query,
      searchText: stateWords.join(' '),
      flags: { ...query.flags, hasHours },
      predicate: (place) =>
        (query.predicate?.(place) ?? true) &&
        (getOpeningHours(place)?.getState(query.timeMs) ?? 'unknown') === state,
    });

  const otherWords = words.filter((word) => word !== NONSTOP_WORD);
  const isNonstop = otherWords.length < words.length;
  const openResults = await (isNonstop
    ? findPlaces(executor, query)
    : findInState('open', words, true));
  const unknownResults = omitListed(
    await findInState('unknown', otherWords, isNonstop ? false : undefined),
    openResults,
  );

  const nearbyMeters =
    query.order === 'price'
      ? Infinity
      : Math.max(NEARBY_METERS, 2 * (unknownResults[0]?.distanceMeters ?? 0));
  const results: PlaceSearchResult[] = [
    ...openResults.map((result) => ({ ...result, hoursGroup: 'open' as const })),
    ...unknownResults.map((result) => ({ ...result, hoursGroup: 'unknown' as const })),
  ];
  return [
    ...results.filter(({ distanceMeters }) => distanceMeters <= nearbyMeters),
    ...results.filter(({ distanceMeters }) => distanceMeters > nearbyMeters),
  ].slice(0, query.limit);
}

/**
 * Finds places for a text as a user types it. A larger `limit` only appends results. If nothing
 * matches, one mistyped word is corrected.
 */
export async function searchPlaces(
  executor: SqlExecutor,
  query: PlaceSearchQuery,
): Promise<PlaceSearchResponse> {
  const { searchText = '' } = query;
  if (searchText.trim() !== '' && getSearchWords(searchText).length === 0) {
    return { results: [], words: [], isCorrected: false };
  }
  const { words: parsedWords, isOpenNow } = parseSearchText(searchText);
  const typedWords = parsedWords.map(correctLongKeyword);

  function findResults(words: string[]): Promise<PlaceSearchResult[]> {
    const wordQuery = { ...query, searchText: words.join(' ') };
    if (isOpenNow || query.isOpenNow || words.includes(NONSTOP_WORD)) {
      return findByHours(executor, wordQuery, words);
    }
    return (query.prefersNames && words.length > 0 ? findByNameFirst : findPlaces)(
      executor,
      wordQuery,
    );
  }

  const results = await findResults(typedWords);
  const words =
    results.length === 0 && (await correctSpelling(executor, typedWords, query.category));
  return words
    ? { results: await findResults(words), words, isCorrected: true }
    : { results, words: typedWords, isCorrected: false };
}
