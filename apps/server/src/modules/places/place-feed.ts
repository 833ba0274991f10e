import { runStepsInSlices, type Steps } from '@guide/core/async';
import type { CompiledHours } from '@guide/core/compiled-hours';
import { placeRoutes } from '@guide/core/contracts/places';
import { compileOpeningHours } from '@guide/core/opening-hours';
import type { Place } from '@guide/core/places';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import { isAnyOf, type Transaction } from '../../infrastructure/database';
import { writeFeedRows, type PublicFeed } from '../../infrastructure/feeds';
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
    sight: row.category === 'attraction' ? (row.sight ?? undefined) : undefined,
    event: row.event ?? undefined,
    hasOwner: row.ownerId !== null || undefined,
    isSample: row.isSample || undefined,
  };
}

const compiledHoursCache = new LRUCache<string, { compiledHours?: CompiledHours }>({
  max: 50_000,
  memoMethod: (hours) => ({ compiledHours: compileOpeningHours(hours) }),
});

/** Compiling takes 1 ms per distinct value, and an import publishes thousands. */
function* convertToFeedRecords(rows: PlaceRow[]): Steps<Place[]> {
  const records: Place[] = [];
  for (const row of rows) {
    records.push({ ...convertToPlace(row), ...(row.hours && compiledHoursCache.memo(row.hours)) });
    yield records.length / rows.length;
  }
  return records;
}

export const placeFeed: PublicFeed<Place> = {
  name: 'places',
  route: placeRoutes.listChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction
      .select()
      .from(places)
      .where(and(isAnyOf(places.id, ids), eq(places.status, 'live')));
    return runStepsInSlices(convertToFeedRecords(rows));
  },
  // Free text keeps matching, but an unchanged record keeps its revision.
  matchOutdatedRecords: (recordJson) =>
    sql`${recordJson} LIKE '%"hours":%' AND ${recordJson} NOT LIKE '%"compiledHours":%'`,
};

export async function updatePlaceRows(
  transaction: Transaction,
  condition: SQL,
  values: PgUpdateSetSource<typeof places>,
): Promise<void> {
  const update = transaction.update(places).set(values).where(condition);
  await writeFeedRows(transaction, placeFeed, update.returning({ id: places.id }));
}
