import { coordinatesSchema, type Coordinates } from '@guide/core/geo';
import { findChild, findText, type XmlElement } from '../../../infrastructure/xml';
import { RecordIssue } from './errors';

const LAT_LON_SYSTEM_PATTERN = /WGS.?84|ETRS.?89(-LatLonh?)?$|\b(4326|4258|4937|4979)$/i;
const LON_LAT_SYSTEM_PATTERN = /CRS:?84$/i;

function createCoordinates(lat: number | undefined, lon: number | undefined): Coordinates {
  const { data } = coordinatesSchema.safeParse({ lat, lon });
  if (!data) throw new RecordIssue('error', 'latitude or longitude is not a number of degrees');
  return data;
}

/** Returns the first coordinates in `element`. Publishers write latitude 0 for an unknown position. */
export function findCoordinates(element: XmlElement | undefined): Coordinates | undefined {
  const lat = Number(findText(element, 'latitude') ?? 0);
  return lat === 0 ? undefined : createCoordinates(lat, Number(findText(element, 'longitude')));
}

export function parseLineString(lineString: XmlElement): Coordinates[] {
  const { srsName = 'WGS 84', srsDimension } = lineString.attributes;
  const isLonFirst = LON_LAT_SYSTEM_PATTERN.test(srsName);
  if (!isLonFirst && !LAT_LON_SYSTEM_PATTERN.test(srsName))
    throw new RecordIssue('error', 'srsName is neither WGS 84 nor ETRS89');
  const values = (findChild(lineString, 'posList')?.text ?? '').split(/\s+/).map(Number);
  const dimensionCount = srsDimension === '3' ? 3 : 2;
  if (values.length % dimensionCount !== 0)
    throw new RecordIssue('error', 'the length of posList does not fit srsDimension');
  return Array.from({ length: values.length / dimensionCount }, (_, index) => {
    const [first, second] = [values[index * dimensionCount], values[index * dimensionCount + 1]];
    return isLonFirst ? createCoordinates(second, first) : createCoordinates(first, second);
  }).filter(({ lat }) => lat !== 0);
}
