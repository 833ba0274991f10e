import type { Coordinates } from '@guide/core/geo';

// SQLite on a phone has no R*Tree, so positions are stored on an integer grid. The grid is linear in
// longitude and latitude. Its unit is about 0.4 m along both axes at Hungary's latitude.

const GRID_BIT_COUNT = 26;
export const X_UNITS_PER_DEGREE = 2 ** GRID_BIT_COUNT / 360;
export const Y_UNITS_PER_DEGREE = X_UNITS_PER_DEGREE * 1.5;

/** `y >> BAND_SHIFT` is a band of latitude 1.6 km high, within which an index orders places by `x`. */
export const BAND_SHIFT = 12;

/** The map zoom levels whose cells are counted in advance. */
export const MIN_COUNTED_ZOOM = 3;
export const MAX_COUNTED_ZOOM = 14;

export interface GridPoint {
  x: number;
  y: number;
}

export function toGridPoint({ lat, lon }: Coordinates): GridPoint {
  return {
    x: Math.round((lon + 180) * X_UNITS_PER_DEGREE),
    y: Math.round((lat + 90) * Y_UNITS_PER_DEGREE),
  };
}

export function fromGridPoint({ x, y }: GridPoint): Coordinates {
  return { lat: y / Y_UNITS_PER_DEGREE - 90, lon: x / X_UNITS_PER_DEGREE - 180 };
}

/** Returns the shift that turns a grid coordinate into a cell of 64 dp at the integer `zoom`. */
export function getCellShift(zoom: number): number {
  return GRID_BIT_COUNT - 3 - zoom;
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first: number, last: number): number[] {
  const range: number[] = [];
  for (let value = first; value <= last; value += 1) range.push(value);
  return range;
}
