import { memberRoutes } from '@guide/core/contracts/members';
import { offsetCoordinates } from '@guide/core/geo';
import { getRoadEventPhase } from '@guide/core/road-events';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { createRoadEventClient, loadSampleDataset, startTestServer } from '@guide/server/test';
import { afterAll, expect, test } from 'vitest';
import { signInDevice } from '../../../test/sign-in-device';
import { createTestDevice, type TestDevice } from '../../../test/test-device';
import { OutsideCoverageError, type ReportInput } from './road-event-service';

const server = await startTestServer();
await loadSampleDataset(server);
const client = createRoadEventClient(server);
afterAll(() => server.stopServer());

async function createMemberDevice(): Promise<TestDevice> {
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  await device.launchApp();
  await signInDevice(device, server);
  await device.runtime.sync.runAllTasks();
  return device;
}

function findEvents(device: TestDevice, { lat, lon }: { lat: number; lon: number }) {
  return device.runtime.roadEvents.store
    .getState()
    .events.filter((event) => event.lat === lat && event.lon === lon);
}

test('an offline report survives a restart and keeps its time despite a wrong device clock', async () => {
  const device = await createMemberDevice();
  const position = client.createPosition();
  const observedAt = client.getTimestamp();
  device.network.setMode('offline');
  device.advanceClock(5 * HOUR_MS);
  await device.runtime.roadEvents.submitReport({ type: 'accident', ...position });

  await device.launchApp();
  expect(findEvents(device, position)).toMatchObject([{ isPending: true }]);

  server.clock.advanceTime(30 * MINUTE_MS);
  device.network.setMode('online');
  await device.runtime.sync.runAllTasks();
  expect(findEvents(device, position)).toMatchObject([{ validFrom: observedAt }]);
  expect(findEvents(device, position)[0]).not.toHaveProperty('isPending');
});

test('a pending report expires on an offline phone', async () => {
  const device = await createMemberDevice();
  const position = client.createPosition();
  device.network.setMode('offline');
  await device.runtime.roadEvents.submitReport({ type: 'police', ...position });

  const getPhases = (delayMs: number) =>
    findEvents(device, position).map((event) =>
      getRoadEventPhase(event, device.clock.getTimeMs() + delayMs),
    );

  expect(getPhases(119 * MINUTE_MS)).toEqual(['active']);
  expect(getPhases(120 * MINUTE_MS)).toEqual(['ended']);
});

test('a report whose response was lost creates one event', async () => {
  const device = await createMemberDevice();
  const position = client.createPosition();
  device.network.setMode('lost-responses');
  await device.runtime.roadEvents.submitReport({ type: 'police', ...position });
  await device.runtime.sync.runAllTasks();

  device.network.setMode('online');
  await device.runtime.sync.runAllTasks();

  expect(findEvents(device, position)).toMatchObject([{ confirmations: 0 }]);
  expect(device.runtime.roadEvents.reportStore.getState().entries).toEqual([]);
});

test('a duplicate confirms the known event and adds no pin', async () => {
  const event = await client.sendReport();
  await server.refreshFeeds();
  const device = await createMemberDevice();
  const position = offsetCoordinates(event, 90, 50);

  const id = await device.runtime.roadEvents.submitReport({ type: 'police', ...position });
  await device.runtime.sync.runAllTasks();

  expect(await device.runtime.roadEvents.waitForOutcome(id)).toBe('duplicate');
  expect(findEvents(device, position)).toEqual([]);
  expect(findEvents(device, event)).toMatchObject([{ confirmations: 1 }]);
});

