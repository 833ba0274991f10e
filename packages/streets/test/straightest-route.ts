import { getDistanceMeters, getHeadingDifferenceDegrees, type Coordinates } from '@guide/core/geo';
import { getReverseKey, type Edge, type EdgePosition } from '../src/network/edge';
import type { RoadGraph } from '../src/network/road-graph';

const NODE_RADIUS_METERS = 0.05;
const MAX_TURN_DEGREES = 120;

/**
 * Returns a legal route through `origin` that takes the straightest way at each junction. It uses
 * geometry alone, so it is independent of the engine's idea of a road's continuation.
 */
export function traceStraightestRoute(
  graph: RoadGraph,
  origin: EdgePosition,
  { beforeMeters, afterMeters }: { beforeMeters: number; afterMeters: number },
): Coordinates[] {
  const edges = [origin.edge];
  const isOnRoute = (edge: Edge) =>
    edges.some(({ key }) => key === edge.key || key === getReverseKey(edge));

  function findStraightestEdge(
    node: Coordinates,
    getTurn: (edge: Edge) => number,
  ): Edge | undefined {
    return graph
      .findNearbyEdges(node, NODE_RADIUS_METERS)
      .map(({ edge }) => edge)
      .filter((edge) => getTurn(edge) <= MAX_TURN_DEGREES && !isOnRoute(edge))
      .sort((first, second) => getTurn(first) - getTurn(second))[0];
  }

  for (let lengthMeters = origin.offsetMeters; lengthMeters < beforeMeters;) {
    const next = edges[0]!;
    const edge = findStraightestEdge(next.segments[0]!.start, (entry) =>
      getTurnDegrees(entry, next),
    );
    if (!edge) break;
    edges.unshift(edge);
    lengthMeters += edge.lengthMeters;
  }
  for (
    let lengthMeters = origin.edge.lengthMeters - origin.offsetMeters;
    lengthMeters < afterMeters;
  ) {
    const previous = edges.at(-1)!;
    const edge = findStraightestEdge(previous.segments.at(-1)!.end, (exit) =>
      getTurnDegrees(previous, exit),
    );
    if (!edge) break;
    edges.push(edge);
    lengthMeters += edge.lengthMeters;
  }
  const segments = edges.flatMap((edge) => edge.segments);
  return [segments[0]!.start, ...segments.map(({ end }) => end)];
}

/** Infinite when `exit` does not start where `entry` ends. */
function getTurnDegrees(entry: Edge, exit: Edge): number {
  const lastSegment = entry.segments.at(-1)!;
  const firstSegment = exit.segments[0]!;
  if (getDistanceMeters(lastSegment.end, firstSegment.start) > NODE_RADIUS_METERS) return Infinity;
  return getHeadingDifferenceDegrees(lastSegment.bearingDegrees, firstSegment.bearingDegrees);
}
