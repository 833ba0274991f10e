import { formatTimestamp } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';
import { createRunnerOptions } from '../src/infrastructure/jobs/job-worker';
import type { ServerContext } from '../src/server-module';

/**
 * Runs the real worker until no job is due by the injected clock. Failed jobs are retried once per
 * call. The queue compares `run_at` with PostgreSQL's clock, so jobs are rescheduled around the run.
 */
export async function runDueJobs(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const rescheduleJob = (id: string, runAt: string) =>
    database.execute(
      sql`SELECT FROM graphile_worker.reschedule_jobs(ARRAY[${id}::bigint], run_at => ${runAt})`,
    );

  const { rows: jobs } = await database.execute<{ id: string; runAt: string; isDue: boolean }>(sql`
    SELECT id, run_at AS "runAt", attempts > 0 OR run_at <= ${formatTimestamp(clock.getTimeMs())} AS "isDue"
    FROM graphile_worker.jobs WHERE run_at <> updated_at ORDER BY run_at`);
  for (const job of jobs) await rescheduleJob(job.id, job.isDue ? 'now' : 'infinity');
  await runOnce(createRunnerOptions(context));
  for (const job of jobs) if (!job.isDue) await rescheduleJob(job.id, job.runAt);
}
