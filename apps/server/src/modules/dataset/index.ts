import type { ServerModule } from '../../server-module';
import { registerDatasetRoutes } from './routes';
import { registerTileRoutes } from './tile-routes';

export { loadGeocoder } from './geocoder';
export { findCoverage, findLoadedManifest, findNearestStreet, isCoveredByDataset } from './queries';
export { lockDataset, replaceGeography } from './replace-geography';

export const datasetModule: ServerModule = {
  routeGroups: [registerDatasetRoutes, registerTileRoutes],
};
