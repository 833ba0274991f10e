import { formatPhotoUrl } from '@guide/core/contracts/photos';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/use-runtime';
import { createThemedStyles, PromotionIcon, RADIUS } from '../../ui';
import type { FeedItem } from './promotion-feed';

/** The shop's cover photo, over the category's icon as a fallback. */
export function ShopThumbnail({ place, promotion }: Pick<FeedItem, 'place' | 'promotion'>) {
  const styles = useStyles();
  const { apiUrl } = useRuntime().platform;
  const photoId = place.photos?.[0];
  return (
    <View aria-hidden style={styles.frame}>
      <PromotionIcon category={promotion.category} />
      {photoId && (
        <Image
          source={formatPhotoUrl(apiUrl, photoId, 'thumbnail')}
          recyclingKey={photoId}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
