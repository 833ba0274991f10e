import type { PlaceCategory } from '@guide/core/places';
import { PlaceList } from './place-list';
import { PlaceSearchBar } from './place-search-bar';
import { usePlaceSearch, type PlaceFilter } from './use-place-search';

const CATEGORIES_WITHOUT_DISCOUNTS: readonly PlaceCategory[] = ['atm', 'police', 'tobacco'];

export function CategoryList({ category }: { category: PlaceCategory }) {
  const search = usePlaceSearch({ category });
  const filters: PlaceFilter[] = CATEGORIES_WITHOUT_DISCOUNTS.includes(category)
    ? ['openNow']
    : ['openNow', 'discount', 'ownCards'];
  return (
    <>
      <PlaceSearchBar search={search} filters={filters} />
      <PlaceList search={search} />
    </>
  );
}
