import type { RouteResponse } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePolledQuery } from '../../../hooks/use-polled-query';
import { useRoadEventService } from '../../road-events/context';

export type OwnRoadEvent = RouteResponse<typeof roadEventRoutes.listOwnEvents>['events'][number] & {
  /** The report has not reached the server. */
  isPending?: boolean;
};

/** Lists the member's road reports, newest first, including those in the outbox. */
export function useOwnRoadEvents() {
  const { store, reportStore } = useRoadEventService();
  const localEvents = useStore(store, (state) => state.events);
  const query = usePolledQuery(
    ['own-road-events'],
    async (api) => (await api.request(roadEventRoutes.listOwnEvents, {})).events,
  );
  const { data: storedEvents = [], refetch } = query;
  useEffect(() => reportStore.subscribe(() => void refetch()), [refetch, reportStore]);

  const queuedEvents = localEvents
    .filter(({ id, isPending }) => isPending && !storedEvents.some((event) => event.id === id))
    .reverse();
  const events: OwnRoadEvent[] = [...queuedEvents, ...storedEvents];
  return { query, events };
}
