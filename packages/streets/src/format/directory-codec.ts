import { ByteReader } from './byte-reader';
import { ByteWriter } from './byte-writer';

/** Block offsets by tile row (the root directory) or by tile column (a row's directory). */
export type Directory = Map<number, number>;

export function encodeDirectory(directory: Directory): Uint8Array {
  const writer = new ByteWriter();
  writer.writeUnsigned(directory.size);
  let previousIndex = 0;
  let previousOffset = 0;
  for (const [index, offset] of directory) {
    writer.writeSigned(index - previousIndex);
    writer.writeSigned(offset - previousOffset);
    previousIndex = index;
    previousOffset = offset;
  }
  return writer.copyBytes();
}

export function decodeDirectory(payload: Uint8Array): Directory {
  const reader = new ByteReader(payload);
  const directory: Directory = new Map();
  let index = 0;
  let offset = 0;
  for (let remainingCount = reader.readUnsigned(); remainingCount > 0; remainingCount--) {
    index += reader.readSigned();
    offset += reader.readSigned();
    directory.set(index, offset);
  }
  return directory;
}
