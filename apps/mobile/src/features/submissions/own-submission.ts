import type { ProblemCode } from '@guide/core/api';
import type { RouteResponse } from '@guide/core/api';
import { SUBMISSION_VERSIONS, type submissionRoutes } from '@guide/core/contracts/submissions';
import type { Submission } from '@guide/core/submissions';
import type { SubmissionQueueState } from './service/queued-submission';

/** A submission as its author sees it, whether or not the server has it. */
export interface OwnSubmission extends Omit<Submission, 'status'> {
  /** `queued` is in the outbox. `uploadRejected` failed the server's checks and reached no moderator. */
  status: Submission['status'] | 'queued' | 'uploadRejected';
  /** The problem code of an `uploadRejected` submission. */
  rejectionCode?: ProblemCode | null;
}

/** Returns whether the author can still correct or withdraw the submission. */
export function isUnpublished({ status, content }: OwnSubmission): boolean {
  return status !== 'approved' && status !== 'removed' && !('roadEventId' in content);
}

type SubmissionList = RouteResponse<typeof submissionRoutes.listSubmissions>;

/** Returns false for a published submission, even if `supersededIds` contains its id. */
function isSuperseded(submission: OwnSubmission, supersededIds: readonly string[]): boolean {
  return supersededIds.includes(submission.id) && isUnpublished(submission);
}

/** Returns the server's list after it has withdrawn `supersededIds` and stored `newSubmission`. */
export function applySubmissionChange(
  list: SubmissionList,
  supersededIds: readonly string[],
  newSubmission?: Submission,
): SubmissionList {
  const versions = { ...list.versions };
  const submissions = newSubmission ? [newSubmission] : [];
  if (newSubmission) versions[newSubmission.id] = SUBMISSION_VERSIONS.created;
  for (const submission of list.submissions) {
    if (isSuperseded(submission, supersededIds))
      versions[submission.id] = SUBMISSION_VERSIONS.withdrawn;
    else if (submission.id !== newSubmission?.id) submissions.push(submission);
  }
  return { submissions, versions };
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
