import { RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import { sql } from 'drizzle-orm';
import { getSingleRow, type SqlExecutor } from '../../infrastructure/database';
import { baseMapFeatures, settlements } from './tables';

export const STREET_RADIUS_METERS = 60;
/** Added to the distance of a road that is perpendicular to the heading. */
const CROSSING_PENALTY_METERS = 30;

interface StreetQuery extends Coordinates {
  /** A road along it is preferred to one across it. */
  heading?: number;
  /** A road with this number is preferred to any other. */
  roadNumber?: string;
}

interface NearestStreet {
  /** The road's name or number. Empty when no road with either is near. */
  street: string;
  roadNumber?: string;
  /** In either of the road's directions. Only for a query with a `heading`. */
  bearing?: number;
  settlement?: string;
}

/** Returns one result for each of `queries`, in their order. */
export async function findNearestStreets(
  executor: SqlExecutor,
  queries: readonly StreetQuery[],
): Promise<NearestStreet[]> {
  const searches = queries.map(({ lat, lon, heading, roadNumber }, index) => ({
    index,
    lat,
    lon,
    heading,
    number: roadNumber,
    scale: 1 / Math.cos(lat * RADIANS_PER_DEGREE),
  }));
  const penalty = sql`coalesce(sin(azimuth - radians(heading)) ^ 2, 0) * ${CROSSING_PENALTY_METERS} * scale`;
  const hasNumber = sql`(number = ANY(string_to_array(ref, ';'))) IS TRUE`;
  // Only a query with a heading needs the segments. OFFSET 0 makes the planner skip them for the others.
  const { rows } = await executor.execute<{ result: NearestStreet }>(sql`
    WITH search AS MATERIALIZED (
      SELECT *, ST_Transform(point, 3857) AS projected, ${STREET_RADIUS_METERS} * scale AS radius
      FROM json_to_recordset(${JSON.stringify(searches)})
          AS input (index int, lat float8, lon float8, heading float8, number text, scale float8),
        ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS point
    )
    SELECT json_strip_nulls(json_build_object(
      'street', coalesce(road.name, road.number, ''), 'roadNumber', road.number, 'bearing', road.bearing,
      'settlement', (SELECT name FROM ${settlements} WHERE ST_Intersects(boundary, point) LIMIT 1)
    )) AS result
    FROM search LEFT JOIN LATERAL (
      SELECT name, CASE WHEN ${hasNumber} THEN number ELSE split_part(ref, ';', 1) END AS number,
        degrees(azimuth) AS bearing
      FROM ${baseMapFeatures} LEFT JOIN LATERAL (
        SELECT ST_Azimuth(ST_StartPoint(geom), ST_EndPoint(geom)) AS azimuth, geom
        FROM ST_DumpSegments(geometry) WHERE heading IS NOT NULL AND geom && ST_Expand(projected, radius) OFFSET 0
      ) AS segment ON true
      WHERE layer = 'roads' AND coalesce(name, ref) IS NOT NULL
        AND ST_DWithin(geometry, projected, radius)
      ORDER BY ${hasNumber} DESC, ST_Distance(coalesce(geom, geometry), projected) + ${penalty} LIMIT 1
    ) AS road ON true
    ORDER BY index`);
  return rows.map(({ result }) => result);
}

export async function findNearestStreet(
  executor: SqlExecutor,
  { lat, lon, heading }: Coordinates & { heading?: number },
): Promise<{ street: string; settlement?: string }> {
  const { street, settlement } = getSingleRow(
    await findNearestStreets(executor, [{ lat, lon, heading }]),
  );
  return { street, settlement };
}
