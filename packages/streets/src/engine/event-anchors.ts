import { getDistanceMeters, getHeadingDifferenceDegrees, type Coordinates } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { createBoundedCache } from '../bounded-cache';
import {
  areOnSameLevel,
  getCoordinatesAt,
  getRank,
  haveCommonRoadNumber,
  type Edge,
  type EdgePosition,
  type EdgeProjection,
} from '../network/edge';
import {
  filterRoadsByLimit,
  findExpressway,
  isBesideOverpass,
  isExpressway,
} from '../network/expressways';
import type { RoadGraph } from '../network/road-graph';
import { affectsDirection } from './alert-rules';

const MAX_ROAD_DISTANCE_METERS = 40;
/** An event this near a junction lies on every road that meets there. */
const JUNCTION_RADIUS_METERS = 12;
/** Roads within this margin of the nearest one are equally near. */
const TIE_MARGIN_METERS = 1;
/** A camera beside a main road is often nearer to a service road, so the margin grows with rank. */
const RANK_STEP_MARGIN_METERS = 1.5;
const HALF_ROAD_WIDTH_METERS = 6;
const MAX_FORK_ANGLE_DEGREES = 30;
const MAX_CARRIAGEWAY_GAP_METERS = 35;
const MIN_OPPOSITE_ANGLE_DEGREES = 150;
const CACHED_EVENT_COUNT = 512;

/**
 * Returns the positions in the directed graph at which traffic passes `event`, or `null` when no
 * road is near it. The list is empty when no nearby road runs in the event's direction.
 */
export type AnchorFinder = (event: RoadEvent) => EdgePosition[] | null;

export function createAnchorFinder(graph: RoadGraph | undefined): AnchorFinder {
  if (!graph) return () => null;
  // An entry outlives a refresh of the list, but not an edit that can select another road.
  const contentCache = createBoundedCache<string, EdgePosition[] | null>(CACHED_EVENT_COUNT);
  // Formatting that key costs more than the rest of an event's detection.
  const objectCache = createBoundedCache<RoadEvent, EdgePosition[] | null>(CACHED_EVENT_COUNT);
  return (event) =>
    objectCache.getOrCreate(event, () =>
      contentCache.getOrCreate(formatAnchorKey(event), () => findEventAnchors(graph, event)),
    );
}

/** Holds every field that `findEventAnchors` reads. */
function formatAnchorKey({
  lat,
  lon,
  heading,
  isFixed,
  isReviewed,
  speedLimit,
}: RoadEvent): string {
  return [lat, lon, heading, isFixed, isReviewed, speedLimit].join();
}

function findEventAnchors(graph: RoadGraph, event: RoadEvent): EdgePosition[] | null {
  const projections = graph.findNearbyEdges(event, MAX_ROAD_DISTANCE_METERS);
  if (projections.length === 0) return null;
  const limitKmh = event.isReviewed ? event.speedLimit : undefined;
  const aligned = filterRoadsByLimit(
    projections.filter(({ segment }) => affectsDirection(event, segment.bearingDegrees)),
    limitKmh,
  );
  const [nearest] = aligned;
  if (!nearest) return [];
  const junction = findJunctionAt(event, nearest.edge);
  const expressway = findExpressway(aligned, limitKmh);
  // A fixed camera whose limit fits both roads of an overpass alerts on both.
  const isOnBothRoads =
    event.isFixed && expressway !== undefined && isBesideOverpass(nearest, expressway);
  const anchors = aligned.filter(
    (projection) =>
      isEquallyNear(projection, nearest) ||
      isOverlapping(projection, nearest) ||
      (junction && touchesNode(projection.edge, junction)) ||
      (isOnBothRoads && isExpressway(projection.edge) && isEquallyNear(projection, expressway)),
  );
  if (event.heading !== undefined) return anchors;
  return [...anchors, ...anchors.flatMap((anchor) => findOppositeCarriageway(graph, anchor) ?? [])];
}

function isEquallyNear(projection: EdgeProjection, nearest: EdgeProjection): boolean {
  const rankStepCount = areOnSameLevel(nearest.edge, projection.edge)
    ? Math.max(0, getRank(nearest.edge) - getRank(projection.edge))
    : 0;
  const marginMeters = TIE_MARGIN_METERS + rankStepCount * RANK_STEP_MARGIN_METERS;
  return projection.distanceMeters <= nearest.distanceMeters + marginMeters;
}

/** Where the branches of a fork or a merge overlap, the nearer centre line identifies neither. */
function isOverlapping(projection: EdgeProjection, nearest: EdgeProjection): boolean {
  return (
    projection.distanceMeters <= HALF_ROAD_WIDTH_METERS &&
    areOnSameLevel(projection.edge, nearest.edge) &&
    getHeadingDifferenceDegrees(
      projection.segment.bearingDegrees,
      nearest.segment.bearingDegrees,
    ) <= MAX_FORK_ANGLE_DEGREES
  );
}

function listNodes({ segments }: Edge): Coordinates[] {
  return [segments[0]!.start, segments.at(-1)!.end];
}

function findJunctionAt(event: RoadEvent, edge: Edge): Coordinates | undefined {
  return listNodes(edge).find((node) => getDistanceMeters(event, node) <= JUNCTION_RADIUS_METERS);
}

function touchesNode(edge: Edge, node: Coordinates): boolean {
  return listNodes(edge).some(({ lat, lon }) => lat === node.lat && lon === node.lon);
}

function findOppositeCarriageway(
  graph: RoadGraph,
  anchor: EdgeProjection,
): EdgeProjection | undefined {
  if (!isCarriageway(anchor.edge)) return undefined;
  return graph
    .findNearbyEdges(getCoordinatesAt(anchor.edge, anchor.offsetMeters), MAX_CARRIAGEWAY_GAP_METERS)
    .find(
      ({ edge, segment }) =>
        isCarriageway(edge) &&
        !haveConflictingIdentity(anchor.edge, edge) &&
        getHeadingDifferenceDegrees(anchor.segment.bearingDegrees, segment.bearingDegrees) >=
          MIN_OPPOSITE_ANGLE_DEGREES,
    );
}

function isCarriageway({ road }: Edge): boolean {
  return road.isOneWay && !road.isRoundabout;
}

function haveConflictingIdentity(first: Edge, second: Edge): boolean {
  if (first.name && second.name && first.name !== second.name) return true;
  return Boolean(first.roadNumber && second.roadNumber) && !haveCommonRoadNumber(first, second);
}
