import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { API_PREFIX, formatRouteUrl } from '@guide/core/api';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { cardRoutes } from '@guide/core/contracts/cards';
import { photoRoutes } from '@guide/core/contracts/photos';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { systemRoutes } from '@guide/core/contracts/system';
import { formatTimestamp } from '@guide/core/time';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { lockFeed } from '../src/infrastructure/feeds';
import { feedResets } from '../src/infrastructure/feeds/tables';
import { createLogger } from '../src/infrastructure/logger';
import { users } from '../src/modules/accounts/tables';
import { roadEventFeed } from '../src/modules/road-events';
import {
  createListing,
  publishListing,
  registerDevice,
  requestCard,
  savePromotionCategories,
  submitContent,
  uploadPhoto,
} from './business-fixtures';
import { getProblemCode } from './get-problem-code';
import { loadSampleDataset } from './load-sample-dataset';
import { createRoadEventClient } from './road-event-client';
import { createCardVersion } from './sample-requests/card-samples';
import { startDatabaseProxy } from './tcp-proxy';
import { startTestServer, type TestMember, type TestServer } from './test-server';

const POLL_OPTIONS = { timeout: 40_000 };

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const roadEvents = createRoadEventClient(server);

async function startInstance(environment: Record<string, string>, gateways = {}) {
  const logLines: string[] = [];
  const instance = await startTestServer({
    databaseUrl: server.databaseUrl,
    logger: createLogger('warn', { write: (line) => logLines.push(line) }),
    environment,
    gateways,
  });
  onTestFinished(() => instance.stopServer());
  return { ...instance, logLines };
}

const pollEvents = ({ api }: TestServer) =>
  api.request(roadEventRoutes.listChanges, { query: { sinceRevision: 0 } });

describe('a database timeout', () => {
  async function startProxiedInstance() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => proxy.stop());
    const instance = await startInstance({
      DATABASE_URL: proxy.url,
      DATABASE_TIMEOUT_SECONDS: '4',
    });
    const member = await instance.createMember();
    return { proxy, instance, sendReport: () => roadEvents.sendReport({}, member) };
  }

  test('ends a stalled feed refresh, during which reports succeed and polls state their age', async () => {
    const { proxy, instance, sendReport } = await startProxiedInstance();
    const readStatus = async () => ({
      staleSince: (await pollEvents(instance)).staleSince,
      readiness: await getProblemCode(instance.api.request(systemRoutes.getHealth, {})),
      liveness: await getProblemCode(instance.api.request(systemRoutes.getLiveness, {})),
    });

    await proxy.stallConnection('pg_control_system');
    const report = sendReport();
    await expect.poll(readStatus, POLL_OPTIONS).toEqual({
      staleSince: formatTimestamp(instance.clock.getTimeMs()),
      readiness: 'database-unavailable',
      liveness: null,
    });
    const { id } = await report;

    await expect.poll(readStatus, POLL_OPTIONS).toEqual({ readiness: null, liveness: null });
    expect((await pollEvents(instance)).upserts).toContainEqual(expect.objectContaining({ id }));
    expect(instance.logLines.join('')).toMatch(/without a response.*Feed refresh failed/s);
  });

  test('frees the feed lock of a stalled transaction, and discards its connection', async () => {
    const { proxy, instance, sendReport } = await startProxiedInstance();

    void proxy.stallConnection('stalled statement');
    await expect(
      instance.database.transaction(async (transaction) => {
        await lockFeed(transaction, roadEventFeed);
        await transaction.execute(sql`SELECT 'stalled statement'`);
      }),
    ).rejects.toThrow();

    expect(await getProblemCode(sendReport())).toBeNull();
  });

  test('ends the wait for a lock', async () => {
    const { sendReport } = await startProxiedInstance();

    await server.database.transaction(async (transaction) => {
      await lockFeed(transaction, roadEventFeed);
      expect(await getProblemCode(sendReport())).toBe('database-unavailable');
    });

    expect(await getProblemCode(sendReport())).toBeNull();
  });
});

test('after feeds:reset, no poll from a shared address is rate limited', async () => {
  const instance = await startInstance({ MAX_REQUESTS_PER_MINUTE: '300' });
  await roadEvents.sendReport();
  const { epoch, revision } = await pollEvents(instance);
  await server.database.insert(feedResets).values({});
  await instance.refreshFeeds();

  const url = formatRouteUrl('', roadEventRoutes.listChanges, {
    query: { epoch, sinceRevision: revision },
  });
  const responses = await Promise.all(Array.from({ length: 500 }, () => instance.app.inject(url)));

  expect(responses.filter((response) => response.json().isReset)).toHaveLength(500);
  expect(await getProblemCode(instance.api.request(systemRoutes.getHealth, {}))).toBeNull();
});

test.each(['/openapi.json', '/road-events?activeAt=2027-03-10T09:00:00.000Z'])(
  '%s is compressed, cacheable and revalidated',
  async (path) => {
    const url = API_PREFIX + path;
    const { headers } = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    const revalidation = await fetch(server.url + url, {
      headers: { 'if-none-match': headers.etag! },
    });

    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=0, s-maxage=60',
    });
    expect(revalidation.status).toBe(304);
  },
);

