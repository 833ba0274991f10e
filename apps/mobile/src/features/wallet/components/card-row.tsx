import type { CardContent } from '@guide/core/cards';
import { Image } from 'expo-image';
import BarcodeIcon from 'lucide-react-native/icons/barcode';
import { StyleSheet, View } from 'react-native';
import { formatPhotoDataUri } from '../../../platform/photos/photo-data-uri';
import { ListRow, RADIUS, selectTextColor } from '../../../ui';
import { useCardPhoto } from '../hooks/use-card-photo';
import { useExpiryLabel } from '../hooks/use-expiry-label';

interface CardRowProps {
  card: CardContent;
  /** An expired card shows its expiry date instead. */
  subtitle: string;
  onPress: () => void;
}

export function CardRow({ card, subtitle, onPress }: CardRowProps) {
  const expiry = useExpiryLabel(card);
  const photoBase64 = useCardPhoto(card.photoId);
  const thumbnail = (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: card.color }]}>
      {photoBase64 ? (
        <Image
          source={formatPhotoDataUri(photoBase64)}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <BarcodeIcon color={selectTextColor(card.color)} />
      )}
    </View>
  );
  return (
    <ListRow
      title={card.name}
      leading={thumbnail}
      subtitle={expiry?.isExpired ? expiry.label : subtitle}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 57,
    height: 36,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});
