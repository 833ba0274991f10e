import type { Clock } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import type { Database } from '../src/infrastructure/database';
import { publishFeedChanges } from '../src/infrastructure/feeds';
import { PUBLIC_FEEDS } from '../src/module-list';
import { roadEventFeed } from '../src/modules/road-events';
import {
  createListing,
  createPromotionContent,
  publishContent,
  publishListing,
  requestCard,
  submitContent,
} from './business-fixtures';
import { createRoadEventClient } from './road-event-client';
import type { TestServer } from './test-server';

/** The row counts that are assumed for a national launch. */
const ROW_COUNTS = {
  members: 100_000,
  activeEvents: 2000,
  pastEvents: 100_000,
  auditEntries: 100_000,
  pendingSubmissions: 1000,
  cardRequests: 1000,
  promotions: 500,
};
const NEW_ID = { id: 'gen_random_uuid()' };
const MEMBER_ID = `(lpad(to_hex(copy_index), 8, '0') || '-0000-4000-8000-000000000000')::uuid`;
const MAILBOX_KEY = 'md5(copy_index::text)';
const RANDOM_POSITION = { lat: '46.3 + 1.5 * random()', lon: '17 + 4.5 * random()' };

/**
 * Inserts `copyCount` copies of each row that matches `condition`, and resolves to their ids.
 * `overrides` maps columns to SQL expressions, which can use `copy_index`.
 */
async function copyRows(
  { $client }: Database,
  tableName: string,
  condition: string,
  copyCount: number,
  overrides: Record<string, string>,
): Promise<string[]> {
  const { rows: columns } = await $client.query<{ name: string }>(
    `SELECT column_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = $1 AND is_identity = 'NO' AND is_generated = 'NEVER'`,
    [tableName],
  );
  const names = columns.map(({ name }) => name);
  const { rows } = await $client.query<{ id: string }>(
    `INSERT INTO ${tableName} (${names.join()})
     SELECT ${names.map((name) => overrides[name] ?? name).join()}
     FROM ${tableName}, generate_series(1, ${copyCount}) AS copy_index WHERE ${condition} RETURNING id`,
  );
  return rows.map(({ id }) => id);
}

/** Adds `scale` times those row counts to a loaded dataset, and multiplies its places by `scale`. */
export async function populateDatabase(server: TestServer<Clock>, scale: number): Promise<void> {
  const { database } = server;
  const member = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  const event = await createRoadEventClient(server).sendReport();
  const shopId = await publishListing(member, moderator);
  const promotionId = await publishContent(member, moderator, createPromotionContent(shopId));
  const submissionId = await submitContent(member, { type: 'listing', listing: createListing() });
  const cardRequestId = await requestCard(member);
  const copyRow = (tableName: string, id: string, rowCount: number, overrides = {}) =>
    copyRows(database, tableName, `id = '${id}'`, scale * rowCount, { ...NEW_ID, ...overrides });

  const shiftToPast = (column: string) => `${column} - (copy_index + 180) * interval '1 minute'`;
  await copyRow('users', member.user.id, ROW_COUNTS.members, {
    id: MEMBER_ID,
    mailbox_key: MAILBOX_KEY,
    email: `'member-' || copy_index || '@example.com'`,
  });
  await copyRow('submissions', submissionId, ROW_COUNTS.pendingSubmissions, {
    author_id: MEMBER_ID,
  });
  await copyRow('card_requests', cardRequestId, ROW_COUNTS.cardRequests, { user_id: MEMBER_ID });
  await copyRows(
    database,
    'audit_entries',
    'id = (SELECT max(id) FROM audit_entries)',
    scale * ROW_COUNTS.auditEntries,
    {},
  );
  await copyRow('road_events', event.id, ROW_COUNTS.pastEvents, {
    ...RANDOM_POSITION,
    status: `'expired'`,
    reporter_id: MEMBER_ID,
    reporter_key: MAILBOX_KEY,
    created_at: shiftToPast('created_at'),
    valid_from: shiftToPast('valid_from'),
    valid_to: shiftToPast('valid_to'),
  });
  const idsByFeedName: Record<string, string[]> = {
    'road-events': await copyRow('road_events', event.id, ROW_COUNTS.activeEvents, {
      ...RANDOM_POSITION,
      reporter_id: MEMBER_ID,
      reporter_key: MAILBOX_KEY,
    }),
    promotions: await copyRow('promotions', promotionId, ROW_COUNTS.promotions),
    places: await copyRows(database, 'places', 'source_name IS NOT NULL', scale - 1, {
      ...NEW_ID,
      lat: 'round((lat + 0.01 * random())::numeric, 6)',
      lon: 'round((lon + 0.01 * random())::numeric, 6)',
    }),
  };
  await database.execute(sql`ANALYZE`);
  for (const feed of PUBLIC_FEEDS) {
    await database.transaction((transaction) =>
      publishFeedChanges(transaction, feed, idsByFeedName[feed.name] ?? []),
    );
  }
  await database.execute(sql`VACUUM ANALYZE`);
  await server.refreshFeeds();
}

/** Publishes `eventCount` active road events across the country. */
export async function insertActiveEvents(
  server: TestServer<Clock>,
  eventCount: number,
): Promise<void> {
  const { database } = server;
  const { id } = await createRoadEventClient(server).sendReport();
  const ids = await copyRows(database, 'road_events', `id = '${id}'`, eventCount - 1, {
    ...NEW_ID,
    ...RANDOM_POSITION,
  });
  await database.transaction((transaction) => publishFeedChanges(transaction, roadEventFeed, ids));
}
