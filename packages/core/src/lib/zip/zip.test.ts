import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import PizZip from 'pizzip';
import { expect, test } from 'vitest';
import { runSteps } from '../async';
import { createZip } from './create-zip';
import { extractZip } from './extract-zip';

const OPTIONS = { pathPattern: /./, maxEntryCount: 2, maxExpandedBytes: 1_000_000 };

/** The content is random, and the more compressible the smaller `symbolCount` is. */
function createContent(length: number, symbolCount = 256): Uint8Array {
  const randomBytes = createHash('shake128', { outputLength: length }).digest();
  return new Uint8Array(randomBytes).map((byte) => byte % symbolCount);
}

test('content of any length is the same for this reader and for another one', () => {
  const length = fc.oneof(
    fc.nat(300_000),
    fc.tuple(fc.nat(16), fc.nat(2)).map(([count, offset]) => Math.abs(count * 16_384 + offset - 1)),
  );
  const content = fc.tuple(length, fc.constantFrom(1, 16, 256));
  fc.assert(
    fc.property(content, fc.constantFrom(0, 6), (contentArguments, level) => {
      const bytes = createContent(...contentArguments);
      const archive = runSteps(createZip([{ path: 'a', bytes }], level));
      const copies = [
        new PizZip(archive).file('a')!.asUint8Array(),
        runSteps(extractZip(archive, OPTIONS)).get('a')!,
        runSteps(extractZip(zipSync({ a: bytes }, { level }), OPTIONS)).get('a')!,
      ];
      expect(copies.map((copy) => Buffer.compare(copy, bytes))).toEqual([0, 0, 0]);
    }),
    { numRuns: 20 },
  );
});

/** Overwrites the field at `offset` in the first entry of the central directory. */
function corruptDirectory(archive: Uint8Array, offset: number, value: number): Uint8Array {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(value, copy.indexOf('PK\x01\x02') + offset);
  return copy;
}

const ARCHIVE = zipSync({ a: createContent(100_000, 1), b: createContent(300_000) });
const EMPTY_FILE = new Uint8Array();

test.each([
  ['too many entries', zipSync({ a: EMPTY_FILE, b: EMPTY_FILE, c: EMPTY_FILE }), 'oversized'],
  ['a size of 3 GB', corruptDirectory(ARCHIVE, 24, 3e9), 'oversized'],
  ['more content than it declares', corruptDirectory(ARCHIVE, 24, 10), 'corrupt'],
  ['less content than it declares', corruptDirectory(ARCHIVE, 24, 100_001), 'corrupt'],
  ['data after the end of an entry', corruptDirectory(ARCHIVE, 20, 200_000), 'corrupt'],
  ['a wrong checksum', corruptDirectory(ARCHIVE, 16, 1), 'corrupt'],
])('rejects an archive with %s', (_, archive, code) => {
  expect(() => runSteps(extractZip(archive, OPTIONS))).toThrow(expect.objectContaining({ code }));
});
