import { Zip, ZipDeflate, type DeflateOptions } from 'fflate';
import { mapInSteps, processChunks, type Steps } from '../async';

const CHUNK_BYTES = 16 * 1024;
/** DEFLATE adds at most 5 bytes to a block. */
const MAX_EXPANSION_RATIO = 1.01;
/** Covers an entry's headers, without the two copies of its path. */
const MAX_HEADER_BYTES = 256;

interface ZipEntry {
  /** ASCII only. */
  path: string;
  bytes: Uint8Array;
}

/** With a `level` above 0, fflate compresses up to 96 KB in one step: over 50 ms without a JIT. */
export function* createZip(
  entries: readonly ZipEntry[],
  level: DeflateOptions['level'] = 0,
): Steps<Uint8Array> {
  // Joining the chunks at the end would need the archive's memory twice.
  const archive = new Uint8Array(
    entries.reduce(
      (sum, { path, bytes }) =>
        sum + Math.ceil(bytes.length * MAX_EXPANSION_RATIO) + 2 * path.length + MAX_HEADER_BYTES,
      MAX_HEADER_BYTES,
    ),
  );
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    archive.set(chunk, byteCount);
    byteCount += chunk.length;
  });

  yield* mapInSteps(entries, ({ path, bytes }) => {
    // The sizes follow the data, so Java's streaming readers could not end a stored entry.
    const file = new ZipDeflate(path, { level });
    zip.add(file);
    return processChunks(bytes.length, CHUNK_BYTES, (start, end) =>
      file.push(bytes.subarray(start, end), end === bytes.length),
    );
  });
  zip.end();
  return archive.subarray(0, byteCount);
}
