import type { Settlement } from '@guide/core/contracts/dataset';
import { RADIANS_PER_DEGREE, type Coordinates, type MultiPolygon } from '@guide/core/geo';
import { createSearchKey } from '@guide/core/text';
import { desc, sql } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { STREET_RADIUS_METERS } from './nearest-streets';
import { baseMapFeatures, loadedDataset, settlements } from './tables';

const MAX_SETTLEMENT_RESULT_COUNT = 10;

function createPoint({ lat, lon }: Coordinates) {
  return sql`ST_SetSRID(ST_MakePoint(${lon}, ${lat}), 4326)`;
}

export async function findLoadedManifest(executor: SqlExecutor) {
  const [row] = await executor.select({ manifest: loadedDataset.manifest }).from(loadedDataset);
  return row?.manifest;
}

export async function findCoverage(executor: SqlExecutor): Promise<MultiPolygon | undefined> {
  const [row] = await executor
    .select({ coverage: sql<MultiPolygon>`ST_AsGeoJSON(${loadedDataset.coverage})::json` })
    .from(loadedDataset);
  return row?.coverage;
}

/** Returns those of `positions` that the dataset covers, which is none until one is loaded. */
export async function filterCoveredPositions<TPosition extends Coordinates>(
  executor: SqlExecutor,
  positions: readonly TPosition[],
): Promise<TPosition[]> {
  if (positions.length === 0) return [];
  const inputs = positions.map(({ lat, lon }, index) => ({ index, lat, lon }));
  const { rows } = await executor.execute<{ index: number }>(sql`
    SELECT index
    FROM ${loadedDataset},
      json_to_recordset(${JSON.stringify(inputs)}) AS input (index int, lat float8, lon float8)
    WHERE ST_Intersects(coverage, ST_SetSRID(ST_MakePoint(lon, lat), 4326))`);
  return rows.flatMap(({ index }) => positions[index] ?? []);
}

export async function isCoveredByDataset(
  executor: SqlExecutor,
  position: Coordinates,
): Promise<boolean> {
  return (await filterCoveredPositions(executor, [position])).length > 0;
}

/** Returns the axis of the nearest road in whole degrees below 180, or `null` if none is near. */
export async function findRoadBearing(
  executor: SqlExecutor,
  position: Coordinates,
): Promise<number | null> {
  if (!(await isCoveredByDataset(executor, position))) return null;
  const projectedPoint = sql`ST_Transform(${createPoint(position)}, 3857)`;
  const radius = STREET_RADIUS_METERS / Math.cos(position.lat * RADIANS_PER_DEGREE);
  const { rows } = await executor.execute<{ bearing: number | null }>(sql`
    SELECT degrees(ST_Azimuth(ST_StartPoint(segment.geom), ST_EndPoint(segment.geom)))::integer % 180 AS bearing
    FROM ${baseMapFeatures}, ST_DumpSegments(geometry) AS segment
    WHERE layer = 'roads' AND ST_DWithin(geometry, ${projectedPoint}, ${radius})
    ORDER BY ST_Distance(segment.geom, ${projectedPoint}) LIMIT 1`);
  return rows[0]?.bearing ?? null;
}

/** Orders an exact match first, then prefixes, then by population. */
export function searchSettlements(
  executor: SqlExecutor,
  searchText: string,
): Promise<Settlement[]> {
  const { name, searchKey, lat, lon, population, boundary } = settlements;
  const queryKey = createSearchKey(searchText);
  return executor
    .select({
      name,
      lat,
      lon,
      bounds: {
        minLat: sql<number>`ST_YMin(${boundary})`,
        minLon: sql<number>`ST_XMin(${boundary})`,
        maxLat: sql<number>`ST_YMax(${boundary})`,
        maxLon: sql<number>`ST_XMax(${boundary})`,
      },
    })
    .from(settlements)
    .where(sql`strpos(${searchKey}, ${queryKey}) > 0`)
    .orderBy(
      desc(sql`${searchKey} = ${queryKey}`),
      desc(sql`starts_with(${searchKey}, ${queryKey})`),
      desc(population),
      name,
    )
    .limit(MAX_SETTLEMENT_RESULT_COUNT);
}
