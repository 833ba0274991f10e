import { getPromotionEndMs, isPromotionActive } from '@guide/core/promotions';
import { DAY_MS, formatTimestamp, SECOND_MS, type Clock } from '@guide/core/time';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infrastructure/database';
import { defineCronJob, enqueueJob, type Job } from '../../infrastructure/jobs';
import type { ServerContext } from '../../server-module';
import { countNewRecipients, listSubscribers, sendPush, type PushContent } from '../push';
import { listLivePromotions, type LivePromotion } from './promotion-feed';
import { promotionBroadcasts, promotions } from './tables';

/** One request to the push service, and the most messages that a crash can repeat. */
export const BROADCAST_CHUNK_SIZE = 100;

function createPushContent(promotion: LivePromotion, nowMs: number): PushContent {
  const { id, placeId, placeName, title } = promotion;
  return {
    channel: 'promotion',
    path: `/places/${encodeURIComponent(placeId)}`,
    collapseId: id,
    ttlSeconds: Math.ceil(Math.min(DAY_MS, getPromotionEndMs(promotion) - nowMs) / SECOND_MS),
    texts: {
      hu: { title: `Új akció: ${placeName}`, body: title },
      en: { title: `New promotion: ${placeName}`, body: title },
    },
  };
}

/**
 * Takes the lock that serializes `sendChunk` across all instances. PostgreSQL releases it when
 * the worker's connection closes, or after the timeout when the worker's host is unreachable.
 */
async function acquireBroadcastLock(transaction: Transaction): Promise<boolean> {
  const { rows } = await transaction.execute<{ isAcquired: boolean }>(sql`
    SELECT pg_try_advisory_xact_lock(hashtextextended('promotion-broadcast', 0)) AS "isAcquired"`);
  return rows[0]?.isAcquired === true;
}

/** Resolves to the progress after the chunk, or to `undefined` when the broadcast is complete. */
async function sendChunk(
  transaction: Transaction,
  { promotionId, lastDeviceId, recipientCount }: typeof promotionBroadcasts.$inferSelect,
  context: ServerContext,
) {
  const nowMs = context.clock.getTimeMs();
  const [promotion] = await listLivePromotions(transaction, [promotionId]);
  if (!promotion || !isPromotionActive(promotion, nowMs)) return undefined;

  const recipients = await listSubscribers(transaction, {
    category: promotion.category,
    afterDeviceId: lastDeviceId,
    maxCount: BROADCAST_CHUNK_SIZE,
  });
  const lastRecipient = recipients.at(-1);
  if (!lastRecipient) return undefined;

  const content = createPushContent(promotion, nowMs);
  const deviceIds = await sendPush(transaction, recipients, content, context);
  const newCount = await countNewRecipients(transaction, deviceIds, lastDeviceId);
  return { lastDeviceId: lastRecipient.deviceId, recipientCount: recipientCount + newCount };
}

/** Sends one chunk of the oldest broadcast. Its cursor and the next job commit together. */
function advanceBroadcast(context: ServerContext): Promise<void> {
  return context.database.transaction(async (transaction) => {
    if (!(await acquireBroadcastLock(transaction))) return;
    const [broadcast] = await transaction
      .select()
      .from(promotionBroadcasts)
      .orderBy(promotionBroadcasts.createdAt)
      .limit(1);
    if (!broadcast) return;

    const { promotionId, recipientCount } = broadcast;
    const progress = await sendChunk(transaction, broadcast, context);
    const isCurrent = eq(promotionBroadcasts.promotionId, promotionId);
    if (progress) {
      await transaction.update(promotionBroadcasts).set(progress).where(isCurrent);
    } else {
      await transaction.delete(promotionBroadcasts).where(isCurrent);
      await transaction
        .update(promotions)
        .set({ recipientCount })
        .where(eq(promotions.id, promotionId));
    }
    await enqueueJob(transaction, broadcastJob, {});
  });
}

/** The schedule resumes a broadcast whose worker was killed. Every other job runs before this one. */
export const broadcastJob: Job = {
  ...defineCronJob('broadcast-promotions', '* * * * *', advanceBroadcast),
  priority: 10,
};

export async function startBroadcast(
  transaction: Transaction,
  promotionId: string,
  clock: Clock,
): Promise<void> {
  await transaction
    .insert(promotionBroadcasts)
    .values({ promotionId, createdAt: formatTimestamp(clock.getTimeMs()) });
  await enqueueJob(transaction, broadcastJob, {});
}
