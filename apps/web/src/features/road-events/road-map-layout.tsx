import type { Map as MapLibre } from 'maplibre-gl';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useMatch, useParams } from 'react-router';
import { BaseMap, MapContext } from '../../map';
import { EventMarkers } from './event-markers';
import classes from './road-events.module.css';
import { useRoadMapState } from './use-road-map';

/** One map that stays in place while the panel beside it follows the route. */
export function RoadMapLayout() {
  const { t } = useTranslation('roadEvents');
  const [map, setMap] = useState<MapLibre | null>(null);
  const roadMap = useRoadMapState();
  const selectedEventId = useParams().id;
  const isReporting = useMatch('/report') !== null;

  return (
    <div className={classes.layout}>
      <MapContext value={map}>
        <Outlet context={roadMap} />
      </MapContext>
      <div className={classes.map}>
        <BaseMap label={t('mapLabel')} onMapCreate={setMap}>
          <EventMarkers
            events={roadMap.events}
            isEventStale={roadMap.isEventStale}
            omittedEventId={selectedEventId}
            hasLinks={!isReporting}
          />
        </BaseMap>
      </div>
    </div>
  );
}
