import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../server-module';
import type { SqlExecutor } from '../database';

export interface Job<TPayload = unknown> {
  /** Stored with each queued job, so it never changes. */
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  /** Lower values run first. The default is 0. */
  priority?: number;
  /** The default is 25, with exponential backoff. */
  maxAttemptCount?: number;
  /** A crontab schedule in UTC. One instance runs each occurrence. */
  cronSchedule?: string;
  /** Runs at least once per queued job, so it must be idempotent. */
  runJob(payload: TPayload, context: ServerContext): Promise<void>;
}

export function defineJob<TPayload>(job: Job<TPayload>): Job<TPayload> {
  return job;
}

export function defineCronJob(
  name: string,
  cronSchedule: string,
  runJob: (context: ServerContext) => Promise<void>,
): Job {
  return defineJob({
    name,
    cronSchedule,
    payloadSchema: z.unknown(),
    maxAttemptCount: 3,
    runJob: (_, context) => runJob(context),
  });
}

interface EnqueueOptions {
  /** An ISO 8601 instant. The default is immediately. */
  runAt?: string;
  /** Replaces the pending job that has the same key. */
  jobKey?: string;
}

/** Inside a transaction, the job exists if and only if that transaction commits. */
export async function enqueueJob<TPayload>(
  executor: SqlExecutor,
  job: Job<TPayload>,
  payload: NoInfer<TPayload>,
  { runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}::timestamptz,
      job_key => ${jobKey ?? null},
      priority => ${job.priority ?? null},
      max_attempts => ${job.maxAttemptCount ?? null}
    )`);
}

/** A job that is already running is not interrupted. */
export async function cancelJob(executor: SqlExecutor, jobKey: string): Promise<void> {
  await executor.execute(sql`SELECT FROM graphile_worker.remove_job(${jobKey})`);
}
