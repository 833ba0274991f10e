import { getDisplacement, getLengthMeters, type Vector } from '../geometry';
import { sumWeights } from '../matching/hypothesis';
import { getCoordinatesAt, getRank, getReverseKey, type Edge } from '../network/edge';
import type { Junction } from '../network/junction';
import type { LocatedTurn } from './turn-locator';

// Log-odds of an exit, from a logit model of 1,857 choices at junctions new to simulated commuters.
const LOG_ODDS_PER_DEGREE = -0.01;
const LOG_ODDS_PER_RANK = -0.65;
/** For an exit in the trip's general direction. The opposite direction has the negative. */
const ALIGNMENT_LOG_ODDS = 0.9;
const DRIVEN_EXIT_LOG_ODDS = 0.4;
/** A driver tends to return the way that they came. */
const REVERSED_ENTRY_LOG_ODDS = 1.5;
const ALIGNMENT_BASELINE_METERS = 30;

/**
 * Returns `exits` with the probabilities that hold before any trip from the same entry is counted.
 * `turns` are the earlier ones at this junction, and `travel` is the recent displacement of the car.
 */
export function computeExitPriors(
  exits: Junction['exits'],
  turns: LocatedTurn[],
  travel: Vector,
): Junction['exits'] {
  const weightedExits = exits.map(({ edge, turnDegrees }) => {
    const isDriven = turns.some(({ exitKey }) => exitKey === edge.key);
    const isReversed = turns.some(({ entryKey }) => entryKey === getReverseKey(edge));
    const logOdds =
      LOG_ODDS_PER_DEGREE * turnDegrees +
      LOG_ODDS_PER_RANK * getRank(edge) +
      ALIGNMENT_LOG_ODDS * getAlignment(edge, travel) +
      DRIVEN_EXIT_LOG_ODDS * Number(isDriven) +
      REVERSED_ENTRY_LOG_ODDS * Number(isReversed);
    return { edge, turnDegrees, weight: Math.exp(logOdds) };
  });
  const totalWeight = sumWeights(weightedExits);
  return weightedExits.map(({ edge, turnDegrees, weight }) => ({
    edge,
    turnDegrees,
    probability: weight / totalWeight,
  }));
}

/** Returns the cosine of the angle between `travel` and the start of `exit`, or 0 without travel. */
function getAlignment(exit: Edge, travel: Vector): number {
  const chord = getDisplacement(
    exit.segments[0]!.start,
    getCoordinatesAt(exit, ALIGNMENT_BASELINE_METERS),
  );
  const scale = getLengthMeters(chord) * getLengthMeters(travel);
  return scale > 0 ? (chord.east * travel.east + chord.north * travel.north) / scale : 0;
}
