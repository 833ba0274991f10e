import { isAdvertisingAllowed, PLACE_CATEGORIES } from '@guide/core/places';
import { promotionRoutes, type Promotion } from '@guide/core/promotions';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor } from '../../database';
import type { PublicFeed } from '../../feeds';
import { places } from '../places/tables';
import { promotions } from './tables';

const ADVERTISING_CATEGORIES = PLACE_CATEGORIES.filter(isAdvertisingAllowed);

export type LivePromotion = Promotion & { placeName: string };

/** Lists the promotions whose place is live and may advertise. */
export async function listLivePromotions(
  executor: SqlExecutor,
  condition?: SQL,
): Promise<LivePromotion[]> {
  const { authorId, ...publicColumns } = getTableColumns(promotions);
  const rows = await executor
    .select({ ...publicColumns, placeName: places.name })
    .from(promotions)
    .innerJoin(places, eq(places.id, promotions.placeId))
    .where(
      and(eq(places.status, 'live'), isAnyOf(places.category, ADVERTISING_CATEGORIES), condition),
    )
    .orderBy(promotions.validTo);
  return rows.map((row) => ({ ...row, discountPercent: row.discountPercent ?? undefined }));
}

export const promotionFeed: PublicFeed<Promotion> = {
  name: 'promotions',
  route: promotionRoutes.listChanges,
  maxTombstoneCount: 10_000,
  loadRecords: (transaction, ids) => listLivePromotions(transaction, isAnyOf(promotions.id, ids)),
};
