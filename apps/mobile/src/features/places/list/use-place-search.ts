import type { Place } from '@guide/core/places';
import type { PlaceSearchQuery } from '@guide/replica/places';
import { useState } from 'react';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { toggleItem } from '../../../ui';
import { useShopCardMatcher, useWalletCards } from '../../wallet';
import { isBankAtm } from '../banks/banks';
import { useOwnBank } from '../banks/use-own-bank';

export type PlaceFilter = 'openNow' | 'discount' | 'parkAndRide' | 'ownCards' | 'ownBank';

/** The text and filters of a search. The list or map supplies its origin and radius. */
export interface PlaceSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  activeFilters: readonly PlaceFilter[];
  toggleFilter: (filter: PlaceFilter) => void;
  /** Whether any text or filter narrows the results. */
  isNarrowed: boolean;
  includesAddresses: boolean;
  resetSearch: () => void;
  criteria: Omit<PlaceSearchQuery, 'origin' | 'radiusMeters' | 'limit'>;
  /** Identifies `criteria`, including the values that its predicate reads. */
  queryKey: readonly unknown[];
}

interface PlaceSearchOptions extends Pick<PlaceSearchQuery, 'category' | 'order'> {
  initialText?: string;
  /** Ranks by match as well as distance, and finds addresses while no filter is active. */
  isGlobal?: boolean;
}

export function usePlaceSearch({
  category,
  order,
  initialText = '',
  isGlobal = false,
}: PlaceSearchOptions = {}): PlaceSearch {
  const [searchText, setSearchText] = useState(initialText);
  const [selectedFilters, setSelectedFilters] = useState<readonly PlaceFilter[]>(['ownBank']);
  const timeMs = useCurrentTimeMs();
  const cards = useWalletCards();
  const findCards = useShopCardMatcher();
  const ownBankId = useOwnBank(category);
  const activeFilters = selectedFilters.filter((filter) => filter !== 'ownBank' || ownBankId);
  const isActive = (filter: PlaceFilter) => activeFilters.includes(filter);
  const bankId = isActive('ownBank') ? ownBankId : null;

  const matchesPlace = (place: Place) =>
    (!isActive('ownCards') || findCards(place).length > 0) && (!bankId || isBankAtm(place, bankId));

  return {
    searchText,
    setSearchText,
    activeFilters,
    toggleFilter: (filter) => setSelectedFilters(toggleItem(selectedFilters, filter)),
    isNarrowed: searchText.trim() !== '' || activeFilters.length > 0,
    includesAddresses: isGlobal && activeFilters.length === 0,
    resetSearch() {
      setSearchText('');
      setSelectedFilters([]);
    },
    criteria: {
      category,
      order,
      searchText,
      timeMs,
      isOpenNow: isActive('openNow'),
      prefersNames: isGlobal,
      eventsEndAfterMs: category ? undefined : timeMs,
      flags: {
        hasDiscount: isActive('discount') || undefined,
        isParkAndRide: isActive('parkAndRide') || undefined,
      },
      predicate: isActive('ownCards') || bankId ? matchesPlace : undefined,
    },
    queryKey: [
      category,
      order,
      isGlobal,
      searchText,
      activeFilters,
      bankId,
      (!category || searchText !== '' || isActive('openNow')) && timeMs,
      isActive('ownCards') && cards.map(({ name, cardProgramId }) => [name, cardProgramId]),
    ],
  };
}
