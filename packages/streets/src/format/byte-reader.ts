import { StreetFileError } from './street-file-error';

/** Reads the integers that `ByteWriter` writes. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  readUnsigned(): number {
    let value = 0;
    for (let shift = 0; shift < 32; shift += 7) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) break;
      value |= (byte & 0x7f) << shift;
      if (byte < 0x80) return value >>> 0;
    }
    throw new StreetFileError('street file is damaged: a block has an unterminated integer');
  }

  readSigned(): number {
    const value = this.readUnsigned();
    return (value >>> 1) ^ -(value & 1);
  }

  /** Reads a count, then that many items. */
  readList<TItem>(readItem: () => TItem): TItem[] {
    const items: TItem[] = [];
    for (let remainingCount = this.readUnsigned(); remainingCount > 0; remainingCount--) {
      items.push(readItem());
    }
    return items;
  }
}
