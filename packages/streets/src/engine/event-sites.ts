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

/** `detections` is ordered nearest first, and includes those of `site`. */
export function findSiteAfter(site: Site, detections: readonly Detection[]): Site | undefined {
  const sites = groupIntoSites(detections);
  return sites[sites.findIndex((other) => other.includes(site[0])) + 1];
}

function areOneSite(first: Detection, second: Detection): boolean {
  if (first.event.id === second.event.id) return true;
  if (!isCameraType(first.event.type) || !isCameraType(second.event.type)) return false;
  // In the forward cone, events at an equal distance from the car can be far apart.
  if (!first.edge || !second.edge) {
    return getDistanceMeters(first.event, second.event) <= MAX_SITE_GAP_METERS;
  }
  // So can events on either side of a predicted turn.
  const areOnOnePath =
    (first.continuationProbability > 0 && second.continuationProbability > 0) ||
    first.horizons.some((horizon) => second.horizons.includes(horizon));
  return (
    areOnOnePath && Math.abs(first.distanceMeters - second.distanceMeters) <= MAX_SITE_GAP_METERS
  );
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
  const mergedEventIds: string[] = [];
  for (const { id } of events)
    if (id !== event.id && !mergedEventIds.includes(id)) mergedEventIds.push(id);
  return {
    event:
      site.length === 1 || !isCameraType(event.type)
        ? event
        : { ...event, subtype: combineCameraSubtypes(events.map(({ subtype }) => subtype)) },
    mergedEventIds,
    distanceMeters: site[0].distanceMeters,
    streetName: event.street || (edge ? describeStreet(edge).name : ''),
    speedLimit: getSiteLimit(site, context),
  };
}
