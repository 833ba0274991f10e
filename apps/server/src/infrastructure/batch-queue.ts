import { isTransientDatabaseError } from './database/database-errors';
import { ProblemError } from './http/problems';

interface BatchQueueOptions<TInput, TResult> {
  maxBatchSize: number;
  /** Further inputs are rejected with a 503 problem. */
  maxQueuedCount: number;
  /** Resolves to one result for each of `inputs`. If it rejects, it must have stored nothing. */
  runBatch: (inputs: TInput[]) => Promise<PromiseSettledResult<TResult>[]>;
}

interface QueueEntry<TInput, TResult> {
  input: TInput;
  resolve: (result: TResult) => void;
  reject: (error: unknown) => void;
}

/**
 * Group commit: runs one batch at a time, of the inputs that arrived during the previous one. An input
 * never waits for a batch to fill, and throughput grows with the load instead of falling with latency.
 */
export function createBatchQueue<TInput, TResult>({
  maxBatchSize,
  maxQueuedCount,
  runBatch,
}: BatchQueueOptions<TInput, TResult>): (input: TInput) => Promise<TResult> {
  const queuedEntries: QueueEntry<TInput, TResult>[] = [];
  let isRunning = false;

  async function settleEntries(entries: QueueEntry<TInput, TResult>[]): Promise<void> {
    try {
      const results = await runBatch(entries.map(({ input }) => input));
      for (const [index, result] of results.entries()) {
        if (result.status === 'fulfilled') entries[index]?.resolve(result.value);
        else entries[index]?.reject(result.reason);
      }
    } catch (error) {
      if (entries.length === 1 || isTransientDatabaseError(error)) {
        for (const { reject } of entries) reject(error);
        return;
      }
      // Bisection finds the input that caused the error, so that it fails no other.
      const middleIndex = Math.floor(entries.length / 2);
      await settleEntries(entries.slice(0, middleIndex));
      await settleEntries(entries.slice(middleIndex));
    }
  }

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (queuedEntries.length > 0) await settleEntries(queuedEntries.splice(0, maxBatchSize));
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      if (queuedEntries.length >= maxQueuedCount) {
        const detail = `${maxQueuedCount} writes are already queued`;
        throw new ProblemError(503, 'server-busy', detail, { retryAfterSeconds: 10 });
      }
      queuedEntries.push({ input, resolve, reject });
      if (!isRunning) void drainQueue();
    });
}
