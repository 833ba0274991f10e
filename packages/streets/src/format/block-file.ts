import type { ByteSource } from '../byte-source';
import { ByteWriter } from './byte-writer';
import { StreetFileError } from './street-file-error';

export interface BlockFileFormat {
  /** For error messages. */
  name: string;
  /** Four letters as a little-endian word. */
  signature: number;
  version: number;
  minVersion: number;
}

const STREET_FILE_FORMAT: BlockFileFormat = {
  name: 'street file',
  signature: 0x54525453, // STRT
  // Version 2 added conditional limits under a flag that version 1 never sets.
  version: 2,
  minVersion: 1,
};
const WORD_BYTES = 4;
/** Signature, format version, file length and root block offset. */
const FILE_HEADER_BYTES = 4 * WORD_BYTES;
/** Payload length and checksum. */
const BLOCK_HEADER_BYTES = 2 * WORD_BYTES;

export interface BlockFileWriter {
  /** Returns the block's offset, which is never 0. */
  appendBlock(payload: Uint8Array): number;
  /** Appends the root block, from which all others are reached, and returns the file. */
  finishFile(rootPayload: Uint8Array): Uint8Array;
}

interface BlockFileReader {
  rootPayload: Uint8Array;
  readBlock: (offset: number) => Uint8Array;
}

export function createBlockFileWriter(format = STREET_FILE_FORMAT): BlockFileWriter {
  const writer = new ByteWriter();
  writer.writeBytes(new Uint8Array(FILE_HEADER_BYTES));

  function appendBlock(payload: Uint8Array): number {
    const offset = writer.length;
    writer.writeBytes(encodeWords([payload.length, computeChecksum(payload, format.version)]));
    writer.writeBytes(payload);
    return offset;
  }

  return {
    appendBlock,
    finishFile(rootPayload) {
      const rootOffset = appendBlock(rootPayload);
      const bytes = writer.copyBytes();
      bytes.set(encodeWords([format.signature, format.version, bytes.length, rootOffset]));
      return bytes;
    },
  };
}

/** Verifies the header and the root block, which ends the file and so reveals a truncation. */
export function openBlockFile(source: ByteSource, format = STREET_FILE_FORMAT): BlockFileReader {
  const { name } = format;
  const createBlockError = (offset: number, fault: string) =>
    new StreetFileError(`${name} is damaged: the block at offset ${offset} ${fault}`);
  const [signature, version = 0, fileLength = 0, rootOffset = 0] = decodeWords(
    readExactBytes(source, name, 0, FILE_HEADER_BYTES),
  );
  if (signature !== format.signature) throw new StreetFileError(`not a ${name}: unknown signature`);
  if (version < format.minVersion || version > format.version) {
    throw new StreetFileError(
      `${name} has format version ${version}, expected ${format.minVersion} to ${format.version}: rebuild the dataset`,
    );
  }

  function readBlock(offset: number): Uint8Array {
    const payloadOffset = offset + BLOCK_HEADER_BYTES;
    if (payloadOffset > fileLength) throw createBlockError(offset, 'starts past the end');
    const [length = 0, checksum] = decodeWords(
      readExactBytes(source, name, offset, BLOCK_HEADER_BYTES),
    );
    if (payloadOffset + length > fileLength) throw createBlockError(offset, 'runs past the end');
    const payload = readExactBytes(source, name, payloadOffset, length);
    if (computeChecksum(payload, version) !== checksum)
      throw createBlockError(offset, 'fails its checksum');
    return payload;
  }

  const rootPayload = readBlock(rootOffset);
  if (rootOffset + BLOCK_HEADER_BYTES + rootPayload.length !== fileLength) {
    throw createBlockError(rootOffset, 'is not the root block');
  }
  return { rootPayload, readBlock };
}

function readExactBytes(
  source: ByteSource,
  name: string,
  offset: number,
  length: number,
): Uint8Array {
  let bytes: Uint8Array;
  try {
    bytes = source.readBytes(offset, length);
  } catch (cause) {
    throw new StreetFileError(`${name} is unreadable at offset ${offset}`, { cause });
  }
  if (bytes.length < length) {
    throw new StreetFileError(
      `${name} is truncated: expected ${length} bytes at offset ${offset}, received ${bytes.length}`,
    );
  }
  return bytes;
}

function encodeWords(words: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(words.length * WORD_BYTES));
  words.forEach((word, index) => view.setUint32(index * WORD_BYTES, word, true));
  return new Uint8Array(view.buffer);
}

function decodeWords(bytes: Uint8Array): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: bytes.length / WORD_BYTES }, (_, index) =>
    view.getUint32(index * WORD_BYTES, true),
  );
}

/** 32-bit FNV-1a. Its offset basis depends on `version`, so a damaged version fails every block. */
function computeChecksum(bytes: Uint8Array, version: number): number {
  let hash = 0x811c9dc5 + version - 1;
  for (let index = 0; index < bytes.length; index++) {
    hash = Math.imul(hash ^ bytes[index]!, 0x01000193);
  }
  return hash >>> 0;
}
