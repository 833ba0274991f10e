import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import {
  getCoordinatesAt,
  haveCommonRoadNumber,
  type Edge,
  type EdgePosition,
  type EdgeProjection,
} from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { affectsDirection } from './alert-rules';

const MAX_ROAD_DISTANCE_METERS = 40;
/** Roads that are equally near within this margin meet at the event, which then lies on each. */
const JUNCTION_TOLERANCE_METERS = 1;
const MAX_CARRIAGEWAY_GAP_METERS = 35;
const MIN_OPPOSITE_ANGLE_DEGREES = 150;

/**
 * Returns the positions in the directed graph at which traffic passes `event`, or `null` when no
 * road is near it. The list is empty when no nearby road runs in the event's direction.
 */
export function findEventAnchors(graph: RoadGraph, event: RoadEvent): EdgePosition[] | null {
  const projections = graph.findNearbyEdges(event, MAX_ROAD_DISTANCE_METERS);
  if (projections.length === 0) return null;
  const aligned = projections.filter(({ segment }) =>
    affectsDirection(event, segment.bearingDegrees),
  );
  const [nearest] = aligned;
  if (!nearest) return [];
  const anchors = aligned.filter(
    ({ distanceMeters }) => distanceMeters <= nearest.distanceMeters + JUNCTION_TOLERANCE_METERS,
  );
  if (event.heading !== undefined) return anchors;
  return [...anchors, ...anchors.flatMap((anchor) => findOppositeCarriageway(graph, anchor) ?? [])];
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
