import { getDistanceMeters, type Coordinates, type LocationFix } from '@guide/core/geo';
import { MINUTE_MS, SECOND_MS } from '@guide/core/time';
import type { DriveState } from '@guide/streets';
import {
  classifyWindow,
  MAX_WINDOW_DURATION_MS,
  WINDOW_DURATION_MS,
  type MotionWindow,
} from './motion-window';

type RoadClass = DriveState['roadClass'];

/** Longer than the cycle of a traffic light. */
const MIN_STANDING_DURATION_MS = 3 * MINUTE_MS;
/** A queue can crawl ahead at walking pace, but never backwards. */
const MIN_WALKING_DURATION_MS = { backwards: 30 * SECOND_MS, onwards: 90 * SECOND_MS };
const MIN_WALKING_DISTANCE_METERS = 35;
/** With sparse fixes, one long window can average a stop and a start to walking pace. */
const MIN_WALKING_WINDOW_COUNT = 3;
/** The walk is within 70° of the direction from which the car came. */
const MIN_BACKWARDS_COSINE = 0.35;
/** A queue starts to crawl within 45° of the car's direction. */
const MAX_QUEUE_COSINE = -0.7;
/** Extends the durations where a standing car is more likely to be in a queue. */
const DURATION_FACTORS: Partial<Record<NonNullable<RoadClass>, number>> = {
  motorway: Infinity,
  trunk: Infinity,
  primary: 1.5,
  secondary: 1.5,
};
const QUEUE = { minStopCount: 3, maxStopSpacingMeters: 100, durationFactor: 3 };
/** Indoors, a position without a speed can jump across a block. */
const MIN_DEPARTURE_METERS = { withSpeed: 100, withoutSpeed: 300 };
/** After a walk, a ride that starts farther from the car may be a bus, a tram or a taxi. */
const MAX_BOARDING_DISTANCE_METERS = 75;

/** `alighted` ends a `boarded` ride that may have been the car itself, leaving a queue. */
export interface Arrival {
  type: 'parked' | 'alighted';
  position: Coordinates;
}

/** `boarded` is a ride that began away from the car: public transport, or a garage's distant exit. */
export type TripEvent = { type: 'departed' | 'boarded' } | Arrival;

/** Consecutive windows with the same motion. */
interface MotionRun extends MotionWindow {
  windowCount: number;
  /** The run follows a walk with neither a standstill nor a signal loss between them. */
  continuesWalk: boolean;
}

interface DrivingPhase {
  name: 'driving';
  /** Lies behind the car. */
  approachFix: LocationFix;
  /** The first standstill since the car last drove. */
  stopFix: LocationFix | null;
  previousStopFix: LocationFix | null;
  /** The number of closely spaced stops up to `stopFix`. */
  queueStopCount: number;
}

interface ParkedPhase {
  name: 'parked';
  /** `null` at the start of a drive, where any ride counts as a departure. */
  carPosition: Coordinates | null;
  hasWalked: boolean;
  /** Where the current ride began. */
  boardingFix: LocationFix | null;
  /** Whether `boarded` was emitted for the current ride. */
  hasBoarded: boolean;
  /** Lies behind the car, for as long as a queue could explain the stop and the walk. */
  queueApproachFix?: LocationFix;
  /** Follows a `boarded` ride that may be that queue. */
  ride?: DrivingPhase;
}

function createDrivingPhase({ startFix, stopFix }: MotionWindow): DrivingPhase {
  return {
    name: 'driving',
    approachFix: startFix,
    stopFix,
    previousStopFix: null,
    queueStopCount: 0,
  };
}

function createParkedPhase(carPosition: Coordinates | null, hasWalked = false): ParkedPhase {
  return { name: 'parked', carPosition, hasWalked, boardingFix: null, hasBoarded: false };
}

function getDurationMs({ startFix, endFix }: MotionWindow): number {
  return endFix.timestampMs - startFix.timestampMs;
}

