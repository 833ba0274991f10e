import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '@guide/core/api';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { fetchFeedChanges, mergeFeedChanges, type FeedCursor } from '@guide/core/feeds';
import { offsetCoordinates } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import positions from '../../../../../data/positions.json';
import {
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startTestServer,
  type TestMember,
} from '../../../test';
import { convertToRoadEvent, listEventRows, matchEventsWithRow } from './event-rows';
import { expireEventsJob } from './expire-events-job';
import { roadEvents } from './tables';

const JUNCTION = { lat: 47.5053, lon: 19.0633 };

const server = await startTestServer();
await loadSampleDataset(server);
const secondServer = await startTestServer({
  databaseUrl: server.databaseUrl,
  clock: server.clock,
});
afterAll(async () => {
  await secondServer.stopServer();
  await server.stopServer();
});
const {
  createConfirmedReporter,
  createPosition,
  getTimestamp,
  sendReport,
  sendVote,
  getEvent,
  findInFeed,
  isInHistory,
} = createRoadEventClient(server);

describe('a report', () => {
  test('reaches the feed with the street, and without its reporter', async () => {
    const member = await server.createMember();
    const { lat, lon, street } = positions.outsideZones;
    const event = await sendReport({ type: 'accident', lat, lon, note: 'Két sáv lezárva' }, member);

    expect(await findInFeed(event)).toMatchObject({
      street,
      note: 'Két sáv lezárva',
      validTo: getTimestamp(3 * HOUR_MS),
    });
    for (const path of ['changes?sinceRevision=0', event.id]) {
      expect((await server.app.inject(`${API_PREFIX}/road-events/${path}`)).body).not.toContain(
        member.user.id,
      );
    }
  });

  test.each(['police', 'authorityCheck'] as const)(
    'of type %s has no public note',
    async (type) => {
      const event = await sendReport({ type, note: 'Szondáztatás' });

      expect([event.note, (await getEvent(event)).note, (await findInFeed(event))?.note]).toEqual([
        undefined,
        undefined,
        undefined,
      ]);
    },
  );

  test('gets 201 when new, and 200 as a retry or a duplicate 50 m away @acceptance-5', async () => {
    const [first, second] = [await server.createMember(), await server.createMember()];
    const report = { id: randomUUID(), type: 'police', ...createPosition() };
    const duplicate = { ...report, id: randomUUID(), ...offsetCoordinates(report, 90, 50) };
    const results = [];
    for (const [{ accessToken }, payload] of [
      [first, report],
      [first, report],
      [second, duplicate],
      [second, duplicate],
    ] as const) {
      const response = await server.app.inject({
        method: 'POST',
        url: `${API_PREFIX}/road-events`,
        headers: { authorization: `Bearer ${accessToken}` },
        payload,
      });
      results.push([response.statusCode, response.json().event.confirmations]);
    }

    expect(results).toEqual([
      [201, 0],
      [200, 0],
      [200, 1],
      [200, 1],
    ]);
    expect(await findInFeed(duplicate)).toBeUndefined();
  });

  test('extends the event that it duplicates, unless it comes from the reporter', async () => {
    const [reporter, position] = [await server.createMember(), createPosition()];
    const event = await sendReport(position, reporter);
    server.clock.advanceTime(110 * MINUTE_MS);

    expect(await sendReport(position, reporter)).toEqual(event);
    expect(await sendReport(position)).toMatchObject({
      id: event.id,
      validTo: getTimestamp(2 * HOUR_MS),
    });
  });

  test('extends the closure that it duplicates, by no more than a closure of its own would last', async () => {
    const [member, position] = [await createConfirmedReporter(), createPosition()];
    const reportClosure = (durationMs: number, reporter?: TestMember) =>
      sendReport({ type: 'closure', ...position, validTo: getTimestamp(durationMs) }, reporter);
    const event = await reportClosure(3 * HOUR_MS);
    await sendVote(event, { voteType: 'confirm' }, member);

    expect(await reportClosure(HOUR_MS)).toMatchObject({ id: event.id, validTo: event.validTo });
    expect(await reportClosure(30 * DAY_MS, member)).toMatchObject({
      confirmations: 2,
      validTo: getTimestamp(7 * DAY_MS),
    });
    expect(await sendVote(event, { voteType: 'gone' }, member)).toMatchObject({
      validTo: event.validTo,
    });
  });

  test('of a closure can be retried after the closure has ended', async () => {
    const member = await server.createMember();
    const report = {
      id: randomUUID(),
      type: 'closure',
      ...createPosition(),
      validTo: getTimestamp(MINUTE_MS),
    } as const;
    const event = await sendReport(report, member);
    server.clock.advanceTime(2 * MINUTE_MS);

    expect(await sendReport(report, member)).toEqual(event);
  });

  test.each([
    [45, 'Andrássy út'],
    [225, 'Andrássy út'],
    [135, 'Teréz körút'],
    [undefined, 'Teréz körút'],
  ])('10 m from a junction with heading %s is on %s', async (heading, street) => {
    // Ends the event of the previous case.
    server.clock.advanceTime(2 * HOUR_MS);
    const position = offsetCoordinates(JUNCTION, 315, 10);

    expect(await sendReport({ ...position, heading })).toMatchObject({ street, confirmations: 0 });
  });

  test('made offline keeps its observation time, corrected for the clock offset', async () => {
    const event = await sendReport({
      observedAt: getTimestamp(DAY_MS),
      sentAt: getTimestamp(DAY_MS + 3 * HOUR_MS),
    });

    expect(event).toMatchObject({ status: 'expired', validFrom: getTimestamp(-3 * HOUR_MS) });
    expect(await findInFeed(event)).toBeUndefined();
    expect(await isInHistory(event, getTimestamp(-2 * HOUR_MS))).toBe(true);
  });

  test('of a planned closure is listed for exactly its period', async () => {
    const event = await sendReport(
      {
        type: 'closure',
        validFrom: getTimestamp(DAY_MS),
        validTo: getTimestamp(2 * DAY_MS),
      },
      await createConfirmedReporter(),
    );
    const offsetsMs = [DAY_MS - 1, DAY_MS, 2 * DAY_MS - 1, 2 * DAY_MS];

    expect(
      await Promise.all(offsetsMs.map((offsetMs) => isInHistory(event, getTimestamp(offsetMs)))),
    ).toEqual([false, true, true, false]);
    expect(await findInFeed(event)).toEqual(event);
    expect(await getProblemCode(sendVote(event, { voteType: 'gone' }))).toBe('event-not-active');
  });

  test('is rejected outside the coverage, with an invalid period or with the id of another event', async () => {
    const reports = [
      positions.outsideCoverage,
      { type: 'closure' as const },
      { type: 'closure' as const, validTo: getTimestamp(-1) },
      { validFrom: '0000-01-01T00:00:00Z' },
      { id: (await sendReport({ id: 'r1' })).id },
      { id: 'changes' },
    ];

    expect(await Promise.all(reports.map((report) => getProblemCode(sendReport(report))))).toEqual([
      'outside-coverage',
      'invalid-request',
      'invalid-period',
      'invalid-period',
      'id-in-use',
      'invalid-request',
    ]);
  });

  test('is deleted from the feed when it expires', async () => {
    const event = await sendReport();
    server.clock.advanceTime(2 * HOUR_MS);
    await expireEventsJob.runJob(undefined, server.context);

    expect(await findInFeed(event)).toBeUndefined();
    expect(await getEvent(event)).toMatchObject({ status: 'expired' });
  });

  test('is exported, and retained without its note after account deletion', async () => {
    const member = await server.createMember();
    const event = await sendReport({ type: 'accident', note: 'A házam előtt' }, member);

    expect(await member.api.request(accountRoutes.exportAccount, {})).toMatchObject({
      roadEvents: [event],
    });
    await member.api.request(accountRoutes.deleteAccount, {});
    expect(await findInFeed(event)).toEqual({ ...event, note: undefined });
  });
});

