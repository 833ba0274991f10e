import { boolean, customType, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** An instant, read and written as the ISO 8601 string that the API uses. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Only the key of the accounts module's table, so that a foreign key needs no import of it. */
const userKeys = pgTable('users', { id: uuid().primaryKey() });

export function createUserReference(onDelete: 'cascade' | 'set null') {
  return uuid().references(() => userKeys.id, { onDelete });
}

export const coordinateColumns = {
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
};

/** For a table that receives imported records. */
export const importColumns = {
  /** The import that may update and retire the row. Null for a row that a user created. */
  sourceName: text(),
  /** A user edited or removed the row, so later imports do not change it. */
  isEdited: boolean().notNull().default(false),
};
