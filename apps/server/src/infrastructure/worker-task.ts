import path from 'node:path';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { MINUTE_MS } from '@guide/core/time';

/** `.js` in the bundle, where scripts/build.ts puts each worker's entry beside the server's. */
const MODULE_EXTENSION = path.extname(import.meta.url);
/** A task that exceeds it fails, and the server keeps running. */
const MAX_HEAP_MEGABYTES = 1024;
const DEFAULT_TIMEOUT_MS = 30 * MINUTE_MS;

/** The input and the result are copied by the structured clone algorithm. */
type WorkerTask = (input: never) => Promise<unknown>;

function startWorker(entryUrl: URL, input: unknown): Worker {
  const moduleUrl = entryUrl.href + MODULE_EXTENSION;
  const options = {
    workerData: input,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  };
  if (MODULE_EXTENSION === '.js') return new Worker(new URL(moduleUrl), options);
  // A thread does not inherit the loader that runs TypeScript sources.
  const script = `import('tsx/esm/api').then(({ register }) => {
    register();
    return import(${JSON.stringify(moduleUrl)});
  })`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}

/**
 * Runs a task in a new thread, which ends with it and so frees its memory. `entryUrl` is that of a
 * `NAME.worker.ts` module that calls `serveWorkerTask`, without the extension. An error loses its
 * class on the way, so a task returns the failures that its caller handles.
 */
export async function runWorkerTask<TTask extends WorkerTask>(
  entryUrl: URL,
  input: Parameters<TTask>[0],
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<Awaited<ReturnType<TTask>>> {
  const worker = startWorker(entryUrl, input);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Awaited<ReturnType<TTask>>>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`Worker ${entryUrl.href} exceeded timeoutMs ${timeoutMs}`)),
        timeoutMs,
      );
      worker.once('message', resolve);
      worker.on('error', reject);
      worker.once('exit', (exitCode) =>
        reject(new Error(`Worker ${entryUrl.href} exited with code ${exitCode} and no result`)),
      );
    });
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}

/** The body of a `NAME.worker.ts` module. NAME must be unique in the server. */
export async function serveWorkerTask(task: WorkerTask): Promise<void> {
  parentPort?.postMessage(await task(workerData as never));
}
