import { submissionRoutes, wrongInfoSchema } from '@guide/core/moderation';
import { z } from 'zod';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { findPlaces, type PlaceQuery } from './storage/find-places';
import { readPlaceCells, type PlaceCellQuery } from './storage/read-place-cells';
import { readEvents, readPlace } from './storage/read-places';

const wrongInfoReportSchema = wrongInfoSchema.extend({ id: z.string(), placeId: z.string() });

export type PlacesService = Awaited<ReturnType<typeof createPlacesService>>;

/** Answers every question about places from the device's replica. */
export async function createPlacesService({
  platform,
  publicData,
  outbox,
  session,
}: RuntimeContext) {
  const { database } = publicData;
  const wrongInfoQueue = await outbox.openQueue({
    type: 'place-wrong-info',
    payloadSchema: wrongInfoReportSchema,
    async sendPayload({ id, ...report }, { api }) {
      await api.request(submissionRoutes.createSubmission, {
        body: { id, content: { type: 'wrongInfo', ...report } },
      });
    },
  });

  return {
    getPlace: (id: string) => readPlace(database, id),
    findPlaces: (query: PlaceQuery) => findPlaces(database, query),
    listCells: (query: PlaceCellQuery) => readPlaceCells(database, query),
    /** Lists the events and notices that have not ended. */
    listEvents: () => readEvents(database, platform.clock.getTimeMs()),

    /** The member's reports that wait for a connection or that the server refused. */
    wrongInfoStore: wrongInfoQueue.store,
    /** Queues a report, replacing the member's unsent one about the same place. */
    async reportWrongInfo(placeId: string, message: string): Promise<void> {
      const userId = session.getUserId();
      if (userId === null) throw new Error('reportWrongInfo requires a signed-in member');
      const payload = { id: platform.createUuid(), placeId, message };
      await wrongInfoQueue.addEntry({ userId, id: placeId, payload });
    },
  };
}
