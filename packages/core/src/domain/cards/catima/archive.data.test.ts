import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getTestDataPath } from '../../../../test/test-data';
import { parseCatimaExport } from '../card-file';
import { createCatimaArchive } from './archive';

function importSample(fileName: string) {
  return parseCatimaExport(readFileSync(getTestDataPath(`imports/catima/${fileName}`)));
}

test.each([
  ['catima_v1_no_colors.csv', { isFavorite: false }],
  ['catima_v1_starred_field.csv', { isFavorite: true, color: '#000001' }],
])('parses %s', (fileName, expectedFields) => {
  expect(importSample(fileName)).toMatchObject([
    { content: { barcodeValue: '12345', barcodeFormat: 'aztec', ...expectedFields } },
  ]);
});

test('parses the version 2 sample, and exports it without loss', () => {
  const cards = importSample('catima_v2.csv');

  expect(cards).toHaveLength(8);
  expect(Object.fromEntries(cards.map((card) => [card.catimaId, card]))).toMatchObject({
    1: {
      content: { barcodeValue: '5432', printedNumber: '1234', barcodeFormat: 'qr' },
      details: { balance: '100 USD' },
    },
    3: { content: { note: expect.stringMatching(/store\r?\n\r?\nwith/) } },
    4: { content: { barcodeFormat: 'other', color: '#59A2BE', isFavorite: true } },
    9: { content: { barcodeValue: expect.stringContaining('ä'), barcodeFormat: 'aztec' } },
  });
  expect(parseCatimaExport(createCatimaArchive(cards)).map((card) => card.content)).toEqual(
    cards.map((card) => card.content),
  );
});
