/** Returns a function that calls `load` once and shares its result. A failed load is retried. */
export function createLazyLoader<TValue>(load: () => Promise<TValue>): () => Promise<TValue> {
  let pendingValue: Promise<TValue> | null = null;
  return () => {
    pendingValue ??= load().catch((error: unknown) => {
      pendingValue = null;
      throw error;
    });
    return pendingValue;
  };
}
