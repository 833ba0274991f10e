import type { FixedCamera } from '@guide/core/contracts/road-event-moderation';
import { formatTimestamp } from '@guide/core/time';
import { recordAuditEntry, type ModeratorAction } from '../../infrastructure/audit';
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
  withEventLock,
} from './event-store';
import { requestApprovalIfRequired } from './reviews';

export function removeEvent(
  action: ModeratorAction & { reason: string },
  { database, clock }: ServerContext,
): Promise<void> {
  return withEventLock(database, async (transaction) => {
    const event = await getEvent(transaction, action.targetId);
    if (event.status === 'removed') {
      throw new ProblemError(409, 'already-decided', `Road event ${event.id} is already removed`);
    }
    await saveEvent(
      transaction,
      { ...event, status: 'removed', removalReason: action.reason, isEdited: true },
      clock,
    );
    await closeRoadReviews(transaction, [event.id]);
    if (event.reporterId !== null) {
      await notifyAuthor(
        transaction,
        {
          userId: event.reporterId,
          status: 'removed',
          title: formatEventTitle(event),
          reason: action.reason,
        },
        clock,
      );
    }
    await recordAuditEntry(transaction, { ...action, action: 'road-event.remove' }, clock);
  });
}

/** An event whose time has run out meanwhile returns to the history only. */
export function restoreEvent(
  action: ModeratorAction & { reason: string },
  { database, clock }: ServerContext,
): Promise<void> {
  return withEventLock(database, async (transaction) => {
    const event = await getEvent(transaction, action.targetId);
    if (event.status !== 'removed') {
      throw new ProblemError(409, 'already-decided', `Road event ${event.id} is not removed`);
    }
    await saveEvent(transaction, { ...event, status: 'active', removalReason: null }, clock);
    await requestApprovalIfRequired(transaction, event, clock);
    await recordAuditEntry(transaction, { ...action, action: 'road-event.restore' }, clock);
  });
}

export async function saveFixedCamera(
  action: ModeratorAction,
  camera: FixedCamera,
  { database, clock }: ServerContext,
): Promise<void> {
  const { note, ...details } = camera;
  const values = {
    ...(await locateEvent(database, camera)),
    type: camera.type,
    heading: camera.heading ?? null,
    speedLimit: camera.speedLimit ?? null,
    note: note || null,
    validTo: null,
    isFixed: true,
    isReviewed: true,
    isEdited: true,
  };
  await withEventLock(database, async (transaction) => {
    const event = await findEvent(transaction, action.targetId);
    if (event && !event.isFixed) {
      throw new ProblemError(
        409,
        'not-fixed-camera',
        `Road event ${event.id} is not a fixed camera`,
      );
    }
    const createdAt = formatTimestamp(clock.getTimeMs());
    await saveEvent(
      transaction,
      createEventRow({ id: action.targetId, createdAt, ...event, ...values }),
      clock,
    );
    await recordAuditEntry(
      transaction,
      { ...action, action: event ? 'fixed-camera.update' : 'fixed-camera.create', details },
      clock,
    );
  });
}
