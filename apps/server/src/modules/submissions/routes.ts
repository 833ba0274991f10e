import { SUBMISSION_VERSIONS, submissionRoutes } from '@guide/core/contracts/submissions';
import type { ItemVersions } from '@guide/core/schemas';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { listOwnSubmissions, withdrawSubmissions } from './submissions';
import { submissions } from './tables';

/** The keys are in the order of arrival, in which a device sends lost submissions again. */
async function readSubmissionVersions(database: Database, authorId: string): Promise<ItemVersions> {
  const rows = await database
    .select({ id: submissions.id, isWithdrawn: submissions.isWithdrawn })
    .from(submissions)
    .where(eq(submissions.authorId, authorId))
    .orderBy(submissions.sequence);
  const { created, withdrawn } = SUBMISSION_VERSIONS;
  return Object.fromEntries(
    rows.map(({ id, isWithdrawn }) => [id, isWithdrawn ? withdrawn : created]),
  );
}

export function registerSubmissionRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(submissionRoutes.listSubmissions, async ({ caller }) => ({
    versions: await readSubmissionVersions(database, caller.id),
    submissions: await listOwnSubmissions(database, caller.id),
  }));

  router.registerRoute(
    submissionRoutes.withdrawSubmission,
    async ({ params: { id }, caller }) => {
      await withdrawSubmissions(database, caller.id, eq(submissions.id, id));
      const [row] = await database
        .select()
        .from(submissions)
        .where(and(eq(submissions.id, id), eq(submissions.authorId, caller.id)));
      if (!row) throw createNotFoundError('Submission', id);
      if (!row.isWithdrawn)
        throw new ProblemError(409, 'already-decided', `Submission ${id} is ${row.status}`);
    },
    { allowsSuspendedCaller: true },
  );
}
