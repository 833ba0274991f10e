import { MINUTE_MS } from '@guide/core/time';
import { readValue, writeValue } from '@guide/replica/sqlite';
import { expect, test } from 'vitest';
import { createTestDevice } from './test-device';

test('a restart keeps committed writes and rolls back the interrupted transaction', async () => {
  const device = createTestDevice();
  const { userDatabase } = await device.launchApp();
  await writeValue(userDatabase, 'key', 'committed');
  await new Promise<void>((resolve) => {
    void userDatabase.runTransaction(async (transaction) => {
      await writeValue(transaction, 'key', 'uncommitted');
      resolve(device.killApp());
    });
  });

  const restartedRuntime = await device.launchApp();

  expect(await readValue(restartedRuntime.userDatabase, 'key')).toBe('committed');
});

test('a killed app neither observes nor changes the device', async () => {
  const device = createTestDevice();
  const killedRuntime = await device.launchApp();
  await killedRuntime.location.requestPermission();
  await device.killApp();

  await device.location.emitFixes({ lat: 47.5, lon: 19.05 });
  void killedRuntime.platform.links.openUrl('tel:+12025550100');

  expect(killedRuntime.location.store.getState().fix).toBeNull();
  expect(device.links.store.getState().openedLinks).toEqual([]);
});

test('a scheduled notification appears while the app is not running', async () => {
  const device = createTestDevice();
  const { platform } = await device.launchApp();
  await platform.notifications.scheduleNotification({
    id: 'reminder',
    channel: 'parking',
    title: 'Title',
    body: 'Body',
    path: '/parking',
    triggerTimeMs: device.clock.getTimeMs() + MINUTE_MS,
  });
  await device.killApp();

  device.advanceClock(MINUTE_MS - 1);
  expect(device.notifications.store.getState().visible).toEqual([]);
  device.advanceClock(1);
  expect(device.notifications.store.getState().visible).toMatchObject([{ id: 'reminder' }]);
});

test('a request whose response is lost reaches the server', async () => {
  const requestedUrls: string[] = [];
  const device = createTestDevice({
    async fetch(url) {
      requestedUrls.push(url);
      return new Response();
    },
  });

  device.network.setMode('offline');
  await expect(device.fetch('/first', {})).rejects.toThrow(TypeError);
  device.network.setMode('lost-responses');
  await expect(device.fetch('/second', {})).rejects.toThrow(TypeError);

  expect(requestedUrls).toEqual(['/second']);
});
