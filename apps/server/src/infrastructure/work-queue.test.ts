import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createWorkQueue } from './work-queue';

test('clients alternate, and a failed task frees its slot', async () => {
  const enqueueTask = createWorkQueue({ concurrency: 1, getPauseMs: () => 1 });
  const startedKeys: string[] = [];

  const results = await Promise.allSettled(
    ['a', 'a', 'a', 'b', 'b'].map((clientKey) =>
      enqueueTask(async () => {
        startedKeys.push(clientKey);
        if (clientKey === 'a') throw new Error('Task failed');
      }, clientKey),
    ),
  );

  expect(startedKeys).toEqual(['a', 'b', 'a', 'b', 'a']);
  expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(3);
});

test('maxWaitMs rejects a waiting task without running it, and does not affect a running one', async () => {
  const enqueueTask = createWorkQueue({ concurrency: 1, maxWaitMs: 5 });
  let finishTask: (result: string) => void = () => {};
  const runningTask = enqueueTask(() => new Promise((resolve) => (finishTask = resolve)), 'a');
  const waitingTask = vi.fn(async () => {});

  for (const clientKey of ['a', 'b', undefined]) {
    await expect(enqueueTask(waitingTask, clientKey)).rejects.toMatchObject({
      status: 503,
      code: 'server-busy',
    });
  }
  finishTask('result');

  expect(await runningTask).toBe('result');
  await setImmediate();
  expect(waitingTask).not.toHaveBeenCalled();
});
