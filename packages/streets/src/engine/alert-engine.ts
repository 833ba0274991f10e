import type { LocationFix } from '@guide/core/geo';
import { getRoadEventPhase, type RoadEvent } from '@guide/core/road-events';
import { SECOND_MS, type Clock } from '@guide/core/time';
import { catchStreetFileError } from '../format/street-file-error';
import type { Trip } from '../habits/trip';
import type { TurnHistory } from '../habits/turn-history';
import { describeStreet, type StreetNetwork } from '../network/street-network';
import { getLeadMeters, getNormalLeadMeters } from './alert-rules';
import type { AlertSettings, DriveState, DriveUpdate } from './drive-state';
import { announceDueEvents } from './due-alerts';
import { createAnchorFinder } from './event-anchors';
import { buildLikelyHorizons, detectEvents, type Detection } from './event-detector';
import { createEventIndex } from './event-index';
import { describeSite, findSiteAfter, groupIntoSites, MAX_SITE_GAP_METERS } from './event-sites';
import { normalizeFixes } from './fix-validation';
import { createHabitTracker, type HabitTracker } from './habit-tracker';
import { traceHorizon } from './horizon';
import { createPassTracker } from './pass-tracker';
import { getCurrentLimit, type LimitContext } from './speed-limits';
import { createVehicleTracker, type VehicleState } from './vehicle-tracker';

const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;
/** Covers the rest of a site at the lead, and an announced event when the estimate moves back. */
const RANGE_MARGIN_METERS = MAX_SITE_GAP_METERS + 50;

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
   * Starts to record a new trip, and to predict its turns from `history`, which must not change
   * meanwhile. `null` stops both.
   */
  setTurnHistory(history: TurnHistory | null): void;
  /** Returns the turns taken since `setTurnHistory`, or `null` if there are none. */
  getTrip(): Trip | null;
  /**
   * Takes a batch in any order, and returns `null` unless it holds a new, usable and current fix.
   * Only the newest fix can alert: the car has already left the positions of the others.
   */
  processFixes(fixes: readonly LocationFix[]): DriveUpdate | null;
}

