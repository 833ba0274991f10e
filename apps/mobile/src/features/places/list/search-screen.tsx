import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../ui';
import { ORDERED_CATEGORIES } from '../category-order';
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
          {ORDERED_CATEGORIES.map((category) => (
            <CategoryRow key={category} category={category} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
