import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFakeMapStorage } from '../../../dev/stand-ins/fake-map-storage';
import { createExpoMapStorage } from './expo-map-storage';

test.each([
  ['adapter', createExpoMapStorage],
  ['stand-in', createFakeMapStorage],
])('the %s writes at any offset without truncating the file', async (_name, createStorage) => {
  const storage = createStorage();
  expect(await storage.listFileSizes()).toEqual(new Map());

  await storage.writeBytes('streets', 0, Uint8Array.of(1, 2, 3));
  await storage.writeBytes('streets', 2, Uint8Array.of(4, 5));
  await storage.writeBytes('streets', 0, Uint8Array.of(6));

  expect(await storage.listFileSizes()).toEqual(new Map([['streets', 4]]));
  expect([...(await storage.openFile('streets')).readBytes(0, 9)]).toEqual([6, 2, 4, 5]);
  await storage.deleteFile('streets');
  await expect(storage.openFile('streets')).rejects.toThrow();
  await expect(storage.deleteFile('streets')).rejects.toThrow();
});

test('keeps the files out of the documents on iOS, which backs those up', async () => {
  await createExpoMapStorage().writeBytes('addresses', 0, Uint8Array.of(1));

  expect(new File(Paths.document, 'maps/addresses').exists).toBe(Platform.OS === 'android');
  expect(new File(Paths.cache, 'maps/addresses').exists).toBe(Platform.OS === 'ios');
});
