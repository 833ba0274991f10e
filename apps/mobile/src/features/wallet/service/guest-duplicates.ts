import {
  createDuplicateKey,
  listReplacedFields,
  mergeDuplicateCard,
  type CardVersion,
} from '@guide/core/cards';
import type { PlatformServices } from '../../../platform/platform-services';
import { GUEST_OWNER_ID, type OwnerScope } from '../../../storage/owner-scope';
import { listCards, type WalletCard } from './card-table';
import { writeConflict } from './conflict-table';
import { writeCardEdit, type WalletTransaction } from './write-card-edit';

/** Records the versions that a sign-in transfers, for `mergeGuestDuplicates`. */
export async function markGuestCards({ sql, ownerId }: OwnerScope): Promise<void> {
  if (ownerId !== GUEST_OWNER_ID) return;
  await sql.runStatement(
    'INSERT INTO guest_cards SELECT owner_id, id, version_id FROM cards WHERE owner_id = ?',
    [ownerId],
  );
}

/**
 * Merges each transferred, unedited card into a duplicate that precedes it in the feed. All devices
 * see the same feed order, so two that sign in at once never both delete their copy. A photo or
 * other value that the merge replaces stays recoverable as a conflict.
 */
export async function mergeGuestDuplicates(
  platform: PlatformServices,
  transaction: WalletTransaction,
  upserts: readonly CardVersion[],
): Promise<void> {
  const { sql, ownerId } = transaction;
  const guestRows = await sql.selectRows<{ id: string }>(
    'SELECT id FROM guest_cards JOIN cards USING (owner_id, id, version_id) WHERE owner_id = ?',
    [ownerId],
  );
  await sql.runStatement(
    'DELETE FROM guest_cards WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))',
    [ownerId, JSON.stringify(upserts.map(({ id }) => id))],
  );
  if (guestRows.length === 0) return;

  const guestIds = new Set(guestRows.map(({ id }) => id));
  const feedIndexes = new Map(upserts.map(({ id }, index) => [id, index]));
  const getFeedIndex = ({ id }: WalletCard) =>
    feedIndexes.get(id) ?? (guestIds.has(id) ? upserts.length : -1);
  const cards = await listCards(transaction);
  const originalsByKey = new Map<string, WalletCard>();
  for (const card of cards.sort((first, second) => getFeedIndex(first) - getFeedIndex(second))) {
    const key = createDuplicateKey(card);
    const original = originalsByKey.get(key);
    if (!original && !guestIds.has(card.id)) originalsByKey.set(key, card);
    const mergedCard = original && guestIds.has(card.id) && mergeDuplicateCard(original, card);
    if (!mergedCard) continue;
    if (mergedCard !== original)
      await writeCardEdit(platform, transaction, original.id, mergedCard);
    const { id, ...content } = card;
    const fields = listReplacedFields(mergedCard, content);
    if (fields.length > 0)
      await writeConflict(transaction, { id, cardId: original.id, content, fields });
    await writeCardEdit(platform, transaction, id, null);
    originalsByKey.set(key, mergedCard);
  }
}
