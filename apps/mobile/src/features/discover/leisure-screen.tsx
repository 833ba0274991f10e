import { useLocalSearchParams } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDefined } from '../../hooks/use-first-defined';
import { IconButton, Screen, Section, SegmentedControl } from '../../ui';
import { CategoryList, useEvents } from '../places';
import { openProposalForm } from '../submissions';
import { EventFeed, isInFeed, type LeisureCategory } from './event-feed';

/** A category that has dated events as well as places. Without an event, it shows only its places. */
export function LeisureScreen({ category }: { category: LeisureCategory }) {
  const { t } = useTranslation(['discover', 'places', 'submissions']);
  const params = useLocalSearchParams<{ view?: string }>();
  const hasEvents = useEvents().data?.some((place) => isInFeed(place, category));
  // An event that arrives later adds the control, and does not replace the visible list.
  const hadEventsOnMount = useFirstDefined(hasEvents);
  const [chosenView, setView] = useState<'feed' | 'places'>();
  const view =
    chosenView ?? (params.view === 'places' || hadEventsOnMount === false ? 'places' : 'feed');
  const title = t(`places:categories.${category}.plural`);
  return (
    <Screen
      title={title}
      isScrollable={false}
      headerActions={
        <IconButton
          icon={MapPinPlus}
          label={t('submissions:proposal.title')}
          onPress={() => openProposalForm(category)}
        />
      }
    >
      {hasEvents && (
        <Section>
          <SegmentedControl
            label={title}
            options={[
              { value: 'feed', label: t(`${category}.feed`) },
              { value: 'places', label: t(`${category}.places`) },
            ]}
            value={view}
            onChange={setView}
          />
        </Section>
      )}
      {view === 'feed' ? (
        <EventFeed category={category} onShowPlaces={() => setView('places')} />
      ) : (
        <CategoryList category={category} />
      )}
    </Screen>
  );
}
