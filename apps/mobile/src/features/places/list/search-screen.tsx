import { PLACE_CATEGORIES } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChipRow, Screen, SearchField, Section } from '../../../ui';
import { getSearchWords } from '../storage/search-words';
import { CategoryRow } from './category-row';
import { PlaceFilterChips } from './place-filter-chips';
import { PlaceList } from './place-list';
import { usePlaceSearch } from './use-place-search';

const MIN_CATEGORY_QUERY_LENGTH = 3;

/** Searches every category across the country. A word such as "patika" also offers its category. */
export function SearchScreen() {
  const { t } = useTranslation('places');
  const search = usePlaceSearch();
  const queryText = getSearchWords(search.searchText).join(' ');
  const matchingCategory =
    queryText.length >= MIN_CATEGORY_QUERY_LENGTH &&
    PLACE_CATEGORIES.find((category) => {
      const keywords = getSearchWords(t(`categories.${category}.keywords`));
      return ` ${keywords.join(' ')}`.includes(` ${queryText}`);
    });

  return (
    <Screen title={t('search.title')} isScrollable={false}>
      <Section>
        <SearchField
          label={t('search.everywhere')}
          value={search.searchText}
          onChangeText={search.setSearchText}
          autoFocus
        />
      </Section>
      <ChipRow>
        <PlaceFilterChips search={search} filters={['openNow', 'discount']} />
      </ChipRow>
      {matchingCategory && <CategoryRow category={matchingCategory} />}
      {search.isNarrowed ? (
        <PlaceList
          search={search}
          initialRadiusKm={Infinity}
          isEmptyStateHidden={Boolean(matchingCategory)}
        />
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
