import { mapReleaseRoutes } from '@guide/core/contracts/map-release';
import { LRUCache } from 'lru-cache';
import { createBulkReadHandler, ProblemError, type Router } from '../../infrastructure/http';
import { createWorkQueue } from '../../infrastructure/work-queue';
import type { ModuleGauge, ServerContext } from '../../server-module';
import { findMapChunk, findMapRelease, findMapStatus } from './map-release';

/** Twice Hungary's files. Responses share the cached buffers, so a slow client holds no copy. */
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** A CDN may keep a chunk. A phone's HTTP cache would only store the map a second time. */
const CHUNK_CACHE_CONTROL = 'public, max-age=0, s-maxage=604800';

export function registerMapReleaseRoutes(router: Router, { database, clock }: ServerContext): void {
  const enqueueTask = createWorkQueue({ concurrency: 1 });
  const chunkCache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (chunk) => chunk.length,
    ignoreFetchAbort: true,
    fetchMethod: (sha256) => enqueueTask(() => findMapChunk(database, sha256)),
  });

  router.registerRoute(
    mapReleaseRoutes.getRelease,
    createBulkReadHandler(mapReleaseRoutes.getRelease, async ({ query: { publishedAfter } }) => ({
      release: await findMapRelease(database, publishedAfter ? Date.parse(publishedAfter) : 0),
    })),
  );

  router.registerRoute(mapReleaseRoutes.getChunk, async ({ params: { sha256 }, reply }) => {
    const chunk = await chunkCache.fetch(sha256);
    if (!chunk) throw new ProblemError(404, 'not-found', `No current chunk has sha256 ${sha256}`);
    reply.type(mapReleaseRoutes.getChunk.responseMediaType);
    reply.header('cache-control', CHUNK_CACHE_CONTROL);
    return chunk;
  });

  router.registerRoute(mapReleaseRoutes.getStatus, async () => ({
    status: await findMapStatus(database, clock),
  }));
}

export const mapAgeGauge: ModuleGauge = {
  name: 'map_age_seconds',
  help: "Time since the date of the map's data",
  async readValues({ database, clock }) {
    return [{ value: (await findMapStatus(database, clock))?.ageSeconds ?? Infinity }];
  },
};
