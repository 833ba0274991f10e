import { promotionRoutes } from '@guide/core/contracts/promotions';
import { isAdvertisingAllowed, PLACE_CATEGORIES } from '@guide/core/places';
import type { Promotion } from '@guide/core/promotions';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { placeView } from '../places';
import { promotions } from './tables';

const ADVERTISING_CATEGORIES = PLACE_CATEGORIES.filter(isAdvertisingAllowed);

export type LivePromotion = Promotion & { placeName: string };

/** A promotion is live while its place is live, may advertise and is owned by its author. */
const IS_LIVE = and(
  eq(placeView.status, 'live'),
  eq(placeView.ownerId, promotions.authorId),
  isAnyOf(placeView.category, ADVERTISING_CATEGORIES),
);

/** `condition` can refer to `placeView`. */
export function selectLivePromotions(executor: SqlExecutor, condition: SQL | undefined) {
  return executor
    .select({ ...getTableColumns(promotions), placeName: placeView.name })
    .from(promotions)
    .innerJoin(placeView, eq(placeView.id, promotions.placeId))
    .where(and(IS_LIVE, condition));
}

export function convertToPromotion(row: typeof promotions.$inferSelect & { placeName: string }) {
  const { authorId, recipientCount, discountPercent, ...promotion } = row;
  return { ...promotion, discountPercent: discountPercent ?? undefined };
}

export async function listLivePromotions(executor: SqlExecutor, ids: string[]) {
  const rows = await selectLivePromotions(executor, isAnyOf(promotions.id, ids));
  return rows.map(convertToPromotion);
}

export function listOwnPromotions(executor: SqlExecutor, authorId: string) {
  return executor.select().from(promotions).where(eq(promotions.authorId, authorId));
}

export const promotionFeed: PublicFeed<Promotion> = {
  name: 'promotions',
  route: promotionRoutes.listChanges,
  maxTombstoneCount: 10_000,
  loadRecords: listLivePromotions,
};
