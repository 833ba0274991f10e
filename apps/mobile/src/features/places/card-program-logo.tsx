import type { CardProgram } from '@guide/core/club';
import { formatPhotoUrl } from '@guide/core/contracts/photos';
import { Image } from 'expo-image';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../hooks/use-runtime';
import { RADIUS, selectTextColor } from '../../ui';

export function CardProgramLogo({ program: { color, logoPhotoId } }: { program: CardProgram }) {
  const { apiUrl } = useRuntime().platform;
  return (
    <View aria-hidden style={[styles.logo, { backgroundColor: color }]}>
      {logoPhotoId ? (
        <Image
          source={formatPhotoUrl(apiUrl, logoPhotoId, 'thumbnail')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CreditCard color={selectTextColor(color)} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
});
