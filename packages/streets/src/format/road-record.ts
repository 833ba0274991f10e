import type { ByteReader } from './byte-reader';
import { ROAD_CLASSES, type RoadClass } from './road-class';
import { StreetFileError } from './street-file-error';

const ONE_WAY_FLAG = 1;
const LINK_FLAG = 2;
const ROUNDABOUT_FLAG = 4;
const TUNNEL_FLAG = 8;
const BRIDGE_FLAG = 16;
const BUILT_UP_FLAG = 32;

/** The attributes that the edges of one road share within a tile. */
export interface RoadRecord {
  roadClass: RoadClass;
  isOneWay: boolean;
  isLink: boolean;
  isRoundabout: boolean;
  isTunnel: boolean;
  isBridge: boolean;
  isBuiltUp: boolean;
  /** A limit is 0 when unknown. */
  forwardLimitKmh: number;
  backwardLimitKmh: number;
  /** A text is the offset of its block, or 0 when absent. */
  nameOffset: number;
  roadNumberOffset: number;
  settlementOffset: number;
}

/** Returns the integers that represent `record`, in the order that `readRoadRecord` reads them. */
export function packRoadRecord(record: RoadRecord): number[] {
  return [
    ROAD_CLASSES.indexOf(record.roadClass),
    (record.isOneWay ? ONE_WAY_FLAG : 0) |
      (record.isLink ? LINK_FLAG : 0) |
      (record.isRoundabout ? ROUNDABOUT_FLAG : 0) |
      (record.isTunnel ? TUNNEL_FLAG : 0) |
      (record.isBridge ? BRIDGE_FLAG : 0) |
      (record.isBuiltUp ? BUILT_UP_FLAG : 0),
    record.forwardLimitKmh,
    record.backwardLimitKmh,
    record.nameOffset,
    record.roadNumberOffset,
    record.settlementOffset,
  ];
}

export function readRoadRecord(reader: ByteReader): RoadRecord {
  const classIndex = reader.readUnsigned();
  const roadClass = ROAD_CLASSES[classIndex];
  if (roadClass === undefined) {
    throw new StreetFileError(`street file is damaged: unknown road class ${classIndex}`);
  }
  const flags = reader.readUnsigned();
  return {
    roadClass,
    isOneWay: (flags & ONE_WAY_FLAG) !== 0,
    isLink: (flags & LINK_FLAG) !== 0,
    isRoundabout: (flags & ROUNDABOUT_FLAG) !== 0,
    isTunnel: (flags & TUNNEL_FLAG) !== 0,
    isBridge: (flags & BRIDGE_FLAG) !== 0,
    isBuiltUp: (flags & BUILT_UP_FLAG) !== 0,
    forwardLimitKmh: reader.readUnsigned(),
    backwardLimitKmh: reader.readUnsigned(),
    nameOffset: reader.readUnsigned(),
    roadNumberOffset: reader.readUnsigned(),
    settlementOffset: reader.readUnsigned(),
  };
}
