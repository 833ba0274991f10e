import { CARD_LIMITS } from '@guide/core/cards';
import { and, eq, sql } from 'drizzle-orm';
import { lockUserFeed } from '../../feeds';
import { ProblemError } from '../../http';
import type { ServerContext } from '../../server-module';
import { getCardFeed, readCardVersions } from './card-store';
import { decryptRecord, encryptRecord } from './encryption';
import { cardPhotos, cards } from './tables';

interface PhotoKey {
  userId: string;
  cardId: string;
  photoId: string;
}

function matchPhoto({ userId, cardId, photoId }: PhotoKey) {
  return and(
    eq(cardPhotos.userId, userId),
    eq(cardPhotos.cardId, cardId),
    eq(cardPhotos.photoId, photoId),
  );
}

export async function hasCardPhoto({ database }: ServerContext, key: PhotoKey): Promise<boolean> {
  return (await database.$count(cardPhotos, matchPhoto(key))) > 0;
}

export async function readCardPhoto(
  { database, settings }: ServerContext,
  key: PhotoKey,
): Promise<Buffer | null> {
  const [row] = await database.select().from(cardPhotos).where(matchPhoto(key));
  if (!row) return null;
  return decryptRecord(settings.cardEncryptionKey, { kind: 'photo', ...key }, row.encryptedImage);
}

/** Discards the photo when a later version of the card no longer refers to it. */
export function storeCardPhoto(context: ServerContext, key: PhotoKey, jpeg: Buffer): Promise<void> {
  const { userId, cardId, photoId } = key;
  return context.database.transaction(async (transaction) => {
    await lockUserFeed(transaction, getCardFeed(userId));
    const [version] = await readCardVersions(context, transaction, userId, eq(cards.id, cardId));
    if (!version) throw new ProblemError(404, 'not-found', `The caller has no card ${cardId}`);
    if (version.content?.photoId !== photoId) return;

    const encryptedImage = encryptRecord(
      context.settings.cardEncryptionKey,
      { kind: 'photo', ...key },
      jpeg,
    );
    await transaction
      .insert(cardPhotos)
      .values({ ...key, encryptedImage })
      .onConflictDoNothing();

    const [usage] = await transaction
      .select({ totalBytes: sql`sum(octet_length(${cardPhotos.encryptedImage}))`.mapWith(Number) })
      .from(cardPhotos)
      .where(eq(cardPhotos.userId, userId));
    if (usage && usage.totalBytes > CARD_LIMITS.maxAccountPhotoBytes) {
      throw new ProblemError(
        409,
        'wallet-full',
        `An account holds at most ${CARD_LIMITS.maxAccountPhotoBytes} bytes of card photos`,
      );
    }
  });
}
