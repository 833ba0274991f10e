import { z } from 'zod';
import { submissionContentSchema, submissionSchema } from '../domain/submissions';
import { idParamsSchema, itemVersionsSchema } from '../lib/schemas';
import { defineRoute } from './api';

/** A submission is immutable, so its author can give it only these item versions. */
export const SUBMISSION_VERSIONS = { created: 1, withdrawn: 2 };

export const submissionRoutes = {
  /**
   * A new revision, claim or tariff replaces the caller's unpublished one for that place.
   * Problem codes: `not-found`, `not-owner`, `already-owner`, `advertising-not-allowed`,
   * `already-ended`, `unknown-photo`, `unknown-card-program`, `submission-limit-reached`,
   * `already-decided`.
   */
  createSubmission: defineRoute({
    method: 'POST',
    path: '/submissions',
    summary:
      'Send a place, event, listing, revision, claim, promotion, tariff or report to moderation',
    access: 'member',
    body: z.object({
      id: z.uuid(),
      content: submissionContentSchema,
      /**
       * A submission of the caller that this one corrects. If it has been approved meanwhile, a
       * listing is stored as a revision, and a place, event or promotion is rejected.
       */
      replacesId: z.uuid().optional(),
    }),
    response: z.object({ submission: submissionSchema }),
  }),
  listSubmissions: defineRoute({
    method: 'GET',
    path: '/submissions',
    summary: 'List the submissions of the caller, newest first',
    access: 'member',
    response: z.object({ submissions: z.array(submissionSchema), versions: itemVersionsSchema }),
  }),
  /** Problem code: `already-decided`. */
  withdrawSubmission: defineRoute({
    method: 'DELETE',
    path: '/submissions/:id',
    summary: 'Withdraw a pending submission of the caller, or dismiss a rejected one',
    access: 'member',
    params: idParamsSchema,
  }),
};
