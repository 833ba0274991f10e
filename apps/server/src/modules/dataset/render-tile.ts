import { sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database';
import { baseMapFeatures } from './tables';

const TILE_EXTENT = 4096;
/** Lines extend this far past the edge, in tile units, so that wide strokes join across tiles. */
const TILE_BUFFER = 64;

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Returns a Mapbox vector tile, which has no bytes where the base map is empty. */
export async function renderTile(database: Database, { zoom, x, y }: TileAddress): Promise<Buffer> {
  const { rows } = await database.execute<{ bytes: Buffer }>(sql`
    SELECT ST_AsMVT(tile_feature, layer, ${TILE_EXTENT}) AS bytes
    FROM ${baseMapFeatures} AS feature, LATERAL (
      SELECT kind, name, ref, population, ST_AsMVTGeom(
        geometry, ST_TileEnvelope(${zoom}, ${x}, ${y}), ${TILE_EXTENT}, ${TILE_BUFFER}
      ) AS geometry
    ) AS tile_feature
    WHERE min_zoom <= ${zoom}::int AND max_zoom >= ${zoom}::int
      AND feature.geometry && ST_TileEnvelope(${zoom}, ${x}, ${y}, margin => ${TILE_BUFFER / TILE_EXTENT})
    GROUP BY layer`);
  return Buffer.concat(rows.map(({ bytes }) => bytes));
}
