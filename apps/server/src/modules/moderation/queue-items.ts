import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import { PAGE_SIZE } from '@guide/core/contracts/paging';
import type { SubmissionType } from '@guide/core/submissions';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { users } from '../accounts/tables';
import { cardPrograms } from '../club/tables';
import { convertToPlace, getPlaceVersion } from '../places';
import { places } from '../places/tables';
import { convertToPrivateRoadEvent } from '../road-events';
import { roadEvents, type RoadEventRow } from '../road-events/tables';
import { computeVersion, convertToSubmission, IS_ROAD_REVIEW, rebaseContent } from '../submissions';
import { IS_PENDING, submissions } from '../submissions/tables';

/** Votes keep arriving while a moderator reads, so only those against a retirement count. */
function getRoadEventVersion(event: RoadEventRow, reviewType: SubmissionType): string {
  const { type, lat, lon, heading, speedLimit, note, requestedValidTo } = event;
  const confirmations = reviewType === 'goneCamera' ? event.confirmations : null;
  return computeVersion([
    type,
    lat,
    lon,
    heading,
    speedLimit,
    note,
    requestedValidTo,
    confirmations,
  ]);
}

/** Lists one page of pending items, oldest first. `condition` can refer to the author in `users`. */
export async function listQueueItems(
  executor: SqlExecutor,
  condition: SQL | undefined,
  offset = 0,
): Promise<QueueItem[]> {
  const rows = await executor
    .select({ submission: submissions, author: users, placeRow: places, eventRow: roadEvents })
    .from(submissions)
    .leftJoin(users, eq(users.id, submissions.authorId))
    .leftJoin(places, and(eq(places.id, submissions.subjectId), not(IS_ROAD_REVIEW)))
    .leftJoin(roadEvents, and(eq(roadEvents.id, submissions.subjectId), IS_ROAD_REVIEW))
    .where(and(IS_PENDING, condition))
    .orderBy(submissions.sequence)
    .offset(offset)
    .limit(PAGE_SIZE);
  const programs = await executor.select({ id: cardPrograms.id }).from(cardPrograms);
  const programIds = programs.map(({ id }) => id);

  return rows.map(({ submission, author, placeRow, eventRow }) => {
    const place = placeRow
      ? { ...convertToPlace(placeRow), isLive: placeRow.status === 'live' }
      : undefined;
    const content = rebaseContent(submission, place, programIds);
    return {
      ...convertToSubmission(submission),
      content,
      author: author ?? undefined,
      place,
      roadEvent: eventRow ? convertToPrivateRoadEvent(eventRow) : undefined,
      version: computeVersion([
        content,
        placeRow && getPlaceVersion(placeRow),
        eventRow && getRoadEventVersion(eventRow, content.type),
      ]),
    };
  });
}
