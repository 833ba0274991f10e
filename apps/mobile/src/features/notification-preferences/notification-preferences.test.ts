import { notificationRoutes } from '@guide/core/contracts/notifications';
import type { NotificationTopic } from '@guide/core/notifications';
import { createListing, publishContent, startTestServer } from '@guide/server/test';
import { afterAll, describe, expect, it } from 'vitest';
import { signInDevice } from '../../../test/sign-in-device';
import { createTestDevice, type TestDevice } from '../../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());

async function signInAndSynchronize(device: TestDevice, email?: string): Promise<string> {
  const signedInEmail = await signInDevice(device, server, email);
  await device.runtime.sync.runAllTasks();
  return signedInEmail;
}

async function launchDevice(): Promise<TestDevice> {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await device.launchApp();
  return device;
}

async function launchMemberDevices(): Promise<[TestDevice, TestDevice]> {
  const devices = await Promise.all([launchDevice(), launchDevice()]);
  await signInAndSynchronize(devices[1], await signInAndSynchronize(devices[0]));
  return devices;
}

async function setTopic({ runtime }: TestDevice, topic: NotificationTopic, isEnabled: boolean) {
  await runtime.notificationPreferences.setTopicEnabled(topic, isEnabled);
  await runtime.sync.runAllTasks();
}

async function reconnectDevice(device: TestDevice): Promise<void> {
  device.network.setMode('online');
  await device.runtime.sync.runAllTasks();
  await device.runtime.notificationPreferences.synchronizeData();
}

const getState = ({ runtime }: TestDevice) => runtime.notificationPreferences.store.getState();
const getMutedTypes = (device: TestDevice) => getState(device).mutedRoadTypes;
const fetchPreferences = ({ runtime }: TestDevice) =>
  runtime.api.request(notificationRoutes.getPreferences, {});

describe('an opt-out', () => {
  it('survives a failed upload, a restart and a download', async () => {
    const device = await launchDevice();
    await signInAndSynchronize(device);
    await setTopic(device, 'fashion', true);
    device.network.setMode('offline');
    await setTopic(device, 'fashion', false);
    await device.launchApp();
    expect(getState(device)).toEqual({
      promoCategories: [],
      mutedRoadTypes: [],
      hasUnsentChanges: true,
    });

    await reconnectDevice(device);

    expect(getState(device)).toEqual({
      promoCategories: [],
      mutedRoadTypes: [],
      hasUnsentChanges: false,
    });
    expect(await fetchPreferences(device)).toMatchObject({ promoCategories: [] });
  });

  it('is kept when a stale device changes another category', async () => {
    const [device, staleDevice] = await launchMemberDevices();
    await setTopic(staleDevice, 'fashion', true);
    await setTopic(device, 'fashion', false);

    await setTopic(staleDevice, 'sport', true);

    expect(await fetchPreferences(device)).toMatchObject({ promoCategories: ['sport'] });
  });

  it.each(['offline', 'lost-responses'] as const)(
    'overrides the earlier opt-in of a device in mode %s',
    async (mode) => {
      const [device, staleDevice] = await launchMemberDevices();
      staleDevice.network.setMode(mode);
      await setTopic(staleDevice, 'fashion', true);
      await setTopic(device, 'fashion', false);

      await reconnectDevice(staleDevice);

      expect(getState(staleDevice).promoCategories).toEqual([]);
      expect(await fetchPreferences(device)).toMatchObject({ promoCategories: [] });

      await setTopic(staleDevice, 'fashion', true);
      expect(await fetchPreferences(device)).toMatchObject({ promoCategories: ['fashion'] });
    },
  );

  it('can be undone on its own device before the response arrives', async () => {
    const device = await launchDevice();
    await signInAndSynchronize(device);
    device.network.setMode('lost-responses');
    await setTopic(device, 'fashion', false);
    await setTopic(device, 'fashion', true);

    await reconnectDevice(device);

    expect(await fetchPreferences(device)).toMatchObject({ promoCategories: ['fashion'] });
  });
});

it("gives a new account the guest's road alerts, and its other devices too", async () => {
  const [device, otherDevice] = [await launchDevice(), await launchDevice()];
  await setTopic(device, 'police', false);
  const expectedTypes = getMutedTypes(device);
  expect(expectedTypes).toEqual(['police']);

  const email = await signInAndSynchronize(device);
  await reconnectDevice(device);
  await signInAndSynchronize(otherDevice, email);

  expect([getMutedTypes(device), getMutedTypes(otherDevice)]).toEqual([
    expectedTypes,
    expectedTypes,
  ]);
});

it('mutes nothing in an account that has preferences of its own', async () => {
  const [device, guestDevice] = [await launchDevice(), await launchDevice()];
  const email = await signInAndSynchronize(device);
  await setTopic(device, 'fashion', true);
  await setTopic(guestDevice, 'speedcam', false);

  await signInAndSynchronize(guestDevice, email);

  expect(getState(guestDevice)).toEqual({
    promoCategories: ['fashion'],
    mutedRoadTypes: [],
    hasUnsentChanges: false,
  });
});

it("passes none of a member's choices on to the device's next user", async () => {
  const device = await launchDevice();
  await setTopic(device, 'closure', false);
  const guestMutedTypes = getMutedTypes(device);
  await signInAndSynchronize(device);
  await setTopic(device, 'fashion', true);
  await setTopic(device, 'speedcam', false);

  await device.runtime.session.signOut();
  await expect.poll(() => getMutedTypes(device)).toEqual(guestMutedTypes);
  await device.launchApp();
  await signInAndSynchronize(device);
  await reconnectDevice(device);

  expect(getState(device).promoCategories).toEqual([]);
  expect(await fetchPreferences(device)).toMatchObject({
    promoCategories: [],
    mutedRoadTypes: guestMutedTypes,
  });
});

it('receives push messages during each session and none after an offline sign-out', async () => {
  const moderator = await server.createMember({ role: 'moderator' });
  const member = await server.createMember();
  const device = await launchDevice();

  async function approveListing(name: string): Promise<void> {
    await device.runtime.sync.runAllTasks();
    await publishContent(member, moderator, { type: 'listing', listing: createListing({ name }) });
    await server.runDueJobs();
  }

  await signInDevice(device, server, member.user.email);
  await approveListing('First session');
  expect(device.runtime.notificationPreferences.getPushStatus()).toBe('registered');
  device.network.setMode('offline');
  await device.runtime.session.signOut();
  expect(device.runtime.notificationPreferences.getPushStatus()).toBe('pending');
  await device.launchApp();
  device.network.setMode('online');
  await approveListing('Signed out');
  await signInDevice(device, server, member.user.email);
  await approveListing('Second session');

  const { pushToken } = device.push.store.getState();
  expect(server.push.messages).toMatchObject([
    { pushToken, body: 'First session' },
    { pushToken, body: 'Second session' },
  ]);
});
