import {
  extractListing,
  isAdvertisingAllowed,
  listChangedFields,
  listPlaceCategories,
  type Listing,
  type Place,
} from '@guide/core/places';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCardPrograms } from '../../../hooks/use-card-programs';
import { Banner, FormTextField, Section, Text } from '../../../ui';
import {
  CategoryField,
  LocationFields,
  SubmissionForm,
  type OwnSubmission,
  type SubmissionDraft,
} from '../../submissions';
import { getShopHref } from '../business-paths';
import { HoursField } from '../hours/hours-field';
import { PercentField } from '../percent-field';
import { convertPercentToText } from '../percent-text';
import { AcceptedCardsField } from './accepted-cards-field';
import { ContactFields } from './contact-fields';
import { listingFormSchema } from './listing-form-schema';
import { ListingPreview } from './listing-preview';
import { PhotosField } from './photos-field';

interface ListingFormProps {
  initialListing: Listing;
  /** The live place that the form revises. Omitted for a new shop. */
  initialPlace?: Place;
  original: OwnSubmission | null;
}

export function ListingForm({ initialListing, initialPlace, original }: ListingFormProps) {
  const { t } = useTranslation(['business', 'submissions']);
  const programs = useCardPrograms();
  const [pickedPhotosById, setPickedPhotosById] = useState<Record<string, string>>({});
  // Edits are relative to the place that the form started from, which a poll can replace.
  const [place] = useState(initialPlace);
  const placeId = place?.id;
  const [previewListing, setPreviewListing] = useState<Listing | null>(null);
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: convertPercentToText(initialListing),
  });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  function createDraft(values: Listing): SubmissionDraft {
    // Omits the ids of deleted programs, for which the form renders no switch.
    const acceptedCardProgramIds = values.acceptedCardProgramIds.filter((id) =>
      programs.some((program) => program.id === id),
    );
    const listing = { ...values, acceptedCardProgramIds };
    return {
      content: place
        ? {
            type: 'revision',
            placeId: place.id,
            listing,
            changedFields: listChangedFields(extractListing(place), listing),
          }
        : { type: 'listing', listing },
      title: listing.name,
      pickedPhotosById,
    };
  }

  return (
    <SubmissionForm
      title={t(placeId ? 'listing.editTitle' : 'listing.createTitle')}
      form={form}
      original={original}
      createDraft={createDraft}
      statusHref={placeId ? getShopHref(placeId) : '/business'}
      requiresChange={Boolean(placeId) && !original}
      onPreview={(listing) => setPreviewListing(listing)}
    >
      <Section>
        <Text variant="caption" color="textMuted">
          {t(placeId ? 'listing.editHint' : 'listing.createHint')}
        </Text>
        <FormTextField
          control={control}
          name="name"
          label={t('submissions:form.name')}
          autoCapitalize="words"
        />
        <CategoryField categories={['shop', ...listPlaceCategories((row) => row.isClaimable)]} />
        {!isAdvertisingAllowed(category) && <Banner message={t('tobaccoRule')} />}
        <FormTextField
          control={control}
          name="description"
          label={t('submissions:form.description')}
          multiline
        />
      </Section>
      <LocationFields category={category} addressLabel={t('listing.address')} />
      <ContactFields />
      <HoursField />
      {isAdvertisingAllowed(category) && (
        <>
          <PhotosField
            pickedPhotosById={pickedPhotosById}
            onPick={(id, jpegBase64) =>
              setPickedPhotosById((previous) => ({ ...previous, [id]: jpegBase64 }))
            }
          />
          <Section title={t('discount.title')}>
            <PercentField />
            <FormTextField
              control={control}
              name="discountText"
              label={t('discount.terms')}
              hint={t('discount.termsHint')}
              multiline
            />
          </Section>
          <AcceptedCardsField programs={programs} />
        </>
      )}
      {previewListing && (
        <ListingPreview
          listing={previewListing}
          livePlace={place}
          pickedPhotosById={pickedPhotosById}
          onClose={() => setPreviewListing(null)}
        />
      )}
    </SubmissionForm>
  );
}
