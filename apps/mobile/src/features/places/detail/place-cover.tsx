import { formatPhotoUrl } from '@guide/core/contracts/photos';
import type { Place } from '@guide/core/places';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { createThemedStyles, MapView, RADIUS, SPACING, useIsMapAvailable } from '../../../ui';
import { PlacePicture } from '../picture/place-picture';
import { createPlaceMarker } from '../place-labels';

const PHOTO_HEIGHT_DP = 220;
const PHOTO_GAP_DP = 2;
/** Leaves part of the next photo visible. */
const GALLERY_PHOTO_WIDTH_RATIO = 0.86;

export interface PlaceCoverProps {
  place: Place;
  /** Replaces the public URL of each listed photo. A photo whose URI is `undefined` is omitted. */
  photoUrisById?: Readonly<Record<string, string | undefined>>;
}

/** The place's photos, or its position on a map when none can be shown. */
export function PlaceCover({ place, photoUrisById = {} }: PlaceCoverProps) {
  const { t } = useTranslation('places');
  const { apiUrl } = useRuntime().platform;
  const styles = useStyles();
  const isMapAvailable = useIsMapAvailable();
  const [width, setWidth] = useState(0);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const getPhotoUri = (id: string) =>
    id in photoUrisById ? photoUrisById[id] : formatPhotoUrl(apiUrl, id, 'full');
  const photoIds = place.photos?.filter((id) => getPhotoUri(id) && !failedIds.includes(id)) ?? [];

  if (photoIds.length === 0) {
    // A pin would pass the centre of the settlement off as the venue.
    if (place.event?.isPositionApproximate)
      return <PlacePicture place={place} style={styles.picture} />;
    const center = { lat: place.lat, lon: place.lon };
    return (
      isMapAvailable && (
        <MapView
          label={t('detail.map')}
          camera={{ center, zoom: 15.5 }}
          markers={[createPlaceMarker(place, t)]}
          isInteractive={false}
          style={styles.map}
        />
      )
    );
  }

  const photoWidth = photoIds.length > 1 ? width * GALLERY_PHOTO_WIDTH_RATIO : width;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      snapToInterval={photoWidth + PHOTO_GAP_DP}
      decelerationRate="fast"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.gallery}
      contentContainerStyle={styles.photos}
    >
      {photoIds.map((id, index) => (
        <Image
          key={id}
          source={getPhotoUri(id)}
          accessibilityLabel={t('detail.photo', { number: index + 1, total: photoIds.length })}
          accessible
          onError={() => setFailedIds((previous) => [...previous, id])}
          style={{ width: photoWidth, height: PHOTO_HEIGHT_DP }}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { height: 168, marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
  picture: { aspectRatio: 1.8, marginHorizontal: SPACING.lg },
  gallery: { flexGrow: 0, height: PHOTO_HEIGHT_DP, backgroundColor: colors.surface },
  photos: { gap: PHOTO_GAP_DP },
}));
