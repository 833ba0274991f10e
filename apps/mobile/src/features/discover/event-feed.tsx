import type { Coordinates } from '@guide/core/geo';
import type { EventPlace } from '@guide/replica/places';
import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { EmptyState, QueryStatus, SectionHeading } from '../../ui';
import { useEvents, useSearchOrigin } from '../places';
import { EventRow, NoticeRow } from './event-rows';
import { isEventNearby } from './nearby-events';

export type LeisureCategory = 'attraction' | 'cycling';

const SECTIONS = ['notices', 'ongoing', 'upcoming', 'distant'] as const;

/** Without a `userPosition`, no event is distant. */
function getSection(
  place: EventPlace,
  timeMs: number,
  userPosition: Coordinates | null,
): (typeof SECTIONS)[number] {
  const { event } = place;
  if (event.kind !== 'org_notice' && userPosition && !isEventNearby(place, userPosition))
    return 'distant';
  if (Date.parse(event.startAt) > timeMs) return 'upcoming';
  return event.kind === 'org_notice' ? 'notices' : 'ongoing';
}

/** Notices come from cycling organisations. */
export function isInFeed({ event }: EventPlace, category: LeisureCategory): boolean {
  return (event.kind === 'attraction') === (category === 'attraction');
}

interface EventFeedProps {
  category: LeisureCategory;
  onShowPlaces: () => void;
}

export function EventFeed({ category, onShowPlaces }: EventFeedProps) {
  const { t } = useTranslation('discover');
  const timeMs = useCurrentTimeMs();
  const { origin, isUserPosition } = useSearchOrigin();
  const query = useEvents();
  if (query.isError || !query.data) return <QueryStatus queries={[query]} />;

  const events = query.data
    .filter((place) => isInFeed(place, category))
    .map((place) => ({
      place,
      section: getSection(place, timeMs, isUserPosition ? origin : null),
    }));
  const items = SECTIONS.flatMap((section) =>
    events
      .filter((item) => item.section === section)
      .map(({ place }, index) => ({ place, section, isFirstInSection: index === 0 })),
  );

  if (items.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('feed.empty')}
        action={{ label: t(`${category}.showPlaces`), onPress: onShowPlaces }}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ place }) => place.id}
      getItemType={({ place }) => place.event.kind}
      renderItem={({ item: { place, section, isFirstInSection } }) => (
        <>
          {isFirstInSection && <SectionHeading title={t(`feed.${section}`)} />}
          {place.event.kind === 'org_notice' ? (
            <NoticeRow place={place} />
          ) : (
            <EventRow place={place} timeMs={timeMs} />
          )}
        </>
      )}
    />
  );
}
