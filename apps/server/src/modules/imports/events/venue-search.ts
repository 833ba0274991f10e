import type { Coordinates } from '@guide/core/geo';
import { createSearchKey } from '@guide/core/text';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { SqlExecutor } from '../../../infrastructure/database';
import { findNearestStreets } from '../../dataset';
import { placeView } from '../../places';

const PART_SEPARATOR_PATTERN = /[,;()|]/;

/**
 * Returns a search for the theatre, museum or sight that an address such as "Nemzeti Színház, Budapest"
 * names. Names repeat across the country, so it must be the only one in the settlement at `locality`.
 */
export async function loadVenueSearch(executor: SqlExecutor) {
  const { name, lat, lon, category, status, event } = placeView;
  const rows = await executor
    .select({ name, position: { lat, lon } })
    .from(placeView)
    .where(and(eq(category, 'attraction'), eq(status, 'live'), isNull(event), ne(name, '')));
  const positionsByKey = new Map<string, Coordinates[]>();
  for (const row of rows) {
    const key = createSearchKey(row.name);
    positionsByKey.set(key, [...(positionsByKey.get(key) ?? []), row.position]);
  }

  return async (address: string, locality: Coordinates): Promise<Coordinates | undefined> => {
    const positions = address
      .split(PART_SEPARATOR_PATTERN)
      .flatMap((part) => positionsByKey.get(createSearchKey(part.trim())) ?? []);
    if (positions.length === 0) return undefined;
    const [expected, ...streets] = await findNearestStreets(executor, [locality, ...positions]);
    const matches = positions.filter(
      (_, index) => streets[index]?.settlement === expected?.settlement,
    );
    return expected?.settlement && matches.length === 1 ? matches[0] : undefined;
  };
}
