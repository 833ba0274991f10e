import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, arrayContains, eq, isNotNull, sql } from 'drizzle-orm';
import { anonymizeAuditTarget } from '../../audit';
import { isAnyOf, type Transaction } from '../../database';
import { lockFeed, publishFeedChanges } from '../../feeds';
import { defineCronJob } from '../../jobs';
import { deletePromotions, republishPromotions } from '../promotions';
import { promotions } from '../promotions/tables';
import { placeFeed } from './place-feed';
import { places } from './tables';

type NewPlace = typeof places.$inferInsert;

/** A promotion is public only while its place may advertise, so both feeds change together. */
async function publishPlaces(transaction: Transaction, rows: { id: string }[]): Promise<void> {
  const ids = rows.map(({ id }) => id);
  await publishFeedChanges(transaction, placeFeed, ids);
  await republishPromotions(transaction, ids);
}

function createEditMarker(clock: Clock) {
  return { isEdited: true, editedAt: formatTimestamp(clock.getTimeMs()) };
}

export async function createPlace(
  transaction: Transaction,
  place: NewPlace,
  clock: Clock,
): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await transaction.insert(places).values({ ...place, ...createEditMarker(clock) });
  await publishPlaces(transaction, [place]);
}

/** Applies a person's edit, which later imports preserve. */
export async function updatePlace(
  transaction: Transaction,
  changes: Partial<NewPlace> & { id: string },
  clock: Clock,
): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await transaction
    .update(places)
    .set({ ...changes, ...createEditMarker(clock) })
    .where(eq(places.id, changes.id));
  await publishPlaces(transaction, [changes]);
}

export async function removeAcceptedProgram(
  transaction: Transaction,
  programId: string,
): Promise<void> {
  await lockFeed(transaction, placeFeed);
  const rows = await transaction
    .update(places)
    .set({
      acceptedCardProgramIds: sql`array_remove(${places.acceptedCardProgramIds}, ${programId})`,
    })
    .where(arrayContains(places.acceptedCardProgramIds, [programId]))
    .returning({ id: places.id });
  await publishPlaces(transaction, rows);
}

/**
 * Deletes the listings and promotions that a member created. A listing that they claimed stays,
 * without the fields that may identify them and the offers that nobody maintains any more.
 */
export async function releaseOwnedPlaces(transaction: Transaction, userId: string): Promise<void> {
  await lockFeed(transaction, placeFeed);
  await deletePromotions(transaction, eq(promotions.authorId, userId));
  const deletedRows = await transaction
    .delete(places)
    .where(and(eq(places.ownerId, userId), eq(places.source, 'business')))
    .returning({ id: places.id });
  const releasedRows = await transaction
    .update(places)
    .set({
      ownerId: null,
      description: null,
      phone: null,
      website: null,
      email: null,
      photos: null,
      discountText: null,
      discountPercent: null,
      acceptedCardProgramIds: null,
      removalReason: null,
      // The next import restores its own data, unless a moderator removed the place.
      isEdited: eq(places.status, 'removed'),
    })
    .where(eq(places.ownerId, userId))
    .returning({ id: places.id });

  const rows = [...deletedRows, ...releasedRows];
  for (const { id } of rows) await anonymizeAuditTarget(transaction, id);
  await publishPlaces(transaction, rows);
}

export const retireEventsJob = defineCronJob(
  'retire-events',
  '*/10 * * * *',
  ({ database, clock }) =>
    database.transaction(async (transaction) => {
      await lockFeed(transaction, placeFeed);
      const eventRows = await transaction
        .select({ id: places.id, event: places.event })
        .from(places)
        .where(and(eq(places.status, 'live'), isNotNull(places.event)));
      const endedIds = eventRows
        .filter(({ event }) => event && Date.parse(event.endAt) <= clock.getTimeMs())
        .map(({ id }) => id);
      const rows = await transaction
        .update(places)
        .set({ status: 'retired' })
        .where(isAnyOf(places.id, endedIds))
        .returning({ id: places.id });
      await publishPlaces(transaction, rows);
    }),
);
