import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@guide/core/time';
import type { FastifyInstance } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../../server-module';
import type { Job } from './job-queue';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = SECOND_MS;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function listJobs({ modules }: ServerContext): Job[] {
  return modules.flatMap((module) => module.jobs ?? []);
}

function createTask(job: Job, context: ServerContext): Task {
  return async (payload) => {
    try {
      await job.runJob(job.payloadSchema.parse(payload), context);
    } catch (err) {
      context.logger.error({ err, job: job.name }, 'Job failed');
      // The queue logs and stores the message, and the original one may contain personal data.
      throw new Error(`Job ${job.name} failed`, { cause: err });
    }
  };
}

export function createRunnerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.database.$client,
    noHandleSignals: true,
    // Only batched results are awaited. An unbatched one that fails to be stored ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      listJobs(context).map((job) => [job.name, createTask(job, context)]),
    ),
  };
}

function startRunner(context: ServerContext): Promise<Runner> {
  const cronItems = listJobs(context).flatMap(({ name, cronSchedule, maxAttemptCount }) =>
    cronSchedule
      ? { task: name, match: cronSchedule, options: { maxAttempts: maxAttemptCount } }
      : [],
  );
  return run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** A runner stops itself when it cannot store a job's result, so it is restarted until `signal` aborts. */
async function superviseRunner(context: ServerContext, signal: AbortSignal): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) await runner.stop();
    } catch (err) {
      context.logger.error({ err }, 'Job runner failed');
    }
    await Promise.allSettled([setTimeout(RESTART_DELAY_MS, undefined, { signal })]);
  }
}

/** Runs the modules' jobs for as long as `app` is open. */
export function registerJobWorker(app: FastifyInstance, context: ServerContext): void {
  const abortController = new AbortController();
  let supervision: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    supervision = superviseRunner(context, abortController.signal);
  });
  app.addHook('onClose', async () => {
    abortController.abort();
    await supervision;
  });
}
