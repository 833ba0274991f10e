import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { Button, EmptyState, IconButton, QueryStatus, Screen } from '../../ui';
import { usePreferenceService } from '../notification-preferences/context';
import { usePlaceQuery, useSearchOrigin } from '../places';
import { createFeedItems } from './promotion-feed';
import { PromotionList } from './promotion-list';
import { usePromotionPolling, useStoredPromotions } from './use-promotions';

function openPreferences(): void {
  router.push({ pathname: '/notification-preferences', params: { firstSection: 'promotions' } });
}

function useFeedItems() {
  const timeMs = useCurrentTimeMs();
  const { origin, isUserPosition } = useSearchOrigin();
  const promotions = useStoredPromotions();
  const placeIds = [...new Set(promotions.map(({ placeId }) => placeId))];
  const placeQuery = usePlaceQuery(['promoted-places', placeIds], ({ getPlaces }) =>
    getPlaces(placeIds),
  );
  const storedItems = useMemo(
    () => createFeedItems(promotions, placeQuery.data ?? [], origin),
    [promotions, placeQuery.data, origin],
  );
  return { items: storedItems.filter(({ endMs }) => timeMs < endMs), isUserPosition, placeQuery };
}

export function PromotionsScreen() {
  const { t } = useTranslation('promotions');
  const { promoCategories } = useStore(usePreferenceService().store);
  const { items, isUserPosition, placeQuery } = useFeedItems();
  const feedQuery = usePromotionPolling();
  const hasOptedIn = promoCategories.length > 0;

  return (
    <Screen
      title={t('title')}
      isScrollable={items.length === 0}
      headerActions={
        hasOptedIn && <IconButton icon={Bell} label={t('preferences')} onPress={openPreferences} />
      }
      footer={
        !hasOptedIn && <Button icon={Bell} label={t('preferences')} onPress={openPreferences} />
      }
    >
      {items.length === 0 ? (
        <QueryStatus
          queries={[placeQuery, feedQuery]}
          isLoading={placeQuery.isFetching || !feedQuery.isFetchedAfterMount}
          emptyState={
            <EmptyState
              icon={Tag}
              title={t('empty.title')}
              message={t(hasOptedIn ? 'empty.message' : 'noCategories.message')}
            />
          }
        />
      ) : (
        <PromotionList
          items={items}
          preferredCategories={promoCategories}
          showsDistance={isUserPosition}
          onRefresh={() => feedQuery.refetch({ throwOnError: true })}
        />
      )}
    </Screen>
  );
}
