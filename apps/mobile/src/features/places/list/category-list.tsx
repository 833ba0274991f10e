import type { PlaceCategory } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { ChipRow, SearchField, Section } from '../../../ui';
import { useWalletCards } from '../../wallet';
import { PlaceFilterChips } from './place-filter-chips';
import { PlaceList } from './place-list';
import { usePlaceSearch, type PlaceFilter } from './use-place-search';

const CATEGORIES_WITHOUT_DISCOUNTS: readonly PlaceCategory[] = ['atm', 'police', 'tobacco'];

export function CategoryList({ category }: { category: PlaceCategory }) {
  const { t } = useTranslation('places');
  const search = usePlaceSearch({ category });
  const hasCards = useWalletCards().length > 0;

  const filters: PlaceFilter[] = ['openNow'];
  if (!CATEGORIES_WITHOUT_DISCOUNTS.includes(category)) {
    filters.push('discount');
    if (hasCards || search.activeFilters.includes('ownCards')) filters.push('ownCards');
  }

  return (
    <>
      <Section>
        <SearchField
          label={t('search.inCategory')}
          value={search.searchText}
          onChangeText={search.setSearchText}
        />
      </Section>
      <ChipRow>
        <PlaceFilterChips search={search} filters={filters} />
      </ChipRow>
      <PlaceList search={search} />
    </>
  );
}
