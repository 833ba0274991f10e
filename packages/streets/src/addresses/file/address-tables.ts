import type { Steps } from '@guide/core/async';
import type { Coordinates } from '@guide/core/geo';
import type { ByteSource } from '../../byte-source';
import { openBlockFile, type BlockFileFormat } from '../../format/block-file';
import { ByteReader } from '../../format/byte-reader';
import { UNITS_PER_DEGREE } from '../../format/grid';

// The root block lists the blocks of the vocabulary, then those of each column. They are held in
// memory. A name's text and a street's houses are blocks of their own, read only for a result.

export const ADDRESS_FILE_FORMAT: BlockFileFormat = {
  name: 'search index',
  signature: 0x52444441, // ADDR
  version: 1,
  minVersion: 1,
};

/**
 * Arrays of little-endian 32-bit integers, in file order. The items of row `id` in a list column lie
 * from `starts[id]` up to `starts[id + 1]`. Coordinates are in grid units.
 */
export const COLUMN_NAMES = [
  'wordKinds',
  // The names that contain each word, other than as their street type.
  'wordNameStarts',
  'wordNames',
  'nameTextOffsets',
  'nameWordStarts',
  'nameWords',
  // The localities that have each name, as their own or as an alias.
  'nameLocalityStarts',
  'nameLocalities',
  // Streets are sorted by name, so these are street ids.
  'nameStreetStarts',
  'streetLocalities',
  'streetLats',
  'streetLons',
  'streetLengthsMeters',
  // 0 for a street without houses.
  'streetHouseOffsets',
  'localityNames',
  'localityKinds',
  // -1 for a settlement.
  'localityParents',
  'localityLats',
  'localityLons',
  'localityPopulations',
  'postcodes',
  'postcodeLocalities',
] as const;
export type ColumnName = (typeof COLUMN_NAMES)[number];

export const WORD_KINDS = { plain: 0, streetType: 1, title: 2, givenName: 3 } as const;
/** From the largest to the smallest. A district has a boundary, and a quarter only a point. */
export const LOCALITY_KINDS = { settlement: 0, district: 1, quarter: 2 } as const;

export interface AddressTables extends Record<ColumnName, Int32Array> {
  /** Sorted by code unit. A word's id is its index. */
  words: string[];
  readBlock: (offset: number) => Uint8Array;
  readName: (nameId: number) => string;
}

export function readPosition(lats: Int32Array, lons: Int32Array, id: number): Coordinates {
  return { lat: lats[id]! / UNITS_PER_DEGREE, lon: lons[id]! / UNITS_PER_DEGREE };
}

export function* readAddressTables(source: ByteSource): Steps<AddressTables> {
  const { rootPayload, readBlock } = openBlockFile(source, ADDRESS_FILE_FORMAT);
  const root = new ByteReader(rootPayload);
  const readOffsets = () => root.readList(() => root.readUnsigned());
  const textDecoder = new TextDecoder();

  const words: string[] = [];
  for (const offset of readOffsets()) {
    words.push(...textDecoder.decode(readBlock(offset)).split(' '));
    yield 0;
  }

  const columns = {} as Record<ColumnName, Int32Array>;
  for (const [columnIndex, columnName] of COLUMN_NAMES.entries()) {
    columns[columnName] = new Int32Array(root.readUnsigned());
    const bytes = new Uint8Array(columns[columnName].buffer);
    let byteCount = 0;
    for (const offset of readOffsets()) {
      const payload = readBlock(offset);
      bytes.set(payload, byteCount);
      byteCount += payload.length;
      yield columnIndex / COLUMN_NAMES.length;
    }
  }

  return {
    ...columns,
    words,
    readBlock,
    readName: (nameId) => textDecoder.decode(readBlock(columns.nameTextOffsets[nameId]!)),
  };
}
