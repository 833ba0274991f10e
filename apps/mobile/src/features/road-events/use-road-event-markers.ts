import type { BoundingBox } from '@guide/core/geo';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/use-formatter';
import type { MapMarker } from '../../platform/map/map-component';
import { useRoadEventService } from './context';
import { createRoadEventMarkers } from './road-event-markers';
import { useRoadEventTime } from './use-road-event-time';

export function useRoadEventMarkers(
  bounds: BoundingBox | null | undefined,
  { omitsFixedCameras = false } = {},
): MapMarker[] {
  const { t } = useTranslation('roadEvents');
  const formatter = useFormatter();
  const roadEvents = useRoadEventService();
  const events = useStore(roadEvents.store, (state) => state.events);
  const { timeMs, syncedAtMs } = useRoadEventTime();

  return useMemo(
    () =>
      bounds
        ? createRoadEventMarkers(events, {
            bounds,
            omitsFixedCameras,
            timeMs,
            syncedAtMs,
            t,
            formatter,
          })
        : [],
    [bounds, events, formatter, omitsFixedCameras, syncedAtMs, t, timeMs],
  );
}
