import { open, readFile, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTestRequest, createTestZone } from '@guide/core/test/parking-fixtures';
import { readValue, writeValue } from '@guide/replica/sqlite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDataset } from '../../test/test-dataset';
import { createTestDevice } from '../../test/test-device';
import { createCardContent, PNG_BASE64 } from '../../test/wallet/wallet-test-support';
import { createAppRuntime, type AppRuntime } from '../runtime/create-app-runtime';
import { openQueryCache } from '../shell/query-cache';

const INSTALLED_BUNDLE = { parkingZones: [createTestZone({ code: 'OLD' })] };
const UPDATED_BUNDLE = { bundleId: 'update', parkingZones: [createTestZone({ code: 'NEW' })] };
const DISK_FULL_ERROR = new Error('database or disk is full');

const listZoneCodes = ({ publicData }: AppRuntime) =>
  publicData.parkingZones.store.getState().records.map(({ code }) => code);

async function readUserData({ wallet, parking }: AppRuntime) {
  const cards = await wallet.loadAllCards();
  const photos = await Promise.all(cards.map(({ photoId }) => wallet.readPhoto(photoId!)));
  return { cards, photos, session: parking.store.getState().session };
}

/** Returns a guest's device with a card and a running parking session that are not uploaded. */
async function createDeviceWithUserData() {
  const device = createTestDevice({ bundle: INSTALLED_BUNDLE });
  device.sms.store.setState({ mode: 'unattended' });
  const runtime = await device.launchApp();
  await runtime.wallet.addCard({ ...createCardContent(), photoBase64: PNG_BASE64 });
  await runtime.parking.startSession(createTestRequest());
  const userData = await readUserData(runtime);
  expect(userData).toMatchObject({ photos: [PNG_BASE64], session: { state: 'active' } });
  const getPath = (fileName: string) => path.join(device.databaseDirectory, fileName);
  return { device, userData, getPath };
}

test('an app update replaces the dataset and keeps the user’s data', async () => {
  const { device, userData } = await createDeviceWithUserData();

  const runtime = await device.launchApp(UPDATED_BUNDLE);

  expect(listZoneCodes(runtime)).toEqual(['NEW']);
  expect(await readUserData(runtime)).toEqual(userData);
});

test('an app update on a full disk starts with the previous dataset, and replaces it later', async () => {
  const { device, userData } = await createDeviceWithUserData();
  const reportError = vi.fn();
  const platform = {
    ...device,
    apiUrl: 'http://server.invalid',
    reportError,
    dataset: {
      ...createTestDataset(device.databaseDirectory, UPDATED_BUNDLE, device.clock.getTimeMs()),
      installPublicDatabase: () => Promise.reject(DISK_FULL_ERROR),
    },
  };
  // Release 1.0 has no such feed.
  await device.runtime.publicData.database.executeScript('DROP TABLE parking_rules');
  await device.killApp();

  const runtime = await createAppRuntime(platform);
  onTestFinished(runtime.dispose);

  expect(listZoneCodes(runtime)).toEqual(['OLD']);
  expect(await readUserData(runtime)).toEqual(userData);
  expect(reportError.mock.calls).toEqual([[DISK_FULL_ERROR]]);
  await runtime.dispose();
  expect(listZoneCodes(await device.launchApp(UPDATED_BUNDLE))).toEqual(['NEW']);
});

test('the app starts on a disk that rejects every write, and a failed write changes nothing', async () => {
  const { device, userData } = await createDeviceWithUserData();
  const { openConnection } = device.databases;
  device.databases.openConnection = async (databaseName) => ({
    ...(await openConnection(databaseName)),
    runStatement: () => Promise.reject(DISK_FULL_ERROR),
  });

  const runtime = await device.launchApp();
  await expect(runtime.wallet.deleteCard(userData.cards[0]!.id)).rejects.toBe(DISK_FULL_ERROR);
  expect(await readUserData(runtime)).toEqual(userData);

  device.databases.openConnection = openConnection;
  expect(await readUserData(await device.launchApp())).toEqual(userData);
});

test('a write that fills the disk halfway is rolled back', async () => {
  const { device, userData } = await createDeviceWithUserData();
  const { wallet, userDatabase } = device.runtime;
  // SQLite raises the limit to the current size of the file.
  await userDatabase.executeScript('PRAGMA max_page_count = 1');

  await expect(
    wallet.updateCard(userData.cards[0]!.id, { name: 'New', photoBase64: 'A'.repeat(100_000) }),
  ).rejects.toThrow(DISK_FULL_ERROR.message);

  expect(await readUserData(device.runtime)).toEqual(userData);
  expect(await readUserData(await device.launchApp())).toEqual(userData);
});

