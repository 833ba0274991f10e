import { once } from 'node:events';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createJsonStream } from './json-stream';

it('writes an async iterable as JSON.stringify writes an array', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), fc.jsonValue(), async (items, value) => {
      const stream = createJsonStream({ items: Readable.from(items.map((item) => [item])), value });

      expect(await text(stream)).toBe(
        JSON.stringify({ items: items.map((item) => [item]), value }),
      );
    }),
  );
});

it('reads no further large item until the client has received the previous one', async () => {
  let readItemCount = 0;
  async function* generateItems() {
    while (readItemCount < 100) {
      readItemCount += 1;
      yield 'x'.repeat(1024 * 1024);
    }
  }
  const stream = createJsonStream({ items: generateItems() });

  await once(stream, 'readable');
  await setImmediate();

  expect(readItemCount).toBeLessThanOrEqual(1);
});
