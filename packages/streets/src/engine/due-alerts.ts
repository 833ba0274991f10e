import { SECOND_MS } from '@guide/core/time';
import { getLeadMeters, KMH_PER_MPS } from './alert-rules';
import { isAlertDue } from './alert-timing';
import type { SpeedLimit, UpcomingEvent } from './drive-state';
import type { Detection } from './event-detector';
import { describeSite, groupIntoSites } from './event-sites';
import type { PassTracker } from './pass-tracker';
import { getSiteLimit, type LimitContext } from './speed-limits';
import type { VehicleState } from './vehicle-tracker';

/** Returns an alert for each site that is due, and starts the passes of its events. */
export function announceDueEvents(
  passTracker: PassTracker,
  vehicle: VehicleState,
  detections: Detection[],
  context: LimitContext,
  fixAgeMs: number,
): UpcomingEvent[] {
  // Just after the match is lost, the cone only keeps the announced events counting down.
  const isRoadUncertain = !vehicle.match && !vehicle.isOffRoad;
  if (isRoadUncertain || vehicle.isDirectionUncertain) return [];
  const drivenSinceFixMeters = (vehicle.leadSpeedKmh / KMH_PER_MPS) * (fixAgeMs / SECOND_MS);
  const isAnnounced = ({ event }: Detection) => passTracker.isAnnounced(event);

  const alerts: UpcomingEvent[] = [];
  const unreached = detections.filter(
    (detection) => isAnnounced(detection) || detection.distanceMeters > drivenSinceFixMeters,
  );
  for (const site of groupIntoSites(unreached)) {
    if (site.every(isAnnounced)) continue;
    const speedLimit = getSiteLimit(site, context);
    if (!isCoveredByAnnouncement(speedLimit, site.filter(isAnnounced), context)) {
      const leadMeters = getLeadMeters(vehicle, speedLimit, context.isBuiltUpMode);
      if (!site.some((detection) => isAlertDue(detection, vehicle, leadMeters))) continue;
      alerts.push(describeSite(site, context));
    }
    for (const detection of site) {
      if (!isAnnounced(detection)) passTracker.startPass(detection, vehicle.position);
    }
  }
  return alerts;
}

/** A camera that joins an announced site is announced again only if it lowers the limit. */
function isCoveredByAnnouncement(
  speedLimit: SpeedLimit | null,
  announcedDetections: Detection[],
  context: LimitContext,
): boolean {
  if (announcedDetections.length === 0) return false;
  const announcedKmh = getSiteLimit(announcedDetections, context)?.speedKmh ?? Infinity;
  return (speedLimit?.speedKmh ?? Infinity) >= announcedKmh;
}
