import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { RoadEvent } from '@guide/core/road-events';
import { isPossiblyAhead } from './alert-timing';
import type { Detection } from './event-detector';

/** A pass ends this far beyond the closest approach to its event. No jitter moves a car that far. */
const PASS_END_METERS = 80;
/** A car that drove past an event, and did not turn off before it, has it this near its path. */
const MAX_DETOUR_METERS = 25;
/** A car has turned back once it is this much nearer to a passed event than it has been. */
const MIN_RETURN_METERS = 10;
const MAX_DEPARTURE_METERS = 1000;

interface Pass {
  /** The latest detection, and where the car was then. */
  detection: Detection;
  position: Coordinates;
  alertDistanceMeters: number;
  /** The closest approach in a straight line, since the latest detection. */
  minDistanceMeters: number;
  /** The greatest distance in a straight line, since the car went past. */
  departureMeters: number;
  isPassed: boolean;
}

/** Stores each announced event until its pass is complete, so that it alerts once per pass. */
export interface PassTracker {
  isAnnounced(event: RoadEvent): boolean;
  /** Whether `detection` is likely enough to be on the car's path, and has not been passed. */
  isAhead(detection: Detection): boolean;
  startPass(detection: Detection, position: Coordinates): void;
  /** Returns the ids of the events that the car went past since the previous call. */
  updatePasses(detections: Detection[], position: Coordinates): string[];
  /** Returns the distance at which the event of `detection` was announced. */
  getAlertDistanceMeters(detection: Detection): number;
  /** Returns the distance to the farthest announced event. It exceeds the lead after braking. */
  getMaxDistanceMeters(): number;
}

export function createPassTracker(): PassTracker {
  const passByEventId = new Map<string, Pass>();

  function isAhead(detection: Detection): boolean {
    return isPossiblyAhead(detection) && !passByEventId.get(detection.event.id)?.isPassed;
  }

  return {
    isAhead,
    isAnnounced: (event) => passByEventId.has(event.id),
    getAlertDistanceMeters: ({ event, distanceMeters }) =>
      passByEventId.get(event.id)?.alertDistanceMeters ?? distanceMeters,

    startPass(detection, position) {
      passByEventId.set(
        detection.event.id,
        createPass(detection, position, detection.distanceMeters),
      );
    },

    updatePasses(detections, position) {
      const passedIds: string[] = [];
      for (const [eventId, pass] of passByEventId) {
        const detection = detections.find((other) => other.event.id === eventId && isAhead(other));
        if (detection) {
          passByEventId.set(eventId, createPass(detection, position, pass.alertDistanceMeters));
          continue;
        }
        if (!pass.isPassed && hasDrivenPast(pass, position)) {
          pass.isPassed = true;
          passedIds.push(eventId);
        }
        const distanceMeters = getDistanceMeters(position, pass.detection.event);
        pass.minDistanceMeters = Math.min(pass.minDistanceMeters, distanceMeters);
        if (pass.isPassed) pass.departureMeters = Math.max(pass.departureMeters, distanceMeters);
        if (isPassComplete(pass, distanceMeters)) passByEventId.delete(eventId);
      }
      return passedIds;
    },

    getMaxDistanceMeters() {
      let maxMeters = 0;
      for (const { detection } of passByEventId.values())
        maxMeters = Math.max(maxMeters, detection.distanceMeters);
      return maxMeters;
    },
  };
}

function createPass(
  detection: Detection,
  position: Coordinates,
  alertDistanceMeters: number,
): Pass {
  const minDistanceMeters = getDistanceMeters(position, detection.event);
  return {
    detection,
    position,
    alertDistanceMeters,
    minDistanceMeters,
    departureMeters: 0,
    isPassed: false,
  };
}

function isPassComplete(pass: Pass, distanceMeters: number): boolean {
  const endMeters = pass.minDistanceMeters + PASS_END_METERS;
  if (!pass.isPassed) return distanceMeters > endMeters;
  // Where the road loops back, the event is ahead again while the car is still leaving it.
  const isReturning = distanceMeters < pass.departureMeters - MIN_RETURN_METERS;
  // An event that covers a stretch of road has parts all along it, and alerts only once.
  const maxMeters = MAX_DEPARTURE_METERS + (pass.detection.event.extentMeters ?? 0);
  return distanceMeters > maxMeters || (isReturning && pass.departureMeters > endMeters);
}

function hasDrivenPast(pass: Pass, position: Coordinates): boolean {
  const { event } = pass.detection;
  const drivenMeters = getDistanceMeters(pass.position, position);
  const toEventMeters = getDistanceMeters(pass.position, event);
  const detourMeters = toEventMeters + getDistanceMeters(event, position) - drivenMeters;
  return drivenMeters >= toEventMeters && detourMeters <= MAX_DETOUR_METERS;
}
