import {
  BARCODE_SYMBOLOGIES,
  findBarcodeIssue,
  getGs1Data,
  normalizeBarcodeScan,
  type Barcode,
  type BarcodeSymbology,
} from '@guide/core/cards';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { scanSymbol } from '../../../../test/wallet/scan-symbol';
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

/** ZXing ignores shorter symbols of these formats. */
const MIN_SCANNED_LENGTHS: Record<string, number> = { codabar: 4, itf14: 4 };

const ZXING_FORMATS = {
  aztec: 'Aztec',
  codabar: 'Codabar',
  code39: 'Code39Ext',
  code93: 'Code93',
  code128: 'Code128',
  datamatrix: 'DataMatrix',
  ean8: 'EAN8',
  ean13: 'EAN13',
  itf14: 'ITF',
  pdf417: 'PDF417',
  qr: 'QRCode',
  upc_a: 'UPCA',
  upc_e: 'UPCE',
} as const;

/** Returns the bytes that a scanner reads, in the form in which the wallet stores the format. */
async function scanBarcode(barcode: Barcode): Promise<Buffer | undefined> {
  const { barcodeFormat, barcodeValue } = barcode;
  const isStandardCode39 = barcodeFormat === 'code39' && /^[\dA-Z .$/+%-]+$/.test(barcodeValue);
  const format = isStandardCode39 ? 'Code39Std' : ZXING_FORMATS[barcodeFormat as BarcodeSymbology];
  const result = await scanSymbol(encodeBarcode(barcode)!, { formats: [format] });
  if (!result) return undefined;
  const bytes = Buffer.from(result.bytes);
  if (format === 'UPCE') return Buffer.from(JSON.parse(result.extra).UPCE);
  if (format === 'UPCA') return bytes.subarray(-12);
  return format === 'Codabar' && /^\d/.test(barcodeValue) ? bytes.subarray(1, -1) : bytes;
}

test.each(BARCODE_SYMBOLOGIES)(
  'every valid %s value is drawn, and scans as itself',
  async (barcodeFormat) => {
    const barcodeArbitrary = fc
      .stringMatching(VALUE_PATTERNS[barcodeFormat], { size: 'max' })
      .map((barcodeValue): Barcode => ({ barcodeFormat, barcodeValue }))
      .filter((barcode) => !findBarcodeIssue(barcode) && !getGs1Data(barcode));
    await fc.assert(
      fc.asyncProperty(barcodeArbitrary, async (barcode) => {
        expect(encodeBarcode(barcode)).not.toBeNull();
        if (barcode.barcodeValue.length < (MIN_SCANNED_LENGTHS[barcodeFormat] ?? 0)) return;
        const encoding = barcodeFormat === 'code128' ? 'latin1' : 'utf8';
        expect(await scanBarcode(barcode)).toEqual(Buffer.from(barcode.barcodeValue, encoding));
      }),
      { numRuns: 30 },
    );
  },
);

describe.each([
  ['aztec', 1500],
  ['datamatrix', 1500],
  ['pdf417', 800],
  ['qr', 2300],
] as const)('%s', (barcodeFormat, maxByteCount) => {
  test.each(['ő', 'a1;Z', '0'])(`holds ${maxByteCount} bytes of "%s"`, async (unit) => {
    const barcodeValue = unit.repeat(maxByteCount / Buffer.byteLength(unit));
    expect((await scanBarcode({ barcodeFormat, barcodeValue }))?.toString()).toBe(barcodeValue);
  });

  test.each([
    ['Bérlet-17', 'ISO-8859-1', 'latin1'],
    ['Bérlet-17', undefined, 'utf8'],
    ['Tűrő €', 'ISO-8859-1', 'utf8'],
  ] as const)(
    'holds "%s" with barcodeEncoding %s as %s',
    async (barcodeValue, barcodeEncoding, expectedEncoding) => {
      expect(await scanBarcode({ barcodeFormat, barcodeValue, barcodeEncoding })).toEqual(
        Buffer.from(barcodeValue, expectedEncoding),
      );
    },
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

test.each([
  ['ñ9100771234', '9100771234'],
  ['ñ10AB1ñ2112345', '10AB1\u001d2112345'],
  [']C110AB1\u001d2112345', '10AB1\u001d2112345'],
])('%j scans as GS1-128', async (barcodeValue, expectedData) => {
  const result = await scanSymbol(encodeBarcode({ barcodeFormat: 'code128', barcodeValue })!, {});
  expect(result?.symbologyIdentifier).toBe(']C1');
  expect(Buffer.from(result!.bytes).toString()).toBe(expectedData);
});
