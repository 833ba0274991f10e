import type { z } from 'zod';
import { containsCoordinates, type BoundingBox, type Coordinates } from '../../lib/geo';
import { convertDecimal } from './quantities';

const HUNGARY_BOUNDS: BoundingBox = { minLat: 45.7, minLon: 16.1, maxLat: 48.6, maxLon: 22.9 };
const SEXAGESIMAL_PATTERN =
  /^(\d{1,3}) ?[°º˚] ?([0-5]?\d(?:[.,]\d+)?) ?(?:['′’](?: ?([0-5]?\d(?:[.,]\d+)?) ?(?:["″”]|['’]{2})?)?)?$/;
/** In order of preference, since a comma can also be decimal and a space can follow a `°`. */
const PAIR_SEPARATORS = [/; ?|, /, / /, /,/, /(?<=[NÉ]) (?=\d)/, / (?=[EK])/];

export function isWithinHungaryBounds(position: Coordinates): boolean {
  return containsCoordinates(HUNGARY_BOUNDS, position);
}

export function isSwappedPosition({ lat, lon }: Coordinates): boolean {
  return isWithinHungaryBounds({ lat: lon, lon: lat });
}

export function checkPositionOrder(position: Coordinates, context: z.RefinementCtx): void {
  if (!isSwappedPosition(position)) return;
  const message = `lat ${position.lat} and lon ${position.lon} are swapped`;
  context.addIssue({ code: 'custom', path: ['lat'], message });
}

/** `hemispherePattern` matches the letter of the positive hemisphere, in English or Hungarian. */
function convertAngle(text: string, hemispherePattern: RegExp): number | undefined {
  const angle = text.trim().replace(hemispherePattern, '').trim();
  const match = SEXAGESIMAL_PATTERN.exec(angle);
  if (!match) return convertDecimal(angle.replace(/°$/, ''));
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((part: string | undefined) => convertDecimal(part ?? ''));
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(7));
}

export const convertLatitude = (text: string) => convertAngle(text, /^[NÉ]|[NÉ]$/);
export const convertLongitude = (text: string) => convertAngle(text, /^[EK]|[EK]$/);

/** Converts a latitude followed by a longitude. */
export function convertPosition(text: string): Coordinates | undefined {
  // `47,5` is one number.
  if (convertDecimal(text) !== undefined) return undefined;
  for (const separator of PAIR_SEPARATORS) {
    const [latText = '', lonText = '', excessText] = text.split(separator, 3);
    const [lat, lon] = [convertLatitude(latText), convertLongitude(lonText)];
    if (lat !== undefined && lon !== undefined && excessText === undefined) return { lat, lon };
  }
  return undefined;
}
