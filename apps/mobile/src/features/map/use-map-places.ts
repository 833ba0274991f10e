import type { Place, PlaceCategory } from '@guide/core/places';
import { useMemo } from 'react';
import type { MapRegion } from '../../platform/map/map-component';
import type { PlaceRepository } from '../../runtime/place-repository';
import { isBankAtm, useEvents, usePlaceQuery, type BankId, type PlaceSearch } from '../places';
import { createPlacePoint, readPlacePoints } from './clustering/map-pins';
import { getSearchCircle, readDefaultPlaces } from './read-map-places';

const MAX_SEARCH_RESULT_COUNT = 300;
/** More than any bank has in the country. */
const MAX_BANK_ATM_COUNT = 3000;

export interface MapContent {
  /** Every place of these is shown, or counted in a cluster. */
  categories: readonly PlaceCategory[];
  /** If `isNarrowed`, the map shows only the results nearest to its centre. */
  search?: PlaceSearch;
  /** Hides the ATMs of other banks. */
  bankId?: BankId | null;
  showsRoadEvents?: boolean;
  /** Shows car parks and, close in, other places, as far as they fit with their names. */
  showsDefaultPlaces?: boolean;
}

function matchesBank(place: Place, bankId: MapContent['bankId']): boolean {
  return !bankId || place.category !== 'atm' || isBankAtm(place, bankId);
}

/** A notice gets no pin: it has coordinates only because `Place` requires them. */
export function hasPin(place: Place, { categories, bankId }: MapContent): boolean {
  return (
    categories.includes(place.category) &&
    place.event?.kind !== 'org_notice' &&
    matchesBank(place, bankId)
  );
}

async function readCategoryPoints(
  places: PlaceRepository,
  region: MapRegion,
  { categories, search, bankId }: MapContent,
  signal: AbortSignal,
) {
  const nearestQuery = { ...getSearchCircle(region), limit: MAX_SEARCH_RESULT_COUNT, signal };
  if (search?.isNarrowed) {
    const { results } = await places.searchPlaces({
      ...search.criteria,
      ...nearestQuery,
      order: 'distance',
    });
    return results.map(({ place }) => createPlacePoint(place));
  }
  // The stored counts do not distinguish banks.
  const countedCategories = categories.filter((category) => !bankId || category !== 'atm');
  const points =
    countedCategories.length > 0 ? await readPlacePoints(places, region, countedCategories) : [];
  if (countedCategories.length === categories.length) return points;
  const atms = await places.findPlaces({
    ...nearestQuery,
    category: 'atm',
    limit: MAX_BANK_ATM_COUNT,
    predicate: (place) => matchesBank(place, bankId),
  });
  return [...points, ...atms.map(({ place }) => createPlacePoint(place))];
}

/** Reads the places and events of `content` that lie in and around `region`. */
export function useMapPlaces(region: MapRegion | null, content: MapContent) {
  const { categories, search, bankId, showsDefaultPlaces } = content;
  const { data: events } = useEvents();
  const { data } = usePlaceQuery(
    ['map', region, categories, search?.queryKey, bankId, showsDefaultPlaces],
    async (places, signal) =>
      region && {
        points: await readCategoryPoints(places, region, content, signal),
        defaultPlaces: showsDefaultPlaces ? await readDefaultPlaces(places, region) : [],
      },
  );

  return useMemo(() => {
    const eventPoints = (events ?? [])
      .filter((place) => hasPin(place, { categories }))
      .map(createPlacePoint);
    return {
      points: [...(data?.points ?? []), ...eventPoints],
      defaultPlaces: data?.defaultPlaces.filter((place) => matchesBank(place, bankId)) ?? [],
    };
  }, [data, events, categories, bankId]);
}
