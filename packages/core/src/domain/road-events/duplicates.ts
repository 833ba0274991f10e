import { getDistanceMeters, getHeadingDifferenceDegrees } from '../../lib/geo';
import { SECOND_MS } from '../../lib/time';
import type { RoadEvent } from './road-event';

export const DUPLICATE_RADIUS_METERS = 100;
const MAX_DUPLICATE_HEADING_DIFFERENCE_DEGREES = 45;
/** An event that another instance has just created must not be classified as planned. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * SECOND_MS;

type ComparedEvent = Pick<
  RoadEvent,
  'type' | 'lat' | 'lon' | 'heading' | 'isFixed' | 'validFrom' | 'validTo'
>;

function startsBeforeEnd(first: ComparedEvent, second: ComparedEvent): boolean {
  return second.validTo === undefined || Date.parse(first.validFrom) < Date.parse(second.validTo);
}

function haveSameDirection(
  { heading: first }: ComparedEvent,
  { heading: second }: ComparedEvent,
): boolean {
  if (first === undefined || second === undefined) return true;
  return getHeadingDifferenceDegrees(first, second) <= MAX_DUPLICATE_HEADING_DIFFERENCE_DEGREES;
}

/** Returns the nearest of `events` that `report` confirms instead of becoming a new event. */
export function findDuplicateEvent<TEvent extends ComparedEvent>(
  report: ComparedEvent,
  events: readonly TEvent[],
  nowMs: number,
): TEvent | undefined {
  const isPlanned = (event: ComparedEvent) =>
    Date.parse(event.validFrom) > nowMs + CLOCK_SKEW_TOLERANCE_MS;
  return events
    .filter(
      (event) =>
        event.type === report.type &&
        event.isFixed === report.isFixed &&
        haveSameDirection(event, report) &&
        getDistanceMeters(event, report) <= DUPLICATE_RADIUS_METERS &&
        startsBeforeEnd(event, report) &&
        startsBeforeEnd(report, event) &&
        // A planned event does not alert yet, so a merge would suppress the alert of an active
        // report.
        (isPlanned(report) || !isPlanned(event)),
    )
    .sort(
      (first, second) => getDistanceMeters(first, report) - getDistanceMeters(second, report),
    )[0];
}
