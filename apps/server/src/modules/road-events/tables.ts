import type { RoadEvent, RoadEventSubtype, RoadEventType, VoteType } from '@guide/core/road-events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  coordinateColumns,
  createUserReference,
  importColumns,
  isoTimestamp,
} from '../../infrastructure/database/columns';
import { createSearchIndex } from '../../infrastructure/database/text-search';

/** Queries must use this exact expression to use its index. It is empty if the end precedes the start. */
export const VALIDITY_RANGE = sql`tstzrange(least(valid_from, valid_to), valid_to)`;

export const EVENT_SEARCH_COLUMNS = [sql`street`, sql`settlement`];

/** The id of the event that a row belongs to. Queries must use this exact expression to use its index. */
export const EVENT_ID = sql<string>`coalesce(merged_into_id, id)`;

/**
 * One row for each report or imported record, with its own position, period, review and status. A
 * row and those merged into it form one public event, which has that row's id and holds the votes.
 * A merge overwrites nothing, so removing a row leaves what the others stated.
 */
export const roadEvents = pgTable(
  'road_events',
  {
    id: text().primaryKey(),
    /** Never a row that is merged itself. The event outlives that row's expiry and removal. */
    mergedIntoId: text().references((): AnyPgColumn => roadEvents.id, { onDelete: 'cascade' }),
    type: text().$type<RoadEventType>().notNull(),
    subtype: text().$type<RoadEventSubtype>(),
    ...coordinateColumns,
    street: text().notNull(),
    settlement: text(),
    heading: doublePrecision(),
    speedLimit: integer(),
    note: text(),
    isFixed: boolean().notNull().default(false),
    isReviewed: boolean().notNull().default(false),
    reporterId: createUserReference('set null'),
    createdAt: isoTimestamp().notNull(),
    validFrom: isoTimestamp().notNull(),
    /** Null for a reviewed fixed camera that has not been retired. */
    validTo: isoTimestamp(),
    /** The `validTo` of the report, which may require approval. */
    requestedValidTo: isoTimestamp(),
    lastConfirmedAt: isoTimestamp(),
    confirmations: integer().notNull().default(0),
    goneVotes: integer().notNull().default(0),
    /** The feed holds each event with an `active` row, planned or not. A job expires them. */
    status: text().$type<RoadEvent['status']>().notNull().default('active'),
    removalReason: text(),
    /** The reporter removed the row, or replaced it with a correction. */
    isWithdrawn: boolean().notNull().default(false),
    /** The publisher of an official event. Only its publications or a moderator end the row. */
    source: text(),
    /** Identifies the content that `source` published. Null once that content must be written again. */
    sourceVersion: text(),
    extentMeters: integer(),
    isApproximate: boolean().notNull().default(false),
    ...importColumns,
  },
  (table) => [
    index().on(table.lat, table.lon),
    index('road_events_event_id_index').on(EVENT_ID),
    index().on(table.reporterId),
    index().on(table.createdAt),
    index()
      .on(table.sourceName)
      .where(sql`source_name IS NOT NULL`),
    index('road_events_active_index')
      .on(table.validTo)
      .where(sql`status = 'active'`),
    createSearchIndex('road_events_search_index', EVENT_SEARCH_COLUMNS),
    index('road_events_validity_index').using('gist', VALIDITY_RANGE),
  ],
);

export type RoadEventRow = typeof roadEvents.$inferSelect;

/** Every accepted report, repeats included: the idempotency record and the hourly limit's count. */
export const roadEventReports = pgTable(
  'road_event_reports',
  {
    userId: createUserReference('cascade').notNull(),
    id: text().notNull(),
    eventId: text()
      .notNull()
      .references(() => roadEvents.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.createdAt),
    index().on(table.eventId),
  ],
);

export const roadEventVotes = pgTable(
  'road_event_votes',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: text()
      .notNull()
      .references(() => roadEvents.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted. Only its votes on past events stay. */
    userId: createUserReference('set null'),
    voteType: text().$type<VoteType>().notNull(),
    observedAt: isoTimestamp().notNull(),
    /** The first confirmation, which is kept when the vote changes. */
    confirmedAt: isoTimestamp(),
  },
  (table) => [uniqueIndex().on(table.eventId, table.userId), index().on(table.userId)],
);
