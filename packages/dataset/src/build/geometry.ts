import type { BoundingBox, Coordinates, MultiPolygon } from '@guide/core/geo';
import simplify from 'simplify-js';
import type { OsmGeometry, Position } from './osm-feature';

const MIN_RING_LENGTH = 4;
const GRID_ROWS_PER_DEGREE = 100;

export function createEmptyBounds(): BoundingBox {
  return { minLat: Infinity, minLon: Infinity, maxLat: -Infinity, maxLon: -Infinity };
}

export function extendBounds(bounds: BoundingBox, positions: readonly Position[]): void {
  for (const [lon, lat] of positions) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
}

export function getAreaBounds(area: MultiPolygon): BoundingBox {
  const bounds = createEmptyBounds();
  extendBounds(bounds, area.coordinates.flat(2));
  return bounds;
}

/** Returns a point itself, or the centre of an area's bounding box. */
export function getCenter(geometry: Exclude<OsmGeometry, { type: 'LineString' }>): Coordinates {
  if (geometry.type === 'Point') {
    const [lon, lat] = geometry.coordinates;
    return { lat, lon };
  }
  const { minLat, minLon, maxLat, maxLon } = getAreaBounds(geometry);
  const getMidpoint = (min: number, max: number) => Number(((min + max) / 2).toFixed(7));
  return { lat: getMidpoint(minLat, maxLat), lon: getMidpoint(minLon, maxLon) };
}

/** Orders positions from west to east within narrow rows, which keeps neighbours together. */
export function compareInRowOrder(first: Coordinates, second: Coordinates): number {
  const getRowIndex = ({ lat }: Coordinates) => Math.floor(lat * GRID_ROWS_PER_DEGREE);
  return getRowIndex(first) - getRowIndex(second) || first.lon - second.lon;
}

export function createRectangle({ minLat, minLon, maxLat, maxLon }: BoundingBox): MultiPolygon {
  const ring: Position[] = [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export function simplifyArea(area: MultiPolygon, toleranceDegrees: number): MultiPolygon {
  function simplifyRing(ring: Position[]): Position[] {
    const points = simplify(
      ring.map(([x, y]) => ({ x, y })),
      toleranceDegrees,
      true,
    );
    return points.length < MIN_RING_LENGTH ? ring : points.map(({ x, y }) => [x, y]);
  }
  return { ...area, coordinates: area.coordinates.map((rings) => rings.map(simplifyRing)) };
}
