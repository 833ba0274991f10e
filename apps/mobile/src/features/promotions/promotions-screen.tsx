import { PROMOTION_CATEGORIES, type PromotionCategory } from '@guide/core/promotions';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/use-formatter';
import { useRuntime } from '../../hooks/use-runtime';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  Section,
  useAsyncAction,
} from '../../ui';
import { openPlace, usePlaceQuery, useSearchOrigin } from '../places';
import { createFeedItems, filterFeedItems, type FeedItem } from './promotion-feed';
import { PromotionRow } from './promotion-row';
import { useActivePromotions, usePromotionRefresh } from './use-promotions';

type FeedFilter = 'preferred' | 'all' | PromotionCategory;

function openPreferences(): void {
  router.push('/notification-preferences');
}

export function PromotionsScreen() {
  const { t } = useTranslation('promotions');
  const { promoCategories } = useStore(useRuntime().notificationPreferences.store);
  const { origin } = useSearchOrigin();
  const promotions = useActivePromotions();
  const refreshPromotions = usePromotionRefresh();
  useEffect(() => void refreshPromotions(), [refreshPromotions]);

  const placeIds = [...new Set(promotions.map(({ placeId }) => placeId))];
  const query = usePlaceQuery(['promoted-places', placeIds], async ({ getPlace }) =>
    (await Promise.all(placeIds.map(getPlace))).flatMap((place) => place ?? []),
  );
  const items = useMemo(
    () => query.data && createFeedItems(promotions, query.data, origin),
    [promotions, query.data, origin],
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerActions={<IconButton icon={Bell} label={t('preferences')} onPress={openPreferences} />}
      footer={
        promoCategories.length === 0 && (
          <Button variant="secondary" icon={Bell} label={t('optIn')} onPress={openPreferences} />
        )
      }
    >
      {query.isPending && <LoadingState />}
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {items &&
        (items.length > 0 ? (
          <Feed items={items} preferredCategories={promoCategories} />
        ) : (
          <EmptyFeed />
        ))}
    </Screen>
  );
}

function EmptyFeed() {
  const { t } = useTranslation('promotions');
  const { isOffline } = useStore(useRuntime().connectivity.store);
  return (
    <EmptyState
      icon={Tag}
      title={t('empty.title')}
      message={t(isOffline ? 'empty.offline' : 'empty.message')}
    />
  );
}

interface FeedProps {
  items: FeedItem[];
  preferredCategories: readonly PromotionCategory[];
}

function Feed({ items, preferredCategories }: FeedProps) {
  const { t } = useTranslation('promotions');
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<FeedFilter>('preferred');
  const refresh = useAsyncAction(usePromotionRefresh());

  const allOption = {
    filter: 'all',
    label: t('filters.all'),
    categories: PROMOTION_CATEGORIES,
  } as const;
  const options = [
    {
      filter: 'preferred',
      label: t('filters.preferred'),
      categories: preferredCategories,
    } as const,
    allOption,
    ...PROMOTION_CATEGORIES.filter((category) =>
      items.some(({ promotion }) => promotion.category === category),
    ).map((category) => ({
      filter: category,
      label: t(`categories.${category}`),
      categories: [category],
    })),
  ].filter(({ categories }) => categories.length > 0);
  const selectedOption = options.find(({ filter }) => filter === selectedFilter) ?? allOption;
  const visibleItems = filterFeedItems(items, selectedOption.categories, searchText);

  /** Keeps the search text if it matches in another category. */
  function widenSearch(): void {
    setSelectedFilter('all');
    if (filterFeedItems(items, PROMOTION_CATEGORIES, searchText).length === 0) setSearchText('');
  }

  return (
    <>
      <Section>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </Section>
      <ChipRow>
        {options.map(({ filter, label }) => (
          <Chip
            key={filter}
            role="radio"
            label={label}
            isSelected={filter === selectedOption.filter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      {visibleItems.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('noMatch')}
          action={{ label: t('showAll'), onPress: widenSearch }}
        />
      ) : (
        <FlashList
          key={selectedOption.filter}
          data={visibleItems}
          keyExtractor={({ promotion }) => promotion.id}
          renderItem={({ item }) => <FeedRow item={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
        />
      )}
    </>
  );
}

function FeedRow({ item: { promotion, place, distanceMeters } }: { item: FeedItem }) {
  const { formatDistance } = useFormatter();
  const { isUserPosition } = useSearchOrigin();
  return (
    <PromotionRow
      promotion={promotion}
      subtitle={isUserPosition ? `${place.name} · ${formatDistance(distanceMeters)}` : place.name}
      onPress={() => openPlace(place.id)}
    />
  );
}
