import type { Place, PlaceCategory } from '@guide/core/places';
import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryStatus, Screen } from '../../../ui';
import { usePlace } from '../../places';
import type { OwnSubmission } from '../own-submission';
import { SubmissionLoader } from './submission-loader';

interface PlaceSubmissionLoaderProps {
  title: string;
  /** A place of another category counts as missing. */
  category?: PlaceCategory;
  children: (place: Place, original: OwnSubmission | null) => ReactNode;
}

/** A `SubmissionLoader` that also loads the place of the route's `placeId`. */
export function PlaceSubmissionLoader({ title, category, children }: PlaceSubmissionLoaderProps) {
  const { t } = useTranslation('places');
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const query = usePlace(placeId);
  const { data: place } = query;
  if (!place || (category && place.category !== category)) {
    return (
      <Screen title={title}>
        <QueryStatus
          queries={[query]}
          emptyState={<EmptyState icon={MapPinOff} title={t('detail.missing')} />}
        />
      </Screen>
    );
  }
  return (
    <SubmissionLoader title={title}>{(original) => children(place, original)}</SubmissionLoader>
  );
}