test('three large bodies are read at a time, one per member, and a disconnect frees its slot', async () => {
  const body = JSON.stringify({ imageBase64: 'A'.repeat(2_000_000) });
  const receivedRequests: IncomingMessage[] = [];
  const instance = await startInstance({});
  instance.app.server.on('request', (message) => receivedRequests.push(message));
  const listReadingTokens = () =>
    receivedRequests
      .filter(({ readableFlowing, destroyed }) => readableFlowing && !destroyed)
      .map(({ headers }) => headers.authorization);
  const members = await Promise.all(Array.from({ length: 4 }, () => instance.createMember()));

  function startUpload({ accessToken }: TestMember) {
    const params = { id: randomUUID() };
    const upload = request(formatRouteUrl(instance.url, photoRoutes.uploadPhoto, { params }), {
      method: 'PUT',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    });
    onTestFinished(() => void upload.destroy());
    upload.on('error', () => {}).write(body);
    return upload;
  }

  const uploads = members.flatMap((member) => [startUpload(member), startUpload(member)]);
  await expect.poll(listReadingTokens, POLL_OPTIONS).toHaveLength(3);
  expect(await getProblemCode(uploadPhoto(await instance.createMember()))).toBeNull();
  expect(listReadingTokens()).toHaveLength(3);
  expect(new Set(listReadingTokens()).size).toBe(3);

  for (const upload of uploads) upload.destroy();
  const responses = await Promise.all(
    members.map((member) => once(startUpload(member).end(), 'response')),
  );
  expect(responses.map(([response]) => response.statusCode)).toEqual([422, 422, 422, 422]);
});

test.each<[string, (member: TestMember) => Promise<unknown>]>([
  [
    'profile',
    ({ api }) => api.request(accountRoutes.updateAccount, { body: { displayName: 'A' } }),
  ],
  ['second deletion', ({ api }) => api.request(accountRoutes.deleteAccount, {})],
  [
    'card',
    ({ api }) =>
      api.request(cardRoutes.uploadVersion, {
        body: { version: createCardVersion(server.clock.getTimeMs()) },
      }),
  ],
  ['card request', (member) => requestCard(member)],
  ['preference', (member) => savePromotionCategories(member, ['fashion'])],
  ['photo', (member) => uploadPhoto(member)],
  ['report', (member) => roadEvents.sendReport({}, member)],
  ['submission', (member) => submitContent(member, { type: 'listing', listing: createListing() })],
])("a %s that races its account's deletion gets 401", async (_, sendWrite) => {
  const member = await server.createMember();
  const countLockWaits = () =>
    server.database.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() AND wait_event_type = 'Lock'`,
    );

  const { result } = await server.database.transaction(async (transaction) => {
    await transaction.delete(users).where(eq(users.id, member.user.id));
    const result = sendWrite(member).catch((error: unknown) => error);
    await vi.waitUntil(async () => (await countLockWaits()) > 0, POLL_OPTIONS);
    return { result };
  });

  expect(await result).toMatchObject({ problem: { status: 401 } });
});

test('metrics are served on their own port only, also while the database is down', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const rejectRequest = () => Promise.reject(new Error('The service is unavailable'));
  const instance = await startInstance(
    { DATABASE_URL: proxy.url, METRICS_PORT: '0' },
    { mail: { sendMail: rejectRequest }, push: { ...server.push, sendMessages: rejectRequest } },
  );
  const readMetrics = async () => (await fetch(`${instance.metricsUrl}/metrics`)).text();
  const owner = await instance.createMember();
  await registerDevice(owner);
  await publishListing(owner, await instance.createMember({ role: 'moderator' }));
  expect(await readMetrics()).toContain('guide_jobs_due{task="send-queued-push"} 1');

  await instance.runDueJobs();
  await pollEvents(instance);
  await getProblemCode(instance.api.request(authRoutes.createCode, { body: owner.user }));
  await Promise.all(
    Array.from({ length: instance.context.settings.databasePoolSize + 1 }, () =>
      instance.database.execute(sql`SELECT pg_sleep(0.25)`),
    ),
  );

  expect((await readMetrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'guide_feed_polls_total{feed="road-events"} 1',
      'guide_request_duration_seconds_count{method="POST",route="/api/v1/auth/codes",status="503"} 1',
      'guide_jobs_failed{task="send-queued-push"} 1',
      'guide_mail_failures_total 1',
      expect.stringMatching(/^guide_push_failures_total [1-9]/),
      expect.stringMatching(/^guide_feed_age_seconds \d/),
      expect.stringMatching(/^guide_pool_wait_seconds_total (?!0$)/),
    ]),
  );
  expect((await instance.app.inject('/metrics')).statusCode).toBe(404);

  await proxy.stop();
  const metrics = await readMetrics();
  expect(metrics).toMatch(/^guide_feed_age_seconds \d/m);
  expect(metrics).not.toContain('guide_jobs_due{');
});
