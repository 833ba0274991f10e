import type { CardContent } from '@guide/core/cards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, Text } from '../../../ui';
import { BarcodePanel } from '../barcode/barcode-panel';
import { getFormatName } from '../barcode/format-names';
import { selectTextColor } from './card-colors';

const MAX_SYMBOL_HEIGHTS = { preview: 130, full: 320 };

interface CardFaceProps {
  card: CardContent;
  size: keyof typeof MAX_SYMBOL_HEIGHTS;
}

export function CardFace({ card, size }: CardFaceProps) {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const color = selectTextColor(card.color);
  return (
    <View style={styles.card}>
      <View style={[styles.header, { backgroundColor: card.color }]}>
        <Text variant="heading" numberOfLines={2} style={[styles.name, { color }]}>
          {card.name}
        </Text>
        <Text variant="section" style={{ color }}>
          {getFormatName(t, card.barcodeFormat)}
        </Text>
      </View>
      <BarcodePanel card={card} maxSymbolHeight={MAX_SYMBOL_HEIGHTS[size]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    padding: SPACING.lg,
  },
  name: { flex: 1 },
}));
