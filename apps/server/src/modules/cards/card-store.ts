import {
  CARD_LIMITS,
  cardContentSchema,
  resolveCardUpload,
  type CardUpload,
  type CardVersion,
} from '@guide/core/cards';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../database';
import { lockUserFeed, publishUserFeedChanges, type UserFeed } from '../../feeds';
import { ProblemError } from '../../http';
import type { ServerContext } from '../../server-module';
import { decryptRecord, encryptRecord } from './encryption';
import { cardPhotos, cards } from './tables';

export function getCardFeed(userId: string): UserFeed {
  return { name: 'cards', userId };
}

/** Includes tombstones. */
export async function readCardVersions(
  { settings }: ServerContext,
  executor: SqlExecutor,
  userId: string,
  condition?: SQL,
): Promise<CardVersion[]> {
  const rows = await executor
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), condition));
  return rows.map(({ id, versionId, ancestorIds, updatedAt, encryptedContent }) => {
    const json =
      encryptedContent &&
      decryptRecord(
        settings.cardEncryptionKey,
        { kind: 'card', userId, cardId: id },
        encryptedContent,
      );
    const content = json && cardContentSchema.parse(JSON.parse(json.toString()));
    return { id, versionId, ancestorIds, updatedAt, content };
  });
}

async function assertWithinLimits(transaction: Transaction, userId: string): Promise<void> {
  const [counts] = await transaction
    .select({ recordCount: count(), cardCount: count(cards.encryptedContent) })
    .from(cards)
    .where(eq(cards.userId, userId));
  const { maxCardCount, maxRecordCount } = CARD_LIMITS;
  if (counts && (counts.cardCount > maxCardCount || counts.recordCount > maxRecordCount)) {
    throw new ProblemError(
      409,
      'wallet-full',
      `An account holds at most ${maxCardCount} cards, and ${maxRecordCount} with tombstones`,
    );
  }
}

/** Stores the uploaded version if it wins, and returns the card's current version. */
export async function storeCardUpload(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  upload: CardUpload,
): Promise<CardVersion> {
  const cardId = upload.version.id;
  await lockUserFeed(transaction, getCardFeed(userId));
  const [storedVersion = null] = await readCardVersions(
    context,
    transaction,
    userId,
    eq(cards.id, cardId),
  );
  const version = resolveCardUpload(storedVersion, upload, context.clock.getTimeMs());
  if (version === storedVersion) return version;

  const { content, ...metadata } = version;
  const encryptedContent =
    content &&
    encryptRecord(
      context.settings.cardEncryptionKey,
      { kind: 'card', userId, cardId },
      Buffer.from(JSON.stringify(content)),
    );
  const row = { ...metadata, userId, encryptedContent };
  await transaction
    .insert(cards)
    .values(row)
    .onConflictDoUpdate({ target: [cards.userId, cards.id], set: row });

  if (!storedVersion?.content) await assertWithinLimits(transaction, userId);
  if (storedVersion?.content?.photoId !== content?.photoId) {
    await transaction
      .delete(cardPhotos)
      .where(and(eq(cardPhotos.userId, userId), eq(cardPhotos.cardId, cardId)));
  }
  await publishUserFeedChanges(transaction, getCardFeed(userId), [cardId]);
  return version;
}
