import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { sql } from 'drizzle-orm';
import { fastify } from 'fastify';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../../test';
import { runDueJobs } from '../../../test/run-due-jobs';
import { createLogger } from '../logger';
import { cancelJob, defineJob, enqueueJob } from './job-queue';
import { registerJobWorker } from './job-worker';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterAll(() => server.stopServer());

function createRecordingJob({ failureCount = 0 } = {}) {
  const attemptedValues: string[] = [];
  const job = defineJob({
    name: 'record-value',
    payloadSchema: z.object({ value: z.string() }),
    async runJob({ value }) {
      if (attemptedValues.push(value) <= failureCount) throw new Error('Simulated failure');
    },
  });
  async function runJobs(): Promise<string[]> {
    await runDueJobs({ ...server.context, modules: [{ jobs: [job] }] });
    return attemptedValues;
  }
  return { job, runJobs, attemptedValues };
}

test('a job runs only if its transaction commits', async () => {
  const { job, runJobs } = createRecordingJob();
  await server.database.transaction((transaction) =>
    enqueueJob(transaction, job, { value: 'committed' }),
  );
  const rolledBack = server.database.transaction(async (transaction) => {
    await enqueueJob(transaction, job, { value: 'rolled back' });
    transaction.rollback();
  });

  await expect(rolledBack).rejects.toThrow('Rollback');
  expect(await runJobs()).toEqual(['committed']);
});

test.each(['2001-01-01T00:00:00Z', '2101-01-01T00:00:00Z'])(
  'a scheduled job is pending until runAt, and its jobKey replaces or cancels it, from %s',
  async (startTime) => {
    const { job, runJobs } = createRecordingJob();
    server.clock.setTime(startTime);
    const runAt = formatTimestamp(server.clock.getTimeMs() + HOUR_MS);
    await enqueueJob(server.database, job, { value: 'replaced' }, { runAt, jobKey: 'first' });
    await enqueueJob(server.database, job, { value: 'replacement' }, { runAt, jobKey: 'first' });
    await enqueueJob(server.database, job, { value: 'cancelled' }, { runAt, jobKey: 'second' });
    await cancelJob(server.database, 'second');

    expect(await runJobs()).toEqual([]);
    server.clock.advanceTime(HOUR_MS);
    expect(await runJobs()).toEqual(['replacement']);
  },
);

test('a failed job is retried until it succeeds', async () => {
  const { job, runJobs } = createRecordingJob({ failureCount: 1 });
  await enqueueJob(server.database, job, { value: 'retried' });

  expect(await runJobs()).toHaveLength(1);
  expect(await runJobs()).toHaveLength(2);
  expect(await runJobs()).toHaveLength(2);
});

test('the worker recovers from an outage that begins during a job', async () => {
  const { database } = server;
  const job = defineJob({
    name: 'start-outage',
    payloadSchema: z.unknown(),
    async runJob() {
      await database.execute(sql`ALTER SCHEMA graphile_worker RENAME TO unavailable`);
    },
  });
  const { job: laterJob, attemptedValues } = createRecordingJob();
  let log = '';
  const logger = createLogger('warn', { write: (line) => (log += line) });
  const app = fastify();
  registerJobWorker(app, { ...server.context, logger, modules: [{ jobs: [job, laterJob] }] });
  onTestFinished(() => app.close());
  await enqueueJob(database, job, {});
  await app.ready();

  await expect.poll(() => log, { timeout: 20_000 }).toContain('Runner stopping');
  await database.execute(sql`ALTER SCHEMA unavailable RENAME TO graphile_worker`);
  await enqueueJob(database, laterJob, { value: 'later' });

  await expect.poll(() => attemptedValues, { timeout: 20_000 }).toEqual(['later']);
});
