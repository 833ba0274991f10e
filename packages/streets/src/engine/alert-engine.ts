import type { LocationFix } from '@guide/core/geo';
import { getRoadEventPhase, type RoadEvent } from '@guide/core/road-events';
import { SECOND_MS, type Clock } from '@guide/core/time';
import { describeStreet, type StreetNetwork } from '../network/street-network';
import {
  getCurrentLimit,
  getEventLimit,
  getLeadMeters,
  getNormalLeadMeters,
  getRoadLimit,
  KMH_PER_MPS,
} from './alert-rules';
import type { AlertSettings, DriveState, DriveUpdate, UpcomingEvent } from './drive-state';
import { createEventDetector, type Detection } from './event-detector';
import { createEventIndex } from './event-index';
import { normalizeFixes } from './fix-validation';
import { createPassTracker } from './pass-tracker';
import { createVehicleTracker, type VehicleState } from './vehicle-tracker';

const MAX_FIX_AGE_MS = 10 * SECOND_MS;
/** Keeps an announced event in range when the position estimate steps back. */
const RANGE_MARGIN_METERS = 50;
/** At the full lead an alert can wait for near certainty. Closer in, waiting costs more. */
const FULL_LEAD_PROBABILITY = 0.95;
const SHORT_LEAD_PROBABILITY = 0.85;
const SHORT_LEAD_RATIO = 0.75;

export interface AlertEngineOptions {
  /** Without a network, every alert uses the forward cone. */
  network: StreetNetwork | null;
  settings: AlertSettings;
  /**
   * The clock that stamps the fixes. Detects stale fixes and slow lookups. Without it, the output
   * depends on the inputs alone.
   */
  clock?: Clock;
  /** The true date and time, which a phone's fixes need not carry. Omitted: the time of each fix. */
  referenceClock?: Clock;
}

/** Follows one drive. It starts no timer, and does no I/O beyond reading the street file. */
export interface AlertEngine {
  /** Replaces the events, in constant time. Their validity is checked at the time of each fix. */
  setEvents(events: readonly RoadEvent[]): void;
  setSettings(settings: AlertSettings): void;
  /**
   * Takes a batch in any order, and returns `null` unless it holds a new, usable and current fix.
   * Only the newest fix can alert: the car has already left the positions of the others.
   */
  processFixes(fixes: readonly LocationFix[]): DriveUpdate | null;
}

