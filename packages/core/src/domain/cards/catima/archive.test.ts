import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { CARD_LIMITS, cardContentSchema, type CardContent } from '../card';
import { parseCatimaExport } from '../card-file';
import { createCatimaArchive } from './archive';
import { CardImportError } from '../import-error';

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
    expiryDate: '2027-10-31',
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
const ARCHIVE = createCatimaArchive(
  EXPORTED_CARDS.map((content) => ({ content, photo: strToU8(content.name) })),
);
const CSV_BYTES = unzipSync(ARCHIVE)['catima.csv']!;
const HEADER = '_id,store,note,cardid,barcodetype\n';

function parseOrGetError(bytes: Uint8Array) {
  try {
    return parseCatimaExport(bytes);
  } catch (error) {
    if (error instanceof CardImportError) return error;
    throw error;
  }
}

// zip4j, which Catima uses, wrote this file and encrypted-aes.zip. Sizes follow each entry's data.
test('parses a streamed archive', () => {
  expect(parseCatimaExport(readFixture('streamed.zip'))).toMatchObject([
    { content: { name: 'Kőrösi' }, photo: expect.any(Uint8Array), hasSkippedPhoto: false },
  ]);
});

test('flags a card that has an icon', () => {
  const archive = zipSync({
    'catima.csv': strToU8(`${HEADER}1,First,,001,\n2,Second,,002,`),
    'card_2_icon.png': strToU8('icon'),
  });
  expect(parseCatimaExport(archive).map((card) => card.hasIcon)).toEqual([false, true]);
});

test('an export contains every field of a card', () => {
  expect(parseCatimaExport(ARCHIVE).map((card) => card.content)).toEqual(EXPORTED_CARDS);
});

test('cards and photos round-trip through export and import', () => {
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
    backPhoto: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(card), (cards) => {
      const importedCards = parseCatimaExport(createCatimaArchive(cards));
      expect(
        importedCards.map(({ content, photo, backPhoto }) => ({ content, photo, backPhoto })),
      ).toEqual(cards);
    }),
  );
});

test('an export has the three tables of version 2, and no formula in a name or note', () => {
  const csv = strFromU8(CSV_BYTES);
  expect(csv).toMatch(/^2\r\n\r\n_id\r\n\r\n_id,store,.*\r\n\r\ncardId,groupId\r\n$/s);
  expect(csv).toContain(`,'=1+1,"'-10%`);
});