test('a pending pin is replaced by the event that the server merges it into', async () => {
  const device = await createMemberDevice();
  const { roadEvents, sync } = device.runtime;
  device.network.setMode('offline');
  const event = await client.sendReport();
  const position = offsetCoordinates(event, 90, 50);
  await roadEvents.submitReport({ type: 'police', ...position });
  const [pendingEvent] = findEvents(device, position);
  const pinCounts = new Set<number>();
  roadEvents.store.subscribe(() =>
    pinCounts.add(findEvents(device, position).length + findEvents(device, event).length),
  );

  device.network.setMode('online');
  await sync.runAllTasks();

  expect(pinCounts).toEqual(new Set([1]));
  expect(findEvents(device, event)).toMatchObject([{ confirmations: 1 }]);
  expect([...roadEvents.store.getState().eventIdsByReportId]).toEqual([
    [pendingEvent?.id, event.id],
  ]);
});

test('a rejected report keeps its rejectionCode and does not block later reports', async () => {
  const device = await createMemberDevice();
  const { roadEvents, sync } = device.runtime;
  const [rejectedPosition, position] = [client.createPosition(), client.createPosition()];

  await roadEvents.submitReport({
    type: 'closure',
    ...rejectedPosition,
    validTo: formatTimestamp(0),
  });
  await roadEvents.submitReport({ type: 'police', ...position });
  await sync.runAllTasks();

  expect(roadEvents.reportStore.getState().entries).toMatchObject([
    { rejectionCode: 'invalid-period' },
  ]);
  expect(findEvents(device, rejectedPosition)).toEqual([]);
  expect(findEvents(device, position)).toHaveLength(1);
});

test("a newcomer's closure has the outcome provisional, and its continuation is held off the map", async () => {
  const device = await createMemberDevice();
  const { roadEvents, sync } = device.runtime;
  const position = client.createPosition();
  async function reportClosure(startOffsetMs: number) {
    const validFrom = client.getTimestamp(startOffsetMs);
    const validTo = client.getTimestamp(12 * HOUR_MS);
    const id = await roadEvents.submitReport({ type: 'closure', ...position, validFrom, validTo });
    await sync.runAllTasks();
    return roadEvents.waitForOutcome(id);
  }

  expect(await reportClosure(0)).toBe('provisional');
  expect(await reportClosure(3 * HOUR_MS)).toBe('chainedReport');
  expect(findEvents(device, position)).toMatchObject([{ needsConfirmation: true }]);
});

test('a "gone" vote over the hourly limit is sent in the next hour', async () => {
  const { roadEvents, sync } = (await createMemberDevice()).runtime;
  const events = await Promise.all(Array.from({ length: 11 }, () => client.sendReport()));
  for (const { id } of events) await roadEvents.submitVote(id, 'gone');
  await sync.runAllTasks();
  expect(roadEvents.voteStore.getState()).toMatchObject({
    entries: [{ rejectionCode: null }],
    retryCode: 'vote-limit-reached',
  });

  server.clock.advanceTime(61 * MINUTE_MS);
  await sync.runAllTasks();

  expect(await client.getEvent(events[10]!)).toMatchObject({ goneVotes: 1 });
});

test('a report over the hourly limit is sent in the next hour', async () => {
  const { roadEvents, sync } = (await createMemberDevice()).runtime;
  for (let reportCount = 0; reportCount < 11; reportCount += 1) {
    await roadEvents.submitReport({ type: 'accident', ...client.createPosition() });
  }
  await sync.runAllTasks();
  expect(roadEvents.reportStore.getState()).toMatchObject({
    entries: [{ rejectionCode: null }],
    retryCode: 'report-limit-reached',
  });

  server.clock.advanceTime(61 * MINUTE_MS);
  await sync.runAllTasks();

  expect(roadEvents.reportStore.getState()).toEqual({ entries: [], retryCode: null });
});

test('a report outside the coverage is rejected before it is queued', async () => {
  const { roadEvents } = (await createMemberDevice()).runtime;
  await expect(roadEvents.submitReport({ type: 'police', lat: 52.5, lon: 13.4 })).rejects.toThrow(
    OutsideCoverageError,
  );
});

async function submitAndWait({ runtime: { roadEvents } }: TestDevice, report: ReportInput) {
  const id = await roadEvents.submitReport(report);
  return { id, outcome: await roadEvents.waitForOutcome(id) };
}

