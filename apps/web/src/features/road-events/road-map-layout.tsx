import { MapProvider } from '@vis.gl/react-maplibre';
import { useTranslation } from 'react-i18next';
import { Outlet, useMatch, useParams } from 'react-router';
import { BaseMap, MapPortalProvider } from '../../map';
import { EventMarkers } from './event-markers';
import classes from './road-events.module.css';
import { useRoadMapState } from './use-road-map';

/** Keeps one map mounted while the child route selects the panel. */
export function RoadMapLayout() {
  const { t } = useTranslation('roadEvents');
  const roadMap = useRoadMapState();
  const selectedEventId = useParams().id;
  const isReporting = useMatch('/report') !== null;

  return (
    <div className={classes.layout}>
      <MapProvider>
        <MapPortalProvider>
          <Outlet context={roadMap} />
          <div className={classes.map}>
            <BaseMap label={t('mapLabel')}>
              <EventMarkers
                events={roadMap.events}
                isEventStale={roadMap.isEventStale}
                omittedEventId={selectedEventId}
                hasLinks={!isReporting}
              />
            </BaseMap>
          </div>
        </MapPortalProvider>
      </MapProvider>
    </div>
  );
}
