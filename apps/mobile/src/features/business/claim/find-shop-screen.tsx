import { isClaimable, type PlaceCategory } from '@guide/core/places';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { EmptyState, FormScrollView, QueryStatus, Screen, SearchBar } from '../../../ui';
import { ContributorGate } from '../../account';
import { PlaceRow, usePlaceQuery, useSearchOrigin } from '../../places';
import { useOwnPlaces } from '../../submissions';
import { getClaimHref, getShopHref } from '../business-paths';

const MAX_RESULT_COUNT = 50;
/** Unstaffed car parks and bicycle docks would crowd out the shops nearby. */
const SEARCH_ONLY_CATEGORIES: readonly PlaceCategory[] = ['carpark', 'cycling'];

export function FindShopScreen() {
  const { t } = useTranslation('business');
  return (
    <ContributorGate title={t('claim.find')} icon={Store} message={t('signIn')}>
      <ShopSearch />
    </ContributorGate>
  );
}

function ShopSearch() {
  const { t } = useTranslation(['business', 'places']);
  const timeMs = useCurrentTimeMs();
  const { origin, isUserPosition } = useSearchOrigin();
  const [searchText, setSearchText] = useState('');
  const query = usePlaceQuery(['claimable', origin, searchText], (places, signal) =>
    places.findPlaces({
      origin,
      searchText,
      radiusMeters: Infinity,
      limit: MAX_RESULT_COUNT,
      predicate: (place) =>
        isClaimable(place) &&
        (searchText !== '' || !SEARCH_ONLY_CATEGORIES.includes(place.category)),
      signal,
    }),
  );
  const { data: ownShops } = useOwnPlaces({ refetchInterval: false });

  function openShop(placeId: string): void {
    const isOwned = ownShops?.some(({ place }) => place.id === placeId);
    router.push(isOwned ? getShopHref(placeId) : getClaimHref(placeId));
  }

  function renderResults() {
    if (query.isError || !query.data?.length) {
      return (
        <FormScrollView>
          <QueryStatus
            queries={[query]}
            emptyState={
              <EmptyState
                icon={SearchX}
                title={t('places:list.nothingFound')}
                message={t('claim.notListed')}
                action={{
                  label: t('listing.create'),
                  onPress: () => router.replace('/business/listing'),
                }}
              />
            }
          />
        </FormScrollView>
      );
    }
    return (
      <FlashList
        data={query.data}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item: { place, distanceMeters } }) => (
          <PlaceRow
            place={place}
            distanceMeters={isUserPosition ? distanceMeters : undefined}
            timeMs={timeMs}
            onPress={openShop}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    );
  }

  return (
    <Screen title={t('claim.find')} isScrollable={false}>
      <SearchBar
        label={t('places:search.inCategory')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {renderResults()}
    </Screen>
  );
}