test('a repeat of an own report is named as one, also offline after a restart', async () => {
  const device = await createMemberDevice();
  const report = { type: 'police', ...client.createPosition() } as const;
  expect(await submitAndWait(device, report)).toMatchObject({ outcome: 'sent' });
  expect(await submitAndWait(device, report)).toMatchObject({ outcome: 'repeat' });
  await server.refreshFeeds();
  await device.runtime.sync.runAllTasks();

  device.network.setMode('offline');
  await device.launchApp();
  expect(await submitAndWait(device, report)).toMatchObject({ outcome: 'repeat' });
  expect(await submitAndWait(device, { ...report, type: 'accident' })).toMatchObject({
    outcome: 'queued',
  });
});

test("a suspended member's report is not reported as sent", async () => {
  const device = await createMemberDevice();
  const { api } = await server.createMember({ role: 'moderator' });
  const params = { id: device.runtime.session.requireUserId() };
  await api.request(memberRoutes.suspendMember, { params, body: { reason: 'Spam' } });

  const { outcome } = await submitAndWait(device, { type: 'police', ...client.createPosition() });
  expect(outcome).toBe('rejected');
});

test.each([
  { type: 'accident', subtype: undefined, delayMs: 20 * MINUTE_MS, isSent: true },
  { type: 'accident', subtype: undefined, delayMs: 25 * HOUR_MS, isSent: false },
  { type: 'hazard', subtype: 'pothole', delayMs: 25 * HOUR_MS, isSent: true },
] as const)(
  "a guest's report of $type has isSent=$isSent after a sign-in $delayMs ms later",
  async ({ type, subtype, delayMs, isSent }) => {
    const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
    await device.launchApp();
    const validFrom = client.getTimestamp();
    const { id, outcome } = await submitAndWait(device, {
      type,
      subtype,
      ...client.createPosition(),
    });
    expect(outcome).toBe('awaitingSignIn');

    server.clock.advanceTime(delayMs);
    const { roadEvents, sync } = await device.launchApp();
    await signInDevice(device, server);
    await sync.runAllTasks();

    expect(roadEvents.reportStore.getState().entries).toMatchObject(
      isSent ? [] : [{ id, rejectionCode: 'event-not-active' }],
    );
    expect(roadEvents.store.getState().ownReports).toMatchObject(isSent ? [{ id, validFrom }] : []);
  },
);

test.each(['online', 'offline', 'lost-responses'] as const)(
  'a report that was made %s, then corrected and withdrawn offline, leaves nothing',
  async (mode) => {
    const device = await createMemberDevice();
    const { roadEvents, sync } = device.runtime;
    const position = client.createPosition();
    device.network.setMode(mode);
    const replacesId = await roadEvents.submitReport({ type: 'police', ...position });
    await sync.runAllTasks();

    device.network.setMode('offline');
    const id = await roadEvents.submitReport({ type: 'accident', ...position, replacesId });
    expect(findEvents(device, position)).toMatchObject([{ type: 'accident' }]);
    await roadEvents.withdrawReport(id);
    expect(findEvents(device, position)).toEqual([]);

    device.network.setMode('online');
    await sync.runAllTasks();
    expect(findEvents(device, position)).toEqual([]);
    expect(roadEvents.store.getState().ownReports).toEqual([]);
    expect(await client.findInFeed({ id: replacesId })).toBeUndefined();
  },
);

test('drive mode receives a new report in the background, from fixes alone', async () => {
  const device = await createMemberDevice();
  await device.runtime.drive.startDrive();
  device.device.setForeground(false);
  const event = await client.sendReport();
  await server.refreshFeeds();

  device.advanceClock(15_000);
  await device.location.emitFixes({ lat: 47.4, lon: 19 });

  await expect.poll(() => findEvents(device, event)).toHaveLength(1);
  expect(device.reportedErrors.splice(0)).toEqual([new Error('The test bundle has no streetFile')]);
});
