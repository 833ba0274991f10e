import type { Place } from '@guide/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../../../hooks/use-current-time';
import { useRuntime } from '../../../hooks/use-runtime';
import { Screen, Section, SPACING, Text } from '../../../ui';
import { PlaceCardOffer } from '../../wallet';
import { DestinationHeading } from '../destination/destination-heading';
import type { DestinationSlots } from '../destination/destination-slots';
import { DiscountFigure } from '../discount-figure';
import { usePlaceAddress } from '../hooks/use-place-address';
import { createPlaceDestination, getPlaceType } from '../place-labels';
import { AcceptedCards } from './accepted-cards';
import { CarParkSection } from './car-park-section';
import { ContactActions } from './contact-actions';
import { HoursSection } from './hours-section';
import { PlaceAttributes } from './place-attributes';
import { PlaceCover, type PlaceCoverProps } from './place-cover';

/** Lets the route add the sections of features that depend on this one. */
export interface PlaceDetailSlots extends DestinationSlots {
  /** Appears with the discounts. */
  renderOffers: (place: Place) => ReactNode;
  /** Appears at the end. */
  renderActions: (place: Place) => ReactNode;
}

export function PlaceDetail({
  place,
  renderNavigation,
  renderParking,
  renderOffers,
  renderActions,
}: PlaceDetailSlots & { place: Place }) {
  const { t } = useTranslation('places');
  const destination = usePlaceDestination(place);
  const needsParking =
    place.category !== 'fuel' &&
    !place.event?.isPositionApproximate &&
    place.event?.kind !== 'org_notice';
  const offers = (
    <>
      {renderOffers(place)}
      <PlaceCardOffer place={place} />
    </>
  );

  return (
    <Screen title={getPlaceType(place, t)} footer={renderNavigation(destination)}>
      <PlaceContent place={place} offers={offers} />
      {needsParking && renderParking?.(destination)}
      <View style={styles.actions}>{renderActions(place)}</View>
      <SourceNote place={place} />
    </Screen>
  );
}

function usePlaceDestination(place: Place) {
  const { t } = useTranslation('places');
  return { ...createPlaceDestination(place, t), area: usePlaceAddress(place) };
}

/** The part of the page that an owner's listing fills. */
export function PlaceContent({
  place,
  photoUrisById,
  offers,
}: PlaceCoverProps & { offers: ReactNode }) {
  const { t } = useTranslation('places');
  const timeMs = useCurrentTimeMs();
  const destination = usePlaceDestination(place);
  const isCarPark = place.category === 'carpark';

  return (
    <>
      <PlaceCover place={place} photoUrisById={photoUrisById} />
      <Section style={styles.summary}>
        <DestinationHeading destination={destination}>
          <PlaceAttributes place={place} timeMs={timeMs} />
          {!place.event && !place.hours && (
            <Text variant="caption" color="textMuted">
              {t('list.groups.unknown')}
            </Text>
          )}
        </DestinationHeading>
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
      {offers}
      <AcceptedCards place={place} />
      {!place.event && <HoursSection place={place} timeMs={timeMs} />}
    </>
  );
}

function SourceNote({ place }: { place: Place }) {
  const { t } = useTranslation('places');
  const { attribution } = useStore(useRuntime().installedMap.store);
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
  figureRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  fill: { flex: 1 },
  actions: { marginTop: SPACING.lg },
});
