import type { CardContent } from '@guide/core/cards';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, selectTextColor, SPACING, Text } from '../../../ui';
import { BarcodePanel, type PanelSize } from '../barcode/barcode-panel';
import { ContourLines } from './contour-lines';

const MAX_WIDTH_DP = 600;
const FRAME_WIDTH_DP = 6;
const MARGINS: Record<PanelSize, number> = { preview: SPACING.lg, full: SPACING.sm };
const MAX_TITLE_LENGTH = 22;

export function CardFace({ card, size }: { card: CardContent; size: PanelSize }) {
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH_DP) - 2 * MARGINS[size];
  const color = selectTextColor(card.color);
  const isTitle = size === 'full' && card.name.length <= MAX_TITLE_LENGTH;
  return (
    <View style={[styles.card, { width, backgroundColor: card.color }]}>
      <View style={styles.header}>
        <ContourLines color={color} />
        <Text variant={isTitle ? 'title' : 'heading'} numberOfLines={2} style={{ color }}>
          {card.name}
        </Text>
      </View>
      <BarcodePanel card={card} size={size} width={width - 2 * FRAME_WIDTH_DP} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    alignItems: 'center',
    paddingBottom: FRAME_WIDTH_DP,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  header: { alignSelf: 'stretch', padding: SPACING.lg, overflow: 'hidden' },
});
