import type { Place } from '@guide/core/places';
import { isPromotionActive, type Promotion } from '@guide/core/promotions';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { usePolledQuery } from '../../hooks/use-polled-query';
import { useRuntime } from '../../hooks/use-runtime';

/** Includes ended promotions, which stay in the replica while the device is offline. */
export function useStoredPromotions(): readonly Promotion[] {
  return useStore(useRuntime().publicData.promotions.store, (state) => state.records);
}

export function useActivePromotions(placeId?: string): Promotion[] {
  const timeMs = useCurrentTimeMs();
  const promotions = useStoredPromotions();
  return useMemo(
    () =>
      promotions
        .filter((promotion) => placeId === undefined || promotion.placeId === placeId)
        .filter((promotion) => isPromotionActive(promotion, timeMs)),
    [placeId, promotions, timeMs],
  );
}

/** Keeps the replicas of the promotions and their shops current while the screen is focused. */
export function usePromotionPolling(isEnabled = true) {
  const { promotions, places } = useRuntime().publicData;
  return usePolledQuery(
    ['promotion-replicas'],
    () => Promise.all([promotions.synchronizeData(), places.synchronizeData()]).then(() => null),
    { enabled: isEnabled },
  );
}

export function usePlacePromotions({ id, hasOwner = false }: Place): Promotion[] {
  // A push message can announce a promotion that is newer than the replica.
  usePromotionPolling(hasOwner);
  return useActivePromotions(id);
}
