import { coordinatesSchema, getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { convertPosition, isSwappedPosition } from '@guide/core/text-values';
import {
  findKeywordCategories,
  parseSearchText,
  type PlaceSearchQuery,
  type PlaceSearchResult,
} from '@guide/replica/places';
import {
  MATCH_COSTS,
  MAX_COST_GAP,
  STREET_TYPES,
  type AddressIndex,
} from '@guide/streets/addresses';
import type { Destination } from '../destination/destination';
import {
  findPlacesAround,
  findRankedPlaces,
  type PlaceSearcher,
  type RankedPlace,
} from './rank-places';

export const PAGE_SIZE = 50;
const MAX_ADDRESS_COUNT = 8;
const LANDMARK_RADIUS_METERS = 1500;

/** Both angles need a fraction or a degree sign, since "47 19" can be part of an address. */
const POSITION_PATTERN = /^[(NÉ -]{0,3}\d{1,2}([.,]\d| ?[°º˚]).{1,40}\d([.,]\d| ?[°º˚]).{0,30}$/;

export type SearchRow =
  | (PlaceSearchResult & { address?: undefined })
  | { address: Destination; distanceMeters: number; place?: undefined; hoursGroup?: undefined };

function parsePositionText(text: string): Destination | undefined {
  if (!POSITION_PATTERN.test(text)) return undefined;
  const position = coordinatesSchema.safeParse(convertPosition(text.replace(/[()]/g, ''))).data;
  if (!position) return undefined;
  const { lat, lon } = isSwappedPosition(position)
    ? { lat: position.lon, lon: position.lat }
    : position;
  return { name: `${lat.toFixed(5)}, ${lon.toFixed(5)}`, area: '', lat, lon };
}

/** Returns the best place or address for `searchText`. A corrected address may be another one. */
async function findLandmark(
  places: PlaceSearcher,
  addressIndex: AddressIndex,
  searchText: string,
  { origin, timeMs }: PlaceSearchQuery,
): Promise<Coordinates | undefined> {
  const limit = MAX_ADDRESS_COUNT;
  const query = { searchText, origin, timeMs, limit, radiusMeters: Infinity, prefersNames: true };
  const placeEntries = await findRankedPlaces(places, addressIndex, query);
  return [
    ...addressIndex
      .searchAddresses(searchText, { origin, limit: 1 })
      .filter(({ textCost }) => textCost < MATCH_COSTS.typingError),
    ...placeEntries.map(({ row: { place }, cost }) => ({ lat: place.lat, lon: place.lon, cost })),
  ].sort((first, second) => first.cost - second.cost)[0];
}

/**
 * Answers "parkoló a Deák téren" with the category's places around what the other words find. Returns
 * `undefined` for another kind of text, or if `literalMatches` already has a place that near.
 */
async function findPlacesNearLandmark(
  places: PlaceSearcher,
  addressIndex: AddressIndex,
  query: PlaceSearchQuery,
  literalMatches: RankedPlace[],
): Promise<RankedPlace[] | undefined> {
  const { words, isOpenNow } = parseSearchText(query.searchText ?? '');
  const keywords = words.filter((word) => word === 'p&r' || findKeywordCategories(word).length > 0);
  if (keywords.length === 0 || keywords.length === words.length) return undefined;
  if (literalMatches.length > 0 && !words.some((word) => STREET_TYPES.includes(word)))
    return undefined;
  const landmarkText = words.filter((word) => !keywords.includes(word)).join(' ');
  const landmark = await findLandmark(places, addressIndex, landmarkText, query);
  if (!landmark) return undefined;
  const maxDistanceMeters = getDistanceMeters(query.origin, landmark) + LANDMARK_RADIUS_METERS;
  if (literalMatches.some(({ row }) => row.distanceMeters <= maxDistanceMeters)) return undefined;
  const matches = await findPlacesAround(
    places,
    { ...query, searchText: keywords.join(' '), isOpenNow: isOpenNow || query.isOpenNow },
    { origin: landmark, radiusMeters: LANDMARK_RADIUS_METERS },
  );
  return matches.length > 0 ? matches : undefined;
}

/**
 * Returns the places of `query`. With an `addressIndex`, the first page is sorted by match, importance
 * and distance, and with `includesAddresses` also has settlements, streets and houses. Later pages only
 * append places. Coordinates count as an address, and are then the only row.
 */
export async function findSearchRows(
  places: PlaceSearcher,
  addressIndex: AddressIndex | undefined,
  query: PlaceSearchQuery,
  includesAddresses = true,
): Promise<{ rows: SearchRow[]; isCorrected: boolean }> {
  if (!addressIndex) {
    const { results, isCorrected } = await places.searchPlaces(query);
    return { rows: results, isCorrected };
  }
  const { origin, searchText = '', signal } = query;
  const point = includesAddresses && parsePositionText(searchText.trim());
  if (point) {
    const row = { address: point, distanceMeters: getDistanceMeters(origin, point) };
    return { rows: [row], isCorrected: false };
  }

  let placeEntries = await findRankedPlaces(places, addressIndex, query);
  const matches =
    includesAddresses && !signal?.aborted
      ? addressIndex.searchAddresses(searchText, { origin, limit: MAX_ADDRESS_COUNT })
      : [];
  const hasAddress = matches.some(({ textCost }) => textCost < MATCH_COSTS.wrongStreetType);
  if (!hasAddress && !signal?.aborted) {
    placeEntries =
      (await findPlacesNearLandmark(places, addressIndex, query, placeEntries)) ?? placeEntries;
  }
  const addressEntries = matches.map(({ name, area, lat, lon, missingHouseNumber, cost }) => {
    const address = { name, area, lat, lon, missingHouseNumber };
    const row = { address, distanceMeters: getDistanceMeters(origin, address) };
    return { row, cost, isCorrected: false };
  });
  // Groups by opening hours keep their order, and so does a list without a text.
  const rankedCount = placeEntries[0]?.row.hoursGroup || !searchText.trim() ? 0 : PAGE_SIZE;
  const entries: { row: SearchRow; cost: number; isCorrected: boolean }[] = [
    ...addressEntries,
    ...placeEntries.slice(0, rankedCount),
  ];
  const maxCost = Math.min(...entries.map(({ cost }) => cost)) + MAX_COST_GAP;
  const sortedEntries = entries
    .filter(({ row, cost }) => row.place ?? cost < maxCost)
    .sort((first, second) => first.cost - second.cost)
    .concat(placeEntries.slice(rankedCount));
  return {
    rows: sortedEntries.map(({ row }) => row),
    isCorrected: sortedEntries[0]?.isCorrected ?? false,
  };
}

export function getRowKey({ place, address }: SearchRow): string {
  return place ? place.id : [address.area, address.lat, address.lon].join();
}
