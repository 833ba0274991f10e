import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTestEvent } from '@guide/streets/test';
import { expect, test } from 'vitest';
import { createTestDevice, type TestDevice } from '../../test/test-device';

const bundle = { roadEvents: [createTestEvent([0, 0], { id: 'bundled' })] };
const getEventIds = (device: TestDevice) =>
  device.runtime.roadEvents.store.getState().events.map(({ id }) => id);

test('start-up waits for neither the network nor the street file', async () => {
  const device = createTestDevice({ bundle, fetch: () => new Promise(() => undefined) });
  await device.launchApp();
  expect(getEventIds(device)).toEqual(['bundled']);
});

test('an app update replaces the public data and keeps the data of the user', async () => {
  const device = createTestDevice({ bundle });
  await (await device.launchApp()).account.setLanguage('hu');

  await device.launchApp({
    bundleId: 'update',
    roadEvents: [createTestEvent([0, 0], { id: 'updated' })],
  });

  expect(getEventIds(device)).toEqual(['updated']);
  expect(device.runtime.i18n.language).toBe('hu');
});

test('a damaged public database is replaced by the bundled one', async () => {
  const device = createTestDevice({ bundle });
  await (await device.launchApp()).account.setLanguage('hu');
  await device.killApp();
  await writeFile(path.join(device.databaseDirectory, 'public.db'), Buffer.alloc(8192, 'x'));

  await device.launchApp();

  expect(getEventIds(device)).toEqual(['bundled']);
  expect(device.runtime.i18n.language).toBe('hu');
});