test.each([
  ['overwritten', (filePath: string) => writeFile(filePath, Buffer.alloc(8192, 'x'))],
  ['truncated', (filePath: string) => truncate(filePath, 10_000)],
  ['empty', (filePath: string) => truncate(filePath)],
])('a public database that is %s is replaced', async (_, damageFile) => {
  const { device, userData, getPath } = await createDeviceWithUserData();
  await device.killApp();
  await damageFile(getPath('public.db'));

  const runtime = await device.launchApp();

  expect(listZoneCodes(runtime)).toEqual(['OLD']);
  expect(await readUserData(runtime)).toEqual(userData);
});

test('corruption that a query detects after startup is repaired at the next launch', async () => {
  const { device, userData, getPath } = await createDeviceWithUserData();
  const selectPlaces = ({ publicData }: AppRuntime) =>
    publicData.database.selectRows('SELECT * FROM places');
  const [table] = await device.runtime.publicData.database.selectRows<{ offset: number }>(
    `SELECT (rootpage - 1) * page_size AS offset FROM sqlite_schema, pragma_page_size
     WHERE name = 'places'`,
  );
  await device.killApp();
  const file = await open(getPath('public.db'), 'r+');
  await file.write('damaged', table!.offset);
  await file.close();
  await expect(selectPlaces(await device.launchApp())).rejects.toThrow('malformed');

  const runtime = await device.launchApp();

  expect(await selectPlaces(runtime)).toEqual([]);
  expect(await readUserData(runtime)).toEqual(userData);
});

test.each(['{"clientState":', '{"clientState":{"queries":7}}'])(
  'the damaged query cache %s is reported once and dropped',
  async (json) => {
    const { device, userData } = await createDeviceWithUserData();
    // The cache library logs the error too.
    for (const level of ['error', 'warn'] as const) vi.spyOn(console, level).mockReturnValueOnce();
    await writeValue(device.runtime.publicData.database, 'query-cache', json);

    await openQueryCache(await device.launchApp());
    await openQueryCache(await device.launchApp());

    expect(device.reportedErrors.splice(0)).toHaveLength(1);
    expect(await readUserData(device.runtime)).toEqual(userData);
  },
);

test('a damaged settings document is backed up and replaced by the defaults', async () => {
  const { device, userData } = await createDeviceWithUserData();
  await writeValue(device.runtime.userDatabase, 'settings', '{"language":7}');

  const runtime = await device.launchApp();

  expect(await readUserData(runtime)).toEqual(userData);
  expect(await readValue(runtime.userDatabase, 'unreadable:settings')).toBe('{"language":7}');
});

test('a damaged parking session is reported, and hides neither the cards nor another session', async () => {
  const { device, userData } = await createDeviceWithUserData();
  await device.runtime.userDatabase.runStatement(
    "INSERT INTO parking_sessions (id, is_unresolved, session) VALUES ('damaged', 1, '{')",
  );

  const runtime = await device.launchApp();

  expect(await readUserData(runtime)).toEqual(userData);
  expect(device.reportedErrors.splice(0)).toHaveLength(1);
});

test.each([
  ['wallet', -1, 'duplicate column name'],
  ['parking', -2, 'already exists'],
  ['wallet', 1, 'but this app supports'],
])(
  'a failed migration of %s, from version offset %i, leaves the user database unchanged',
  async (schemaName, versionOffset, expectedMessage) => {
    const { device, userData, getPath } = await createDeviceWithUserData();
    async function shiftVersion(offset: number): Promise<void> {
      await device.killApp();
      const connection = await device.databases.openConnection('user.db');
      await connection.runStatement(
        'UPDATE schema_versions SET version = version + ? WHERE name = ?',
        [offset, schemaName],
      );
      await connection.closeConnection();
    }
    await shiftVersion(versionOffset);
    const storedBytes = await readFile(getPath('user.db'));

    await expect(device.launchApp()).rejects.toThrow(expectedMessage);

    expect(storedBytes.equals(await readFile(getPath('user.db')))).toBe(true);
    await shiftVersion(-versionOffset);
    expect(await readUserData(await device.launchApp())).toEqual(userData);
  },
);
