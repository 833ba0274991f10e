import type { CarPark, EventItem, Place, PlaceCategory } from '@guide/core/places';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { coordinateColumns, importColumns, isoTimestamp } from '../../database/columns';
import { users } from '../accounts/tables';

/** Published listings only. Content that awaits a decision is in `submissions`. */
export const places = pgTable(
  'places',
  {
    id: text().primaryKey(),
    category: text().$type<PlaceCategory>().notNull(),
    name: text().notNull(),
    ...coordinateColumns,
    address: text().notNull(),
    source: text().$type<Place['source']>().notNull(),
    brand: text(),
    description: text(),
    phone: text(),
    website: text(),
    email: text(),
    hours: text(),
    photos: uuid().array(),
    discountText: text(),
    discountPercent: doublePrecision(),
    acceptedCardProgramIds: uuid().array(),
    carPark: jsonb().$type<CarPark>(),
    event: jsonb().$type<EventItem>(),
    isSample: boolean().notNull().default(false),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** `removed`: by a moderator. `retired`: an ended event, or a record that its import dropped. */
    status: text().$type<'live' | 'removed' | 'retired'>().notNull().default('live'),
    removalReason: text(),
    /** The last change by a person. */
    editedAt: isoTimestamp(),
    ...importColumns,
  },
  (table) => [
    index()
      .on(table.ownerId)
      .where(sql`owner_id IS NOT NULL`),
    index()
      .using('gin', table.photos)
      .where(sql`photos IS NOT NULL`),
  ],
);
