import { PLACE_CATEGORY_TRAITS, type PlaceCategory } from '@guide/core/places';
import { BankPicker } from '../banks/bank-picker';
import { useOwnBank } from '../banks/use-own-bank';
import { PlaceList } from './place-list';
import { PlaceSearchBar } from './place-search-bar';
import { usePlaceSearch, type PlaceFilter } from './use-place-search';

export function CategoryList({ category }: { category: PlaceCategory }) {
  const search = usePlaceSearch({ category });
  const filters: PlaceFilter[] =
    PLACE_CATEGORY_TRAITS[category].advertising === 'common'
      ? ['openNow', 'discount', 'ownCards']
      : ['openNow'];
  if (useOwnBank(category)) filters.unshift('ownBank');
  return (
    <>
      <PlaceSearchBar search={search} filters={filters} />
      {category === 'atm' && <BankPicker />}
      <PlaceList search={search} />
    </>
  );
}
