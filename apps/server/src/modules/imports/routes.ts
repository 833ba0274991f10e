import { importRoutes, type ImportJob } from '@guide/core/contracts/imports';
import { formatTimestamp } from '@guide/core/time';
import { and, eq } from 'drizzle-orm';
import { recordAuditEntry } from '../../infrastructure/audit';
import type { SqlExecutor } from '../../infrastructure/database';
import { createNotFoundError, type Router } from '../../infrastructure/http';
import { enqueueJob } from '../../infrastructure/jobs';
import type { ServerContext } from '../../server-module';
import { runImportsJob } from './import-queue';
import { importJobs } from './tables';

async function getImportJob(executor: SqlExecutor, id: string): Promise<ImportJob> {
  const { options, status, progressPercent, result, failure } = importJobs;
  const [row] = await executor
    .select({ options, status, progressPercent, result, failure })
    .from(importJobs)
    .where(eq(importJobs.id, id));
  if (!row) throw createNotFoundError('Import', id);
  return {
    sourceName: row.options.sourceName,
    status: row.status,
    progressPercent: row.progressPercent,
    result: row.result ?? undefined,
    failure: row.failure ?? undefined,
  };
}

function enqueueImports(executor: SqlExecutor): Promise<void> {
  return enqueueJob(executor, runImportsJob, {}, { jobKey: runImportsJob.name });
}

export function registerImportRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(importRoutes.getImport, ({ params }) => getImportJob(database, params.id));

  router.registerRoute(importRoutes.uploadImport, ({ params: { id }, body }) =>
    database.transaction(async (transaction) => {
      const { fileBase64, ...options } = body;
      const fileBytes = Buffer.from(fileBase64, 'base64');
      const queuedAt = formatTimestamp(clock.getTimeMs());
      await transaction
        .insert(importJobs)
        .values({ id, options, fileBytes, queuedAt })
        .onConflictDoNothing();
      await enqueueImports(transaction);
      return getImportJob(transaction, id);
    }),
  );

  router.registerRoute(importRoutes.confirmImport, ({ params: { id }, body, caller }) =>
    database.transaction(async (transaction) => {
      const queuedAt = formatTimestamp(clock.getTimeMs());
      const [job] = await transaction
        .update(importJobs)
        .set({
          status: 'importing',
          isForced: body.force,
          matchDecisions: body.matchDecisions,
          attemptCount: 0,
          progressPercent: 0,
          queuedAt,
        })
        .where(and(eq(importJobs.id, id), eq(importJobs.status, 'previewed')))
        .returning({ options: importJobs.options, result: importJobs.result });
      if (job) {
        const { sourceName, recordType } = job.options;
        const details = { recordType, ...job.result?.changes };
        await recordAuditEntry(
          transaction,
          { actorId: caller.id, action: 'import.apply', targetId: sourceName, details },
          clock,
        );
        await enqueueImports(transaction);
      }
      return getImportJob(transaction, id);
    }),
  );
}
