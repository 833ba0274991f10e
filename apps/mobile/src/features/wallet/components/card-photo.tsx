import { Image } from 'expo-image';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { createThemedStyles, RADIUS } from '../../../ui';

/** The aspect ratio of an ISO/IEC 7810 ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

/** Shows the photo uncropped, so that a barcode in it can be scanned instead of the drawn one. */
export function CardPhoto({ label, photoBase64 }: { label: string; photoBase64: string }) {
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={formatPhotoDataUri(photoBase64)}
      cachePolicy="memory"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
