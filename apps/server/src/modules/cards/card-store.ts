import {
  CARD_LIMITS,
  cardContentSchema,
  listPhotoIds,
  resolveCardUpload,
  type CardUpload,
  type CardVersion,
} from '@guide/core/cards';
import { and, count, eq } from 'drizzle-orm';
import { isAnyOf, type SqlExecutor, type Transaction } from '../../infrastructure/database';
import { publishUserFeedChanges, type UserFeed } from '../../infrastructure/feeds';
import { ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser, matchSameMailbox } from '../accounts';
import { decryptRecord, encryptRecord } from './encryption';
import { cardPhotos, cards } from './tables';

export function getCardFeed(userId: string): UserFeed {
  return { name: 'cards', userId };
}

/** Includes tombstones. Without `cardIds`, it reads all of the member's cards. */
export async function readCardVersions(
  executor: SqlExecutor,
  { userId, cardIds }: { userId: string; cardIds?: string[] },
  { settings }: ServerContext,
): Promise<CardVersion[]> {
  const rows = await executor
    .select()
    .from(cards)
    .where(and(eq(cards.userId, userId), cardIds && isAnyOf(cards.id, cardIds)));
  return rows.map(({ id, versionId, ancestorIds, updatedAt, edits, encryptedContent }) => {
    const json =
      encryptedContent &&
      decryptRecord(settings, { kind: 'card', userId, cardId: id }, encryptedContent);
    const content = json && cardContentSchema.parse(JSON.parse(json.toString()));
    return { id, versionId, ancestorIds, updatedAt, content, ...(edits && { edits }) };
  });
}

async function assertWithinLimits(transaction: Transaction, userId: string): Promise<void> {
  const [counts] = await transaction
    .select({ recordCount: count(), cardCount: count(cards.encryptedContent) })
    .from(cards)
    .where(matchSameMailbox(cards.userId, userId));
  const { maxCardCount, maxRecordCount } = CARD_LIMITS;
  if (counts && (counts.cardCount > maxCardCount || counts.recordCount > maxRecordCount)) {
    throw new ProblemError(
      409,
      'wallet-full',
      `A mailbox holds at most ${maxCardCount} cards, and ${maxRecordCount} with tombstones`,
    );
  }
}

/** Merges the uploaded version into the stored one, and returns the card's current version. */
export async function storeCardUpload(
  transaction: Transaction,
  userId: string,
  upload: CardUpload,
  context: ServerContext,
): Promise<CardVersion> {
  const cardId = upload.version.id;
  await lockUser(transaction, userId);
  const [storedVersion = null] = await readCardVersions(
    transaction,
    { userId, cardIds: [cardId] },
    context,
  );
  const version = resolveCardUpload(storedVersion, upload, context.clock.getTimeMs());
  if (version === storedVersion) return version;

  const { content, ...metadata } = version;
  const encryptedContent =
    content &&
    encryptRecord(
      context.settings,
      { kind: 'card', userId, cardId },
      Buffer.from(JSON.stringify(content)),
    );
  const row = { ...metadata, userId, encryptedContent };
  await transaction
    .insert(cards)
    .values(row)
    .onConflictDoUpdate({ target: [cards.userId, cards.id], set: row });

  if (!storedVersion?.content) await assertWithinLimits(transaction, userId);
  const removedPhotoIds = listPhotoIds(storedVersion?.content).filter(
    (photoId) => !listPhotoIds(content).includes(photoId),
  );
  if (removedPhotoIds.length > 0) {
    await transaction
      .delete(cardPhotos)
      .where(
        and(
          eq(cardPhotos.userId, userId),
          eq(cardPhotos.cardId, cardId),
          isAnyOf(cardPhotos.photoId, removedPhotoIds),
        ),
      );
  }
  await publishUserFeedChanges(transaction, getCardFeed(userId), [cardId]);
  return version;
}
