const INITIAL_CAPACITY_BYTES = 64;

/** A growing buffer. Integers are LEB128 varints, zigzag-coded when signed. */
export class ByteWriter {
  private buffer = new Uint8Array(INITIAL_CAPACITY_BYTES);
  length = 0;

  writeUnsigned(value: number): void {
    this.reserveBytes(5);
    let remainder = value;
    while (remainder > 0x7f) {
      this.buffer[this.length++] = (remainder & 0x7f) | 0x80;
      remainder >>>= 7;
    }
    this.buffer[this.length++] = remainder;
  }

  writeSigned(value: number): void {
    this.writeUnsigned(((value << 1) ^ (value >> 31)) >>> 0);
  }

  writeBytes(bytes: Uint8Array): void {
    this.reserveBytes(bytes.length);
    this.buffer.set(bytes, this.length);
    this.length += bytes.length;
  }

  copyBytes(): Uint8Array {
    return this.buffer.slice(0, this.length);
  }

  private reserveBytes(byteCount: number): void {
    if (this.length + byteCount <= this.buffer.length) return;
    const buffer = new Uint8Array(2 * (this.length + byteCount));
    buffer.set(this.buffer);
    this.buffer = buffer;
  }
}
