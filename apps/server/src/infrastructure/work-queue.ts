import { performance } from 'node:perf_hooks';
import { setTimeout as waitForDuration } from 'node:timers/promises';
import { SECOND_MS } from '@guide/core/time';
import PQueue from 'p-queue';
import { ProblemError } from './http/problems';

/** Below the API client's timeout, so that the client receives the problem. */
const DEFAULT_MAX_WAIT_MS = 20 * SECOND_MS;
const MAX_PAUSE_MS = 2 * SECOND_MS;
const UTILIZATION_SAMPLE_MS = 10;
const MAX_IDLE_UTILIZATION = 0.15;

interface WorkQueueOptions {
  concurrency: number;
  /** Returns how long the slot of a finished task stays unused, unless the event loop is idle. */
  getPauseMs?: (taskDurationMs: number) => number;
  maxWaitMs?: number;
}

/**
 * Runs `task` when a slot is free, or rejects with a 503 problem after `maxWaitMs`. The tasks of one
 * `clientKey` queue one at a time, so clients alternate and none holds two slots.
 */
type WorkQueue = <TResult>(task: () => Promise<TResult>, clientKey?: string) => Promise<TResult>;

async function pauseWhileBusy(pauseMs: number): Promise<void> {
  const endMs = performance.now() + Math.min(pauseMs, MAX_PAUSE_MS);
  const startUtilization = performance.eventLoopUtilization();
  while (performance.now() < endMs) {
    await waitForDuration(Math.min(pauseMs, UTILIZATION_SAMPLE_MS));
    const { utilization } = performance.eventLoopUtilization(startUtilization);
    if (utilization <= MAX_IDLE_UTILIZATION) return;
  }
}

/** Bounds the memory, threads or event loop time that one kind of expensive request can take. */
export function createWorkQueue({
  concurrency,
  getPauseMs,
  maxWaitMs = DEFAULT_MAX_WAIT_MS,
}: WorkQueueOptions): WorkQueue {
  const sharedQueue = new PQueue({ concurrency });
  const queuesByClientKey = new Map<string, PQueue>();

  function getClientQueue(clientKey: string): PQueue {
    let queue = queuesByClientKey.get(clientKey);
    if (!queue) {
      queue = new PQueue({ concurrency: 1 }).once('idle', () =>
        queuesByClientKey.delete(clientKey),
      );
      queuesByClientKey.set(clientKey, queue);
    }
    return queue;
  }

  function createBusyError(): ProblemError {
    const detail = `The request was queued for ${maxWaitMs} ms`;
    return new ProblemError(503, 'server-busy', detail, { retryAfterSeconds: 10 });
  }

  /**
   * Resolves to the function that frees the slot. p-queue retains finished entries while others wait,
   * so an entry must not refer to a task, which can hold a request body.
   */
  function acquireSlot(clientKey: string | undefined): Promise<() => void> {
    return new Promise((resolve, reject) => {
      const abortController = new AbortController();
      const { signal } = abortController;
      const timer = setTimeout(() => abortController.abort(createBusyError()), maxWaitMs);

      function holdSlot(): Promise<void> {
        clearTimeout(timer);
        return new Promise((releaseSlot) => resolve(releaseSlot));
      }

      const enqueueEntry = () => sharedQueue.add(holdSlot, { signal });
      if (clientKey === undefined) enqueueEntry().catch(reject);
      else getClientQueue(clientKey).add(enqueueEntry, { signal }).catch(reject);
    });
  }

  return async (task, clientKey) => {
    const releaseSlot = await acquireSlot(clientKey);
    const startMs = performance.now();
    try {
      return await task();
    } finally {
      void pauseWhileBusy(getPauseMs?.(performance.now() - startMs) ?? 0).then(releaseSlot);
    }
  };
}
