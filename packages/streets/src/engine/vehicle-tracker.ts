import { getHeadingDifferenceDegrees, type Coordinates, type LocationFix } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { catchStreetFileError } from '../format/street-file-error';
import { createMapMatcher, type RoadMatch } from '../matching/map-matcher';
import { createFixObserver, MIN_MOVING_SPEED_MPS, type Observation } from '../matching/observation';
import type { Edge } from '../network/edge';
import type { RoadGraph } from '../network/road-graph';
import { KMH_PER_MPS } from './alert-rules';
import { measureTunnelAhead } from './horizon';

const OFF_ROAD_DELAY_MS = 10 * SECOND_MS;
const SPEED_MARGIN_SIGMAS = 0.5;
const MIN_REVERSAL_DEGREES = 135;
const MIN_TURN_DEGREES = 45;
/** A car that stays within the position error for this long is standing. */
const MIN_STANDSTILL_MS = 15 * SECOND_MS;
/** A longer time between two fixes is an outage rather than the receiver's rate. */
const MAX_FIX_INTERVAL_SECONDS = 10;
/** Reception can end this long before the portal. */
const TUNNEL_APPROACH_SECONDS = 2;
const BUILT_UP_MAX_SPEED_KMH = 60;
const BUILT_UP_DELAY_MS = 30 * SECOND_MS;

export interface VehicleState {
  timestampMs: number;
  position: Coordinates;
  speedKmh: number | null;
  /** The speed that sets the lead. An estimated speed errs high, so that its alert is not late. */
  leadSpeedKmh: number;
  headingDegrees: number | null;
  /** The expected time until the next fix. */
  fixIntervalSeconds: number;
  /** The distance to the exit of a tunnel that the car is about to enter, else 0. */
  tunnelExitMeters: number;
  match: RoadMatch | null;
  /** The edge of the latest match. */
  lastEdge: Edge | undefined;
  /** The car has left the mapped roads, as opposed to a few fixes having missed them. */
  isOffRoad: boolean;
  /** The car has not moved yet, or the match has turned as drift at a standstill would turn it. */
  isDirectionUncertain: boolean;
  isInBuiltUpArea: boolean;
  isStreetDataUnavailable: boolean;
}

/** The returned function takes fixes in strictly ascending order of time. */
export function createVehicleTracker(
  graph: RoadGraph | undefined,
): (fix: LocationFix) => VehicleState {
  const observeFix = createFixObserver();
  const matcher = graph && createMapMatcher(graph);
  let lastEdge: Edge | undefined;
  let unmatchedSinceMs: number | undefined;
  let slowSinceMs: number | undefined;
  let headingDegrees: number | null = null;
  let isInBuiltUpArea = false;

  return (fix) => {
    const { timestampMs } = fix;
    const observation = observeFix(fix);
    const { elapsedSeconds } = observation;
    const fixIntervalSeconds = elapsedSeconds > MAX_FIX_INTERVAL_SECONDS ? 1 : elapsedSeconds;
    const lookupResult =
      matcher && catchStreetFileError(() => matcher.matchObservation(observation));
    const isStreetDataUnavailable = lookupResult === undefined;
    const match = lookupResult ?? null;
    const isTurnUncertain = match !== null && isUnconfirmedTurn(observation, match);

    const { speedKmh, leadSpeedKmh } = resolveSpeeds(observation, match);
    const isSlow = (speedKmh ?? 0) < BUILT_UP_MAX_SPEED_KMH;
    slowSinceMs = isSlow ? (slowSinceMs ?? timestampMs) : undefined;
    if (observation.headingDegrees !== null && !isTurnUncertain) {
      headingDegrees = match?.bearingDegrees ?? observation.headingDegrees;
    }
    unmatchedSinceMs = match ? undefined : (unmatchedSinceMs ?? timestampMs);
    const unmatchedDurationMs = timestampMs - (unmatchedSinceMs ?? timestampMs);
    if (match) {
      lastEdge = match.edge;
      const slowDurationMs = timestampMs - (slowSinceMs ?? timestampMs);
      isInBuiltUpArea = lastEdge.road.isBuiltUp && slowDurationMs >= BUILT_UP_DELAY_MS;
    }

    return {
      timestampMs,
      position: match?.position ?? { lat: fix.lat, lon: fix.lon },
      speedKmh,
      leadSpeedKmh,
      headingDegrees,
      fixIntervalSeconds,
      tunnelExitMeters: graph && match ? findTunnelExitMeters(graph, match, fixIntervalSeconds) : 0,
      match,
      lastEdge,
      isOffRoad: isStreetDataUnavailable || unmatchedDurationMs >= OFF_ROAD_DELAY_MS,
      isDirectionUncertain: isTurnUncertain || headingDegrees === null,
      isInBuiltUpArea,
      isStreetDataUnavailable,
    };
  };
}

function findTunnelExitMeters(
  graph: RoadGraph,
  match: RoadMatch,
  fixIntervalSeconds: number,
): number {
  const approachMeters = match.speedMps * (fixIntervalSeconds + TUNNEL_APPROACH_SECONDS);
  return catchStreetFileError(() => measureTunnelAhead(graph, match, approachMeters)) ?? 0;
}

function resolveSpeeds({ fix, speedMps }: Observation, match: RoadMatch | null) {
  // The filter's speed is smoother than the derived one, but it never settles at zero.
  if (match && fix.speedMps === null && (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS) {
    return {
      speedKmh: KMH_PER_MPS * match.speedMps,
      leadSpeedKmh: KMH_PER_MPS * (match.speedMps + SPEED_MARGIN_SIGMAS * match.speedSigmaMps),
    };
  }
  const speedKmh = speedMps === null ? null : KMH_PER_MPS * speedMps;
  return { speedKmh, leadSpeedKmh: speedKmh ?? 0 };
}

function isUnconfirmedTurn(
  { fix, coarseHeadingDegrees, coarseHeadingAgeMs }: Observation,
  match: RoadMatch,
): boolean {
  if (fix.headingDegrees !== null || coarseHeadingDegrees === null) return false;
  const minDegrees =
    coarseHeadingAgeMs >= MIN_STANDSTILL_MS ? MIN_TURN_DEGREES : MIN_REVERSAL_DEGREES;
  return getHeadingDifferenceDegrees(coarseHeadingDegrees, match.bearingDegrees) > minDegrees;
}
