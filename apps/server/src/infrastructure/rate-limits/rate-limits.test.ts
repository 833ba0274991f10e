import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server';
import { consumeRateLimit } from './rate-limits';
import { rateLimitWindows } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());

test('requests past a limit are rejected from memory until the window ends', async () => {
  const sendRequest = () =>
    consumeRateLimit('key', { maxCount: 1, windowMs: HOUR_MS }, server.context);
  await sendRequest();

  for (const retryAfterSeconds of [3600, 2400, 1200]) {
    await expect(sendRequest()).rejects.toMatchObject({
      status: 429,
      options: { retryAfterSeconds },
    });
    server.clock.advanceTime(20 * MINUTE_MS);
  }

  expect(await server.database.select().from(rateLimitWindows)).toMatchObject([
    { requestCount: 2 },
  ]);
  await expect(sendRequest()).resolves.toBeUndefined();
});
