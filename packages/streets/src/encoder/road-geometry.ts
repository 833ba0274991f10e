import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@guide/core/geo';
import { convertToUnits, getGridKey, UNITS_PER_DEGREE } from '../format/grid';
import type { Road } from './road';

/** Short edges span few tiles, and follow the border of a built-up area closely. */
const MAX_EDGE_METERS = 300;

/**
 * Returns alternating longitudes and latitudes in grid units. Repeated vertices are dropped, and
 * segments longer than an edge are subdivided.
 */
export function quantizeVertices(coordinates: Road['coordinates']): number[] {
  const vertices: number[] = [];
  for (const [lon = NaN, lat = NaN] of coordinates) {
    if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) {
      throw new RangeError(`road coordinates must be [lon, lat], received [${lon}, ${lat}]`);
    }
    const x = convertToUnits(lon);
    const y = convertToUnits(lat);
    if (vertices.length === 0) vertices.push(x, y);
    const startX = vertices[vertices.length - 2]!;
    const startY = vertices[vertices.length - 1]!;
    const partCount = Math.ceil(measureSegmentMeters(startX, startY, x, y) / MAX_EDGE_METERS);
    for (let part = 1; part <= partCount; part++) {
      vertices.push(
        Math.round(startX + ((x - startX) * part) / partCount),
        Math.round(startY + ((y - startY) * part) / partCount),
      );
    }
  }
  return vertices;
}

/** Returns the grid keys of the vertices that occur more than once. */
export function findJunctionKeys(polylines: number[][]): Set<number> {
  const keys = new Float64Array(polylines.reduce((sum, { length }) => sum + length / 2, 0));
  let keyCount = 0;
  for (const vertices of polylines) {
    for (let index = 0; index < vertices.length; index += 2) {
      keys[keyCount++] = getGridKey(vertices[index + 1]!, vertices[index]!);
    }
  }
  keys.sort();
  return new Set(keys.filter((key, index) => key === keys[index + 1]));
}

/** Splits a polyline at each junction, and wherever a part would exceed `MAX_EDGE_METERS`. */
export function splitIntoEdges(vertices: number[], junctionKeys: Set<number>): number[][] {
  const edges: number[][] = [];
  let startIndex = 0;
  let lengthMeters = 0;
  for (let index = 0; index + 2 < vertices.length; index += 2) {
    const x = vertices[index]!;
    const y = vertices[index + 1]!;
    const segmentMeters = measureSegmentMeters(x, y, vertices[index + 2]!, vertices[index + 3]!);
    const isTooLong = lengthMeters + segmentMeters > MAX_EDGE_METERS;
    if (index > startIndex && (isTooLong || junctionKeys.has(getGridKey(y, x)))) {
      edges.push(vertices.slice(startIndex, index + 2));
      startIndex = index;
      lengthMeters = 0;
    }
    lengthMeters += segmentMeters;
  }
  edges.push(vertices.slice(startIndex));
  return edges;
}

function measureSegmentMeters(startX: number, startY: number, endX: number, endY: number): number {
  const lonScale = Math.cos((startY / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
  const lengthUnits = Math.hypot((endX - startX) * lonScale, endY - startY);
  return (lengthUnits / UNITS_PER_DEGREE) * METERS_PER_DEGREE;
}
