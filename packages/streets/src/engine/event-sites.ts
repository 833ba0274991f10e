import { getDistanceMeters } from '@guide/core/geo';
import {
  combineCameraSubtypes,
  isCameraType,
  ROAD_EVENT_TRAITS,
  type RoadEvent,
} from '@guide/core/road-events';
import { describeStreet } from '../network/street-network';
import type { UpcomingEvent } from './drive-state';
import type { Detection } from './event-detector';
import { getSiteLimit, type LimitContext } from './speed-limits';

export const MAX_SITE_GAP_METERS = 60;

/** The detections that one announcement covers, nearest first. They are cameras, or parts of one event. */
export type Site = [Detection, ...Detection[]];

/** `detections` and the result are ordered nearest first. */
export function groupIntoSites(detections: readonly Detection[]): Site[] {
  const sites: Site[] = [];
  for (const detection of detections) {
    const site = sites.find((candidate) => candidate.some((other) => areOneSite(detection, other)));
    if (site) site.push(detection);
    else sites.push([detection]);
  }
  return sites;
}

function areOneSite(first: Detection, second: Detection): boolean {
  if (first.event.id === second.event.id) return true;
  if (!isCameraType(first.event.type) || !isCameraType(second.event.type)) return false;
  // In the forward cone, events at an equal distance from the car can be far apart.
  const gapMeters =
    first.edge && second.edge
      ? Math.abs(first.distanceMeters - second.distanceMeters)
      : getDistanceMeters(first.event, second.event);
  return gapMeters <= MAX_SITE_GAP_METERS;
}

/** The event with the highest priority names its site. */
function getPriority({ isReviewed, type }: RoadEvent): number {
  return 2 * Number(isReviewed) + Number(ROAD_EVENT_TRAITS[type].hasSitePriority);
}

export function describeSite(site: Site, context: LimitContext): UpcomingEvent {
  const { event, edge } = site.reduce((best, next) =>
    getPriority(next.event) > getPriority(best.event) ? next : best,
  );
  const events = site.map((detection) => detection.event);
  return {
    event:
      site.length === 1 || !isCameraType(event.type)
        ? event
        : { ...event, subtype: combineCameraSubtypes(events.map(({ subtype }) => subtype)) },
    mergedEventIds: [...new Set(events.map(({ id }) => id))].filter((id) => id !== event.id),
    distanceMeters: site[0].distanceMeters,
    streetName: event.street || (edge ? describeStreet(edge).name : ''),
    speedLimit: getSiteLimit(site, context),
  };
}
