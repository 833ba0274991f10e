import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseCatimaExport } from '@guide/core/cards';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { startTestServer } from '@guide/server/test';
import { afterAll, expect, test } from 'vitest';
import { createRestorableServer } from '../../../../test/restorable-server';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';
import {
  copySystemBackup,
  createCardContent,
  getBackupPath,
  PNG_BASE64,
  synchronizeDevices,
} from '../../../../test/wallet/wallet-test-support';

const server = await startTestServer();
afterAll(() => server.stopServer());
const { createBackup, launchDevice, restoreBackup, signInAndSynchronize } =
  createRestorableServer(server);

const createEmail = () => `${randomUUID()}@example.com`;
const listNames = async (device: TestDevice) =>
  (await device.runtime.wallet.loadAllCards()).map((card) => card.name);

async function addCard(device: TestDevice, name: string, photoBase64?: string): Promise<string> {
  const cardId = await device.runtime.wallet.addCard({
    ...createCardContent({ name }),
    photoBase64,
  });
  await synchronizeDevices(device);
  return cardId;
}

test('unsynced cards stay hidden after sign-out until their owner returns', async () => {
  const [ownerEmail, otherEmail] = [createEmail(), createEmail()];
  const device = await launchDevice(ownerEmail);
  device.network.setMode('offline');
  await addCard(device, 'Unsynced');
  await device.runtime.session.signOut();
  await addCard(device, 'Guest');
  expect(await listNames(device)).toEqual(['Guest']);

  device.network.setMode('online');
  await signInAndSynchronize(device, otherEmail);
  await device.runtime.session.signOut();
  await signInAndSynchronize(device, ownerEmail);

  expect(await listNames(await launchDevice(otherEmail))).toEqual(['Guest']);
  expect(await listNames(await launchDevice(ownerEmail))).toEqual(['Unsynced']);
});

test.each([
  ['discard', ['Later']],
  ['restore', ['Earlier']],
  ['duplicate', ['Earlier', 'Later']],
] as const)(
  'resolving a conflict with %s leaves %j on both devices',
  async (resolution, expectedNames) => {
    const email = createEmail();
    const phone = await launchDevice(email);
    const cardId = await addCard(phone, 'Original');
    const tablet = await launchDevice(email);
    const { wallet } = phone.runtime;
    phone.network.setMode('offline');
    await wallet.updateCard(cardId, { name: 'Earlier', photoBase64: PNG_BASE64 });
    server.clock.advanceTime(MINUTE_MS);
    await tablet.runtime.wallet.updateCard(cardId, { name: 'Later' });
    phone.network.setMode('online');
    await synchronizeDevices(phone, tablet);

    expect(await listNames(phone)).toEqual(['Later']);
    const [conflict] = wallet.store.getState().conflicts;
    expect(await wallet.readPhoto(conflict!.content.photoId!)).toBe(PNG_BASE64);
    await wallet.resolveConflict(conflict!.id, resolution);
    await synchronizeDevices(phone, tablet);

    expect(wallet.store.getState().conflicts).toEqual([]);
    for (const device of [phone, tablet]) expect(await listNames(device)).toEqual(expectedNames);
  },
);

async function launchTwoDevices() {
  const email = createEmail();
  return [await launchDevice(email), await launchDevice(email)] as const;
}

test('a conflict ends when either device gives the card the overwritten value', async () => {
  const [phone, tablet] = await launchTwoDevices();
  const id = await addCard(phone, 'Original');
  await synchronizeDevices(tablet);
  const { wallet } = phone.runtime;

  for (const [index, device] of [phone, tablet].entries()) {
    const note = `Earlier ${index}`;
    phone.network.setMode('offline');
    await wallet.updateCard(id, { note });
    server.clock.advanceTime(MINUTE_MS);
    await tablet.runtime.wallet.updateCard(id, { note: 'Later' });
    phone.network.setMode('online');
    await synchronizeDevices(phone, tablet);
    expect(wallet.store.getState().conflicts).toHaveLength(1);

    await device.runtime.wallet.updateCard(id, { note });
    await synchronizeDevices(phone, tablet);

    expect(wallet.store.getState().conflicts).toEqual([]);
  }
});

test('an offline star keeps a number that changed elsewhere, and restores no deleted card', async () => {
  const [phone, tablet] = await launchTwoDevices();
  const [editedId, deletedId] = [await addCard(phone, 'Edited'), await addCard(phone, 'Deleted')];
  await synchronizeDevices(tablet);
  phone.network.setMode('offline');
  await tablet.runtime.wallet.updateCard(editedId, { barcodeValue: '5991234567894' });
  await tablet.runtime.wallet.deleteCard(deletedId);
  await synchronizeDevices(tablet);
  server.clock.advanceTime(MINUTE_MS);
  for (const id of [editedId, deletedId])
    await phone.runtime.wallet.updateCard(id, { isFavorite: true });

  phone.network.setMode('online');
  await synchronizeDevices(phone, tablet);

  for (const { runtime } of [phone, tablet]) {
    expect(runtime.wallet.store.getState()).toMatchObject({
      cards: [{ id: editedId, barcodeValue: '5991234567894', isFavorite: true }],
      conflicts: [],
    });
  }
});

