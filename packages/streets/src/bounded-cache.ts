interface BoundedCache<TKey, TValue> {
  getOrCreate(key: TKey, createValue: () => TValue): TValue;
}

/**
 * Keeps at least the `capacity` most recently used entries, and at most twice as many. Dropping a
 * whole generation at once makes a hit a single map lookup.
 */
export function createBoundedCache<TKey, TValue>(capacity: number): BoundedCache<TKey, TValue> {
  let currentGeneration = new Map<TKey, TValue>();
  let previousGeneration = new Map<TKey, TValue>();

  return {
    getOrCreate(key, createValue) {
      const cachedValue = currentGeneration.get(key);
      if (cachedValue !== undefined) return cachedValue;
      const value = previousGeneration.has(key) ? previousGeneration.get(key)! : createValue();
      if (currentGeneration.size >= capacity) {
        previousGeneration = currentGeneration;
        currentGeneration = new Map();
      }
      currentGeneration.set(key, value);
      return value;
    },
  };
}
