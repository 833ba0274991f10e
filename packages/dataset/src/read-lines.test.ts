import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { readLines } from './read-lines';

it('keeps U+2028, U+2029 and characters that span chunks within their line', async () => {
  const chunks = [...Buffer.from('Fő\u2028utca\u2029\r\nŰr')].map((byte) => Buffer.of(byte));
  const lines = await Readable.from(readLines(Readable.from(chunks))).toArray();
  expect(lines).toEqual(['Fő\u2028utca\u2029', 'Űr']);
});

it('throws the error of its input', async () => {
  const input: Readable = new Readable({ read: () => input.destroy(new Error('EIO')) });
  await expect(Readable.from(readLines(input)).toArray()).rejects.toThrow('EIO');
});
