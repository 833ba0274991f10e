import type { ServerModule } from '../../server-module';
import { registerDatasetRoutes } from './routes';
import { registerTileRoutes } from './tile-routes';

export { findCoverage, findLoadedManifest, findNearestStreet, isCoveredByDataset } from './queries';
export { lockDataset, replaceGeography } from './replace-geography';

export const datasetModule: ServerModule = {
  registerRoutes(router, context) {
    registerDatasetRoutes(router, context);
    registerTileRoutes(router, context);
  },
};
