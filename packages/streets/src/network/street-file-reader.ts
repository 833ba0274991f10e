import type { BoundingBox } from '@guide/core/geo';
import { createBoundedCache } from '../bounded-cache';
import type { ByteSource } from '../byte-source';
import { openBlockFile } from '../format/block-file';
import { decodeDirectory, type Directory } from '../format/directory-codec';
import { getGridKey, listTilesInBox, type TileAddress } from '../format/grid';
import { decodeTile, getVerticesBox, type StoredEdge } from '../format/tile-codec';

const CACHED_ROW_COUNT = 16;
const CACHED_TILE_COUNT = 32;
const CACHED_TEXT_COUNT = 512;

type Tile = { edge: StoredEdge; box: BoundingBox }[];

export interface StreetFileReader {
  /** Returns each edge whose bounding box intersects `box`, once. */
  findEdgesInBox(box: BoundingBox): StoredEdge[];
  readText(offset: number): string | undefined;
}

/** `checkDeadline` runs before each block that is not cached, and throws to cancel the lookup. */
export function openStreetFile(source: ByteSource, checkDeadline: () => void): StreetFileReader {
  const file = openBlockFile(source);
  const rootDirectory = decodeDirectory(file.rootPayload);
  const rowCache = createBoundedCache<number, Directory>(CACHED_ROW_COUNT);
  const tileCache = createBoundedCache<number, Tile>(CACHED_TILE_COUNT);
  const textCache = createBoundedCache<number, string>(CACHED_TEXT_COUNT);
  const textDecoder = new TextDecoder();

  function readBlock(offset: number): Uint8Array {
    checkDeadline();
    return file.readBlock(offset);
  }

  function readTile(address: TileAddress): Tile {
    const rowOffset = rootDirectory.get(address.row);
    if (rowOffset === undefined) return [];
    const tileOffset = rowCache
      .getOrCreate(rowOffset, () => decodeDirectory(readBlock(rowOffset)))
      .get(address.column);
    if (tileOffset === undefined) return [];
    const edges = decodeTile(address, readBlock(tileOffset));
    return edges.map((edge) => ({ edge, box: getVerticesBox(edge.vertices) }));
  }

  return {
    findEdgesInBox(queryBox) {
      const { minLat, minLon, maxLat, maxLon } = queryBox;
      const edgeById = new Map<number, StoredEdge>();
      for (const address of listTilesInBox(queryBox)) {
        const key = getGridKey(address.row, address.column);
        for (const { edge, box } of tileCache.getOrCreate(key, () => readTile(address))) {
          if (box.minLat > maxLat || box.maxLat < minLat) continue;
          if (box.minLon > maxLon || box.maxLon < minLon) continue;
          edgeById.set(edge.id, edge);
        }
      }
      return [...edgeById.values()];
    },

    readText(offset) {
      if (offset === 0) return undefined;
      return textCache.getOrCreate(offset, () => textDecoder.decode(readBlock(offset)));
    },
  };
}
