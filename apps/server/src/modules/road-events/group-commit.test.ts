import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { afterAll, expect, test, vi } from 'vitest';
import {
  createRoadEventClient,
  getProblemCode,
  loadSampleDataset,
  startDatabaseProxy,
  startTestServer,
} from '../../../test';
import { readFeedSnapshot } from '../../infrastructure/feeds';
import { getMailboxKey } from '../accounts';
import { withEventLock } from './event-store';
import { createMemberWriter } from './group-commit';
import { createWithdrawalWrite } from './own-reports';
import { createReportWrite } from './reports';
import { roadEventFeed } from './road-event-feed';
import { createVoteWrite } from './votes';

const server = await startTestServer();
await loadSampleDataset(server);
const proxy = await startDatabaseProxy(server.databaseUrl);
const instance = await startTestServer({ databaseUrl: proxy.url, clock: server.clock });
afterAll(async () => {
  await instance.stopServer();
  await proxy.stop();
  await server.stopServer();
});
const { createPosition, sendReport, findInFeed } = createRoadEventClient(instance);

async function createAuthor() {
  const { user } = await server.createMember();
  return { id: user.id, mailboxKey: getMailboxKey(user.email) };
}

test('a backlog takes under 2.5 database round trips per report, with exact duplicates, limits and revisions', async () => {
  const members = await Promise.all(Array.from({ length: 10 }, () => instance.createMember()));
  const sharedPosition = createPosition();
  const { epoch, revision } = await readFeedSnapshot(server.database, roadEventFeed);
  const initialCount = proxy.getRoundTripCount();
  const countRoundTrips = () => proxy.getRoundTripCount() - initialCount;

  // The lock stands for latency: it makes the requests queue, however slowly this machine sends them.
  const requests = await withEventLock(server.database, async () => {
    const requests = members.flatMap((member, memberIndex) =>
      Array.from({ length: memberIndex === 0 ? 12 : 10 }, (_, index) =>
        getProblemCode(sendReport(memberIndex > 0 && index === 0 ? sharedPosition : {}, member)),
      ),
    );
    await vi.waitUntil(() => countRoundTrips() >= requests.length, { timeout: 20_000 });
    return requests;
  });

  expect((await Promise.all(requests)).filter(Boolean)).toEqual(
    Array(2).fill('report-limit-reached'),
  );
  expect(countRoundTrips()).toBeLessThanOrEqual(2.5 * 100);
  const changes = await instance.api.request(roadEventRoutes.listChanges, {
    query: { epoch, sinceRevision: revision },
  });
  expect(changes.upserts).toHaveLength(92);
  expect(changes.upserts.filter(({ confirmations }) => confirmations > 0)).toMatchObject([
    { ...sharedPosition, confirmations: 8 },
  ]);
});

test('the writes of one batch see each other, and one that fails in the database fails no other', async () => {
  const commitWrite = createMemberWriter(server.context);
  const [reporter, voter] = [await createAuthor(), await createAuthor()];
  const nowMs = server.clock.getTimeMs();
  const createReport = (id: string, note?: string) =>
    createReportWrite({ id, type: 'accident', note, ...createPosition() }, reporter, nowMs);

  const results = await Promise.allSettled(
    [
      // The first write runs alone, and the others queue behind it.
      createReport('first'),
      createReport('confirmed'),
      createVoteWrite({ id: 'confirmed', voteType: 'confirm' }, voter, nowMs),
      createReport('withdrawn'),
      createWithdrawalWrite('withdrawn', reporter),
      createVoteWrite({ id: 'withdrawn', voteType: 'confirm' }, voter, nowMs),
      createReport('unstorable', '\0'),
    ].map(commitWrite),
  );

  expect(results.map(({ status }) => status)).toEqual([
    ...Array(5).fill('fulfilled'),
    'rejected',
    'rejected',
  ]);
  expect(await findInFeed({ id: 'confirmed' })).toMatchObject({ confirmations: 1 });
  expect(await findInFeed({ id: 'withdrawn' })).toBeUndefined();
});
