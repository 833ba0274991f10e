import { getBoundingBox } from '@guide/core/geo';
import {
  DUPLICATE_RADIUS_METERS,
  findDuplicateEvent,
  getReportedValidity,
  listReportPeriodIssues,
  MAX_REPORTS_PER_HOUR,
  tallyVotes,
  type RoadEventReport,
} from '@guide/core/road-events';
import { formatTimestamp, HOUR_MS, SECOND_MS, type Clock } from '@guide/core/time';
import { and, between, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import {
  createEventRow,
  findEvent,
  getEvent,
  locateEvent,
  saveEvent,
  withMemberEventLock,
} from './event-store';
import { requestApprovalIfRequired } from './reviews';
import { convertToRoadEvent } from './road-event-feed';
import { roadEventReports, roadEvents, VALIDITY_RANGE, type RoadEventRow } from './tables';
import { recordVote } from './votes';

/** Returns the event that `report` becomes unless it is a duplicate. */
function createDraftEvent(
  report: RoadEventReport,
  location: Pick<RoadEventRow, 'lat' | 'lon' | 'street' | 'settlement'>,
  reporterId: string,
  nowMs: number,
): RoadEventRow {
  const [issue] = listReportPeriodIssues(report, nowMs);
  if (issue) throw new ProblemError(422, 'invalid-period', issue.message);
  const event = createEventRow({
    id: report.id,
    heading: report.heading ?? null,
    speedLimit: report.speedLimit ?? null,
    note: report.note || null,
    reporterId,
    createdAt: formatTimestamp(nowMs),
    ...getReportedValidity(report, nowMs),
    ...location,
  });
  return { ...event, ...tallyVotes(event, []) };
}

async function assertBelowHourlyLimit(
  transaction: Transaction,
  userId: string,
  nowMs: number,
): Promise<void> {
  const [oldestCountedReport] = await transaction
    .select()
    .from(roadEventReports)
    .where(
      and(
        eq(roadEventReports.userId, userId),
        gt(roadEventReports.createdAt, formatTimestamp(nowMs - HOUR_MS)),
      ),
    )
    .orderBy(desc(roadEventReports.createdAt))
    .offset(MAX_REPORTS_PER_HOUR - 1)
    .limit(1);
  if (!oldestCountedReport) return;
  throw new ProblemError(
    429,
    'report-limit-reached',
    `A member can send at most ${MAX_REPORTS_PER_HOUR} reports per hour`,
    {
      retryAfterSeconds: Math.ceil(
        (Date.parse(oldestCountedReport.createdAt) + HOUR_MS - nowMs) / SECOND_MS,
      ),
    },
  );
}

async function findDuplicateRow(
  transaction: Transaction,
  draft: RoadEventRow,
  nowMs: number,
): Promise<RoadEventRow | undefined> {
  const { minLat, maxLat, minLon, maxLon } = getBoundingBox(draft, DUPLICATE_RADIUS_METERS);
  const candidates = await transaction
    .select()
    .from(roadEvents)
    .where(
      and(
        sql`${VALIDITY_RANGE} && tstzrange(${draft.validFrom}, ${draft.validTo})`,
        between(roadEvents.lat, minLat, maxLat),
        between(roadEvents.lon, minLon, maxLon),
        ne(roadEvents.status, 'removed'),
      ),
    );
  const duplicate = findDuplicateEvent(
    convertToRoadEvent(draft),
    candidates.map(convertToRoadEvent),
    nowMs,
  );
  return candidates.find((candidate) => candidate.id === duplicate?.id);
}

async function insertEvent(
  transaction: Transaction,
  draft: RoadEventRow,
  clock: Clock,
): Promise<RoadEventRow> {
  if (await findEvent(transaction, draft.id)) {
    throw new ProblemError(409, 'id-in-use', `id ${draft.id} belongs to another event`);
  }
  const event = await saveEvent(transaction, draft, clock);
  await requestApprovalIfRequired(transaction, event, clock);
  return event;
}

/** Creates an event, confirms the one that `report` duplicates, or repeats the result of a retry. */
export async function submitReport(
  report: RoadEventReport,
  userId: string,
  { database, clock }: ServerContext,
): Promise<{ event: RoadEventRow; isNew: boolean }> {
  const receivedAtMs = clock.getTimeMs();
  const location = await locateEvent(database, report);

  return withMemberEventLock(database, userId, async (transaction) => {
    const [earlierReport] = await transaction
      .select()
      .from(roadEventReports)
      .where(and(eq(roadEventReports.userId, userId), eq(roadEventReports.id, report.id)));
    if (earlierReport)
      return { event: await getEvent(transaction, earlierReport.eventId), isNew: false };

    const draft = createDraftEvent(report, location, userId, receivedAtMs);
    const nowMs = clock.getTimeMs();
    await assertBelowHourlyLimit(transaction, userId, nowMs);
    const duplicate = await findDuplicateRow(transaction, draft, nowMs);
    const confirmation = {
      userId,
      voteType: 'confirm',
      observedAt: formatTimestamp(Math.min(nowMs, Date.parse(draft.validFrom))),
      reportedValidTo: draft.requestedValidTo === null ? null : draft.validTo,
    } as const;
    const event = duplicate
      ? await recordVote(transaction, duplicate, confirmation, clock)
      : await insertEvent(transaction, draft, clock);
    await transaction
      .insert(roadEventReports)
      .values({ userId, id: report.id, eventId: event.id, createdAt: draft.createdAt });
    return { event, isNew: !duplicate };
  });
}
