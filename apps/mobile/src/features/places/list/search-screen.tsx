import { PLACE_CATEGORIES } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../ui';
import { CategoryRow } from './category-row';
import { PlaceList } from './place-list';
import { PlaceSearchBar } from './place-search-bar';
import { usePlaceSearch } from './use-place-search';

/** Searches every category across the country. */
export function SearchScreen() {
  const { t } = useTranslation('places');
  const search = usePlaceSearch();
  return (
    <Screen title={t('search.title')} isScrollable={false}>
      <PlaceSearchBar search={search} filters={['openNow', 'discount', 'ownCards']} autoFocus />
      {search.isNarrowed ? (
        <PlaceList search={search} initialRadiusKm={Infinity} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {PLACE_CATEGORIES.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
