import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { formatPhotoDataUri } from '../../platform/photos/photo-data-uri';
import { createThemedStyles, RADIUS } from '../../ui';

/** Shows the photo uncropped, so that a sign or a pillar's number at its edge stays readable. */
export function CarPhoto({ photoBase64 }: { photoBase64: string }) {
  const { t } = useTranslation('trip');
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('car.photo')}
      source={formatPhotoDataUri(photoBase64)}
      cachePolicy="memory"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photo: { height: 260, borderRadius: RADIUS.control, backgroundColor: colors.surface },
}));
