import { DAY_MS } from '@guide/core/time';
import { decodeTrip } from '@guide/streets';
import {
  createTestEvent,
  createTestRoad,
  encodeTestRoads,
  simulateDrive,
} from '@guide/streets/test';
import { expect, it, vi } from 'vitest';
import { getSpokenTexts } from '../../../../test/drive/drive-test-support';
import { waitForTurnHistory } from '../../../../test/drive/wait-for-turn-history';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';

const MAIN_ROAD = createTestRoad('0,0 0,200 0,1000 0,1500', { name: 'Fő út' });
const SIDE_ROAD = createTestRoad('0,1000 200,1000', { name: 'Kert utca' });
const FIXES = simulateDrive('0,0 0,1000 150,1000');
const LATE_ALERT = expect.stringMatching(/^Accident in [1-4]0 metres, Kert utca\.$/);
const EARLY_ALERT = expect.stringMatching(/^Accident in (90|\d{3}) metres, Kert utca\.$/);
const roadEvents = [createTestEvent([40, 1000], { id: 'accident', type: 'accident', heading: 90 })];

async function launchDevice(localeTags = ['en']): Promise<TestDevice> {
  const streetFile = encodeTestRoads([MAIN_ROAD, SIDE_ROAD]);
  const device = createTestDevice({ bundle: { streetFile, roadEvents }, localeTags });
  vi.spyOn(device.cipher, 'decryptBytes');
  await device.launchApp();
  return device;
}

/** Starts the next day's drive, and waits for its history. */
async function startTrip(device: TestDevice): Promise<void> {
  device.advanceClock(DAY_MS);
  device.audio.store.setState({ announcements: [] });
  await device.runtime.drive.startDrive();
  await device.playDrive(FIXES.slice(0, 1));
  await waitForTurnHistory(device);
}

/** Resolves to the spoken texts. */
async function driveTrip(device: TestDevice): Promise<string[]> {
  await startTrip(device);
  await device.playDrive(FIXES.slice(1));
  await device.runtime.drive.stopDrive();
  return getSpokenTexts(device);
}

const selectTrips = (device: TestDevice) =>
  device.runtime.userDatabase.selectRows<{ ciphertext: string }>('SELECT * FROM trips');

it('warns before a learned turn, also after an update with a new street file', async () => {
  const device = await launchDevice();
  expect(await driveTrip(device)).toEqual([LATE_ALERT]);
  const roads = [createTestRoad('-500,200 0,200'), SIDE_ROAD, MAIN_ROAD];
  await device.launchApp({ streetFile: encodeTestRoads(roads), roadEvents });
  expect(await driveTrip(device)).toEqual([EARLY_ALERT]);
});

it('keeps the trip of a drive that the system killed', async () => {
  const device = await launchDevice();
  await startTrip(device);
  await device.playDrive(FIXES.slice(1, -1));
  device.advanceClock(30_000);
  await device.playDrive(FIXES.slice(-1));
  await expect
    .poll(async () => {
      const [row] = await selectTrips(device);
      const key = device.secureStorage.store.getState().items['trip-key']!;
      return decodeTrip(
        await device.cipher.decryptBytes(Buffer.from(row!.ciphertext, 'base64'), key),
      ).turns.at(-1);
    })
    .toMatchObject({ exitBearingDegrees: 90 });
  await device.launchApp();
  expect(await driveTrip(device)).toEqual([EARLY_ALERT]);
});

it.each([
  [
    'en',
    'On your usual route: Accident in one kilometre, Kert utca.',
    'Accident on your usual route',
  ],
  [
    'hu',
    'A szokásos útvonaladon: Baleset egy kilométer múlva a Kert utcában.',
    'Baleset a szokásos útvonaladon',
  ],
])(
  'speaks, shows and notifies an accident on the usual route in %s',
  async (localeTag, text, title) => {
    const device = await launchDevice([localeTag]);
    const { drive } = device.runtime;
    await driveTrip(device);
    await driveTrip(device);
    await startTrip(device);
    await device.playDrive(FIXES.slice(1, 3));
    expect(getSpokenTexts(device)).toEqual([text]);
    expect(device.notifications.store.getState().visible).toMatchObject([{ title }]);
    expect(drive.noticeStore.getState().notices).toMatchObject([{ streetName: 'Kert utca' }]);

    await device.playDrive(FIXES.slice(3));
    expect(getSpokenTexts(device)).toHaveLength(2);
    expect(device.notifications.store.getState().visible).toEqual([]);
    expect(drive.noticeStore.getState().notices).toEqual([]);
  },
);

it('neither uses nor stores trips while learning is off', async () => {
  const device = await launchDevice();
  await driveTrip(device);
  await device.runtime.drive.settings.updateState({ isTurnLearningEnabled: false });
  expect(await driveTrip(device)).toEqual([LATE_ALERT]);
  expect(await selectTrips(device)).toHaveLength(1);
});

it('erases the stored trips, their key and the current trip', async () => {
  const device = await launchDevice();
  await driveTrip(device);
  await startTrip(device);
  await device.playDrive(FIXES.slice(1));
  await device.runtime.drive.eraseTurnHistory();
  await device.runtime.drive.stopDrive();
  expect(await selectTrips(device)).toEqual([]);
  expect(device.secureStorage.store.getState().items).toEqual({});
  expect(await driveTrip(device)).toEqual([LATE_ALERT]);
});

it('starts with an empty history after a restore on another phone', async () => {
  const device = await launchDevice();
  await driveTrip(device);
  device.secureStorage.store.setState({ items: {} });
  expect(await driveTrip(device)).toEqual([LATE_ALERT]);
  expect(await selectTrips(device)).toHaveLength(1);
});

it('alerts and loses no trip while the secure store is locked', async () => {
  const device = await launchDevice();
  await driveTrip(device);
  device.secureStorage.store.setState({ isLocked: true });
  expect(await driveTrip(device)).toEqual([LATE_ALERT]);
  expect(device.reportedErrors.splice(0)).toHaveLength(1);
  device.secureStorage.store.setState({ isLocked: false });
  expect(await driveTrip(device)).toEqual([EARLY_ALERT]);
});

it('deletes the trips that the history has dropped', async () => {
  const device = await launchDevice();
  await driveTrip(device);
  device.advanceClock(400 * DAY_MS);
  await driveTrip(device);
  await driveTrip(device);
  expect(await selectTrips(device)).toHaveLength(2);
});
