import { randomUUID } from 'node:crypto';
import { ApiError, createApiClient, type ApiClient } from '@guide/core/api';
import { authRoutes } from '@guide/core/contracts/accounts';
import { cardRoutes } from '@guide/core/contracts/cards';
import { parkingRoutes } from '@guide/core/contracts/parking';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { submissionRoutes } from '@guide/core/contracts/submissions';
import { systemRoutes } from '@guide/core/contracts/system';
import { MAX_REPORTS_PER_HOUR } from '@guide/core/road-events';
import { HOUR_MS } from '@guide/core/time';
import pRetry from 'p-retry';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createRecordingPushGateway } from '../dev/recording-push-gateway';
import type { PushGateway } from '../src/infrastructure/push/push-gateway';
import { roadEventReports } from '../src/modules/road-events/tables';
import {
  createListing,
  createPromotionContent,
  listPublicRecords,
  publishContent,
  publishListing,
  registerDevice,
  savePromotionCategories,
} from './business-fixtures';
import { getProblemCode } from './get-problem-code';
import { loadSampleDataset } from './load-sample-dataset';
import { createActiveParkingRecord } from './parking-record';
import { createRoadEventClient } from './road-event-client';
import { createCardVersion } from './sample-requests/card-samples';
import { startServerProcess } from './server-process';
import { startDatabaseProxy, startTcpProxy } from './tcp-proxy';
import { startTestServer } from './test-server';

const WRITER_COUNT = 4;
const WRITES_BETWEEN_FAULTS = 30;

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const roadEvents = createRoadEventClient(server);

/** Returns one write of each kind that the app's outbox or a form retries, all with the same `id`. */
function createWrites(id: string): ((api: ApiClient) => Promise<unknown>)[] {
  const nowMs = server.clock.getTimeMs();
  const report = { id, type: 'police' as const, ...roadEvents.createPosition() };
  const version = { ...createCardVersion(nowMs), id };
  const record = { ...createActiveParkingRecord(nowMs + HOUR_MS), id };
  const content = { type: 'listing' as const, listing: createListing() };
  return [
    (api) => api.request(roadEventRoutes.createReport, { body: report }),
    (api) => api.request(cardRoutes.uploadVersion, { body: { version } }),
    (api) => api.request(parkingRoutes.saveSession, { body: { deviceId: id, record } }),
    (api) => api.request(submissionRoutes.createSubmission, { body: { id, content } }),
  ];
}

/** Writes as several members until stopped. A write is repeated after a network error or a 503. */
function startWriteLoad(getBaseUrl: () => string) {
  const writers: { api: ApiClient; acknowledgedIds: string[] }[] = [];
  let acknowledgedCount = 0;
  let isRunning = true;

  async function writeAsNewMember(): Promise<void> {
    const { api, accessToken } = await server.createMember();
    const tokenProvider = {
      getAccessToken: async () => accessToken,
      refreshAccessToken: async () => null,
    };
    const acknowledgedIds: string[] = [];
    writers.push({ api, acknowledgedIds });
    while (isRunning && acknowledgedIds.length < MAX_REPORTS_PER_HOUR) {
      const id = randomUUID();
      // A fault seldom occurs between a commit and its response, so each write is also sent twice.
      for (const sendWrite of createWrites(id).flatMap((write) => [write, write])) {
        await pRetry(
          () => sendWrite(createApiClient({ baseUrl: getBaseUrl(), fetch, tokenProvider })),
          {
            retries: 1000,
            factor: 1,
            minTimeout: 50,
            shouldRetry: ({ error }) =>
              !(error instanceof ApiError) || error.problem.status === 503,
          },
        );
        acknowledgedCount += 1;
      }
      acknowledgedIds.push(id);
    }
  }

  const completion = Promise.all(
    Array.from({ length: WRITER_COUNT }, async () => {
      while (isRunning) await writeAsNewMember();
    }),
  );
  return {
    async waitForProgress(): Promise<void> {
      const expectedCount = acknowledgedCount + WRITES_BETWEEN_FAULTS;
      await Promise.race([
        completion,
        vi.waitUntil(() => acknowledgedCount >= expectedCount, { interval: 5, timeout: 50_000 }),
      ]);
    },
    async stop() {
      isRunning = false;
      await completion;
      return writers;
    },
  };
}

const listSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();

