import { DAY_MS, formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { eraseAuditReasons } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import type { ServerModule } from '../../server-module';
import { closeRoadReviews } from '../submissions';
import { convertToPrivateRoadEvent, IS_NOT_REMOVED } from './event-rows';
import { recountEvents } from './event-store';
import { roadEventFeed } from './road-event-feed';
import { EVENT_ID, roadEvents, roadEventVotes } from './tables';

/** Deleting a `gone` vote of up to this age can still reactivate a closure. */
const VOTE_WITHDRAWAL_PERIOD_MS = 7 * DAY_MS;
const IS_ON_ACTIVE_EVENT = sql`${roadEventVotes.eventId} IN (SELECT ${EVENT_ID} FROM ${roadEvents} WHERE status = 'active')`;

/** Deletes the member's votes that match `condition`, and recounts their events. */
async function withdrawVotes(
  transaction: Transaction,
  userId: string,
  condition: SQL | undefined,
  clock: Clock,
): Promise<void> {
  const votes = await transaction
    .delete(roadEventVotes)
    .where(and(eq(roadEventVotes.userId, userId), condition))
    .returning();
  await recountEvents(
    transaction,
    votes.map(({ eventId }) => eventId),
    clock,
  );
}

export const accountHooks: ServerModule = {
  accountHookLock: 'road-events',

  async exportAccountData(userId, { database }) {
    const { eventId, voteType, observedAt } = roadEventVotes;
    const events = await database
      .select()
      .from(roadEvents)
      .where(eq(roadEvents.reporterId, userId));
    return {
      roadEvents: events.map(convertToPrivateRoadEvent),
      roadEventVotes: await database
        .select({ eventId, voteType, observedAt })
        .from(roadEventVotes)
        .where(eq(roadEventVotes.userId, userId)),
    };
  },

  // The events stay. Notes and moderators' reasons are erased, since free text can identify a member.
  async deleteAccountData(transaction, userId, { clock }) {
    await lockFeed(transaction, roadEventFeed);
    // Otherwise one person could vote, delete the account and register again, up to a majority.
    await withdrawVotes(transaction, userId, IS_ON_ACTIVE_EVENT, clock);
    const { id, reporterId, note, removalReason } = roadEvents;
    const isOwn = eq(reporterId, userId);
    const update = transaction
      .update(roadEvents)
      .set({ note: null, removalReason: null })
      .where(and(isOwn, or(isNotNull(note), isNotNull(removalReason))));
    await writeFeedRows(transaction, roadEventFeed, update.returning({ id: EVENT_ID }));
    const reportedEvents = await transaction.select({ id }).from(roadEvents).where(isOwn);
    await eraseAuditReasons(transaction, 'road-event', reportedEvents);
  },

  async withdrawContributions(transaction, { userId, reason }, { clock }) {
    await lockFeed(transaction, roadEventFeed);
    const { id, reporterId, isReviewed } = roadEvents;
    const removedRows = await transaction
      .update(roadEvents)
      .set({ status: 'removed', removalReason: reason })
      .where(and(eq(reporterId, userId), eq(isReviewed, false), IS_NOT_REMOVED))
      .returning({ id, eventId: EVENT_ID });
    await recountEvents(
      transaction,
      removedRows.map((row) => row.eventId),
      clock,
    );
    await closeRoadReviews(
      transaction,
      removedRows.map((row) => row.id),
    );

    const isRecent = gt(
      roadEventVotes.observedAt,
      formatTimestamp(clock.getTimeMs() - VOTE_WITHDRAWAL_PERIOD_MS),
    );
    await withdrawVotes(transaction, userId, or(isRecent, IS_ON_ACTIVE_EVENT), clock);
  },
};