test.each([
  ['spaces after commas', 'store, note, cardid, barcodetype\nBolt,"a, b", 007, CODE_128'],
  ['mixed line breaks', 'store,note,barcodetype,cardid\nBolt,"a, b",CODE_128,007\r\n\r'],
  [
    'a delimiter in a group name',
    `2\n\n_id\nDrug store; other\n\n${HEADER}1,Bolt,"a, b",007,CODE_128`,
  ],
  [
    'an invalid colour, star and date',
    'store,note,cardid,barcodetype,headercolor,starstatus,expiry\nBolt,"a, b",007,CODE_128,red,yes,soon',
  ],
  ['version 1', `${HEADER}1,Bolt,"a, b",007,CODE_128\n`],
  [
    'a byte order mark and CRLF',
    `\uFEFF${HEADER}1,Bolt,"a, b",007,CODE_128\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'semicolons and padded rows',
    '2;;;\n;;;\nStore;Note;CardId;BarcodeType\nBolt;a, b;007;code_128\n;;;\ncardId;groupId;;\n1;x;;',
  ],
])('parses a CSV with %s', (_, csv) => {
  expect(parseCatimaExport(strToU8(csv))).toMatchObject([
    { content: { name: 'Bolt', note: 'a, b', barcodeValue: '007', barcodeFormat: 'code128' } },
  ]);
});

test('an unencodable barcode gets the format other and isBarcodeUnsupported', () => {
  const cards = parseCatimaExport(strToU8(`${HEADER}1,A,,1,MAXICODE\n2,B,,2,EAN_13\n3,C,,3,\n`));
  expect(cards.map(({ content }) => content.barcodeFormat)).toEqual(['other', 'other', 'other']);
  expect(cards.map((card) => card.isBarcodeUnsupported)).toEqual([true, true, false]);
});

test.each([
  ['EAN_13', '599123456789', '5991234567894'],
  ['EAN_8', '0012345', '00123457'],
  ['UPC_A', '03600029145', '036000291452'],
  ['UPC_E', '0425261', '04252614'],
])(
  '%s without a check digit yields the symbol that Catima renders',
  (formatName, printedNumber, barcodeValue) => {
    expect(
      parseCatimaExport(strToU8(`${HEADER}1,A,,${printedNumber},${formatName}`)),
    ).toMatchObject([{ content: { barcodeValue, printedNumber }, isBarcodeUnsupported: false }]);
  },
);

test.each([
  ['Bérlet-17', 'QR_CODE', { barcodeEncoding: 'ISO-8859-1' }, false],
  ['ñ9100771234', 'CODE_128', { barcodeFormat: 'code128' }, false],
  ['91ò007', 'CODE_128', { barcodeFormat: 'other' }, true],
])(
  '%s as %s is drawn as in Catima, or not at all',
  (value, formatName, content, isBarcodeUnsupported) => {
    expect(parseCatimaExport(strToU8(`${HEADER}1,A,,${value},${formatName}`))).toMatchObject([
      { content: { barcodeValue: value, ...content }, isBarcodeUnsupported },
    ]);
  },
);

test('a number like 1.5E+10 is imported from an export, unless a spreadsheet has saved it', () => {
  const content = { ...EXPORTED_CARDS[4]!, barcodeValue: '1.5E+10' };
  const archive = createCatimaArchive([{ content }]);
  const paddedCsv = strFromU8(unzipSync(archive)['catima.csv']!).replace('2', '2,,,');

  expect(parseCatimaExport(archive)).toMatchObject([{ content }]);
  expect(parseOrGetError(strToU8(paddedCsv))).toMatchObject({ code: 'roundedNumber' });
});

test('an invalid colour is flagged, unlike a missing one', () => {
  const cards = parseCatimaExport(strToU8('store,cardid,headercolor\nA,1,red\nB,2,\nC,3,-1'));
  expect(cards.map((card) => card.isColorInvalid)).toEqual([true, false, false]);
});

test('an export declares UTF-8 only for a value that needs it', () => {
  expect(strFromU8(CSV_BYTES).match(/\w*,UTF-8/g)).toEqual(['QR_CODE,UTF-8']);
});

function createArchiveWithDeclaredSize(originalSize: number): Uint8Array {
  const archive = Buffer.from(zipSync({ 'catima.csv': strToU8(HEADER) }, { level: 0 }));
  archive.writeUInt32LE(originalSize, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

test.each([
  ['an archive encrypted with AES', readFixture('encrypted-aes.zip'), { code: 'encrypted' }],
  [
    'an archive encrypted with ZipCrypto',
    readFixture('encrypted-zipcrypto.zip'),
    { code: 'encrypted' },
  ],
  [
    'too many cards',
    strToU8(HEADER + '1,A,,1,\n'.repeat(CARD_LIMITS.maxCardCount + 1)),
    { code: 'tooManyCards' },
  ],
  ['a truncated archive', ARCHIVE.subarray(0, 200), { code: 'corrupt' }],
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
])('rejects %s', (_, bytes, expectedError) => {
  expect(parseOrGetError(bytes)).toMatchObject(expectedError);
});

/** Overwrites, inserts and removes bytes, or truncates the file. */
function createMutations(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const index = fc.noBias(fc.nat(original.length - 1));
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0xff, ...strToU8('\0",;\r\n')));
  const splice = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(index, fc.constant(1), fc.tuple(byte)) },
    { weight: 2, arbitrary: fc.tuple(index, fc.nat(8), fc.array(byte, { maxLength: 8 })) },
    { weight: 1, arbitrary: fc.tuple(index, fc.constant(Infinity), fc.constant([])) },
  );
  return fc.array(splice, { minLength: 1, maxLength: 3 }).map((splices) => {
    const bytes = [...original];
    for (const [start, deleteCount, items] of splices) bytes.splice(start, deleteCount, ...items);
    return Uint8Array.from(bytes);
  });
}

test('a corrupt encrypted archive throws CardImportError', () => {
  fc.assert(
    fc.property(
      createMutations(readFixture('encrypted-aes.zip')),
      (bytes) => parseOrGetError(bytes) instanceof CardImportError,
    ),
    { numRuns: 1000 },
  );
});

test('a corrupt archive throws CardImportError or yields the original cards', () => {
  fc.assert(
    fc.property(createMutations(ARCHIVE), (bytes) => {
      const result = parseOrGetError(bytes);
      if (Array.isArray(result)) expect(result.map((card) => card.content)).toEqual(EXPORTED_CARDS);
    }),
    { numRuns: 2000 },
  );
});

test('a corrupt CSV throws CardImportError or yields valid cards', () => {
  fc.assert(
    fc.property(createMutations(CSV_BYTES), (bytes) => {
      const result = parseOrGetError(bytes);
      return (
        !Array.isArray(result) ||
        result.every((card) => cardContentSchema.safeParse(card.content).success)
      );
    }),
    { numRuns: 1000 },
  );
});
