import {
  findDuplicateEvent,
  getReportedValidity,
  tallyVotes,
  type RoadEvent,
  type RoadEventReport,
} from '@guide/core/road-events';

export interface LocalRoadEvent extends RoadEvent {
  /** A report that the server has not acknowledged. */
  isPending?: boolean;
}

function createPendingEvent(report: RoadEventReport, timeMs: number): LocalRoadEvent {
  const { id, lat, lon, heading, speedLimit, note } = report;
  const validity = getReportedValidity(report, timeMs);
  const { validTo, confirmations, goneVotes } = tallyVotes(validity, []);
  return {
    ...validity,
    id,
    lat,
    lon,
    heading,
    speedLimit,
    note,
    street: '',
    createdAt: validity.validFrom,
    validTo: validTo ?? undefined,
    confirmations,
    goneVotes,
    status: 'active',
    isPending: true,
  };
}

interface EventSources {
  feedEvents: readonly RoadEvent[];
  /** The server's responses to this device's writes, which are newer than the feed. */
  acknowledgedEvents: readonly RoadEvent[];
  pendingReports: readonly RoadEventReport[];
}

interface EventOverlay {
  events: readonly LocalRoadEvent[];
  /** For each pending report that is a duplicate, the event that it will confirm. */
  eventIdsByReportId: ReadonlyMap<string, string>;
}

/** Returns the events as they will be once the feed contains this device's writes. */
export function overlayLocalWrites(
  { feedEvents, acknowledgedEvents, pendingReports }: EventSources,
  timeMs: number,
): EventOverlay {
  const eventIdsByReportId = new Map<string, string>();
  if (acknowledgedEvents.length + pendingReports.length === 0)
    return { events: feedEvents, eventIdsByReportId };

  const eventsById = new Map(
    [...feedEvents, ...acknowledgedEvents].map((event) => [event.id, event]),
  );
  for (const report of pendingReports) {
    if (eventsById.has(report.id)) continue;
    const event = createPendingEvent(report, timeMs);
    const duplicate = findDuplicateEvent(event, [...eventsById.values()]);
    if (duplicate) eventIdsByReportId.set(report.id, duplicate.id);
    else eventsById.set(event.id, event);
  }
  return { events: [...eventsById.values()], eventIdsByReportId };
}
