import { PLACE_CATEGORIES } from '@guide/core/places';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Screen, SectionHeading, useAsyncAction } from '../../../ui';
import { useSearchService } from '../context';
import type { Destination } from '../destination/destination';
import { CategoryRow } from '../list/category-row';
import { MapToggleButton } from '../list/map-toggle-button';
import { PlaceList } from '../list/place-list';
import { PlaceSearchBar } from '../list/place-search-bar';
import { usePlaceSearch } from '../list/use-place-search';
import { openDestination } from '../place-routes';
import { FavoriteRows } from './favorites';
import { RecentDestinations } from './recent-destinations';
import { ResultMap } from './result-map';
import { favoriteKindSchema } from './search-service';

/**
 * Searches addresses and every category across the country. The parameter `q` is the initial text.
 * With `saveAs`, the selected result becomes Home or Work.
 */
export function SearchScreen() {
  const { t } = useTranslation('places');
  const { loadAddressIndex, platform } = useRuntime();
  const { addRecentDestination, setFavorite } = useSearchService();
  const { q: initialText = '', saveAs } = useLocalSearchParams();
  const { data: favoriteKind } = favoriteKindSchema.safeParse(saveAs);
  const search = usePlaceSearch({ initialText: String(initialText), isGlobal: true });
  const [isMapShown, setIsMapShown] = useState(false);

  // The index loads while the keyboard opens.
  useEffect(
    () => void loadAddressIndex().catch(platform.reportError),
    [loadAddressIndex, platform],
  );

  const { run: selectDestination } = useAsyncAction(async (destination: Destination) => {
    if (favoriteKind) {
      await setFavorite(favoriteKind, destination);
      router.back();
    } else {
      openDestination(destination);
      await addRecentDestination(destination);
    }
  });

  return (
    <Screen
      title={t(favoriteKind ? `favorites.${favoriteKind}.title` : 'search.title')}
      isScrollable={false}
      headerActions={
        search.isNarrowed && <MapToggleButton isMapShown={isMapShown} onChange={setIsMapShown} />
      }
    >
      <PlaceSearchBar
        search={search}
        filters={favoriteKind ? [] : ['openNow', 'discount', 'ownCards']}
        autoFocus={initialText === ''}
      />
      {search.isNarrowed && isMapShown && (
        <ResultMap search={search} onSelect={selectDestination} />
      )}
      {search.isNarrowed && !isMapShown && (
        <PlaceList search={search} initialRadiusKm={Infinity} onSelect={selectDestination} />
      )}
      {!search.isNarrowed && (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {!favoriteKind && <FavoriteRows />}
          <RecentDestinations onSelect={selectDestination} />
          {!favoriteKind && (
            <>
              <SectionHeading title={t('search.categories')} />
              {PLACE_CATEGORIES.map((category) => (
                <CategoryRow key={category} category={category} />
              ))}
            </>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
