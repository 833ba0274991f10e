import type { Coordinates } from '@guide/core/geo';
import { MINUTE_MS } from '@guide/core/time';
import { ByteReader } from '../format/byte-reader';
import { ByteWriter } from '../format/byte-writer';
import { convertToUnits, UNITS_PER_DEGREE } from '../format/grid';
import { getBearingDegrees, getDisplacement } from '../geometry';
import { getCoordinatesAt, type Edge } from '../network/edge';

const FORMAT_VERSION = 1;
/** Long enough to distinguish the branches of a shallow fork. */
const BEARING_BASELINE_METERS = 30;

/**
 * The move from one edge to the next, straight on included. It is stored as geometry, because each
 * street file numbers and splits its edges differently. Bearings are whole degrees.
 */
export interface Turn extends Coordinates {
  entryBearingDegrees: number;
  exitBearingDegrees: number;
}

export interface Trip {
  startedAtMs: number;
  turns: readonly Turn[];
}

function getChordBearingDegrees(edge: Edge, startOffsetMeters: number): number {
  const start = getCoordinatesAt(edge, startOffsetMeters);
  const end = getCoordinatesAt(edge, startOffsetMeters + BEARING_BASELINE_METERS);
  return Math.round(getBearingDegrees(getDisplacement(start, end)));
}

export function createTurn(entry: Edge, exit: Edge): Turn {
  const { lat, lon } = exit.segments[0]!.start;
  return {
    lat,
    lon,
    entryBearingDegrees: getChordBearingDegrees(
      entry,
      entry.lengthMeters - BEARING_BASELINE_METERS,
    ),
    exitBearingDegrees: getChordBearingDegrees(exit, 0),
  };
}

/** Writes varints: the version, the start in minutes, the turn count, then the delta-coded turns. */
export function encodeTrip({ startedAtMs, turns }: Trip): Uint8Array {
  const writer = new ByteWriter();
  writer.writeUnsigned(FORMAT_VERSION);
  writer.writeSigned(Math.floor(startedAtMs / MINUTE_MS));
  writer.writeUnsigned(turns.length);
  let previous: Coordinates = { lat: 0, lon: 0 };
  for (const turn of turns) {
    writer.writeSigned(convertToUnits(turn.lat) - convertToUnits(previous.lat));
    writer.writeSigned(convertToUnits(turn.lon) - convertToUnits(previous.lon));
    writer.writeUnsigned(turn.entryBearingDegrees);
    writer.writeUnsigned(turn.exitBearingDegrees);
    previous = turn;
  }
  return writer.copyBytes();
}

/** @throws if `bytes` is truncated or has another format version. */
export function decodeTrip(bytes: Uint8Array): Trip {
  const reader = new ByteReader(bytes);
  const version = reader.readUnsigned();
  if (version !== FORMAT_VERSION) {
    throw new RangeError(`trip format version must be ${FORMAT_VERSION}, received ${version}`);
  }
  const startedAtMs = reader.readSigned() * MINUTE_MS;
  let latUnits = 0;
  let lonUnits = 0;
  const turns = reader.readList((): Turn => {
    latUnits += reader.readSigned();
    lonUnits += reader.readSigned();
    return {
      lat: latUnits / UNITS_PER_DEGREE,
      lon: lonUnits / UNITS_PER_DEGREE,
      entryBearingDegrees: reader.readUnsigned(),
      exitBearingDegrees: reader.readUnsigned(),
    };
  });
  return { startedAtMs, turns };
}
