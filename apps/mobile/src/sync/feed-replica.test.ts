import { HOUR_MS } from '@guide/core/time';
import {
  createTestDatabase,
  loadSampleDataset,
  startDatabaseProxy,
  startTestServer,
} from '@guide/server/test';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';

test('a poll without changes stores only the sync time of the road events', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stopServer());
  await loadSampleDataset(server);
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  const { sync } = await device.launchApp();
  await sync.runAllTasks();
  const firstSyncTimeMs = server.clock.getTimeMs();

  server.clock.advanceTime(HOUR_MS);
  await sync.runAllTasks();
  device.network.setMode('offline');
  const { roadEvents, places, parkingZones } = (await device.launchApp()).publicData;

  expect(roadEvents.store.getState().syncedAtMs).toBe(firstSyncTimeMs + HOUR_MS);
  expect(places.store.getState().syncedAtMs).toBe(firstSyncTimeMs);
  expect(parkingZones.store.getState().syncedAtMs).toBe(firstSyncTimeMs);
});

test("road events are as old as the server's copy while it has no database, also with a wrong clock", async () => {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  const proxy = await startDatabaseProxy(testDatabase.url);
  onTestFinished(() => proxy.stop());
  const environment = { DATABASE_TIMEOUT_SECONDS: '10', LOG_LEVEL: 'silent' };
  const server = await startTestServer({ databaseUrl: proxy.url, environment });
  onTestFinished(() => server.stopServer());
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  device.advanceClock(-5 * HOUR_MS);
  const { sync, publicData } = await device.launchApp();
  async function pollDataAgeMs(): Promise<number> {
    await sync.runAllTasks();
    return publicData.lastPollStore.getState().dataAgeMs;
  }

  expect(await pollDataAgeMs()).toBe(0);

  await proxy.stop();
  server.clock.advanceTime(3 * HOUR_MS);
  await expect.poll(pollDataAgeMs, { timeout: 30_000, interval: 250 }).toBe(3 * HOUR_MS);

  await proxy.restart();
  await expect.poll(pollDataAgeMs, { timeout: 30_000, interval: 250 }).toBe(0);
});
