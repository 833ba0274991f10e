import { getOpeningHours } from '@guide/core/compiled-hours';
import type { Place } from '@guide/core/places';
import type { PlaceQuery } from '@guide/replica/places';
import { useState } from 'react';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { toggleItem } from '../../../ui';
import { useShopCardMatcher, useWalletCards } from '../../wallet';

export type PlaceFilter = 'openNow' | 'discount' | 'parkAndRide' | 'ownCards';

/** The text and filters of a search. The list or map supplies its origin and radius. */
export interface PlaceSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  activeFilters: readonly PlaceFilter[];
  toggleFilter: (filter: PlaceFilter) => void;
  /** Whether any text or filter narrows the results. */
  isNarrowed: boolean;
  resetSearch: () => void;
  timeMs: number;
  criteria: Omit<PlaceQuery, 'origin' | 'radiusMeters' | 'limit'>;
  /** Identifies `criteria`, including the values that its predicate reads. */
  queryKey: readonly unknown[];
}

export function usePlaceSearch({
  category,
  order,
}: Pick<PlaceQuery, 'category' | 'order'> = {}): PlaceSearch {
  const [searchText, setSearchText] = useState('');
  const [activeFilters, setActiveFilters] = useState<readonly PlaceFilter[]>([]);
  const timeMs = useCurrentTimeMs();
  const cards = useWalletCards();
  const findCards = useShopCardMatcher();
  const isActive = (filter: PlaceFilter) => activeFilters.includes(filter);

  const matchesPlace = (place: Place) =>
    (!isActive('ownCards') || findCards(place).length > 0) &&
    (!isActive('openNow') || getOpeningHours(place)?.isOpen(timeMs) === true);

  return {
    searchText,
    setSearchText,
    activeFilters,
    toggleFilter: (filter) => setActiveFilters(toggleItem(activeFilters, filter)),
    isNarrowed: searchText.trim() !== '' || activeFilters.length > 0,
    resetSearch() {
      setSearchText('');
      setActiveFilters([]);
    },
    timeMs,
    criteria: {
      category,
      order,
      searchText,
      eventsEndAfterMs: category ? undefined : timeMs,
      flags: {
        hasHours: isActive('openNow') || undefined,
        hasDiscount: isActive('discount') || undefined,
        isParkAndRide: isActive('parkAndRide') || undefined,
      },
      predicate: isActive('openNow') || isActive('ownCards') ? matchesPlace : undefined,
    },
    queryKey: [
      category,
      order,
      searchText,
      activeFilters,
      (!category || isActive('openNow')) && timeMs,
      isActive('ownCards') && cards.map(({ name, cardProgramId }) => [name, cardProgramId]),
    ],
  };
}
