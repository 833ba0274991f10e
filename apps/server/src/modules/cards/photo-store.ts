import { CARD_LIMITS, listPhotoIds } from '@guide/core/cards';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser, matchSameMailbox } from '../accounts';
import { readCardVersions } from './card-store';
import { decryptRecord, encryptRecord } from './encryption';
import { cardPhotos } from './tables';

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

export async function hasCardPhoto(database: Database, key: PhotoKey): Promise<boolean> {
  return (await database.$count(cardPhotos, matchPhoto(key))) > 0;
}

export async function readCardPhoto(
  key: PhotoKey,
  { database, settings }: ServerContext,
): Promise<Buffer | null> {
  const [row] = await database.select().from(cardPhotos).where(matchPhoto(key));
  if (!row) return null;
  return decryptRecord(settings, { kind: 'photo', ...key }, row.encryptedImage);
}

/** Discards the photo when a later version of the card no longer refers to it. */
export function storeCardPhoto(key: PhotoKey, jpeg: Buffer, context: ServerContext): Promise<void> {
  const { userId, cardId, photoId } = key;
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const [version] = await readCardVersions(transaction, { userId, cardIds: [cardId] }, context);
    if (!version) throw createNotFoundError('Card', cardId);
    if (!listPhotoIds(version.content).includes(photoId)) return;

    const encryptedImage = encryptRecord(context.settings, { kind: 'photo', ...key }, jpeg);
    await transaction
      .insert(cardPhotos)
      .values({ ...key, encryptedImage })
      .onConflictDoNothing();

    const [usage] = await transaction
      .select({ totalBytes: sql`sum(octet_length(${cardPhotos.encryptedImage}))`.mapWith(Number) })
      .from(cardPhotos)
      .where(matchSameMailbox(cardPhotos.userId, userId));
    if (usage && usage.totalBytes > CARD_LIMITS.maxAccountPhotoBytes) {
      throw new ProblemError(
        409,
        'wallet-full',
        `A mailbox holds at most ${CARD_LIMITS.maxAccountPhotoBytes} bytes of card photos`,
      );
    }
  });
}
