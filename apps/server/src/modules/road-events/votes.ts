import { randomUUID } from 'node:crypto';
import {
  getObservationTimeMs,
  isRoadEventActive,
  type RoadEvent,
  type RoadEventVote,
} from '@guide/core/road-events';
import { formatTimestamp } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import { convertToRoadEvent, getEventId, type EventRows } from './event-rows';
import type { EventSet } from './event-set';
import type { Author, MemberWrite, WriteScope } from './member-write';
import { findGoneReview } from './reviews';
import { roadEvents, type RoadEventRow, type VoteRow } from './tables';

type NewVote = Omit<VoteRow, 'id' | 'confirmedAt'> & { voterKey: string };

/**
 * Sets the mailbox's one vote. Repeating it changes nothing, and it extends an event only once. The
 * caller recounts the event.
 */
function writeVote(events: EventSet, vote: NewVote): void {
  const { eventId, voterKey, voteType, observedAt } = vote;
  // A reporter cannot confirm their own report, but can withdraw a `gone` vote.
  if (voteType === 'confirm' && voterKey === events.findEventRows(eventId)?.[0].reporterKey)
    return events.deleteVote(eventId, voterKey);
  const storedVote = events.findVote(eventId, voterKey);
  if (storedVote?.voteType === voteType) return;
  const confirmedAt = storedVote?.confirmedAt ?? (voteType === 'confirm' ? observedAt : null);
  events.setVote({ ...vote, id: storedVote?.id ?? randomUUID(), confirmedAt });
}

/** Counts the merged `row`, received at `receivedAtMs`, as its reporter's confirmation. */
export function addConfirmation(events: EventSet, row: RoadEventRow, receivedAtMs: number): void {
  if (row.reporterKey === null) return;
  writeVote(events, {
    eventId: getEventId(row),
    userId: row.reporterId,
    voterKey: row.reporterKey,
    voteType: 'confirm',
    observedAt: formatTimestamp(Math.min(receivedAtMs, Date.parse(row.validFrom))),
    isUnusual: false,
  });
}

/** Deletes the confirmation that the removed `row` gave, unless its mailbox has another in the event. */
export function deleteConfirmation(events: EventSet, row: RoadEventRow): void {
  const [eventId, voterKey] = [getEventId(row), row.reporterKey];
  if (voterKey === null || events.findVote(eventId, voterKey)?.voteType !== 'confirm') return;
  if (!events.findEventRows(eventId)?.some(({ reporterKey }) => reporterKey === voterKey))
    events.deleteVote(eventId, voterKey);
}

/** `id` is that of the event or of any of its rows. */
function getVotedRows(events: EventSet, id: string): EventRows {
  const row = events.findRow(id);
  const rows = row && events.findEventRows(getEventId(row));
  if (!rows) throw createNotFoundError('Road event', id);
  return rows;
}

/** A vote counts if the event was active at its observation time, however late it is uploaded. */
export function createVoteWrite(
  { id, voteType, ...times }: RoadEventVote & { id: string },
  author: Author,
  receivedAtMs: number,
): MemberWrite<RoadEvent> {
  const observedAtMs = getObservationTimeMs(times, receivedAtMs);
  const observedAt = formatTimestamp(observedAtMs);
  const { id: userId, mailboxKey: voterKey } = author;

  function applyWrite({ events, mailbox, reviews, nowMs }: WriteScope): RoadEvent {
    const event = convertToRoadEvent(getVotedRows(events, id));
    // The retry of the vote that ended the event must succeed too.
    if (events.findVote(event.id, voterKey)?.voteType === voteType) return event;
    if (!isRoadEventActive({ ...event, status: 'active' }, observedAtMs)) {
      const detail = `Road event ${id} is not active at observedAt ${observedAt}`;
      throw new ProblemError(409, 'event-not-active', detail);
    }
    const isGone = voteType === 'gone';
    const isUnusual = isGone && mailbox.isNextGoneVoteUnusual();
    if (isGone) {
      mailbox.assertBelowHourlyLimit('goneVote');
      mailbox.recordAction('goneVote');
    }

    writeVote(events, { eventId: event.id, userId, voterKey, voteType, observedAt, isUnusual });
    events.recountEvent(event.id, nowMs);
    const rows = getVotedRows(events, id);
    const review = isGone && findGoneReview(rows);
    if (review) reviews.push(review);
    return convertToRoadEvent(rows);
  }

  return { author, rowConditions: [eq(roadEvents.id, id)], applyWrite };
}
