import type { QueueItem } from '@guide/core/contracts/moderation-queue';
import type { Page } from '@guide/core/contracts/paging';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import { getViewColumns, selectPage, type SqlExecutor } from '../../infrastructure/database';
import { userView } from '../accounts';
import { listCardProgramIds } from '../club';
import { rebaseContent } from '../listings';
import { convertToPlace, getPlaceVersion, placeView } from '../places';
import { convertToModeratedRoadEvent, getReviewVersion, roadEventView } from '../road-events';
import { convertToSubmission, IS_PENDING, IS_ROAD_REVIEW, submissionView } from '../submissions';

/** Lists one page of pending items, oldest first. `condition` can refer to the author in `userView`. */
export async function listQueueItems(
  executor: SqlExecutor,
  condition: SQL | undefined,
  offset?: number,
): Promise<Page & { items: QueueItem[] }> {
  const matches = executor
    .select({
      submission: getViewColumns(submissionView),
      author: getViewColumns(userView),
      placeRow: getViewColumns(placeView),
      eventRow: getViewColumns(roadEventView),
    })
    .from(submissionView)
    .leftJoin(userView, eq(userView.id, submissionView.authorId))
    .leftJoin(placeView, and(eq(placeView.id, submissionView.subjectId), not(IS_ROAD_REVIEW)))
    .leftJoin(roadEventView, and(eq(roadEventView.id, submissionView.subjectId), IS_ROAD_REVIEW))
    .where(and(IS_PENDING, condition));
  const { rows, ...page } = await selectPage(executor, matches, [submissionView.sequence], offset);
  const programIds = await listCardProgramIds(executor);

  const items = rows.map(({ submission, author, placeRow, eventRow }) => {
    const place = placeRow
      ? { ...convertToPlace(placeRow), isLive: placeRow.status === 'live' }
      : undefined;
    const content = rebaseContent(submission, place, programIds);
    return {
      ...convertToSubmission(submission),
      content,
      author: author ?? undefined,
      place,
      roadEvent: eventRow ? convertToModeratedRoadEvent(eventRow) : undefined,
      version: computeVersion([
        content,
        placeRow && getPlaceVersion(placeRow),
        eventRow && getReviewVersion(eventRow, content.type),
      ]),
    };
  });
  return { ...page, items };
}
