import { readFile } from 'node:fs/promises';
import { offsetCoordinates, type Coordinates } from '@guide/core/geo';
import { createZoneIndex, NEIGHBOR_MARGIN_METERS } from '@guide/core/parking';
import { getTestDataPath } from '@guide/core/test/test-data';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../test';
import { withDatabase } from '../../infrastructure/database';
import { parseParkingZones } from '../imports';

const POINT_COUNT = 10_000;
const ACCURACY_METERS = 15;
const RADIUS_METERS = ACCURACY_METERS + NEIGHBOR_MARGIN_METERS;
/** The app measures on a sphere, which differs from the ellipsoid by up to 0.3% in Hungary. */
const TOLERANCE_METERS = RADIUS_METERS * 0.004;
/** Hungary's national grid, in metres. */
const GRID_SRID = sql.raw('23700');

/** Returns each point's distance to the nearby zone codes. PostGIS reads the source file itself. */
async function queryDistances(zonesJson: string, points: Coordinates[]) {
  const testDatabase = await createTestDatabase();
  onTestFinished(() => testDatabase.drop());
  return withDatabase(testDatabase.url, async (database) => {
    await database.execute(sql`CREATE TABLE source_zones (code text, area geometry)`);
    await database.execute(sql`CREATE INDEX ON source_zones USING gist (area)`);
    await database.execute(sql`
      INSERT INTO source_zones
      SELECT zone ->> 'zoneid', ST_MakeValid(ST_MakePolygon(ST_AddPoint(ring, ST_StartPoint(ring))))
      FROM jsonb_array_elements(${zonesJson}::jsonb -> 'zones') AS zone, LATERAL (
        SELECT ST_MakeLine(
          ST_Point((value ->> 'long')::float, (value ->> 'lat')::float, 4326) ORDER BY ordinality
        ) AS ring
        FROM jsonb_array_elements(zone -> 'geometry') WITH ORDINALITY
      ) AS outline`);
    const { rows } = await database.execute<{ distances: Record<string, number> | null }>(sql`
      SELECT (
        SELECT jsonb_object_agg(code, distance) FROM (
          SELECT code, min(CASE WHEN ST_Distance(area, point) = 0 THEN 0 ELSE greatest(1e-9,
            ST_Distance(ST_Transform(area, ${GRID_SRID}), ST_Transform(point, ${GRID_SRID}))
          ) END) AS distance
          FROM source_zones WHERE ST_DWithin(area, point, 0.001) GROUP BY code
        ) AS nearby_zones
      ) AS distances
      FROM jsonb_array_elements(${JSON.stringify(points)}::jsonb) WITH ORDINALITY,
        ST_Point((value ->> 'lon')::float, (value ->> 'lat')::float, 4326) AS point
      ORDER BY ordinality`);
    return rows.map(({ distances }) => Object.entries(distances ?? {}));
  });
}

it('detects the same zones and neighbours as PostGIS around the real polygons', async () => {
  const bytes = await readFile(getTestDataPath('imports/parking-zones-2018.json'));
  const { entries } = await parseParkingZones({ bytes });
  const zones = entries.map(({ record }) => ({ ...record, id: record.code }));
  const rings = zones.flatMap(({ polygon }) => polygon.coordinates.flat());
  expect(rings).toHaveLength(584);

  const offsets = fc.noBias(fc.tuple(fc.nat(), fc.nat(359), fc.integer({ min: 1, max: 120 })));
  const points = fc.sample(offsets, POINT_COUNT).map(([vertexIndex, heading, meters], index) => {
    const ring = rings[index % rings.length]!;
    const [lon, lat] = ring[vertexIndex % ring.length]!;
    return offsetCoordinates({ lat, lon }, heading + 0.5, meters);
  });
  const distancesByPoint = await queryDistances(bytes.toString(), points);
  const zoneIndex = createZoneIndex(zones);
  const detections = points.map((point) => zoneIndex.detectZone(point, ACCURACY_METERS));

  const mismatches = points.filter((_, index) => {
    const listCodesWithin = (maxMeters: number) =>
      distancesByPoint[index]!.flatMap(([code, meters]) => (meters <= maxMeters ? code : []));
    const { zone, neighbors } = detections[index]!;
    const listedCodes = neighbors.concat(zone ?? []).map(({ code }) => code);
    return !(
      (zone ? listCodesWithin(0).includes(zone.code) : listCodesWithin(0).length === 0) &&
      listCodesWithin(RADIUS_METERS - TOLERANCE_METERS).every((code) =>
        listedCodes.includes(code),
      ) &&
      listedCodes.every((code) => listCodesWithin(RADIUS_METERS + TOLERANCE_METERS).includes(code))
    );
  });

  expect(mismatches).toEqual([]);
  expect(detections.filter(({ zone }) => zone).length).toBeGreaterThan(2000);
  expect(detections.filter(({ zone }) => !zone).length).toBeGreaterThan(2000);
  expect(detections.filter(({ neighbors }) => neighbors.length > 0).length).toBeGreaterThan(2000);
});