describe('on two instances at once', () => {
  const selectServer = (index: number) => (index % 2 ? server : secondServer);
  const createMembers = (memberCount: number) =>
    Promise.all(
      Array.from({ length: memberCount }, (_, index) => selectServer(index).createMember()),
    );

  test('20 members who report one position create one event with 19 confirmations', async () => {
    const position = createPosition();
    const events = await Promise.all(
      (await createMembers(20)).map((member) => sendReport(position, member)),
    );

    const eventIds = [...new Set(events.map((event) => event.id))];
    expect(await Promise.all(eventIds.map((id) => findInFeed({ id })))).toMatchObject([
      { confirmations: 19 },
    ]);
  });

  test('30 parallel reports of one member give exactly 10, and a retry still succeeds', async () => {
    const member = await server.createMember();
    const reports = Array.from({ length: 30 }, () => ({ id: randomUUID(), ...createPosition() }));
    const sendReports = () =>
      Promise.all(
        reports.map((report, index) =>
          getProblemCode(sendReport(report, { api: selectServer(index).createMemberApi(member) })),
        ),
      );

    const problemCodes = await sendReports();

    expect(problemCodes.filter((code) => code === 'report-limit-reached')).toHaveLength(20);
    expect(await sendReports()).toEqual(problemCodes);
    expect((await member.api.request(roadEventRoutes.listOwnEvents, {})).events).toHaveLength(10);
    server.clock.advanceTime(HOUR_MS);
    expect(await getProblemCode(sendReport({}, member))).toBeNull();
  });

  test('duplicates count toward the hourly limit', async () => {
    const [member, position] = [await server.createMember(), createPosition()];
    const problemCodes = await Promise.all(
      Array.from({ length: 11 }, (_, index) =>
        getProblemCode(sendReport(position, { api: selectServer(index).createMemberApi(member) })),
      ),
    );

    expect(problemCodes.filter(Boolean)).toEqual(['report-limit-reached']);
  });

  test('a client that follows the feed through concurrent writes converges to the database', async () => {
    let cursor: FeedCursor | null = null;
    let events: readonly RoadEvent[] = [];
    let resetCount = 0;
    async function pollFeed({ api }: typeof server): Promise<void> {
      const changes = await fetchFeedChanges(cursor, (query) =>
        api.request(roadEventRoutes.listChanges, { query }),
      );
      events = mergeFeedChanges(events, changes);
      cursor = changes;
      resetCount += Number(changes.isReset);
    }
    const members = await createMembers(12);

    let isWriting = true;
    const writes = Promise.all(
      members.map(async (member, index) => {
        const event = await sendReport({}, member);
        await Promise.all(
          members.slice(0, index % 4).map((voter) => sendVote(event, { voteType: 'gone' }, voter)),
        );
      }),
    ).finally(() => (isWriting = false));
    for (let pollIndex = 0; isWriting; pollIndex += 1) await pollFeed(selectServer(pollIndex));
    await writes;
    await server.refreshFeeds();
    await pollFeed(server);

    const rows = await listEventRows(
      server.database,
      matchEventsWithRow(eq(roadEvents.status, 'active')),
    );
    expect(new Set(events)).toEqual(new Set(rows.map(convertToRoadEvent)));
    expect(resetCount).toBe(1);
  });
});
