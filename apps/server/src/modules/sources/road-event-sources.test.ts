import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { sourceRoutes } from '@guide/core/contracts/sources';
import { getDistanceMeters, offsetCoordinates } from '@guide/core/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';
import positions from '../../../../../data/positions.json';
import {
  createRoadEventClient,
  formatElements,
  formatLine,
  formatPoint,
  formatPostOffset,
  formatPublication,
  loadSampleDataset,
  runSourcePolls,
  startSourceServer,
  startTestServer,
} from '../../../test';
import { readFeedSnapshot } from '../../infrastructure/feeds';
import { createLogger } from '../../infrastructure/logger';
import { roadEventFeed } from '../road-events';
import { pollSource } from './poll-sources';
import { listSources } from './source-store';
import { rotateUrlKey } from './source-urls';
import { addSubscription, removeSource } from './subscriptions';

type Situations = Parameters<typeof formatPublication>[1];

const POSITION = { lat: positions.twoWayCamera.lat, lon: positions.twoWayCamera.lon };
const accident = { location: formatPoint(POSITION) };

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});
const publisher = await startSourceServer();
afterAll(() => Promise.all([server.stopServer(), publisher.stopServer()]));
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });
const { getTimestamp, sendReport, sendVote, isInHistory } = createRoadEventClient(server);

let testIndex = 0;
afterEach(async () => {
  for (const source of await listSources(server.database)) await removeSource(source, server);
  server.clock.advanceTime(DAY_MS);
  testIndex++;
});

/** Each test has situation ids of its own. */
function formatSituations(situations: Situations, publishedAt = getTimestamp()): string {
  return formatPublication(publishedAt, situations).replaceAll(' id="', ` id="${testIndex}`);
}

function subscribe(situations: Situations, name = 'Útinform') {
  publisher.setContent(gzipSync(formatSituations(situations)));
  return addSubscription({ recordType: 'road-events', name, url: publisher.url }, server.context);
}

async function pollContent(
  content: Parameters<typeof publisher.setContent>[0],
  delayMs = 5 * MINUTE_MS,
) {
  publisher.setContent(content);
  server.clock.advanceTime(delayMs);
  await runSourcePolls(server);
}

const publish = (situations: Situations, delayMs = 5 * MINUTE_MS) =>
  pollContent(formatSituations(situations, getTimestamp(delayMs)), delayMs);
const readFeed = () => readFeedSnapshot(server.database, roadEventFeed);
const listEvents = async () => (await readFeed()).upserts.filter(({ source }) => source);
const getStatus = async () =>
  (await moderator.api.request(sourceRoutes.listSources, {})).sources[0];

test('an event appears, changes, ends when it is omitted, and can return', async () => {
  await subscribe({ accident: { location: formatPoint(POSITION, 80) } });
  const [event] = await listEvents();
  expect(event).toMatchObject({
    type: 'accident',
    source: 'Útinform',
    street: 'Andrássy út',
    settlement: 'Budapest',
    heading: expect.closeTo(positions.twoWayCamera.roadBearing, -1),
    isReviewed: true,
  });
  expect(event.validTo).toBeUndefined();

  await publish({
    accident: { location: formatLine([POSITION, offsetCoordinates(POSITION, 45, 500)], 'both') },
  });
  expect(await listEvents()).toMatchObject([
    { id: event.id, extentMeters: 500, parts: [POSITION, {}] },
  ]);
  await publish({ accident });
  expect(await listEvents()).toEqual([{ ...event, heading: undefined }]);

  await publish({});
  expect(await listEvents()).toEqual([]);
  expect(await isInHistory(event, getTimestamp(-MINUTE_MS))).toBe(true);
  await publish({ accident });
  expect(await listEvents()).toMatchObject([{ id: event.id }]);
});

test('unchanged content creates no revision, also when two sources list it', async () => {
  const periods =
    '<validPeriod><recurringTimePeriodOfDay><startTimeOfPeriod>06:00:00</startTimeOfPeriod><endTimeOfPeriod>08:00:00</endTimeOfPeriod></recurringTimePeriodOfDay></validPeriod>';
  const situations = { accident, works: { ...accident, type: 'MaintenanceWorks', periods } };
  await subscribe(situations);
  const feed = await readFeed();
  await subscribe(situations, 'Pest');
  await publish(situations);
  expect(await readFeed()).toEqual(feed);

  await publish(situations, 10 * DAY_MS);
  const works = (await listEvents()).find(({ type }) => type === 'roadworks');
  expect(works.parts).toHaveLength(7);
  expect(works.validTo > getTimestamp(5 * DAY_MS)).toBe(true);
});

