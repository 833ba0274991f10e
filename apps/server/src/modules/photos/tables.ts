import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytea, isoTimestamp } from '../../infrastructure/database/columns';
import { users } from '../accounts/tables';

/** Immutable JPEG images of listings and card programmes. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.authorId)],
);
