import type { LocationFix } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { KMH_PER_MPS } from '../src/engine/alert-rules';
import { getBearingDegrees, getLengthMeters } from '../src/geometry';
import { convertToCoordinates, type Point } from './test-network';

export const TEST_START_TIME_MS = Date.parse('2027-01-01T08:00:00Z');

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

/** Returns one exact fix per second along `path`, at constant speed. */
export function simulateDrive(
  path: readonly Point[],
  { speedKmh = 54, startTimeMs = TEST_START_TIME_MS } = {},
): LocationFix[] {
  const speedMps = speedKmh / KMH_PER_MPS;
  const fixes: LocationFix[] = [];
  let offsetMeters = 0;
  path.slice(1).forEach(([endEast, endNorth], index) => {
    const [east, north] = path[index]!;
    const leg = { east: endEast - east, north: endNorth - north };
    const lengthMeters = getLengthMeters(leg);
    for (; offsetMeters < lengthMeters; offsetMeters += speedMps) {
      const fraction = offsetMeters / lengthMeters;
      fixes.push({
        ...convertToCoordinates([east + fraction * leg.east, north + fraction * leg.north]),
        timestampMs: startTimeMs + 1000 * fixes.length,
        accuracyMeters: 6,
        headingDegrees: getBearingDegrees(leg),
        speedMps,
      });
    }
    offsetMeters -= lengthMeters;
  });
  return fixes;
}
