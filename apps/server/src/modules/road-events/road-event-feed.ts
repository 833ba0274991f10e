import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { isNotePublic, type RoadEvent } from '@guide/core/road-events';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { roadEvents, type RoadEventRow } from './tables';

export function convertToRoadEvent(row: RoadEventRow): RoadEvent {
  return {
    id: row.id,
    type: row.type,
    subtype: row.subtype ?? undefined,
    lat: row.lat,
    lon: row.lon,
    street: row.street,
    settlement: row.settlement ?? undefined,
    heading: row.heading ?? undefined,
    speedLimit: row.speedLimit ?? undefined,
    note: isNotePublic(row.type) ? (row.note ?? undefined) : undefined,
    isFixed: row.isFixed,
    isReviewed: row.isReviewed,
    createdAt: row.createdAt,
    validFrom: row.validFrom,
    validTo: row.validTo ?? undefined,
    lastConfirmedAt: row.lastConfirmedAt ?? undefined,
    confirmations: row.confirmations,
    goneVotes: row.goneVotes,
    status: row.status,
  };
}

/** Adds the fields that only the reporter and moderators may read. */
export function convertToPrivateRoadEvent(row: RoadEventRow) {
  return {
    ...convertToRoadEvent(row),
    note: row.note ?? undefined,
    requestedValidTo: row.requestedValidTo ?? undefined,
    removalReason: row.removalReason ?? undefined,
  };
}

export const roadEventFeed: PublicFeed<RoadEvent> = {
  name: 'road-events',
  route: roadEventRoutes.listChanges,
  // A client that missed more than this downloads less with a snapshot.
  maxTombstoneCount: 10_000,
  async loadRecords(transaction, ids) {
    const rows = await transaction
      .select()
      .from(roadEvents)
      .where(and(isAnyOf(roadEvents.id, ids), eq(roadEvents.status, 'active')));
    return rows.map(convertToRoadEvent);
  },
};
