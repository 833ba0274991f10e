import { NetworkError } from '@guide/core/api';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { HOUR_MS } from '@guide/core/time';
import { startTestServer } from '@guide/server/test';
import { afterAll, expect, test } from 'vitest';
import { signInDevice } from '../../test/sign-in-device';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../../test/test-device';

const server = await startTestServer();
afterAll(() => server.stopServer());

async function createMemberDevice(options: TestDeviceOptions = {}) {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock, ...options });
  await device.launchApp();
  const email = await signInDevice(device, server);
  await device.runtime.sync.runAllTasks();
  return { device, email, session: device.runtime.session };
}

const getAccount = (device: TestDevice) => device.runtime.api.request(accountRoutes.getAccount, {});

async function readRefreshBody(device: TestDevice): Promise<{ refreshToken: string }> {
  return {
    refreshToken: JSON.parse((await device.secureStorage.getItem('session-tokens'))!).refreshToken,
  };
}

test('concurrent requests survive an expired access token', async () => {
  const { device, email } = await createMemberDevice();
  server.clock.advanceTime(2 * HOUR_MS);

  const accounts = await Promise.all([getAccount(device), getAccount(device), getAccount(device)]);

  expect(accounts.map(({ user }) => user.email)).toEqual([email, email, email]);
});

test('a lost refresh response keeps the session, even if the retry is a day later', async () => {
  let isResponseLost = true;
  const { device, email } = await createMemberDevice({
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (isResponseLost && url.endsWith(authRoutes.refreshSession.path))
        throw new TypeError('Network request failed');
      return response;
    },
  });
  server.clock.advanceTime(2 * HOUR_MS);
  await expect(getAccount(device)).rejects.toThrow(NetworkError);

  isResponseLost = false;
  server.clock.advanceTime(24 * HOUR_MS);

  expect(await getAccount(device)).toMatchObject({ user: { email } });
});

test('a locked keychain keeps the session', async () => {
  const { device, email } = await createMemberDevice();
  device.secureStorage.store.setState({ isLocked: true });
  await expect(getAccount(device)).rejects.toThrow();

  device.secureStorage.store.setState({ isLocked: false });

  expect(await getAccount(device)).toMatchObject({ user: { email } });
});

test('a rejected refresh token ends the session', async () => {
  const { device, session } = await createMemberDevice();
  await server.api.request(authRoutes.revokeSession, { body: await readRefreshBody(device) });

  await expect(getAccount(device)).rejects.toThrow('401');

  expect(session.store.getState()).toEqual({ user: null, isExpired: true });
});

test('a phone restored from a backup, which has no tokens, asks for sign-in', async () => {
  const { device, session } = await createMemberDevice();
  await device.secureStorage.removeItem('session-tokens');

  await expect(getAccount(device)).rejects.toThrow('401');

  expect(session.store.getState()).toEqual({ user: null, isExpired: true });
});

test('damaged values in the secure storage do not prevent a sign-out', async () => {
  const { device, session } = await createMemberDevice();
  await device.secureStorage.setItem('session-tokens', '{');
  await device.secureStorage.setItem('pending-revocations', '[');

  await session.signOut();
  await device.runtime.sync.runAllTasks();

  expect(session.getUserId()).toBeNull();
  expect(device.reportedErrors).toEqual([]);
});

test('an offline sign-out is revoked on the server after a restart', async () => {
  const { device, session } = await createMemberDevice();
  const body = await readRefreshBody(device);
  device.network.setMode('offline');
  await session.signOut();
  await device.killApp();

  device.network.setMode('online');
  await (await device.launchApp()).sync.runAllTasks();

  expect(device.runtime.session.getUserId()).toBeNull();
  await expect(server.api.request(authRoutes.refreshSession, { body })).rejects.toThrow('401');
});

test('an outbox entry is sent only with the token of its author', async () => {
  const { device, email, session } = await createMemberDevice();
  device.network.setMode('offline');
  await device.runtime.account.setDisplayName('Queued name');
  await session.signOut();
  device.network.setMode('online');

  await signInDevice(device, server);
  await device.runtime.sync.runAllTasks();
  expect(await getAccount(device)).toMatchObject({ user: { displayName: '' } });

  await session.signOut();
  await signInDevice(device, server, email);
  await device.runtime.sync.runAllTasks();
  expect(await getAccount(device)).toMatchObject({ user: { displayName: 'Queued name' } });
});
