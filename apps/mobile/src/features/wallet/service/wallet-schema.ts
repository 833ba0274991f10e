import { migrateDatabase, type Database, type SqlExecutor } from '@guide/replica/sqlite';

/** The `owner_id` of cards that were added without an account. */
export const GUEST_OWNER_ID = '';

const MIGRATIONS = [
  `CREATE TABLE cards (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version_id TEXT NOT NULL,
    ancestor_ids TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    content TEXT,
    sort_key TEXT,
    is_acknowledged INTEGER NOT NULL,
    is_own_edit INTEGER NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE INDEX cards_by_sort_key ON cards (owner_id, sort_key, id) WHERE content IS NOT NULL;
  CREATE TABLE card_conflicts (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE TABLE card_photos (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    image_base64 TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE TABLE card_owners (
    owner_id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    epoch TEXT,
    revision INTEGER
  )`,
];

const CARD_TABLE_NAMES = ['cards', 'card_conflicts', 'card_photos'];

/** One owner's rows. Every query takes a scope, so none can reach another account's cards. */
export interface WalletScope {
  sql: SqlExecutor;
  ownerId: string;
}

export function migrateWalletTables(database: Database): Promise<void> {
  return migrateDatabase(database, 'wallet', MIGRATIONS);
}

/** Moves everything of `previousOwnerId` into the scope, and returns the ids of the moved cards. */
export async function transferWallet(
  { sql, ownerId }: WalletScope,
  previousOwnerId: string,
): Promise<string[]> {
  const rows = await sql.selectRows<{ id: string }>('SELECT id FROM cards WHERE owner_id = ?', [
    previousOwnerId,
  ]);
  if (rows.length === 0) return [];
  for (const tableName of CARD_TABLE_NAMES) {
    await sql.runStatement(`UPDATE OR REPLACE ${tableName} SET owner_id = ? WHERE owner_id = ?`, [
      ownerId,
      previousOwnerId,
    ]);
  }
  return rows.map((row) => row.id);
}

export async function deleteWallet({ sql, ownerId }: WalletScope): Promise<void> {
  for (const tableName of [...CARD_TABLE_NAMES, 'card_owners']) {
    await sql.runStatement(`DELETE FROM ${tableName} WHERE owner_id = ?`, [ownerId]);
  }
}
