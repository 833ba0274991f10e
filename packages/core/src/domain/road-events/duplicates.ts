import { getDistanceMeters, getHeadingDifferenceDegrees } from '../../lib/geo';
import type { RoadEvent } from './road-event';
import { ROAD_EVENT_TRAITS } from './road-event-types';

export const DUPLICATE_RADIUS_METERS = 100;
/** Applies along the street of an official event that has an extent or an approximate position. */
export const MAX_DUPLICATE_DISTANCE_METERS = 1000;
const MAX_DUPLICATE_HEADING_DIFFERENCE_DEGREES = 45;

type ComparedPart = Pick<RoadEvent, 'heading' | 'validFrom' | 'validTo'>;
type ComparedEvent = ComparedPart &
  Pick<RoadEvent, 'type' | 'subtype' | 'lat' | 'lon' | 'parts'> &
  Partial<Pick<RoadEvent, 'street' | 'source' | 'extentMeters' | 'isApproximate' | 'isReviewed'>>;

function startsBeforeEnd(first: ComparedPart, second: ComparedPart): boolean {
  return second.validTo === undefined || Date.parse(first.validFrom) < Date.parse(second.validTo);
}

function haveSameDirection(
  { heading: first }: ComparedPart,
  { heading: second }: ComparedPart,
): boolean {
  if (first === undefined || second === undefined) return true;
  return getHeadingDifferenceDegrees(first, second) <= MAX_DUPLICATE_HEADING_DIFFERENCE_DEGREES;
}

/** Whether `first` and `second` affect the same traffic at some instant. */
export function areOverlapping(first: ComparedPart, second: ComparedPart): boolean {
  return (
    haveSameDirection(first, second) &&
    startsBeforeEnd(first, second) &&
    startsBeforeEnd(second, first)
  );
}

/** Measures to the pin or to an official part, so that a chain of reports cannot grow one event. */
function isWithinReach(report: ComparedEvent, event: ComparedEvent): boolean {
  if (!event.source) return getDistanceMeters(event, report) <= DUPLICATE_RADIUS_METERS;
  return (event.parts ?? [event]).some((part) => {
    const uncertaintyMeters = part.isApproximate ? Infinity : (event.extentMeters ?? 0);
    const isOnStreet = Boolean(report.street) && report.street === part.street;
    const reachMeters = DUPLICATE_RADIUS_METERS + (isOnStreet ? uncertaintyMeters : 0);
    return (
      part.isReviewed &&
      getDistanceMeters(part, report) <= Math.min(reachMeters, MAX_DUPLICATE_DISTANCE_METERS)
    );
  });
}

/** Returns the nearest of `events` into which `report` merges instead of becoming a new event. */
export function findDuplicateEvent<TEvent extends ComparedEvent>(
  report: ComparedEvent,
  events: readonly TEvent[],
): TEvent | undefined {
  const { hasReportedSubtype } = ROAD_EVENT_TRAITS[report.type];
  return events
    .filter(
      (event) =>
        event.type === report.type &&
        (!hasReportedSubtype || event.subtype === report.subtype) &&
        isWithinReach(report, event) &&
        (event.parts ?? [event]).some((part) => areOverlapping(part, report)),
    )
    .sort(
      (first, second) => getDistanceMeters(first, report) - getDistanceMeters(second, report),
    )[0];
}
