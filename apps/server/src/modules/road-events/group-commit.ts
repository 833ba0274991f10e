import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { and, sql } from 'drizzle-orm';
import { createBatchQueue } from '../../infrastructure/batch-queue';
import { isAnyOf, upsertRows, type Transaction } from '../../infrastructure/database';
import { lockFeed, publishFeedRecords } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { closeRoadReviews, openRoadReview, type RoadReview } from '../submissions';
import { loadMailboxSet } from './contributors/mailbox-set';
import { selectEventIds } from './event-rows';
import { loadEventSet } from './event-set';
import { locatePositions } from './locate-positions';
import type { MemberWrite } from './member-write';
import { roadEventFeed } from './road-event-feed';
import { roadEventReports } from './tables';

const MAX_BATCH_SIZE = 100;
const MAX_QUEUED_COUNT = 1000;

function loadReceipts(transaction: Transaction, writes: readonly MemberWrite<unknown>[]) {
  const userIds = writes.flatMap(({ author, report }) => (report ? author.id : []));
  const reportIds = writes.flatMap(({ report }) => report?.id ?? []);
  return transaction
    .select()
    .from(roadEventReports)
    .where(and(isAnyOf(roadEventReports.userId, userIds), isAnyOf(roadEventReports.id, reportIds)));
}

async function lockAndLoad(
  transaction: Transaction,
  writes: readonly MemberWrite<unknown>[],
  context: ServerContext,
) {
  const headRevision = await lockFeed(transaction, roadEventFeed);
  const authors = writes.map(({ author }) => author);
  const [events, mailboxes, storedReceipts] = await Promise.all([
    loadEventSet(transaction, selectEventIds(writes.flatMap((write) => write.rowConditions))),
    loadMailboxSet(transaction, authors, context),
    loadReceipts(transaction, writes),
  ]);
  return { headRevision, events, mailboxes, storedReceipts };
}

/** Takes three round trips for any number of `writes`: one to lock, one to read and one to write. */
async function applyWrites(
  transaction: Transaction,
  writes: readonly MemberWrite<unknown>[],
  context: ServerContext,
): Promise<PromiseSettledResult<unknown>[]> {
  const reports = writes.flatMap(({ report }) => report ?? []);
  const [getLocation, { headRevision, events, mailboxes, storedReceipts }] = await Promise.all([
    locatePositions(transaction, reports),
    lockAndLoad(transaction, writes, context),
  ]);

  const receipts = [...storedReceipts];
  const reviews: RoadReview[] = [];
  const scope = { events, receipts, reviews, getLocation, nowMs: context.clock.getTimeMs() };
  const results: PromiseSettledResult<unknown>[] = [];
  for (const { author, applyWrite } of writes) {
    // Each merge into a large event takes milliseconds, and polls must not wait for a batch of them.
    if (results.length > 0) await yieldToEventLoop();
    try {
      const value = applyWrite({ ...scope, mailbox: mailboxes.getMailbox(author.id) });
      results.push({ status: 'fulfilled', value });
    } catch (reason) {
      if (!(reason instanceof ProblemError)) throw reason;
      results.push({ status: 'rejected', reason });
    }
  }

  const withdrawnIds = events.listChangedRows().flatMap((row) => (row.isWithdrawn ? row.id : []));
  const newReceipts = receipts.slice(storedReceipts.length);
  const feedChanges = events.listFeedChanges();
  await Promise.all([
    // Sent first, since the receipts refer to the rows.
    events.saveChanges(),
    upsertRows(transaction, roadEventReports, sql`user_id, id`, newReceipts),
    mailboxes.saveChanges(),
    publishFeedRecords(transaction, roadEventFeed, headRevision, feedChanges),
    closeRoadReviews(transaction, withdrawnIds),
    ...reviews
      .filter(({ roadEventId }) => !withdrawnIds.includes(roadEventId))
      .map((review) => openRoadReview(transaction, review, context.clock)),
  ]);
  return results;
}

/**
 * Returns the function that commits a member's write. Concurrent writes share one transaction under
 * the feed's lock, and each sees the events and limits that those before it left.
 */
export function createMemberWriter(context: ServerContext) {
  const enqueueWrite = createBatchQueue<MemberWrite<unknown>, unknown>({
    maxBatchSize: MAX_BATCH_SIZE,
    maxQueuedCount: MAX_QUEUED_COUNT,
    runBatch: (writes) =>
      context.database.transaction((transaction) => applyWrites(transaction, writes, context)),
  });
  return <TResult>(write: MemberWrite<TResult>) => enqueueWrite(write) as Promise<TResult>;
}
