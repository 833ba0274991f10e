import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@guide/core/time';
import {
  addPositionNoise,
  encodeTestRoads,
  insertStop,
  removeVelocity,
  simulateDrive,
} from '@guide/streets/test';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  driveBetween,
  getSpokenTexts,
  road,
  startDrive,
} from '../../../../test/drive/drive-test-support';
import type { TestDevice } from '../../../../test/test-device';

const STANDING_FIX_INTERVAL_MS = 20 * SECOND_MS;

async function standStill(device: TestDevice, durationMs: number): Promise<void> {
  const { lat, lon } = device.location.store.getState().lastFix!;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STANDING_FIX_INTERVAL_MS) {
    device.advanceClock(STANDING_FIX_INTERVAL_MS);
    await device.location.emitFixes({ lat, lon });
  }
}

function installFakeIntervals(): void {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

describe('an idle drive', () => {
  test.each([
    { roadClass: 'residential', timeoutMs: 30 * MINUTE_MS },
    { roadClass: 'trunk', timeoutMs: 3 * HOUR_MS },
    { roadClass: 'motorway', timeoutMs: 3 * HOUR_MS },
  ] as const)('ends audibly on a $roadClass road', async ({ roadClass, timeoutMs }) => {
    const device = await startDrive({ streetFile: encodeTestRoads([{ ...road, roadClass }]) });
    await driveBetween(device, 0, 200);

    await standStill(device, timeoutMs - MINUTE_MS);
    expect(await device.location.hasDriveUpdates()).toBe(true);
    await standStill(device, 3 * MINUTE_MS);

    expect(await device.location.hasDriveUpdates()).toBe(false);
    expect(getSpokenTexts(device)).toEqual([expect.stringContaining('Drive mode has ended')]);
    expect(device.notifications.store.getState().delivered).toMatchObject([
      { title: 'Drive mode has ended', actionLabel: 'Resume', hasSound: true },
    ]);
  });

  test('alerts again once it is resumed', async () => {
    const device = await startDrive();
    await driveBetween(device, 0, 200);
    await standStill(device, 31 * MINUTE_MS);

    device.device.setForeground(true);
    await device.runtime.drive.startDrive();
    await standStill(device, MINUTE_MS);
    await driveBetween(device, 200, 1200);

    expect(getSpokenTexts(device).at(-1)).toContain('Speed camera');
    expect(device.notifications.store.getState().visible).toEqual([]);
  });

  const standingFixes = insertStop(simulateDrive('0,2000 0,2010'), 0, 1900);
  test.each([
    ['walks away', simulateDrive('0,0 2700,0', { speedKmh: 5 }), false],
    [
      'lies indoors',
      removeVelocity(addPositionNoise(standingFixes, { sigmaMeters: 30, seed: 1 })),
      false,
    ],
    ['crawls', simulateDrive('0,0 6400,0', { speedKmh: 12 }), true],
    ['drives without a measured speed', removeVelocity(simulateDrive('0,0 29000,0')), true],
  ])('is judged by the fixes of a phone that %s', async (_, fixes, isDriving) => {
    const device = await startDrive();
    await device.playDrive(fixes);
    expect(await device.location.hasDriveUpdates()).toBe(isDriving);
  });

  test('ends in a garage, where no fix arrives', async () => {
    installFakeIntervals();
    const device = await startDrive();
    await driveBetween(device, 0, 200);

    device.advanceClock(31 * MINUTE_MS);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await device.location.hasDriveUpdates()).toBe(false);
  });

  test.each([
    { roadClass: 'residential', downtimeMs: 5 * MINUTE_MS, isResumed: true },
    { roadClass: 'motorway', downtimeMs: 2 * HOUR_MS, isResumed: true },
    { roadClass: 'motorway', downtimeMs: 3 * DAY_MS, isResumed: false },
  ] as const)(
    'after a reboot and $downtimeMs ms on a $roadClass road has isResumed=$isResumed',
    async ({ roadClass, downtimeMs, isResumed }) => {
      const device = await startDrive({ streetFile: encodeTestRoads([{ ...road, roadClass }]) });
      await driveBetween(device, 0, 200);
      await device.killApp();
      device.advanceClock(downtimeMs);

      await device.launchApp();
      await driveBetween(device, 200, 900);

      expect(await device.location.hasDriveUpdates()).toBe(isResumed);
      expect(getSpokenTexts(device)).toHaveLength(isResumed ? 1 : 0);
    },
  );
});

test('a permission that is revoked in the background is named, and the last alert is dismissed', async () => {
  installFakeIntervals();
  const device = await startDrive();
  const listVisibleBodies = () =>
    device.notifications.store.getState().visible.map(({ body }) => body);
  await driveBetween(device, 400, 700);
  expect(listVisibleBodies()).toEqual([expect.stringContaining('Minta út')]);

  device.location.store.setState({ permission: 'denied' });
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  device.advanceClock(MINUTE_MS);
  expect(listVisibleBodies()).toEqual([expect.stringContaining('precise location')]);

  device.location.store.setState({ permission: 'granted' });
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(listVisibleBodies()).toEqual([]);
});

describe('a process that is killed during an alert', () => {
  async function killDuringAlert() {
    const device = await startDrive();
    const listVisibleBodies = () =>
      device.notifications.store.getState().visible.map(({ body }) => body);
    await driveBetween(device, 400, 600);
    await device.killApp();
    expect(listVisibleBodies()).toEqual([expect.stringContaining('Minta út')]);
    return { device, listVisibleBodies };
  }

  test('has the alert replaced by a warning that names location access', async () => {
    const { device, listVisibleBodies } = await killDuringAlert();
    device.advanceClock(MINUTE_MS);
    expect(listVisibleBodies()).toEqual([expect.stringContaining('location access')]);
  });

  test('has the alert dismissed by the next launch', async () => {
    const { device, listVisibleBodies } = await killDuringAlert();
    await device.launchApp();
    expect(listVisibleBodies()).toEqual([]);
  });
});

describe('with Location switched off', () => {
  test('a drive gets fixes once it is switched on in the quick settings', async () => {
    installFakeIntervals();
    const device = await startDrive();
    device.location.store.setState({ isLocationEnabled: false });
    device.device.setForeground(true);
    await device.runtime.drive.startDrive();
    await driveBetween(device, 0, 200);
    expect(device.runtime.location.store.getState()).toEqual({ permission: 'disabled', fix: null });

    device.location.store.setState({ isLocationEnabled: true });
    await vi.advanceTimersByTimeAsync(2 * SECOND_MS);
    await driveBetween(device, 200, 900);

    expect(getSpokenTexts(device)).toHaveLength(1);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'disabled'],
  ] as const)(
    'a prompt that is %s leaves location %s',
    async (promptResult, expectedPermission) => {
      const device = await startDrive();
      device.location.store.setState({ isLocationEnabled: false, promptResult });
      const { location } = await device.launchApp();

      expect(await location.requestPermission()).toBe(expectedPermission);
    },
  );
});
