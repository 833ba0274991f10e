import { formatTimestamp, HOUR_MS } from '@guide/core/time';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../test';
import { runDueJobs } from '../../test/run-due-jobs';
import { cancelJob, defineJob, enqueueJob } from './job-queue';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());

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
  return { job, runJobs };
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
  'a scheduled job waits, and its key replaces or cancels it, from %s',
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
