import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import TramFront from 'lucide-react-native/icons/tram-front';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui';
import type { PlaceFilter, PlaceSearch } from './use-place-search';

const FILTER_ICONS: Record<PlaceFilter, LucideIcon> = {
  openNow: Clock,
  discount: Tag,
  parkAndRide: TramFront,
  ownCards: WalletCards,
};

interface PlaceFilterChipsProps {
  search: PlaceSearch;
  filters: readonly PlaceFilter[];
}

export function PlaceFilterChips({ search, filters }: PlaceFilterChipsProps) {
  const { t } = useTranslation('places');
  return filters.map((filter) => (
    <Chip
      key={filter}
      label={t(`filters.${filter}`)}
      icon={FILTER_ICONS[filter]}
      isSelected={search.activeFilters.includes(filter)}
      onPress={() => search.toggleFilter(filter)}
    />
  ));
}
