import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { getBearingDegrees, getDisplacement, getLengthMeters } from '../geometry';
import { projectOntoEdge, type Edge, type EdgeProjection } from './edge';
import type { RoadGraph } from './road-graph';

const MAX_ROAD_DISTANCE_METERS = 40;
/** Covers the rounding of vertices, so that an endpoint at a junction is on all of its roads. */
const TIE_MARGIN_METERS = 1;
/** Bounds the search for a destination that cannot be reached. */
const MAX_EXPANDED_EDGE_COUNT = 20_000;
/** Slightly more than the ratio of a semicircle to its chord. */
const MAX_DETOUR_RATIO = 1.6;
/** Up to this length, a chord approximates the direction of its road. */
const MAX_CHORD_METERS = 200;

interface SearchNode {
  edge: Edge;
  previous: SearchNode | undefined;
  /** From the origin to the start of `edge`. Negative for the origin's own edge. */
  startMeters: number;
  /** A lower bound of the route's length, which is exact when `isDestination`. */
  estimateMeters: number;
  isDestination: boolean;
}

function findNearestEdges(graph: RoadGraph, position: Coordinates): EdgeProjection[] {
  const projections = graph.findNearbyEdges(position, MAX_ROAD_DISTANCE_METERS);
  return projections.filter(
    ({ distanceMeters }) => distanceMeters <= projections[0]!.distanceMeters + TIE_MARGIN_METERS,
  );
}

function listRouteEdges(lastNode: SearchNode): Edge[] {
  const edges: Edge[] = [];
  for (let node: SearchNode | undefined = lastNode; node; node = node.previous) {
    edges.push(node.edge);
  }
  return edges.reverse();
}

/** Returns the edges of the shortest legal route by A* search, or none if it finds no route. */
export function findShortestRoute(
  graph: RoadGraph,
  origin: Coordinates,
  destination: Coordinates,
  isUsable: (edge: Edge) => boolean = () => true,
): Edge[] {
  const targets = findNearestEdges(graph, destination);
  const expandedKeys = new Set<number>();
  const frontier: SearchNode[] = [];

  function addNode(edge: Edge, startMeters: number, previous?: SearchNode): void {
    if (!isUsable(edge)) return;
    const target = targets.find((candidate) => candidate.edge.key === edge.key);
    const isDestination = target !== undefined && startMeters + target.offsetMeters >= 0;
    const remainingMeters = isDestination
      ? target.offsetMeters
      : edge.lengthMeters + getDistanceMeters(edge.segments.at(-1)!.end, destination);
    const estimateMeters = startMeters + remainingMeters;
    const index = frontier.findLastIndex((node) => node.estimateMeters > estimateMeters);
    frontier.splice(index + 1, 0, { edge, previous, startMeters, estimateMeters, isDestination });
  }

  for (const { edge, offsetMeters } of findNearestEdges(graph, origin)) {
    // An edge that ends at the origin is not driven.
    if (edge.lengthMeters - offsetMeters > TIE_MARGIN_METERS) addNode(edge, -offsetMeters);
  }
  while (frontier.length > 0 && expandedKeys.size < MAX_EXPANDED_EDGE_COUNT) {
    const node = frontier.pop()!;
    if (node.isDestination) return listRouteEdges(node);
    if (expandedKeys.has(node.edge.key)) continue;
    expandedKeys.add(node.edge.key);
    for (const { edge } of graph.getJunction(node.edge).exits) {
      addNode(edge, node.startMeters + node.edge.lengthMeters, node);
    }
  }
  return [];
}

/**
 * Returns the bearing at `position` of the traffic from `origin` to `destination`, if it passes
 * there. The straight line between the two would be wrong on a bend.
 */
export function findTrafficBearing(
  graph: RoadGraph,
  { origin, destination }: { origin: Coordinates; destination: Coordinates },
  position: Coordinates,
): number | undefined {
  const route = findShortestRoute(graph, origin, destination);
  const [nearest] = route
    .map((edge) => projectOntoEdge(edge, position))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_ROAD_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  if (!nearest) return undefined;

  const chord = getDisplacement(origin, destination);
  const chordMeters = getLengthMeters(chord);
  const innerMeters = route.slice(1, -1).reduce((sum, edge) => sum + edge.lengthMeters, 0);
  if (innerMeters <= MAX_DETOUR_RATIO * chordMeters) return nearest.segment.bearingDegrees;
  // A detour shows that an endpoint lies on the wrong carriageway or side of a roundabout.
  return chordMeters <= MAX_CHORD_METERS ? getBearingDegrees(chord) : undefined;
}
