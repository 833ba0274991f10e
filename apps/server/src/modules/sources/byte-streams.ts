import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { SourceError } from './source-error';

/** Covers the gzip signature and an XML declaration. */
const HEAD_BYTES = 256;
const GUNZIP_CHUNK_BYTES = 64 * 1024;

export type ByteStream = AsyncIterable<Uint8Array>;

async function* limitSize(chunks: ByteStream, maxBytes: number): ByteStream {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes)
      throw new SourceError('too-large', `The content is larger than ${maxBytes} bytes.`);
    yield chunk;
  }
}

/** Yields the content of plain or gzipped `chunks`. `maxBytes` applies before and after decompression. */
export async function* readContent(chunks: ByteStream, maxBytes: number): ByteStream {
  const iterator = limitSize(chunks, maxBytes)[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const result = await iterator.next();
    if (result.done) break;
    head = Buffer.concat([head, result.value]);
  }
  async function* readFromStart(): ByteStream {
    try {
      yield head;
      yield* { [Symbol.asyncIterator]: () => iterator };
    } finally {
      await iterator.return?.();
    }
  }
  if (head[0] !== 0x1f || head[1] !== 0x8b) {
    yield* readFromStart();
    return;
  }

  try {
    // An error of either stream is thrown by the iteration.
    yield* limitSize(
      pipeline(readFromStart(), createGunzip({ chunkSize: GUNZIP_CHUNK_BYTES }), () => {}),
      maxBytes,
    );
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError('invalid-content', 'The gzip data is incomplete or damaged.');
  }
}
