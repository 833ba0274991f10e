import { listPlaceCategories, type PlaceCategory } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { Screen, Section, SectionHeading } from '../../ui';
import {
  CategoryRow,
  isBankAtm,
  SearchButton,
  useEvents,
  useOwnBank,
  usePlaceQuery,
  useSearchOrigin,
} from '../places';
import { PromotionsLink } from '../promotions';
import { AddPlaceButton } from '../submissions';

export function DiscoverScreen() {
  const { t } = useTranslation('discover');
  const { data: events = [] } = useEvents();
  return (
    <Screen title={t('title')}>
      <Section>
        <SearchButton />
      </Section>
      <PromotionsLink />
      <SectionHeading title={t('nearby')} />
      {listPlaceCategories(({ group }) => group === 'nearby').map((category) => (
        <NearbyCategoryRow key={category} category={category} />
      ))}
      <SectionHeading title={t('leisure')} />
      {listPlaceCategories(({ group }) => group === 'leisure').map((category) => {
        const count = events.filter(({ event }) => event.kind === category).length;
        return (
          <CategoryRow
            key={category}
            category={category}
            value={count > 0 ? t('eventCount', { count }) : undefined}
          />
        );
      })}
      <Section>
        <AddPlaceButton />
      </Section>
    </Screen>
  );
}

/** Shows the distance to the first result in the list of `category`. */
function NearbyCategoryRow({ category }: { category: PlaceCategory }) {
  const { formatDistance } = useFormatter();
  const { origin, isUserPosition } = useSearchOrigin();
  const bankId = useOwnBank(category);
  const { data: [nearest] = [] } = usePlaceQuery(['nearest', category, origin, bankId], (places) =>
    places.findPlaces({
      category,
      origin,
      radiusMeters: Infinity,
      limit: 1,
      predicate: bankId ? (place) => isBankAtm(place, bankId) : undefined,
    }),
  );
  return (
    <CategoryRow
      category={category}
      value={nearest && isUserPosition ? formatDistance(nearest.distanceMeters) : undefined}
    />
  );
}
