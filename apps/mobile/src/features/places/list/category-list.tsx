import { PLACE_CATEGORY_TRAITS, type PlaceCategory } from '@guide/core/places';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui';
import { BankPicker } from '../banks/bank-picker';
import { useOwnBank } from '../banks/use-own-bank';
import { PlaceList } from './place-list';
import { PlaceSearchBar } from './place-search-bar';
import { usePlaceSearch, type PlaceFilter } from './use-place-search';

export function CategoryList({ category }: { category: PlaceCategory }) {
  const { t } = useTranslation('places');
  const hasRanking = category === 'attraction';
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const search = usePlaceSearch({
    category,
    order: hasRanking && !isNearestFirst ? 'significance' : 'distance',
  });
  const filters: PlaceFilter[] =
    PLACE_CATEGORY_TRAITS[category].advertising === 'common'
      ? ['openNow', 'discount', 'ownCards']
      : ['openNow'];
  if (useOwnBank(category)) filters.unshift('ownBank');
  return (
    <>
      <PlaceSearchBar
        search={search}
        filters={filters}
        leadingChip={
          hasRanking && (
            <Chip
              label={t('list.nearestFirst')}
              icon={ArrowUpNarrowWide}
              isSelected={isNearestFirst}
              onPress={() => setIsNearestFirst(!isNearestFirst)}
            />
          )
        }
      />
      {category === 'atm' && <BankPicker />}
      <PlaceList search={search} />
    </>
  );
}
