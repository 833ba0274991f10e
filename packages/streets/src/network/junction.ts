import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import { getBearingDegrees, getDisplacement } from '../geometry';
import { getCoordinatesAt, getRank, getReverseKey, haveCommonRoadNumber, type Edge } from './edge';

/** Turn angles are measured over this distance, since a very short segment has no reliable bearing. */
const TURN_BASELINE_METERS = 5;
const MAX_CONTINUATION_TURN_DEGREES = 55;
/** Under a right angle, since a side street often has the name of the street that it leaves. */
const MAX_SAME_ROAD_TURN_DEGREES = 85;
const HAIRPIN_TURN_DEGREES = 135;
/** Keeping the name or number makes up for this much of a turn. */
const SAME_ROAD_BONUS_DEGREES = 40;
/** Each step down to a less important road counts as this much of a turn. */
const RANK_STEP_PENALTY_DEGREES = 10;
const MIN_FORK_MARGIN_DEGREES = 2;

// Factors of an exit's prior probability.
const CONTINUATION_WEIGHT = 2;
const RANK_STEP_WEIGHT = 0.7;
const SERVICE_ROAD_WEIGHT = 0.2;
const HAIRPIN_WEIGHT = 0.3;

interface Turn {
  edge: Edge;
  /** From 0 (straight on) to 180. */
  turnDegrees: number;
}

/** The ways to go on from the end of an edge. */
export interface Junction {
  /** The probabilities, prior to any measurement, add up to 1. Empty at a dead end. */
  exits: (Turn & { probability: number })[];
  /** The exit that a driver takes without a decision. Absent at a T-junction or an even fork. */
  continuation: Edge | undefined;
  /** The entry edge in the opposite direction, which is not among `exits`. Absent when one-way. */
  reverseEdge: Edge | undefined;
}

export function createJunction(entry: Edge, outgoingEdges: Edge[]): Junction {
  const reverseEdge = outgoingEdges.find((edge) => edge.key === getReverseKey(entry));
  const exitEdges = outgoingEdges.filter((edge) => edge !== reverseEdge);
  const entryBearingDegrees = getChordBearingDegrees(
    entry,
    entry.lengthMeters - TURN_BASELINE_METERS,
  );
  const turns = exitEdges.map((edge) => ({
    edge,
    turnDegrees: getHeadingDifferenceDegrees(entryBearingDegrees, getChordBearingDegrees(edge, 0)),
  }));

  const continuation = findContinuation(entry, turns);
  const weights = turns.map((turn) => getExitWeight(entry, turn, continuation));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return {
    exits: turns.map((turn, index) => ({ ...turn, probability: weights[index]! / totalWeight })),
    continuation,
    reverseEdge,
  };
}

function getChordBearingDegrees(edge: Edge, startOffsetMeters: number): number {
  const start = getCoordinatesAt(edge, startOffsetMeters);
  const end = getCoordinatesAt(edge, startOffsetMeters + TURN_BASELINE_METERS);
  return getBearingDegrees(getDisplacement(start, end));
}

function findContinuation(entry: Edge, turns: Turn[]): Edge | undefined {
  // Where the map ends on a divided road, the only exit is a U-turn onto the other carriageway.
  if (turns.length === 1) {
    return turns.find((turn) => turn.turnDegrees <= HAIRPIN_TURN_DEGREES)?.edge;
  }
  const [best, secondBest] = turns
    .flatMap(({ edge, turnDegrees }) => {
      const isOnSameRoad = isSameRoad(entry, edge);
      const maxTurnDegrees = isOnSameRoad
        ? MAX_SAME_ROAD_TURN_DEGREES
        : MAX_CONTINUATION_TURN_DEGREES;
      if (turnDegrees > maxTurnDegrees) return [];
      const bonusDegrees = isOnSameRoad ? SAME_ROAD_BONUS_DEGREES : 0;
      const rankStepCount = Math.max(0, getRank(edge) - getRank(entry));
      return {
        edge,
        costDegrees: turnDegrees - bonusDegrees + rankStepCount * RANK_STEP_PENALTY_DEGREES,
      };
    })
    .sort((first, second) => first.costDegrees - second.costDegrees);
  const isEvenFork =
    best && secondBest && secondBest.costDegrees - best.costDegrees < MIN_FORK_MARGIN_DEGREES;
  return isEvenFork ? undefined : best?.edge;
}

function isSameRoad(entry: Edge, exit: Edge): boolean {
  return (
    haveCommonRoadNumber(entry, exit) || (entry.name !== undefined && entry.name === exit.name)
  );
}

function getExitWeight(entry: Edge, { edge, turnDegrees }: Turn, continuation?: Edge): number {
  let weight = RANK_STEP_WEIGHT ** (getRank(edge) - getRank(entry));
  if (edge === continuation) weight *= CONTINUATION_WEIGHT;
  if (edge.road.roadClass === 'service') weight *= SERVICE_ROAD_WEIGHT;
  if (turnDegrees > HAIRPIN_TURN_DEGREES) weight *= HAIRPIN_WEIGHT;
  return weight;
}
