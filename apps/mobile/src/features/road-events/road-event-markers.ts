import type { Formatter } from '@guide/core/format';
import { containsCoordinates, type BoundingBox } from '@guide/core/geo';
import {
  getEventNameKey,
  getRoadEventPhase,
  isRoadEventStale,
  type RoadEvent,
} from '@guide/core/road-events';
import { getEventLegendKind } from '@guide/design/map-style';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../platform/map/map-component';

interface MarkerOptions {
  bounds: BoundingBox;
  omitsFixedCameras?: boolean;
  timeMs: number;
  syncedAtMs: Parameters<typeof isRoadEventStale>[2];
  t: TFunction<'roadEvents'>;
  formatter: Formatter;
}

/** Returns a marker for each active event within `bounds`. Its `id` is the event's. */
export function createRoadEventMarkers(
  events: readonly (RoadEvent & { isPending?: boolean })[],
  { bounds, omitsFixedCameras, timeMs, syncedAtMs, t, formatter }: MarkerOptions,
): MapMarker[] {
  // A call of `t` takes 0.1 ms on Hermes, and every pan can show hundreds of events.
  const namesByKey: Record<string, string> = {};
  const badges = { stale: t('badges.stale'), pending: t('badges.pending') };

  return events
    .filter(
      (event) =>
        !(omitsFixedCameras && event.isFixed) &&
        containsCoordinates(bounds, event) &&
        getRoadEventPhase(event, timeMs) === 'active',
    )
    .map((event) => {
      const acknowledgedAppearance = isRoadEventStale(event, timeMs, syncedAtMs)
        ? 'stale'
        : undefined;
      const appearance = event.isPending ? 'pending' : acknowledgedAppearance;
      const nameKey = getEventNameKey(event);
      const name = (namesByKey[nameKey] ??= t(nameKey));
      return {
        id: event.id,
        lat: event.lat,
        lon: event.lon,
        kind: getEventLegendKind(event),
        label: [name, formatter.formatRoadName(event.street), appearance && badges[appearance]]
          .filter(Boolean)
          .join(', '),
        appearance,
      };
    });
}
