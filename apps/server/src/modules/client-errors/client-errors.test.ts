import { clientErrorRoutes } from '@guide/core/contracts/client-errors';
import { DAY_MS } from '@guide/core/time';
import { afterAll, afterEach, expect, test } from 'vitest';
import { getProblemCode, startTestServer } from '../../../test';
import { countRequest } from '../../infrastructure/rate-limits';
import { NEW_ERROR_RATE_LIMIT, pruneClientErrorsJob } from './error-store';
import { REPORT_LIMIT_PER_CLIENT } from './routes';

const server = await startTestServer();
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

const listErrors = (query = {}) => moderator.api.request(clientErrorRoutes.listErrors, { query });

function sendError(appVersion: string, message: string) {
  const chain = [{ name: 'Error', message, frames: [] }];
  const body = { appVersion, platform: 'ios' as const, isFatal: false, chain };
  return getProblemCode(server.api.request(clientErrorRoutes.reportError, { body }));
}

afterEach(async () => {
  server.clock.advanceTime(30 * DAY_MS);
  await pruneClientErrorsJob.runJob({}, server.context);
  expect((await listErrors()).errors).toEqual([]);
});

test('redacts errors, and groups them by version and then by frequency', async () => {
  await sendError('1.9.0', 'No road near 47.5');
  await sendError('1.10.0', 'Disk is full');
  await sendError('1.10.0', 'No road near 47.5');
  await sendError('1.10.0', 'No road near 46.2');

  expect(await listErrors()).toMatchObject({
    versions: [
      { appVersion: '1.10.0', reportCount: 3 },
      { appVersion: '1.9.0', reportCount: 1 },
    ],
    errors: [
      { appVersion: '1.10.0', reportCount: 2, chain: [{ message: 'No road near …' }] },
      { appVersion: '1.10.0', reportCount: 1 },
      { appVersion: '1.9.0', reportCount: 1 },
    ],
  });
  expect((await listErrors({ appVersion: '1.10.0', search: 'road' })).totalCount).toBe(1);
});

test('limits the reports of one address', async () => {
  const results = await Promise.all(
    Array.from({ length: REPORT_LIMIT_PER_CLIENT.maxCount + 1 }, () => sendError('1.1', 'failed')),
  );
  expect(results.filter(Boolean)).toEqual(['rate-limited']);
});

test('past the limit on new errors, it still counts the known ones', async () => {
  await sendError('1.1', 'known');
  for (let count = 1; count < NEW_ERROR_RATE_LIMIT.maxCount; count += 1)
    await countRequest('new-client-errors', NEW_ERROR_RATE_LIMIT.windowMs, server.context);

  expect(await sendError('1.1', 'new')).toBe('rate-limited');
  expect(await sendError('1.1', 'known')).toBeNull();
});
