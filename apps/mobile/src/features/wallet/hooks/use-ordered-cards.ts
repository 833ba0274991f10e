import { isCardExpired } from '@guide/core/cards';
import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { Place } from '@guide/core/places';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import type { LocationState } from '../../../runtime/location-tracker';
import { useShopCardMatcher, useWalletCards } from './use-wallet-cards';

/** Covers a hypermarket, and the error of a fix taken indoors. */
const NEARBY_RADIUS_METERS = 150;
const MAX_NEARBY_PLACE_COUNT = 200;
/** Ignoring smaller movements keeps GPS noise from reordering the cards during a tap. */
const MIN_MOVEMENT_METERS = 40;

function useNearbyPlaces(isEnabled: boolean): readonly Place[] {
  const { location, places, platform } = useRuntime();
  const [nearbyPlaces, setNearbyPlaces] = useState<readonly Place[]>([]);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      let origin: Coordinates | null = null;

      async function updatePlaces({ fix }: LocationState): Promise<void> {
        if (fix && origin && getDistanceMeters(origin, fix) < MIN_MOVEMENT_METERS) return;
        origin = fix;
        const results = fix
          ? await places.findPlaces({
              origin: fix,
              radiusMeters: NEARBY_RADIUS_METERS,
              limit: MAX_NEARBY_PLACE_COUNT,
            })
          : [];
        if (origin === fix) setNearbyPlaces(results.map((result) => result.place));
      }

      const handleLocation = (state: LocationState) =>
        void updatePlaces(state).catch(platform.reportError);
      handleLocation(location.store.getState());
      return location.store.subscribe(handleLocation);
    }, [isEnabled, location, places, platform]),
  );
  return nearbyPlaces;
}

/** Sorts the cards of nearby shops first, by ascending distance. */
export function useOrderedCards() {
  const cards = useWalletCards();
  const matchCards = useShopCardMatcher();
  const nearbyPlaces = useNearbyPlaces(cards.length > 0);
  return useMemo(() => {
    const nearbyCards = new Set(nearbyPlaces.flatMap(matchCards));
    return { cards: [...new Set([...nearbyCards, ...cards])], nearbyCards };
  }, [cards, matchCards, nearbyPlaces]);
}

/** Returns the unexpired card of the nearest matching shop. */
export function useNearbyCard() {
  const timeMs = useRuntime().platform.clock.getTimeMs();
  return [...useOrderedCards().nearbyCards].find((card) => !isCardExpired(card, timeMs));
}
