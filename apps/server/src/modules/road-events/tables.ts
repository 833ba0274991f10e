import type {
  ActivitySignal,
  HoldReason,
  MailboxAction,
  RoadEvent,
  RoadEventSubtype,
  RoadEventType,
  VoteType,
} from '@guide/core/road-events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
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
    /** Its reporter had no confirmed report, so `requestedValidTo` applies after a confirmation. */
    isProvisional: boolean().notNull().default(false),
    reporterId: createUserReference('set null'),
    /** A contributor key: that of the mailbox, a random one for 7 days after a deletion, then null. */
    reporterKey: text(),
    createdAt: isoTimestamp().notNull(),
    validFrom: isoTimestamp().notNull(),
    /** Null for a reviewed fixed camera that has not been retired. */
    validTo: isoTimestamp(),
    /** The `validTo` of the report, which may require approval. */
    requestedValidTo: isoTimestamp(),
    lastConfirmedAt: isoTimestamp(),
    confirmations: integer().notNull().default(0),
    /** The other mailboxes that confirmed the event while this row was part of it. */
    earnedConfirmations: integer().notNull().default(0),
    goneVotes: integer().notNull().default(0),
    /** The feed holds each event with an `active` row, planned or not. A job expires them. */
    status: text().$type<RoadEvent['status']>().notNull().default('active'),
    removalReason: text(),
    /** The reporter removed the row, or replaced it with a correction. */
    isWithdrawn: boolean().notNull().default(false),
    /** The row is `removed` from its creation, until a moderator publishes it. */
    holdReason: text().$type<HoldReason>(),
    /** When a moderator ended it, by approving its "gone" majority. */
    endedAt: isoTimestamp(),
    /** A moderator undid its end by votes, so another majority only opens a review. */
    isRestored: boolean().notNull().default(false),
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
    index().on(table.reporterKey, table.createdAt),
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

/** The idempotency record of every accepted report, repeats included. */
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
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.eventId)],
);

export type ReportReceipt = typeof roadEventReports.$inferSelect;

export const roadEventVotes = pgTable(
  'road_event_votes',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: text()
      .notNull()
      .references(() => roadEvents.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted. Only its votes on past events stay. */
    userId: createUserReference('set null'),
    /** A contributor key, like `reporterKey`. */
    voterKey: text(),
    voteType: text().$type<VoteType>().notNull(),
    observedAt: isoTimestamp().notNull(),
    /** The first confirmation, which is kept when the vote changes. */
    confirmedAt: isoTimestamp(),
    /** A "gone" vote beyond its mailbox's usual number, which cannot end an event. */
    isUnusual: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex().on(table.eventId, table.voterKey),
    index().on(table.userId),
    index().on(table.voterKey),
  ],
);

export type VoteRow = typeof roadEventVotes.$inferSelect;

/** What the limits count. Retained after account deletion, so it refers to no member and no event. */
export const mailboxActivity = pgTable('mailbox_activity', {
  /** A keyed hash of the mailbox key. */
  mailboxHash: text().primaryKey(),
  /** Holds the removals of deleted accounts only. The others are counted in `road_events`. */
  actions: jsonb().$type<MailboxAction[]>().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** One row for each contributor with unusual activity, and for each deleted account's random key. */
export const contributorFlags = pgTable('contributor_flags', {
  key: text().primaryKey(),
  isDeletedAccount: boolean().notNull().default(false),
  /** The contributor is in the moderators' queue unless this is empty. */
  signals: text().array().$type<ActivitySignal[]>().notNull(),
  /** A moderator accepted these, so they are not raised again. */
  acceptedSignals: text().array().$type<ActivitySignal[]>().notNull().default([]),
  flaggedAt: isoTimestamp().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
