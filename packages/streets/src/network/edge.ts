import type { Coordinates } from '@guide/core/geo';
import type { ConditionalLimit } from '../format/conditional-limit';
import { UNITS_PER_DEGREE } from '../format/grid';
import { ROAD_CLASSES } from '../format/road-class';
import type { RoadRecord } from '../format/road-record';
import type { StoredEdge } from '../format/tile-codec';
import {
  clamp,
  getBearingDegrees,
  getDisplacement,
  getLengthMeters,
  type Vector,
} from '../geometry';
import type { StreetFileReader } from './street-file-reader';

export interface Segment {
  start: Coordinates;
  end: Coordinates;
  /** From the start of the edge to the start of this segment. */
  offsetMeters: number;
  lengthMeters: number;
  bearingDegrees: number;
  /** The unit vector from `start` to `end`. */
  direction: Vector;
}

/** One legal direction of travel along a stored edge. */
export interface Edge {
  /** Compare edges by key: the caches may hold several objects for one edge. */
  key: number;
  road: RoadRecord;
  name: string | undefined;
  roadNumber: string | undefined;
  settlement: string | undefined;
  limitKmh: number | undefined;
  conditionalLimits: readonly ConditionalLimit[];
  segments: Segment[];
  lengthMeters: number;
}

export interface EdgePosition {
  edge: Edge;
  /** From the start of the edge. */
  offsetMeters: number;
}

/** The point of an edge that is nearest to a position. */
export interface EdgeProjection extends EdgePosition {
  segment: Segment;
  distanceMeters: number;
}

export function getEdgeKey(storedEdge: StoredEdge, isReversed: boolean): number {
  return 2 * storedEdge.id + Number(isReversed);
}

export function getReverseKey(edge: Edge): number {
  return edge.key ^ 1;
}

/** A more important road has a lower rank. */
export function getRank({ road }: Edge): number {
  return ROAD_CLASSES.indexOf(road.roadClass) + Number(road.isLink);
}

export function areOnSameLevel({ road: first }: Edge, { road: second }: Edge): boolean {
  return first.isBridge === second.isBridge && first.isTunnel === second.isTunnel;
}

export function createEdge(
  file: StreetFileReader,
  storedEdge: StoredEdge,
  isReversed: boolean,
): Edge {
  const { road, vertices } = storedEdge;
  const points: Coordinates[] = [];
  for (let index = 0; index < vertices.length; index += 2) {
    points.push({
      lat: vertices[index + 1]! / UNITS_PER_DEGREE,
      lon: vertices[index]! / UNITS_PER_DEGREE,
    });
  }
  if (isReversed) points.reverse();

  const segments: Segment[] = [];
  let lengthMeters = 0;
  for (let index = 1; index < points.length; index++) {
    const segment = createSegment(points[index - 1]!, points[index]!, lengthMeters);
    segments.push(segment);
    lengthMeters += segment.lengthMeters;
  }
  return {
    key: getEdgeKey(storedEdge, isReversed),
    road,
    name: file.readText(road.nameOffset),
    roadNumber: file.readText(road.roadNumberOffset),
    settlement: file.readText(road.settlementOffset),
    limitKmh: (isReversed ? road.backwardLimitKmh : road.forwardLimitKmh) || undefined,
    conditionalLimits: isReversed ? road.backwardConditionalLimits : road.forwardConditionalLimits,
    segments,
    lengthMeters,
  };
}

function createSegment(start: Coordinates, end: Coordinates, offsetMeters: number): Segment {
  const displacement = getDisplacement(start, end);
  const lengthMeters = getLengthMeters(displacement);
  return {
    start,
    end,
    offsetMeters,
    lengthMeters,
    bearingDegrees: getBearingDegrees(displacement),
    direction: { east: displacement.east / lengthMeters, north: displacement.north / lengthMeters },
  };
}

/** An offset beyond either end of the edge gives that end. */
export function getCoordinatesAt(edge: Edge, offsetMeters: number): Coordinates {
  const segment =
    edge.segments.find(
      (candidate) => offsetMeters <= candidate.offsetMeters + candidate.lengthMeters,
    ) ?? edge.segments.at(-1)!;
  const { start, end } = segment;
  const fraction = clamp((offsetMeters - segment.offsetMeters) / segment.lengthMeters, 0, 1);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lon: start.lon + fraction * (end.lon - start.lon),
  };
}

function projectOntoSegment(edge: Edge, segment: Segment, position: Coordinates): EdgeProjection {
  const { east, north } = getDisplacement(segment.start, position);
  const { direction, lengthMeters } = segment;
  const alongMeters = clamp(east * direction.east + north * direction.north, 0, lengthMeters);
  return {
    edge,
    segment,
    offsetMeters: segment.offsetMeters + alongMeters,
    distanceMeters: getLengthMeters({
      east: east - alongMeters * direction.east,
      north: north - alongMeters * direction.north,
    }),
  };
}

export function projectOntoEdge(edge: Edge, position: Coordinates): EdgeProjection {
  return edge.segments
    .map((segment) => projectOntoSegment(edge, segment, position))
    .reduce((nearest, next) => (next.distanceMeters < nearest.distanceMeters ? next : nearest));
}

/** Concurrent routes have several numbers, such as `M1;M7`. */
export function haveCommonRoadNumber(first: Edge, second: Edge): boolean {
  if (first.roadNumber === undefined || second.roadNumber === undefined) return false;
  const secondNumbers = second.roadNumber.split(/; */);
  return first.roadNumber.split(/; */).some((roadNumber) => secondNumbers.includes(roadNumber));
}
