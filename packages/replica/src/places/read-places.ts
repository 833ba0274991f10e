import { getDistanceMeters, RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { EventItem, Place } from '@guide/core/places';
import type { SqlExecutor } from '../sqlite/database';
import type { SqlValue } from '../sqlite/database-driver';
import { selectJsonArray } from '../sqlite/select-json-array';
import { ACCEPTS_CARDS_SQL } from './place-table';

export type EventPlace = Place & { event: EventItem };

function readRecords<TPlace extends Place>(
  executor: SqlExecutor,
  selectionSql: string,
  parameters: SqlValue[],
): Promise<TPlace[]> {
  return selectJsonArray(
    executor,
    `SELECT '[' || group_concat(record) || ']' AS items FROM place_records ${selectionSql}`,
    parameters,
  );
}

export async function readPlace(executor: SqlExecutor, id: string): Promise<Place | null> {
  const [place] = await readRecords(executor, 'WHERE id = ?', [id]);
  return place ?? null;
}

/** Returns the places that exist, in no particular order. */
export function readPlaces(executor: SqlExecutor, ids: readonly string[]): Promise<Place[]> {
  return readRecords(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns the places in no particular order. */
export function readPlacesByKeys(executor: SqlExecutor, keys: readonly number[]): Promise<Place[]> {
  return readRecords(executor, 'JOIN json_each(?) ON place_records.key = value', [
    JSON.stringify(keys),
  ]);
}

/** Returns the events and notices that end after `timeMs`, by their start. */
export async function readEvents(executor: SqlExecutor, timeMs: number): Promise<EventPlace[]> {
  const events = await readRecords<EventPlace>(
    executor,
    'WHERE key IN (SELECT key FROM places WHERE end_ms > ?)',
    [timeMs],
  );
  return events.sort(
    (first, second) => Date.parse(first.event.startAt) - Date.parse(second.event.startAt),
  );
}

export interface CardPartnerQuery {
  programId: string;
  origin: Coordinates;
  limit: number;
}

/** Returns the nearest places that accept the card programme `programId`, nearest first. */
export async function readCardPartners(
  executor: SqlExecutor,
  { programId, origin, limit }: CardPartnerQuery,
): Promise<Place[]> {
  const places = await readRecords(
    executor,
    `WHERE key IN (
       SELECT key FROM (
         SELECT key, (record ->> 'lat') - ? AS north, ((record ->> 'lon') - ?) * ? AS east
         FROM place_records
         WHERE ${ACCEPTS_CARDS_SQL} AND ? IN (SELECT value FROM json_each(record, '$.acceptedCardProgramIds')))
       ORDER BY north * north + east * east LIMIT ?)`,
    [origin.lat, origin.lon, Math.cos(origin.lat * RADIANS_PER_DEGREE), programId, limit],
  );
  return places.sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}
