import {
  findPlaces,
  readPlaceCells,
  readEvents,
  readPlace,
  readPlaces,
  type PlaceQuery,
  type PlaceCellQuery,
} from '@guide/replica/places';
import type { RuntimeContext } from '../../runtime/runtime-context';

export type PlacesService = ReturnType<typeof createPlacesService>;

/** Answers every question about places from the device's replica. */
export function createPlacesService({ platform, publicData }: RuntimeContext) {
  const { database } = publicData;
  return {
    getPlace: (id: string) => readPlace(database, id),
    getPlaces: (ids: readonly string[]) => readPlaces(database, ids),
    findPlaces: (query: PlaceQuery) => findPlaces(database, query),
    listCells: (query: PlaceCellQuery) => readPlaceCells(database, query),
    /** Lists the events and notices that have not ended. */
    listEvents: () => readEvents(database, platform.clock.getTimeMs()),
  };
}