test('34 offline edits of another device’s edit raise no conflict', async () => {
  const [phone, tablet] = await launchTwoDevices();
  const id = await addCard(tablet, 'Original');
  await tablet.runtime.wallet.updateCard(id, { name: 'Tablet' });
  await synchronizeDevices(tablet, phone);
  phone.network.setMode('offline');
  for (let count = 1; count <= 34; count += 1) {
    await phone.runtime.wallet.updateCard(id, { name: `Edit ${count}` });
  }

  phone.network.setMode('online');
  await synchronizeDevices(phone, tablet);

  expect(tablet.runtime.wallet.store.getState()).toMatchObject({
    cards: [{ name: 'Edit 34' }],
    conflicts: [],
  });
});

test('saving a card that was deleted elsewhere restores it with both photos', async () => {
  const [phone, tablet] = await launchTwoDevices();
  const { wallet } = phone.runtime;
  const id = await wallet.addCard({
    ...createCardContent(),
    photoBase64: PNG_BASE64,
    backPhotoBase64: PNG_BASE64,
  });
  await synchronizeDevices(phone, tablet);
  const snapshot = await wallet.readSnapshot((await wallet.loadAllCards())[0]!);
  await tablet.runtime.wallet.deleteCard(id);
  await synchronizeDevices(tablet, phone);
  expect(await listNames(phone)).toEqual([]);

  await wallet.saveCardChanges(snapshot, { name: 'Edited' });
  await synchronizeDevices(phone);
  await synchronizeDevices(tablet);

  for (const { runtime } of [phone, tablet]) {
    const [card] = await runtime.wallet.loadAllCards();
    expect(card).toEqual({ ...snapshot.card, name: 'Edited' });
    expect((await runtime.wallet.readSnapshot(card!)).photos.size).toBe(2);
  }
});

test('a discarded edit returns with its photo, and restoring it keeps the other fields', async () => {
  const [phone, tablet] = await launchTwoDevices();
  const { wallet } = phone.runtime;
  const id = await addCard(phone, 'Original');
  await synchronizeDevices(tablet);
  phone.network.setMode('offline');
  await wallet.updateCard(id, { backPhotoBase64: PNG_BASE64 });
  server.clock.advanceTime(MINUTE_MS);
  await tablet.runtime.wallet.updateCard(id, { name: 'Tablet', backPhotoBase64: PNG_BASE64 });
  phone.network.setMode('online');
  await synchronizeDevices(phone, tablet);
  const { id: conflictId, content } = wallet.store.getState().conflicts[0]!;

  await wallet.resolveConflict(conflictId, 'discard');
  expect(await wallet.readPhoto(content.backPhotoId!)).toBeNull();
  await wallet.undoDiscard();
  await wallet.resolveConflict(conflictId, 'restore');

  expect(await wallet.loadAllCards()).toMatchObject([
    { name: 'Tablet', backPhotoId: content.backPhotoId },
  ]);
  expect(await wallet.readPhoto(content.backPhotoId!)).toBe(PNG_BASE64);
});

test('an unsynced card from the system backup is hidden until its owner signs in, and then uploaded', async () => {
  const email = createEmail();
  const oldPhone = await launchDevice(email);
  oldPhone.network.setMode('offline');
  await addCard(oldPhone, 'Unsynced');
  const newPhone = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await copySystemBackup(oldPhone, newPhone);

  await newPhone.launchApp();
  expect(await listNames(newPhone)).toEqual([]);
  await signInAndSynchronize(newPhone, email);

  expect(await listNames(await launchDevice(email))).toEqual(['Unsynced']);
});

test('a rejected photo blocks neither its card nor later ones', async () => {
  const email = createEmail();
  const device = await launchDevice(email);
  const id = await addCard(device, 'First', Buffer.from('Not an image').toString('base64'));
  await addCard(device, 'Second');

  expect(device.runtime.wallet.uploads.getState().entries).toMatchObject([
    { id, rejectionCode: expect.any(String) },
  ]);
  expect(await listNames(await launchDevice(email))).toEqual(['First', 'Second']);

  await device.runtime.wallet.updateCard(id, { photoId: undefined });
  await synchronizeDevices(device);
  expect(device.runtime.wallet.uploads.getState().entries).toEqual([]);
});

test('an unreadable outbox entry blocks neither the launch nor later entries', async () => {
  const email = createEmail();
  const device = await launchDevice(email);
  const { userDatabase, session } = device.runtime;
  await userDatabase.runStatement(
    "INSERT INTO outbox (user_id, type, id, payload) VALUES (?, 'card', 'damaged', '{')",
    [session.getUserId()],
  );

  await device.launchApp();
  await addCard(device, 'Later');

  expect(device.reportedErrors.splice(0)).toHaveLength(1);
  expect(await listNames(await launchDevice(email))).toEqual(['Later']);
});

