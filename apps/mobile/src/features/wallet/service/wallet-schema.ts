import { migrateDatabase, type Database } from '@guide/replica/sqlite';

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
  `CREATE TABLE guest_cards (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    version_id TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  REPLACE INTO accounts (id, email) SELECT owner_id, email FROM card_owners;
  INSERT OR IGNORE INTO accounts (id) SELECT user_id FROM outbox;
  DROP TABLE card_owners`,
  `ALTER TABLE cards ADD COLUMN edits TEXT;
  ALTER TABLE cards ADD COLUMN own_fields TEXT NOT NULL DEFAULT '[]';
  UPDATE cards SET own_fields = json_array(
    'existence', 'name', 'barcode', 'color', 'note', 'isFavorite', 'photoId', 'cardProgramId'
  ) WHERE is_own_edit;
  ALTER TABLE cards DROP COLUMN is_own_edit;
  ALTER TABLE card_conflicts ADD COLUMN fields TEXT NOT NULL
    DEFAULT '["name","barcode","color","note","isFavorite","photoId","cardProgramId"]';
  CREATE VIEW card_photo_references AS
    SELECT owner_id, cards.id AS card_id, content ->> side.value AS photo_id, sort_key, is_acknowledged
    FROM cards, (SELECT 'photoId' AS value UNION ALL SELECT 'backPhotoId') AS side
    WHERE photo_id IS NOT NULL`,
];

export function migrateWalletTables(database: Database): Promise<void> {
  return migrateDatabase(database, 'wallet', MIGRATIONS);
}
