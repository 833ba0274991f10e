import { DAY_MS, formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, gt, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { eraseAuditReasons } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import type { ServerModule } from '../../server-module';
import { closeRoadReviews } from '../submissions';
import { getEvent, saveEvent } from './event-store';
import { convertToPrivateRoadEvent, roadEventFeed } from './road-event-feed';
import { roadEvents, roadEventVotes } from './tables';

/** Deleting a `gone` vote of up to this age can still reactivate a closure. */
const VOTE_WITHDRAWAL_PERIOD_MS = 7 * DAY_MS;
const IS_ON_ACTIVE_EVENT = sql`${roadEventVotes.eventId} IN (SELECT id FROM ${roadEvents} WHERE status = 'active')`;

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
  for (const { eventId } of votes)
    await saveEvent(transaction, await getEvent(transaction, eventId), clock);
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
    await writeFeedRows(transaction, roadEventFeed, update.returning({ id }));
    const reportedEvents = await transaction.select({ id }).from(roadEvents).where(isOwn);
    await eraseAuditReasons(transaction, 'road-event', reportedEvents);
  },

  async withdrawContributions(transaction, { userId, reason }, { clock }) {
    const { id, reporterId, isReviewed, status } = roadEvents;
    const update = transaction
      .update(roadEvents)
      .set({ status: 'removed', removalReason: reason })
      .where(and(eq(reporterId, userId), eq(isReviewed, false), ne(status, 'removed')));
    const removedEvents = await writeFeedRows(transaction, roadEventFeed, update.returning({ id }));
    const removedIds = removedEvents.map((event) => event.id);
    await closeRoadReviews(transaction, removedIds);

    const isRecent = gt(
      roadEventVotes.observedAt,
      formatTimestamp(clock.getTimeMs() - VOTE_WITHDRAWAL_PERIOD_MS),
    );
    await withdrawVotes(transaction, userId, or(isRecent, IS_ON_ACTIVE_EVENT), clock);
  },
};
