import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import PizZip from 'pizzip';
import { mapInSteps, processChunks, type Steps } from '../async';
import { getErrorMessage } from '../text';

const CHUNK_BYTES = 16 * 1024;
/** Twice the largest uncompressed DEFLATE block. */
const MAX_BUFFERED_BYTES = 128 * 1024;
const STORED_METHOD = '\0\0';

type ZipErrorCode = 'encrypted' | 'corrupt' | 'oversized';

export class ZipError extends Error {
  override readonly name = 'ZipError';
  readonly code: ZipErrorCode;

  constructor(code: ZipErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

interface ExtractOptions {
  pathPattern: RegExp;
  maxEntryCount: number;
  /** For all matching entries together. */
  maxExpandedBytes: number;
}

/**
 * PizZip's record of an entry that it has not yet extracted. Its typed methods would extract the
 * entry in one step and without a size limit. package.json pins the version for this reason.
 */
interface CompressedEntry {
  compressionMethod: string;
  /** Read as a signed 32-bit integer, like `crc32`. */
  uncompressedSize: number;
  crc32: number;
  getCompressedContent(): Uint8Array;
}

function listEntries(archive: Uint8Array, options: ExtractOptions) {
  const { pathPattern, maxEntryCount, maxExpandedBytes } = options;
  const files = Object.values(new PizZip(archive).files) as (PizZip.ZipObject & {
    _data: CompressedEntry;
  })[];
  if (files.length > maxEntryCount) {
    throw new ZipError('oversized', `The archive has more than ${maxEntryCount} entries`);
  }
  const entries = files
    .filter((file) => !file.dir && pathPattern.test(file.name))
    .map((file) => ({ path: file.name, entry: file._data }));
  const totalBytes = entries.reduce((sum, { entry }) => sum + (entry.uncompressedSize >>> 0), 0);
  if (totalBytes > maxExpandedBytes) {
    throw new ZipError('oversized', `The archive expands to more than ${maxExpandedBytes} bytes`);
  }
  return entries;
}

function* extractEntry(
  path: string,
  entry: CompressedEntry,
): Steps<[string, Uint8Array<ArrayBuffer>]> {
  const source = entry.getCompressedContent();
  const content = new Uint8Array(entry.uncompressedSize);
  let byteCount = 0;
  let checksum = 0;
  let bufferedByteCount = 0;

  /** Throws `RangeError` when the content exceeds its declared size. */
  function appendChunk(chunk: Uint8Array): void {
    if (chunk.length === 0) return;
    content.set(chunk, byteCount);
    byteCount += chunk.length;
    checksum = CRC32.buf(chunk, checksum);
    bufferedByteCount = 0;
  }

  const decoder =
    entry.compressionMethod === STORED_METHOD ? { push: appendChunk } : new Inflate(appendChunk);
  yield* processChunks(source.length, CHUNK_BYTES, (start, end) => {
    // The decoder copies its unused input at each call, which would take quadratic time.
    bufferedByteCount += end - start;
    if (bufferedByteCount > MAX_BUFFERED_BYTES) throw new Error(`${path} has trailing data`);
    decoder.push(source.subarray(start, end), end === source.length);
  });
  if (byteCount !== content.length || checksum !== entry.crc32) {
    throw new Error(`${path} has a wrong size or checksum`);
  }
  return [path, content];
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Extracts the entries that match `options.pathPattern`, keyed by path, or throws `ZipError`. */
export function* extractZip(
  archive: Uint8Array,
  options: ExtractOptions,
): Steps<Map<string, Uint8Array<ArrayBuffer>>> {
  try {
    const entries = listEntries(archive, options);
    return new Map(yield* mapInSteps(entries, ({ path, entry }) => extractEntry(path, entry)));
  } catch (cause) {
    if (cause instanceof ZipError) throw cause;
    throw getErrorMessage(cause).startsWith('Encrypted')
      ? new ZipError('encrypted', 'The archive is encrypted', { cause })
      : new ZipError('corrupt', 'The archive is corrupt or truncated', { cause });
  }
}
