import { formatTimestamp, type Clock } from '@guide/core/time';
import { arrayContains, eq, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { lockFeed, publishFeedChanges } from '../../infrastructure/feeds';
import { republishPromotions } from '../promotions';
import { computeVersion } from '../submissions';
import { placeFeed } from './place-feed';
import { convertToPlace, places, type PlaceRow } from './tables';

type NewPlace = typeof places.$inferInsert;

export async function findPlace(executor: SqlExecutor, id: string): Promise<PlaceRow | undefined> {
  const [row] = await executor.select().from(places).where(eq(places.id, id));
  return row;
}

export function getPlaceVersion(row: PlaceRow): string {
  return computeVersion([convertToPlace(row), row.status, row.ownerId]);
}

/** A promotion is public only while its place may advertise, so both feeds change together. */
export async function publishPlaces(
  transaction: Transaction,
  rows: { id: string }[],
): Promise<void> {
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
