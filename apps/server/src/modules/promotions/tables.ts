import type { PromotionCategory } from '@guide/core/promotions';
import { date, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { NIL as NIL_UUID } from 'uuid';
import { createUserReference, isoTimestamp } from '../../infrastructure/database/columns';
import { placeView } from '../places';

export const promotions = pgTable(
  'promotions',
  {
    id: uuid().primaryKey(),
    placeId: text()
      .notNull()
      .references(() => placeView.id),
    authorId: createUserReference('cascade').notNull(),
    title: text().notNull(),
    description: text().notNull(),
    category: text().$type<PromotionCategory>().notNull(),
    discountPercent: doublePrecision(),
    validTo: date().notNull(),
    /** The members that it was sent to. Null until its broadcast has ended. */
    recipientCount: integer(),
  },
  (table) => [index().on(table.placeId), index().on(table.authorId)],
);

/**
 * The progress of each unfinished broadcast. It has no foreign key, so that ending a promotion
 * is never blocked by the transaction that sends a chunk.
 */
export const promotionBroadcasts = pgTable('promotion_broadcasts', {
  promotionId: uuid().primaryKey(),
  /** Every subscriber up to this device has been sent the message. */
  lastDeviceId: uuid().notNull().default(NIL_UUID),
  recipientCount: integer().notNull().default(0),
  createdAt: isoTimestamp().notNull(),
});
