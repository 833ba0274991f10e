import { coordinatesSchema, getDistanceMeters } from '@guide/core/geo';
import { isCarParkWithoutDetails, PLACE_CATEGORY_TRAITS } from '@guide/core/places';
import { convertPosition, isSwappedPosition } from '@guide/core/text-values';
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
  MAX_COST_GAP,
  type AddressIndex,
} from '@guide/streets/addresses';
import type { PlaceRepository } from '../../../runtime/place-repository';
import type { Destination } from '../destination/destination';

export const PAGE_SIZE = 50;
const MAX_ADDRESS_COUNT = 8;

/** On the scale of `MATCH_COSTS`. */
const PLACE_COSTS = {
  /** Ranks a place below the settlement or street after which it is named. */
  base: 0.7,
  /** For each word that matches only the address. */
  addressWord: 1.5,
  withoutName: 0.3,
  /** A driver who types "MOL" means the fuel stations, and not the bicycles that it sponsors. */
  leisure: 0.6,
};
/** People look up a sight from further away than a shop. */
const ATTRACTION_DISTANCE_WEIGHT = 0.5;
/** Both angles need a fraction or a degree sign, since "47 19" can be part of an address. */
const POSITION_PATTERN = /^[(NÉ -]{0,3}\d{1,2}([.,]\d| ?[°º˚]).{1,40}\d([.,]\d| ?[°º˚]).{0,30}$/;

export type SearchRow =
  | (PlaceSearchResult & { address?: undefined })
  | { address: Destination; distanceMeters: number; place?: undefined; hoursGroup?: undefined };

function createPlaceCostFunction({ words, isCorrected }: PlaceSearchResponse) {
  const terms = words.map((word) => ({ word, categories: findKeywordCategories(word) }));
  return ({ place, distanceMeters, hasWholeWords }: PlaceSearchResult): number => {
    let cost = PLACE_COSTS.base;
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
    const isLocated = hasWholeWords && addressWordCount > 0 && addressWordCount < words.length;
    const distanceWeight = place.category === 'attraction' ? ATTRACTION_DISTANCE_WEIGHT : 1;
    return (
      cost + (isLocated ? LOCATED_CONTEXT_WEIGHT : distanceWeight) * getDistanceCost(distanceMeters)
    );
  };
}

function parsePositionText(text: string): Destination | undefined {
  if (!POSITION_PATTERN.test(text)) return undefined;
  const position = coordinatesSchema.safeParse(convertPosition(text.replace(/[()]/g, ''))).data;
  if (!position) return undefined;
  const { lat, lon } = isSwappedPosition(position)
    ? { lat: position.lon, lon: position.lat }
    : position;
  return { name: `${lat.toFixed(5)}, ${lon.toFixed(5)}`, area: '', lat, lon };
}

/**
 * Returns the places of `query`. With an `addressIndex`, the first page also has settlements, streets
 * and houses, and is sorted by match, importance and distance. Later pages only append places.
 * Coordinates count as an address, and are then the only row.
 */
export async function findSearchRows(
  places: Pick<PlaceRepository, 'searchPlaces'>,
  addressIndex: AddressIndex | undefined,
  query: PlaceSearchQuery,
): Promise<{ rows: SearchRow[]; isCorrected: boolean }> {
  const { origin, searchText = '', signal } = query;
  const point = addressIndex && parsePositionText(searchText.trim());
  if (point) {
    const row = { address: point, distanceMeters: getDistanceMeters(origin, point) };
    return { rows: [row], isCorrected: false };
  }
  const response = await places.searchPlaces(query);
  const { results, isCorrected } = response;
  if (!addressIndex || signal?.aborted) return { rows: results, isCorrected };

  const matches = addressIndex.searchAddresses(searchText, { origin, limit: MAX_ADDRESS_COUNT });
  const addressEntries = matches.map(({ name, area, lat, lon, missingHouseNumber, cost }) => {
    const address = { name, area, lat, lon, missingHouseNumber };
    return { row: { address, distanceMeters: getDistanceMeters(origin, address) }, cost };
  });
  // Groups by opening hours keep their order.
  const rankedCount = results[0]?.hoursGroup ? 0 : PAGE_SIZE;
  const getPlaceCost = createPlaceCostFunction(response);
  const placeEntries = results
    .slice(0, rankedCount)
    .map((row) => ({ row, cost: getPlaceCost(row) }));
  const entries: { row: SearchRow; cost: number }[] = [...addressEntries, ...placeEntries];
  const maxCost = Math.min(...entries.map(({ cost }) => cost)) + MAX_COST_GAP;
  const rows = entries
    .filter(({ row, cost }) => row.place ?? cost < maxCost)
    .sort((first, second) => first.cost - second.cost)
    .map(({ row }) => row)
    .concat(results.slice(rankedCount));
  return { rows, isCorrected: isCorrected && rows[0]?.place !== undefined };
}

export function getRowKey({ place, address }: SearchRow): string {
  return place ? place.id : [address.area, address.lat, address.lon].join();
}
