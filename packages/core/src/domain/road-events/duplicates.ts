import { getDistanceMeters, getHeadingDifferenceDegrees } from '../../lib/geo';
import type { RoadEvent } from './road-event';
import { ROAD_EVENT_TRAITS } from './road-event-types';

export const DUPLICATE_RADIUS_METERS = 100;
const MAX_DUPLICATE_HEADING_DIFFERENCE_DEGREES = 45;

type ComparedPart = Pick<RoadEvent, 'heading' | 'validFrom' | 'validTo'>;
type ComparedEvent = ComparedPart & Pick<RoadEvent, 'type' | 'subtype' | 'lat' | 'lon' | 'parts'>;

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

/**
 * Returns the nearest of `events` into which `report` merges instead of becoming a new event. The
 * distance is that to the pin, so that a chain of reports cannot grow one event along a road.
 */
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
        getDistanceMeters(event, report) <= DUPLICATE_RADIUS_METERS &&
        (event.parts ?? [event]).some((part) => areOverlapping(part, report)),
    )
    .sort(
      (first, second) => getDistanceMeters(first, report) - getDistanceMeters(second, report),
    )[0];
}
