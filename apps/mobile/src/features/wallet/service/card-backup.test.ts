import { readFile, stat, writeFile } from 'node:fs/promises';
import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { expect, test, vi } from 'vitest';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';
import {
  copySystemBackup,
  createCardContent,
  getBackupPath,
  PNG_BASE64,
} from '../../../../test/wallet/wallet-test-support';

const ANDROID_QUOTA_BYTES = 25_000_000;

async function restoreCards(oldPhone: TestDevice) {
  const newPhone = createTestDevice();
  await copySystemBackup(oldPhone, newPhone);
  return (await newPhone.launchApp()).wallet.loadAllCards();
}

test('a new phone gets a guest’s cards and photos, and no position, session or search', async () => {
  const [oldPhone, newPhone] = [createTestDevice(), createTestDevice()];
  oldPhone.sms.store.setState({ mode: 'unattended' });
  const { wallet, parking, parkedCar, search } = await oldPhone.launchApp();
  const position = { lat: 47.123456, lon: 19.05 };
  await parking.startSession(createTestRequest({ plate: 'AABB123' }));
  await parkedCar.saveDraft({ position, note: '', photoBase64: null });
  await search.addRecentDestination({ name: 'Pinty utca', area: 'Budapest', ...position });
  const id = await wallet.addCard({ ...createCardContent(), photoBase64: PNG_BASE64 });
  const deletedId = await wallet.addCard(createCardContent({ name: 'Deleted card' }));
  await wallet.updateBackup();
  await wallet.updateCard(id, { expiryDate: '2030-01-31', backPhotoBase64: 'YmFjaw==' });
  await wallet.deleteCard(deletedId);

  await copySystemBackup(oldPhone, newPhone);
  const runtime = await newPhone.launchApp();

  const { cards } = runtime.wallet.store.getState();
  expect(cards).toEqual(await wallet.loadAllCards());
  expect(await runtime.wallet.readPhoto(cards[0]!.photoId!)).toBe(PNG_BASE64);
  expect(await runtime.wallet.readPhoto(cards[0]!.backPhotoId!)).toBe('YmFjaw==');
  expect(runtime.parking.store.getState().session).toBeNull();
  expect(await readFile(getBackupPath(newPhone), 'utf8')).not.toMatch(
    /47\.123456|AABB123|Pinty utca|Deleted card/,
  );

  await runtime.wallet.deleteCard(id);
  expect(await (await newPhone.launchApp()).wallet.loadAllCards()).toEqual([]);
});

test('a saved card reaches the backup by itself', async () => {
  const phone = createTestDevice();
  const { wallet } = await phone.launchApp();
  await wallet.updateBackup();

  await wallet.addCard(createCardContent({ name: 'Saved card' }));

  await expect.poll(() => readFile(getBackupPath(phone), 'utf8')).toContain('Saved card');
});

test('above the quota, the backup keeps every card and counts the largest photos as omitted', async () => {
  const [oldPhone, newPhone] = [createTestDevice(), createTestDevice()];
  const { wallet } = await oldPhone.launchApp();
  for (const megabytes of [9, 8.5, 8, 7.4]) {
    const photoBase64 = 'A'.repeat(megabytes * 1e6);
    await wallet.addCard({ ...createCardContent({ name: megabytes.toFixed(1) }), photoBase64 });
    await wallet.updateBackup();
  }

  await copySystemBackup(oldPhone, newPhone);
  const { wallet: newWallet } = await newPhone.launchApp();

  expect((await stat(getBackupPath(oldPhone))).size).toBeLessThan(ANDROID_QUOTA_BYTES);
  expect(wallet.backupStore.getState()).toEqual({ omittedPhotoCount: 1 });
  const cards = await newWallet.loadAllCards();
  const photos = await Promise.all(cards.map(({ photoId }) => newWallet.readPhoto(photoId!)));
  expect(photos.map((photo) => photo !== null)).toEqual([true, true, true, false]);
});

test('a restore that fails erases nothing, and is repeated', async () => {
  const [oldPhone, newPhone] = [createTestDevice(), createTestDevice()];
  await (await oldPhone.launchApp()).wallet.addCard(createCardContent());
  await copySystemBackup(oldPhone, newPhone);
  const { openConnection } = newPhone.databases;
  const diskFullError = new Error('database or disk is full');
  newPhone.databases.openConnection = async (databaseName) => {
    const connection = await openConnection(databaseName);
    return {
      ...connection,
      runStatement: (sql, parameters) =>
        sql.includes('INTO cards')
          ? Promise.reject(diskFullError)
          : connection.runStatement(sql, parameters),
    };
  };

  await (await newPhone.launchApp()).wallet.updateBackup();
  expect(newPhone.reportedErrors.splice(0)).toContain(diskFullError);

  newPhone.databases.openConnection = openConnection;
  expect(await (await newPhone.launchApp()).wallet.loadAllCards()).toHaveLength(1);
});

test('a corrupt backup does not keep the wallet from opening, and is recreated', async () => {
  const phone = createTestDevice();
  await writeFile(getBackupPath(phone), Buffer.alloc(8192, 'x'));

  const { wallet } = await phone.launchApp();
  await wallet.addCard(createCardContent());
  await wallet.updateBackup();

  expect(await wallet.loadAllCards()).toHaveLength(1);
  expect(phone.reportedErrors.splice(0)).not.toEqual([]);
  expect(await restoreCards(phone)).toHaveLength(1);
});

test('a backup whose pages become corrupt is rebuilt from the stored cards', async () => {
  const phone = createTestDevice();
  const { wallet } = await phone.launchApp();
  await wallet.addCard(createCardContent());
  await wallet.updateBackup();
  await writeFile(getBackupPath(phone), (await readFile(getBackupPath(phone))).fill('x', 4096));

  await wallet.updateBackup();

  expect(phone.reportedErrors.splice(0)).toHaveLength(1);
  expect(await restoreCards(phone)).toHaveLength(1);
});

test('a corrupt photo does not prevent the restore of its card', async () => {
  const [oldPhone, newPhone] = [createTestDevice(), createTestDevice()];
  const { wallet } = await oldPhone.launchApp();
  await wallet.addCard({ ...createCardContent(), photoBase64: 'A'.repeat(100_000) });
  await copySystemBackup(oldPhone, newPhone);
  const bytes = await readFile(getBackupPath(newPhone));
  await writeFile(getBackupPath(newPhone), bytes.fill('x', 60_000, 70_000));

  expect(await (await newPhone.launchApp()).wallet.loadAllCards()).toHaveLength(1);
});

test('a corrupt user database does not erase the backup', async () => {
  const phone = createTestDevice();
  const { wallet, userDatabase } = await phone.launchApp();
  await wallet.addCard(createCardContent({ name: 'Saved card' }));
  await wallet.updateBackup();
  const error = new Error('database disk image is malformed');
  const selectRows = vi.spyOn(userDatabase, 'selectRows').mockRejectedValue(error);

  await wallet.updateBackup();
  selectRows.mockRestore();

  expect(phone.reportedErrors.splice(0)).toContain(error);
  expect(await readFile(getBackupPath(phone), 'utf8')).toContain('Saved card');
});
