import type { ServerModule } from '../../server-module';
import { registerDatasetRoutes } from './routes';

export { findCoverage, findLoadedManifest, findNearestStreet, isCoveredByDataset } from './queries';
export { replaceGeography } from './replace-geography';

export const datasetModule: ServerModule = { registerRoutes: registerDatasetRoutes };
