import { expect, test } from 'vitest';
import {
  findBarcodeIssue,
  normalizeBarcodeScan,
  suggestBarcodeFormat,
  type BarcodeScan,
} from './barcode';

test.each([
  ['ean13', '5991234567894', null],
  ['ean13', '5991234567895', 'checkDigit'],
  ['ean13', '599123456789', 'digitCount'],
  ['ean13', '5 991234 567894', 'digitsOnly'],
  ['ean8', '96385074', null],
  ['upc_a', '036000291452', null],
  ['upc_e', '04252614', null],
  ['upc_e', '01234531', null],
  ['upc_e', '01234543', null],
  ['upc_e', '01234565', null],
  ['upc_e', '04252615', 'checkDigit'],
  ['itf14', '001234', null],
  ['itf14', '12345', 'oddDigitCount'],
  ['codabar', 'A0012B', null],
  ['codabar', 'A0012', 'invalidCharacters'],
  ['code39', 'd0340000000093', null],
  ['code128', 'tűrő', 'invalidCharacters'],
  ['code128', '1'.repeat(81), 'tooLong'],
  ['pdf417', 'ő'.repeat(401), 'tooLong'],
  ['other', '', 'empty'],
] as const)('validation case %#: %s', (barcodeFormat, barcodeValue, expectedIssue) => {
  expect(findBarcodeIssue({ barcodeFormat, barcodeValue })).toBe(expectedIssue);
});

test.each([
  ['UPC-A on iOS', { type: 'ean13', data: '036000291452' }, 'ean13', '0036000291452'],
  ['UPC-A on Android', { type: 'upc_a', data: '036000291452' }, 'upc_a', '036000291452'],
  ['a display value on Android', { type: 'qr', data: '123', raw: 'tel:123' }, 'qr', 'tel:123'],
  ['GS1-128 on Android', { type: 'code128', data: ']C110A\u001d217' }, 'code128', 'ñ10Añ217'],
  ['an unknown symbology', { type: 'maxicode', data: '007' }, 'other', '007'],
  ['a value that cannot be drawn', { type: 'itf14', data: '007' }, 'other', '007'],
])('normalizes %s', (_, scan, barcodeFormat, barcodeValue) => {
  expect(normalizeBarcodeScan(scan)).toEqual({ barcodeFormat, barcodeValue });
});

test.each([
  ['5991234567895', 'ean13'],
  ['0012-AB', 'code128'],
  ['Tűrő', 'qr'],
])('suggests for %s the format %s', (value, expectedFormat) => {
  expect(suggestBarcodeFormat(value)).toBe(expectedFormat);
});

test.each([
  ['org.iso.Code39', 'code39'],
  ['org.iso.PDF417', 'pdf417'],
  ['Codabar', 'codabar'],
])('a scan of type %s from an iPhone keeps its barcode', (type, barcodeFormat) => {
  expect(normalizeBarcodeScan({ type, data: '4012345' })).toEqual({
    barcodeFormat,
    barcodeValue: '4012345',
  });
});

test.each([
  ['bytes that are not UTF-8 on Android', { type: 'qr', data: 'Bérlet', raw: 'B\ufffdrlet' }],
  ["ML Kit's placeholder", { type: 'datamatrix', data: '', raw: 'Unknown encoding' }],
  ['only a display value on Android', { type: 'qr', data: 'Ä', raw: '' }],
  ['no value', { type: 'qr', data: null }],
  ['binary content on iOS', { type: 'org.iso.PDF417', data: '78\u0002¡+r\u0090' }],
  ['GS1 Data Matrix', { type: 'datamatrix', data: '10A', raw: '\u001d10A' }],
])('a scan with %s yields neither a symbol nor a number', (_, scan) => {
  expect(normalizeBarcodeScan(scan)).toEqual({ barcodeFormat: 'other', barcodeValue: '' });
});

test.each([
  [{ type: 'qr', data: 'Tűrő\r\nÖdön\u001d7' }, undefined],
  [{ type: 'aztec', data: '', raw: '7\u0002é' }, undefined],
  [{ type: 'code128', data: '\u00024012345\u0003' }, undefined],
  [{ type: 'org.iso.PDF417', data: 'Bérlet' }, 'ISO-8859-1'],
])('the scan %j is redrawn with the encoding %s', (scan: BarcodeScan, barcodeEncoding) => {
  expect(normalizeBarcodeScan(scan)).toEqual({
    barcodeFormat: expect.not.stringMatching('other'),
    barcodeValue: scan.raw ?? scan.data,
    barcodeEncoding,
  });
});

test.each(['Győri bérlet', 'Bérlet'])('an iPhone reads %s from a PDF417 in UTF-8', (text) => {
  const data = String.fromCharCode(...new TextEncoder().encode(text));
  expect(normalizeBarcodeScan({ type: 'org.iso.PDF417', data })).toEqual({
    barcodeFormat: 'pdf417',
    barcodeValue: text,
  });
});

test('a stored value that has lost bytes is not drawn', () => {
  expect(findBarcodeIssue({ barcodeFormat: 'qr', barcodeValue: 'B\ufffdrlet' })).toBe(
    'invalidCharacters',
  );
});
