import { clientErrorRoutes } from '@guide/core/contracts/client-errors';
import { HOUR_MS } from '@guide/core/time';
import { startTestServer } from '@guide/server/test';
import { afterAll, expect, test } from 'vitest';
import { createSimulatedDevice } from '../../../dev/stand-ins/simulated-device';
import { createErrorReporter, MAX_REPORT_COUNT } from './error-reporter';

const server = await startTestServer({ environment: { MIN_APP_VERSION: '9' } });
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

function createInstallation(appVersion: string) {
  const requests: RequestInit[] = [];
  const { services, network, advanceClock } = createSimulatedDevice({
    baseClock: server.clock,
    baseFetch(url, init) {
      requests.push(init);
      return fetch(url, init);
    },
    localeTags: [],
  });
  let storedText = 'damaged';
  const storage = {
    readText: () => storedText,
    writeText: (text: string) => void (storedText = text),
  };
  return {
    requests,
    network,
    storage,
    advanceClock,
    launchReporter: () =>
      createErrorReporter({
        ...services,
        baseUrl: server.url,
        appVersion,
        platform: 'android',
        storage,
      }),
    listErrors: async () =>
      (await moderator.api.request(clientErrorRoutes.listErrors, { query: { appVersion } })).errors,
  };
}

test('an offline error and a crash are sent after the next launch, without personal data', async () => {
  const { launchReporter, listErrors, network, storage } = createInstallation('1.1');
  network.setMode('offline');
  const reporter = launchReporter();
  reporter.reportError(new RangeError('No zone at 47.4979 for anna@example.com'));
  reporter.reportError(new TypeError('undefined is not a function'), true);
  await reporter.sendPendingReports();

  // The crashed process stays offline, so only its storage reaches the next one.
  const nextProcess = createInstallation('1.1');
  nextProcess.storage.writeText(storage.readText());
  await nextProcess.launchReporter().sendPendingReports();
  await nextProcess.launchReporter().sendPendingReports();

  const errors = (await listErrors()).map(({ chain, isFatal, reportCount }) => [
    chain[0]?.message,
    isFatal,
    reportCount,
  ]);
  expect(errors.sort()).toEqual([
    ['No zone at … for …', false, 1],
    ['undefined is not a function', true, 1],
  ]);
  expect(JSON.stringify(nextProcess.requests)).not.toMatch(/47\.4979|anna|authorization/);
});

test('a reconnection sends each error once, and at most MAX_REPORT_COUNT an hour', async () => {
  const { launchReporter, listErrors, network, requests, advanceClock } = createInstallation('1.2');
  network.setMode('offline');
  const reporter = launchReporter();
  const errors = [...'abcdefghijkl'].map((message) => new Error(message));
  for (const error of errors.flatMap((error) => [error, error])) reporter.reportError(error);
  await reporter.sendPendingReports();

  network.setMode('online');
  await expect.poll(listErrors, { timeout: 30_000 }).toHaveLength(MAX_REPORT_COUNT);
  advanceClock(HOUR_MS);
  reporter.reportError(errors[0]);
  await reporter.sendPendingReports();

  expect(requests).toHaveLength(MAX_REPORT_COUNT + 1);
  expect((await listErrors())[0]).toMatchObject({ reportCount: 2, chain: [{ message: 'a' }] });
});

test('a full disk does not prevent a report', async () => {
  const { launchReporter, listErrors, storage } = createInstallation('1.3');
  storage.writeText = () => {
    throw new Error('ENOSPC');
  };
  const reporter = launchReporter();

  reporter.reportError(new Error('database or disk is full'));
  await reporter.sendPendingReports();

  expect(await listErrors()).toMatchObject([{ chain: [{ message: 'database or disk is full' }] }]);
});
