import { DAY_MS, HOUR_MS } from '@guide/core/time';
import { getDisplacement, type Vector } from '../geometry';
import { sumWeights } from '../matching/hypothesis';
import type { Edge } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { computeExitPriors } from './exit-priors';
import type { HistoryTrip, HistoryTurn, TurnHistory } from './turn-history';
import { createTurnLocator, type LocatedTurn, type TurnLocator } from './turn-locator';

/** The road driven this far back counts 1/e as much toward an overlap as the current one. */
const OVERLAP_DECAY_METERS = 3000;
const OVERLAP_EXPONENT = 6;
/** The weight of a trip that shares only the junction with this drive. */
const MIN_OVERLAP_WEIGHT = 0.05;
/** Each later trip over the same road scales a trip's weight by this, so a new habit soon leads. */
const RECENCY_FACTOR = 0.85;
const MAX_COMPARED_TRIP_COUNT = 24;
const AGE_HALF_LIFE_MS = 90 * DAY_MS;
const START_TIME_SIGMA_HOURS = 2.5;
const OTHER_HOUR_WEIGHT = 0.4;
/** The weight of the exit priors, in trips that match this drive fully. */
const PRIOR_TRIP_WEIGHT = 0.15;
/** The odds of being on an edge grow by this for each trip that drove it. */
const EDGE_ODDS_PER_TRIP = 2;
/** Low enough that a few fixes on another road outweigh any habit. */
const MAX_EDGE_ODDS = 9;

/** An earlier trip that the car may be repeating from `turn` on. */
interface TripCandidate {
  trip: HistoryTrip;
  turn: HistoryTurn;
}

export interface WeightedCandidate extends TripCandidate {
  weight: number;
}

export interface Branch {
  /** Absent when the drive ends before the junction. */
  edge: Edge | undefined;
  turnDegrees: number;
  probability: number;
}

/** Predicts one drive from the earlier trips that resemble it. */
export interface RoutePredictor {
  history: TurnHistory;
  locator: TurnLocator;
  observeEdge(edge: Edge): void;
  /** Keeps the latest candidates, and weighs each from 0 to 1 by its resemblance to this drive. */
  weighCandidates: <T extends TripCandidate>(candidates: T[]) => (T & WeightedCandidate)[];
  /** Returns the alternatives to the continuation of `edge`, which has the remaining probability. */
  listBranches(edge: Edge): Branch[];
  /** Returns how much more likely the car is on `edge` than on a new road that fits the fixes as well. */
  getEdgeOdds(edge: Edge): number;
}

export function listLatestTrips(turn: HistoryTurn): HistoryTrip[] {
  return turn.trips.slice(-MAX_COMPARED_TRIP_COUNT);
}

