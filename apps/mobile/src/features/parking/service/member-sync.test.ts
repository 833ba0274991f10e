import { accountRoutes } from '@guide/core/contracts/accounts';
import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { startTestServer } from '@guide/server/test';
import { afterAll, describe, expect, it } from 'vitest';
import { signInDevice } from '../../../../test/sign-in-device';
import { createTestDevice, type TestDevice } from '../../../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());

async function launchDevice(): Promise<TestDevice> {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await device.launchApp();
  return device;
}

async function signInAndSynchronize(device: TestDevice, email: string): Promise<void> {
  await signInDevice(device, server, email);
  await device.runtime.sync.runAllTasks();
}

const listVehicles = ({ runtime }: TestDevice) =>
  runtime.parking.vehicles.store.getState().vehicles;
const createVehicle = (plate: string, label = '') => ({ id: crypto.randomUUID(), plate, label });

describe('vehicles', () => {
  it("merges each guest's vehicles into the account, and hides them after signing out", async () => {
    const [firstDevice, secondDevice] = [await launchDevice(), await launchDevice()];
    await firstDevice.runtime.parking.vehicles.saveVehicle(createVehicle('ABC123', 'Van'));
    await signInAndSynchronize(firstDevice, 'merge@example.com');
    await secondDevice.runtime.parking.vehicles.saveVehicle(createVehicle('ABC123'));
    await secondDevice.runtime.parking.vehicles.saveVehicle(createVehicle('XYZ789'));
    await signInAndSynchronize(secondDevice, 'merge@example.com');
    await firstDevice.runtime.sync.runAllTasks();

    expect(listVehicles(firstDevice)).toMatchObject([
      { plate: 'ABC123', label: 'Van' },
      { plate: 'XYZ789' },
    ]);
    expect(listVehicles(secondDevice)).toEqual(listVehicles(firstDevice));

    await firstDevice.runtime.session.signOut();
    expect(listVehicles(firstDevice)).toEqual([]);
    await signInAndSynchronize(firstDevice, 'another@example.com');
    expect(listVehicles(firstDevice)).toEqual([]);
  });

  it('keeps offline changes across a restart, and uploads them later', async () => {
    const device = await launchDevice();
    const [oldVehicle, newVehicle] = [createVehicle('OLD111'), createVehicle('NEW222')];
    await device.runtime.parking.vehicles.saveVehicle(oldVehicle);
    await signInAndSynchronize(device, 'offline@example.com');

    device.network.setMode('offline');
    await device.runtime.parking.vehicles.deleteVehicle(oldVehicle.id);
    await device.runtime.parking.vehicles.saveVehicle(newVehicle);
    const { api, sync } = await device.launchApp();
    expect(listVehicles(device)).toEqual([newVehicle]);

    device.network.setMode('online');
    await sync.runAllTasks();
    expect((await api.request(accountRoutes.exportAccount, {})).vehicles).toEqual([newVehicle]);
  });
});

describe('sessions', () => {
  it("uploads a session without the car's position or note", async () => {
    const requestBodies: unknown[] = [];
    const device = createTestDevice({
      apiUrl: server.url,
      clock: server.clock,
      fetch(url, init) {
        requestBodies.push(init.body);
        return fetch(url, init);
      },
    });
    const { parkedCar, parking, sync, api } = await device.launchApp();
    await signInAndSynchronize(device, 'upload@example.com');
    const position = { lat: 47.123456, lon: 19.654321 };
    await device.location.emitFixes(position);
    await parking.startSession(createTestRequest());
    await parkedCar.saveDraft({ position, note: 'Bakery', photoBase64: 'CarPhoto' });
    await sync.runAllTasks();

    const { parkingSessions } = await api.request(accountRoutes.exportAccount, {});
    expect(parkingSessions).toMatchObject([{ plate: 'ABC123', state: 'active' }]);
    expect(requestBodies.join()).not.toMatch(/47\.123456|19\.654321|Bakery|CarPhoto/);
  });

  it("lists a session on the member's other device while it runs", async () => {
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    const listRemotePlates = ({ runtime }: TestDevice) =>
      runtime.parking.remoteSessionStore.getState().sessions.map(({ record }) => record.plate);
    const { parking, sync } = phone.runtime;
    await parking.startSession(createTestRequest());
    await signInAndSynchronize(phone, 'remote@example.com');
    await signInAndSynchronize(tablet, 'remote@example.com');
    await sync.runAllTasks();
    expect([phone, tablet].map(listRemotePlates)).toEqual([[], ['ABC123']]);

    await parking.stopSession(parking.store.getState().session!.id);
    await sync.runAllTasks();
    await tablet.runtime.parking.synchronizeHistory();
    expect(listRemotePlates(tablet)).toEqual([]);
  });

  it.each(['signOut', 'deleteAccount'] as const)(
    'keeps the running session after %s, and shows no earlier one',
    async (methodName) => {
      const device = await launchDevice();
      await signInAndSynchronize(device, `${methodName.toLowerCase()}@example.com`);
      const { parking, session, sync } = device.runtime;
      await parking.startSession(createTestRequest({ plate: 'OLD111' }));
      await parking.stopSession(parking.store.getState().session!.id);
      await parking.startSession(createTestRequest({ plate: 'NEW222' }));
      await sync.runAllTasks();

      await session[methodName]();
      expect(await (await device.launchApp()).parking.listSessions()).toMatchObject([
        { plate: 'NEW222', state: 'active' },
      ]);
    },
  );
});
