import type { Clock } from '@guide/core/time';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { anonymizeAuditTargets } from '../../infrastructure/audit';
import type { Transaction } from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import { getProhibitedColumns, omitPreviousOwner } from './claims';
import { placeFeed, updatePlaceRows } from './place-feed';
import { updatePlace } from './place-store';
import { places, type PlaceRow } from './tables';

export function matchPreviousOwner(previousOwnerId: string): SQL {
  return sql`${places.claims} @> ${JSON.stringify([{ previousOwnerId }])}`;
}

export async function transferPlace(
  transaction: Transaction,
  row: PlaceRow,
  ownerId: string,
  clock: Clock,
): Promise<void> {
  const claims = [...(row.claims ?? []), { previousOwnerId: row.ownerId, replacedValues: {} }];
  await updatePlace(transaction, { id: row.id, ownerId, claims }, clock);
}

/** Hides a place that `userId` has lost, to a removal or to a claim, from that member's lists. */
export async function dismissPlace(
  transaction: Transaction,
  id: string,
  userId: string,
): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await transaction
    .update(places)
    .set({ isRemovalDismissed: true })
    .where(and(eq(places.id, id), eq(places.ownerId, userId), eq(places.status, 'removed')));
  const isMatch = and(eq(places.id, id), matchPreviousOwner(userId));
  const [row] = await transaction.select().from(places).where(isMatch);
  const claims = row?.claims?.map((claim) =>
    claim.previousOwnerId === userId ? { ...claim, isDismissed: true } : claim,
  );
  if (claims) await transaction.update(places).set({ claims }).where(isMatch);
}

/**
 * Undoes the last claim of `row` and its claimant's edits, and resolves to the new `ownerId`.
 * `cardProgramIds` are the programmes that still exist.
 */
export async function revertTransfer(
  transaction: Transaction,
  row: PlaceRow,
  cardProgramIds: string[],
): Promise<string | null> {
  const claims = [...(row.claims ?? [])];
  const { previousOwnerId: ownerId = null, replacedValues } = claims.pop() ?? {};
  const { category, acceptedCardProgramIds } = { ...row, ...replacedValues };
  await updatePlaceRows(transaction, eq(places.id, row.id), {
    ...replacedValues,
    acceptedCardProgramIds:
      acceptedCardProgramIds?.filter((id) => cardProgramIds.includes(id)) ?? null,
    ...getProhibitedColumns(category),
    ownerId,
    claims: claims.length > 0 ? claims : null,
    // It addresses the claimant.
    removalReason: null,
    isRemovalDismissed: false,
    isEdited: ownerId !== null || row.isEditedByModerator,
  });
  return ownerId;
}

/**
 * Erases a member as a former owner, and deletes the shops that they added and still own. The caller
 * must revert each of `claimedPlaces`.
 */
export async function eraseOwner(transaction: Transaction, userId: string) {
  await lockFeed(transaction, placeFeed);
  for (const row of await transaction.select().from(places).where(matchPreviousOwner(userId))) {
    const claims = omitPreviousOwner(row.claims ?? [], userId);
    await transaction
      .update(places)
      .set({ claims: claims.length > 0 ? claims : null })
      .where(eq(places.id, row.id));
  }

  const isOwned = eq(places.ownerId, userId);
  const rows = await transaction.select().from(places).where(isOwned);
  await anonymizeAuditTargets(transaction, 'place', rows);
  const deletion = transaction
    .delete(places)
    .where(sql`${isOwned} AND ${places.claims} IS NULL`)
    .returning({ id: places.id });
  return {
    deletedPlaces: await writeFeedRows(transaction, placeFeed, deletion),
    claimedPlaces: rows.filter(({ claims }) => claims),
  };
}
