import {
  getObservationTimeMs,
  hasGoneMajority,
  isRoadEventActive,
  type RoadEventVote,
  type VoteType,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { openRoadReview } from '../submissions';
import { formatEventTitle, getPublicEvent, saveEvent, withMemberEventLock } from './event-store';
import { convertToRoadEvent } from './road-event-feed';
import { roadEventVotes, type RoadEventRow } from './tables';

interface VoteKey {
  eventId: string;
  userId: string;
}

interface NewVote {
  userId: string;
  voteType: VoteType;
  observedAt: string;
  reportedValidTo?: string | null;
}

function matchVote({ eventId, userId }: VoteKey) {
  return and(eq(roadEventVotes.eventId, eventId), eq(roadEventVotes.userId, userId));
}

export async function findVote(executor: SqlExecutor, key: VoteKey) {
  const [vote] = await executor.select().from(roadEventVotes).where(matchVote(key));
  return vote;
}

/** Sets the member's one vote. Repeating it changes nothing, and it extends an event only once. */
export async function recordVote(
  transaction: Transaction,
  event: RoadEventRow,
  { userId, voteType, observedAt, reportedValidTo = null }: NewVote,
  clock: Clock,
): Promise<RoadEventRow> {
  const key = { eventId: event.id, userId };
  const storedVote = await findVote(transaction, key);
  const addsReportedEnd = reportedValidTo !== null && !storedVote?.reportedValidTo;
  if (storedVote?.voteType === voteType && !addsReportedEnd) return event;

  if (voteType === 'confirm' && userId === event.reporterId) {
    // A reporter cannot confirm their own report, but can withdraw a `gone` vote.
    await transaction.delete(roadEventVotes).where(matchVote(key));
  } else {
    await transaction
      .insert(roadEventVotes)
      .values({
        ...key,
        voteType,
        observedAt,
        confirmedAt: voteType === 'confirm' ? observedAt : null,
        reportedValidTo,
      })
      .onConflictDoUpdate({
        target: [roadEventVotes.eventId, roadEventVotes.userId],
        set: {
          voteType,
          observedAt,
          confirmedAt: sql`coalesce(${roadEventVotes.confirmedAt}, excluded.confirmed_at)`,
          reportedValidTo: sql`coalesce(${roadEventVotes.reportedValidTo}, excluded.reported_valid_to)`,
        },
      });
  }

  const savedEvent = await saveEvent(transaction, event, clock);
  if (voteType === 'gone' && savedEvent.isFixed && hasGoneMajority(savedEvent)) {
    await openRoadReview(
      transaction,
      { type: 'goneCamera', roadEventId: event.id, authorId: null, title: formatEventTitle(event) },
      clock,
    );
  }
  return savedEvent;
}

/** A vote counts if the event was active at its observation time, however late it is uploaded. */
export function submitVote(
  { eventId, userId }: VoteKey,
  vote: RoadEventVote,
  { database, clock }: ServerContext,
): Promise<RoadEventRow> {
  const observedAtMs = getObservationTimeMs(vote, clock.getTimeMs());
  return withMemberEventLock(database, userId, async (transaction) => {
    const event = await getPublicEvent(transaction, eventId);
    if (isRoadEventActive({ ...convertToRoadEvent(event), status: 'active' }, observedAtMs)) {
      return recordVote(
        transaction,
        event,
        { userId, voteType: vote.voteType, observedAt: formatTimestamp(observedAtMs) },
        clock,
      );
    }
    // The retry of the vote that ended the event must succeed too.
    if ((await findVote(transaction, { eventId, userId }))?.voteType === vote.voteType)
      return event;
    throw new ProblemError(
      409,
      'event-not-active',
      `Road event ${eventId} is not active at observedAt ${formatTimestamp(observedAtMs)}`,
    );
  });
}
