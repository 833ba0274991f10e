import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, createUserReference, isoTimestamp } from '../../infrastructure/database/columns';

/** Immutable JPEG images of listings and card programmes. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    authorId: createUserReference('set null'),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.authorId)],
);
