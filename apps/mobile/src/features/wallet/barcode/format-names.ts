import type { BarcodeFormat, BarcodeSymbology } from '@guide/core/cards';
import type { TFunction } from 'i18next';

const SYMBOLOGY_NAMES: Record<BarcodeSymbology, string> = {
  aztec: 'Aztec',
  codabar: 'Codabar',
  code39: 'Code 39',
  code93: 'Code 93',
  code128: 'Code 128',
  datamatrix: 'Data Matrix',
  ean8: 'EAN-8',
  ean13: 'EAN-13',
  itf14: 'ITF',
  pdf417: 'PDF417',
  qr: 'QR',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
};

export function getFormatName(t: TFunction<'wallet'>, format: BarcodeFormat): string {
  return format === 'other' ? t('card.numberOnly') : SYMBOLOGY_NAMES[format];
}