function isWalk(run: MotionRun, minDurationMs: number): boolean {
  return (
    run.motion === 'slow' &&
    run.windowCount >= MIN_WALKING_WINDOW_COUNT &&
    getDurationMs(run) >= minDurationMs &&
    getDistanceMeters(run.startFix, run.endFix) >= MIN_WALKING_DISTANCE_METERS
  );
}

function appendWindow(run: MotionRun | null, window: MotionWindow): MotionRun {
  if (run?.motion === window.motion)
    return { ...run, ...window, startFix: run.startFix, windowCount: run.windowCount + 1 };
  const continuesWalk =
    run?.stopFix === null &&
    isWalk(run, MIN_WALKING_DURATION_MS.backwards) &&
    getDurationMs(window) <= MAX_WINDOW_DURATION_MS;
  return { ...window, windowCount: 1, continuesWalk };
}

/** Returns the cosine of the angle at `stop`: 1 straight behind the car, and -1 straight ahead. */
function getWalkCosine(position: Coordinates, stop: Coordinates, approach: Coordinates): number {
  const approachMeters = getDistanceMeters(stop, approach);
  const walkMeters = getDistanceMeters(stop, position);
  return (
    (approachMeters ** 2 + walkMeters ** 2 - getDistanceMeters(approach, position) ** 2) /
    (2 * approachMeters * walkMeters)
  );
}

function trackStop(phase: DrivingPhase, window: MotionWindow): void {
  if (window.motion === 'driving') {
    phase.approachFix = window.startFix;
    phase.previousStopFix = phase.stopFix ?? phase.previousStopFix;
    phase.stopFix = null;
  }
  if (phase.stopFix || !window.stopFix) return;
  const isInQueue =
    phase.previousStopFix !== null &&
    getDistanceMeters(phase.previousStopFix, window.stopFix) <= QUEUE.maxStopSpacingMeters;
  phase.stopFix = window.stopFix;
  phase.queueStopCount = isInQueue ? phase.queueStopCount + 1 : 1;
}

function hasParked(phase: DrivingPhase, run: MotionRun, roadClass: RoadClass): boolean {
  if (!phase.stopFix) return false;
  const factor =
    ((roadClass && DURATION_FACTORS[roadClass]) ?? 1) *
    (phase.queueStopCount >= QUEUE.minStopCount ? QUEUE.durationFactor : 1);
  if (run.motion === 'standing') return getDurationMs(run) >= MIN_STANDING_DURATION_MS * factor;
  return isWalk(
    run,
    getWalkCosine(run.endFix, phase.stopFix, phase.approachFix) > MIN_BACKWARDS_COSINE
      ? MIN_WALKING_DURATION_MS.backwards
      : MIN_WALKING_DURATION_MS.onwards * factor,
  );
}

function trackRide(phase: ParkedPhase, run: MotionRun): void {
  if (isWalk(run, MIN_WALKING_DURATION_MS.backwards)) {
    const { carPosition, hasWalked, queueApproachFix } = phase;
    if (
      !hasWalked &&
      carPosition &&
      queueApproachFix &&
      getWalkCosine(run.endFix, carPosition, queueApproachFix) > MAX_QUEUE_COSINE
    )
      phase.queueApproachFix = undefined;
    phase.hasWalked = true;
    phase.boardingFix = null;
    phase.hasBoarded = false;
  } else if (run.motion === 'driving' && (!phase.boardingFix || isAtCar(phase, run.startFix))) {
    phase.boardingFix = run.startFix;
  }
}

function isAtCar({ carPosition }: ParkedPhase, fix: LocationFix): boolean {
  return (
    carPosition !== null && getDistanceMeters(carPosition, fix) <= MAX_BOARDING_DISTANCE_METERS
  );
}

