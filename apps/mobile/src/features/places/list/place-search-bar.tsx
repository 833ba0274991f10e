import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Tag from 'lucide-react-native/icons/tag';
import TramFront from 'lucide-react-native/icons/tram-front';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, SearchBar } from '../../../ui';
import { useWalletCards } from '../../wallet';
import type { PlaceFilter, PlaceSearch } from './use-place-search';

const FILTER_ICONS: Record<PlaceFilter, LucideIcon> = {
  openNow: Clock,
  discount: Tag,
  parkAndRide: TramFront,
  ownCards: WalletCards,
  ownBank: Landmark,
};

interface PlaceSearchBarProps {
  search: PlaceSearch;
  /** `ownCards` appears only when the wallet has a card. */
  filters: readonly PlaceFilter[];
  autoFocus?: boolean;
  /** Precedes the filters. */
  leadingChip?: ReactNode;
}

/** The search field and the filters above a list or a map of places. */
export function PlaceSearchBar({ search, filters, autoFocus, leadingChip }: PlaceSearchBarProps) {
  const { t } = useTranslation('places');
  const hasCards = useWalletCards().length > 0;
  const visibleFilters = filters.filter(
    (filter) => filter !== 'ownCards' || hasCards || search.activeFilters.includes(filter),
  );
  return (
    <SearchBar
      label={t(search.criteria.category ? 'search.inCategory' : 'search.everywhere')}
      value={search.searchText}
      onChangeText={search.setSearchText}
      autoFocus={autoFocus}
    >
      {leadingChip}
      {visibleFilters.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          icon={FILTER_ICONS[filter]}
          isSelected={search.activeFilters.includes(filter)}
          onPress={() => search.toggleFilter(filter)}
        />
      ))}
    </SearchBar>
  );
}
