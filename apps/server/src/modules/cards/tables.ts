import type { FieldEdits } from '@guide/core/cards';
import { foreignKey, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, createUserReference, isoTimestamp } from '../../infrastructure/database/columns';

/** The key includes the member, so that no card id reaches or collides with another account. */
export const cards = pgTable(
  'cards',
  {
    userId: createUserReference('cascade').notNull(),
    id: uuid().notNull(),
    versionId: uuid().notNull(),
    ancestorIds: uuid().array().notNull(),
    updatedAt: isoTimestamp().notNull(),
    edits: jsonb().$type<FieldEdits>(),
    /** Null for a tombstone, which stays so that a stale client cannot recreate the card. */
    encryptedContent: bytea(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const cardPhotos = pgTable(
  'card_photos',
  {
    userId: uuid().notNull(),
    cardId: uuid().notNull(),
    photoId: uuid().notNull(),
    encryptedImage: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.cardId, table.photoId] }),
    foreignKey({
      columns: [table.userId, table.cardId],
      foreignColumns: [cards.userId, cards.id],
    }).onDelete('cascade'),
  ],
);
