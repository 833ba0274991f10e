import type { FixedCamera } from '@guide/core/contracts/road-event-moderation';
import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, eq, isNotNull, isNull, not, or, sql } from 'drizzle-orm';
import type { ModeratorRequest } from '../../infrastructure/audit';
import { assertExpectedVersion } from '../../infrastructure/content-version';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { closeRoadReviews, notifyAuthor, openRoadReview } from '../submissions';
import {
  convertToModeratedRoadEvent,
  formatEventTitle,
  getEventId,
  IS_NOT_REMOVED,
  isVotedGone,
  matchEventIds,
} from './event-rows';
import { createEventRow, findEvent, getEvent, recountEvents, saveEvent } from './event-store';
import { locatePositions } from './locate-positions';
import { deleteGoneVotes, findApprovalReview } from './reviews';
import { roadEventFeed } from './road-event-feed';
import { roadEvents, type RoadEventRow } from './tables';
import { addConfirmation, deleteConfirmation } from './votes';

/** Matches a whole event by its id, or one merged report by the report's. */
function matchTarget(id: string) {
  return or(eq(roadEvents.id, id), matchEventIds([id]));
}

export async function removeEvent(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, roadEventFeed);
  const target = await getEvent(transaction, id);
  const status = 'removed';
  const rows = await transaction
    .update(roadEvents)
    .set({ status, removalReason: reason, isEdited: true })
    .where(and(matchTarget(id), IS_NOT_REMOVED))
    .returning();
  if (rows.length === 0)
    throw new ProblemError(409, 'already-decided', `Road event ${id} is already removed`);
  await recountEvents(transaction, [getEventId(target)], clock, (events) =>
    deleteConfirmation(events, target),
  );
  await closeRoadReviews(
    transaction,
    rows.map((row) => row.id),
  );

  // Members who once reported a fixed camera are not told of its removal years later.
  const currentRows = rows.filter(
    (row) => row.id === id || row.validTo === null || Date.parse(row.validTo) > clock.getTimeMs(),
  );
  const title = formatEventTitle(target);
  for (const userId of new Set(currentRows.flatMap((row) => row.reporterId ?? [])))
    await notifyAuthor(transaction, { userId, status, title, reason }, clock);
  return { action: 'road-event.remove', reason };
}

/** Also restores the reports that were removed with `target`, and the confirmations that they gave. */
async function undoRemoval(
  transaction: Transaction,
  target: RoadEventRow,
  clock: Clock,
): Promise<void> {
  const { id, status, isWithdrawn, holdReason, removalReason } = roadEvents;
  const hasSameRemoval = target.isWithdrawn
    ? undefined
    : sql`${removalReason} IS NOT DISTINCT FROM ${target.removalReason}`;
  const isRestored = or(eq(id, target.id), and(hasSameRemoval, isNull(holdReason)));
  const rows = await transaction
    .update(roadEvents)
    .set({ status: 'active', removalReason: null, holdReason: null })
    .where(and(matchTarget(target.id), eq(status, 'removed'), not(isWithdrawn), isRestored))
    .returning();
  if (rows.length === 0) {
    const detail = `Road event ${target.id} is not held, removed by a moderator or ended by votes`;
    throw new ProblemError(409, 'already-decided', detail);
  }
  const eventId = getEventId(target);
  await recountEvents(transaction, [eventId], clock, (events) => {
    for (const row of rows) {
      if (row.mergedIntoId && row.reporterKey && !events.findVote(eventId, row.reporterKey))
        addConfirmation(events, row, Date.parse(row.createdAt));
    }
  });
  for (const review of rows.flatMap((row) => findApprovalReview(row, rows) ?? []))
    await openRoadReview(transaction, review, clock);
}

/** Discards the event's "gone" votes, and the approval of their review. */
async function undoGoneMajority(
  transaction: Transaction,
  target: RoadEventRow,
  clock: Clock,
): Promise<void> {
  const eventId = getEventId(target);
  const { id, isFixed, isReviewed, endedAt, validTo, source } = roadEvents;
  const isRetiredCamera = and(isFixed, isReviewed, or(eq(id, target.id), isNotNull(endedAt)));
  await transaction
    .update(roadEvents)
    .set({
      isRestored: true,
      endedAt: null,
      validTo: sql`CASE WHEN ${isRetiredCamera} THEN NULL ELSE ${validTo} END`,
    })
    .where(and(matchEventIds([eventId]), isNull(source), IS_NOT_REMOVED));
  await deleteGoneVotes(transaction, eventId);
  await recountEvents(transaction, [eventId], clock);
}

/** A restored report whose own end has passed returns to the history only. */
export async function restoreEvent(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, roadEventFeed);
  const target = await getEvent(transaction, id);
  await (isVotedGone(target) ? undoGoneMajority : undoRemoval)(transaction, target, clock);
  return { action: 'road-event.restore', reason };
}

export async function saveFixedCamera(
  transaction: Transaction,
  { params: { id }, body }: ModeratorRequest<{ body: FixedCamera & { expectedVersion?: string } }>,
  { clock }: ServerContext,
) {
  const { expectedVersion, ...camera } = body;
  const { note, ...details } = camera;
  const getLocation = await locatePositions(transaction, [camera]);
  const values = {
    ...getLocation(camera),
    type: camera.type,
    subtype: camera.subtype ?? null,
    heading: camera.heading ?? null,
    speedLimit: camera.speedLimit ?? null,
    note: note || null,
    validTo: null,
    endedAt: null,
    isFixed: true,
    isReviewed: true,
    isEdited: true,
  };
  await lockFeed(transaction, roadEventFeed);
  const event = await findEvent(transaction, id);
  if (event && !event.isFixed)
    throw new ProblemError(409, 'not-fixed-camera', `Road event ${id} is not a fixed camera`);
  const version = event && convertToModeratedRoadEvent(event).version;
  assertExpectedVersion(expectedVersion, { name: 'Road event', id, version });
  const createdAt = formatTimestamp(clock.getTimeMs());
  await saveEvent(transaction, createEventRow({ id, createdAt, ...event, ...values }), clock);
  return { action: event ? 'fixed-camera.update' : 'fixed-camera.create', details };
}
