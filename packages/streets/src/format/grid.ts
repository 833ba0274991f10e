import type { BoundingBox } from '@guide/core/geo';

/**
 * Coordinates are stored in hundredths of an arcsecond (31 cm of latitude). At this resolution
 * every point on Earth has a key that is a safe integer.
 */
export const UNITS_PER_DEGREE = 360_000;
/** 0.01°, or about 1,100 by 750 m in Hungary. */
export const UNITS_PER_TILE = 3600;

export interface TileAddress {
  row: number;
  column: number;
}

export function convertToUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

/** Returns the tile row of a latitude, or the tile column of a longitude. */
function getTileIndex(degrees: number): number {
  return Math.floor(convertToUnits(degrees) / UNITS_PER_TILE);
}

/** Returns one number that identifies a pair of coordinates in units, or a tile's row and column. */
export function getGridKey(y: number, x: number): number {
  return y * (360 * UNITS_PER_DEGREE + 1) + x;
}

export function listTilesInBox(box: BoundingBox): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let row = getTileIndex(box.minLat); row <= getTileIndex(box.maxLat); row++) {
    for (let column = getTileIndex(box.minLon); column <= getTileIndex(box.maxLon); column++) {
      addresses.push({ row, column });
    }
  }
  return addresses;
}
