import type { CardContent } from '@guide/core/cards';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Badge,
  FIXED_TEXT_MAX_FONT_SCALE,
  MaxFontScaleContext,
  RADIUS,
  selectTextColor,
  SPACING,
  Text,
} from '../../../ui';
import { BarcodePanel, type PanelSize } from '../barcode/barcode-panel';
import { useExpiryLabel } from '../hooks/use-expiry-label';
import { ContourLines } from './contour-lines';

const MAX_WIDTH_DP = 600;
const FRAME_WIDTH_DP = 6;
const MARGINS: Record<PanelSize, number> = { preview: SPACING.lg, full: SPACING.sm };
const MAX_TITLE_LENGTH = 22;

interface CardFaceProps {
  card: CardContent;
  size: PanelSize;
  /** Takes the barcode's position, above a smaller panel. */
  photos?: ReactNode;
}

export function CardFace({ card, size, photos }: CardFaceProps) {
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH_DP) - 2 * MARGINS[size];
  const color = selectTextColor(card.color);
  const expiry = useExpiryLabel(card);
  const isTitle = size === 'full' && card.name.length <= MAX_TITLE_LENGTH;
  return (
    <View style={[styles.card, { width, backgroundColor: card.color }]}>
      <View style={styles.header}>
        <ContourLines color={color} />
        {/* Larger text would push the barcode off a small screen. */}
        <MaxFontScaleContext value={FIXED_TEXT_MAX_FONT_SCALE}>
          <Text
            variant={isTitle ? 'title' : 'heading'}
            numberOfLines={size === 'full' ? 4 : 1}
            style={{ color }}
          >
            {card.name}
          </Text>
          {expiry?.isExpired && <Badge tone="warning" label={expiry.label} />}
          {expiry?.isExpired === false && (
            <Text variant="caption" weight="medium" style={{ color }}>
              {expiry.label}
            </Text>
          )}
        </MaxFontScaleContext>
      </View>
      {photos ? <View style={styles.photos}>{photos}</View> : null}
      <BarcodePanel
        card={card}
        size={photos ? 'preview' : size}
        width={width - 2 * FRAME_WIDTH_DP}
      />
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
  photos: { alignSelf: 'stretch', gap: FRAME_WIDTH_DP, padding: FRAME_WIDTH_DP, paddingTop: 0 },
  header: { alignSelf: 'stretch', gap: SPACING.xs, padding: SPACING.lg, overflow: 'hidden' },
});