export function createAlertEngine(options: AlertEngineOptions): AlertEngine {
  const { network, clock, referenceClock } = options;
  const detectEvents = createEventDetector(network?.graph);
  const passTracker = createPassTracker();
  let trackVehicle = createVehicleTracker(network?.graph, clock);
  let { settings } = options;
  let eventIndex = createEventIndex([]);
  let lastFixTimeMs = -Infinity;

  function getAgeMs(timestampMs: number): number {
    return clock ? clock.getTimeMs() - timestampMs : 0;
  }

  /** Without this, one fix dated in the future would make every later one look out of order. */
  function recoverFromClockJump({ timestampMs }: LocationFix): void {
    const isCurrent = clock !== undefined && Math.abs(getAgeMs(timestampMs)) <= MAX_FIX_AGE_MS;
    if (isCurrent && lastFixTimeMs - timestampMs > 2 * MAX_FIX_AGE_MS) {
      trackVehicle = createVehicleTracker(network?.graph, clock);
      lastFixTimeMs = -Infinity;
    }
  }

  function isAlertable(event: RoadEvent, timeMs: number): boolean {
    return (
      settings.alertTypes.includes(event.type) && getRoadEventPhase(event, timeMs) === 'active'
    );
  }

  /** Returns the events ahead, nearest first, and those that the car has just passed. */
  function trackEvents(vehicle: VehicleState) {
    const { position } = vehicle;
    const timeMs = referenceClock?.getTimeMs() ?? vehicle.timestampMs;
    const leadMeters = getNormalLeadMeters(vehicle);
    const rangeMeters =
      Math.max(leadMeters, passTracker.getMaxDistanceMeters()) + RANGE_MARGIN_METERS;
    const events = eventIndex
      .findEventsNear(position, rangeMeters)
      .filter((event) => isAlertable(event, timeMs));
    const detections = detectEvents(vehicle, events, rangeMeters);
    const passedIds = passTracker.updatePasses(detections, position);
    return {
      detections: detections.sort((first, second) => first.distanceMeters - second.distanceMeters),
      passedEvents: events.filter(({ id }) => passedIds.includes(id)),
    };
  }

  function announceDueEvents(
    vehicle: VehicleState,
    detections: Detection[],
    isBuiltUpMode: boolean,
  ): UpcomingEvent[] {
    const ageMs = getAgeMs(vehicle.timestampMs);
    // Just after the match is lost, the cone only keeps the announced events counting down.
    const isRoadUncertain = !vehicle.match && !vehicle.isOffRoad;
    if (isRoadUncertain || vehicle.isDirectionUncertain) return [];
    const drivenSinceFixMeters = (vehicle.leadSpeedKmh / KMH_PER_MPS) * (ageMs / SECOND_MS);

    const alerts: UpcomingEvent[] = [];
    for (const detection of detections) {
      if (passTracker.isAnnounced(detection.event)) continue;
      if (detection.distanceMeters <= drivenSinceFixMeters) continue;
      const upcomingEvent = describeUpcomingEvent(detection, isBuiltUpMode);
      if (isAlertDue(detection, getLeadMeters(vehicle, upcomingEvent.speedLimit, isBuiltUpMode))) {
        passTracker.startPass(detection, vehicle.position);
        alerts.push(upcomingEvent);
      }
    }
    return alerts;
  }

  function processFix(fix: LocationFix, canAlert: boolean): DriveUpdate {
    const vehicle = trackVehicle(fix);
    const isBuiltUpMode = settings.isBuiltUpModeEnabled && vehicle.isInBuiltUpArea;
    const { detections, passedEvents } = trackEvents(vehicle);
    const alerts = canAlert ? announceDueEvents(vehicle, detections, isBuiltUpMode) : [];
    const nextDetection = detections.find((detection) => passTracker.isApproaching(detection));
    const nextEvent = nextDetection && {
      ...describeUpcomingEvent(nextDetection, isBuiltUpMode),
      alertDistanceMeters: passTracker.getAlertDistanceMeters(nextDetection),
    };
    const state: DriveState = {
      timestampMs: vehicle.timestampMs,
      position: vehicle.position,
      isMatched: vehicle.match !== null,
      speedKmh: vehicle.speedKmh,
      headingDegrees: vehicle.headingDegrees,
      street: vehicle.lastEdge ? describeStreet(vehicle.lastEdge) : null,
      roadClass: vehicle.lastEdge?.road.roadClass ?? null,
      speedLimit: getCurrentLimit(vehicle, nextDetection, isBuiltUpMode),
      isBuiltUpMode,
      nextEvent: nextEvent ?? null,
      isStreetDataUnavailable: vehicle.isStreetDataUnavailable,
    };
    return { state, alerts, passedEvents };
  }

  return {
    setEvents(events) {
      eventIndex = createEventIndex(events);
    },

    setSettings(newSettings) {
      settings = newSettings;
    },

    processFixes(fixes) {
      const orderedFixes = normalizeFixes(fixes);
      const newestFix = orderedFixes.at(-1);
      if (!newestFix) return null;
      recoverFromClockJump(newestFix);
      const isCurrent = getAgeMs(newestFix.timestampMs) <= MAX_FIX_AGE_MS;

      let update: DriveUpdate | null = null;
      const passedEvents: RoadEvent[] = [];
      for (const fix of orderedFixes) {
        if (fix.timestampMs <= lastFixTimeMs) continue;
        lastFixTimeMs = fix.timestampMs;
        update = processFix(fix, isCurrent && fix.timestampMs === newestFix.timestampMs);
        passedEvents.push(...update.passedEvents);
      }
      return update && isCurrent ? { ...update, passedEvents } : null;
    },
  };
}

function isAlertDue({ distanceMeters, probability }: Detection, leadMeters: number): boolean {
  if (distanceMeters > leadMeters) return false;
  const isLeadShort = distanceMeters < SHORT_LEAD_RATIO * leadMeters;
  return probability >= (isLeadShort ? SHORT_LEAD_PROBABILITY : FULL_LEAD_PROBABILITY);
}

function describeUpcomingEvent(
  { event, distanceMeters, edge }: Detection,
  isBuiltUpMode: boolean,
): UpcomingEvent {
  const roadLimit = getRoadLimit(edge?.limitKmh, isBuiltUpMode);
  return {
    event,
    distanceMeters,
    streetName: event.street || (edge ? describeStreet(edge).name : ''),
    speedLimit: getEventLimit(event, roadLimit) ?? roadLimit,
  };
}
