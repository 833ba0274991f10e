import type { RoadEvent } from '@guide/core/road-events';
import {
  createTestEvent,
  createTestRoad,
  encodeTestRoads,
  simulateDrive,
} from '@guide/streets/test';
import type { TestBundle } from '../test-dataset';
import { createTestDevice, type TestDevice } from '../test-device';

export const road = createTestRoad(
  [
    [0, 0],
    [0, 3000],
  ],
  { name: 'Minta út' },
);
export const streetFile = encodeTestRoads([road]);
export const createCamera = (overrides?: Partial<RoadEvent>) =>
  createTestEvent([0, 1000], { heading: 0, speedLimit: 70, ...overrides });

export async function startDrive(
  bundle: TestBundle = {},
  localeTags = ['en'],
): Promise<TestDevice> {
  const device = createTestDevice({
    bundle: { streetFile, roadEvents: [createCamera()], ...bundle },
    localeTags,
  });
  await (await device.launchApp()).drive.startDrive();
  device.device.setForeground(false);
  return device;
}

export function driveBetween(
  device: TestDevice,
  startMeters: number,
  endMeters: number,
  speedKmh = 54,
): Promise<void> {
  return device.playDrive(
    simulateDrive(
      [
        [0, startMeters],
        [0, endMeters],
      ],
      { speedKmh },
    ),
  );
}

export const getSpokenTexts = (device: TestDevice) =>
  device.audio.store.getState().announcements.map(({ text }) => text);
export const getNotificationTitles = (device: TestDevice) =>
  device.notifications.store.getState().delivered.map(({ title }) => title);
