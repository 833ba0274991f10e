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
export type WorkQueue = <TResult>(
  task: () => Promise<TResult>,
  clientKey?: string,
) => Promise<TResult>;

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

  return (task, clientKey) =>
    new Promise((resolve, reject) => {
      const abortController = new AbortController();
      const { signal } = abortController;
      const timer = setTimeout(() => abortController.abort(createBusyError()), maxWaitMs);

      async function runTask(): Promise<void> {
        clearTimeout(timer);
        const startMs = performance.now();
        await task().then(resolve, reject);
        if (getPauseMs) await pauseWhileBusy(getPauseMs(performance.now() - startMs));
      }

      const enqueueTask = () => sharedQueue.add(runTask, { signal });
      if (clientKey === undefined) enqueueTask().catch(reject);
      else getClientQueue(clientKey).add(enqueueTask, { signal }).catch(reject);
    });
}
