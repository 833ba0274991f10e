import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { runSteps } from '../../../lib/async';
import { CARD_LIMITS, cardContentSchema } from '../card';
import { parseCardFile, parsePassFile } from '../card-file';
import { CardImportError } from '../import-error';

const BARCODE = {
  format: 'PKBarcodeFormatQR',
  message: 'Bérlet-17',
  messageEncoding: 'iso-8859-1',
};
const PASS = {
  organizationName: 'Pinty Uszoda',
  description: 'Bérlet',
  backgroundColor: 'rgb(0, 83, 159)',
  expirationDate: '2027-12-31T23:59:59Z',
  barcodes: [{ ...BARCODE, altText: '0017' }],
  storeCard: {
    primaryFields: [{ key: 'balance', label: 'Egyenleg', value: 500, currencyCode: 'HUF' }],
  },
};

function createPassFile(pass: object | string, files = {}): Uint8Array {
  const json = typeof pass === 'string' ? pass : JSON.stringify({ ...PASS, ...pass });
  return zipSync({ 'pass.json': strToU8(json), ...files });
}

const parseFile = (bytes: Uint8Array) => runSteps(parsePassFile(bytes, 'hu'));

test('a pass becomes a card, in the form and in the import', () => {
  const content = {
    name: 'Pinty Uszoda',
    barcodeFormat: 'qr',
    barcodeValue: 'Bérlet-17',
    barcodeEncoding: 'ISO-8859-1',
    printedNumber: '0017',
    color: '#00539F',
    note: 'Bérlet\nEgyenleg: 500 HUF',
    isFavorite: false,
    expiryDate: '2027-12-31',
  };
  expect(parseFile(createPassFile({}))).toEqual(content);
  expect(runSteps(parseCardFile(createPassFile({}), 'hu'))).toMatchObject([{ content }]);
});

test.each([
  [
    'the older barcode property',
    { barcodes: undefined, barcode: BARCODE },
    { barcodeFormat: 'qr' },
  ],
  [
    'an unknown format first',
    { barcodes: [{ format: 'New', message: '1' }, BARCODE] },
    { barcodeFormat: 'qr' },
  ],
  [
    'only an unknown format',
    { barcodes: [{ format: 'New', message: '1' }] },
    { barcodeFormat: 'other' },
  ],
  [
    'a byte order mark and trailing commas',
    '\uFEFF{"logoText": "A,}", "barcodes": [{"message": "1\\",]",},\n],}',
    { name: 'A,}', barcodeValue: '1",]' },
  ],
])('parses a pass with %s', (_, pass, expectedContent) => {
  expect(parseFile(createPassFile(pass))).toMatchObject(expectedContent);
});

test('a UTF-8 message keeps its encoding', () => {
  const bytes = createPassFile({ barcodes: [{ ...BARCODE, messageEncoding: 'utf-8' }] });
  expect(parseFile(bytes)).not.toHaveProperty('barcodeEncoding');
});

test.each([
  ['Tűrő', 'iso-8859-2', 'other'],
  ['Bérlet', 'windows-1250', 'other'],
  ['4012345', 'utf-16', 'other'],
  ['4012345', 'windows-1250', 'qr'],
  ['Tűrő', 'UTF8', 'qr'],
])('the message %s in %s gets the format %s', (message, messageEncoding, barcodeFormat) => {
  const barcodes = [{ format: 'PKBarcodeFormatQR', message, messageEncoding }];
  expect(parseFile(createPassFile({ barcodes }))).toMatchObject({
    barcodeFormat,
    barcodeValue: message,
  });
});

test.each(['utf8', 'utf16le'] as const)('translates with a strings file in %s', (encoding) => {
  const bytes = createPassFile(
    { organizationName: 'NAME' },
    {
      'en.lproj/pass.strings': Buffer.from('"NAME" = "Pool";'),
      'hu.lproj/pass.strings': Buffer.from(
        '\uFEFF/* Név */\r\n"NAME" = "\\"Fűz\\" f\\U00fcrdő";',
        encoding,
      ),
    },
  );
  expect(parseFile(bytes).name).toBe('"Fűz" fürdő');
});

test.each([
  ['a pass without a barcode', createPassFile({ barcodes: [] }), 'passWithoutBarcode'],
  ['a truncated pass', createPassFile({}).subarray(0, 100), 'corrupt'],
  ['invalid JSON', createPassFile('{'), 'invalidPass'],
  [
    'oversized JSON',
    createPassFile({ padding: ' '.repeat(CARD_LIMITS.maxPassTextBytes) }),
    'invalidPass',
  ],
  ['another file', strToU8('%PDF'), 'invalidPass'],
])('rejects %s', (_, bytes, code) => {
  expect(() => parseFile(bytes)).toThrow(expect.objectContaining({ code }));
});

test('any value of a property throws CardImportError or yields a valid card', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(PASS)), fc.jsonValue(), (key, value) => {
      try {
        return cardContentSchema.safeParse(parseFile(createPassFile({ [key]: value }))).success;
      } catch (error) {
        return error instanceof CardImportError;
      }
    }),
  );
});
