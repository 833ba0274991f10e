import { randomUUID } from 'node:crypto';
import { createTestRequest, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { startTestServer } from '@guide/server/test';
import { createTestRoad, encodeTestRoads, simulateDrive } from '@guide/streets/test';
import { afterAll, expect, it, vi } from 'vitest';
import { waitForTurnHistory } from '../../test/drive/wait-for-turn-history';
import { signInDevice } from '../../test/sign-in-device';
import { createTestDevice } from '../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());

const CAR_DRAFT = { position: ZONE_CENTER, note: 'At home', photoBase64: 'cGhvdG8=' };
const streetFile = encodeTestRoads([
  createTestRoad('0,0 0,300 0,500'),
  createTestRoad('0,300 200,300'),
]);
const FIXES = simulateDrive('0,0 0,300 150,300');
const createEmail = () => `${randomUUID()}@example.com`;

async function launchPhone() {
  const device = createTestDevice({
    apiUrl: server.url,
    clock: server.clock,
    bundle: { streetFile },
  });
  const decryptBytes = vi.spyOn(device.cipher, 'decryptBytes');
  await device.launchApp();
  return {
    device,
    signIn: (email = createEmail()) => signInDevice(device, server, email),
    signOut: () => device.runtime.session.signOut(),
    async readCar() {
      const { store, readPhoto } = device.runtime.parkedCar;
      return { ...store.getState().car, photoBase64: await readPhoto() };
    },
    /** Resolves to the number of earlier trips that the drive has loaded. */
    async driveTrip(): Promise<number> {
      decryptBytes.mockClear();
      await device.runtime.drive.startDrive();
      await device.playDrive(FIXES.slice(0, 1));
      await waitForTurnHistory(device);
      await device.playDrive(FIXES.slice(1));
      await device.runtime.drive.stopDrive();
      return decryptBytes.mock.calls.length;
    },
  };
}

it("a sign-out hides the member's parked car until they return", async () => {
  const { device, readCar, signIn, signOut } = await launchPhone();
  const email = createEmail();
  await device.runtime.parkedCar.saveDraft(CAR_DRAFT);
  await signIn(email);
  await signOut();
  expect(await readCar()).toEqual({ photoBase64: null });

  await device.launchApp();
  await signIn();
  expect(await readCar()).toEqual({ photoBase64: null });
  await device.runtime.session.deleteAccount();

  await signIn(email);
  expect(await readCar()).toMatchObject(CAR_DRAFT);

  await device.runtime.parking.startSession(createTestRequest());
  await signOut();
  expect(await readCar(), 'A running session keeps the car').toMatchObject(CAR_DRAFT);
});

it("a drive uses only its member's routes, which outlast another member's deletion", async () => {
  const { device, driveTrip, signIn, signOut } = await launchPhone();
  const email = createEmail();
  await driveTrip();
  await signIn(email);
  expect(await driveTrip()).toBe(1);
  await signOut();

  await signIn();
  expect(await driveTrip()).toBe(0);
  await device.runtime.session.deleteAccount();

  await signIn(email);
  expect(await driveTrip()).toBe(2);
});
