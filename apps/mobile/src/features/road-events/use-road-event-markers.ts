import { containsCoordinates, type BoundingBox } from '@guide/core/geo';
import { getRoadEventPhase, isRoadEventStale } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { useRuntime } from '../../hooks/use-runtime';
import type { MapMarker } from '../../platform/map/map-component';
import { useRoadEventService } from './context';

/** Returns a marker for each active event within `bounds`. Its `id` is the event's. */
export function useRoadEventMarkers(bounds: BoundingBox | null | undefined): MapMarker[] {
  const { t } = useTranslation('roadEvents');
  const { publicData } = useRuntime();
  const roadEvents = useRoadEventService();
  const events = useStore(roadEvents.store, (state) => state.events);
  const syncedAtMs = useStore(publicData.roadEvents.store, (state) => state.syncedAtMs);
  const timeMs = useCurrentTimeMs(10 * SECOND_MS);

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
