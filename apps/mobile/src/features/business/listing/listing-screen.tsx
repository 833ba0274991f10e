import { extractListing } from '@guide/core/places';
import { useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../account';
import { SubmissionLoader, useInitialPin, type OwnSubmission } from '../../submissions';
import { OwnPlaceLoader } from '../own-places';
import { ListingForm } from './listing-form';

/** Creates a shop, revises the route's `placeId`, or corrects a submission of either kind. */
export function ListingScreen() {
  const { t } = useTranslation('business');
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const initialPin = useInitialPin();

  function renderForm(original: OwnSubmission | null) {
    if (original && 'listing' in original.content) {
      return (
        <ListingForm
          initialListing={original.content.listing}
          placeId={placeId}
          original={original}
        />
      );
    }
    if (!placeId) {
      return <ListingForm initialListing={extractListing({ category: 'shop', ...initialPin })} />;
    }
    return (
      <OwnPlaceLoader placeId={placeId}>
        {({ place }) => <ListingForm initialListing={extractListing(place)} placeId={placeId} />}
      </OwnPlaceLoader>
    );
  }

  return (
    <MemberGate title={t('title')} icon={Store} message={t('signIn')}>
      <SubmissionLoader title={t('title')}>{renderForm}</SubmissionLoader>
    </MemberGate>
  );
}
