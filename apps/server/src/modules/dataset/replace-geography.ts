import { MAX_TILE_ZOOM } from '@guide/core/contracts/dataset';
import { createSearchKey } from '@guide/core/text';
import { createDatasetError, type BaseMapProperties, type Dataset } from '@guide/dataset';
import { sql } from 'drizzle-orm';
import { splitIntoBatches, type Transaction } from '../../infrastructure/database';
import { findPostgresError } from '../../infrastructure/database/database-errors';
import { baseMapFeatures, loadedDataset, MIN_DETAIL_ZOOM, settlements } from './tables';

const MIN_ZOOM_BY_KIND: Record<BaseMapProperties['kind'], number> = {
  country: 0,
  city: 4,
  water: 4,
  motorway: 5,
  trunk: 5,
  primary: 7,
  residential: 8,
  town: 8,
  secondary: 9,
  park: 10,
  village: 10,
  tertiary: 11,
  district: 12,
  minor: 13,
  service: 14,
};
const KIND_MIN_ZOOM = sql`(${JSON.stringify(MIN_ZOOM_BY_KIND)}::jsonb -> kind)::int`;
/** In Web Mercator units, for tiles of 512 pixels. */
const PIXEL_SIZE_AT_ZOOM_0 = 78_271.5;
const MIN_AREA_SIDE_PIXELS = 3;
/** A data exception, a missing value, or a geometry that PostGIS rejects. */
const INVALID_DATA_SQL_STATE_PATTERN = /^(22|23502|XX000)/;

function convertToGeometry(geoJson: object) {
  return sql`ST_GeomFromGeoJSON(${JSON.stringify(geoJson)}::text)`;
}

async function insertBaseMapBatch(transaction: Transaction, featuresJson: string): Promise<void> {
  const minAreaSide = PIXEL_SIZE_AT_ZOOM_0 * MIN_AREA_SIDE_PIXELS;
  await transaction.execute(sql`
    WITH feature AS MATERIALIZED (
      SELECT layer, kind, name, ref, population,
        ST_Transform(ST_GeomFromGeoJSON(geometry), 3857) AS geometry
      FROM json_to_recordset(${featuresJson}::json)
        AS line (layer text, kind text, name text, ref text, population int, geometry text)
    )
    INSERT INTO ${baseMapFeatures} (layer, kind, name, ref, population, geometry, max_zoom, min_zoom)
    SELECT feature.*, ${MAX_TILE_ZOOM}, least(${MAX_TILE_ZOOM}, greatest(${KIND_MIN_ZOOM}, CASE
      WHEN layer = 'roads' THEN ${MIN_DETAIL_ZOOM}
      WHEN ST_Area(geometry) > 0 THEN ceil(ln(${minAreaSide} / sqrt(ST_Area(geometry))) / ln(2))
    END))
    FROM feature`);
}

async function insertBaseMap(transaction: Transaction, dataset: Dataset): Promise<void> {
  try {
    for await (const batch of dataset.readBaseMapBatches()) {
      await insertBaseMapBatch(transaction, batch);
    }
  } catch (error) {
    const { code = '', message } = findPostgresError(error) ?? {};
    if (!INVALID_DATA_SQL_STATE_PATTERN.test(code)) throw error;
    throw createDatasetError(`${dataset.baseMapPath} has an invalid feature: ${message}`);
  }
}

async function insertOverviewFeatures(transaction: Transaction): Promise<void> {
  const maxZoom = MIN_DETAIL_ZOOM - 1;
  const tolerance = PIXEL_SIZE_AT_ZOOM_0 / 2 ** MIN_DETAIL_ZOOM;
  await transaction.execute(sql`
    INSERT INTO ${baseMapFeatures} (layer, kind, min_zoom, max_zoom, geometry)
    SELECT layer, kind, ${KIND_MIN_ZOOM}, ${maxZoom}::int,
      (ST_Dump(ST_Simplify(ST_LineMerge(ST_Collect(geometry)), ${tolerance}))).geom
    FROM ${baseMapFeatures}
    WHERE layer = 'roads' AND ${KIND_MIN_ZOOM} <= ${maxZoom}
    GROUP BY layer, kind
    UNION ALL
    SELECT 'boundaries', 'country', ${MIN_ZOOM_BY_KIND.country}, ${MAX_TILE_ZOOM},
      ST_Subdivide(ST_Transform(ST_Boundary(coverage), 3857))
    FROM ${loadedDataset}`);
}

/** Blocks another load until the transaction ends, but no reader. */
export async function lockDataset(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`LOCK TABLE ${loadedDataset} IN EXCLUSIVE MODE`);
}

/**
 * Replaces the manifest, the settlements and the base map. It deletes instead of truncating, so
 * tiles are served from the previous dataset until the transaction commits.
 */
export async function replaceGeography(transaction: Transaction, dataset: Dataset): Promise<void> {
  const { coverage, ...manifest } = dataset.manifest;
  await transaction.delete(loadedDataset);
  await transaction
    .insert(loadedDataset)
    .values({ manifest, coverage: convertToGeometry(coverage) });

  await transaction.delete(settlements);
  for (const batch of splitIntoBatches(dataset.settlements)) {
    await transaction.insert(settlements).values(
      batch.map((settlement) => ({
        ...settlement,
        searchKey: createSearchKey(settlement.name),
        boundary: convertToGeometry(settlement.boundary),
      })),
    );
  }

  await transaction.delete(baseMapFeatures);
  await insertBaseMap(transaction, dataset);
  await insertOverviewFeatures(transaction);
  await transaction.execute(sql`ANALYZE ${baseMapFeatures}, ${settlements}`);
}