test('an offset is measured around a bend, or else marked as approximate', async () => {
  // Both ends of the curved Margit körút.
  const [post, nextPost] = [
    { lat: 47.5146, lon: 19.0388 },
    { lat: 47.5075, lon: 19.0255 },
  ];
  await subscribe({
    known: {
      location: formatPostOffset({
        post: nextPost,
        nextPost: post,
        meters: 700,
        direction: 'aligned',
      }),
    },
    unknown: { location: formatPostOffset({ post: POSITION, meters: 700 }) },
  });
  const events = await listEvents();
  expect(events.find(({ isApproximate }) => isApproximate)).toMatchObject(POSITION);
  const exactEvent = events.find(({ isApproximate }) => !isApproximate);
  expect(exactEvent).toMatchObject({
    street: 'Margit körút',
    heading: expect.toSatisfy((heading) => heading < 90),
  });
  expect(getDistanceMeters(exactEvent, nextPost)).toSatisfy(
    (meters) => meters > 600 && meters < 700,
  );
});

test('a failed, truncated or older publication changes nothing, and never reveals the address', async () => {
  await subscribe({ accident, abroad: { location: formatPoint(positions.outsideCoverage) } });
  const feed = await readFeed();
  const failures: [string, Parameters<typeof pollContent>[0]][] = [
    ['http-status', (request, response) => response.writeHead(503).end(request.url)],
    [
      'http-status',
      (request, response) => response.writeHead(302, { location: request.url }).end(),
    ],
    ['network', (request) => request.socket.destroy()],
    ['invalid-content', `<html>Cannot GET ${publisher.url}</html>`],
    ['invalid-content', formatSituations({}, getTimestamp(HOUR_MS)).slice(0, -5)],
    ['outdated', formatSituations({}, getTimestamp(-MINUTE_MS))],
  ];
  for (const [index, [code, content]] of failures.entries()) {
    await pollContent(content);
    const status = await getStatus();
    expect(status).toMatchObject({
      state: index < 2 ? 'failing' : 'stale',
      ageSeconds: 300 * (index + 1),
      lastFailure: { code },
      summary: { importedCount: 1, skippedCount: 1 },
    });
    expect(JSON.stringify([status, logLines])).not.toMatch(
      new RegExp(`secret-token|${new URL(publisher.url).host}`),
    );
    expect(await readFeed()).toEqual(feed);
  }
  expect(logLines.join()).toContain('Source poll failed');

  await publish({ accident: { ...accident, start: 'unreadable' } });
  expect(await getStatus()).toMatchObject({ state: 'current', summary: { invalidCount: 1 } });
  expect(await readFeed()).toEqual(feed);
});

test('the address is stored encrypted, and follows a rotation of the key', async () => {
  await subscribe({ accident });
  const readSource = async () => (await listSources(server.database))[0];
  expect((await readSource()).encryptedUrl.includes('secret-token')).toBe(false);
  const settings = { cardEncryptionKey: randomBytes(32), cardDecryptionKeys: [] };
  const context = { ...server.context, settings };
  await expect(pollSource(await readSource(), context)).rejects.toThrow('another key');
  await expect(
    addSubscription({ recordType: 'events', name: 'Klub', url: publisher.url }, context),
  ).rejects.toThrow('CARD_ENCRYPTION_KEY differs');
  expect(await rotateUrlKey(server.database, settings)).toEqual({
    rotatedCount: 0,
    unreadableCount: 1,
  });

  const cardDecryptionKeys = [server.context.settings.cardEncryptionKey];
  await rotateUrlKey(server.database, { ...settings, cardDecryptionKeys });

  expect(await pollSource(await readSource(), context)).toContain('already stored');
});

test('a source that is removed during its download gets no events', async () => {
  await subscribe({});
  const [source] = await listSources(server.database);
  await pollContent(async (_request, response) => {
    await removeSource(source, server);
    response.end(formatSituations({ accident }));
  });
  expect(await listEvents()).toEqual([]);
});

