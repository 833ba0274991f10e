import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes, type ManagedPlace } from '@guide/core/contracts/places';
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { matchSearchWords, selectPage, type Database } from '../../infrastructure/database';
import type { Router } from '../../infrastructure/http';
import type { ServerContext } from '../../server-module';
import { userView } from '../accounts';
import { dismissPlace, matchPreviousOwner } from './ownership';
import { convertToPlace } from './place-feed';
import { PLACE_SEARCH_COLUMNS, places, type PlaceRow } from './tables';

const LIST_ORDER = [sql`edited_at DESC NULLS LAST`, sql`nullif(${places.name}, '')`, places.id];

function convertToManagedPlace(row: PlaceRow): ManagedPlace {
  return {
    place: convertToPlace(row),
    status: row.status === 'live' ? 'live' : 'removed',
    removalReason: row.removalReason ?? undefined,
  };
}

export async function listOwnPlaces(
  database: Database,
  userId: string,
  condition?: SQL,
): Promise<ManagedPlace[]> {
  const rows = await database
    .select()
    .from(places)
    .where(and(eq(places.ownerId, userId), ne(places.status, 'retired'), condition))
    .orderBy(places.name);
  return rows.map(convertToManagedPlace);
}

export function registerPlaceListRoutes(router: Router, { database }: ServerContext): void {
  router.registerRoute(placeRoutes.listOwnPlaces, async ({ caller }) => ({
    places: await listOwnPlaces(database, caller.id, eq(places.isRemovalDismissed, false)),
  }));

  router.registerRoute(placeRoutes.listFormerPlaces, async ({ caller: { id } }) => {
    const isFormer = and(matchPreviousOwner(id), ne(places.ownerId, id), eq(places.status, 'live'));
    const rows = await database.select().from(places).where(isFormer).orderBy(places.name);
    const listedRows = rows.filter(({ claims }) =>
      claims?.some((claim) => claim.previousOwnerId === id && !claim.isDismissed),
    );
    return { places: listedRows.map(convertToPlace) };
  });

  router.registerRoute(placeRoutes.dismissFormerPlace, ({ caller, params }) =>
    database.transaction((transaction) => dismissPlace(transaction, params.id, caller.id)),
  );

  router.registerRoute(placeModerationRoutes.searchPlaces, async ({ query }) => {
    const { search, category, ownerId, status = 'live', offset } = query;
    const isMatch = and(
      eq(places.status, status),
      category && (category === 'event' ? isNotNull(places.event) : eq(places.category, category)),
      ownerId ? eq(places.ownerId, ownerId) : undefined,
      matchSearchWords(search, PLACE_SEARCH_COLUMNS),
    );
    const matches = database
      .select({ place: places, owner: { id: userView.id, email: userView.email } })
      .from(places)
      .leftJoin(userView, eq(userView.id, places.ownerId))
      .where(isMatch);
    const { rows, ...page } = await selectPage(database, matches, LIST_ORDER, offset);
    return {
      ...page,
      places: rows.map(({ place, owner }) => ({
        ...convertToManagedPlace(place),
        owner,
        isClaimed: place.claims !== null,
      })),
    };
  });
}
