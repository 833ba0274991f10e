import { getDistanceMeters } from '@guide/core/geo';
import { getPricePerHour, type Place } from '@guide/core/places';
import type { SqlExecutor } from '../sqlite/database';
import { findPlaceKeys, WALKING_DISTANCE_METERS, type PlaceKeyQuery } from './find-place-keys';
import { readPlacesByKeys } from './read-places';

/** Limits how long a slow predicate blocks the JavaScript thread between two reads. */
const PREDICATE_BATCH_SIZE = 50;
const CANDIDATE_GROWTH_FACTOR = 8;

export interface PlaceQuery extends PlaceKeyQuery {
  /** A further condition that SQL cannot evaluate, such as "open now". */
  predicate?: (place: Place) => boolean;
  /** Ends the scan for `predicate` early, with the matches found so far. */
  signal?: AbortSignal;
}

export interface PlaceResult {
  place: Place;
  distanceMeters: number;
}

async function readMatchingPlaces(executor: SqlExecutor, query: PlaceQuery): Promise<Place[]> {
  const { predicate, limit, signal } = query;
  if (!predicate) return readPlacesByKeys(executor, await findPlaceKeys(executor, query));

  const matches: Place[] = [];
  let offset = 0;
  for (let candidateLimit = limit; ; candidateLimit *= CANDIDATE_GROWTH_FACTOR) {
    const keys = await findPlaceKeys(executor, { ...query, limit: candidateLimit });
    while (offset < keys.length) {
      const batch = keys.slice(offset, offset + PREDICATE_BATCH_SIZE);
      offset += batch.length;
      matches.push(...(await readPlacesByKeys(executor, batch)).filter(predicate));
      if (matches.length >= limit || signal?.aborted) return matches;
    }
    if (keys.length < candidateLimit) return matches;
  }
}

/** Records are read in no particular order, so these restore that of `findPlaceKeys`. */
const SORT_KEY_GETTERS = {
  distance: ({ distanceMeters }) => distanceMeters,
  price: ({ place }) => getPricePerHour(place) ?? Number.MAX_VALUE,
  significance: ({ place, distanceMeters }) =>
    (distanceMeters ** 2 + WALKING_DISTANCE_METERS ** 2) / 2 ** (place.sight?.significance ?? 0),
} satisfies Record<string, (result: PlaceResult) => number>;

async function findSortedPlaces(executor: SqlExecutor, query: PlaceQuery): Promise<PlaceResult[]> {
  const places = await readMatchingPlaces(executor, query);
  const getSortKey = SORT_KEY_GETTERS[query.order ?? 'distance'];
  return places
    .map((place) => ({ place, distanceMeters: getDistanceMeters(query.origin, place) }))
    .sort(
      (first, second) =>
        getSortKey(first) - getSortKey(second) || first.distanceMeters - second.distanceMeters,
    )
    .slice(0, query.limit);
}

/**
 * Returns the first `limit` matching places, in the requested `order`. A list of car parks puts
 * those without details last, because they outnumber the others.
 */
export async function findPlaces(executor: SqlExecutor, query: PlaceQuery): Promise<PlaceResult[]> {
  if (query.category !== 'carpark') return findSortedPlaces(executor, query);
  const findCarParks = (isCarParkWithoutDetails: boolean, limit: number) =>
    findSortedPlaces(executor, {
      ...query,
      limit,
      flags: { ...query.flags, isCarParkWithoutDetails },
    });

  const results = await findCarParks(false, query.limit);
  const remainingCount = query.limit - results.length;
  return remainingCount > 0 ? [...results, ...(await findCarParks(true, remainingCount))] : results;
}