test(
  'no acknowledged write is lost or duplicated by a kill, a database outage or a restart',
  { timeout: 180_000 },
  async () => {
    const databaseProxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => databaseProxy.stop());
    const environment = { DATABASE_URL: databaseProxy.url, SMTP_URL: server.inbox.smtpUrl };
    let instance = await startServerProcess(environment);
    onTestFinished(async () => void (await instance.stop('SIGKILL')));
    const load = startWriteLoad(() => instance.url);

    await load.waitForProgress();
    await instance.stop('SIGKILL');
    instance = await startServerProcess(environment);
    for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
      await load.waitForProgress();
      await databaseProxy.stop();
      await databaseProxy.restart();
    }
    await load.waitForProgress();
    expect(await instance.stop('SIGTERM')).toBe(0);
    instance = await startServerProcess(environment);
    await load.waitForProgress();
    const writers = await load.stop();

    const guest = { api: createApiClient({ baseUrl: instance.url, fetch }) };
    const events = await listPublicRecords(guest, roadEventRoutes.listChanges);
    const reports = events.filter(({ type }) => type === 'police');
    expect(listSortedIds(reports)).toEqual(
      writers.flatMap((writer) => writer.acknowledgedIds).sort(),
    );
    expect(reports.filter(({ confirmations }) => confirmations > 0)).toEqual([]);
    expect(await server.database.$count(roadEventReports)).toBe(reports.length);
    for (const { api, acknowledgedIds } of writers) {
      const { upserts } = await api.request(cardRoutes.listChanges, {
        query: { sinceRevision: 0 },
      });
      const { upserts: records } = await api.request(parkingRoutes.listSessionChanges, {
        query: { sinceRevision: 0 },
      });
      const { submissions } = await api.request(submissionRoutes.listSubmissions, {});
      for (const storedRecords of [upserts, records, submissions]) {
        expect(listSortedIds(storedRecords)).toEqual(acknowledgedIds.sort());
      }
    }
  },
);

describe('an instance recovers from an outage of', () => {
  async function startInstance(environment: Record<string, string>) {
    const instance = await startTestServer({
      databaseUrl: server.databaseUrl,
      environment: { LOG_LEVEL: 'silent', ...environment },
    });
    onTestFinished(() => instance.stopServer());
    return instance;
  }

  test('the database, and serves road events meanwhile', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => proxy.stop());
    const instance = await startInstance({ DATABASE_URL: proxy.url });
    const checkHealth = () => getProblemCode(instance.api.request(systemRoutes.getHealth, {}));
    const expectedEvents = await listPublicRecords(instance, roadEventRoutes.listChanges);

    await proxy.stop();
    expect(await checkHealth()).toBe('database-unavailable');
    expect(await listPublicRecords(instance, roadEventRoutes.listChanges)).toEqual(expectedEvents);

    await proxy.restart();
    await expect.poll(checkHealth, { timeout: 20_000 }).toBeNull();
  });

  test('SMTP, after any number of retries by a client', async () => {
    const smtpUrl = new URL(server.inbox.smtpUrl);
    const proxy = await startTcpProxy({ host: smtpUrl.hostname, port: Number(smtpUrl.port) });
    onTestFinished(() => proxy.stop());
    smtpUrl.port = String(proxy.port);
    const { api } = await startInstance({ SMTP_URL: smtpUrl.href });
    const email = 'outage@example.com';
    const requestCode = () =>
      getProblemCode(api.request(authRoutes.createCode, { body: { email } }));

    await proxy.stop();
    for (let attemptIndex = 0; attemptIndex < 12; attemptIndex += 1) {
      expect(await requestCode()).toBe('mail-unavailable');
    }

    await proxy.restart();
    expect(await requestCode()).toBeNull();
    const code = await server.inbox.readSignInCode(email);
    const { user } = await api.request(authRoutes.createSession, { body: { email, code } });
    expect(user.email).toBe(email);
  });

  test('the push service, and then sends each message once', async () => {
    const recorder = createRecordingPushGateway();
    let isAvailable = false;
    const push: PushGateway = {
      ...recorder,
      sendMessages: (messages) =>
        isAvailable
          ? recorder.sendMessages(messages)
          : Promise.reject(new Error('connect ECONNREFUSED')),
    };
    const instance = await startTestServer({
      environment: { LOG_LEVEL: 'silent' },
      gateways: { push },
    });
    onTestFinished(() => instance.stopServer());
    async function runJobsAfterAnHour(): Promise<void> {
      instance.clock.advanceTime(HOUR_MS);
      const jobs = instance.context.modules.flatMap((module) => module.jobs ?? []);
      for (const job of jobs.filter(({ cronSchedule }) => cronSchedule)) {
        await Promise.allSettled([job.runJob({}, instance.context)]);
      }
      await instance.runDueJobs();
    }
    const [owner, customer] = [await instance.createMember(), await instance.createMember()];
    const moderator = await instance.createMember({ role: 'moderator' });
    const devices = [await registerDevice(owner), await registerDevice(customer)];
    await savePromotionCategories(customer, ['fashion']);

    await publishContent(
      owner,
      moderator,
      createPromotionContent(await publishListing(owner, moderator)),
    );
    for (let hourIndex = 0; hourIndex < 6; hourIndex += 1) await runJobsAfterAnHour();
    isAvailable = true;
    await runJobsAfterAnHour();
    await runJobsAfterAnHour();

    const messageCounts = devices.map(
      (device) =>
        recorder.messages.filter(({ pushToken }) => pushToken === device.pushToken).length,
    );
    // The owner has two approvals, and the customer has the promotion.
    expect(messageCounts).toEqual([2, 1]);
  });
});
