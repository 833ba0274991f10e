import { extractListing } from '@guide/core/places';
import type { Clock } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import { convertToPlace, placeFeed, updatePlaceRows } from './place-feed';
import { findPlace, updatePlace } from './place-store';
import { places, type OwnerTexts, type PlaceRow } from './tables';

/** Restores `unclaimedTexts`, and clears the owner with their photos and discounts. */
async function releasePlace(transaction: Transaction, row: PlaceRow): Promise<void> {
  await updatePlaceRows(transaction, eq(places.id, row.id), {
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
  });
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
}

export function isClaimed({ previousOwnerId, unclaimedTexts }: PlaceRow): boolean {
  return previousOwnerId !== null || unclaimedTexts !== null;
}

/** Transfers a claimed place to its `previousOwnerId`, or releases it if that is null. */
export async function revertTransfer(transaction: Transaction, row: PlaceRow): Promise<void> {
  if (!row.previousOwnerId) return releasePlace(transaction, row);
  const values = { ownerId: row.previousOwnerId, previousOwnerId: null };
  return updatePlaceRows(transaction, eq(places.id, row.id), values);
}

/** Deletes the member's places that an owner created, and releases the rest. Resolves to the former. */
export async function releaseOwnedPlaces(transaction: Transaction, userId: string) {
  await lockFeed(transaction, placeFeed);
  const isOwned = eq(places.ownerId, userId);
  const rows = await transaction.select().from(places).where(isOwned);
  for (const row of rows) if (row.source !== 'business') await releasePlace(transaction, row);
  await anonymizeAuditTargets(transaction, 'place', rows);
  const deletion = transaction.delete(places).where(isOwned).returning({ id: places.id });
  return writeFeedRows(transaction, placeFeed, deletion);
}
