import { getHeadingDifferenceDegrees } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { createBoundedCache } from '../bounded-cache';
import { catchStreetFileError } from '../format/street-file-error';
import { getBearingDegrees, getDisplacement, getLengthMeters } from '../geometry';
import type { RoadMatch } from '../matching/map-matcher';
import type { Edge, EdgePosition } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { affectsDirection } from './alert-rules';
import { findEventAnchors } from './event-anchors';
import { buildHorizon, findAnchorAhead, type Horizon } from './horizon';
import type { VehicleState } from './vehicle-tracker';

const CONE_HALF_ANGLE_DEGREES = 30;
const MIN_HORIZON_PROBABILITY = 0.005;
const CACHED_EVENT_COUNT = 512;

/** An event that may lie ahead of the car. */
export interface Detection {
  event: RoadEvent;
  distanceMeters: number;
  /** The probability that the car is on a road that leads to the event. */
  probability: number;
  /** The road at the event. Absent when the forward cone found it. */
  edge: Edge | undefined;
}

interface WeightedHorizon {
  horizon: Horizon;
  probability: number;
}

/** The returned function finds which of `events` lie ahead, looking at least `rangeMeters` far. */
export function createEventDetector(graph: RoadGraph | undefined) {
  const anchorCache = createBoundedCache<string, EdgePosition[] | null>(CACHED_EVENT_COUNT);

  return (vehicle: VehicleState, events: RoadEvent[], rangeMeters: number): Detection[] => {
    const { match } = vehicle;
    const detectAllInCone = () => events.flatMap((event) => detectInCone(vehicle, event) ?? []);
    if (events.length === 0) return [];
    if (!graph || !match) return detectAllInCone();

    const detections = catchStreetFileError(() => {
      const horizons = buildLikelyHorizons(graph, match, rangeMeters);
      return events.flatMap((event) => {
        // Keyed by geometry, so that an entry outlives a refresh of the list but not a moved pin.
        const key = `${event.lat},${event.lon},${event.heading}`;
        const anchors = anchorCache.getOrCreate(key, () => findEventAnchors(graph, event));
        return (
          (anchors ? detectOnHorizons(horizons, event, anchors) : detectInCone(vehicle, event)) ??
          []
        );
      });
    });
    return detections ?? detectAllInCone();
  };
}

function buildLikelyHorizons(
  graph: RoadGraph,
  match: RoadMatch,
  lengthMeters: number,
): WeightedHorizon[] {
  return match.hypotheses
    .filter(({ weight }) => weight >= MIN_HORIZON_PROBABILITY)
    .map(({ edge, estimate, weight }) => ({
      horizon: buildHorizon(graph, { edge, offsetMeters: estimate.offsetMeters }, lengthMeters),
      probability: weight,
    }));
}

/** The distance is that on the most likely horizon that holds the event. */
function detectOnHorizons(
  horizons: WeightedHorizon[],
  event: RoadEvent,
  anchors: EdgePosition[],
): Detection | undefined {
  let detection: Detection | undefined;
  for (const { horizon, probability } of horizons) {
    const anchor = findAnchorAhead(horizon, anchors);
    if (!anchor) continue;
    detection ??= {
      event,
      distanceMeters: anchor.distanceMeters,
      probability: 0,
      edge: anchor.edge,
    };
    detection.probability += probability;
  }
  return detection;
}

function detectInCone(
  { position, headingDegrees }: VehicleState,
  event: RoadEvent,
): Detection | undefined {
  if (headingDegrees === null || !affectsDirection(event, headingDegrees)) return undefined;
  const displacement = getDisplacement(position, event);
  const angleDegrees = getHeadingDifferenceDegrees(headingDegrees, getBearingDegrees(displacement));
  if (angleDegrees > CONE_HALF_ANGLE_DEGREES) return undefined;
  return { event, distanceMeters: getLengthMeters(displacement), probability: 1, edge: undefined };
}
