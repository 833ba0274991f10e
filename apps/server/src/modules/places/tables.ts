import type { CarPark, EventItem, Listing, Place, PlaceCategory, Sight } from '@guide/core/places';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  coordinateColumns,
  createUserReference,
  importColumns,
  isoTimestamp,
} from '../../infrastructure/database/columns';
import { createSearchIndex } from '../../infrastructure/database/text-search';

type OptionalColumnName = Exclude<keyof Listing, RequiredColumnName> | 'carPark';
type RequiredColumnName = 'category' | 'name' | 'lat' | 'lon' | 'address';

/** The columns that an owner can change. */
export type OwnerColumns = Pick<Place, RequiredColumnName> & {
  [TName in OptionalColumnName]: NonNullable<Place[TName]> | null;
};

/** An approved claim, with the values that undoing it restores. */
export interface Claim {
  previousOwnerId: string | null;
  /** The previous owner has removed the place from their list of former places. */
  isDismissed?: boolean;
  /** The earlier value of each column that the claimant has changed. */
  replacedValues: Partial<OwnerColumns>;
}

export const PLACE_SEARCH_COLUMNS = [sql`name`, sql`brand`, sql`address`, sql`search_terms`];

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
    searchTerms: text(),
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
    sight: jsonb().$type<Sight>(),
    event: jsonb().$type<EventItem>(),
    isSample: boolean().notNull().default(false),
    ownerId: createUserReference('set null'),
    /** Oldest first, and never empty. The last one is that of `ownerId`. */
    claims: jsonb().$type<Claim[]>(),
    /** `removed`: by a moderator. `retired`: an ended event, or a record that its import dropped. */
    status: text().$type<'live' | 'removed' | 'retired'>().notNull().default('live'),
    removalReason: text(),
    /** `ownerId` has taken the removed place off their list. */
    isRemovalDismissed: boolean().notNull().default(false),
    /** The time of the last edit by a user. */
    editedAt: isoTimestamp(),
    /** Unlike an owner's, a moderator's edit keeps `isEdited` set after `ownerId` is cleared. */
    isEditedByModerator: boolean().notNull().default(false),
    ...importColumns,
  },
  (table) => [
    index()
      .on(table.ownerId)
      .where(sql`owner_id IS NOT NULL`),
    index()
      .using('gin', table.claims)
      .where(sql`claims IS NOT NULL`),
    index()
      .using('gin', table.photos)
      .where(sql`photos IS NOT NULL`),
    createSearchIndex('places_search_index', PLACE_SEARCH_COLUMNS),
    check(
      'places_tobacco_advertising_check',
      sql`category <> 'tobacco' OR num_nonnulls(nullif(photos, '{}'), nullif(discount_text, ''), discount_percent, nullif(accepted_card_program_ids, '{}')) = 0`,
    ),
  ],
);

export type PlaceRow = typeof places.$inferSelect;
