import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, SegmentedControl } from '../../ui';
import { CategoryList } from '../places';
import { EventFeed, type LeisureCategory } from './event-feed';

interface LeisureScreenProps {
  category: LeisureCategory;
  footer?: ReactNode;
}

/** A category that has dated events as well as places. */
export function LeisureScreen({ category, footer }: LeisureScreenProps) {
  const { t } = useTranslation(['discover', 'places']);
  const [view, setView] = useState<'feed' | 'places'>('feed');
  const title = t(`places:categories.${category}.plural`);
  return (
    <Screen title={title} isScrollable={false} footer={footer}>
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
      {view === 'feed' ? (
        <EventFeed category={category} onShowPlaces={() => setView('places')} />
      ) : (
        <CategoryList category={category} />
      )}
    </Screen>
  );
}
