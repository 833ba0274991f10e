import { DAY_MS, formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, gt, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { eraseAuditReasons } from '../../infrastructure/audit';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import type { ServerModule } from '../../server-module';
import { userView } from '../accounts';
import { closeRoadReviews } from '../submissions';
import { unlinkContributions } from './contributors/deleted-contributors';
import { convertToPrivateRoadEvent, IS_NOT_REMOVED } from './event-rows';
import { recountEvents } from './event-store';
import { closeObsoleteReviews } from './reviews';
import { roadEventFeed } from './road-event-feed';
import { contributorFlags, EVENT_ID, roadEvents, roadEventVotes } from './tables';

/** Deleting a `gone` vote of up to this age can still reactivate roadworks. */
const VOTE_WITHDRAWAL_PERIOD_MS = 30 * DAY_MS;
const IS_ON_ACTIVE_EVENT = sql`${roadEventVotes.eventId} IN (SELECT ${EVENT_ID} FROM ${roadEvents} WHERE status = 'active')`;

/** Deletes the votes that match `condition`, and recounts their events. */
async function withdrawVotes(
  transaction: Transaction,
  condition: SQL | undefined,
  clock: Clock,
): Promise<void> {
  const votes = await transaction.delete(roadEventVotes).where(condition).returning();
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
    const { signals, acceptedSignals, flaggedAt } = contributorFlags;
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
      unusualActivity: await database
        .select({ signals, acceptedSignals, flaggedAt })
        .from(contributorFlags)
        .innerJoin(userView, eq(userView.mailboxKey, contributorFlags.key))
        .where(eq(userView.id, userId)),
    };
  },

  // The events stay. Notes and moderators' reasons are erased, since free text can identify a member.
  async deleteAccountData(transaction, userId, context) {
    await lockFeed(transaction, roadEventFeed);
    // Otherwise one person could vote, delete the account and register again, up to a majority.
    const isOwnVote = eq(roadEventVotes.userId, userId);
    await withdrawVotes(transaction, and(isOwnVote, IS_ON_ACTIVE_EVENT), context.clock);
    const { id, reporterId, note, removalReason } = roadEvents;
    const isOwn = eq(reporterId, userId);
    const update = transaction
      .update(roadEvents)
      .set({ note: null, removalReason: null })
      .where(and(isOwn, or(isNotNull(note), isNotNull(removalReason))));
    await writeFeedRows(transaction, roadEventFeed, update.returning({ id: EVENT_ID }));
    const reportedEvents = await transaction.select({ id }).from(roadEvents).where(isOwn);
    await eraseAuditReasons(transaction, 'road-event', reportedEvents);
    await unlinkContributions(transaction, userId, context);
  },

  async withdrawContributions(transaction, { contributorKeys, reason }, { clock }) {
    await lockFeed(transaction, roadEventFeed);
    const { id, reporterKey, isReviewed, holdReason } = roadEvents;
    const isUndecided = and(not(isReviewed), or(IS_NOT_REMOVED, isNotNull(holdReason)));
    const removedRows = await transaction
      .update(roadEvents)
      .set({ status: 'removed', removalReason: reason, holdReason: null })
      .where(and(isAnyOf(reporterKey, contributorKeys), isUndecided))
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

    const { voterKey, observedAt } = roadEventVotes;
    const isRecent = gt(observedAt, formatTimestamp(clock.getTimeMs() - VOTE_WITHDRAWAL_PERIOD_MS));
    const isWithdrawn = and(isAnyOf(voterKey, contributorKeys), or(isRecent, IS_ON_ACTIVE_EVENT));
    await withdrawVotes(transaction, isWithdrawn, clock);
    await closeObsoleteReviews(transaction);
    await transaction
      .update(contributorFlags)
      .set({ signals: [], acceptedSignals: [] })
      .where(isAnyOf(contributorFlags.key, contributorKeys));
  },
};
