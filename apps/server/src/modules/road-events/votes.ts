import {
  getObservationTimeMs,
  hasGoneMajority,
  isRoadEventActive,
  type RoadEventVote,
  type VoteType,
} from '@guide/core/road-events';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { openRoadReview } from '../submissions';
import {
  convertToRoadEvent,
  getEventId,
  IS_NOT_REMOVED,
  matchEventIds,
  selectPinRow,
  type EventRows,
} from './event-rows';
import { formatEventTitle, getEventRows, recountEvents, withMemberEventLock } from './event-store';
import { roadEvents, roadEventVotes, type RoadEventRow } from './tables';

interface VoteKey {
  eventId: string;
  userId: string;
}

interface NewVote {
  userId: string;
  voteType: VoteType;
  observedAt: string;
}

function matchVote({ eventId, userId }: VoteKey) {
  return and(eq(roadEventVotes.eventId, eventId), eq(roadEventVotes.userId, userId));
}

export async function findVote(executor: SqlExecutor, key: VoteKey) {
  const [vote] = await executor.select().from(roadEventVotes).where(matchVote(key));
  return vote;
}

/**
 * Sets the member's one vote. Repeating it changes nothing, and it extends an event only once. The
 * caller recounts the event.
 */
export async function writeVote(
  transaction: Transaction,
  [firstRow]: EventRows,
  { userId, voteType, observedAt }: NewVote,
): Promise<void> {
  const key = { eventId: getEventId(firstRow), userId };
  if (voteType === 'confirm' && userId === firstRow.reporterId) {
    // A reporter cannot confirm their own report, but can withdraw a `gone` vote.
    await transaction.delete(roadEventVotes).where(matchVote(key));
    return;
  }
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
      setWhere: ne(roadEventVotes.voteType, voteType),
    });
}

/** Deletes the confirmation that the removed `row` gave, unless its reporter has another in the event. */
export async function deleteConfirmation(
  transaction: Transaction,
  row: RoadEventRow,
): Promise<void> {
  const [eventId, userId] = [getEventId(row), row.reporterId];
  if (userId === null) return;
  const isOwnRow = and(matchEventIds([eventId]), eq(roadEvents.reporterId, userId), IS_NOT_REMOVED);
  if ((await transaction.$count(roadEvents, isOwnRow)) > 0) return;
  await transaction
    .delete(roadEventVotes)
    .where(and(matchVote({ eventId, userId }), eq(roadEventVotes.voteType, 'confirm')));
}

async function recordVote(
  transaction: Transaction,
  rows: EventRows,
  vote: NewVote,
  clock: Clock,
): Promise<EventRows> {
  const eventId = getEventId(rows[0]);
  await writeVote(transaction, rows, vote);
  await recountEvents(transaction, [eventId], clock);
  const recountedRows = await getEventRows(transaction, eventId);

  const pinRow = selectPinRow(recountedRows);
  const requiresReview = pinRow.isFixed || pinRow.source !== null;
  if (vote.voteType === 'gone' && requiresReview && hasGoneMajority(pinRow)) {
    await openRoadReview(
      transaction,
      {
        type: pinRow.isFixed ? 'goneCamera' : 'goneEvent',
        roadEventId: pinRow.id,
        authorId: null,
        title: formatEventTitle(pinRow),
      },
      clock,
    );
  }
  return recountedRows;
}

/** A vote counts if the event was active at its observation time, however late it is uploaded. */
export function submitVote(
  { eventId, userId }: VoteKey,
  { voteType, ...times }: RoadEventVote,
  { database, clock }: ServerContext,
): Promise<EventRows> {
  const observedAtMs = getObservationTimeMs(times, clock.getTimeMs());
  const observedAt = formatTimestamp(observedAtMs);
  return withMemberEventLock(database, userId, async (transaction) => {
    const rows = await getEventRows(transaction, eventId);
    const event = convertToRoadEvent(rows);
    // The retry of the vote that ended the event must succeed too.
    if ((await findVote(transaction, { eventId: event.id, userId }))?.voteType === voteType)
      return rows;
    if (isRoadEventActive({ ...event, status: 'active' }, observedAtMs))
      return recordVote(transaction, rows, { userId, voteType, observedAt }, clock);
    throw new ProblemError(
      409,
      'event-not-active',
      `Road event ${eventId} is not active at observedAt ${observedAt}`,
    );
  });
}
