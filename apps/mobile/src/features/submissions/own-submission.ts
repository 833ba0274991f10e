import type { Submission } from '@guide/core/submissions';
import type { SubmissionQueueState } from './service/queued-submission';

/** A submission as its author sees it, whether or not the server has it. */
export interface OwnSubmission extends Omit<Submission, 'status'> {
  /** `queued` waits for a connection. `rejected` failed the server's checks and reached no moderator. */
  status: Submission['status'] | 'queued' | 'uploadRejected';
  /** The problem code of a `rejected` submission. */
  rejectionCode?: string | null;
}

/** Returns whether the author can still correct or withdraw the submission. */
export function isUnpublished({ status, content }: OwnSubmission): boolean {
  return status !== 'approved' && status !== 'removed' && !('roadEventId' in content);
}

/** A write that the server has applied to the member's submissions. */
export interface SubmissionChange {
  storedSubmission?: Submission;
  supersededIds: readonly string[];
}

/** Returns false for a published submission, even if `supersededIds` contains its id. */
function isSuperseded(submission: OwnSubmission, supersededIds: readonly string[]): boolean {
  return supersededIds.includes(submission.id) && isUnpublished(submission);
}

/** Returns the list that the server has after `change`. */
export function applySubmissionChange(
  submissions: readonly Submission[],
  { storedSubmission, supersededIds }: SubmissionChange,
): Submission[] {
  const otherSubmissions = submissions.filter(
    (submission) =>
      submission.id !== storedSubmission?.id && !isSuperseded(submission, supersededIds),
  );
  return storedSubmission ? [storedSubmission, ...otherSubmissions] : otherSubmissions;
}

/** Lists the queued and the stored submissions, newest first, without the superseded ones. */
export function mergeSubmissions(
  storedSubmissions: readonly Submission[],
  { entries, supersededIds }: SubmissionQueueState,
): OwnSubmission[] {
  const storedIds = new Set(storedSubmissions.map(({ id }) => id));
  const queuedSubmissions = entries
    .filter(({ id }) => !storedIds.has(id))
    .map(({ payload, rejectionCode }): OwnSubmission => ({
      ...payload,
      rejectionCode,
      status: rejectionCode === null ? 'queued' : 'uploadRejected',
    }))
    .reverse();
  return [...queuedSubmissions, ...storedSubmissions].filter(
    (submission) => !isSuperseded(submission, supersededIds),
  );
}
