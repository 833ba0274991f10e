import { placeRoutes } from '@guide/core/contracts/places';
import type { Place } from '@guide/core/places';
import { usePolledQuery } from '../../hooks/use-polled-query';
import { useUser } from '../../hooks/use-user';

export function useOwnPlaces(options?: { refetchInterval: false; enabled?: boolean }) {
  return usePolledQuery(
    ['own-places'],
    async (api) => (await api.request(placeRoutes.listOwnPlaces, {})).places,
    options,
  );
}

/** Returns whether the member owns `place`, or `null` until that is known. */
export function useIsOwner({ id, hasOwner }: Place): boolean | null {
  const mayBeOwner = useUser() !== null && hasOwner === true;
  const { data, isPending } = useOwnPlaces({ refetchInterval: false, enabled: mayBeOwner });
  if (!mayBeOwner) return false;
  return isPending ? null : (data?.some(({ place }) => place.id === id) ?? false);
}
