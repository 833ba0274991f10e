import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '@guide/core/api';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { systemRoutes } from '@guide/core/contracts/system';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../test';
import { withDatabase } from './infrastructure/database';
import { createLogger } from './infrastructure/logger';

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});
afterAll(() => server.stopServer());

async function startSecondInstance(options: Parameters<typeof startTestServer>[0]) {
  const instance = await startTestServer({ databaseUrl: server.databaseUrl, ...options });
  onTestFinished(() => instance.stopServer());
  return instance;
}

test('the OpenAPI document describes every route', async () => {
  const { paths } = await server.api.request(systemRoutes.getOpenApiDocument, {});
  for (const { method, url, definition } of server.routeTable) {
    expect(paths).toHaveProperty(
      [url.replace(/:(\w+)/g, '{$1}'), method.toLowerCase(), 'summary'],
      definition?.summary,
    );
  }
});

describe('problem documents', () => {
  test.each([
    ['an invalid member', '{"language":"de"}', 400, 'invalid-request'],
    ['malformed JSON', '{"language"', 400, 'invalid-request'],
    ['a NUL character', '{"displayName":"a\\u0000b"}', 400, 'invalid-request'],
    ['an unpaired surrogate', '{"displayName":"a\\ud800"}', 400, 'invalid-request'],
    [
      'an oversized body',
      JSON.stringify({ displayName: 'a'.repeat(70_000) }),
      413,
      'body-too-large',
    ],
  ])('reject %s', async (_, payload, status, code) => {
    const { accessToken } = await server.createMember();
    const response = await server.app.inject({
      method: 'PATCH',
      url: `${API_PREFIX}/account`,
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      payload,
    });
    expect(response.headers['content-type']).toContain('application/problem+json');
    expect(response.json()).toMatchObject({ status, code });
  });

  test.each([
    ['/missing', 404],
    ['/road-events/%E0%A4%A', 400],
    ['/road-events/changes?sinceRevision=-1', 400],
  ])('respond to GET %s with %i', async (path, status) => {
    const response = await server.app.inject(API_PREFIX + path);
    expect(response.json()).toMatchObject({ type: 'about:blank', status });
  });
});

test('logs hold no credential, URL value or value from a database error', async () => {
  const email = 'private.person@example.com';
  await server.api.request(authRoutes.createCode, { body: { email } });
  const code = await server.inbox.readSignInCode(email);
  const session = await server.api.request(authRoutes.createSession, { body: { email, code } });
  await server.createMemberApi(session).request(accountRoutes.getAccount, {});
  await fetch(`${server.url}${API_PREFIX}/health?plate=ABC123`);
  const logError = (err: unknown) => server.context.logger.error({ err }, 'Operation failed');
  await server.database.execute(sql`SELECT ${'ABC123'}::uuid`).catch(logError);
  logError(new Error(`550 <${email}>: recipient rejected`));

  const log = logLines.join('');
  expect(log).toContain('22P02');
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [email, session.accessToken, session.refreshToken, 'ABC123'])
    expect(log).not.toContain(secret);
});

describe('client addresses', () => {
  async function getStatuses(environment: Record<string, string>, forwardedAddresses: string[]) {
    const { app } = await startSecondInstance({
      environment: { MAX_REQUESTS_PER_MINUTE: '1', ...environment },
    });
    const statuses = [];
    for (const address of forwardedAddresses) {
      const response = await app.inject({
        url: `${API_PREFIX}/health`,
        headers: { 'x-forwarded-for': address },
      });
      statuses.push(response.statusCode);
    }
    return statuses;
  }

  test('ignore X-Forwarded-For without a trusted proxy', async () => {
    expect(await getStatuses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('come from a local proxy when PUBLIC_URL is https', async () => {
    const environment = { PUBLIC_URL: 'https://guide.example.com' };
    expect(await getStatuses(environment, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 200]);
  });

  test('come from the entry that the trusted proxy added, with one IPv6 /64 as one client', async () => {
    const addresses = [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.3, 192.0.2.1',
      '2001:db8::1',
      '2001:db8::2',
    ];
    expect(await getStatuses({ TRUSTED_PROXIES: '127.0.0.1' }, addresses)).toEqual([
      200, 200, 429, 200, 429,
    ]);
  });
});

test('CORS allows only the configured origins', async () => {
  const getAllowedOrigin = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    const response = await server.app.inject({
      method: 'OPTIONS',
      url: `${API_PREFIX}/account`,
      headers,
    });
    return response.headers['access-control-allow-origin'];
  };
  expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await getAllowedOrigin('https://other.example.com')).toBeUndefined();
});

test('recovers from dropped database connections without leaking one', async () => {
  const { api } = await server.createMember();
  const updateAccount = () =>
    api.request(accountRoutes.updateAccount, { body: { displayName: randomUUID() } });
  const runTransaction = () =>
    server.database.transaction((transaction) => transaction.execute(sql`SELECT 1`));

  await withDatabase(server.databaseUrl, async (adminDatabase) => {
    for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
      const transactions = Promise.allSettled(Array.from({ length: 20 }, runTransaction));
      await adminDatabase.execute(sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`);
      await transactions;
    }
  });

  await vi.waitFor(updateAccount, { timeout: 10_000 });
  const pool = server.database.$client;
  await expect.poll(() => pool.totalCount - pool.idleCount, { timeout: 10_000 }).toBe(0);
});

test('shutdown drains a running request', async () => {
  const mail = {
    async sendMail() {
      void instance.app.close();
      await vi.waitUntil(() => !instance.app.server.listening, { timeout: 10_000 });
    },
  };
  const instance = await startSecondInstance({ gateways: { mail }, shouldRunJobs: true });

  await expect(
    instance.api.request(authRoutes.createCode, { body: { email: 'shutdown@example.com' } }),
  ).resolves.toBeUndefined();
  await expect.poll(() => instance.database.$client.ended, { timeout: 10_000 }).toBe(true);
});
