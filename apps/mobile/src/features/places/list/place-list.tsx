import { isCarParkWithoutDetails } from '@guide/core/places';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLocationPermission } from '../../../hooks/use-location';
import {
  Button,
  EmptyState,
  FormScrollView,
  ListRow,
  QueryStatus,
  Section,
  SectionHeading,
  Text,
  useEnableLocationAction,
} from '../../../ui';
import type { Destination } from '../destination/destination';
import { useSearchOrigin } from '../hooks/use-search-origin';
import { openDestination } from '../place-routes';
import { ResultRow } from '../search/result-row';
import { getRowKey, PAGE_SIZE, type SearchRow } from '../search/search-rows';
import { useSearchRows } from '../search/use-search-rows';
import type { PlaceSearch } from './use-place-search';

const DEFAULT_RADIUS_KM = 10;
const WIDER_RADII_KM = [25, 50, 100, Infinity];

interface PlaceListProps {
  search: PlaceSearch;
  initialRadiusKm?: number;
  onSelect?: (destination: Destination) => void;
}

/** The results of `search` around the user, in pages, within a radius that the user can widen. */
export function PlaceList({
  search,
  initialRadiusKm = DEFAULT_RADIUS_KM,
  onSelect = openDestination,
}: PlaceListProps) {
  const { t } = useTranslation('places');
  const { origin, isUserPosition } = useSearchOrigin();
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);
  const listRef = useRef<FlashListRef<SearchRow>>(null);

  // A new search resets the scroll offset and the page count.
  const searchId = JSON.stringify([search.searchText, search.activeFilters, search.criteria.order]);
  const [paging, setPaging] = useState({ searchId, limit: PAGE_SIZE });
  const limit = paging.searchId === searchId ? paging.limit : PAGE_SIZE;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchId]);

  const query = useSearchRows(search, origin, radiusKm, limit);
  const { rows, isCorrected, distantMatchMeters } = query.data ?? {};

  if (query.isError || !rows || (rows.length === 0 && query.isPlaceholderData)) {
    return <QueryStatus queries={[query]} isLoading />;
  }

  const minRadiusKm = Math.max(radiusKm, (distantMatchMeters ?? 0) / 1000);
  const widerRadiusKm = WIDER_RADII_KM.find((candidate) => candidate > minRadiusKm);
  const widenAction =
    widerRadiusKm === undefined
      ? null
      : { label: t('list.widenRadius'), onPress: () => setRadiusKm(widerRadiusKm) };
  const originNote = isUserPosition ? undefined : t('list.measuredFromCapital');

  if (rows.length === 0) {
    const isWorthWidening = !search.isNarrowed || distantMatchMeters !== undefined;
    // The rounded distance must not appear to lie within the radius.
    const distanceNote =
      distantMatchMeters === undefined
        ? undefined
        : t('list.nearestMatch', { distanceKm: Math.max(radiusKm + 1, Math.round(minRadiusKm)) });
    const emptyState =
      widenAction && isWorthWidening ? (
        <EmptyState
          icon={Radar}
          title={t('list.nothingWithin', { radiusKm })}
          message={originNote ?? distanceNote}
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
    return <FormScrollView>{emptyState}</FormScrollView>;
  }

  const hasMore = rows.filter(({ place }) => place).length === limit;
  const getGroup = (row: SearchRow | undefined) =>
    row?.hoursGroup ??
    (search.criteria.category === 'carpark' && row?.place && isCarParkWithoutDetails(row.place)
      ? 'carParksWithoutDetails'
      : undefined);
  const hasOnlySights = rows.every(({ place }) => place?.category === 'attraction');
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => {
        const group = getGroup(item);
        return (
          <>
            {group && group !== getGroup(rows[index - 1]) && (
              <SectionHeading title={t(`list.groups.${group}`)} />
            )}
            <ResultRow
              row={item}
              timeMs={search.criteria.timeMs}
              hasPicture={hasOnlySights}
              onSelect={onSelect}
            />
          </>
        );
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={hasMore ? () => setPaging({ searchId, limit: limit + PAGE_SIZE }) : undefined}
      ListHeaderComponent={
        <>
          {originNote ? <OriginNote text={originNote} /> : null}
          {isCorrected && <ListNote text={t('list.corrected')} />}
        </>
      }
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

/** Explains results that are not around the user, and offers the location permission if it is missing. */
export function OriginNote({ text }: { text: string }) {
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
