import { getCardNumber, type Barcode } from '@guide/core/cards';
import BarcodeIcon from 'lucide-react-native/icons/barcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RADIUS, SPACING, ThemeProvider } from '../../../ui';
import { BarcodeSymbol } from './barcode-symbol';
import { CardNumber } from './card-number';
import { encodeBarcode } from './encode-barcode';

const PANEL_SIZES = {
  preview: { minHeight: 132, maxSymbolHeight: 84, maxFontSize: 19, maxLineCount: 1 },
  full: { minHeight: 270, maxSymbolHeight: 300, maxFontSize: 36, maxLineCount: 2 },
};

export type PanelSize = keyof typeof PANEL_SIZES;

interface BarcodePanelProps {
  card: Barcode & { printedNumber?: string };
  size: PanelSize;
  /** Passed rather than measured, so that the first frame shows the barcode. */
  width: number;
}

/** Black on white in both themes, since many scanners cannot read an inverted symbol. */
export function BarcodePanel({ card, size, width }: BarcodePanelProps) {
  const { barcodeFormat, barcodeValue, barcodeEncoding } = card;
  const { minHeight, maxSymbolHeight, maxFontSize, maxLineCount } = PANEL_SIZES[size];
  const symbol = useMemo(
    () => encodeBarcode({ barcodeFormat, barcodeValue, barcodeEncoding }),
    [barcodeFormat, barcodeValue, barcodeEncoding],
  );

  return (
    <ThemeProvider colorScheme="light">
      <View style={[styles.panel, { width, minHeight }]}>
        {symbol && <BarcodeSymbol symbol={symbol} maxWidth={width} maxHeight={maxSymbolHeight} />}
        {barcodeValue === '' ? (
          <Icon icon={BarcodeIcon} color="border" size={maxSymbolHeight} />
        ) : (
          <CardNumber
            text={getCardNumber(card)}
            width={width - 2 * SPACING.lg}
            maxFontSize={maxFontSize}
            maxLineCount={symbol ? maxLineCount : undefined}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: '#FFFFFF',
  },
});
