import { PAGE_SIZE } from '@guide/core/contracts/paging';
import { promotionRoutes } from '@guide/core/contracts/promotions';
import { isAdvertisingAllowed, PLACE_CATEGORIES } from '@guide/core/places';
import type { Promotion } from '@guide/core/promotions';
import { and, count, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { getSingleRow, isAnyOf, type SqlExecutor } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { placeView } from '../places';
import { promotions } from './tables';

const ADVERTISING_CATEGORIES = PLACE_CATEGORIES.filter(isAdvertisingAllowed);

export type LivePromotion = Promotion & { placeName: string };

const IS_PROMOTED_PLACE = eq(placeView.id, promotions.placeId);
/** A promotion is live while its place is live and may advertise. */
const IS_LIVE = and(
  eq(placeView.status, 'live'),
  isAnyOf(placeView.category, ADVERTISING_CATEGORIES),
);

/** Lists every match, or the page that starts at `offset`. `condition` can refer to `places`. */
export async function listLivePromotions(
  executor: SqlExecutor,
  condition: SQL | undefined,
  offset?: number,
): Promise<LivePromotion[]> {
  const { authorId, ...publicColumns } = getTableColumns(promotions);
  const query = executor
    .select({ ...publicColumns, placeName: placeView.name })
    .from(promotions)
    .innerJoin(placeView, IS_PROMOTED_PLACE)
    .where(and(IS_LIVE, condition))
    .orderBy(promotions.validTo, promotions.id);
  const rows = await (offset === undefined ? query : query.offset(offset).limit(PAGE_SIZE));
  return rows.map((row) => ({ ...row, discountPercent: row.discountPercent ?? undefined }));
}

export async function countLivePromotions(
  executor: SqlExecutor,
  condition: SQL | undefined,
): Promise<number> {
  const rows = await executor
    .select({ totalCount: count() })
    .from(promotions)
    .innerJoin(placeView, IS_PROMOTED_PLACE)
    .where(and(IS_LIVE, condition));
  return getSingleRow(rows).totalCount;
}

export function listOwnPromotions(executor: SqlExecutor, authorId: string) {
  return executor.select().from(promotions).where(eq(promotions.authorId, authorId));
}

export const promotionFeed: PublicFeed<Promotion> = {
  name: 'promotions',
  route: promotionRoutes.listChanges,
  maxTombstoneCount: 10_000,
  loadRecords: (transaction, ids) => listLivePromotions(transaction, isAnyOf(promotions.id, ids)),
};
