import type { UserRole } from '@guide/core/accounts';
import type { Language } from '@guide/core/text';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createUserReference, isoTimestamp } from '../../infrastructure/database/columns';
import { createSearchIndex } from '../../infrastructure/database/text-search';

export const USER_SEARCH_COLUMNS = [sql`email`, sql`display_name`];

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Lower case. */
    email: text().notNull().unique(),
    /** The result of `getMailboxKey(email)`. */
    mailboxKey: text().notNull(),
    displayName: text().notNull().default(''),
    role: text().$type<UserRole>().notNull().default('member'),
    language: text().$type<Language>().notNull().default('hu'),
    createdAt: isoTimestamp().notNull(),
    suspendedAt: isoTimestamp(),
    suspensionReason: text(),
  },
  (table) => [
    index().on(table.mailboxKey),
    createSearchIndex('users_search_index', USER_SEARCH_COLUMNS),
  ],
);

/** One signed-in device or browser. Signing out deletes the row. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserReference('cascade').notNull(),
    /** Counts rotations. Tokens are derived from the id and the generation, so none is stored. */
    generation: integer().notNull().default(0),
    /** An access token of this generation was used, which proves that the client received it. */
    isGenerationUsed: boolean().notNull().default(true),
    rotatedAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The latest code that a client requested for an address. All three are stored as keyed hashes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text().notNull(),
    clientHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.clientHash] })],
);

/** Retained after account deletion, so it refers to no member and holds only a keyed hash. */
export const suspendedMailboxes = pgTable('suspended_mailboxes', {
  mailboxHash: text().primaryKey(),
  expiresAt: isoTimestamp().notNull(),
});

/**
 * Proves that an account was deleted, and not lost in a restore. The rows are never pruned. They hold
 * no time, which would match that of the random key of the account's reports.
 */
export const deletionRecords = pgTable('deletion_records', {
  /** The SHA-256 of the account's id, in hexadecimal. */
  userIdHash: text().primaryKey(),
});
