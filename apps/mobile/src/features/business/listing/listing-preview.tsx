import type { Listing, Place } from '@guide/core/places';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../ui';
import { PlaceContent, usePlace } from '../../places';
import { PlacePromotions } from '../../promotions';
import { usePhotoUris } from '../../submissions';
import { compileWeeklyHours, parseWeeklyHours } from '../hours/weekly-hours';

interface ListingPreviewProps {
  listing: Listing;
  /** Omitted for a new shop. */
  livePlace?: Place;
  pickedPhotosById: Record<string, string>;
  onClose: () => void;
}

/** The page that customers will see once `listing` is approved. It needs no network. */
export function ListingPreview({
  listing,
  livePlace,
  pickedPhotosById,
  onClose,
}: ListingPreviewProps) {
  const { t } = useTranslation('business');
  const id = livePlace?.id ?? '';
  const { data: publicPlace } = usePlace(id);
  const unpublishedPhotoIds = listing.photos.filter(
    (photoId) => !livePlace?.photos?.includes(photoId),
  );
  const photoUrisById = usePhotoUris(unpublishedPhotoIds, pickedPhotosById);
  const weeklyHours = parseWeeklyHours(listing.hours) ?? undefined;
  const place: Place = {
    id,
    source: 'business',
    ...livePlace,
    ...listing,
    compiledHours:
      publicPlace?.hours === listing.hours
        ? publicPlace.compiledHours
        : weeklyHours && compileWeeklyHours(weeklyHours),
  };

  return (
    <BottomSheet isOpen title={t('listing.previewTitle')} onClose={onClose}>
      <PlaceContent
        place={place}
        photoUrisById={photoUrisById}
        offers={<PlacePromotions place={place} />}
      />
    </BottomSheet>
  );
}
