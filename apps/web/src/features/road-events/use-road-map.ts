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
  /** Empty means every type. */
  types: string[];
  /** The value of the date and time field, or `null` for the live map. */
  localDateTime: string | null;
}

export interface ShownEvent extends RoadEvent {
  isStale: boolean;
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
function compareEvents(first: RoadEvent, second: RoadEvent): number {
  if (first.isFixed !== second.isFixed) return first.isFixed ? 1 : -1;
  if (!first.isFixed) return Date.parse(second.validFrom) - Date.parse(first.validFrom);
  return (
    Number(!first.street) - Number(!second.street) ||
    STREET_COLLATOR.compare(first.street, second.street)
  );
}

/** Owns the filter and its events. The layout calls it, so both survive a change of panel. */
export function useRoadMapState() {
  const [searchParams] = useSearchParams();
  const [filter, setFilter] = useState(() => parseEventFilter(searchParams));
  const isLive = filter.localDateTime === null;
  const activeAtMs = parseLocalDateTime(filter.localDateTime ?? '');
  const isFilterValid = isLive || activeAtMs !== null;
  const query = useQuery({ ...createEventListQuery(activeAtMs), enabled: isFilterValid });
  const { data, dataUpdatedAt } = query;
  const nowMs = useCurrentTimeMs();

  const events = useMemo((): ShownEvent[] => {
    if (!data || !isFilterValid) return [];
    return data.events
      .filter((event) => filter.types.length === 0 || filter.types.includes(event.type))
      .filter((event) => !isLive || getRoadEventPhase(event, nowMs) === 'active')
      .map((event) => ({
        ...event,
        isStale: isLive && isRoadEventStale(event, nowMs, dataUpdatedAt),
      }))
      .sort(compareEvents);
  }, [data, dataUpdatedAt, filter.types, isFilterValid, isLive, nowMs]);

  return { filter, setFilter, isLive, isFilterValid, query, events, nowMs };
}

export function useRoadMap() {
  return useOutletContext<ReturnType<typeof useRoadMapState>>();
}
