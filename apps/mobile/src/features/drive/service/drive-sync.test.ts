import { offsetCoordinates, type Coordinates } from '@guide/core/geo';
import { getRoadEventPhase } from '@guide/core/road-events';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import { createRoadEventClient, loadSampleDataset, startTestServer } from '@guide/server/test';
import { simulateRoute } from '@guide/streets/test';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  getNotificationTitles,
  getSpokenTexts,
  streetFile,
} from '../../../../test/drive/drive-test-support';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '../../../../test/test-device';

const server = await startTestServer();
await loadSampleDataset(server);
const client = createRoadEventClient(server);
afterAll(() => server.stopServer());
// This ends the reports of the previous test.
beforeEach(() => void server.clock.advanceTime(3 * HOUR_MS));

async function reportPolice() {
  const event = await client.sendReport({ type: 'police', ...client.createPosition() });
  await server.refreshFeeds();
  return event;
}

async function startDrive(clockErrorMs: number, options?: TestDeviceOptions): Promise<TestDevice> {
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    bundle: { streetFile },
    ...options,
  });
  device.advanceClock(clockErrorMs);
  const { drive, sync } = await device.launchApp();
  await sync.runAllTasks();
  await drive.startDrive();
  device.device.setForeground(false);
  return device;
}

/** Returns 80 s of fixes that end at `destination`. */
function createApproach(destination: Coordinates, startTimeMs: number) {
  return simulateRoute([offsetCoordinates(destination, 180, 1200), destination], { startTimeMs });
}

async function emitFixes(device: TestDevice, fixes: ReturnType<typeof createApproach>) {
  for (const fix of fixes) {
    await device.location.emitFixes(fix);
    device.advanceClock(SECOND_MS);
  }
}

describe.each(['satellites', 'device'])('with fixes dated by the %s', (timeSource) => {
  const getFixTimeMs = (device: TestDevice) =>
    (timeSource === 'device' ? device : server).clock.getTimeMs();

  test.each([-5 * HOUR_MS, -3 * MINUTE_MS, -20 * SECOND_MS, 11 * SECOND_MS, 5 * HOUR_MS])(
    'a device clock that is off by %i ms loses no alert and no pin',
    async (clockErrorMs) => {
      const event = await reportPolice();
      const device = await startDrive(clockErrorMs);
      expect(getRoadEventPhase(event, device.runtime.referenceClock.getTimeMs())).toBe('active');

      await emitFixes(device, createApproach(event, getFixTimeMs(device)));

      expect(getSpokenTexts(device)).toEqual([expect.stringMatching(/^Police.* in 450 metres/)]);
      expect(getNotificationTitles(device)).not.toContain('Alerts paused');
    },
  );

  test.each([-5 * HOUR_MS, 5 * HOUR_MS])(
    'a device clock that is off by %i ms loses no alert after an offline launch',
    async (clockErrorMs) => {
      const event = await reportPolice();
      const device = await startDrive(clockErrorMs);
      device.network.setMode('offline');
      await device.launchApp();

      await emitFixes(device, createApproach(event, getFixTimeMs(device)));

      expect(getSpokenTexts(device)).toHaveLength(1);
    },
  );

  test('a slow device clock does not revive an expired report', async () => {
    const event = await reportPolice();
    server.clock.advanceTime(3 * HOUR_MS);
    const device = await startDrive(-2 * HOUR_MS);
    expect(device.runtime.roadEvents.store.getState().events).toContainEqual(event);

    await emitFixes(device, createApproach(event, getFixTimeMs(device)));

    expect(getSpokenTexts(device)).toEqual([]);
  });
});

test.each([-5 * HOUR_MS, 5 * HOUR_MS])(
  'setting the clock by %i ms during an offline drive loses no alert',
  async (stepMs) => {
    const event = await reportPolice();
    const device = await startDrive(0);
    device.network.setMode('offline');
    const fixes = createApproach(event, server.clock.getTimeMs());

    await emitFixes(device, fixes.slice(0, 30));
    device.advanceClock(stepMs);
    await emitFixes(device, fixes.slice(30));

    expect(getSpokenTexts(device)).toEqual([expect.stringMatching(/^Police/)]);
  },
);

test('a backlog that arrives at once is not taken for a wrong clock', async () => {
  const event = await reportPolice();
  const device = await startDrive(0);
  device.advanceClock(5 * MINUTE_MS);

  for (const fix of createApproach(event, server.clock.getTimeMs()))
    await device.location.emitFixes(fix);

  expect(getSpokenTexts(device)).toEqual([]);
});

test('a stalled poll holds no location job, and a later one refreshes the events', async () => {
  let isStalling = false;
  let stalledCount = 0;
  const device = await startDrive(0, {
    fetch: (url, init) => (isStalling ? new Promise(() => stalledCount++) : fetch(url, init)),
  });
  const event = await reportPolice();
  const fixes = createApproach(event, device.clock.getTimeMs());

  isStalling = true;
  await emitFixes(device, fixes.slice(0, 30));
  expect(stalledCount).toBe(1);
  isStalling = false;
  await emitFixes(device, fixes.slice(30, 65));
  await expect.poll(() => device.runtime.roadEvents.store.getState().events).toContainEqual(event);
  await emitFixes(device, fixes.slice(65));

  expect(getSpokenTexts(device)).toHaveLength(1);
});

test('a report that is published during a poll arrives with the next poll, and alerts', async () => {
  const police = await reportPolice();
  const beforeResponse = vi.fn<() => Promise<void>>();
  const device = await startDrive(0, {
    fetch: (url, init) => fetch(url, init).finally(beforeResponse),
  });
  const { drive, publicData, roadEvents } = device.runtime;
  const listEventTypes = () => roadEvents.store.getState().events.map(({ type }) => type);
  // Only the device's clock advances with the fixes, as in the simulator's fast playback.
  const fixes = createApproach(police, device.clock.getTimeMs());
  await emitFixes(device, fixes.slice(0, 10));

  beforeResponse.mockImplementationOnce(async () => {
    await client.sendReport({ type: 'accident', ...offsetCoordinates(police, 0, 100) });
    await server.refreshFeeds();
  });
  await publicData.roadEvents.synchronizeData();
  expect(listEventTypes()).not.toContain('accident');
  await emitFixes(device, fixes.slice(10, 45));
  await expect.poll(listEventTypes).toContain('accident');
  await emitFixes(device, fixes.slice(45, 70));

  expect(drive.store.getState().driveState).toMatchObject({
    nextEvent: { event: { type: 'police' } },
    followingEvent: { event: { type: 'accident' } },
  });
  expect(getSpokenTexts(device)).toEqual([
    expect.stringMatching(/^Police/),
    expect.stringMatching(/^Accident/),
  ]);
});
