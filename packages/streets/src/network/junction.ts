import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import { ROAD_CLASSES } from '../format/road-class';
import { getBearingDegrees, getDisplacement } from '../geometry';
import { getCoordinatesAt, getReverseKey, haveCommonRoadNumber, type Edge } from './edge';

/** Turn angles are measured over this distance, since the segment at a node can be very short. */
const TURN_BASELINE_METERS = 15;
const MAX_CONTINUATION_TURN_DEGREES = 35;
const MAX_SAME_ROAD_TURN_DEGREES = 60;
const MIN_FORK_MARGIN_DEGREES = 15;
const CONTINUATION_WEIGHT = 6;
const CLASS_STEP_WEIGHT = 0.7;
const SERVICE_ROAD_WEIGHT = 0.2;
const HAIRPIN_TURN_DEGREES = 135;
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
  const entryBearing = getChordBearing(entry, entry.lengthMeters - TURN_BASELINE_METERS);
  const turns = exitEdges.map((edge) => ({
    edge,
    turnDegrees: getHeadingDifferenceDegrees(entryBearing, getChordBearing(edge, 0)),
  }));
  turns.sort((first, second) => first.turnDegrees - second.turnDegrees);
  const continuation = findContinuation(entry, turns);
  const weights = turns.map((turn) => getExitWeight(entry, turn, continuation));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return {
    exits: turns.map((turn, index) => ({ ...turn, probability: weights[index]! / totalWeight })),
    continuation,
    reverseEdge,
  };
}

function getChordBearing(edge: Edge, startOffsetMeters: number): number {
  const start = getCoordinatesAt(edge, startOffsetMeters);
  const end = getCoordinatesAt(edge, startOffsetMeters + TURN_BASELINE_METERS);
  return getBearingDegrees(getDisplacement(start, end));
}

/** `turns` is in ascending order of angle. */
function findContinuation(entry: Edge, turns: Turn[]): Edge | undefined {
  if (turns.length === 1) return turns[0]?.edge;
  const sameRoadTurns = turns.filter(
    ({ edge, turnDegrees }) => turnDegrees <= MAX_SAME_ROAD_TURN_DEGREES && isSameRoad(entry, edge),
  );
  const [straightest, runnerUp] = sameRoadTurns.length > 0 ? sameRoadTurns : turns;
  if (straightest === undefined) return undefined;
  if (sameRoadTurns.length === 0 && straightest.turnDegrees > MAX_CONTINUATION_TURN_DEGREES) {
    return undefined;
  }
  const marginDegrees = (runnerUp?.turnDegrees ?? Infinity) - straightest.turnDegrees;
  return marginDegrees >= MIN_FORK_MARGIN_DEGREES ? straightest.edge : undefined;
}

function isSameRoad(entry: Edge, exit: Edge): boolean {
  if (entry.road.isLink !== exit.road.isLink) return false;
  return (
    haveCommonRoadNumber(entry, exit) || (entry.name !== undefined && entry.name === exit.name)
  );
}

function getExitWeight(entry: Edge, { edge, turnDegrees }: Turn, continuation?: Edge): number {
  const classStepCount =
    ROAD_CLASSES.indexOf(edge.road.roadClass) - ROAD_CLASSES.indexOf(entry.road.roadClass);
  let weight = CLASS_STEP_WEIGHT ** classStepCount;
  if (edge === continuation) weight *= CONTINUATION_WEIGHT;
  if (edge.road.roadClass === 'service') weight *= SERVICE_ROAD_WEIGHT;
  if (turnDegrees > HAIRPIN_TURN_DEGREES) weight *= HAIRPIN_WEIGHT;
  return weight;
}
