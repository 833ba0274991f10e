import { coordinatesSchema, type Coordinates } from '@guide/core/geo';
import {
  convertLatitude,
  convertLongitude,
  convertPosition,
  isWithinHungaryBounds,
} from '@guide/core/text-values';
import { createCellParser } from './cell-values';
import { InvalidRecordError } from './errors';
import { addUnits } from './table-format';

/** The smallest EOV northing in Hungary is above this many metres. */
const MIN_PROJECTED_VALUE = 30_000;

const DEGREE_UNITS = ['fok', 'WGS84'];

export const POSITION_HEADERS = {
  lat: addUnits(
    [
      'szélesség',
      'lat',
      'latitude',
      'földrajzi szélesség',
      'északi szélesség',
      'szélességi',
      'GPS szélesség',
      'GPS koordináta szélesség',
      'GPS lat',
      'GPS N',
      'WGS84 szélesség',
      'WGS84 lat',
    ],
    DEGREE_UNITS,
  ),
  lon: addUnits(
    [
      'hosszúság',
      'lon',
      'longitude',
      'lng',
      'long',
      'földrajzi hosszúság',
      'keleti hosszúság',
      'hosszúsági',
      'GPS hosszúság',
      'GPS koordináta hosszúság',
      'GPS lon',
      'GPS E',
      'WGS84 hosszúság',
      'WGS84 lon',
    ],
    DEGREE_UNITS,
  ),
  coordinates: addUnits(
    ['koordináták', 'koordináta', 'GPS', 'GPS koordináta', 'GPS koordináták'],
    DEGREE_UNITS,
  ),
  // EOV columns are recognized so that their rows are rejected with the cause.
  x: ['EOV Y'],
  y: ['EOV X'],
};
type PositionField = keyof typeof POSITION_HEADERS;

export const POSITION_FIELD_SETS: PositionField[][] = [['lat', 'lon'], ['coordinates'], ['x', 'y']];

export function isPositionField(field: string): boolean {
  return field in POSITION_HEADERS;
}

const parseLatitude = createCellParser(
  `WGS 84 degrees such as 47.5 or 47°30'0"N`,
  convertLatitude,
  'invalid-position',
);
const parseLongitude = createCellParser(
  `WGS 84 degrees such as 19.05 or 19°3'0"E`,
  convertLongitude,
  'invalid-position',
);

const parsePair = createCellParser(
  'a latitude and a longitude such as 47.5, 19.05',
  convertPosition,
  'invalid-position',
);

/** Throws for the errors that have a known hint, and for a value out of range. */
export function validatePosition({ lat = NaN, lon = NaN }: Partial<Coordinates>): Coordinates {
  if (isWithinHungaryBounds({ lat, lon })) return { lat, lon };
  if (Math.min(lat, lon) > MIN_PROJECTED_VALUE) {
    throw new InvalidRecordError(
      `lat ${lat}, lon ${lon} are not degrees: they are projected, as EOV is, or lack the decimal point; export them as WGS 84 (EPSG:4326)`,
      { code: 'projected-position' },
    );
  }
  if (isWithinHungaryBounds({ lat: lon, lon: lat })) {
    throw new InvalidRecordError(`lat ${lat} and lon ${lon} are swapped`, {
      code: 'swapped-position',
    });
  }
  return coordinatesSchema.parse({ lat, lon });
}

/** Reads the first of `POSITION_FIELD_SETS` that `cells` has. */
export function parsePosition(cells: Partial<Record<PositionField, string>>): Coordinates {
  if (cells.lat !== undefined && cells.lon !== undefined) {
    return validatePosition({
      lat: parseLatitude('lat', cells.lat),
      lon: parseLongitude('lon', cells.lon),
    });
  }
  return validatePosition(
    parsePair('coordinates', cells.coordinates) ?? {
      lat: parseLatitude('y', cells.y),
      lon: parseLongitude('x', cells.x),
    },
  );
}
