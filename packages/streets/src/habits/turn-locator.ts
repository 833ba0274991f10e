import { getDistanceMeters, getHeadingDifferenceDegrees, type Coordinates } from '@guide/core/geo';
import { createBoundedCache } from '../bounded-cache';
import type { Edge } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { createTurn, type Turn } from './trip';
import type { HistoryTurn, TurnHistory } from './turn-history';

/** How far a newer street file may have moved a junction, and turned one of its roads. */
const MAX_SHIFT_METERS = 20;
const MAX_ROTATION_DEGREES = 35;
const COST_METERS_PER_DEGREE = 0.3;
const CACHED_TURN_COUNT = 1024;
const CACHED_EDGE_COUNT = 512;

/** A stored turn, with the keys of the edges that it joins in the current street file. */
export interface LocatedTurn {
  turn: HistoryTurn;
  entryKey: number;
  exitKey: number;
}

export interface TurnLocator {
  /** Returns the turns at the end of `edge` and at the junctions beside it. */
  findTurnsAtEnd(edge: Edge): LocatedTurn[];
  /** Returns the turns by which earlier trips left `edge`. */
  findTurnsFrom(edge: Edge): LocatedTurn[];
  /** Returns the turns by which earlier trips entered `edge`. */
  findTurnsOnto(edge: Edge): LocatedTurn[];
}

/** Places stored turns on the graph when they are first needed, so a new file needs no migration. */
export function createTurnLocator(graph: RoadGraph, history: TurnHistory): TurnLocator {
  const turnCache = createBoundedCache<HistoryTurn, LocatedTurn | null>(CACHED_TURN_COUNT);
  const startCache = createBoundedCache<number, LocatedTurn[]>(CACHED_EDGE_COUNT);
  const endCache = createBoundedCache<number, LocatedTurn[]>(CACHED_EDGE_COUNT);

  function findTurnsAt(node: Coordinates): LocatedTurn[] {
    return history
      .findTurnsNear(node, MAX_SHIFT_METERS)
      .flatMap((turn) => turnCache.getOrCreate(turn, () => locateTurn(graph, turn)) ?? []);
  }

  function findTurnsAtEnd(edge: Edge): LocatedTurn[] {
    return endCache.getOrCreate(edge.key, () => findTurnsAt(edge.segments.at(-1)!.end));
  }

  return {
    findTurnsAtEnd,
    findTurnsFrom: (edge) => findTurnsAtEnd(edge).filter(({ entryKey }) => entryKey === edge.key),
    findTurnsOnto: (edge) =>
      startCache.getOrCreate(edge.key, () =>
        findTurnsAt(edge.segments[0]!.start).filter(({ exitKey }) => exitKey === edge.key),
      ),
  };
}

function locateTurn(graph: RoadGraph, turn: HistoryTurn): LocatedTurn | null {
  let best: LocatedTurn | null = null;
  let bestCostMeters = Infinity;
  for (const { edge: entry } of graph.findNearbyEdges(turn, MAX_SHIFT_METERS)) {
    const shiftMeters = getDistanceMeters(turn, entry.segments.at(-1)!.end);
    if (shiftMeters > MAX_SHIFT_METERS || shiftMeters >= bestCostMeters) continue;
    for (const { edge: exit } of graph.getJunction(entry).exits) {
      const costMeters = shiftMeters + getRotationCostMeters(turn, createTurn(entry, exit));
      if (costMeters >= bestCostMeters) continue;
      best = { turn, entryKey: entry.key, exitKey: exit.key };
      bestCostMeters = costMeters;
    }
  }
  return best;
}

function getRotationCostMeters(first: Turn, second: Turn): number {
  const entryDegrees = getHeadingDifferenceDegrees(
    first.entryBearingDegrees,
    second.entryBearingDegrees,
  );
  const exitDegrees = getHeadingDifferenceDegrees(
    first.exitBearingDegrees,
    second.exitBearingDegrees,
  );
  return Math.max(entryDegrees, exitDegrees) > MAX_ROTATION_DEGREES
    ? Infinity
    : COST_METERS_PER_DEGREE * (entryDegrees + exitDegrees);
}
