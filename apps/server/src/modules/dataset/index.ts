import type { ServerModule } from '../../server-module';
import { mapAgeGauge, registerMapReleaseRoutes } from './map-release-routes';
import { registerDatasetRoutes } from './routes';
import { registerTileRoutes } from './tile-routes';

export { followRoads, type RoadOffset } from './follow-road';
export { loadGeocoder } from './geocoder';
export { findMapRelease, publishMap } from './map-release';
export { findNearestStreet, findNearestStreets } from './nearest-streets';
export { filterCoveredPositions, findCoverage, findLoadedManifest } from './queries';
export { lockDataset, replaceGeography } from './replace-geography';

export const datasetModule: ServerModule = {
  routeGroups: [registerDatasetRoutes, registerMapReleaseRoutes, registerTileRoutes],
  gauges: [mapAgeGauge],
};
