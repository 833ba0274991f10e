import { extractListing } from '@guide/core/places';
import type { Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { anonymizeAuditTarget } from '../../audit';
import type { Transaction } from '../../database';
import { lockFeed } from '../../feeds';
import { recordErasure } from '../moderation';
import { deletePromotions } from '../promotions';
import { promotions } from '../promotions/tables';
import { placeFeed } from './place-feed';
import { findPlace, publishPlaces, updatePlace } from './place-writes';
import { convertToPlace, places, type OwnerTexts, type PlaceRow } from './tables';

const RELEASED_COLUMNS = {
  ownerId: null,
  unclaimedTexts: null,
  photos: null,
  discountText: null,
  discountPercent: null,
  acceptedCardProgramIds: null,
  removalReason: null,
};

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
  await updatePlace(transaction, { id, ownerId, unclaimedTexts }, clock);
  // The offers of a previous owner do not bind the new one.
  await deletePromotions(transaction, eq(promotions.placeId, id));
}

/**
 * Deletes the promotions of a member, and those of their listings that an owner created. Any other
 * gets back its texts from before the claim, and loses the offers that nobody maintains any more.
 */
export async function releaseOwnedPlaces(transaction: Transaction, userId: string): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await deletePromotions(transaction, eq(promotions.authorId, userId));
  const rows = await transaction.select().from(places).where(eq(places.ownerId, userId));
  for (const { id, source, unclaimedTexts, isEditedByModerator } of rows) {
    if (source === 'business') {
      await transaction.delete(places).where(eq(places.id, id));
      await recordErasure(transaction, id);
    } else {
      await transaction
        .update(places)
        .set({ ...unclaimedTexts, ...RELEASED_COLUMNS, isEdited: isEditedByModerator })
        .where(eq(places.id, id));
    }
    await anonymizeAuditTarget(transaction, id);
  }
  await publishPlaces(transaction, rows);
}
