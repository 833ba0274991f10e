import { getDistanceMeters } from '@guide/core/geo';
import { DAY_MS } from '@guide/core/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { Screen, Section, SectionHeading } from '../../ui';
import { OriginNote, SearchButton, useEvents, usePlaceQuery, useSearchOrigin } from '../places';
import { PromotionsLink } from '../promotions';
import { AddPlaceButton } from '../submissions';
import { CategoryGrid } from './category-grid';
import { isEventNearby } from './nearby-events';
import { PlaceCarousel } from './place-carousel';

const MAX_CARD_COUNT = 8;
/** A later event is not worth the top of the screen. The full list has it. */
const MAX_EVENT_LEAD_MS = 31 * DAY_MS;

export function DiscoverScreen() {
  const { t } = useTranslation('discover');
  const { isUserPosition } = useSearchOrigin();
  return (
    <Screen title={t('title')}>
      <Section>
        <SearchButton />
      </Section>
      {!isUserPosition && <OriginNote text={t('capitalNote')} />}
      <EventCarousel />
      <SightCarousel />
      <SectionHeading title={t('nearby')} />
      <CategoryGrid />
      <PromotionsLink />
      <Section>
        <AddPlaceButton />
      </Section>
    </Screen>
  );
}

function EventCarousel() {
  const { t } = useTranslation('discover');
  const { origin, isUserPosition } = useSearchOrigin();
  const timeMs = useCurrentTimeMs();
  const { data: events } = useEvents();
  const results = useMemo(
    () =>
      (events ?? [])
        .filter((place) => place.event.kind !== 'org_notice' && isEventNearby(place, origin))
        .filter(({ event }) => Date.parse(event.startAt) < timeMs + MAX_EVENT_LEAD_MS)
        .slice(0, MAX_CARD_COUNT)
        .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) })),
    [events, origin, timeMs],
  );
  if (results.length === 0) return null;
  return (
    <PlaceCarousel
      title={t('events')}
      results={results}
      showsDistance={isUserPosition}
      listHref={
        results.every(({ place }) => place.category === 'cycling') ? '/cycling' : '/attractions'
      }
    />
  );
}

function SightCarousel() {
  const { t } = useTranslation('discover');
  const { origin, isUserPosition } = useSearchOrigin();
  const { data: results = [] } = usePlaceQuery(['sights', origin], (places) =>
    places.findPlaces({
      category: 'attraction',
      order: 'significance',
      origin,
      radiusMeters: Infinity,
      limit: MAX_CARD_COUNT,
    }),
  );
  return (
    <PlaceCarousel
      title={t('sights')}
      results={results}
      showsDistance={isUserPosition}
      listHref="/attractions?view=places"
    />
  );
}
