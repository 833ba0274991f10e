import { PROMOTION_CATEGORIES, type PromotionCategory } from '@guide/core/promotions';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Chip, EmptyState, FormScrollView, SearchBar, useAsyncAction } from '../../ui';
import { openPlace } from '../places';
import { filterFeedItems, type FeedItem } from './promotion-feed';
import { PromotionRow } from './promotion-row';
import { ShopThumbnail } from './shop-thumbnail';

type FeedFilter = 'preferred' | 'all' | PromotionCategory;

interface PromotionListProps {
  items: FeedItem[];
  preferredCategories: readonly PromotionCategory[];
  showsDistance: boolean;
  onRefresh: () => Promise<unknown>;
}

export function PromotionList({
  items,
  preferredCategories,
  showsDistance,
  onRefresh,
}: PromotionListProps) {
  const { t } = useTranslation('promotions');
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<FeedFilter>('preferred');
  const { formatDistance } = useFormatter();
  const refreshAction = useAsyncAction(onRefresh);

  const preferredOption = {
    filter: 'preferred',
    label: t('filters.preferred'),
    categories: preferredCategories,
  } as const;
  const options = [
    preferredOption,
    { filter: 'all', label: t('filters.all'), categories: PROMOTION_CATEGORIES } as const,
    ...PROMOTION_CATEGORIES.filter((category) =>
      items.some(({ promotion }) => promotion.category === category),
    ).map((category) => ({
      filter: category,
      label: t(`categories.${category}`),
      categories: [category],
    })),
  ];
  const selectedOption = options.find(({ filter }) => filter === selectedFilter) ?? preferredOption;
  const visibleItems = filterFeedItems(items, selectedOption.categories, searchText);

  /** Keeps the search text if it matches in another category. */
  function widenSearch(): void {
    setSelectedFilter('all');
    if (filterFeedItems(items, PROMOTION_CATEGORIES, searchText).length === 0) setSearchText('');
  }

  return (
    <>
      <SearchBar label={t('search')} value={searchText} onChangeText={setSearchText}>
        {options.map(({ filter, label }) => (
          <Chip
            key={filter}
            role="radio"
            label={label}
            isSelected={filter === selectedOption.filter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </SearchBar>
      {visibleItems.length === 0 ? (
        <FormScrollView>
          <EmptyState
            {...(selectedOption.categories.length === 0
              ? { icon: Tags, title: t('noCategories.title'), message: t('noCategories.message') }
              : { icon: SearchX, title: t('noMatch') })}
            action={{ label: t('showAll'), onPress: widenSearch }}
          />
        </FormScrollView>
      ) : (
        <FlashList
          key={selectedOption.filter}
          data={visibleItems}
          keyExtractor={({ promotion }) => promotion.id}
          renderItem={({ item: { promotion, place, distanceMeters } }) => (
            <PromotionRow
              promotion={promotion}
              leading={<ShopThumbnail place={place} promotion={promotion} />}
              subtitle={
                showsDistance ? `${place.name} · ${formatDistance(distanceMeters)}` : place.name
              }
              onPress={() => openPlace(place.id)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshing={refreshAction.isRunning}
          onRefresh={refreshAction.run}
        />
      )}
    </>
  );
}
