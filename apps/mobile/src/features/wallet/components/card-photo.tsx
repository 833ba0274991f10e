import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { createThemedStyles, RADIUS } from '../../../ui';

/** The aspect ratio of an ISO/IEC 7810 ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

/** Shows the photo uncropped, so that a barcode in it can be scanned instead of the drawn one. */
export function CardPhoto({ photoBase64 }: { photoBase64: string }) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('card.photo')}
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
