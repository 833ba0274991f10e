import type { Submission } from '@guide/core/moderation';
import type { OutboxEntry } from '../../sync/outbox';
import type { QueuedSubmission } from './service/submission-service';

/** A submission as its author sees it, whether or not the server has it. */
export interface OwnSubmission extends Omit<Submission, 'status'> {
  /** `queued` waits for a connection. `refused` failed the server's checks and reached no moderator. */
  status: Submission['status'] | 'queued' | 'refused';
  /** The problem code of a `refused` submission. */
  rejectionCode?: string | null;
}

/** Returns whether the author can still correct or withdraw the submission. */
export function isUnpublished({ status, content }: OwnSubmission): boolean {
  return status !== 'approved' && status !== 'removed' && !('roadEventId' in content);
}

/** Lists the queued and the stored submissions, newest first, without those that a queued one replaces. */
export function mergeSubmissions(
  storedSubmissions: readonly Submission[],
  entries: readonly OutboxEntry<QueuedSubmission>[],
): OwnSubmission[] {
  const storedIds = new Set(storedSubmissions.map(({ id }) => id));
  const replacedIds = new Set(
    entries
      .filter(({ rejectionCode }) => rejectionCode === null)
      .map(({ payload }) => payload.replacesId),
  );
  const queuedSubmissions = entries
    .filter(({ id }) => !storedIds.has(id))
    .map(({ payload, rejectionCode }): OwnSubmission => ({
      ...payload,
      rejectionCode,
      status: rejectionCode === null ? 'queued' : 'refused',
    }))
    .reverse();
  return [...queuedSubmissions, ...storedSubmissions].filter(({ id }) => !replacedIds.has(id));
}
