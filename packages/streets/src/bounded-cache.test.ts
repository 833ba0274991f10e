import { expect, it } from 'vitest';
import { createBoundedCache } from './bounded-cache';

it('keeps an entry that stays in use and drops one that does not', () => {
  const cache = createBoundedCache<string, string | null>(3);
  cache.getOrCreate('used', () => null);
  cache.getOrCreate('unused', () => 'original');
  for (let index = 0; index < 10; index++) {
    cache.getOrCreate(`filler-${index}`, () => 'filler');
    expect(cache.getOrCreate('used', () => 'recreated')).toBeNull();
  }
  expect(cache.getOrCreate('unused', () => 'recreated')).toBe('recreated');
});
