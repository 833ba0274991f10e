import type { OwnerScope } from '../../../storage/owner-scope';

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

/** Lists the cards whose photo has not been downloaded. */
export function listMissingPhotos({ sql, ownerId }: OwnerScope) {
  return sql.selectRows<{ id: string; photoId: string }>(
    `SELECT id, content ->> 'photoId' AS photoId FROM cards
     WHERE owner_id = ? AND photoId IS NOT NULL
       AND photoId NOT IN (SELECT id FROM card_photos WHERE owner_id = ?)
     ORDER BY sort_key`,
    [ownerId, ownerId],
  );
}

export function deleteUnreferencedPhotos({ sql, ownerId }: OwnerScope): Promise<void> {
  return sql.runStatement(
    `DELETE FROM card_photos WHERE owner_id = ? AND id NOT IN (
       SELECT ifnull(content ->> 'photoId', '') FROM cards WHERE owner_id = ?
       UNION ALL
       SELECT ifnull(content ->> 'photoId', '') FROM card_conflicts WHERE owner_id = ?
     )`,
    [ownerId, ownerId, ownerId],
  );
}