test('a large publication commits in batches, and the next poll completes an interrupted one', async () => {
  await subscribe({});
  const situations = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`accident${index}`, accident]),
  );
  const content = formatSituations(
    { ...situations, last: { location: formatPoint({ ...POSITION, lat: 47.505 }) } },
    getTimestamp(MINUTE_MS),
  );
  await server.database.execute(
    sql`ALTER TABLE road_events ADD CONSTRAINT fault CHECK (lat <> 47.505)`,
  );
  await pollContent(content);
  await server.database.execute(sql`ALTER TABLE road_events DROP CONSTRAINT fault`);
  expect(await listEvents()).toHaveLength(200);

  await pollContent(content);
  expect(await listEvents()).toHaveLength(201);
});

test('one publication from the future does not block the next', async () => {
  await subscribe({});
  await pollContent(formatSituations({ accident }, getTimestamp(300 * DAY_MS)));
  expect(await listEvents()).toHaveLength(1);
  await publish({});
  expect(await listEvents()).toEqual([]);
});

test('a feed that stops updating expires only its open-ended events, until it recovers', async () => {
  const situations = {
    accident,
    works: { ...accident, type: 'MaintenanceWorks', end: getTimestamp(DAY_MS) },
  };
  const frozenContent = formatSituations(situations);
  await subscribe(situations);
  await pollContent(frozenContent, 2 * HOUR_MS);
  expect(await listEvents()).toHaveLength(2);
  await pollContent(frozenContent, HOUR_MS);
  expect(await listEvents()).toMatchObject([{ type: 'roadworks' }]);
  expect(await getStatus()).toMatchObject({ state: 'stale' });
  await publish(situations);
  expect(await listEvents()).toHaveLength(2);
});

test.each(['before', 'after'])(
  "a member's report %s the publication shares its pin, and outlives it",
  async (order) => {
    const report = {
      type: 'accident' as const,
      ...offsetCoordinates(POSITION, 45, 400),
      note: 'Belső sáv',
    };
    await subscribe({});
    if (order === 'before') await sendReport(report);
    await publish({ accident: { location: formatPostOffset({ post: POSITION, meters: 400 }) } });
    if (order === 'after') await sendReport(report);

    const [event] = await listEvents();
    expect(event.parts).toMatchObject([
      { isApproximate: true },
      { note: 'Belső sáv', lat: report.lat },
    ]);
    expect(event.validTo).toBeUndefined();
    await publish({});
    const remainder = (await readFeed()).upserts.find(({ id }) => id === event.id);
    expect(remainder).toMatchObject(report);
    expect(remainder.source).toBeUndefined();
  },
);

test('votes survive an update, and a "gone" majority opens a review instead of ending the event', async () => {
  await subscribe({ accident });
  const [event] = await listEvents();
  for (const voteType of ['confirm', 'gone', 'gone', 'gone', 'gone'] as const)
    await sendVote(event, { voteType });
  const situations = {
    accident: {
      ...accident,
      details: formatElements({ generalPublicComment: '<value>Műszaki mentés</value>' }),
    },
  };
  await publish(situations, 4 * HOUR_MS);
  expect(await listEvents()).toMatchObject([
    { note: 'Műszaki mentés', confirmations: 1, goneVotes: 4 },
  ]);

  const { items } = await moderator.api.request(moderationRoutes.listQueue, { query: {} });
  expect(items).toMatchObject([
    { content: { type: 'goneEvent' }, roadEvent: { source: 'Útinform' } },
  ]);
  await moderator.api.request(moderationRoutes.decideItem, {
    params: { id: items[0].id },
    body: { status: 'approved', expectedVersion: items[0].version },
  });
  await publish(situations);
  expect(await listEvents()).toEqual([]);
});

test('an event that a moderator removed stays removed when its publisher changes it', async () => {
  await subscribe({ accident });
  const [{ id }] = await listEvents();
  await moderator.api.request(roadEventModerationRoutes.removeEvent, {
    params: { id },
    body: { reason: 'Téves adat' },
  });
  await publish({ accident: { location: formatPoint(POSITION, 45) } });
  expect(await listEvents()).toEqual([]);
});
