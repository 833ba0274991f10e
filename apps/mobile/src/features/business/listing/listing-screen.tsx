import { extractListing } from '@guide/core/places';
import { applyRevision } from '@guide/core/submissions';
import { useLocalSearchParams } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ContributorGate } from '../../account';
import { SubmissionLoader, useInitialPin, type OwnSubmission } from '../../submissions';
import { OwnPlaceLoader } from '../own-places';
import { ListingForm } from './listing-form';

/** Creates a shop, revises the route's `placeId`, or corrects a submission of either kind. */
export function ListingScreen() {
  const { t } = useTranslation('business');
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const initialPin = useInitialPin();

  function renderForm(original: OwnSubmission | null) {
    const content = original?.content;
    if (!placeId) {
      const listing =
        content?.type === 'listing'
          ? content.listing
          : extractListing({ category: 'shop', ...initialPin });
      return <ListingForm initialListing={listing} original={original} />;
    }
    return (
      <OwnPlaceLoader placeId={placeId}>
        {({ place }) => {
          const liveListing = extractListing(place);
          const listing =
            content?.type === 'revision' ? applyRevision(liveListing, content) : liveListing;
          return <ListingForm initialListing={listing} initialPlace={place} original={original} />;
        }}
      </OwnPlaceLoader>
    );
  }

  return (
    <ContributorGate title={t('title')} icon={Store} message={t('signIn')}>
      <SubmissionLoader title={t('title')}>{renderForm}</SubmissionLoader>
    </ContributorGate>
  );
}
