import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { sumWeights } from '../matching/hypothesis';
import { getCoordinatesAt, type Edge, type EdgePosition } from '../network/edge';
import { listLatestTrips, type RoutePredictor, type WeightedCandidate } from './route-predictor';

/** Covers another parking space, and the first edge of a trip, which precedes its first turn. */
const ORIGIN_RADIUS_METERS = 400;
const MIN_USUAL_TRIP_COUNT = 2;
const MIN_USUAL_PROBABILITY = 1 / 3;
/** The weight of a drive to somewhere new, in trips that match this drive fully. */
const NEW_ROUTE_WEIGHT = 0.5;

/**
 * Returns the trips that the car may be repeating: those that drove `edge`, or else, while the car is
 * still near `origin`, those that started there.
 */
export function listRouteCandidates(
  { history, locator, weighCandidates }: RoutePredictor,
  { origin, position, edge }: { origin: Coordinates; position: Coordinates; edge?: Edge },
): WeightedCandidate[] {
  const turns = edge ? locator.findTurnsFrom(edge).map(({ turn }) => turn) : [];
  if (turns.length > 0) {
    return weighCandidates(
      turns.flatMap((turn) => listLatestTrips(turn).map((trip) => ({ trip, turn }))),
    );
  }
  if (getDistanceMeters(origin, position) > ORIGIN_RADIUS_METERS) return [];
  const originTurns = new Set(history.findTurnsNear(origin, ORIGIN_RADIUS_METERS));
  return weighCandidates(
    history.trips
      .filter((trip) => originTurns.has(trip.turns[0]!))
      .map((trip) => ({ trip, turn: trip.turns[0]! })),
  );
}

/** Returns where the rest of the usual route passes one of `anchors`, if it does. */
export function findAnchorOnUsualRoute(
  { locator }: RoutePredictor,
  candidates: WeightedCandidate[],
  position: Coordinates,
  anchors: EdgePosition[],
): { edge: Edge; distanceMeters: number } | undefined {
  // A newer street file may have split the edge, which leaves a stored turn at only one of its ends.
  const anchorTurns = anchors.flatMap((anchor) => [
    ...locator.findTurnsOnto(anchor.edge).map(({ turn }) => ({ anchor, turn, indexOffset: 0 })),
    ...locator.findTurnsFrom(anchor.edge).map(({ turn }) => ({ anchor, turn, indexOffset: 1 })),
  ]);
  const passes = candidates.flatMap(({ trip: { turns }, turn: nextTurn, weight }) => {
    const firstIndex = turns.indexOf(nextTurn);
    for (const { anchor, turn, indexOffset } of anchorTurns) {
      const lastIndex = turns.indexOf(turn, firstIndex) - indexOffset;
      if (lastIndex >= firstIndex) return { anchor, turns, firstIndex, lastIndex, weight };
    }
    return [];
  });
  const probability = sumWeights(passes) / (sumWeights(candidates) + NEW_ROUTE_WEIGHT);
  if (passes.length < MIN_USUAL_TRIP_COUNT || probability < MIN_USUAL_PROBABILITY) return undefined;

  const { anchor, turns, firstIndex, lastIndex } = passes.reduce((best, next) =>
    next.weight > best.weight ? next : best,
  );
  const points = [
    ...turns.slice(firstIndex, lastIndex + 1),
    getCoordinatesAt(anchor.edge, anchor.offsetMeters),
  ];
  const distanceMeters = points.reduce(
    (sum, point, index) => sum + getDistanceMeters(points[index - 1] ?? position, point),
    0,
  );
  return { edge: anchor.edge, distanceMeters };
}
