import {
  getDistanceMeters,
  getHeadingDifferenceDegrees,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@guide/core/geo';
import type { StreetNetwork } from '@guide/streets';

/** Alerts ignore a road that is farther from an event. */
const MAX_ROAD_DISTANCE_METERS = 40;
/** Added to the distance of a road that is perpendicular to the direction of travel. */
const CROSSING_PENALTY_METERS = 30;

export const ROAD_SIDES = ['own', 'opposite', 'both'] as const;
export type RoadSide = (typeof ROAD_SIDES)[number];

/** Returns a report's `heading`. Without `ownHeading`, no side is known, so it affects both. */
export function getSideHeading(side: RoadSide, ownHeading: number | undefined): number | undefined {
  if (side === 'both' || ownHeading === undefined) return undefined;
  return Math.round(ownHeading + (side === 'opposite' ? 180 : 0)) % 360;
}

/**
 * Returns the heading of the reporter's side of the road at `position`: that nearest to
 * `travelHeading`, or for a reporter who stands, that of the traffic on the side of `position`.
 */
export function findOwnHeading(
  { graph }: StreetNetwork,
  position: Coordinates,
  travelHeading: number | undefined,
): number | undefined {
  const candidates = graph
    .findNearbyEdges(position, MAX_ROAD_DISTANCE_METERS)
    .map(({ segment: { start, bearingDegrees }, distanceMeters }) => {
      const measureFromSide = (angleDegrees: number) =>
        getDistanceMeters(
          position,
          offsetCoordinates(start, bearingDegrees + angleDegrees, MAX_ROAD_DISTANCE_METERS),
        );
      // Traffic keeps right. This only separates the two directions of one road, which are equally near.
      const sidePenaltyMeters = measureFromSide(90) <= measureFromSide(-90) ? 0 : 0.1;
      const crossingRatio =
        Math.sin((bearingDegrees - (travelHeading ?? bearingDegrees)) * RADIANS_PER_DEGREE) ** 2;
      return {
        bearingDegrees,
        costMeters: distanceMeters + sidePenaltyMeters + crossingRatio * CROSSING_PENALTY_METERS,
      };
    });
  const [best] = candidates.sort((first, second) => first.costMeters - second.costMeters);
  if (!best) return travelHeading;
  const isOncoming =
    getHeadingDifferenceDegrees(best.bearingDegrees, travelHeading ?? best.bearingDegrees) > 90;
  return getSideHeading(isOncoming ? 'opposite' : 'own', best.bearingDegrees);
}
