import type { Place } from '@guide/core/places';
import { isPromotionActive, type Promotion } from '@guide/core/promotions';
import { MINUTE_MS } from '@guide/core/time';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { useRuntime } from '../../hooks/use-runtime';

export function useActivePromotions(): Promotion[] {
  const timeMs = useCurrentTimeMs(MINUTE_MS);
  const records = useStore(useRuntime().publicData.promotions.store, (state) => state.records);
  return useMemo(
    () => records.filter((promotion) => isPromotionActive(promotion, timeMs)),
    [records, timeMs],
  );
}

/** Returns a function that updates the promotions and their shops ahead of the next poll. */
export function usePromotionRefresh(): () => Promise<void> {
  const { publicData, sync } = useRuntime();
  return useCallback(async () => {
    const feeds = [publicData.promotions, publicData.places];
    await Promise.all(feeds.map(({ synchronize }) => sync.runTask(synchronize)));
  }, [publicData, sync]);
}

export function usePlacePromotions({ id, hasOwner }: Place): Promotion[] {
  const refreshPromotions = usePromotionRefresh();
  const ownedPlaceId = hasOwner ? id : null;
  // A push message can announce a promotion that is newer than the replica.
  useFocusEffect(
    useCallback(() => {
      if (ownedPlaceId !== null) void refreshPromotions();
    }, [ownedPlaceId, refreshPromotions]),
  );
  return useActivePromotions().filter(({ placeId }) => placeId === id);
}
