import { getDistanceMeters } from '@guide/core/geo';
import type { Place } from '@guide/core/places';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useCompactDateFormatter, useFormatter } from '../../../hooks/use-formatter';
import { useRuntime } from '../../../hooks/use-runtime';
import { Badge, Button, Screen, Section, SPACING, Text, useAsyncAction } from '../../../ui';
import { PlaceCardOffer } from '../../wallet';
import { DiscountFigure } from '../discount-figure';
import { usePlaceAddress } from '../hooks/use-place-address';
import { useSearchOrigin } from '../hooks/use-search-origin';
import { OpeningStatusText } from '../opening-status-text';
import { PlaceBadges } from '../place-badges';
import { getPlaceName, getPlaceType } from '../place-labels';
import { AcceptedCards } from './accepted-cards';
import { CarParkSection } from './car-park-section';
import { ContactActions } from './contact-actions';
import { HoursSection } from './hours-section';
import { PlaceCover } from './place-cover';

/** Lets the route add the sections of features that depend on this one. */
export interface PlaceDetailSlots {
  /** Appears with the discounts. */
  renderOffers: (place: Place) => ReactNode;
  /** Appears at the end. */
  renderActions: (place: Place) => ReactNode;
}

export function PlaceDetail({
  place,
  renderOffers,
  renderActions,
}: PlaceDetailSlots & { place: Place }) {
  const { t } = useTranslation('places');
  const { links } = useRuntime().platform;
  const timeMs = useCurrentTimeMs();
  const navigateAction = useAsyncAction(
    () => links.openNavigation({ lat: place.lat, lon: place.lon }, 'driving'),
    () => t('detail.noApp'),
  );
  const isCarPark = place.category === 'carpark';

  return (
    <Screen
      title={getPlaceType(place, t)}
      footer={
        <Button label={t('detail.navigate')} icon={Navigation} onPress={navigateAction.run} />
      }
    >
      <PlaceCover place={place} />
      <Section style={styles.summary}>
        <PlaceSummary place={place} timeMs={timeMs} />
        <ContactActions place={place} />
        {place.description ? <Text>{place.description}</Text> : null}
      </Section>
      {isCarPark && <CarParkSection place={place} />}
      {place.discountText && !isCarPark ? (
        <Section title={t('discount.title')} style={styles.figureRow}>
          <Text style={styles.fill}>{place.discountText}</Text>
          <DiscountFigure percent={place.discountPercent} />
        </Section>
      ) : null}
      {renderOffers(place)}
      <PlaceCardOffer place={place} />
      <AcceptedCards place={place} />
      {!place.event && <HoursSection place={place} timeMs={timeMs} />}
      <View style={styles.actions}>{renderActions(place)}</View>
      <SourceNote place={place} />
    </Screen>
  );
}

function PlaceSummary({ place, timeMs }: { place: Place; timeMs: number }) {
  const { t } = useTranslation('places');
  const formatter = useFormatter();
  const { formatPeriod } = useCompactDateFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  const address = usePlaceAddress(place);
  const { event } = place;
  return (
    <View style={styles.texts}>
      <View style={styles.figureRow}>
        <Text role="heading" aria-level={2} variant="title" style={styles.fill}>
          {getPlaceName(place, t)}
        </Text>
        {isUserPosition && (
          <Text variant="heading" weight="medium" color="textMuted" isTabular>
            {formatter.formatDistance(getDistanceMeters(origin, place))}
          </Text>
        )}
      </View>
      {address ? (
        <Text color="textMuted" selectable>
          {address}
        </Text>
      ) : null}
      <View style={styles.attributes}>
        {event && (
          <Text weight="medium" color="primary">
            {formatPeriod(event)}
          </Text>
        )}
        {event && Date.parse(event.endAt) <= timeMs && (
          <Badge tone="danger" label={t('detail.ended')} />
        )}
        <OpeningStatusText place={place} timeMs={timeMs} variant="body" />
        <PlaceBadges place={place} />
      </View>
    </View>
  );
}

function SourceNote({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const { attribution } = useRuntime().publicData.manifest;
  return (
    <Section style={styles.summary}>
      <Text variant="caption" color="textMuted">
        {t(`sources.${place.isSample ? 'sample' : place.source}`, { attribution })}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, paddingTop: SPACING.lg },
  texts: { gap: SPACING.xs },
  figureRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  fill: { flex: 1 },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  actions: { marginTop: SPACING.lg },
});
