import type { LocationFix } from '@guide/core/geo';
import {
  createParkingDetector,
  type TripEvent,
} from '../src/features/trip/service/parking-detector';

/** Runs a new detector. Without `roadClass` it applies its shortest durations. */
export function detectTripEvents(
  fixes: LocationFix[],
  roadClass: 'motorway' | 'primary' | null = null,
): (TripEvent & { timestampMs: number })[] {
  const detector = createParkingDetector();
  return fixes.flatMap((fix) => {
    const event = detector.processFix(fix, roadClass);
    return event ? { ...event, timestampMs: fix.timestampMs } : [];
  });
}
