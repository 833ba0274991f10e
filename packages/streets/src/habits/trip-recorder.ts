import { getDistanceMeters } from '@guide/core/geo';
import { sumWeights } from '../matching/hypothesis';
import type { RoadMatch } from '../matching/map-matcher';
import type { Edge } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { createTurn, type Turn } from './trip';

const MIN_EDGE_PROBABILITY = 0.9;
/** About 10 km/h, which excludes a walk with drive mode left on. */
const MIN_DRIVING_SPEED_MPS = 2.8;
/** A later match can replace this many edges, which covers a wrong branch at a fork. */
const REVISABLE_EDGE_COUNT = 8;
/** Bounds the search for the edges between two matches, as in a tunnel. */
const MAX_EXPANDED_EDGE_COUNT = 40;
const MAX_DETOUR_RATIO = 1.5;
const DETOUR_MARGIN_METERS = 30;
/** Keeps one long journey from displacing the rest of the history. */
const MAX_TRIP_TURN_COUNT = 5000;

interface TripRecorder {
  observeMatch(match: RoadMatch): void;
  listTurns(): Turn[];
}

/** Joins the confident matches of one drive into a connected route. */
export function createTripRecorder(graph: RoadGraph): TripRecorder {
  const finalTurns: Turn[] = [];
  let recentEdges: Edge[] = [];

  /** Returns `recentEdges` with the shortest possible tail replaced by a route to `target`. */
  function extendRecentEdges(target: Edge): Edge[] | undefined {
    const targetIndex = recentEdges.findIndex(({ key }) => key === target.key);
    if (targetIndex >= 0) return recentEdges.slice(0, targetIndex + 1);
    const targetStart = target.segments[0]!.start;
    const getGapMeters = (edge: Edge) => getDistanceMeters(edge.segments.at(-1)!.end, targetStart);

    let expandedCount = 0;
    for (let edgeCount = recentEdges.length; edgeCount > 0; edgeCount--) {
      const gapMeters = getGapMeters(recentEdges[edgeCount - 1]!);
      const maxMeters = MAX_DETOUR_RATIO * gapMeters + DETOUR_MARGIN_METERS;
      const frontier = [
        { edges: recentEdges.slice(0, edgeCount), lengthMeters: 0, estimateMeters: gapMeters },
      ];
      while (frontier.length > 0 && expandedCount++ < MAX_EXPANDED_EDGE_COUNT) {
        const route = frontier.pop()!;
        for (const { edge } of graph.getJunction(route.edges.at(-1)!).exits) {
          const edges = [...route.edges, edge];
          if (edge.key === target.key) return edges;
          const lengthMeters = route.lengthMeters + edge.lengthMeters;
          const estimateMeters = lengthMeters + getGapMeters(edge);
          if (estimateMeters <= maxMeters) frontier.push({ edges, lengthMeters, estimateMeters });
        }
        frontier.sort((first, second) => second.estimateMeters - first.estimateMeters);
      }
    }
    return undefined;
  }

  return {
    observeMatch({ edge, speedMps, hypotheses }) {
      if (speedMps < MIN_DRIVING_SPEED_MPS || edge.key === recentEdges.at(-1)?.key) return;
      const probability = sumWeights(hypotheses.filter((other) => other.edge.key === edge.key));
      if (probability < MIN_EDGE_PROBABILITY || finalTurns.length >= MAX_TRIP_TURN_COUNT) return;
      const edges = extendRecentEdges(edge);
      // Without a connection, as after a U-turn or an unmapped road, the trip has a gap.
      finalTurns.push(
        ...createTurns(edges ? edges.slice(0, 1 - REVISABLE_EDGE_COUNT) : recentEdges),
      );
      recentEdges = edges ? edges.slice(-REVISABLE_EDGE_COUNT) : [edge];
    },

    listTurns: () => [...finalTurns, ...createTurns(recentEdges)],
  };
}

function createTurns(edges: readonly Edge[]): Turn[] {
  return edges.slice(1).map((exit, index) => createTurn(edges[index]!, exit));
}
