import { getDistanceMeters, getHeadingDifferenceDegrees } from '../../lib/geo';
import { formatTimestamp } from '../../lib/time';
import { getDirectionName } from './name-keys';
import type { RoadEvent, RoadEventPart } from './road-event';

/** Within these, two reports differ only by the error of a fix. */
const POSITION_TOLERANCE_METERS = 15;
const HEADING_TOLERANCE_DEGREES = 20;

/** Sets every property, so that spreading the result also clears those that `part` lacks. */
function selectPart(part: RoadEventPart): RoadEventPart {
  const { subtype, lat, lon, street, heading, speedLimit, note, isApproximate } = part;
  const { isFixed, isReviewed, createdAt, validFrom, validTo } = part;
  const validity = { isFixed, isReviewed, createdAt, validFrom, validTo };
  return { subtype, lat, lon, street, heading, speedLimit, note, isApproximate, ...validity };
}

function getEndTimeMs({ validTo }: Pick<RoadEventPart, 'validTo'>): number {
  return validTo === undefined ? Infinity : Date.parse(validTo);
}

/** Returns each part of `event` as an event without parts. All of them have its `id`. */
export function splitEvent(event: RoadEvent): RoadEvent[] {
  const { parts } = event;
  return parts?.map((part) => ({ ...event, ...selectPart(part), parts: undefined })) ?? [event];
}

/** Whether `part` already states the street, direction, period and camera details of `other`. */
export function coversPart(part: RoadEventPart, other: RoadEventPart): boolean {
  const coversDirection =
    part.heading === undefined ||
    (other.heading !== undefined &&
      getHeadingDifferenceDegrees(part.heading, other.heading) <= HEADING_TOLERANCE_DEGREES);
  return (
    part.street === other.street &&
    coversDirection &&
    Date.parse(part.validFrom) <= Date.parse(other.validFrom) &&
    getEndTimeMs(part) >= getEndTimeMs(other) &&
    (part.isFixed || !other.isFixed) &&
    (other.speedLimit === undefined || other.speedLimit === part.speedLimit) &&
    (other.subtype === undefined || other.subtype === part.subtype)
  );
}

export function addsNote(part: RoadEventPart, existingPart: RoadEventPart): boolean {
  return part.note !== undefined && part.note !== existingPart.note;
}

/** Returns the one event that duplicate reports form. It has the id and the pin of the first. */
export function combineReports([first, ...others]: readonly [
  RoadEvent,
  ...RoadEvent[],
]): RoadEvent {
  if (others.length === 0) return first;
  const reports = [first, ...others];
  const parts: RoadEventPart[] = [];
  for (const report of reports.flatMap(splitEvent)) {
    const isRedundant = parts.some(
      (part) =>
        coversPart(part, report) &&
        !addsNote(report, part) &&
        getDistanceMeters(part, report) <= POSITION_TOLERANCE_METERS,
    );
    if (!isRedundant) parts.push(selectPart(report));
  }

  const endTimeMs = Math.max(...parts.map(getEndTimeMs));
  const pendingEndTimeMs = Math.max(
    ...reports.flatMap(({ pendingValidTo }) => (pendingValidTo ? Date.parse(pendingValidTo) : [])),
  );
  const isEndPending = pendingEndTimeMs > endTimeMs;
  return {
    ...first,
    validFrom: formatTimestamp(Math.min(...parts.map(({ validFrom }) => Date.parse(validFrom)))),
    validTo: endTimeMs === Infinity ? undefined : formatTimestamp(endTimeMs),
    pendingValidTo: isEndPending ? formatTimestamp(pendingEndTimeMs) : undefined,
    needsConfirmation:
      (isEndPending && reports.some((report) => report.needsConfirmation)) || undefined,
    goneVotes: Math.max(...reports.map(({ goneVotes }) => goneVotes)),
    parts: parts.length > 1 ? parts : undefined,
  };
}

/** Leaves out the parts and notes that would read the same, such as the points along one stretch. */
export function condenseParts(parts: readonly RoadEventPart[]): RoadEventPart[] {
  const getKey = ({ street, heading, speedLimit, note, validFrom, validTo }: RoadEventPart) =>
    JSON.stringify([street, getDirectionName(heading), speedLimit, note, validFrom, validTo]);
  const distinctParts = [...new Map(parts.map((part) => [getKey(part), part])).values()];
  return distinctParts.map((part, index) =>
    distinctParts.findIndex(({ note }) => note === part.note) < index
      ? { ...part, note: undefined }
      : part,
  );
}
