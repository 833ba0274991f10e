import { datasetRoutes } from '@guide/core/contracts/dataset';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { findLoadedManifest, findRoadBearing, searchSettlements } from './queries';

const CACHE_CONTROL = 'public, max-age=300';

export function registerDatasetRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(datasetRoutes.getDescription, async ({ reply }) => {
    const manifest = await findLoadedManifest(database);
    if (!manifest) throw new ProblemError(404, 'dataset-not-loaded', 'data:load has not been run');
    reply.header('cache-control', CACHE_CONTROL);
    return manifest;
  });

  router.registerRoute(datasetRoutes.getRoadBearing, async ({ query }) => ({
    bearingDegrees: await findRoadBearing(database, query),
  }));

  router.registerRoute(datasetRoutes.searchSettlements, async ({ query, reply }) => {
    const settlements = await searchSettlements(database, query.searchText);
    reply.header('cache-control', CACHE_CONTROL);
    return { settlements };
  });
}
