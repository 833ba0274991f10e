import {
  getBoundingBox,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@guide/core/geo';
import { PLACE_CATEGORIES, type PlaceCategory } from '@guide/core/places';
import type { SqlExecutor } from '../sqlite/database';
import type { SqlValue } from '../sqlite/database-driver';
import { selectJsonArray } from '../sqlite/select-json-array';
import {
  BAND_SHIFT,
  createRange,
  toGridPoint,
  X_UNITS_PER_DEGREE,
  Y_UNITS_PER_DEGREE,
} from './place-grid';
import { findKeywordCategories, getSearchWords, NAME_WORD_MARKER } from './search-words';

/** Each circle costs a statement, so the first is large enough for a page of results in a city. */
const INITIAL_RADIUS_METERS = { withShops: 1000, withoutShops: 4000 };
/** An area this high spans much of the country's width, so one range is cheaper than a seek per band. */
const MAX_LISTED_BAND_COUNT = 100;
/** Beyond this a search circle covers the country, and the bands no longer narrow the scan. */
const MAX_BANDED_RADIUS_METERS = 600_000;
/** A word prefix with more index entries than this is usually found sooner by scanning outwards. */
const MAX_WORD_MATCH_COUNT = 1500;
/** The same limit after a circle without a match, as with the name of a distant city. */
const MAX_DISTANT_WORD_MATCH_COUNT = 6000;
/** `word + LAST_CHARACTER` sorts after every word that starts with `word`. */
export const LAST_CHARACTER = '\uffff';

/** Within this distance, significance matters more than nearness. */
export const WALKING_DISTANCE_METERS = 1500;
const WALKING_DISTANCE_UNITS = (WALKING_DISTANCE_METERS / METERS_PER_DEGREE) * Y_UNITS_PER_DEGREE;
const ORDER_SQL = {
  distance: 'squared_distance',
  price: 'price NULLS LAST, squared_distance',
  significance: `(squared_distance + ${WALKING_DISTANCE_UNITS ** 2}) / (1 << significance)`,
};

export interface PlaceKeyQuery {
  origin: Coordinates;
  /** May be `Infinity`. */
  radiusMeters: number;
  limit: number;
  /** Without it every category matches. */
  category?: PlaceCategory;
  /** Each word must be a prefix of one of the place's index words, or name its category. */
  searchText?: string;
  /** Leaves the address and the search terms out of the index words. */
  isNameSearch?: boolean;
  /** Includes the events that end after this time. Without it no event matches. */
  eventsEndAfterMs?: number;
  /** A flag that is `undefined` matches both values. */
  flags?: Partial<Record<(typeof FLAG_COLUMNS)[number]['flag'], boolean>>;
  /**
   * `price` puts unknown prices last, and equal prices in order of distance. `significance` weighs
   * a sight's distance against its significance.
   */
  order?: keyof typeof ORDER_SQL;
}

const FLAG_COLUMNS = [
  { flag: 'hasDiscount', column: 'has_discount' },
  { flag: 'hasHours', column: 'has_hours' },
  { flag: 'isCarParkWithoutDetails', column: 'is_car_park_without_details' },
  { flag: 'isParkAndRide', column: 'is_park_and_ride' },
] as const;

type SqlCondition = [sql: string, ...parameters: SqlValue[]];

function getCategories({ category }: PlaceKeyQuery): readonly PlaceCategory[] {
  return category ? [category] : PLACE_CATEGORIES;
}

function formatCategorySql(categories: readonly PlaceCategory[]): string {
  return `category IN (${categories.map((category) => `'${category}'`).join()})`;
}

function getIndexWord({ isNameSearch }: PlaceKeyQuery, word: string): string {
  return isNameSearch ? NAME_WORD_MARKER + word : word;
}

function createFilterConditions(query: PlaceKeyQuery, words: string[]): SqlCondition[] {
  const { eventsEndAfterMs, flags = {} } = query;
  const categories = getCategories(query);
  const conditions: SqlCondition[] = [
    [formatCategorySql(categories)],
    eventsEndAfterMs === undefined
      ? ['end_ms IS NULL']
      : ['(end_ms IS NULL OR end_ms > ?)', eventsEndAfterMs],
  ];
  for (const { flag, column } of FLAG_COLUMNS) {
    if (flags[flag] !== undefined) conditions.push([`${column} = ?`, Number(flags[flag])]);
  }
  // The index reaches a band only through a condition on each column before it.
  if (flags.isCarParkWithoutDetails === undefined) {
    conditions.push([
      `is_car_park_without_details IN (${categories.includes('carpark') ? '0, 1' : '0'})`,
    ]);
  }
  for (const word of words) {
    const categorySql = formatCategorySql(findKeywordCategories(word));
    // In the JSON array, a quotation mark precedes each word.
    conditions.push([`(${categorySql} OR instr(words, ?))`, `"${getIndexWord(query, word)}`]);
  }
  return conditions;
}

function createAreaCondition(origin: Coordinates, radiusMeters: number): SqlCondition {
  if (radiusMeters > MAX_BANDED_RADIUS_METERS) return ['TRUE'];
  const { minLat, minLon, maxLat, maxLon } = getBoundingBox(origin, radiusMeters);
  const min = toGridPoint({ lat: minLat, lon: minLon });
  const max = toGridPoint({ lat: maxLat, lon: maxLon });
  const minBand = min.y >> BAND_SHIFT;
  const maxBand = max.y >> BAND_SHIFT;
  const bandSql =
    maxBand - minBand < MAX_LISTED_BAND_COUNT
      ? `IN (${createRange(minBand, maxBand).join()})`
      : `BETWEEN ${minBand} AND ${maxBand}`;
  return [`band ${bandSql} AND x BETWEEN ? AND ?`, min.x, max.x];
}

/**
 * Returns the squared distance from `origin` in units of `y`. It is the haversine formula for small
 * angles, with the cosine of the place's latitude extrapolated from the origin's.
 */
function formatSquaredDistanceSql(origin: Coordinates): string {
  const { x, y } = toGridPoint(origin);
  const latRadians = origin.lat * RADIANS_PER_DEGREE;
  const scale = Math.cos(latRadians) * (Y_UNITS_PER_DEGREE / X_UNITS_PER_DEGREE) ** 2;
  const xWeight = scale * Math.cos(latRadians);
  const xWeightSlope = (-scale * Math.sin(latRadians) * RADIANS_PER_DEGREE) / Y_UNITS_PER_DEGREE;
  return `(y - ${y}) * (y - ${y}) + (x - ${x}) * (x - ${x}) * (${xWeight} + (y - ${y}) * ${xWeightSlope})`;
}

/**
 * Returns the word that is a prefix of the fewest index entries, if their count is below
 * `maxMatchCount`.
 */
async function findSelectiveWord(
  executor: SqlExecutor,
  words: string[],
  maxMatchCount: number,
): Promise<string | null> {
  if (words.length === 0) return null;
  const [row] = await executor.selectRows<{ prefix: string; matchCount: number }>(
    `SELECT value AS prefix, (
       SELECT count(*) FROM (
         SELECT 1 FROM place_words WHERE word >= value AND word < value || ? LIMIT ${maxMatchCount})
     ) AS matchCount
     FROM json_each(?) ORDER BY matchCount LIMIT 1`,
    [LAST_CHARACTER, JSON.stringify(words)],
  );
  return row && row.matchCount < maxMatchCount ? row.prefix : null;
}

/** Returns the keys of the first `limit` matching places, in the requested order. */
export async function findPlaceKeys(
  executor: SqlExecutor,
  query: PlaceKeyQuery,
): Promise<number[]> {
  const { origin, limit, order = 'distance' } = query;
  const categories = getCategories(query);
  const words = query.searchText ? getSearchWords(query.searchText) : [];
  // A text of punctuation alone is still a search.
  if (words.length === 0 && query.searchText?.trim()) return [];
  const filterConditions = createFilterConditions(query, words);
  const squaredDistanceSql = formatSquaredDistanceSql(origin);

  function selectKeys(
    indexSql: string,
    indexCondition: SqlCondition,
    radiusMeters: number,
  ): Promise<number[]> {
    const conditions = [indexCondition, ...filterConditions];
    if (Number.isFinite(radiusMeters)) {
      const radiusUnits = (radiusMeters / METERS_PER_DEGREE) * Y_UNITS_PER_DEGREE;
      conditions.push(['squared_distance <= ?', radiusUnits ** 2]);
    }
    return selectJsonArray(
      executor,
      `SELECT json_group_array(key) AS items FROM (
         SELECT key, ${squaredDistanceSql} AS squared_distance FROM places ${indexSql}
         WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
         ORDER BY ${ORDER_SQL[order]}, key
         LIMIT ${limit})`,
      conditions.flatMap(([, ...parameters]) => parameters),
    );
  }

  const selectKeysWithin = (radiusMeters: number) =>
    selectKeys(
      'INDEXED BY places_by_position',
      createAreaCondition(origin, radiusMeters),
      radiusMeters,
    );

  // The word index does not list the places that a word matches by their category.
  const requiredWords = words
    .filter(
      (word) => !findKeywordCategories(word).some((category) => categories.includes(category)),
    )
    .map((word) => getIndexWord(query, word));

  async function selectKeysByWord(maxMatchCount: number): Promise<number[] | null> {
    const word = await findSelectiveWord(executor, requiredWords, maxMatchCount);
    if (word === null) return null;
    const wordSql = 'key IN (SELECT key FROM place_words WHERE word >= ? AND word < ?)';
    return selectKeys('NOT INDEXED', [wordSql, word, word + LAST_CHARACTER], query.radiusMeters);
  }

  const rareWordKeys = await selectKeysByWord(MAX_WORD_MATCH_COUNT);
  if (rareWordKeys) return rareWordKeys;
  if (order !== 'distance') return selectKeysWithin(query.radiusMeters);

  // A circle that contains `limit` matches contains the nearest ones. Its match count determines
  // the next radius. Matching words makes each row costly, so a text search takes smaller steps.
  const growthExponent = words.length > 0 ? 0.5 : 1;
  let radiusMeters =
    INITIAL_RADIUS_METERS[categories.includes('shop') ? 'withShops' : 'withoutShops'];
  // A circle of nearly the final size would only be scanned twice.
  while (radiusMeters < Math.min(query.radiusMeters, MAX_BANDED_RADIUS_METERS) / 2) {
    const keys = await selectKeysWithin(radiusMeters);
    if (keys.length === limit) return keys;
    const distantKeys = keys.length === 0 && (await selectKeysByWord(MAX_DISTANT_WORD_MATCH_COUNT));
    if (distantKeys) return distantKeys;
    radiusMeters *= 1.4 * Math.min(6, limit / keys.length) ** growthExponent;
  }
  return selectKeysWithin(query.radiusMeters);
}
