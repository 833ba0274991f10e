import { getOpeningHours } from '@guide/core/compiled-hours';
import type { SqlExecutor } from '../sqlite/database';
import { selectJsonArray } from '../sqlite/select-json-array';
import { correctLongKeyword, correctSpelling } from './correct-spelling';
import { findPlaces, type PlaceQuery, type PlaceResult } from './find-places';
import { generalizeWords } from './generalize-words';
import {
  findKeywordCategories,
  getNameWords,
  getSearchWords,
  NONSTOP_WORD,
  parseSearchText,
} from './search-words';

/** Up to this distance, a place that is known to be open is worth more than a nearer one that may be. */
const NEARBY_METERS = 10_000;
const BRAND_STATION_COUNT = 5;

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
  /** With `prefersNames` and several words: none is a mere prefix, as Győr is of Győri út. */
  hasWholeWords?: boolean;
}

export interface PlaceSearchResponse {
  results: PlaceSearchResult[];
  /** The words that the results match. */
  words: string[];
  /** Whether `words` were corrected or generalized. */
  isCorrected: boolean;
}

function omitListed(results: PlaceResult[], listedResults: PlaceResult[]): PlaceResult[] {
  const listedIds = new Set(listedResults.map(({ place }) => place.id));
  return results.filter(({ place }) => !listedIds.has(place.id));
}

/** In central Budapest, a whole page of MOL's bicycle docks is nearer than its first fuel station. */
async function findBrandStations(executor: SqlExecutor, query: PlaceQuery): Promise<PlaceResult[]> {
  const { category, searchText = '' } = query;
  if (category || searchText.includes(' ')) return [];
  const results = await findPlaces(executor, {
    ...query,
    category: 'fuel',
    limit: BRAND_STATION_COUNT,
  });
  return results.filter(({ place }) => getNameWords(place).includes(searchText));
}

/** A record lacks its street and settlement, which only the index holds. */
async function markWholeWordMatches(
  executor: SqlExecutor,
  results: PlaceResult[],
  words: string[],
): Promise<PlaceSearchResult[]> {
  if (words.length < 2 || results.length === 0) return results;
  const ids = await selectJsonArray<string>(
    executor,
    `SELECT json_group_array(id) AS items FROM place_records AS records
     WHERE id IN (SELECT value FROM json_each(?)) AND NOT EXISTS (
       SELECT 1 FROM json_each(?) WHERE NOT EXISTS (
         SELECT 1 FROM place_words WHERE word = value AND place_words.key = records.key))`,
    [
      JSON.stringify(results.map(({ place }) => place.id)),
      JSON.stringify(words.filter((word) => findKeywordCategories(word).length === 0)),
    ],
  );
  return results.map((result) => ({ ...result, hasWholeWords: ids.includes(result.place.id) }));
}

async function findByNameFirst(
  executor: SqlExecutor,
  query: PlaceQuery,
): Promise<PlaceSearchResult[]> {
  const nameQuery = { ...query, isNameSearch: true };
  const results = await findBrandStations(executor, nameQuery);
  for (const nextQuery of [nameQuery, query]) {
    if (results.length >= query.limit) break;
    results.push(...omitListed(await findPlaces(executor, nextQuery), results));
  }
  return markWholeWordMatches(
    executor,
    results.slice(0, query.limit),
    getSearchWords(query.searchText ?? ''),
  );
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
 * matches, one mistyped word is corrected, or else the query is generalized.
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
    results.length === 0 &&
    ((await correctSpelling(executor, typedWords, query.category)) ?? generalizeWords(typedWords));
  return words
    ? { results: await findResults(words), words, isCorrected: true }
    : { results, words: typedWords, isCorrected: false };
}
