import { submissionRoutes } from '@guide/core/contracts/submissions';
import type { SubmissionContent } from '@guide/core/submissions';
import { HOUR_MS, type Clock } from '@guide/core/time';
import type { Transaction } from '../../infrastructure/database';
import { ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { findPlace } from '../places';
import { createSubmission, type NewSubmission } from '../submissions';
import { checkContent } from './check-content';

export function submitContent(transaction: Transaction, submission: NewSubmission, clock: Clock) {
  const { id, authorId } = submission;
  async function checkNewContent(content: SubmissionContent) {
    // An approval creates a place with the id of the submission.
    if (await findPlace(transaction, id.toLowerCase()))
      throw new ProblemError(409, 'id-in-use', `Submission id ${id} is the id of a place`);
    return checkContent(transaction, { authorId, content }, clock);
  }
  return createSubmission(transaction, submission, checkNewContent, clock);
}

export function registerSubmitRoute(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(
    submissionRoutes.createSubmission,
    ({ body, caller }) =>
      database.transaction(async (transaction) => ({
        submission: await submitContent(transaction, { ...body, authorId: caller.id }, clock),
      })),
    { rateLimit: { maxCount: 100, windowMs: HOUR_MS } },
  );
}