test('a response that fails its schema keeps the entry pending, and blocks no later one', async () => {
  const email = createEmail();
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    fetch: async (url, init) =>
      (init.body as string | undefined)?.includes('First') ? Response.json({}) : fetch(url, init),
  });
  await device.launchApp();
  await signInAndSynchronize(device, email);
  await addCard(device, 'Earlier');
  const id = await addCard(device, 'First');
  await addCard(device, 'Second');

  expect(device.reportedErrors.splice(0)).toMatchObject([{ name: 'ResponseSchemaError' }]);
  expect(device.runtime.wallet.uploads.getState().entries).toMatchObject([
    { id, rejectionCode: null },
  ]);
  expect(await listNames(await launchDevice(email))).toEqual(['Earlier', 'Second']);
});

test('a photo that always times out keeps its card pending, and delays no card', async () => {
  const email = createEmail();
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    fetch: (url, init) =>
      url.includes('/photos/') ? Promise.reject(new Error('Aborted')) : fetch(url, init),
  });
  await device.launchApp();
  await signInAndSynchronize(device, email);
  const id = await addCard(device, 'First', PNG_BASE64);
  await addCard(device, 'Second');

  expect(device.runtime.wallet.uploads.getState().entries).toMatchObject([
    { id, rejectionCode: null },
  ]);
  expect(await listNames(await launchDevice(email))).toEqual(['First', 'Second']);
});

test('an export downloads missing photos first, and names the cards whose photo it lacks', async () => {
  const email = createEmail();
  const device = await launchDevice(email);
  await addCard(device, 'With a photo', PNG_BASE64);
  await addCard(device, 'Without a photo');
  const { userDatabase, wallet } = device.runtime;
  await userDatabase.runStatement('DELETE FROM card_photos');

  device.network.setMode('offline');
  expect(await wallet.exportCards()).toEqual({ missingPhotoCardNames: ['With a photo'] });
  device.network.setMode('online');
  expect(await wallet.exportCards()).toEqual({ missingPhotoCardNames: [] });

  const photoCounts = device.documents.store
    .getState()
    .sharedDocuments.map(
      ({ bytes }) => parseCatimaExport(bytes).filter(({ photo }) => photo).length,
    );
  expect(photoCounts).toEqual([0, 1]);
});

test.each([
  ['in the app', (device: TestDevice) => device.runtime.session.deleteAccount()],
  [
    'elsewhere',
    (device: TestDevice) => device.runtime.api.request(accountRoutes.deleteAccount, {}),
  ],
])(
  'the cards of an account deleted %s do not return with its address',
  async (_, deleteAccount) => {
    const email = createEmail();
    const device = await launchDevice(email);
    await addCard(device, 'Deleted', PNG_BASE64);

    await deleteAccount(device);
    await signInAndSynchronize(device, email);

    expect(
      await device.runtime.userDatabase.selectRows(
        'SELECT id FROM cards UNION SELECT id FROM card_photos',
      ),
    ).toEqual([]);
    await device.runtime.wallet.updateBackup();
    expect(await readFile(getBackupPath(device), 'utf8')).not.toContain('Deleted');
  },
);

test('restoring an older backup loses no card, edit, deletion or photo that a phone holds', async () => {
  const emails = { kept: createEmail(), rotated: createEmail(), new: createEmail() };
  const rotatedPhone = await launchDevice(emails.rotated);
  const lostPhone = await launchDevice(emails.kept);
  const editedCardId = await addCard(lostPhone, 'Original', PNG_BASE64);
  const deletedCardId = await addCard(lostPhone, 'Deleted');
  server.clock.advanceTime(DAY_MS);
  const keptPhone = await launchDevice(emails.kept);
  const backup = createBackup();

  // The device that made these changes never reconnects. Another one has only downloaded them.
  const { wallet } = lostPhone.runtime;
  await wallet.updateCard(editedCardId, { name: 'Edited', photoBase64: PNG_BASE64 });
  await wallet.deleteCard(deletedCardId);
  await addCard(lostPhone, 'Added', PNG_BASE64);
  await lostPhone.killApp();
  await synchronizeDevices(keptPhone);
  // The backup lacks the refresh token of the first phone, and the account of the second.
  await addCard(rotatedPhone, 'After a refresh', PNG_BASE64);
  const newPhone = await launchDevice(emails.new);
  await addCard(newPhone, 'In a new account', PNG_BASE64);

  await restoreBackup(backup);
  await synchronizeDevices(keptPhone, newPhone);
  server.clock.advanceTime(DAY_MS);
  await synchronizeDevices(rotatedPhone);
  await signInAndSynchronize(rotatedPhone, emails.rotated);
  await signInAndSynchronize(newPhone, emails.new);

  for (const [email, expectedNames] of [
    [emails.kept, ['Added', 'Edited']],
    [emails.rotated, ['After a refresh']],
    [emails.new, ['In a new account']],
  ] as const) {
    const phone = await launchDevice(email);
    expect(await listNames(phone)).toEqual(expectedNames);
    for (const { photoId } of await phone.runtime.wallet.loadAllCards()) {
      expect(await phone.runtime.wallet.readPhoto(photoId!)).not.toBeNull();
    }
  }
});
