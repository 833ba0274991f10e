import { extractListing } from '@guide/core/places';
import type { Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed } from '../../infrastructure/feeds';
import { deletePromotions } from '../promotions';
import { promotions } from '../promotions/tables';
import { recordErasure } from '../submissions';
import { placeFeed } from './place-feed';
import { findPlace, publishPlaces, updatePlace } from './place-writes';
import { convertToPlace, places, type OwnerTexts, type PlaceRow } from './tables';

/** Restores the texts from before the first claim, and drops the offers that nobody maintains. */
async function releasePlace(transaction: Transaction, row: PlaceRow): Promise<void> {
  await transaction
    .update(places)
    .set({
      ...row.unclaimedTexts,
      ownerId: null,
      previousOwnerId: null,
      unclaimedTexts: null,
      photos: null,
      discountText: null,
      discountPercent: null,
      acceptedCardProgramIds: null,
      removalReason: null,
      isEdited: row.isEditedByModerator,
    })
    .where(eq(places.id, row.id));
}

function extractOwnerTexts(row: PlaceRow): OwnerTexts {
  const listing = extractListing(convertToPlace(row));
  const { name, address, description, phone, website, email, hours } = listing;
  return { name, address, description, phone, website, email, hours };
}

export async function transferPlace(
  transaction: Transaction,
  { id, ownerId }: { id: string; ownerId: string },
  clock: Clock,
): Promise<void> {
  const row = await findPlace(transaction, id);
  const unclaimedTexts = row?.ownerId === null ? extractOwnerTexts(row) : undefined;
  await updatePlace(
    transaction,
    { id, ownerId, previousOwnerId: row?.ownerId, unclaimedTexts },
    clock,
  );
  // The previous owner's promotions end with the transfer.
  await deletePromotions(transaction, eq(promotions.placeId, id));
}

export function isClaimed({ previousOwnerId, unclaimedTexts }: PlaceRow): boolean {
  return previousOwnerId !== null || unclaimedTexts !== null;
}

/** Gives a claimed place back to its previous owner, or releases it if it had none. */
export async function revertTransfer(transaction: Transaction, row: PlaceRow): Promise<void> {
  await deletePromotions(transaction, eq(promotions.placeId, row.id));
  if (row.previousOwnerId) {
    await transaction
      .update(places)
      .set({ ownerId: row.previousOwnerId, previousOwnerId: null })
      .where(eq(places.id, row.id));
  } else {
    await releasePlace(transaction, row);
  }
  await publishPlaces(transaction, [row]);
}

/** Deletes a member's promotions and the listings that an owner created, and releases the others. */
export async function releaseOwnedPlaces(transaction: Transaction, userId: string): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await deletePromotions(transaction, eq(promotions.authorId, userId));
  const rows = await transaction.select().from(places).where(eq(places.ownerId, userId));
  for (const row of rows) {
    const { id, source } = row;
    if (source === 'business') {
      await transaction.delete(places).where(eq(places.id, id));
      await recordErasure(transaction, id);
    } else {
      await releasePlace(transaction, row);
    }
  }
  await anonymizeAuditTargets(transaction, 'place', rows);
  await publishPlaces(transaction, rows);
}
