import { getDistanceMeters } from '@guide/core/geo';
import { isCarParkWithoutDetails, PLACE_CATEGORY_TRAITS } from '@guide/core/places';
import {
  findKeywordCategories,
  getNameWords,
  type PlaceSearchQuery,
  type PlaceSearchResponse,
  type PlaceSearchResult,
} from '@guide/replica/places';
import {
  getDistanceCost,
  LOCATED_CONTEXT_WEIGHT,
  MATCH_COSTS,
  type AddressIndex,
} from '@guide/streets/addresses';
import type { PlaceRepository } from '../../../runtime/place-repository';

/** On the scale of `MATCH_COSTS`. */
const PLACE_COSTS = {
  /** Ranks a place below the settlement or street after which it is named. */
  base: 0.7,
  /** For each word that matches only the address. */
  addressWord: 1.5,
  withoutName: 0.3,
  /** Ranks the places that "Szeged Kossuth" finds below the street. */
  namedLocality: 0.7,
  /** A driver who types "MOL" means the fuel stations, and not the bicycles that it sponsors. */
  leisure: 0.6,
  /** For each level of a sight's significance. It ranks a basilica above its treasury. */
  significance: -0.07,
};
/** People look up a sight from further away than a shop. */
const ATTRACTION_DISTANCE_WEIGHT = 0.5;
/** "dm" is the shortest brand, and "Váci 12" is an address. */
const SUBJECT_PATTERN = /[^\d/ ]{2}/;
/** Within this share of a locality's radius, the user is in it and wants what is nearest. */
const INNER_RADIUS_SHARE = 0.25;
/** Of the places that match a locality's name only as a word, as "Kulcs Patika" does the village's. */
const MAX_LITERAL_MATCH_COUNT = 10;

export type PlaceSearcher = Pick<PlaceRepository, 'searchPlaces'>;

export interface RankedPlace {
  row: PlaceSearchResult;
  cost: number;
  isCorrected: boolean;
}

function createPlaceCostFunction(
  { words, isCorrected }: PlaceSearchResponse,
  isAroundLocation = false,
) {
  const terms = words.map((word) => ({ word, categories: findKeywordCategories(word) }));
  return ({ place, distanceMeters, hasWholeWords }: PlaceSearchResult): number => {
    let cost = PLACE_COSTS.base + PLACE_COSTS.significance * (place.sight?.significance ?? 0);
    if (isCorrected) cost += MATCH_COSTS.typingError;
    if (isCarParkWithoutDetails(place)) cost += PLACE_COSTS.withoutName;
    if (PLACE_CATEGORY_TRAITS[place.category].group === 'leisure') cost += PLACE_COSTS.leisure;
    const nameWords = getNameWords(place);
    let addressWordCount = 0;
    for (const { word, categories } of terms) {
      if (nameWords.includes(word) || categories.includes(place.category)) continue;
      const isNamePrefix = nameWords.some((nameWord) => nameWord.startsWith(word));
      cost += isNamePrefix ? MATCH_COSTS.unfinishedWord : PLACE_COSTS.addressWord;
      if (!isNamePrefix) addressWordCount++;
    }
    // As in "Lidl Siófok".
    const isLocated =
      isAroundLocation ||
      (hasWholeWords && addressWordCount > 0 && addressWordCount < words.length);
    const distanceWeight = place.category === 'attraction' ? ATTRACTION_DISTANCE_WEIGHT : 1;
    return (
      cost + (isLocated ? LOCATED_CONTEXT_WEIGHT : distanceWeight) * getDistanceCost(distanceMeters)
    );
  };
}

/** Finds and ranks the places of `query` by `circle`. Their distances remain those from the user. */
export async function findPlacesAround(
  places: PlaceSearcher,
  query: PlaceSearchQuery,
  circle: Pick<PlaceSearchQuery, 'origin' | 'radiusMeters'>,
): Promise<RankedPlace[]> {
  const response = await places.searchPlaces({ ...query, ...circle });
  const getCost = createPlaceCostFunction(response, true);
  return response.results.map((result) => ({
    row: { ...result, distanceMeters: getDistanceMeters(query.origin, result.place) },
    cost: getCost(result),
    isCorrected: response.isCorrected,
  }));
}

async function findLiteralMatches(
  places: PlaceSearcher,
  query: PlaceSearchQuery,
): Promise<RankedPlace[]> {
  const response = await places.searchPlaces(query);
  const getCost = createPlaceCostFunction(response);
  const { results, isCorrected } = response;
  return results.map((row) => ({ row, cost: getCost(row), isCorrected }));
}

/**
 * Returns the places of `query` with their costs. A text that names a locality, such as "szegedi
 * patika", is searched around that. A larger `limit` only appends places.
 */
export async function findRankedPlaces(
  places: PlaceSearcher,
  addressIndex: AddressIndex,
  query: PlaceSearchQuery,
): Promise<RankedPlace[]> {
  const { origin, searchText = '' } = query;
  const locality = addressIndex.findNamedLocality(searchText, origin);
  if (!locality || !SUBJECT_PATTERN.test(locality.subject)) {
    return findLiteralMatches(places, query);
  }

  const { subject, radiusMeters } = locality;
  const isInside = getDistanceMeters(origin, locality) < INNER_RADIUS_SHARE * radiusMeters;
  const localMatches = await findPlacesAround(
    places,
    { ...query, searchText: subject },
    { origin: isInside ? origin : locality, radiusMeters },
  );
  if (localMatches.length === 0) return findLiteralMatches(places, query);
  if (localMatches[0]?.row.hoursGroup) return localMatches;

  const literalMatches = await findLiteralMatches(places, {
    ...query,
    limit: MAX_LITERAL_MATCH_COUNT,
  });
  const entryById = new Map(
    literalMatches
      .filter(({ row, isCorrected }) => !isCorrected && (row.hasWholeWords ?? true))
      .map((entry) => [entry.row.place.id, entry]),
  );
  const localityCost = PLACE_COSTS.namedLocality + Math.max(0, locality.cost);
  for (const entry of localMatches) {
    const { id } = entry.row.place;
    const cost = entry.cost + localityCost;
    // Egri Vár has the town in its name, and unlike its replica lies there too.
    const isConfirmed = (entryById.get(id)?.cost ?? Infinity) < cost;
    entryById.set(id, isConfirmed ? entry : { ...entry, cost });
  }
  return [...entryById.values()].slice(0, query.limit);
}
