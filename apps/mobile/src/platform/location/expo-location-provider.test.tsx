import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createExpoLocationProvider } from './expo-location-provider';

const createLocation = (seconds: number) => ({ coords: {}, timestamp: seconds * 1000 });

/** Stands in for expo-location and expo-task-manager. */
function createTestContext({ isLocationEnabled = true, permission = {} } = {}) {
  const state = { dialogCount: 0, pendingTaskCount: 0, nextFixSeconds: [] as number[] };
  let executeTask: (body: object) => Promise<unknown>;
  const provider = createExpoLocationProvider(
    {
      ...Location,
      hasServicesEnabledAsync: async () => isLocationEnabled,
      getForegroundPermissionsAsync: async () => ({ granted: true, ...permission }),
      hasStartedLocationUpdatesAsync: async () => true,
      startLocationUpdatesAsync: async () => undefined,
      stopLocationUpdatesAsync: async () => undefined,
      getCurrentPositionAsync: async () => createLocation(state.nextFixSeconds.shift()!),
      async watchPositionAsync({ mayShowUserSettingsDialog = true }) {
        if (!isLocationEnabled && mayShowUserSettingsDialog) state.dialogCount += 1;
        return { remove() {} };
      },
    },
    (_, executor) => (executeTask = executor),
  );

  async function deliverBatch(...fixSeconds: number[]): Promise<void> {
    state.pendingTaskCount += 1;
    await executeTask({ data: { locations: fixSeconds.map(createLocation) } });
    state.pendingTaskCount -= 1;
  }
  return { provider, state, deliverBatch };
}

test('with Location off it reports `disabled`, and a watch shows no dialog', async () => {
  const { provider, state } = createTestContext({ isLocationEnabled: false });
  await provider.watchLocation(() => undefined);

  expect(await provider.getPermission()).toBe('disabled');
  expect(state.dialogCount).toBe(0);
});

test.each([
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  [{ android: { accuracy: 'coarse' } }, 'approximate'],
  [{ ios: { accuracy: 'full' } }, 'granted'],
])('reads %j as %s', async (permission, expectedPermission) => {
  expect(await createTestContext({ permission }).provider.getPermission()).toBe(expectedPermission);
});

test('a process without an activity keeps one task pending on Android, until the drive ends', async () => {
  const { provider, state, deliverBatch } = createTestContext();
  provider.defineDriveTask(async () => undefined);

  const firstTask = deliverBatch();
  await deliverBatch();
  await deliverBatch();
  expect(state.pendingTaskCount).toBe(Platform.OS === 'android' ? 1 : 0);

  await provider.stopDriveUpdates();
  await firstTask;
  expect(state.pendingTaskCount).toBe(0);
});

if (Platform.OS === 'android') {
  test('requests the fixes that the task drops after the clock was set back, and no others', async () => {
    const { provider, state, deliverBatch } = createTestContext();
    const fixSeconds: number[] = [];
    provider.defineDriveTask(async ([fix]) => void fixSeconds.push(fix!.timestampMs / 1000));
    await provider.startDriveUpdates({ title: '', body: '' });
    await deliverBatch(3600);

    state.nextFixSeconds = [1, 2, 3601, 3602];
    await provider.startDriveUpdates({ title: '', body: '' });

    await waitFor(() => expect(state.nextFixSeconds).toEqual([3602]));
    expect(fixSeconds).toEqual([3600, 1, 2]);
  });
}
