import type { FixedCamera } from '@guide/core/contracts/road-event-moderation';
import { formatTimestamp } from '@guide/core/time';
import type { ModeratorRequest } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { closeRoadReviews, notifyAuthor } from '../submissions';
import {
  createEventRow,
  findEvent,
  formatEventTitle,
  getEvent,
  locateEvent,
  saveEvent,
} from './event-store';
import { requestApprovalIfRequired } from './reviews';
import { roadEventFeed } from './road-event-feed';

export async function removeEvent(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, roadEventFeed);
  const event = await getEvent(transaction, id);
  const status = 'removed';
  if (event.status === status)
    throw new ProblemError(409, 'already-decided', `Road event ${id} is already removed`);
  await saveEvent(transaction, { ...event, status, removalReason: reason, isEdited: true }, clock);
  await closeRoadReviews(transaction, [id]);
  if (event.reporterId !== null) {
    const title = formatEventTitle(event);
    await notifyAuthor(transaction, { userId: event.reporterId, status, title, reason }, clock);
  }
  return { action: 'road-event.remove', reason };
}

/** An event whose `validTo` has passed becomes `expired`. */
export async function restoreEvent(
  transaction: Transaction,
  { params: { id }, body: { reason } }: ModeratorRequest<{ body: { reason: string } }>,
  { clock }: ServerContext,
) {
  await lockFeed(transaction, roadEventFeed);
  const event = await getEvent(transaction, id);
  if (event.status !== 'removed')
    throw new ProblemError(409, 'already-decided', `Road event ${id} is not removed`);
  await saveEvent(transaction, { ...event, status: 'active', removalReason: null }, clock);
  await requestApprovalIfRequired(transaction, event, clock);
  return { action: 'road-event.restore', reason };
}

export async function saveFixedCamera(
  transaction: Transaction,
  { params: { id }, body: camera }: ModeratorRequest<{ body: FixedCamera }>,
  { clock }: ServerContext,
) {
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
  const createdAt = formatTimestamp(clock.getTimeMs());
  await saveEvent(transaction, createEventRow({ id, createdAt, ...event, ...values }), clock);
  return { action: event ? 'fixed-camera.update' : 'fixed-camera.create', details };
}
