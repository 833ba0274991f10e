import { PENDING_IMPORT_STATUSES } from '@guide/core/contracts/imports';
import { DAY_MS, formatTimestamp, SECOND_MS } from '@guide/core/time';
import { and, lt, not } from 'drizzle-orm';
import { isAnyOf, runUnlessLocked } from '../../infrastructure/database';
import { defineCronJob, enqueueJob, type Job } from '../../infrastructure/jobs';
import { runWorkerTask } from '../../infrastructure/worker-task';
import type { ServerContext } from '../../server-module';
import { IMPORT_LOCK_NAME } from './import-file';
import { updateImportJob, type runImportJob } from './run-import-job';
import { importJobs } from './tables';

const WORKER_URL = new URL('./import.worker', import.meta.url);
const MAX_ATTEMPT_COUNT = 3;
const LOCK_RETRY_DELAY_MS = 2 * SECOND_MS;
const RETENTION_MS = DAY_MS;
const IS_PENDING = isAnyOf(importJobs.status, PENDING_IMPORT_STATUSES);

async function runPendingImports({ database, settings, clock }: ServerContext): Promise<void> {
  const jobs = await database
    .select({ id: importJobs.id, attemptCount: importJobs.attemptCount })
    .from(importJobs)
    .where(IS_PENDING)
    .orderBy(importJobs.queuedAt);
  for (const { id, attemptCount } of jobs) {
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      const message = `Import ${id} failed ${attemptCount} times. The server's log has the cause.`;
      const failure = { message, problem: { code: 'server-error' as const } };
      await updateImportJob(database, id, { status: 'failed', failure, fileBytes: null });
      continue;
    }
    await updateImportJob(database, id, { attemptCount: attemptCount + 1 });
    const timestamp = formatTimestamp(clock.getTimeMs());
    await runWorkerTask<typeof runImportJob>(WORKER_URL, {
      databaseUrl: settings.databaseUrl,
      id,
      timestamp,
    });
  }
}

/** Each upload and confirmation enqueues it. The schedule resumes the import of a crashed instance. */
export const runImportsJob: Job = defineCronJob('run-imports', '* * * * *', async (context) => {
  const { database, clock } = context;
  const isOld = lt(importJobs.queuedAt, formatTimestamp(clock.getTimeMs() - RETENTION_MS));
  await database.delete(importJobs).where(and(isOld, not(IS_PENDING)));
  if ((await database.$count(importJobs, IS_PENDING)) === 0) return;
  if (await runUnlessLocked(database, IMPORT_LOCK_NAME, () => runPendingImports(context))) return;
  const runAt = formatTimestamp(clock.getTimeMs() + LOCK_RETRY_DELAY_MS);
  await enqueueJob(database, runImportsJob, {}, { runAt, jobKey: runImportsJob.name });
});
