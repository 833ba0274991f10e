import { containsCoordinates, type BoundingBox } from '@guide/core/geo';
import { getRoadEventPhase, isRoadEventStale } from '@guide/core/road-events';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { MapMarker } from '../../platform/map/map-component';
import { useRoadEventService } from './context';
import { useRoadEventTime } from './use-road-event-time';

/** Returns a marker for each active event within `bounds`. Its `id` is the event's. */
export function useRoadEventMarkers(bounds: BoundingBox | null | undefined): MapMarker[] {
  const { t } = useTranslation('roadEvents');
  const roadEvents = useRoadEventService();
  const events = useStore(roadEvents.store, (state) => state.events);
  const { timeMs, syncedAtMs } = useRoadEventTime();

  return useMemo(() => {
    if (!bounds) return [];
    return events
      .filter(
        (event) =>
          containsCoordinates(bounds, event) && getRoadEventPhase(event, timeMs) === 'active',
      )
      .map((event): MapMarker => {
        const acknowledgedAppearance = isRoadEventStale(event, timeMs, syncedAtMs)
          ? 'stale'
          : undefined;
        const appearance = event.isPending ? 'pending' : acknowledgedAppearance;
        const labelParts = [
          t(`types.${event.type}`),
          event.street,
          appearance && t(`badges.${appearance}`),
        ];
        return {
          id: event.id,
          lat: event.lat,
          lon: event.lon,
          kind: `event:${event.type}`,
          label: labelParts.filter(Boolean).join(', '),
          appearance,
        };
      });
  }, [bounds, events, syncedAtMs, t, timeMs]);
}
