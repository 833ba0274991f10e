import { offsetCoordinates } from '@guide/core/geo';
import { compileOpeningHours } from '@guide/core/opening-hours';
import type { Place } from '@guide/core/places';

export const TEST_ORIGIN = { lat: 47.5, lon: 19.05 };

/** Returns a pharmacy that is named after its id and lies `distanceMeters` east of the origin. */
export function createTestPlace(
  id: string,
  distanceMeters: number,
  overrides: Partial<Place> = {},
): Place {
  return {
    id,
    name: id,
    category: 'pharmacy',
    ...offsetCoordinates(TEST_ORIGIN, 90, distanceMeters),
    address: '',
    source: 'provider',
    compiledHours: compileOpeningHours(overrides.hours),
    ...overrides,
  };
}
