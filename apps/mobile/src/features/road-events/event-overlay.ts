import type { PrivateReport } from '@guide/core/contracts/road-events';
import {
  combineReports,
  findDuplicateEvent,
  getReportedValidity,
  isApprovalRequired,
  tallyVotes,
  type RoadEvent,
  type RoadEventReport,
} from '@guide/core/road-events';

export interface LocalRoadEvent extends RoadEvent {
  /** A report that the server has not acknowledged. */
  isPending?: boolean;
}

export interface OwnReport extends PrivateReport, Pick<LocalRoadEvent, 'isPending'> {
  /** The event that it created or is merged into. */
  eventId: string;
}

function createPendingReport(report: RoadEventReport, timeMs: number): Omit<OwnReport, 'eventId'> {
  const { id, lat, lon, heading, speedLimit, note } = report;
  const validity = getReportedValidity(report, timeMs);
  const { validTo, confirmations, goneVotes } = tallyVotes(validity, []);
  const requestedValidTo = validity.requestedValidTo ?? undefined;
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
    requestedValidTo,
    pendingValidTo: isApprovalRequired(validity) ? requestedValidTo : undefined,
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
  /** The member's reports on the server, newest first. */
  storedReports: readonly PrivateReport[];
  /** Oldest first. */
  pendingReports: readonly RoadEventReport[];
  pendingWithdrawalIds: readonly string[];
}

interface EventOverlay {
  events: readonly LocalRoadEvent[];
  /** Newest first. */
  ownReports: readonly OwnReport[];
}

/** Returns the events and the own reports as they will be once the server has this device's writes. */
export function overlayLocalWrites(sources: EventSources, timeMs: number): EventOverlay {
  const { feedEvents, acknowledgedEvents, pendingReports, pendingWithdrawalIds } = sources;
  const storedReports = sources.storedReports.map((report) => ({
    ...report,
    eventId: report.mergedIntoId ?? report.id,
  }));
  if (acknowledgedEvents.length + pendingReports.length + pendingWithdrawalIds.length === 0)
    return { events: feedEvents, ownReports: storedReports };

  const supersededIds = [
    ...pendingWithdrawalIds,
    ...pendingReports.map((report) => report.replacesId),
  ];
  const eventsById = new Map<string, LocalRoadEvent>(
    [...feedEvents, ...acknowledgedEvents].map((event) => [event.id, event]),
  );
  const ownReports: OwnReport[] = [];
  for (const report of storedReports) {
    const event = eventsById.get(report.eventId);
    if (!supersededIds.includes(report.id)) ownReports.push(report);
    else if (event && isSoleReport(event)) eventsById.delete(event.id);
  }

  for (const payload of pendingReports) {
    if (supersededIds.includes(payload.id) || storedReports.some(({ id }) => id === payload.id))
      continue;
    const report = createPendingReport(payload, timeMs);
    const event = eventsById.get(report.id) ?? findDuplicateEvent(report, listEvents(eventsById));
    if (!event) eventsById.set(report.id, report);
    else if (event.id !== report.id) eventsById.set(event.id, combineReports([event, report]));
    ownReports.unshift({ ...report, eventId: (event ?? report).id });
  }
  return { events: listEvents(eventsById), ownReports };
}

/** Otherwise only the server knows what remains of the event without one of its reports. */
function isSoleReport({ confirmations, parts, isReviewed }: RoadEvent): boolean {
  return confirmations === 0 && !parts && !isReviewed;
}

function listEvents(eventsById: ReadonlyMap<string, LocalRoadEvent>): LocalRoadEvent[] {
  return [...eventsById.values()].filter(({ status }) => status !== 'removed');
}
