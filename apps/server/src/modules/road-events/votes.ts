import {
  getObservationTimeMs,
  hasGoneMajority,
  isRoadEventActive,
  type RoadEventVote,
  type VoteType,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../database';
import { ProblemError } from '../../http';
import type { ServerContext } from '../../server-module';
import { openRoadReview } from '../moderation';
import { formatEventTitle, getPublicEvent, saveEvent, withEventLock } from './event-store';
import { convertToRoadEvent } from './road-event-feed';
import { roadEventVotes, type RoadEventRow } from './tables';

interface VoteKey {
  eventId: string;
  userId: string;
}

function matchVote({ eventId, userId }: VoteKey) {
  return and(eq(roadEventVotes.eventId, eventId), eq(roadEventVotes.userId, userId));
}

export async function findVoteType(executor: SqlExecutor, key: VoteKey): Promise<VoteType | null> {
  const [vote] = await executor.select().from(roadEventVotes).where(matchVote(key));
  return vote?.voteType ?? null;
}

/** Sets the member's one vote. Repeating it changes nothing. */
export async function recordVote(
  transaction: Transaction,
  event: RoadEventRow,
  { userId, voteType, observedAt }: { userId: string; voteType: VoteType; observedAt: string },
  clock: Clock,
): Promise<RoadEventRow> {
  const key = { eventId: event.id, userId };
  if ((await findVoteType(transaction, key)) === voteType) return event;

  if (voteType === 'confirm' && userId === event.reporterId) {
    // A reporter cannot vouch for their own report, but can take back a `gone`.
    await transaction.delete(roadEventVotes).where(matchVote(key));
  } else {
    await transaction
      .insert(roadEventVotes)
      .values({
        ...key,
        voteType,
        observedAt,
        confirmedAt: voteType === 'confirm' ? observedAt : null,
      })
      .onConflictDoUpdate({
        target: [roadEventVotes.eventId, roadEventVotes.userId],
        set: {
          voteType,
          observedAt,
          confirmedAt: sql`coalesce(${roadEventVotes.confirmedAt}, excluded.confirmed_at)`,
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

/** A vote made offline counts if the event was active when the member saw it. */
export function submitVote(
  { eventId, userId }: VoteKey,
  vote: RoadEventVote,
  { database, clock }: ServerContext,
): Promise<RoadEventRow> {
  const observedAtMs = getObservationTimeMs(vote, clock.getTimeMs());
  return withEventLock(database, async (transaction) => {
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
    if ((await findVoteType(transaction, { eventId, userId })) === vote.voteType) return event;
    throw new ProblemError(
      409,
      'event-not-active',
      `Road event ${eventId} has ended or has not started`,
    );
  });
}
