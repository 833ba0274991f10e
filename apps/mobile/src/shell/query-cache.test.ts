import { authRoutes } from '@guide/core/contracts/accounts';
import { readValue } from '@guide/replica/sqlite';
import { startTestServer } from '@guide/server/test';
import { afterAll, expect, test } from 'vitest';
import { createTestDevice } from '../../test/test-device';
import { openQueryCache } from './query-cache';

const server = await startTestServer();
afterAll(() => server.stopServer());

/** Returns a member's device whose persisted cache contains a public query and a private one. */
async function createDeviceWithCache(email: string) {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  const runtime = await device.launchApp();
  await runtime.api.request(authRoutes.createCode, { body: { email } });
  await runtime.session.signIn({ email, code: await server.inbox.readSignInCode(email) });

  const queryClient = await openQueryCache(runtime);
  await queryClient.prefetchQuery({
    queryKey: ['public'],
    queryFn: () => 1,
    meta: { isPublic: true },
  });
  await queryClient.prefetchQuery({ queryKey: ['private'], queryFn: () => 2 });
  await queryClient.prefetchQuery({
    queryKey: ['private'],
    queryFn: () => Promise.reject(new Error('Refetch failed')),
  });
  await expect
    .poll(() => readValue(runtime.publicData.database, 'query-cache'), { timeout: 10_000 })
    .toContain('"status":"error"');
  return device;
}

test('data persists across a failed refetch and a restart, and signOut clears the member’s queries', async () => {
  const device = await createDeviceWithCache('first@example.com');

  const queryClient = await openQueryCache(await device.launchApp());
  expect(queryClient.getQueryState(['private'])).toMatchObject({ data: 2, status: 'success' });
  await device.runtime.session.signOut();

  expect(queryClient.getQueryData(['private'])).toBeUndefined();
  expect(queryClient.getQueryData(['public'])).toBe(1);
});

test('a session that ended without a mounted screen restores none of the member’s queries', async () => {
  const device = await createDeviceWithCache('second@example.com');
  await (await device.launchApp()).session.signOut();

  const queryClient = await openQueryCache(device.runtime);

  expect(queryClient.getQueryData(['private'])).toBeUndefined();
  expect(queryClient.getQueryData(['public'])).toBe(1);
});
