import { placeRoutes } from '@guide/core/contracts/places';
import type { Place } from '@guide/core/places';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { places, type PlaceRow } from './tables';

function omitEmpty<TValue extends { length: number }>(value: TValue | null): TValue | undefined {
  return value?.length ? value : undefined;
}

export function convertToPlace(row: PlaceRow): Place {
  return {
    id: row.id,
    category: row.category,
    name: row.name,
    lat: row.lat,
    lon: row.lon,
    address: row.address,
    source: row.source,
    brand: omitEmpty(row.brand),
    searchTerms: omitEmpty(row.searchTerms),
    description: omitEmpty(row.description),
    phone: omitEmpty(row.phone),
    website: omitEmpty(row.website),
    email: omitEmpty(row.email),
    hours: omitEmpty(row.hours),
    photos: omitEmpty(row.photos),
    discountText: omitEmpty(row.discountText),
    discountPercent: row.discountPercent ?? undefined,
    acceptedCardProgramIds: omitEmpty(row.acceptedCardProgramIds),
    carPark: row.category === 'carpark' ? (row.carPark ?? undefined) : undefined,
    event: row.event ?? undefined,
    hasOwner: row.ownerId !== null || undefined,
    isSample: row.isSample || undefined,
  };
}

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
