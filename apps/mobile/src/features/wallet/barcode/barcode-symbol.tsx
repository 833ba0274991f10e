import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { EncodedBarcode } from './trace-symbol';

const LINEAR_HEIGHT_RATIO = 0.5;

interface BarcodeSymbolProps {
  symbol: EncodedBarcode;
  maxWidth: number;
  maxHeight: number;
}

export function BarcodeSymbol({ symbol, maxWidth, maxHeight }: BarcodeSymbolProps) {
  const { t } = useTranslation('wallet');
  const maxModuleSize = Math.min(maxWidth / symbol.width, maxHeight / (symbol.height ?? 1));
  // Modules of whole pixels have sharp edges and equal widths.
  const pixelRatio = PixelRatio.get();
  const moduleSize = Math.floor(maxModuleSize * pixelRatio) / pixelRatio || maxModuleSize;
  return (
    <View accessible role="img" aria-label={t('card.barcode')}>
      <Svg
        width={symbol.width * moduleSize}
        height={symbol.height ? symbol.height * moduleSize : maxHeight * LINEAR_HEIGHT_RATIO}
        viewBox={`0 0 ${symbol.width} ${symbol.height ?? 1}`}
        preserveAspectRatio="none"
      >
        <Path d={symbol.path} fill="#000000" />
      </Svg>
    </View>
  );
}
