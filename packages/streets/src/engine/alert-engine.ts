import type { LocationFix } from '@guide/core/geo';
import { getRoadEventPhase, type RoadEvent } from '@guide/core/road-events';
import { SECOND_MS, type Clock } from '@guide/core/time';
import { describeStreet, type StreetNetwork } from '../network/street-network';
import { getLeadMeters, getNormalLeadMeters, KMH_PER_MPS } from './alert-rules';
import type { AlertSettings, DriveState, DriveUpdate, UpcomingEvent } from './drive-state';
import { createEventDetector, type Detection } from './event-detector';
import { createEventIndex } from './event-index';
import { describeSite, groupIntoSites, MAX_SITE_GAP_METERS } from './event-sites';
import { normalizeFixes } from './fix-validation';
import { createPassTracker } from './pass-tracker';
import { getCurrentLimit, getSiteLimit, type LimitContext } from './speed-limits';
import { createVehicleTracker, type VehicleState } from './vehicle-tracker';

const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;
/** Covers the rest of a site at the lead, and an announced event when the estimate moves back. */
const RANGE_MARGIN_METERS = MAX_SITE_GAP_METERS + 50;
/** The probability that an alert requires. It is lower within `SHORT_LEAD_RATIO` of the lead. */
const FULL_LEAD_PROBABILITY = 0.95;
const SHORT_LEAD_PROBABILITY = 0.85;
const SHORT_LEAD_RATIO = 0.75;

export interface AlertEngineOptions {
  /** Without a network, every alert uses the forward cone. */
  network: StreetNetwork | null;
  settings: AlertSettings;
  /**
   * The clock that stamps the fixes. Detects stale fixes and times out lookups. Without it, the output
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
  let trackVehicle = createVehicleTracker(network?.graph);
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
      trackVehicle = createVehicleTracker(network?.graph);
      lastFixTimeMs = -Infinity;
    }
  }

  function isAlertable(event: RoadEvent, timeMs: number): boolean {
    return (
      settings.alertTypes.includes(event.type) && getRoadEventPhase(event, timeMs) === 'active'
    );
  }

  function isAnnounced({ event }: Detection): boolean {
    return passTracker.isAnnounced(event);
  }

  /** Returns the events ahead, nearest first, and those that the car has just passed. */
  function trackEvents(vehicle: VehicleState, timeMs: number) {
    const { position } = vehicle;
    const leadMeters = getNormalLeadMeters(vehicle);
    const rangeMeters =
      Math.max(leadMeters, passTracker.getMaxDistanceMeters()) + RANGE_MARGIN_METERS;
    const events = eventIndex
      .findEventsNear(position, rangeMeters)
      .filter((event) => isAlertable(event, timeMs));
    const detections = detectEvents(vehicle, events, rangeMeters);
    const passedIds = passTracker.updatePasses(detections, position);
    return {
      detections: detections
        .filter((detection) => passTracker.isAhead(detection))
        .sort((first, second) => first.distanceMeters - second.distanceMeters),
      passedEvents: passedIds.flatMap((passedId) => events.find(({ id }) => id === passedId) ?? []),
    };
  }

  function announceDueEvents(
    vehicle: VehicleState,
    detections: Detection[],
    context: LimitContext,
  ): UpcomingEvent[] {
    const ageMs = getAgeMs(vehicle.timestampMs);
    // Just after the match is lost, the cone only keeps the announced events counting down.
    const isRoadUncertain = !vehicle.match && !vehicle.isOffRoad;
    if (isRoadUncertain || vehicle.isDirectionUncertain) return [];
    const drivenSinceFixMeters = (vehicle.leadSpeedKmh / KMH_PER_MPS) * (ageMs / SECOND_MS);

    const alerts: UpcomingEvent[] = [];
    const unreached = detections.filter(
      (detection) => isAnnounced(detection) || detection.distanceMeters > drivenSinceFixMeters,
    );
    for (const site of groupIntoSites(unreached)) {
      if (site.every(isAnnounced)) continue;
      const alert = describeSite(site, context);
      if (!isCoveredByAnnouncement(alert, site.filter(isAnnounced), context)) {
        const leadMeters = getLeadMeters(vehicle, alert.speedLimit, context.isBuiltUpMode);
        if (!site.some((detection) => isAlertDue(detection, leadMeters))) continue;
        alerts.push(alert);
      }
      for (const detection of site) {
        if (!isAnnounced(detection)) passTracker.startPass(detection, vehicle.position);
      }
    }
    return alerts;
  }

  function processFix(fix: LocationFix, canAlert: boolean): DriveUpdate {
    const vehicle = trackVehicle(fix);
    const isBuiltUpMode = settings.isBuiltUpModeEnabled && vehicle.isInBuiltUpArea;
    const timestampMs = referenceClock?.getTimeMs() ?? vehicle.timestampMs;
    const context = { timestampMs, isBuiltUpMode };
    const { detections, passedEvents } = trackEvents(vehicle, timestampMs);
    const alerts = canAlert ? announceDueEvents(vehicle, detections, context) : [];
    const [nextSite] = groupIntoSites(detections.filter(isAnnounced));
    const nextEvent = nextSite && {
      ...describeSite(nextSite, context),
      alertDistanceMeters: passTracker.getAlertDistanceMeters(nextSite[0]),
    };
    const state: DriveState = {
      timestampMs: vehicle.timestampMs,
      position: vehicle.position,
      isMatched: vehicle.match !== null,
      speedKmh: vehicle.speedKmh,
      headingDegrees: vehicle.headingDegrees,
      street: vehicle.lastEdge ? describeStreet(vehicle.lastEdge) : null,
      roadClass: vehicle.lastEdge?.road.roadClass ?? null,
      speedLimit: getCurrentLimit(vehicle, nextSite, context),
      isBuiltUpMode,
      nextEvent: nextEvent ?? null,
      isStreetDataUnavailable: vehicle.isStreetDataUnavailable,
    };
    return { state, alerts, passedEvents };
  }

  function processBatch(fixes: readonly LocationFix[]): DriveUpdate | null {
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
  }

  return {
    setEvents(events) {
      eventIndex = createEventIndex(events);
    },

    setSettings(newSettings) {
      settings = newSettings;
    },

    processFixes(fixes) {
      if (!network || !clock) return processBatch(fixes);
      return network.runWithTimeout(LOOKUP_TIMEOUT_MS, clock, () => processBatch(fixes));
    },
  };
}

function isAlertDue({ distanceMeters, probability }: Detection, leadMeters: number): boolean {
  if (distanceMeters > leadMeters) return false;
  const isLeadShort = distanceMeters < SHORT_LEAD_RATIO * leadMeters;
  return probability >= (isLeadShort ? SHORT_LEAD_PROBABILITY : FULL_LEAD_PROBABILITY);
}

/** A camera that joins an announced site is announced again only if it lowers the limit. */
function isCoveredByAnnouncement(
  { speedLimit }: UpcomingEvent,
  announcedDetections: Detection[],
  context: LimitContext,
): boolean {
  if (announcedDetections.length === 0) return false;
  const announcedKmh = getSiteLimit(announcedDetections, context)?.speedKmh ?? Infinity;
  return (speedLimit?.speedKmh ?? Infinity) >= announcedKmh;
}
