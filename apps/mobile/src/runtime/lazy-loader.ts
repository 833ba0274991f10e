/** Returns a function that calls `loadValue` once and shares its result. A failed load is retried. */
export function createLazyLoader<TValue>(loadValue: () => Promise<TValue>): () => Promise<TValue> {
  let pendingValue: Promise<TValue> | null = null;
  return () => {
    pendingValue ??= loadValue().catch((error: unknown) => {
      pendingValue = null;
      throw error;
    });
    return pendingValue;
  };
}
