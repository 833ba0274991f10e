/** Alerts share the phone's JavaScript thread, and may wait 50 ms: one slice and its last step. */
const SLICE_DURATION_MS = 16;

/** Long work as a generator that yields its progress, from 0 to 1, every few milliseconds. */
export type Steps<TResult> = Generator<number, TResult, void>;
export type ProgressListener = (progress: number) => void;

/** Maps the progress of `steps` to the range from `start` to `end` of a larger piece of work. */
export function* scaleProgress<TResult>(
  steps: Steps<TResult>,
  start: number,
  end: number,
): Steps<TResult> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

/** Blocks the thread until `steps` has finished. */
export function runSteps<TResult>(steps: Steps<TResult>): TResult {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** On Android, it does not resolve while the app is in the background. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Lets the event loop run after each slice of time. Android suspends timers in the background, so
 * the work pauses there: never await it within a transaction, or on the way to an alert.
 */
export async function runStepsInSlices<TResult>(
  steps: Steps<TResult>,
  onProgress?: ProgressListener,
): Promise<TResult> {
  let sliceStartMs = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    onProgress?.(step.value);
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
}

/** Calls `processChunk` for each consecutive range below `length`, and once if `length` is 0. */
export function* processChunks(
  length: number,
  chunkLength: number,
  processChunk: (start: number, end: number) => void,
): Steps<void> {
  let start = 0;
  do {
    const end = Math.min(start + chunkLength, length);
    processChunk(start, end);
    yield end === length ? 1 : end / length;
    start = end;
  } while (start < length);
}

/** Like `Array.map`, with an equal share of the progress for each item. */
export function* mapInSteps<TItem, TResult>(
  items: readonly TItem[],
  mapItem: (item: TItem) => Steps<TResult>,
): Steps<TResult[]> {
  const results: TResult[] = [];
  for (const [index, item] of items.entries()) {
    results.push(
      yield* scaleProgress(mapItem(item), index / items.length, (index + 1) / items.length),
    );
  }
  return results;
}
