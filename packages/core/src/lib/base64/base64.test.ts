import { expect, test } from 'vitest';
import { runSteps } from '../async';
import { decodeBase64, encodeBase64 } from './base64';

test.each([0, 1, 2, 9216, 12_288, 12_289, 40_001])('converts %i bytes as Node does', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => (index * index) % 257);
  const text = Buffer.from(bytes).toString('base64');

  expect(runSteps(encodeBase64(bytes))).toBe(text);
  expect(runSteps(decodeBase64(text))).toEqual(bytes);
});
