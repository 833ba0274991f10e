import type { Barcode } from '@guide/core/cards';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACING, Text, ThemeProvider } from '../../../ui';
import { encodeBarcode, type EncodedBarcode } from './encode-barcode';

const LINEAR_HEIGHT_RATIO = 0.5;
const MAX_PROMINENT_NUMBER_LENGTH = 18;

function fitSymbol(symbol: EncodedBarcode, maxWidth: number, maxHeight: number) {
  const maxModuleSize = Math.min(maxWidth / symbol.width, maxHeight / (symbol.height ?? 1));
  // Modules of whole pixels have sharp edges and equal widths.
  const pixelRatio = PixelRatio.get();
  const moduleSize = Math.floor(maxModuleSize * pixelRatio) / pixelRatio || maxModuleSize;
  return {
    width: symbol.width * moduleSize,
    height: symbol.height === null ? maxHeight * LINEAR_HEIGHT_RATIO : symbol.height * moduleSize,
  };
}

interface BarcodePanelProps {
  card: Barcode & { printedNumber?: string };
  maxSymbolHeight: number;
}

/** Black on white in both themes, since many scanners cannot read an inverted symbol. */
export function BarcodePanel({ card, maxSymbolHeight }: BarcodePanelProps) {
  const { t } = useTranslation('wallet');
  const [width, setWidth] = useState(0);
  const { barcodeFormat, barcodeValue, barcodeEncoding, printedNumber = barcodeValue } = card;
  const symbol = useMemo(
    () => encodeBarcode({ barcodeFormat, barcodeValue, barcodeEncoding }),
    [barcodeFormat, barcodeValue, barcodeEncoding],
  );

  return (
    <ThemeProvider colorScheme="light">
      <View style={styles.panel} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {symbol && width > 0 && (
          <View accessible role="img" aria-label={t('card.barcode')}>
            <Svg
              {...fitSymbol(symbol, width, maxSymbolHeight)}
              viewBox={`0 0 ${symbol.width} ${symbol.height ?? 1}`}
              preserveAspectRatio="none"
            >
              <Path d={symbol.path} fill="#000000" />
            </Svg>
          </View>
        )}
        <Text
          selectable
          isTabular
          align="center"
          weight="medium"
          variant={printedNumber.length > MAX_PROMINENT_NUMBER_LENGTH ? 'body' : 'title'}
          numberOfLines={symbol ? 3 : undefined}
          style={styles.number}
        >
          {printedNumber}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
    backgroundColor: '#FFFFFF',
  },
  number: { alignSelf: 'stretch', paddingHorizontal: SPACING.lg, letterSpacing: 1 },
});
