import type { PhotoVariant } from '@guide/core/contracts/photos';
import { formatTimestamp } from '@guide/core/time';
import { and, eq, not, type SQL } from 'drizzle-orm';
import { createReadOnlyView, type Database, type SqlExecutor } from '../../infrastructure/database';
import { createNotFoundError, ProblemError } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { lockUser, matchSameMailbox } from '../accounts';
import { encodePhotoVariants } from './encode-photo';
import { photos } from './tables';

export const MAX_UNPUBLISHED_PHOTO_COUNT = 60;

export const photoView = createReadOnlyView(photos);

interface PhotoKey {
  id: string;
  authorId: string;
}

export async function readPhoto(
  database: Database,
  { id, variant }: { id: string; variant: PhotoVariant },
  isVisible: SQL | undefined,
): Promise<Buffer> {
  const [photo] = await database
    .select({ bytes: photos[variant] })
    .from(photos)
    .where(and(eq(photos.id, id), isVisible));
  if (!photo) throw createNotFoundError('Photo', id);
  return photo.bytes;
}

/** Rejects with a 409 problem unless the upload is a retry or a new photo within the limit. */
async function checkUpload(
  executor: SqlExecutor,
  { id, authorId }: PhotoKey,
  isAttached: SQL,
): Promise<{ isRetry: boolean }> {
  const [storedPhoto] = await executor
    .select({ authorId: photos.authorId })
    .from(photos)
    .where(eq(photos.id, id));
  if (storedPhoto?.authorId === authorId) return { isRetry: true };
  if (storedPhoto) throw new ProblemError(409, 'id-in-use', `Photo id ${id} is in use`);

  const isUnpublished = and(matchSameMailbox(photos.authorId, authorId), not(isAttached));
  if ((await executor.$count(photos, isUnpublished)) >= MAX_UNPUBLISHED_PHOTO_COUNT) {
    const detail = `A mailbox can have at most ${MAX_UNPUBLISHED_PHOTO_COUNT} unpublished photos`;
    throw new ProblemError(409, 'photo-limit-reached', detail);
  }
  return { isRetry: false };
}

/** The author's photos that match `isAttached` do not count toward the limit. */
export async function storePhoto(
  key: PhotoKey,
  imageBytes: Buffer,
  isAttached: SQL,
  { database, clock }: ServerContext,
): Promise<void> {
  // The first check avoids the encoding, and the second makes the limit exact for parallel uploads.
  if ((await checkUpload(database, key, isAttached)).isRetry) return;
  const variants = await encodePhotoVariants(imageBytes, key.authorId);
  await database.transaction(async (transaction) => {
    await lockUser(transaction, key.authorId);
    if ((await checkUpload(transaction, key, isAttached)).isRetry) return;
    const createdAt = formatTimestamp(clock.getTimeMs());
    await transaction.insert(photos).values({ ...key, ...variants, createdAt });
  });
}

export async function deletePhotos(executor: SqlExecutor, condition: SQL | undefined) {
  await executor.delete(photos).where(condition);
}

/** Reads one photo at a time, and holds no connection in between. */
export async function* exportPhotos(database: Database, authorId: string) {
  const rows = await database
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.authorId, authorId));
  for (const { id } of rows) {
    const [photo] = await database
      .select({ full: photos.full })
      .from(photos)
      .where(eq(photos.id, id));
    if (photo) yield { id, jpegBase64: photo.full.toString('base64') };
  }
}
