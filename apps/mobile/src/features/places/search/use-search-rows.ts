import type { Coordinates } from '@guide/core/geo';
import { useRuntime } from '../../../hooks/use-runtime';
import { usePlaceQuery } from '../hooks/use-place-query';
import type { PlaceSearch } from '../list/use-place-search';
import { findSearchRows } from './search-rows';

/** Without a row, `distantMatchMeters` is the distance of a match beyond `radiusKm`, if any. */
export function useSearchRows(
  search: PlaceSearch,
  origin: Coordinates,
  radiusKm: number,
  limit: number,
) {
  const { loadAddressIndex, platform } = useRuntime();
  return usePlaceQuery(
    ['list', origin, String(radiusKm), limit, ...search.queryKey],
    async (places, signal) => {
      // Places stay searchable when the index cannot be read.
      const addressIndex = search.criteria.prefersNames
        ? await loadAddressIndex().catch((error: unknown) => void platform.reportError(error))
        : undefined;
      const query = { ...search.criteria, origin, radiusMeters: radiusKm * 1000, limit, signal };
      const response = await findSearchRows(places, addressIndex, query, search.includesAddresses);
      const distantResponse =
        response.rows.length === 0 && radiusKm < Infinity
          ? await places.searchPlaces({
              ...query,
              order: 'distance',
              radiusMeters: Infinity,
              limit: 1,
            })
          : undefined;
      return { ...response, distantMatchMeters: distantResponse?.results[0]?.distanceMeters };
    },
  );
}
