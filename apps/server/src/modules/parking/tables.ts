import type { DayType } from '@guide/core/calendar';
import type { MultiPolygon } from '@guide/core/geo';
import type { PaidPeriod, ParkingRecord, ParkingRuleContent } from '@guide/core/parking';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createUserReference,
  importColumns,
  isoTimestamp,
} from '../../infrastructure/database/columns';

/** Ids come from clients, so each is unique only among one member's rows. */
const memberKeyColumns = {
  userId: createUserReference('cascade').notNull(),
  id: uuid().notNull(),
};

export const parkingZones = pgTable('parking_zones', {
  id: uuid().primaryKey(),
  code: text().notNull(),
  city: text().notNull(),
  /** GeoJSON instead of a geometry, because only phones query it. */
  polygon: jsonb().$type<MultiPolygon>().notNull(),
  smsNumber: text().notNull(),
  tariffPerHour: doublePrecision().notNull(),
  maxMinutes: integer(),
  billingIncrementMinutes: integer(),
  minimumMinutes: integer(),
  paidPeriods: jsonb().$type<PaidPeriod[]>(),
  unknownDayTypes: jsonb().$type<DayType[]>(),
  dataDate: date(),
  /** The properties that a moderator has set. */
  editedFields: text().array(),
  isSample: boolean().notNull().default(false),
  /** The row is kept, so that the next import does not recreate it. */
  isRemoved: boolean().notNull().default(false),
  ...importColumns,
});

export const parkingRules = pgTable('parking_rules', {
  id: uuid().primaryKey(),
  /** JSON, because only phones evaluate it, and an absent value differs from `null`. */
  content: jsonb().$type<ParkingRuleContent>().notNull(),
  isRemoved: boolean().notNull().default(false),
  ...importColumns,
});

export const swappedDays = pgTable('swapped_days', {
  id: date().primaryKey(),
  isWorkingDay: boolean().notNull(),
});

/** The years whose swapped days have all been entered. */
export const completeYears = pgTable('complete_years', { id: text().primaryKey() });

export const vehicles = pgTable(
  'vehicles',
  { ...memberKeyColumns, plate: text().notNull(), label: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex().on(table.userId, table.plate),
  ],
);

export const parkingSessions = pgTable(
  'parking_sessions',
  {
    ...memberKeyColumns,
    /** The device that started the session. Null if another one uploaded it after a restore. */
    deviceId: uuid(),
    /** The phone is the source of truth, and the server only keeps its latest version. */
    record: jsonb().$type<ParkingRecord>().notNull(),
    /** Identifies the row in the job queue, which would keep a member's id after their deletion. */
    pushKey: uuid().notNull().defaultRandom(),
    /** The due time of the latest parking-end push that was sent. */
    sentPushDueAt: isoTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), uniqueIndex().on(table.pushKey)],
);
