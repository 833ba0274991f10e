import { PLACE_CATEGORY_TRAITS, type PlaceCategory } from '@guide/core/places';
import { PlaceList } from './place-list';
import { PlaceSearchBar } from './place-search-bar';
import { usePlaceSearch, type PlaceFilter } from './use-place-search';

export function CategoryList({ category }: { category: PlaceCategory }) {
  const search = usePlaceSearch({ category });
  const filters: PlaceFilter[] =
    PLACE_CATEGORY_TRAITS[category].advertising === 'common'
      ? ['openNow', 'discount', 'ownCards']
      : ['openNow'];
  return (
    <>
      <PlaceSearchBar search={search} filters={filters} />
      <PlaceList search={search} />
    </>
  );
}
