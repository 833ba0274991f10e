import type { Street, StreetLookup } from '../src';

/** Returns `street` for every position. `null` behaves as a position with no road near it. */
export function createFakeStreetLookup(
  street: Street | null = { name: 'Minta utca', settlement: 'Budapest' },
): StreetLookup {
  return { findStreet: () => street };
}
