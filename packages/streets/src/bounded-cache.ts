interface BoundedCache<Key, Value> {
  getOrCreate(key: Key, createValue: () => Value): Value;
}

/**
 * Keeps at least the `capacity` most recently used entries, and at most twice as many. Dropping a
 * whole generation at once makes a hit a single map lookup.
 */
export function createBoundedCache<Key, Value>(capacity: number): BoundedCache<Key, Value> {
  let currentGeneration = new Map<Key, Value>();
  let previousGeneration = new Map<Key, Value>();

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
