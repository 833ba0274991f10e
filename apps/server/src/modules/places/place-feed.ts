import { placeRoutes } from '@guide/core/contracts/places';
import type { Place } from '@guide/core/places';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { convertToPlace, places } from './tables';

export const placeFeed: PublicFeed<Place> = {
  name: 'places',
  route: placeRoutes.listChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction
      .select()
      .from(places)
      .where(and(isAnyOf(places.id, ids), eq(places.status, 'live')));
    return rows.map(convertToPlace);
  },
};
