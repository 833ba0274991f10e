import { submissionRoutes } from '@guide/core/contracts/submissions';
import { and, eq } from 'drizzle-orm';
import { createNotFoundError, ProblemError, type Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { listOwnSubmissions, withdrawSubmissions } from './submissions';
import { submissions } from './tables';

export function registerSubmissionRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(submissionRoutes.listSubmissions, async ({ caller }) => ({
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