export function createAlertEngine(options: AlertEngineOptions): AlertEngine {
  const { network, clock, referenceClock } = options;
  const graph = network?.graph;
  const findAnchors = createAnchorFinder(graph);
  const passTracker = createPassTracker();
  let trackVehicle = createVehicleTracker(graph);
  let { settings } = options;
  let allEvents: readonly RoadEvent[] = [];
  let eventIndex = createEventIndex(allEvents);
  let history: TurnHistory | null = null;
  let habits: HabitTracker | undefined;
  let lastFixTimeMs = -Infinity;

  function getAgeMs(timestampMs: number): number {
    return clock ? clock.getTimeMs() - timestampMs : 0;
  }

  /** Without this, one fix dated in the future would make every later one look out of order. */
  function recoverFromClockJump({ timestampMs }: LocationFix): void {
    const isCurrent = clock !== undefined && Math.abs(getAgeMs(timestampMs)) <= MAX_FIX_AGE_MS;
    if (isCurrent && lastFixTimeMs - timestampMs > 2 * MAX_FIX_AGE_MS) {
      trackVehicle = createVehicleTracker(graph);
      lastFixTimeMs = -Infinity;
    }
  }

  function hasAlertType({ type }: RoadEvent): boolean {
    return settings.alertTypes.includes(type);
  }

  function isAnnounced({ event }: Detection): boolean {
    return passTracker.isAnnounced(event);
  }

  /** Returns the paths ahead, the events on them, nearest first, and the events just passed. */
  function trackEvents(vehicle: VehicleState, timeMs: number) {
    const { position, match } = vehicle;
    const leadMeters = getNormalLeadMeters(vehicle);
    const rangeMeters =
      Math.max(leadMeters, passTracker.getMaxDistanceMeters()) + RANGE_MARGIN_METERS;
    const events = eventIndex.findActiveEvents(position, rangeMeters, timeMs).filter(hasAlertType);
    const horizons =
      graph && match
        ? catchStreetFileError(() =>
            buildLikelyHorizons(graph, habits?.predictor, match, rangeMeters),
          )
        : undefined;
    const detections = detectEvents(vehicle, events, horizons, findAnchors);
    const passedIds = passTracker.updatePasses(detections, position);
    const likelyHorizon = horizons?.[0];
    return {
      likelyHorizon,
      roadAhead: likelyHorizon ? traceHorizon(likelyHorizon, rangeMeters) : [],
      detections: detections
        .filter((detection) => passTracker.isAhead(detection))
        .sort((first, second) => first.distanceMeters - second.distanceMeters),
      passedEvents: passedIds.flatMap((passedId) => events.find(({ id }) => id === passedId) ?? []),
    };
  }

  function findNotice(vehicle: VehicleState, { timestampMs, isBuiltUpMode }: LimitContext) {
    if (!habits) return null;
    return habits.findNotice({
      vehicle,
      events: allEvents,
      isPending: (event) =>
        hasAlertType(event) &&
        getRoadEventPhase(event, timestampMs) === 'active' &&
        !passTracker.isAnnounced(event),
      minDistanceMeters: getLeadMeters(vehicle, null, isBuiltUpMode) + RANGE_MARGIN_METERS,
    });
  }

  function processFix(fix: LocationFix, canAlert: boolean): DriveUpdate {
    const vehicle = trackVehicle(fix);
    const isBuiltUpMode = settings.isBuiltUpModeEnabled && vehicle.isInBuiltUpArea;
    const timestampMs = referenceClock?.getTimeMs() ?? vehicle.timestampMs;
    const context = { timestampMs, isBuiltUpMode };
    if (graph && history) {
      const start = { origin: vehicle.position, startedAtMs: timestampMs };
      habits ??= createHabitTracker({ graph, history, findAnchors, ...start });
      habits.observeVehicle(vehicle);
    }
    const { likelyHorizon, roadAhead, detections, passedEvents } = trackEvents(
      vehicle,
      timestampMs,
    );
    const fixAgeMs = getAgeMs(vehicle.timestampMs);
    const alerts = canAlert
      ? announceDueEvents(passTracker, vehicle, detections, context, fixAgeMs)
      : [];
    const notice = canAlert && alerts.length === 0 ? findNotice(vehicle, context) : null;

    const [nextSite] = groupIntoSites(detections.filter(isAnnounced));
    const nextEvent = nextSite && {
      alertDistanceMeters: passTracker.getAlertDistanceMeters(nextSite[0]),
      ...describeSite(nextSite, context),
    };
    const isWatched = (detection: Detection) =>
      isAnnounced(detection) || detection.horizons[0] === likelyHorizon;
    const followingSite = nextSite && findSiteAfter(nextSite, detections.filter(isWatched));
    const state: DriveState = {
      timestampMs: vehicle.timestampMs,
      position: vehicle.position,
      isMatched: vehicle.match !== null,
      speedKmh: vehicle.speedKmh,
      headingDegrees: vehicle.headingDegrees,
      street: vehicle.lastEdge ? describeStreet(vehicle.lastEdge) : null,
      roadClass: vehicle.lastEdge?.road.roadClass ?? null,
      isOnBuiltUpRoad: vehicle.lastEdge?.road.isBuiltUp ?? false,
      speedLimit: getCurrentLimit(vehicle, nextSite, context),
      isBuiltUpMode,
      nextEvent: nextEvent ?? null,
      followingEvent: followingSite ? describeSite(followingSite, context) : null,
      roadAhead,
      isStreetDataUnavailable: vehicle.isStreetDataUnavailable,
    };
    return { state, alerts, notice, passedEvents };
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
      allEvents = events;
      eventIndex = createEventIndex(events);
    },

    setSettings(newSettings) {
      settings = newSettings;
    },

    setTurnHistory(newHistory) {
      history = newHistory;
      habits = undefined;
    },

    getTrip: () => habits?.getTrip() ?? null,

    processFixes(fixes) {
      if (!network || !clock) return processBatch(fixes);
      return network.runWithTimeout(LOOKUP_TIMEOUT_MS, clock, () => processBatch(fixes));
    },
  };
}
