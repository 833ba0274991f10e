export type SerialQueue = <TResult>(task: () => Promise<TResult>) => Promise<TResult>;

/** Returns a function that starts each task after all earlier ones have settled. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
