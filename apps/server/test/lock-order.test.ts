import { accountRoutes } from '@guide/core/contracts/accounts';
import { cardRoutes } from '@guide/core/contracts/cards';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { memberRoutes } from '@guide/core/contracts/members';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import type { Transaction } from '../src/infrastructure/database';
import { lockFeed } from '../src/infrastructure/feeds';
import { feedHeads } from '../src/infrastructure/feeds/tables';
import { SERVER_MODULES } from '../src/module-list';
import { lockUser } from '../src/modules/accounts';
import { sessions } from '../src/modules/accounts/tables';
import { cardRequests } from '../src/modules/club/tables';
import { placeFeed } from '../src/modules/places';
import { queuedPushes } from '../src/modules/push/tables';
import { roadEventFeed } from '../src/modules/road-events';
import { publishListing, registerDevice, requestCard } from './business-fixtures';
import { getProblemCode } from './get-problem-code';
import { createCardVersion } from './sample-requests/card-samples';
import { startTestServer, type TestMember } from './test-server';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterAll(() => server.stopServer());
const moderator = await server.createMember({ role: 'moderator' });

function countBlockedConnections(): Promise<number> {
  const isBlocked = sql`datname = current_database() AND wait_event_type = 'Lock'`;
  return server.database.$count(sql`pg_stat_activity`, isBlocked);
}

/**
 * Holds a lock and sends each request once the previous one is blocked. Then runs `beforeRelease`
 * in the same transaction, and resolves to the problem code of each request.
 */
async function sendBlockedRequests(
  acquireLock: (transaction: Transaction) => Promise<unknown>,
  requests: (() => Promise<unknown>)[],
  beforeRelease?: (transaction: Transaction) => Promise<unknown>,
): Promise<(string | null)[]> {
  const problemCodes: Promise<string | null>[] = [];
  await server.database.transaction(async (transaction) => {
    await acquireLock(transaction);
    for (const sendRequest of requests) {
      problemCodes.push(getProblemCode(sendRequest()));
      await vi.waitUntil(async () => (await countBlockedConnections()) === problemCodes.length, {
        timeout: 20_000,
      });
    }
    await beforeRelease?.(transaction);
  });
  return Promise.all(problemCodes);
}

const deleteAccount = ({ api }: TestMember) => api.request(accountRoutes.deleteAccount, {});
const lockRoadEvents = (transaction: Transaction) => lockFeed(transaction, roadEventFeed);

describe('a transaction', () => {
  const lockPlaces = (transaction: Transaction) => lockFeed(transaction, placeFeed);
  const lockMember = (id: string) => (transaction: Transaction) => lockUser(transaction, id);

  function acquireLocks(...locks: ((transaction: Transaction) => Promise<unknown>)[]) {
    return server.database.transaction(async (transaction) => {
      for (const acquireLock of locks) await acquireLock(transaction);
    });
  }

  it('fails when it takes a lock of a lower rank, unless it already holds that lock', async () => {
    await expect(acquireLocks(lockRoadEvents, lockPlaces)).rejects.toThrow(
      'Lock "places" is out of order: the transaction holds lock "road-events"',
    );
    await expect(acquireLocks(lockPlaces, lockMember(moderator.user.id))).rejects.toThrow(
      'out of order',
    );
    await expect(acquireLocks(lockPlaces, lockRoadEvents, lockPlaces)).resolves.toBeUndefined();
  });

  it('locks several members only by ascending id', async () => {
    const userIds = [moderator.user.id, (await server.createMember()).user.id];
    const locks = userIds.sort().map(lockMember);

    await expect(acquireLocks(...locks)).resolves.toBeUndefined();
    await expect(acquireLocks(...locks.toReversed())).rejects.toThrow('out of order');
  });
});

describe.each([
  ['declared', SERVER_MODULES],
  ['reverse', SERVER_MODULES.toReversed()],
])('with the modules in %s order, an account deletion does not deadlock with', (_, modules) => {
  beforeAll(() => {
    server.context.modules = modules;
  });

  it('a dataset load, which locks the places and then the road events', async () => {
    const member = await server.createMember();

    const problemCodes = await sendBlockedRequests(
      (transaction) => lockFeed(transaction, placeFeed),
      [() => deleteAccount(member)],
      lockRoadEvents,
    );

    expect(problemCodes).toEqual([null]);
  });

  it("a road report, while a job locks the member's queued push", async () => {
    const member = await server.createMember();
    await publishListing(member, moderator);

    const problemCodes = await sendBlockedRequests(
      (transaction) => transaction.delete(queuedPushes),
      [() => deleteAccount(member)],
      lockRoadEvents,
    );

    expect(problemCodes).toEqual([null]);
  });

  it("the member's suspension", async () => {
    const member = await server.createMember();
    const input = { params: { id: member.user.id }, body: { reason: 'Spam' } };

    const problemCodes = await sendBlockedRequests(lockRoadEvents, [
      () => deleteAccount(member),
      () => moderator.api.request(memberRoutes.suspendMember, input),
    ]);

    expect(problemCodes).toEqual([null, 'not-found']);
  });

  it("the member's device registration, which ends as unauthorized", async () => {
    const member = await server.createMember();
    const problemCodes = await sendBlockedRequests(lockRoadEvents, [
      () => deleteAccount(member),
      () => registerDevice(member),
    ]);
    expect(problemCodes).toEqual([null, 'invalid-refresh-token']);
  });

  it("the member's card upload", async () => {
    const member = await server.createMember();
    const uploadCard = () =>
      member.api.request(cardRoutes.uploadVersion, {
        body: { version: createCardVersion(server.clock.getTimeMs()) },
      });
    await uploadCard();
    const isCardFeed = eq(feedHeads.userId, member.user.id);

    const problemCodes = await sendBlockedRequests(
      (transaction) => transaction.select().from(feedHeads).where(isCardFeed).for('update'),
      [uploadCard, () => deleteAccount(member)],
    );

    expect(problemCodes).toEqual([null, null]);
  });

  it("the decision on the member's card request", async () => {
    const member = await server.createMember();
    const params = { id: await requestCard(member) };
    const body = { status: 'rejected', reason: 'Incomplete address' } as const;

    const problemCodes = await sendBlockedRequests(
      (transaction) => transaction.select().from(cardRequests).for('update'),
      [
        () => moderator.api.request(cardRequestRoutes.decideRequest, { params, body }),
        () => deleteAccount(member),
      ],
    );

    expect(problemCodes).toEqual([null, null]);
  });
});

it('rejects a device registration whose session ends during the request', async () => {
  const member = await server.createMember();
  const problemCodes = await sendBlockedRequests(
    (transaction) => transaction.delete(sessions).where(eq(sessions.userId, member.user.id)),
    [() => registerDevice(member)],
  );
  // The client handles a 401 with a refresh, which fails too.
  expect(problemCodes).toEqual(['invalid-refresh-token']);
});
