import { placeModerationRoutes, placeRoutes, type ManagedPlace } from '@guide/core/places';
import { createSearchKey } from '@guide/core/text';
import { and, eq, ne, sql } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit';
import type { Database, Transaction } from '../../database';
import { lockFeed } from '../../feeds';
import { ProblemError, type Router } from '../../http';
import type { ServerContext } from '../../server-module';
import { assertListingReferences, recordRemoval, recordRestoration } from '../moderation';
import { convertToPlace, placeFeed } from './place-feed';
import { createPlace, updatePlace } from './place-writes';
import { places } from './tables';

const SEARCH_PAGE_SIZE = 50;

/** The SQL counterpart of `createSearchKey`, for the Hungarian alphabet. */
const SEARCH_KEY = sql`lower(translate(
  concat_ws(' ', ${places.name}, ${places.address}, ${places.id}),
  'áéíóöőúüűÁÉÍÓÖŐÚÜŰ', 'aeiooouuuaeiooouuu'))`;

function convertToManagedPlace(row: typeof places.$inferSelect): ManagedPlace {
  return {
    place: convertToPlace(row),
    status: row.status === 'live' ? 'live' : 'removed',
    removalReason: row.removalReason ?? undefined,
  };
}

export async function listOwnPlaces(database: Database, userId: string): Promise<ManagedPlace[]> {
  const rows = await database
    .select()
    .from(places)
    .where(and(eq(places.ownerId, userId), ne(places.status, 'retired')))
    .orderBy(places.name);
  return rows.map(convertToManagedPlace);
}

async function findPlaceForUpdate(transaction: Transaction, id: string) {
  await lockFeed(transaction, placeFeed);
  const [place] = await transaction.select().from(places).where(eq(places.id, id));
  return place;
}

async function getPlaceForUpdate(
  transaction: Transaction,
  id: string,
  expectedStatus: ManagedPlace['status'],
) {
  const place = await findPlaceForUpdate(transaction, id);
  if (!place) throw new ProblemError(404, 'not-found', `Place ${id} does not exist`);
  if (place.status !== expectedStatus) {
    throw new ProblemError(409, 'already-decided', `Place ${id} is already ${place.status}`);
  }
  return place;
}

export function registerPlaceRoutes(router: Router, { database, clock }: ServerContext): void {
  router.registerRoute(placeRoutes.listOwnPlaces, async ({ caller }) => ({
    places: await listOwnPlaces(database, caller.id),
  }));

  router.registerRoute(placeModerationRoutes.searchPlaces, async ({ query }) => {
    const words = createSearchKey(query.search ?? '')
      .split(' ')
      .filter(Boolean);
    const rows = await database
      .select()
      .from(places)
      .where(
        and(
          eq(places.status, query.status),
          query.category && eq(places.category, query.category),
          ...words.map((word) => sql`strpos(${SEARCH_KEY}, ${word}) > 0`),
        ),
      )
      .orderBy(sql`${places.editedAt} DESC NULLS LAST`, sql`nullif(${places.name}, '')`)
      .limit(SEARCH_PAGE_SIZE + 1);
    return {
      places: rows.slice(0, SEARCH_PAGE_SIZE).map(convertToManagedPlace),
      hasMore: rows.length > SEARCH_PAGE_SIZE,
    };
  });

  router.registerRoute(placeModerationRoutes.savePlace, ({ params: { id }, body, caller }) =>
    database.transaction(async (transaction) => {
      const place = await findPlaceForUpdate(transaction, id);
      await assertListingReferences(transaction, body, { authorId: caller.id, place });
      const values = { id, discountPercent: null, carPark: null, event: null, ...body };
      if (place) await updatePlace(transaction, values, clock);
      else await createPlace(transaction, { ...values, source: 'provider' }, clock);
      const action = place ? 'place.update' : 'place.create';
      const details = { name: body.name };
      await recordAuditEntry(
        transaction,
        { actorId: caller.id, action, targetId: id, details },
        clock,
      );
    }),
  );

  router.registerRoute(
    placeModerationRoutes.removePlace,
    ({ params: { id }, body: { reason }, caller }) =>
      database.transaction(async (transaction) => {
        const { name, ownerId } = await getPlaceForUpdate(transaction, id, 'live');
        await updatePlace(transaction, { id, status: 'removed', removalReason: reason }, clock);
        await recordRemoval(transaction, { id, title: name, reason, ownerId }, clock);
        await recordAuditEntry(
          transaction,
          { actorId: caller.id, action: 'place.remove', targetId: id, reason, details: { name } },
          clock,
        );
      }),
  );

  router.registerRoute(placeModerationRoutes.restorePlace, ({ params: { id }, caller }) =>
    database.transaction(async (transaction) => {
      const { name } = await getPlaceForUpdate(transaction, id, 'removed');
      await updatePlace(transaction, { id, status: 'live', removalReason: null }, clock);
      await recordRestoration(transaction, id);
      await recordAuditEntry(
        transaction,
        { actorId: caller.id, action: 'place.restore', targetId: id, details: { name } },
        clock,
      );
    }),
  );
}
