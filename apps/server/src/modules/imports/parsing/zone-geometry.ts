import { isDeepStrictEqual } from 'node:util';
import { getDistanceMeters, type Coordinates, type MultiPolygon } from '@guide/core/geo';
import { MAX_ZONE_POSITION_COUNT } from '@guide/core/parking';
import { z } from 'zod';
import { InvalidRecordError, quoteValue } from './errors';
import { parsePosition, validatePosition } from './positions';

/** A position has up to five: itself, three numbers, and its share of the ring and the polygon. */
const MAX_JSON_VALUE_COUNT = 5 * MAX_ZONE_POSITION_COUNT;
/** Wider than any city. An outlier vertex would extend the zone over other settlements. */
const MAX_RING_SPAN_METERS = 50_000;

export const scalarTextSchema = z.union([z.string(), z.number()]).transform(String);

const nationalRingSchema = z.array(z.object({ lat: scalarTextSchema, long: scalarTextSchema }));
const ringsSchema = z.array(z.array(z.array(z.number()).min(2)));
const geometrySchema = z.looseObject({ type: z.string() });
const polygonSchema = z.object({ coordinates: ringsSchema });
const multiPolygonSchema = z.object({ coordinates: z.array(ringsSchema) });
const collectionSchema = z.object({ geometries: z.array(geometrySchema) });

/** Runs before the schemas, which would report each of millions of invalid values. */
function assertGeometrySize(geometry: unknown): void {
  const values = [geometry];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) {
      if (values.push(child) <= MAX_JSON_VALUE_COUNT) continue;
      throw new InvalidRecordError(
        `polygon must have at most ${MAX_ZONE_POSITION_COUNT} positions`,
        { code: 'invalid-geometry' },
      );
    }
  }
}

function listPolygons(geometry: z.infer<typeof geometrySchema>): z.infer<typeof ringsSchema>[] {
  if (geometry.type === 'Polygon') return [polygonSchema.parse(geometry).coordinates];
  return geometry.type === 'MultiPolygon' ? multiPolygonSchema.parse(geometry).coordinates : [];
}

function readGeoJsonPolygons(value: unknown): Coordinates[][][] {
  const geometry = geometrySchema.safeParse(value).data;
  if (!geometry) throw new InvalidRecordError('geometry is missing', { code: 'invalid-geometry' });
  // A conversion from KML puts a zone's outline and its label point into a collection.
  const geometries = collectionSchema.safeParse(geometry).data?.geometries ?? [geometry];
  const polygons = geometries.flatMap(listPolygons);
  if (polygons.length === 0) {
    throw new InvalidRecordError(`geometry of type ${quoteValue(geometry.type)} has no polygon`, {
      code: 'invalid-geometry',
    });
  }
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lon, lat]) => validatePosition({ lat, lon }))),
  );
}

function readNationalPolygons(geometry: unknown[]): Coordinates[][][] {
  const ring = nationalRingSchema.parse(geometry);
  return [[ring.map(({ lat, long }) => parsePosition({ lat, lon: long }))]];
}

function assertRingSpan([origin, ...vertices]: Coordinates[]): void {
  const outlier =
    origin && vertices.find((vertex) => getDistanceMeters(origin, vertex) > MAX_RING_SPAN_METERS);
  if (!outlier) return;
  throw new InvalidRecordError(
    `vertex lat ${outlier.lat}, lon ${outlier.lon} is over ${MAX_RING_SPAN_METERS} m from the first of its ring`,
    { code: 'invalid-geometry' },
  );
}

/** Closes a ring that the source left open. */
function convertRing(ring: Coordinates[]): [number, number][] {
  const isClosed = isDeepStrictEqual(ring[0], ring.at(-1));
  return (isClosed ? ring : [...ring, ...ring.slice(0, 1)]).map(({ lat, lon }) => [lon, lat]);
}

/** Reads a GeoJSON geometry, or the national operator's array of points. */
export function parseZoneGeometry(geometry: unknown): MultiPolygon {
  assertGeometrySize(geometry);
  const polygons = Array.isArray(geometry)
    ? readNationalPolygons(geometry)
    : readGeoJsonPolygons(geometry);
  polygons.flat().forEach(assertRingSpan);
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(convertRing)) };
}
