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
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }
}
