import { formatTimestamp, type Clock } from '@guide/core/time';
import { and, arrayContains, eq, isNotNull, sql } from 'drizzle-orm';
import { computeVersion } from '../../infrastructure/content-version';
import {
  createReadOnlyView,
  isAnyOf,
  type SqlExecutor,
  type Transaction,
} from '../../infrastructure/database';
import { lockFeed, writeFeedRows } from '../../infrastructure/feeds';
import { convertToPlace, placeFeed, updatePlaceRows } from './place-feed';
import { places, type PlaceRow } from './tables';

type NewPlace = typeof places.$inferInsert;

export const placeView = createReadOnlyView(places);

export async function findPlace(executor: SqlExecutor, id: string): Promise<PlaceRow | undefined> {
  const [row] = await executor.select().from(places).where(eq(places.id, id));
  return row;
}

export function getPlaceVersion(row: PlaceRow): string {
  return computeVersion([convertToPlace(row), row.status, row.ownerId]);
}

function createEditMarker(clock: Clock) {
  return { isEdited: true, editedAt: formatTimestamp(clock.getTimeMs()) };
}

export async function createPlace(
  transaction: Transaction,
  place: NewPlace,
  clock: Clock,
): Promise<void> {
  const insertion = transaction.insert(places).values({ ...place, ...createEditMarker(clock) });
  await writeFeedRows(transaction, placeFeed, insertion.returning());
}

/** Applies a user's edit, which later imports preserve. It does not republish promotions. */
export async function updatePlace(
  transaction: Transaction,
  changes: Partial<NewPlace> & { id: string },
  clock: Clock,
): Promise<void> {
  const values = { ...changes, ...createEditMarker(clock) };
  await updatePlaceRows(transaction, eq(places.id, changes.id), values);
}

export async function removeAcceptedProgram(
  transaction: Transaction,
  programId: string,
): Promise<void> {
  await updatePlaceRows(transaction, arrayContains(places.acceptedCardProgramIds, [programId]), {
    acceptedCardProgramIds: sql`array_remove(${places.acceptedCardProgramIds}, ${programId})`,
  });
}

/** Resolves to the ids of the retired places. */
export async function retireEndedEvents(transaction: Transaction, clock: Clock): Promise<string[]> {
  await lockFeed(transaction, placeFeed);
  const eventRows = await transaction
    .select({ id: places.id, event: places.event })
    .from(places)
    .where(and(eq(places.status, 'live'), isNotNull(places.event)));
  // PostgreSQL cannot parse every UTC offset that `endAt` may have.
  const ids = eventRows
    .filter(({ event }) => event && Date.parse(event.endAt) <= clock.getTimeMs())
    .map(({ id }) => id);
  await updatePlaceRows(transaction, isAnyOf(places.id, ids), { status: 'retired' });
  return ids;
}