function classifyRide(phase: ParkedPhase, run: MotionRun): 'none' | 'car' | 'unknownVehicle' {
  const { carPosition, hasWalked, boardingFix } = phase;
  if (run.motion !== 'driving' || run.windowCount < 2 || !boardingFix) return 'none';
  const minMeters = MIN_DEPARTURE_METERS[run.isSpeedMeasured ? 'withSpeed' : 'withoutSpeed'];
  if (getDistanceMeters(boardingFix, run.endFix) < minMeters) return 'none';
  // Boarding a vehicle takes a standstill, so a walk that turns into a ride without one was a crawl.
  if (run.continuesWalk && phase.queueApproachFix && !phase.ride) return 'car';
  return carPosition && hasWalked && !isAtCar(phase, boardingFix) ? 'unknownVehicle' : 'car';
}

/**
 * Detects from one drive's fixes when the car drives off and when it has parked: it stands for longer
 * than traffic explains, or the phone is carried away from it. All timing comes from the fixes.
 */
export function createParkingDetector() {
  let phase: DrivingPhase | ParkedPhase = createParkedPhase(null);
  let run: MotionRun | null = null;
  let windowStartFix: LocationFix | null = null;
  let windowFixes: LocationFix[] = [];

  function processWindow(window: MotionWindow, roadClass: RoadClass): TripEvent | null {
    run = appendWindow(run, window);
    if (phase.name === 'parked') {
      if (phase.ride) {
        trackStop(phase.ride, window);
        const { stopFix } = phase.ride;
        if (stopFix && hasParked(phase.ride, run, roadClass)) {
          phase = { ...phase, queueApproachFix: undefined, ride: undefined };
          return { type: 'alighted', position: stopFix };
        }
      }
      trackRide(phase, run);
      const ride = classifyRide(phase, run);
      if (ride === 'unknownVehicle' && !phase.hasBoarded) {
        phase.hasBoarded = true;
        if (phase.queueApproachFix) phase.ride ??= createDrivingPhase(window);
        return { type: 'boarded' };
      }
      if (ride !== 'car') return null;
      phase = createDrivingPhase(window);
      return { type: 'departed' };
    }

    trackStop(phase, window);
    const { stopFix } = phase;
    if (!stopFix || !hasParked(phase, run, roadClass)) return null;
    phase = { ...createParkedPhase(stopFix), queueApproachFix: phase.approachFix };
    trackRide(phase, run);
    return { type: 'parked', position: stopFix };
  }

  return {
    /** Takes the fixes in order. `roadClass` is that of the road under the car, if there is one. */
    processFix(fix: LocationFix, roadClass: RoadClass): TripEvent | null {
      windowStartFix ??= fix;
      windowFixes.push(fix);
      if (Math.abs(fix.timestampMs - windowStartFix.timestampMs) < WINDOW_DURATION_MS) return null;
      const window = classifyWindow(windowStartFix, windowFixes);
      windowStartFix = fix;
      windowFixes = [];
      return processWindow(window, roadClass);
    },
    assumeParked(carPosition: Coordinates | null): void {
      phase = createParkedPhase(carPosition, phase.name === 'parked' && phase.hasWalked);
      if (run?.motion === 'driving') run = null;
    },
    /** Lets any ride count as a departure. */
    forgetCarPosition(): void {
      if (phase.name === 'parked') phase = createParkedPhase(null);
    },
    /**
     * Returns where the car stopped or, if it was not seen to stop, the last fix. Returns `null` if it
     * has not driven since it last parked.
     */
    finishDrive(): Arrival | null {
      const ride = phase.name === 'driving' ? phase : phase.ride;
      if (!ride || !windowStartFix) return null;
      if (windowFixes.length > 0) trackStop(ride, classifyWindow(windowStartFix, windowFixes));
      const position = ride.stopFix ?? windowFixes.at(-1) ?? windowStartFix;
      return { type: ride === phase ? 'parked' : 'alighted', position };
    },
  };
}
