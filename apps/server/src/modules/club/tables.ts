import type { CardRequest } from '@guide/core/club';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createUserReference, isoTimestamp } from '../../infrastructure/database/columns';
import { photoView } from '../photos';

export const cardPrograms = pgTable('card_programs', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  description: text().notNull(),
  color: text().notNull(),
  logoPhotoId: uuid().references(() => photoView.id),
  isExternal: boolean().notNull().default(false),
});

export const cardRequests = pgTable(
  'card_requests',
  {
    id: uuid().primaryKey(),
    userId: createUserReference('cascade').notNull(),
    name: text().notNull(),
    postalAddress: text().notNull(),
    /** The member's choice. It has no foreign key, because the request outlives the programme. */
    cardProgramId: uuid(),
    status: text().$type<CardRequest['status']>().notNull().default('requested'),
    reason: text(),
    /** A keyed hash of the sent card's programme and number. */
    cardNumberHash: text(),
    createdAt: isoTimestamp().notNull(),
    correctedAt: isoTimestamp(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.cardNumberHash),
    index().on(table.status, table.createdAt),
    uniqueIndex('card_requests_open_index')
      .on(table.userId)
      .where(sql`status = 'requested'`),
  ],
);
