import type { EventPlace } from '@guide/replica/places';
import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/use-current-time';
import { EmptyState, QueryStatus, SectionHeading } from '../../ui';
import { useEvents } from '../places';
import { EventRow, NoticeRow } from './event-rows';

export type LeisureCategory = 'attraction' | 'cycling';

const SECTIONS = ['notices', 'ongoing', 'upcoming'] as const;

function getSection({ event }: EventPlace, timeMs: number): (typeof SECTIONS)[number] {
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
  const query = useEvents();
  if (query.isError || !query.data) return <QueryStatus queries={[query]} />;

  const events = query.data.filter((place) => isInFeed(place, category));
  const items = SECTIONS.flatMap((section) =>
    events
      .filter((place) => getSection(place, timeMs) === section)
      .map((place, index) => ({ place, section, isFirstInSection: index === 0 })),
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
