import type { Clock } from '@guide/core/time';
import {
  findPlaces,
  readCardPartners,
  readPlaceCells,
  readEvents,
  readPlace,
  readPlaces,
  searchPlaces,
  type CardPartnerQuery,
  type PlaceQuery,
  type PlaceSearchQuery,
  type PlaceCellQuery,
} from '@guide/replica/places';
import type { Database } from '@guide/replica/sqlite';

export type PlaceRepository = ReturnType<typeof createPlaceRepository>;

/** Queries the places in the public `database`. */
export function createPlaceRepository(database: Database, clock: Clock) {
  return {
    getPlace: (id: string) => readPlace(database, id),
    getPlaces: (ids: readonly string[]) => readPlaces(database, ids),
    findPlaces: (query: PlaceQuery) => findPlaces(database, query),
    searchPlaces: (query: PlaceSearchQuery) => searchPlaces(database, query),
    listCardPartners: (query: CardPartnerQuery) => readCardPartners(database, query),
    listCells: (query: PlaceCellQuery) => readPlaceCells(database, query),
    /** Lists the events and notices that have not ended. */
    listEvents: () => readEvents(database, clock.getTimeMs()),
  };
}
