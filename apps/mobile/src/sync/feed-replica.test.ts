import { HOUR_MS } from '@guide/core/time';
import { loadSampleDataset, startTestServer } from '@guide/server/test';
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
