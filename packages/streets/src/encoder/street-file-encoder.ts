import type { Coordinates } from '@guide/core/geo';
import { createBlockFileWriter, type BlockFileWriter } from '../format/block-file';
import { NO_CONDITIONAL_LIMITS } from '../format/conditional-limit';
import { encodeDirectory } from '../format/directory-codec';
import { listTilesInBox, type TileAddress } from '../format/grid';
import type { RoadRecord } from '../format/road-record';
import { encodeTile, getVerticesBox, type StoredEdge } from '../format/tile-codec';
import type { Road, SettlementLookup } from './road';
import { findJunctionKeys, quantizeVertices, splitIntoEdges } from './road-geometry';

type RoadAttributes = Omit<Road, 'coordinates'>;
/** Edges by tile row, then by tile column. */
type TileGrid = Map<number, Map<number, StoredEdge[]>>;

export interface StreetFileEncoder {
  /** Ignores a road of zero length. Throws a `RangeError` for invalid coordinates. */
  addRoad(road: Road): void;
  /** Returns the street file. The same roads in the same order give the same bytes. */
  encodeFile(settlementLookup?: SettlementLookup): Uint8Array;
}

/**
 * The street file holds a directed road graph. Its roads do not connect across the antimeridian.
 *
 * - Header: four little-endian 32-bit words, which are `STRT`, the format version, the file length
 *   and the root directory's offset. Everything after it is a block.
 * - Block: the payload's length, its FNV-1a checksum, and the payload, whose integers are varints.
 * - Text block: a name, road number or settlement in UTF-8, stored once and referred to by offset.
 * - Tile block: the road records, then the edges, that touch a 0.01° square. Each such tile holds a
 *   copy of an edge, so one tile has every exit of its junctions. Edges connect where their ends
 *   have equal coordinates.
 * - Row directory: tile offsets by column. Root directory: row directory offsets by row.
 *
 * Edge ids, vertices and the offsets in directories are delta-coded.
 */
export function createStreetFileEncoder(): StreetFileEncoder {
  const roads: { attributes: RoadAttributes; vertices: number[] }[] = [];

  return {
    addRoad({ coordinates, ...attributes }) {
      const vertices = quantizeVertices(coordinates);
      if (vertices.length >= 4) roads.push({ attributes, vertices });
    },

    encodeFile(settlementLookup) {
      const file = createBlockFileWriter();
      const createRoadRecord = createRoadRecordFactory(file, settlementLookup);
      const junctionKeys = findJunctionKeys(roads.map((road) => road.vertices));
      const grid: TileGrid = new Map();
      let edgeCount = 0;
      for (const road of roads) {
        for (const vertices of splitIntoEdges(road.vertices, junctionKeys)) {
          const box = getVerticesBox(vertices);
          const center = { lat: (box.minLat + box.maxLat) / 2, lon: (box.minLon + box.maxLon) / 2 };
          const edge = {
            id: edgeCount++,
            road: createRoadRecord(road.attributes, center),
            vertices,
          };
          for (const address of listTilesInBox(box)) addEdgeToTile(grid, address, edge);
        }
      }
      return file.finishFile(
        appendDirectoryBlocks(file, grid, (row, tiles) =>
          appendDirectoryBlocks(file, tiles, (column, edges) => encodeTile({ row, column }, edges)),
        ),
      );
    },
  };
}

/** The returned function appends each distinct text to `file` when it first occurs. */
function createRoadRecordFactory(file: BlockFileWriter, settlementLookup?: SettlementLookup) {
  const textEncoder = new TextEncoder();
  const offsetByText = new Map<string, number>();

  function internText(text: string | undefined): number {
    if (!text) return 0;
    let offset = offsetByText.get(text);
    if (offset === undefined) {
      offset = file.appendBlock(textEncoder.encode(text));
      offsetByText.set(text, offset);
    }
    return offset;
  }

  return (road: RoadAttributes, position: Coordinates): RoadRecord => ({
    roadClass: road.roadClass,
    isOneWay: road.isOneWay ?? false,
    isLink: road.isLink ?? false,
    isRoundabout: road.isRoundabout ?? false,
    isTunnel: road.isTunnel ?? false,
    isBridge: road.isBridge ?? false,
    isBuiltUp: road.roadClass !== 'motorway' && (settlementLookup?.isBuiltUp(position) ?? false),
    forwardLimitKmh: Math.round(road.forwardLimitKmh ?? 0),
    backwardLimitKmh: Math.round(road.backwardLimitKmh ?? 0),
    nameOffset: internText(road.name),
    roadNumberOffset: internText(road.roadNumber),
    settlementOffset: internText(settlementLookup?.findSettlementName(position)),
    forwardConditionalLimits: road.forwardConditionalLimits ?? NO_CONDITIONAL_LIMITS,
    backwardConditionalLimits: road.backwardConditionalLimits ?? NO_CONDITIONAL_LIMITS,
  });
}

function addEdgeToTile(grid: TileGrid, { row, column }: TileAddress, edge: StoredEdge): void {
  const tiles = grid.get(row) ?? new Map<number, StoredEdge[]>();
  const edges = tiles.get(column) ?? [];
  edges.push(edge);
  grid.set(row, tiles.set(column, edges));
}

/** Appends one block per entry, in order of index, and returns the payload of their directory. */
function appendDirectoryBlocks<TEntry>(
  file: BlockFileWriter,
  entries: Map<number, TEntry>,
  encodeEntry: (index: number, entry: TEntry) => Uint8Array,
): Uint8Array {
  const sortedEntries = [...entries].sort(([first], [second]) => first - second);
  return encodeDirectory(
    new Map(
      sortedEntries.map(([index, entry]) => [index, file.appendBlock(encodeEntry(index, entry))]),
    ),
  );
}
