import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { CARD_LIMITS, cardContentSchema, type CardContent } from '../card';
import { createCatimaArchive, parseCatimaExport } from './archive';
import { CardImportError } from './import-error';

const readFixture = (fileName: string) =>
  new Uint8Array(readFileSync(new URL(`fixtures/${fileName}`, import.meta.url)));

const DEFAULTS = { color: '#14603C', note: '', isFavorite: false };
const EXPORTED_CARDS: CardContent[] = [
  {
    ...DEFAULTS,
    name: 'Kőrösi Pékség',
    barcodeFormat: 'ean13',
    barcodeValue: '0036000291452',
    isFavorite: true,
  },
  {
    ...DEFAULTS,
    name: '=1+1',
    barcodeFormat: 'qr',
    barcodeValue: 'Tűrő\u001dÖdön',
    note: '-10%, "kedd"\n\nÚj sor',
  },
  {
    ...DEFAULTS,
    name: 'Club',
    barcodeFormat: 'code128',
    barcodeValue: '-53',
    printedNumber: '0053',
    cardProgramId: 'club',
  },
  {
    ...DEFAULTS,
    name: 'Café',
    barcodeFormat: 'aztec',
    barcodeValue: 'Café',
    barcodeEncoding: 'ISO-8859-1',
  },
  { ...DEFAULTS, name: 'Library', barcodeFormat: 'other', barcodeValue: '007', color: '#F5C518' },
];
const HEADER = '_id,store,note,cardid,barcodetype\n';

function parseOrGetError(bytes: Uint8Array) {
  try {
    return parseCatimaExport(bytes);
  } catch (error) {
    if (error instanceof CardImportError) return error;
    throw error;
  }
}

test('opens an export of the first release', () => {
  const cards = parseCatimaExport(readFixture('export-1.zip'));
  expect(cards.map((card) => card.content)).toEqual(EXPORTED_CARDS);
  expect(cards[0]?.photo?.subarray(0, 2)).toEqual(Uint8Array.of(0xff, 0xd8));
});

test('an export imports as the same cards and photos', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0aő ,;"\'=-\t\r\n\0'), minLength: 1 });
  const card = fc.record({
    content: fc.record({
      name: text.map((name) => `${name}.`.trim()),
      barcodeFormat: fc.constantFrom('qr' as const, 'other' as const),
      barcodeValue: text,
      note: text,
      color: fc.stringMatching(/^#[0-9A-F]{6}$/),
      isFavorite: fc.boolean(),
    }),
    photo: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(card), (cards) => {
      const importedCards = parseCatimaExport(createCatimaArchive(cards));
      expect(importedCards.map(({ content, photo }) => ({ content, photo }))).toEqual(cards);
    }),
  );
});

test('an export has the three tables of version 2, and no formula in a name or note', () => {
  const files = unzipSync(createCatimaArchive(EXPORTED_CARDS.map((content) => ({ content }))));
  const csv = strFromU8(files['catima.csv']!);
  expect(csv).toMatch(/^2\r\n\r\n_id\r\n\r\n_id,store,.*\r\n\r\ncardId,groupId\r\n$/s);
  expect(csv).toContain(`,'=1+1,"'-10%`);
});

test.each([
  ['spaces after commas', 'store, note, cardid, barcodetype\nBolt,"a, b", 007, CODE_128'],
  ['version 1', `${HEADER}1,Bolt,"a, b",007,CODE_128\n`],
  [
    'a byte order mark and CRLF',
    `\uFEFF${HEADER}1,Bolt,"a, b",007,CODE_128\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'semicolons and padded rows',
    '2;;;\n;;;\nStore;Note;CardId;BarcodeType\nBolt;a, b;007;code_128\n;;;\ncardId;groupId;;\n1;x;;',
  ],
])('reads a CSV with %s', (_, csv) => {
  expect(parseCatimaExport(strToU8(csv))).toMatchObject([
    { content: { name: 'Bolt', note: 'a, b', barcodeValue: '007', barcodeFormat: 'code128' } },
  ]);
});

test('a barcode that cannot be drawn is kept as a number and flagged', () => {
  const cards = parseCatimaExport(strToU8(`${HEADER}1,A,,1,MAXICODE\n2,B,,2,EAN_13\n3,C,,3,\n`));
  expect(cards.map(({ content }) => content.barcodeFormat)).toEqual(['other', 'other', 'other']);
  expect(cards.map((card) => card.isBarcodeUnsupported)).toEqual([true, true, false]);
});

function createArchiveWithDeclaredSize(originalSize: number): Uint8Array {
  const archive = Buffer.from(zipSync({ 'catima.csv': strToU8(HEADER) }, { level: 0 }));
  archive.writeUInt32LE(originalSize, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

test.each([
  ['an encrypted archive', readFixture('encrypted.zip'), { code: 'encrypted' }],
  ['a truncated archive', readFixture('export-1.zip').subarray(0, 200), { code: 'corrupt' }],
  [
    'an oversized archive',
    createArchiveWithDeclaredSize(CARD_LIMITS.maxArchiveBytes + 1),
    { code: 'oversized' },
  ],
  ['another archive', zipSync({ 'cards.json': strToU8('[]') }), { code: 'notCatima' }],
  ['an empty file', new Uint8Array(), { code: 'notCatima' }],
  ['Windows-1250 text', Buffer.from(`${HEADER}1,K\xf5r,,1,`, 'latin1'), { code: 'notUtf8' }],
  ['a later version', strToU8(`3\n\n${HEADER}`), { code: 'unsupportedVersion' }],
  ['a truncated row', strToU8(`${HEADER}1,A,,1,\n2,B,,12`), { code: 'invalidRow', rowNumber: 3 }],
  ['an unclosed quote', strToU8(`${HEADER}1,A,"note,1,\n`), { code: 'invalidRow', rowNumber: 2 }],
  ['a missing name', strToU8(`${HEADER}1,,,1,`), { rowNumber: 2, columnName: 'store' }],
  [
    'a number that a spreadsheet rounded',
    strToU8(`${HEADER}1,A,,5.99E+12,`),
    { columnName: 'cardid' },
  ],
])('refuses %s', (_, bytes, expectedError) => {
  expect(parseOrGetError(bytes)).toMatchObject(expectedError);
});

function createMutations(original: Uint8Array) {
  const mutation = fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255));
  return fc.array(mutation, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const bytes = original.slice();
    for (const [index, value] of mutations) bytes[index] = value;
    return bytes;
  });
}

test('a damaged archive gives a clear error or the original cards, never other cards', () => {
  fc.assert(
    fc.property(createMutations(readFixture('export-1.zip')), (bytes) => {
      const result = parseOrGetError(bytes);
      if (Array.isArray(result)) expect(result.map((card) => card.content)).toEqual(EXPORTED_CARDS);
    }),
    { numRuns: 2000 },
  );
});

test('a damaged CSV gives a clear error or valid cards', () => {
  fc.assert(
    fc.property(createMutations(unzipSync(readFixture('export-1.zip'))['catima.csv']!), (bytes) => {
      const result = parseOrGetError(bytes);
      return (
        !Array.isArray(result) ||
        result.every((card) => cardContentSchema.safeParse(card.content).success)
      );
    }),
    { numRuns: 1000 },
  );
});
