import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { datasetRoutes } from '@guide/core/contracts/dataset';
import { MINUTE_MS } from '@guide/core/time';
import { LRUCache } from 'lru-cache';
import type { Router } from '../../infrastructure/http';
import { createWorkQueue } from '../../infrastructure/work-queue';
import type { ServerContext } from '../../server-module';
import { renderTile, type TileAddress } from './render-tile';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_TILE_COUNT = 10_000;
/** Also the longest time for which an instance serves a replaced dataset's tiles. */
const CACHE_TTL_MS = 10 * MINUTE_MS;
const CACHE_CONTROL = 'public, max-age=3600';
/** Each render occupies a database connection, and reports need the rest of the pool. */
const RENDER_CONCURRENCY = 2;

const compressWithGzip = promisify(gzip);

export function registerTileRoutes(router: Router, { database }: ServerContext): void {
  const enqueueTask = createWorkQueue({ concurrency: RENDER_CONCURRENCY });
  const tileCache = new LRUCache<string, { bytes: Buffer; gzipBytes: Buffer }, TileAddress>({
    max: MAX_CACHED_TILE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bytes, gzipBytes }) => bytes.length + gzipBytes.length,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleTile, { context: address }) {
      const bytes = await enqueueTask(() => renderTile(database, address));
      return { bytes, gzipBytes: await compressWithGzip(bytes) };
    },
  });

  router.registerRoute(datasetRoutes.getTile, async ({ params, request, reply }) => {
    const key = `${params.zoom}/${params.x}/${params.y}`;
    const { bytes, gzipBytes } = await tileCache.forceFetch(key, { context: params });
    reply.headers({ 'cache-control': CACHE_CONTROL, vary: 'accept-encoding, origin' });
    if (bytes.length === 0) {
      reply.status(204);
      return bytes;
    }
    reply.type(datasetRoutes.getTile.responseMediaType);
    if (!negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) return bytes;
    reply.header('content-encoding', 'gzip');
    return gzipBytes;
  });
}
