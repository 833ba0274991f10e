import type { FastifyInstance } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { ServerContext } from '../server-module';
import type { Job } from './job-queue';

const JOB_CONCURRENCY = 4;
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
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      listJobs(context).map((job) => [job.name, createTask(job, context)]),
    ),
  };
}

/** Runs the modules' jobs for as long as `app` is open. */
export function registerJobWorker(app: FastifyInstance, context: ServerContext): void {
  const cronItems = listJobs(context).flatMap(({ name, cronSchedule, maxAttemptCount }) =>
    cronSchedule
      ? { task: name, match: cronSchedule, options: { maxAttempts: maxAttemptCount } }
      : [],
  );
  let runner: Runner | undefined;
  app.addHook('onReady', async () => {
    runner = await run({
      ...createRunnerOptions(context),
      concurrency: JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(cronItems),
    });
  });
  app.addHook('onClose', async () => runner?.stop());
}
