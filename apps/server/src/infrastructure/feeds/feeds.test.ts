import { API_PREFIX } from '@guide/core/api';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { fetchFeedChanges, type FeedCursor } from '@guide/core/feeds';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { copyDatabase, createTestDatabase, startTestServer } from '../../../test';
import { roadEventFeed } from '../../modules/road-events';
import { roadEvents } from '../../modules/road-events/tables';
import { splitIntoBatches, withDatabase } from '../database';
import { pruneTombstones, publishFeedChanges, readFeedSnapshot } from './public-feed';
import { feedResets } from './tables';
import { publishUserFeedChanges, readUserFeedPage } from './user-feed';

const TIMESTAMP = '2027-03-10T09:00:00.000Z';
const EVENT = {
  type: 'police',
  lat: 47.5,
  lon: 19,
  street: 'Fő utca',
  createdAt: TIMESTAMP,
  validFrom: TIMESTAMP,
} as const;

const server = await startTestServer();
afterAll(() => server.stopServer());

function insertEvents(ids: string[]): Promise<void> {
  return server.database.transaction(async (transaction) => {
    for (const batchIds of splitIntoBatches(ids)) {
      await transaction.insert(roadEvents).values(batchIds.map((id) => ({ ...EVENT, id })));
    }
    await publishFeedChanges(transaction, roadEventFeed, ids);
  });
}

function updateEvent(id: string, changes: Partial<typeof roadEvents.$inferInsert>): Promise<void> {
  return server.database.transaction(async (transaction) => {
    await transaction.update(roadEvents).set(changes).where(eq(roadEvents.id, id));
    await publishFeedChanges(transaction, roadEventFeed, [id]);
  });
}

async function fetchChanges(cursor: FeedCursor | null) {
  await server.refreshFeeds();
  return fetchFeedChanges(cursor, (query) =>
    server.api.request(roadEventRoutes.listChanges, { query }),
  );
}

describe('a public feed', () => {
  test('lists changed and hidden records, and skips unchanged ones', async () => {
    await insertEvents(['changed', 'hidden', 'unchanged']);
    const cursor = await readFeedSnapshot(server.database, roadEventFeed);
    await updateEvent('changed', { confirmations: 1 });
    await updateEvent('hidden', { status: 'removed' });
    await updateEvent('unchanged', { isEdited: true });

    expect(await fetchChanges(cursor)).toMatchObject({
      revision: cursor.revision + 2,
      isReset: false,
      upserts: [{ id: 'changed', confirmations: 1 }],
      deletedIds: ['hidden'],
    });
  });

  test('rejects a record that fails the response schema', async () => {
    await insertEvents(['invalid']);
    await expect(updateEvent('invalid', { heading: 400 })).rejects.toThrow('heading');
  });

  test.each(['br', 'gzip'])('compresses with %s and revalidates with an ETag', async (encoding) => {
    await insertEvents([`${encoding}-1`, `${encoding}-2`]);
    await server.refreshFeeds();
    const url = `${server.url}${API_PREFIX}/road-events/changes?sinceRevision=0`;

    const response = await fetch(url, { headers: { 'accept-encoding': encoding } });
    const revalidation = await fetch(url, {
      headers: { 'if-none-match': response.headers.get('etag')! },
    });

    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('cache-control')).toContain('public');
    expect(await response.json()).toEqual({
      ...(await readFeedSnapshot(server.database, roadEventFeed)),
      hasMore: false,
    });
    expect(revalidation.status).toBe(304);
  });

  test('serves a poll while the connection pool is exhausted', async () => {
    const { epoch, revision } = await fetchChanges(null);
    for (let index = 0; index < server.context.settings.databasePoolSize; index += 1) {
      const client = await server.database.$client.connect();
      onTestFinished(() => client.release());
    }

    const page = await server.api.request(roadEventRoutes.listChanges, {
      query: { epoch, sinceRevision: revision },
    });

    expect(page.revision).toBe(revision);
  });

  test('does not reset a cursor that is ahead of the instance but not of the database', async () => {
    await insertEvents(['ahead']);
    const { epoch, revision } = await readFeedSnapshot(server.database, roadEventFeed);

    const page = await server.api.request(roadEventRoutes.listChanges, {
      query: { epoch, sinceRevision: revision },
    });

    expect(page).toMatchObject({ revision, isReset: false, upserts: [] });
    expect(await fetchChanges({ epoch, revision: revision + 1 })).toMatchObject({ isReset: true });
  });

  test('resets only the cursors that missed a pruned tombstone', async () => {
    await insertEvents(['pruned']);
    const staleCursor = await fetchChanges(null);
    await updateEvent('pruned', { status: 'expired' });
    const currentCursor = await fetchChanges(staleCursor);

    await pruneTombstones(server.database, { ...roadEventFeed, maxTombstoneCount: 0 });

    expect(await fetchChanges(staleCursor)).toMatchObject({ isReset: true });
    expect(await fetchChanges(currentCursor)).toMatchObject({ isReset: false });
  });

  test('resets every cursor after feeds:reset', async () => {
    await insertEvents(['before-reset']);
    const cursor = await fetchChanges(null);
    await server.database.insert(feedResets).values({});

    expect(await fetchChanges(cursor)).toMatchObject({ isReset: true, upserts: cursor.upserts });
  });

  test('has a new epoch in a restored copy of the database', async () => {
    const original = await createTestDatabase();
    onTestFinished(original.drop);
    const copy = await copyDatabase(original.name);
    onTestFinished(copy.drop);
    const readEpoch = async (url: string) =>
      (await withDatabase(url, (database) => readFeedSnapshot(database, roadEventFeed))).epoch;

    expect(await readEpoch(copy.url)).not.toBe(await readEpoch(original.url));
  });

  test('splits a bulk write into pages', async () => {
    const cursor = await fetchChanges(null);
    const ids = Array.from({ length: 5001 }, (_, index) => `bulk-${index}`);
    await insertEvents(ids);

    expect((await fetchChanges(cursor)).upserts.map((event) => event.id)).toEqual(ids);
  });
});

test('a user feed pages through the ids of its member only', async () => {
  const createFeed = async () => ({ name: 'notes', userId: (await server.createMember()).user.id });
  const [ownFeed, otherFeed] = [await createFeed(), await createFeed()];
  const ids = Array.from({ length: 450 }, (_, index) => `note-${index}`);
  await server.database.transaction(async (transaction) => {
    await publishUserFeedChanges(transaction, ownFeed, [...ids, 'deleted']);
    await publishUserFeedChanges(transaction, otherFeed, ['other']);
  });

  const changes = await fetchFeedChanges({ epoch: 'earlier', revision: 3 }, (query) =>
    readUserFeedPage(server.database, ownFeed, query, async (_, pageIds) =>
      pageIds.filter((id) => id !== 'deleted').map((id) => ({ id })),
    ),
  );

  expect(changes).toMatchObject({
    isReset: true,
    upserts: ids.map((id) => ({ id })),
    deletedIds: ['deleted'],
  });
});
