import type { ByteReader } from './byte-reader';
import {
  NO_CONDITIONAL_LIMITS,
  packConditionalLimits,
  readConditionalLimits,
  type ConditionalLimit,
} from './conditional-limit';
import { ROAD_CLASSES, type RoadClass } from './road-class';
import { StreetFileError } from './street-file-error';

const ONE_WAY_FLAG = 1;
const LINK_FLAG = 2;
const ROUNDABOUT_FLAG = 4;
const TUNNEL_FLAG = 8;
const BRIDGE_FLAG = 16;
const BUILT_UP_FLAG = 32;
/** The conditional limits of both directions follow the record. */
const CONDITIONAL_LIMITS_FLAG = 64;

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
  forwardConditionalLimits: readonly ConditionalLimit[];
  backwardConditionalLimits: readonly ConditionalLimit[];
}

/** Returns the integers that represent `record`, in the order that `readRoadRecord` reads them. */
export function packRoadRecord(record: RoadRecord): number[] {
  const conditionalLimits = [record.forwardConditionalLimits, record.backwardConditionalLimits];
  const hasConditionalLimits = conditionalLimits.some((limits) => limits.length > 0);
  return [
    ROAD_CLASSES.indexOf(record.roadClass),
    (record.isOneWay ? ONE_WAY_FLAG : 0) |
      (record.isLink ? LINK_FLAG : 0) |
      (record.isRoundabout ? ROUNDABOUT_FLAG : 0) |
      (record.isTunnel ? TUNNEL_FLAG : 0) |
      (record.isBridge ? BRIDGE_FLAG : 0) |
      (record.isBuiltUp ? BUILT_UP_FLAG : 0) |
      (hasConditionalLimits ? CONDITIONAL_LIMITS_FLAG : 0),
    record.forwardLimitKmh,
    record.backwardLimitKmh,
    record.nameOffset,
    record.roadNumberOffset,
    record.settlementOffset,
    ...(hasConditionalLimits ? conditionalLimits.flatMap(packConditionalLimits) : []),
  ];
}

export function readRoadRecord(reader: ByteReader): RoadRecord {
  const classIndex = reader.readUnsigned();
  const roadClass = ROAD_CLASSES[classIndex];
  if (roadClass === undefined) {
    throw new StreetFileError(`street file is damaged: unknown road class ${classIndex}`);
  }
  const flags = reader.readUnsigned();
  const readLimits = () =>
    flags & CONDITIONAL_LIMITS_FLAG ? readConditionalLimits(reader) : NO_CONDITIONAL_LIMITS;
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
    forwardConditionalLimits: readLimits(),
    backwardConditionalLimits: readLimits(),
  };
}
