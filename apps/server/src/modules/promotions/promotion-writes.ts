import { formatLocalDate, type Clock } from '@guide/core/time';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { writeFeedRows } from '../../infrastructure/feeds';
import { defineCronJob } from '../../infrastructure/jobs';
import { startBroadcast } from './broadcast';
import { promotionFeed } from './promotion-feed';
import { promotions } from './tables';

/** Publishes a promotion and broadcasts it to the subscribers of its category. */
export async function createPromotion(
  transaction: Transaction,
  promotion: typeof promotions.$inferInsert,
  clock: Clock,
): Promise<void> {
  const insertion = transaction.insert(promotions).values(promotion).returning();
  await writeFeedRows(transaction, promotionFeed, insertion);
  await startBroadcast(transaction, promotion.id, clock);
}

export function deletePromotions(transaction: Transaction, condition: SQL | undefined) {
  const deletion = transaction.delete(promotions).where(condition).returning();
  return writeFeedRows(transaction, promotionFeed, deletion);
}

export async function endPromotions(
  transaction: Transaction,
  { authorId, placeId }: { authorId: string; placeId?: string },
): Promise<void> {
  const isAtPlace = placeId === undefined ? undefined : eq(promotions.placeId, placeId);
  await deletePromotions(transaction, and(eq(promotions.authorId, authorId), isAtPlace));
}

/** Publishes or unpublishes the promotions of places whose status, category or owner may have changed. */
export async function republishPromotions(
  transaction: Transaction,
  placeIds: readonly string[],
): Promise<void> {
  const query = transaction.select().from(promotions).where(isAnyOf(promotions.placeId, placeIds));
  await writeFeedRows(transaction, promotionFeed, query);
}

export const expirePromotionsJob = defineCronJob(
  'expire-promotions',
  '0 * * * *',
  async ({ database, clock }) => {
    const localDate = formatLocalDate(clock.getTimeMs());
    await database.transaction((transaction) =>
      deletePromotions(transaction, lt(promotions.validTo, localDate)),
    );
  },
);
