import { expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { createExpoBundledDataset } from './expo-bundled-dataset';

const ASSET_URI = 'file:///mock/cache/asset';

// jest-expo has a file system in memory, but extracts no asset into it.
jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: ASSET_URI } as Asset);

const dataset = createExpoBundledDataset({
  manifest: null,
  publicDatabaseModuleId: 1,
  streetFileModuleId: 1,
  addressFileModuleId: 1,
});

test('installs the bundled database, and later replaces it along with its journal', async () => {
  const directory = new Directory(`file://${defaultDatabaseDirectory}`);
  new File(ASSET_URI).write('first');
  await dataset.installPublicDatabase('public.db');
  for (const fileName of ['public.db-journal', 'public.db.tmp', 'user.db']) {
    new File(directory, fileName).write('previous');
  }

  new File(ASSET_URI).write('update');
  await dataset.installPublicDatabase('public.db');

  const files = directory.list().map(({ name }) => [name, new File(directory, name).textSync()]);
  expect(Object.fromEntries(files)).toEqual({ 'public.db': 'update', 'user.db': 'previous' });
});

test('reads the street file at any offset, up to its end', async () => {
  new File(ASSET_URI).write(Uint8Array.of(10, 11, 12, 13));
  const source = await dataset.openStreetFile();

  const chunks = [2, 0, 3, 9].map((offset) => [...source.readBytes(offset, 2)]);

  expect(chunks).toEqual([[12, 13], [10, 11], [13], []]);
});
