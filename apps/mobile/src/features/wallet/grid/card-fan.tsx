import { CARD_COLORS } from '@guide/core/cards';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, selectTextColor, SPACING } from '../../../ui';
import { CARD_ASPECT_RATIO } from '../components/card-photo';
import { ContourLines } from '../components/contour-lines';

/** From back to front. */
const CARDS = [
  { color: CARD_COLORS.blue, transform: [{ translateX: -56 }, { rotate: '-14deg' }] },
  { color: CARD_COLORS.yellow, transform: [{ translateX: 56 }, { rotate: '14deg' }] },
  { color: CARD_COLORS.green, transform: [{ translateY: 12 }], hasBarcode: true },
];
/** Alternating widths of bars and spaces, which repeat along the path. */
const BAR_WIDTHS = [2, 2, 2, 4, 6, 2, 2, 2, 4, 4, 2, 6, 4, 2, 2, 2, 6, 4];

/** The empty wallet's drawing. */
export function CardFan() {
  return (
    <View aria-hidden style={styles.fan}>
      {CARDS.map(({ color, transform, hasBarcode }) => (
        <View key={color} style={[styles.card, { backgroundColor: color, transform }]}>
          <ContourLines color={selectTextColor(color)} />
          {hasBarcode && (
            <View style={styles.panel}>
              <Svg width={118} height={30}>
                <Path
                  d="M0 15H118"
                  stroke="#000000"
                  strokeWidth={30}
                  strokeDasharray={BAR_WIDTHS}
                />
              </Svg>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 136,
    marginBottom: SPACING.md,
  },
  card: {
    position: 'absolute',
    justifyContent: 'flex-end',
    width: 160,
    aspectRatio: CARD_ASPECT_RATIO,
    padding: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  panel: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.label,
    backgroundColor: '#FFFFFF',
  },
});
