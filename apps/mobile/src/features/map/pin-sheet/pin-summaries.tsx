import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { Place } from '@guide/core/places';
import { getEventNameKey, isCameraType, type RoadEvent } from '@guide/core/road-events';
import type { LegendKind } from '@guide/design/map-style';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import type { MapMarker } from '../../../platform/map/map-component';
import { Badge, Button, CategoryIcon, SPACING, Text } from '../../../ui';
import { NavigateToCarButton, useCarDistance } from '../../parked-car';
import {
  createPlaceDestination,
  formatCarParkTariff,
  getPlaceHref,
  PlaceAttributes,
  usePlaceAddress,
  useSearchOrigin,
} from '../../places';
import { getRoadEventHref, useLocalRoadEvent, useRoadEventTime } from '../../road-events';
import { NavigateButton } from '../../trip';

interface SummaryProps {
  kind: LegendKind;
  title: string;
  detailsHref: Href;
  mainAction?: ReactNode;
  children?: ReactNode;
}

function Summary({ kind, title, detailsHref, mainAction, children }: SummaryProps) {
  const { t } = useTranslation('map');
  return (
    <>
      <View style={styles.header}>
        <CategoryIcon kind={kind} size={44} />
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </View>
      <View style={styles.wrappingRow}>
        <Button
          label={t('details')}
          variant="secondary"
          onPress={() => router.push(detailsHref)}
          style={styles.action}
        />
        {mainAction ? <View style={styles.action}>{mainAction}</View> : null}
      </View>
    </>
  );
}

function LocationLine({ position, address }: { position: Coordinates; address: string }) {
  const { formatDistance } = useFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  const distance = isUserPosition && formatDistance(getDistanceMeters(origin, position));
  return (
    <Text variant="caption" color="textMuted" numberOfLines={2}>
      {[distance, address].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function PlaceSummary({ marker, place }: { marker: MapMarker; place: Place }) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const timeMs = useCurrentTimeMs();
  const address = usePlaceAddress(place);
  return (
    <Summary
      kind={marker.kind}
      title={marker.label}
      detailsHref={getPlaceHref(place.id)}
      mainAction={<NavigateButton destination={createPlaceDestination(place, t)} />}
    >
      <LocationLine position={place} address={address} />
      {place.category === 'carpark' && (
        <Text weight="medium">{formatCarParkTariff(place, t, formatter)}</Text>
      )}
      <PlaceAttributes place={place} timeMs={timeMs} />
    </Summary>
  );
}

function RoadEventLines({ event }: { event: RoadEvent & { isPending?: boolean } }) {
  const { t } = useTranslation('roadEvents');
  const { formatAge, formatRoadLocation } = useFormatter();
  const { formatDeadline } = useCompactDateFormatter();
  const { timeMs } = useRoadEventTime();
  const { street, settlement, speedLimit, isFixed, isPending, source, validTo } = event;
  const ageMs = timeMs - Date.parse(event.lastConfirmedAt ?? event.validFrom);
  return (
    <>
      <LocationLine position={event} address={formatRoadLocation(street, settlement)} />
      {source && validTo ? (
        <Text weight="medium">
          {t('fields.expectedEnd')}: {formatDeadline(Date.parse(validTo))}
        </Text>
      ) : null}
      <View style={styles.wrappingRow}>
        {isPending && <Badge tone="warning" label={t('badges.pending')} />}
        {speedLimit !== undefined && <Badge tone="danger" label={`${speedLimit} km/h`} />}
        {isCameraType(event.type) && (
          <Badge label={t(isFixed ? 'badges.fixed' : 'badges.mobile')} />
        )}
        {!isFixed && <Badge label={source ?? formatAge(ageMs)} />}
      </View>
    </>
  );
}

export function RoadEventSummary({ marker }: { marker: MapMarker }) {
  const { t } = useTranslation('roadEvents');
  const { event } = useLocalRoadEvent(marker.id);
  return (
    <Summary
      kind={marker.kind}
      title={t(event ? getEventNameKey(event) : 'detail.removed')}
      detailsHref={getRoadEventHref(marker.id)}
    >
      {event && <RoadEventLines event={event} />}
    </Summary>
  );
}

export function CarSummary({ title }: { title: string }) {
  const distance = useCarDistance();
  return (
    <Summary kind="car" title={title} detailsHref="/car" mainAction={<NavigateToCarButton />}>
      <Text variant="caption" color="textMuted">
        {distance}
      </Text>
    </Summary>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md, paddingRight: SPACING.xxl },
  texts: { flex: 1, gap: SPACING.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
