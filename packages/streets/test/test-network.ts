import { offsetCoordinates, type Coordinates } from '@guide/core/geo';
import { createBufferSource, openStreetNetwork, type StreetNetwork } from '../src';
import { createStreetFileEncoder, type Road, type SettlementLookup } from '../src/encoder';

/** Meters east and north of the test origin. */
export type Point = readonly [east: number, north: number];
/** Points, or their short form: `'0,0 0,500'`. */
export type Path = readonly Point[] | string;

/** A tile corner, so that the roads of most tests span several tiles. */
const TEST_ORIGIN: Coordinates = { lat: 47.5, lon: 19.05 };

export function convertToCoordinates([east, north]: Point): Coordinates {
  return offsetCoordinates(offsetCoordinates(TEST_ORIGIN, 90, east), 0, north);
}

export function convertPath(path: Path): Coordinates[] {
  if (typeof path !== 'string') return path.map(convertToCoordinates);
  return path.split(' ').map((pair) => {
    const [east = NaN, north = NaN] = pair.split(',').map(Number);
    return convertToCoordinates([east, north]);
  });
}

export function createTestRoad(path: Path, attributes: Partial<Road> = {}): Road {
  const coordinates = convertPath(path).map(({ lat, lon }) => [lon, lat]);
  return { coordinates, roadClass: 'secondary', ...attributes };
}

export function encodeTestRoads(roads: Road[], settlementLookup?: SettlementLookup): Uint8Array {
  const encoder = createStreetFileEncoder();
  for (const road of roads) encoder.addRoad(road);
  return encoder.encodeFile(settlementLookup);
}

export function createTestNetwork(
  roads: Road[],
  settlementLookup?: SettlementLookup,
): StreetNetwork {
  return openStreetNetwork(createBufferSource(encodeTestRoads(roads, settlementLookup)));
}
