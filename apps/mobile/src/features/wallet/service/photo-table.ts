import { listPhotoIds, type CardContent } from '@guide/core/cards';
import type { OwnerScope } from '../../../storage/owner-scope';

/** Photos in base64 by id. This copy outlives the rows, which are deleted with their card. */
export type CardPhotos = ReadonlyMap<string, string>;

export async function readPhoto(
  { sql, ownerId }: OwnerScope,
  photoId: string | undefined,
): Promise<string | null> {
  if (photoId === undefined) return null;
  const [row] = await sql.selectRows<{ image_base64: string }>(
    'SELECT image_base64 FROM card_photos WHERE owner_id = ? AND id = ?',
    [ownerId, photoId],
  );
  return row?.image_base64 ?? null;
}

export function writePhoto(
  { sql, ownerId }: OwnerScope,
  photoId: string,
  imageBase64: string,
): Promise<void> {
  return sql.runStatement(
    'REPLACE INTO card_photos (owner_id, id, image_base64) VALUES (?, ?, ?)',
    [ownerId, photoId, imageBase64],
  );
}

export async function readCardPhotos(scope: OwnerScope, card: CardContent): Promise<CardPhotos> {
  const photos = new Map<string, string>();
  for (const photoId of listPhotoIds(card)) {
    const imageBase64 = await readPhoto(scope, photoId);
    if (imageBase64 !== null) photos.set(photoId, imageBase64);
  }
  return photos;
}

export async function writeCardPhotos(scope: OwnerScope, photos: CardPhotos): Promise<void> {
  for (const [photoId, imageBase64] of photos) await writePhoto(scope, photoId, imageBase64);
}

/** Lists the photos that have not been downloaded, each with its card's id. */
export function listMissingPhotos({ sql, ownerId }: OwnerScope) {
  return sql.selectRows<{ id: string; photoId: string }>(
    `SELECT card_id AS id, photo_id AS photoId FROM card_photo_references
     WHERE owner_id = ? AND photo_id NOT IN (SELECT id FROM card_photos WHERE owner_id = ?)
     ORDER BY sort_key`,
    [ownerId, ownerId],
  );
}

export function deleteUnreferencedPhotos({ sql, ownerId }: OwnerScope): Promise<void> {
  return sql.runStatement(
    `DELETE FROM card_photos WHERE owner_id = ? AND id NOT IN (
       SELECT photo_id FROM card_photo_references WHERE owner_id = ?
       UNION ALL
       SELECT value FROM card_conflicts, json_each(content)
       WHERE owner_id = ? AND key IN ('photoId', 'backPhotoId')
     )`,
    [ownerId, ownerId, ownerId],
  );
}
