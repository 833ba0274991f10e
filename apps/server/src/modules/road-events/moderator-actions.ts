import type { FixedCamera } from '@guide/core/contracts/road-event-moderation';
import { formatTimestamp } from '@guide/core/time';
import { and, eq, not, or, sql } from 'drizzle-orm';
import type { ModeratorRequest } from '../../infrastructure/audit';
import { assertExpectedVersion } from '../../infrastructure/content-version';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { closeRoadReviews, notifyAuthor } from '../submissions';
import {
  convertToModeratedRoadEvent,
  getEventId,
  IS_NOT_REMOVED,
  matchEventIds,
} from './event-rows';
import {
  createEventRow,
  findEvent,
  formatEventTitle,
  getEvent,
  locateEvent,
  recountEvents,
  saveEvent,
} from './event-store';
import { isCoveredByApproval, requestApprovalIfRequired } from './reviews';
import { roadEventFeed } from './road-event-feed';
import { roadEvents } from './tables';
import { deleteConfirmation } from './votes';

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
  await deleteConfirmation(transaction, target);
  await recountEvents(transaction, [getEventId(target)], clock);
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

/** Also restores the reports that were removed with it. One whose `validTo` has passed becomes `expired`. */
export async function restoreEvent(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, roadEventFeed);
  const target = await getEvent(transaction, id);
  const { status, isWithdrawn, removalReason } = roadEvents;
  const hasSameRemoval = target.isWithdrawn
    ? undefined
    : sql`${removalReason} IS NOT DISTINCT FROM ${target.removalReason}`;
  const rows = await transaction
    .update(roadEvents)
    .set({ status: 'active', removalReason: null })
    .where(and(matchTarget(id), eq(status, 'removed'), not(isWithdrawn), hasSameRemoval))
    .returning();
  if (rows.length === 0)
    throw new ProblemError(
      409,
      'already-decided',
      `Road event ${id} is not removed by a moderator`,
    );
  await recountEvents(transaction, [getEventId(target)], clock);
  for (const row of rows) {
    if (!isCoveredByApproval(row, rows)) await requestApprovalIfRequired(transaction, row, clock);
  }
  return { action: 'road-event.restore', reason };
}

export async function saveFixedCamera(
  transaction: Transaction,
  { params: { id }, body }: ModeratorRequest<{ body: FixedCamera & { expectedVersion?: string } }>,
  { clock }: ServerContext,
) {
  const { expectedVersion, ...camera } = body;
  const { note, ...details } = camera;
  const values = {
    ...(await locateEvent(transaction, camera)),
    type: camera.type,
    subtype: camera.subtype ?? null,
    heading: camera.heading ?? null,
    speedLimit: camera.speedLimit ?? null,
    note: note || null,
    validTo: null,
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