export function createRoutePredictor(
  graph: RoadGraph,
  history: TurnHistory,
  startedAtMs: number,
): RoutePredictor {
  const locator = createTurnLocator(graph, history);
  const branchesByEdgeKey = new Map<number, Branch[]>();
  // These three sums decay as the car drives on.
  const sharedMetersByTrip = new Map<HistoryTrip, number>();
  let drivenMeters = 0;
  let travel: Vector = { east: 0, north: 0 };
  let lastEdgeKey: number | undefined;

  function getOverlapWeight(trip: HistoryTrip): number {
    if (drivenMeters === 0) return 1;
    const overlap = (sharedMetersByTrip.get(trip) ?? 0) / drivenMeters;
    return MIN_OVERLAP_WEIGHT + (1 - MIN_OVERLAP_WEIGHT) * overlap ** OVERLAP_EXPONENT;
  }

  function weighCandidates<T extends TripCandidate>(candidates: T[]) {
    return [...candidates]
      .sort((first, second) => second.trip.startedAtMs - first.trip.startedAtMs)
      .slice(0, MAX_COMPARED_TRIP_COUNT)
      .map((candidate, index) => ({
        ...candidate,
        weight:
          RECENCY_FACTOR ** index *
          getOverlapWeight(candidate.trip) *
          getTimeWeight(Math.abs(startedAtMs - candidate.trip.startedAtMs)),
      }));
  }

  function computeBranches(entry: Edge): Branch[] {
    const { exits, continuation } = graph.getJunction(entry);
    const junctionTurns = locator.findTurnsAtEnd(entry);
    const turns = locator.findTurnsFrom(entry);
    const endings = locator.findTurnsOnto(entry).flatMap(({ turn }) =>
      listLatestTrips(turn)
        .filter((trip) => trip.turns.at(-1) === turn)
        .map((trip) => ({ trip, turn, exitKey: undefined })),
    );
    const isAlwaysStraight =
      turns.length > 0 && turns.every(({ exitKey }) => exitKey === continuation?.key);
    if (endings.length === 0 && (junctionTurns.length === 0 || isAlwaysStraight)) return [];

    const candidates = weighCandidates([
      ...endings,
      ...turns.flatMap(({ turn, exitKey }) =>
        listLatestTrips(turn).map((trip) => ({ trip, turn, exitKey })),
      ),
    ]);
    const totalWeight = PRIOR_TRIP_WEIGHT + sumWeights(candidates);
    const getTripWeight = (key: number | undefined) =>
      sumWeights(candidates.filter(({ exitKey }) => exitKey === key));
    return [
      { edge: undefined, turnDegrees: 0, probability: getTripWeight(undefined) / totalWeight },
      ...computeExitPriors(exits, junctionTurns, travel)
        .filter(({ edge }) => edge.key !== continuation?.key)
        .map(({ edge, turnDegrees, probability }) => ({
          edge,
          turnDegrees,
          probability: (getTripWeight(edge.key) + PRIOR_TRIP_WEIGHT * probability) / totalWeight,
        })),
    ];
  }

  return {
    history,
    locator,
    weighCandidates,

    observeEdge(edge) {
      if (edge.key === lastEdgeKey) return;
      const trips = new Set(locator.findTurnsFrom(edge).flatMap(({ turn }) => turn.trips));
      const decay = Math.exp(-edge.lengthMeters / OVERLAP_DECAY_METERS);
      sharedMetersByTrip.forEach((meters, trip) => sharedMetersByTrip.set(trip, decay * meters));
      for (const trip of trips) {
        sharedMetersByTrip.set(trip, (sharedMetersByTrip.get(trip) ?? 0) + edge.lengthMeters);
      }
      drivenMeters = decay * drivenMeters + edge.lengthMeters;
      const { east, north } = getDisplacement(edge.segments[0]!.start, edge.segments.at(-1)!.end);
      travel = { east: decay * travel.east + east, north: decay * travel.north + north };
      lastEdgeKey = edge.key;
      branchesByEdgeKey.clear();
    },

    listBranches(edge) {
      const branches = branchesByEdgeKey.get(edge.key) ?? computeBranches(edge);
      branchesByEdgeKey.set(edge.key, branches);
      return branches;
    },

    getEdgeOdds(edge) {
      // The first edge of a trip has no turn onto it, and the last has none from it.
      const tripCount = Math.max(
        countTrips(locator.findTurnsOnto(edge)),
        countTrips(locator.findTurnsFrom(edge)),
      );
      return Math.min(MAX_EDGE_ODDS, 1 + EDGE_ODDS_PER_TRIP * tripCount);
    },
  };
}

function countTrips(turns: LocatedTurn[]): number {
  return turns.reduce((sum, { turn }) => sum + turn.trips.length, 0);
}

/** Favours recent trips, and those that started at this time of day. */
function getTimeWeight(ageMs: number): number {
  const gapHours = Math.min(ageMs % DAY_MS, DAY_MS - (ageMs % DAY_MS)) / HOUR_MS;
  const similarity = Math.exp(-0.5 * (gapHours / START_TIME_SIGMA_HOURS) ** 2);
  return (
    0.5 ** (ageMs / AGE_HALF_LIFE_MS) * (OTHER_HOUR_WEIGHT + (1 - OTHER_HOUR_WEIGHT) * similarity)
  );
}
