import { roadEventRoutes } from '@guide/core/contracts/road-events';
import type { RoadEvent } from '@guide/core/road-events';
import type { PublicFeed } from '../../infrastructure/feeds';
import { convertToRoadEvent, listEventRows, matchEventIds } from './event-rows';

/** Its ids are those of events, so a write to a merged row publishes that row's `EVENT_ID`. */
export const roadEventFeed: PublicFeed<RoadEvent> = {
  name: 'road-events',
  route: roadEventRoutes.listChanges,
  // A client that missed more than this downloads less with a snapshot.
  maxTombstoneCount: 10_000,
  async loadRecords(transaction, ids) {
    const events = await listEventRows(transaction, matchEventIds(ids));
    return events.map(convertToRoadEvent).filter((event) => event.status === 'active');
  },
};
