import { CARD_LIMITS, createCatimaArchive } from '@guide/core/cards';
import { expect, test } from 'vitest';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';
import { createCardContent } from '../../../../test/wallet/wallet-test-support';
import { CardLimitError } from './write-card-edit';

const CSV_HEADER = '_id,store,note,expiry,balance,balancetype,cardid,barcodetype\n';
const PHOTO_BASE64 = Buffer.from('photo').toString('base64');

function importFile(device: TestDevice, content: string | Uint8Array) {
  device.documents.store.setState({
    selectedDocument: { bytes: Buffer.from(content) },
  });
  return device.runtime.wallet.importCards();
}

function createArchive(cardCount: number): Uint8Array {
  return createCatimaArchive(
    Array.from({ length: cardCount }, (_, index) => ({
      content: createCardContent({ name: `Shop ${index}` }),
    })),
  );
}

test('cards survive a restart, favourites first and then by name', async () => {
  const device = createTestDevice();
  const { wallet } = await device.launchApp();
  const cards = [
    createCardContent({ name: 'Zöldség', isFavorite: true }),
    createCardContent({ name: 'alma', barcodeFormat: 'qr', barcodeValue: ' 0\u0000\u001d"ő\n' }),
    createCardContent({ name: 'Áruház' }),
    createCardContent({ name: 'Bolt' }),
  ];
  for (const card of cards.toReversed()) await wallet.addCard(card);

  expect((await device.launchApp()).wallet.store.getState().cards).toMatchObject(cards);
});

test('undo restores a deleted card with its photo', async () => {
  const { wallet } = await createTestDevice().launchApp();
  const id = await wallet.addCard({ ...createCardContent(), photoBase64: PHOTO_BASE64 });
  const [card] = await wallet.loadAllCards();

  await wallet.deleteCard(id);
  expect(await wallet.loadAllCards()).toEqual([]);
  expect(await wallet.readPhoto(card!.photoId!)).toBeNull();

  await wallet.undoDeletion();
  const [restoredCard] = await wallet.loadAllCards();
  expect(restoredCard).toMatchObject({ ...createCardContent(), id });
  expect(await wallet.readPhoto(restoredCard!.photoId!)).toBe(PHOTO_BASE64);
});

test('an offline export restores every card and photo on another phone', async () => {
  const [oldDevice, newDevice] = [createTestDevice(), createTestDevice()];
  const { wallet: oldWallet } = await oldDevice.launchApp();
  await oldWallet.addCard({
    ...createCardContent(),
    photoBase64: PHOTO_BASE64,
    backPhotoBase64: 'YmFjaw==',
  });
  await oldWallet.exportCards();

  const { wallet } = await newDevice.launchApp();
  await importFile(newDevice, oldDevice.documents.store.getState().sharedDocuments[0]!.bytes);

  const cards = await wallet.loadAllCards();
  expect(cards).toMatchObject([createCardContent()]);
  expect(await wallet.readPhoto(cards[0]!.photoId!)).toBe(PHOTO_BASE64);
  expect(await wallet.readPhoto(cards[0]!.backPhotoId!)).toBe('YmFjaw==');
});

test('an import names undrawable cards, keeps details in the note and is idempotent', async () => {
  const device = createTestDevice();
  const { wallet } = await device.launchApp();
  const csv = `${CSV_HEADER}1,Gift,Birthday,1798718400000,5000,HUF,007,CODE_39\n2,Parcel,,2027. 05.,0,,42,MAXICODE`;

  expect(await importFile(device, csv)).toMatchObject({
    addedCount: 2,
    warnings: [{ type: 'numberOnly', cardNames: ['Parcel'] }],
  });
  expect(await importFile(device, csv)).toMatchObject({ addedCount: 0, duplicateCount: 2 });
  expect(await wallet.loadAllCards()).toMatchObject([
    { note: 'Birthday\nBalance: 5000 HUF', expiryDate: '2026-12-31' },
    { barcodeFormat: 'other', barcodeValue: '42', note: 'Expires: 2027. 05.' },
  ]);
});

test('an import names the cards whose group, archive flag, last use or balance it omits', async () => {
  const device = createTestDevice();
  await device.launchApp();
  const csv = [
    '2\n\n_id\nFood\n',
    '_id,store,note,balance,cardid,lastused,archive',
    '1,Plain,,0,001,0,0',
    '2,Grouped,,0,002,0,0',
    '3,Archived,,0,003,1798718400,1',
    `4,Long note,${'a'.repeat(CARD_LIMITS.maxNoteLength)},500,004,0,0`,
    '\ncardId,groupId\n2,Food',
  ].join('\n');

  expect(await importFile(device, csv)).toMatchObject({
    addedCount: 4,
    warnings: [
      { type: 'truncatedNote', cardNames: ['Long note'] },
      { type: 'skippedGroups', cardNames: ['Grouped'] },
      { type: 'unarchived', cardNames: ['Archived'] },
      { type: 'skippedLastUse', cardNames: ['Archived'] },
    ],
  });
});

test('identical rows are imported once, and a row with another note is a card of its own', async () => {
  const device = createTestDevice();
  await device.launchApp();

  expect(
    await importFile(device, `${CSV_HEADER}1,Bolt,,,,,7,\n2,Bolt,,,,,7,\n3,Bolt,PIN,,,,7,`),
  ).toMatchObject({ addedCount: 2, duplicateCount: 1 });
});

test('an import with a bad row or too many cards adds none', async () => {
  const device = createTestDevice();
  const { wallet } = await device.launchApp();

  await expect(importFile(device, `${CSV_HEADER}1,Valid,,,,,1,\n2,Invalid,,,,,,`)).rejects.toThrow(
    'Row 3',
  );
  const id = await wallet.addCard(createCardContent());
  await expect(importFile(device, createArchive(CARD_LIMITS.maxCardCount))).rejects.toThrow(
    CardLimitError,
  );
  expect(await wallet.loadAllCards()).toMatchObject([{ id }]);
});

test('an import that fills the disk adds no card', async () => {
  const device = createTestDevice();
  const { userDatabase } = await device.launchApp();
  // SQLite raises the limit to the current size of the file.
  await userDatabase.executeScript('PRAGMA max_page_count = 1');

  await expect(importFile(device, createArchive(200))).rejects.toThrow('full');

  expect(await (await device.launchApp()).wallet.loadAllCards()).toEqual([]);
});
