import { isCarParkWithoutDetails } from '@guide/core/places';
import type { PlaceResult } from '@guide/replica/places';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useLocationPermission } from '../../../hooks/use-location';
import {
  Button,
  EmptyState,
  ListRow,
  QueryStatus,
  Section,
  SectionHeading,
  Text,
  useEnableLocationAction,
} from '../../../ui';
import { usePlaceQuery } from '../hooks/use-place-query';
import { useSearchOrigin } from '../hooks/use-search-origin';
import { PlaceRow } from './place-row';
import type { PlaceSearch } from './use-place-search';

const PAGE_SIZE = 50;
const DEFAULT_RADIUS_KM = 10;
const WIDER_RADII_KM = [25, 50, 100, Infinity];

interface PlaceListProps {
  search: PlaceSearch;
  initialRadiusKm?: number;
}

/** The results of `search` around the user, in pages, within a radius that the user can widen. */
export function PlaceList({ search, initialRadiusKm = DEFAULT_RADIUS_KM }: PlaceListProps) {
  const { t } = useTranslation('places');
  const { origin, isUserPosition } = useSearchOrigin();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const listRef = useRef<FlashListRef<PlaceResult>>(null);

  // A new search resets the scroll offset and the page count.
  const searchId = JSON.stringify([search.searchText, search.activeFilters, search.criteria.order]);
  const [paging, setPaging] = useState({ searchId, limit: PAGE_SIZE });
  const limit = paging.searchId === searchId ? paging.limit : PAGE_SIZE;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchId]);

  const query = usePlaceQuery(
    ['list', origin, String(radiusKm), limit, ...search.queryKey],
    (places, signal) =>
      places.findPlaces({
        ...search.criteria,
        origin,
        radiusMeters: radiusKm * 1000,
        limit,
        signal,
      }),
  );
  const { data: results } = query;

  if (query.isError || !results || (results.length === 0 && query.isPlaceholderData)) {
    return <QueryStatus queries={[query]} isLoading />;
  }

  const widerRadiusKm = WIDER_RADII_KM.find((candidate) => candidate > radiusKm);
  const widenAction =
    widerRadiusKm === undefined
      ? null
      : { label: t('list.widenRadius'), onPress: () => setRadiusKm(widerRadiusKm) };
  const originNote = isUserPosition ? undefined : t('list.measuredFromCapital');

  if (results.length === 0) {
    const emptyState = widenAction ? (
      <EmptyState
        icon={Radar}
        title={t('list.nothingWithin', { radiusKm })}
        message={originNote}
        action={widenAction}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('list.nothingFound')}
        message={search.searchText ? t('list.searchHint') : undefined}
        action={
          search.isNarrowed
            ? { label: t('list.resetSearch'), onPress: search.resetSearch }
            : undefined
        }
      />
    );
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }

  const hasMore = results.length === limit;
  const firstIndexWithoutDetails = results.findIndex(({ place }) => isCarParkWithoutDetails(place));
  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item, index }) => (
        <>
          {index === firstIndexWithoutDetails && index > 0 && (
            <SectionHeading title={t('list.carParksWithoutDetails')} />
          )}
          <PlaceRow {...item} timeMs={search.timeMs} />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={hasMore ? () => setPaging({ searchId, limit: limit + PAGE_SIZE }) : undefined}
      ListHeaderComponent={originNote ? <OriginNote text={originNote} /> : null}
      ListFooterComponent={
        widenAction && !hasMore && !query.isPlaceholderData ? (
          <>
            <ListNote text={t('list.allWithin', { radiusKm })} />
            <Button {...widenAction} variant="text" />
          </>
        ) : null
      }
    />
  );
}

function OriginNote({ text }: { text: string }) {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const { onPress } = useEnableLocationAction();
  if (permission === 'granted') return <ListNote text={text} />;
  return (
    <ListRow
      icon={LocateFixed}
      title={t(permission === 'disabled' ? 'actions.turnOnLocation' : 'actions.allowLocation')}
      subtitle={text}
      onPress={onPress}
    />
  );
}

function ListNote({ text }: { text: string }) {
  return (
    <Section>
      <Text variant="caption" color="textMuted" align="center">
        {text}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
