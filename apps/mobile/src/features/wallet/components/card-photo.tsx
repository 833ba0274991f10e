import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, RADIUS } from '../../../ui';

/** The shape of an ISO/IEC 7810 ID-1 card. */
export const CARD_ASPECT_RATIO = 1.586;

/** An imported photo is a PNG, which image decoders recognize whatever the declared type. */
export function createPhotoSource(photoBase64: string) {
  return { uri: `data:image/jpeg;base64,${photoBase64}` };
}

/** Shows the photo uncropped, so that a barcode in it can stand in for the drawn one. */
export function CardPhoto({ photoBase64 }: { photoBase64: string }) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('card.photo')}
      source={createPhotoSource(photoBase64)}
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
