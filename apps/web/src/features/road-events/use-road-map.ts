import {
  getRoadEventPhase,
  isRoadEventStale,
  ROAD_EVENT_TYPES,
  type RoadEvent,
} from '@guide/core/road-events';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { createSearchParams, useOutletContext, useSearchParams } from 'react-router';
import { parseLocalDateTime } from '../../ui';
import { createEventListQuery } from './queries';
import { useCurrentTimeMs } from './use-current-time';

const STREET_COLLATOR = new Intl.Collator('hu');

interface EventFilter {
  /** An empty array selects every type. */
  types: string[];
  /** The value of the date and time field, or `null` for the live map. */
  localDateTime: string | null;
}

function parseEventFilter(searchParams: URLSearchParams): EventFilter {
  return {
    types: ROAD_EVENT_TYPES.filter((type) => searchParams.getAll('type').includes(type)),
    localDateTime: searchParams.get('at'),
  };
}

export function formatEventFilter({ types, localDateTime }: EventFilter): string {
  return createSearchParams({ type: types, at: localDateTime ?? [] }).toString();
}

/** Orders reports by age, then fixed cameras by street, with the unnamed ones last. */
function sortEvents(events: readonly RoadEvent[]): RoadEvent[] {
  const reports = events
    .filter((event) => !event.isFixed)
    .map((event) => ({ event, startMs: Date.parse(event.validFrom) }))
    .sort((first, second) => second.startMs - first.startMs)
    .map(({ event }) => event);
  const fixedCameras = events
    .filter((event) => event.isFixed)
    .sort(
      (first, second) =>
        Number(!first.street) - Number(!second.street) ||
        STREET_COLLATOR.compare(first.street, second.street),
    );
  return [...reports, ...fixedCameras];
}

/** Owns the filter and its events. The layout calls it, so both persist across child routes. */
export function useRoadMapState() {
  const [searchParams] = useSearchParams();
  const [filter, setFilter] = useState(() => parseEventFilter(searchParams));
  const isLive = filter.localDateTime === null;
  const activeAtMs = parseLocalDateTime(filter.localDateTime ?? '');
  const isFilterValid = isLive || activeAtMs !== null;
  const query = useQuery({ ...createEventListQuery(activeAtMs), enabled: isFilterValid });
  const { data, dataUpdatedAt } = query;
  const syncedAtMs = data?.staleSince ? Date.parse(data.staleSince) : dataUpdatedAt;
  const nowMs = useCurrentTimeMs();

  const allEvents = isFilterValid ? data?.events : undefined;
  const sortedEvents = useMemo(() => sortEvents(allEvents ?? []), [allEvents]);
  const events = useMemo(
    () =>
      sortedEvents
        .filter((event) => filter.types.length === 0 || filter.types.includes(event.type))
        .filter((event) => !isLive || getRoadEventPhase(event, nowMs) === 'active'),
    [sortedEvents, filter.types, isLive, nowMs],
  );
  const isEventStale = (event: RoadEvent) => isLive && isRoadEventStale(event, nowMs, syncedAtMs);

  return { filter, setFilter, isLive, isFilterValid, query, events, isEventStale, nowMs };
}

export function useRoadMap() {
  return useOutletContext<ReturnType<typeof useRoadMapState>>();
}
