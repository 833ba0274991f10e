import { router } from 'expo-router';
import BarcodeIcon from 'lucide-react-native/icons/barcode';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../ui';
import { useNearbyCard } from './hooks/use-ordered-cards';

/** Opens the card for the shop at the user's position. It renders nothing when there is none. */
export function NearbyCardButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('wallet');
  const card = useNearbyCard();
  if (!card) return null;
  return (
    <Button
      label={card.name}
      accessibilityLabel={`${t('offer.show')}: ${card.name}`}
      icon={BarcodeIcon}
      variant="secondary"
      onPress={() => router.push(`/wallet/${card.id}`)}
      style={style}
    />
  );
}
