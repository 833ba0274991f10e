import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Coordinates, MultiPolygon } from '../../lib/geo';

export function isWithinCoverage(coverage: MultiPolygon, { lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], coverage);
}
