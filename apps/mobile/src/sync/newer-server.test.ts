import { APP_VERSION_HEADER, NetworkError, type ApiClientOptions } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { MINUTE_MS } from '@guide/core/time';
import { createRoadEventClient, loadSampleDataset, startTestServer } from '@guide/server/test';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { signInDevice } from '../../test/sign-in-device';
import { createTestDevice, type TestDevice } from '../../test/test-device';
import { createCardContent, synchronizeDevices } from '../../test/wallet/wallet-test-support';
import { POLL_INTERVAL_MS } from './sync-scheduler';

const [OLD_VERSION, NEW_VERSION] = ['1.9.0', '1.10.0'];

const server = await startTestServer();
const { clock, databaseUrl } = server;
await loadSampleDataset(server);
const upgradedServer = await startTestServer({
  clock,
  databaseUrl,
  environment: { MIN_APP_VERSION: NEW_VERSION },
});
const client = createRoadEventClient(server);
afterAll(async () => {
  await upgradedServer.stopServer();
  await server.stopServer();
});

async function launchVersion(device: TestDevice, version: string): Promise<void> {
  await device.killApp();
  device.application.version = version;
  await device.launchApp();
  await synchronizeDevices(device);
}

async function createOldDevice(fetch: ApiClientOptions['fetch']): Promise<TestDevice> {
  const device = createTestDevice({ apiUrl: server.url, clock, fetch });
  await launchVersion(device, OLD_VERSION);
  return device;
}

function listEventIds({ runtime }: TestDevice): string[] {
  return runtime.publicData.roadEvents.store.getState().records.map(({ id }) => id);
}

test('a feed continues after a record of an unknown type, which the next version receives', async () => {
  const unknownIds = new Set<string>();
  const device = await createOldDevice(async (url, init) => {
    const response = await fetch(url, init);
    const isOldApp = new Headers(init.headers).get(APP_VERSION_HEADER) === OLD_VERSION;
    if (!isOldApp || !url.includes('/road-events/changes')) return response;
    const page = (await response.json()) as { upserts: { id: string; type: string }[] };
    for (const event of page.upserts) if (unknownIds.has(event.id)) event.type = 'unknownType';
    return Response.json(page);
  });
  const changedEvent = await client.sendReport();
  await synchronizeDevices(device);
  expect(listEventIds(device)).toContain(changedEvent.id);

  unknownIds.add(changedEvent.id).add((await client.sendReport()).id);
  await client.sendVote(changedEvent, { voteType: 'confirm' });
  const knownIds: string[] = [];
  while (knownIds.length < 4) knownIds.push((await client.sendReport()).id);

  function expectOnlyKnownEvents(): void {
    expect(listEventIds(device)).toEqual(expect.arrayContaining(knownIds));
    expect(listEventIds(device).filter((id) => unknownIds.has(id))).toEqual([]);
    expect(device.runtime.connectivity.store.getState().hasSkippedRecords).toBe(true);
  }
  await synchronizeDevices(device);
  expectOnlyKnownEvents();
  await launchVersion(device, OLD_VERSION);
  expectOnlyKnownEvents();

  await launchVersion(device, NEW_VERSION);
  expect(listEventIds(device)).toEqual(expect.arrayContaining([...knownIds, ...unknownIds]));
  expect(device.runtime.connectivity.store.getState().hasSkippedRecords).toBe(false);
});

describe('below MIN_APP_VERSION', () => {
  /** The device signs in before the upgrade, and its access token has expired since. */
  async function createRejectedDevice() {
    let { url: serverUrl } = server;
    const statusesByPath = new Map<string, number>();
    const device = await createOldDevice(async (url, init) => {
      const response = await fetch(url.replace(server.url, serverUrl), init);
      statusesByPath.set(new URL(url).pathname, response.status);
      return response;
    });
    const email = await signInDevice(device, server);
    await synchronizeDevices(device);
    serverUrl = upgradedServer.url;
    clock.advanceTime(30 * MINUTE_MS);
    const removeMinimumVersion = () => void (serverUrl = server.url);
    return { device, email, statusesByPath, removeMinimumVersion };
  }

  test('the session, stored events and queued writes are kept until the update', async () => {
    const storedEvent = await client.sendReport();
    const { device, email } = await createRejectedDevice();
    const position = client.createPosition();
    await device.runtime.wallet.addCard(createCardContent());
    await device.runtime.roadEvents.submitReport({ type: 'accident', ...position });
    await synchronizeDevices(device);

    await launchVersion(device, OLD_VERSION);
    expect(device.runtime.connectivity.store.getState()).toMatchObject({
      isUpdateRequired: true,
      isOffline: false,
    });
    expect(device.runtime.session.store.getState().user).toMatchObject({ email });
    expect(listEventIds(device)).toContain(storedEvent.id);
    expect(await device.runtime.wallet.loadAllCards()).toHaveLength(1);

    await launchVersion(device, NEW_VERSION);
    const otherDevice = await createOldDevice(fetch);
    await signInDevice(otherDevice, server, email);
    await server.refreshFeeds();
    await synchronizeDevices(otherDevice);
    expect(device.runtime.connectivity.store.getState().isUpdateRequired).toBe(false);
    expect(await otherDevice.runtime.wallet.loadAllCards()).toHaveLength(1);
    expect(otherDevice.runtime.publicData.roadEvents.store.getState().records).toContainEqual(
      expect.objectContaining(position),
    );
  });

  test('no task runs by its interval until the server accepts the version again', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { device, removeMinimumVersion } = await createRejectedDevice();
    const synchronizeData = vi.fn(() => Promise.resolve());
    device.runtime.sync.registerTask({ intervalMs: 0, synchronizeData });

    async function countPolls(): Promise<number> {
      await synchronizeDevices(device);
      synchronizeData.mockClear();
      vi.advanceTimersByTime(POLL_INTERVAL_MS);
      return synchronizeData.mock.calls.length;
    }
    expect(await countPolls()).toBe(0);
    removeMinimumVersion();
    expect(await countPolls()).toBe(1);
  });

  test('signing out still revokes the session', async () => {
    const { device, statusesByPath } = await createRejectedDevice();

    await device.runtime.session.signOut();
    await synchronizeDevices(device);

    expect(statusesByPath.get('/api/v1/auth/sessions/revoke')).toBe(204);
    expect(statusesByPath.get('/api/v1/road-events/changes')).toBe(426);
  });
});

test("deleteAccount rejects a proxy's HTML 200 and keeps the session", async () => {
  let isIntercepted = false;
  const device = await createOldDevice(async (url, init) =>
    isIntercepted
      ? new Response('<p>Maintenance</p>', { headers: { 'content-type': 'text/html' } })
      : fetch(url, init),
  );
  const email = await signInDevice(device, server);
  await synchronizeDevices(device);
  const { api, connectivity, session } = device.runtime;

  isIntercepted = true;
  await expect(session.deleteAccount()).rejects.toThrow(NetworkError);
  expect(connectivity.store.getState().isOffline).toBe(true);

  isIntercepted = false;
  expect(await api.request(accountRoutes.getAccount, {})).toMatchObject({ user: { email } });
});
