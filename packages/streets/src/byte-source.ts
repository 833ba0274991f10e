/** Synchronous random access to a street file: a file on phones, a buffer elsewhere. */
export interface ByteSource {
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Uint8Array;
}

export function createBufferSource(bytes: Uint8Array): ByteSource {
  return { readBytes: (offset, length) => bytes.subarray(offset, offset + length) };
}
