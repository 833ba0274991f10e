import { offsetCoordinates, type Coordinates, type LocationFix } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { SECOND_MS } from '@guide/core/time';
import { KMH_PER_MPS } from '../src/engine/alert-rules';
import { getBearingDegrees, getDisplacement, getLengthMeters } from '../src/geometry';
import { convertPath, convertToCoordinates, type Path, type Point } from './test-network';

const TEST_START_TIME_MS = Date.parse('2027-01-01T08:00:00Z');
const NOISE_CORRELATION = 0.95;
/** Gives a fix that falls exactly on a corner to the next leg. */
const ROUNDING_MARGIN_METERS = 1e-6;

interface DriveOptions {
  speedKmh?: number;
  startTimeMs?: number;
}

/** Returns a reviewed fixed camera that affects both directions, unless `overrides` differ. */
export function createTestEvent(point: Point, overrides: Partial<RoadEvent> = {}): RoadEvent {
  const createdAt = new Date(0).toISOString();
  return {
    id: 'camera',
    type: 'speedcam',
    ...convertToCoordinates(point),
    street: '',
    isFixed: true,
    isReviewed: true,
    createdAt,
    validFrom: createdAt,
    confirmations: 0,
    goneVotes: 0,
    status: 'active',
    ...overrides,
  };
}

/** Returns one exact fix per second along `route`, at constant speed. */
export function simulateRoute(
  route: readonly Coordinates[],
  { speedKmh = 54, startTimeMs = TEST_START_TIME_MS }: DriveOptions = {},
): LocationFix[] {
  const speedMps = speedKmh / KMH_PER_MPS;
  const fixes: LocationFix[] = [];
  let offsetMeters = 0;
  route.slice(1).forEach((end, index) => {
    const start = route[index]!;
    const leg = getDisplacement(start, end);
    const headingDegrees = getBearingDegrees(leg);
    for (; offsetMeters < getLengthMeters(leg) - ROUNDING_MARGIN_METERS; offsetMeters += speedMps) {
      fixes.push({
        ...offsetCoordinates(start, headingDegrees, offsetMeters),
        timestampMs: startTimeMs + SECOND_MS * fixes.length,
        accuracyMeters: 6,
        headingDegrees,
        speedMps,
      });
    }
    offsetMeters -= getLengthMeters(leg);
  });
  return fixes;
}

export function simulateDrive(path: Path, options?: DriveOptions): LocationFix[] {
  return simulateRoute(convertPath(path), options);
}

/** Keeps the car at the fix of `index` for `seconds`, and delays the rest of the drive. */
export function insertStop(fixes: LocationFix[], index: number, seconds: number): LocationFix[] {
  const standingFix = { ...fixes[index]!, speedMps: 0, headingDegrees: null };
  const standingFixes = Array.from({ length: seconds }, () => standingFix);
  return [...fixes.slice(0, index + 1), ...standingFixes, ...fixes.slice(index + 1)].map(
    (fix, fixIndex) => ({
      ...fix,
      timestampMs: fixes[0]!.timestampMs + SECOND_MS * fixIndex,
    }),
  );
}

export function removeVelocity(fixes: LocationFix[]): LocationFix[] {
  return fixes.map((fix) => ({ ...fix, speedMps: null, headingDegrees: null }));
}

/** Adds a reproducible position error that drifts, as a receiver's does. */
export function addPositionNoise(
  fixes: LocationFix[],
  { sigmaMeters, seed }: { sigmaMeters: number; seed: number },
): LocationFix[] {
  const drawNormal = createNormalGenerator(seed);
  const drawError = () => sigmaMeters * drawNormal();
  const innovationScale = Math.sqrt(1 - NOISE_CORRELATION ** 2);
  let eastMeters = drawError();
  let northMeters = drawError();
  return fixes.map((fix) => {
    eastMeters = NOISE_CORRELATION * eastMeters + innovationScale * drawError();
    northMeters = NOISE_CORRELATION * northMeters + innovationScale * drawError();
    const position = offsetCoordinates(offsetCoordinates(fix, 90, eastMeters), 0, northMeters);
    return { ...fix, ...position, accuracyMeters: 1.5 * sigmaMeters };
  });
}

/** Returns a generator of standard normal values: Box-Muller over a linear congruential sequence. */
function createNormalGenerator(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  function drawUniform(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (state + 1) / 2 ** 32;
  }
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}
