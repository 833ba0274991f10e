import type { BoundingBox } from '@guide/core/geo';
import { ByteReader } from './byte-reader';
import { ByteWriter } from './byte-writer';
import { UNITS_PER_DEGREE, UNITS_PER_TILE, type TileAddress } from './grid';
import { packRoadRecord, readRoadRecord, type RoadRecord } from './road-record';
import { StreetFileError } from './street-file-error';

/** A stretch of road with no junction inside it. Every tile that its box touches holds a copy. */
export interface StoredEdge {
  id: number;
  road: RoadRecord;
  /** Alternating longitude and latitude, in grid units. */
  vertices: number[];
}

export function getVerticesBox(vertices: number[]): BoundingBox {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < vertices.length; index += 2) {
    const x = vertices[index]!;
    const y = vertices[index + 1]!;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return {
    minLat: minY / UNITS_PER_DEGREE,
    minLon: minX / UNITS_PER_DEGREE,
    maxLat: maxY / UNITS_PER_DEGREE,
    maxLon: maxX / UNITS_PER_DEGREE,
  };
}

/** `edges` must be in ascending order of id. */
export function encodeTile(address: TileAddress, edges: StoredEdge[]): Uint8Array {
  const roadIndexByKey = new Map<string, number>();
  const roadWriter = new ByteWriter();

  function internRoad(road: RoadRecord): number {
    const integers = packRoadRecord(road);
    const key = integers.join();
    let index = roadIndexByKey.get(key);
    if (index === undefined) {
      index = roadIndexByKey.size;
      roadIndexByKey.set(key, index);
      for (const integer of integers) roadWriter.writeUnsigned(integer);
    }
    return index;
  }

  const roadIndexes = edges.map((edge) => internRoad(edge.road));
  const writer = new ByteWriter();
  writer.writeUnsigned(roadIndexByKey.size);
  writer.writeBytes(roadWriter.copyBytes());

  let previousId = 0;
  let x = address.column * UNITS_PER_TILE;
  let y = address.row * UNITS_PER_TILE;
  writer.writeUnsigned(edges.length);
  edges.forEach(({ id, vertices }, edgeIndex) => {
    writer.writeUnsigned(id - previousId);
    previousId = id;
    writer.writeUnsigned(roadIndexes[edgeIndex]!);
    writer.writeUnsigned(vertices.length / 2);
    for (let index = 0; index < vertices.length; index += 2) {
      writer.writeSigned(vertices[index]! - x);
      writer.writeSigned(vertices[index + 1]! - y);
      x = vertices[index]!;
      y = vertices[index + 1]!;
    }
  });
  return writer.copyBytes();
}

function createEdgeError(id: number, fault: string): StreetFileError {
  return new StreetFileError(`street file is damaged: edge ${id} ${fault}`);
}

export function decodeTile(address: TileAddress, payload: Uint8Array): StoredEdge[] {
  const reader = new ByteReader(payload);
  const roads = reader.readList(() => readRoadRecord(reader));
  let id = -1;
  let x = address.column * UNITS_PER_TILE;
  let y = address.row * UNITS_PER_TILE;
  return reader.readList(() => {
    const previousId = id;
    id = Math.max(0, id) + reader.readUnsigned();
    if (id === previousId) throw createEdgeError(id, 'occurs twice');
    const road = roads[reader.readUnsigned()];
    const vertexCount = reader.readUnsigned();
    if (road === undefined || vertexCount < 2) throw createEdgeError(id, 'is incomplete');
    const vertices: number[] = [];
    for (let index = 0; index < vertexCount; index++) {
      const deltaX = reader.readSigned();
      const deltaY = reader.readSigned();
      // A segment of zero length has no direction.
      if (index > 0 && deltaX === 0 && deltaY === 0) throw createEdgeError(id, 'repeats a vertex');
      x += deltaX;
      y += deltaY;
      vertices.push(x, y);
    }
    return { id, road, vertices };
  });
}
