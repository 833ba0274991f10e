import {
  BARCODE_SYMBOLOGIES,
  findBarcodeIssue,
  normalizeBarcodeScan,
  type Barcode,
} from '@guide/core/cards';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeBarcode } from './encode-barcode';

const VALUE_PATTERNS = {
  aztec: /^[\0-ű]{1,40}$/,
  codabar: /^([A-D][0-9$:/.+-]{1,20}[A-D]|[0-9]{1,20})$/,
  code39: /^[\0-~]{1,20}$/,
  code93: /^[\0-~]{1,20}$/,
  code128: /^[\0-ÿ]{1,20}$/,
  datamatrix: /^[\0-ű]{1,40}$/,
  ean8: /^\d{8}$/,
  ean13: /^\d{13}$/,
  itf14: /^(\d\d){1,20}$/,
  pdf417: /^[\0-ű]{1,40}$/,
  qr: /^[\0-ű]{1,40}$/,
  upc_a: /^\d{12}$/,
  upc_e: /^[01]\d{7}$/,
};

test.each(BARCODE_SYMBOLOGIES)('every valid %s value can be drawn', (barcodeFormat) => {
  const barcodeArbitrary = fc
    .stringMatching(VALUE_PATTERNS[barcodeFormat])
    .map((barcodeValue): Barcode => ({ barcodeFormat, barcodeValue }))
    .filter((barcode) => !findBarcodeIssue(barcode));
  fc.assert(
    fc.property(barcodeArbitrary, (barcode) => encodeBarcode(barcode) !== null),
    { numRuns: 30 },
  );
});

test('a UPC-A card has the same bars whether iOS or Android scanned it', () => {
  const [iosSymbol, androidSymbol] = ['ean13', 'upc_a'].map((type) =>
    encodeBarcode(normalizeBarcodeScan({ type, data: '036000291452' })),
  );
  expect(iosSymbol).not.toBeNull();
  expect(iosSymbol).toEqual(androidSymbol);
});

test.each([
  ['ean13', '599123456789'],
  ['itf14', '123'],
] as const)('%s does not pad %s or append a check digit to it', (barcodeFormat, barcodeValue) => {
  expect(encodeBarcode({ barcodeFormat, barcodeValue })).toBeNull();
});
