import { selectJsonArray, type Database, type SqlExecutor } from '@guide/replica/sqlite';
import { readLocalCard } from './card-table';
import { readPhoto } from './photo-table';

/** plugins/with-backup-rules.cjs names this file. */
export const BACKUP_DATABASE_NAME = 'card-backup.db';

// `value` is a `LocalCard` as JSON, or a photo in base64. `key` changes whenever it does.
export const BACKUP_MIGRATIONS = [
  `CREATE TABLE records (
    key TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL
  )`,
];

/** Above 25 MB, Android's Auto Backup saves nothing at all. */
const MAX_BACKUP_BYTES = 24_000_000;

interface BackupRecord {
  key: string;
  kind: 'card' | 'photo';
  ownerId: string;
  id: string;
}

/**
 * Orders cards before photos, and in each what the server lacks first. The sizes allow for SQLite's
 * overhead: a short row can leave half a page empty, and a long one ends in a partly filled page.
 */
const SELECT_CANDIDATES_SQL = `
  SELECT json_group_array(
    json_object('key', key, 'kind', kind, 'ownerId', owner_id, 'id', id, 'sizeBytes', size)
  ) AS items FROM (
    SELECT 'card' AS kind, owner_id, id, is_acknowledged,
      owner_id || id || version_id || updated_at AS key,
      1024 + 2 * octet_length(ifnull(content, '') || ifnull(edits, '') || ancestor_ids) AS size
    FROM cards WHERE content IS NOT NULL OR (owner_id <> '' AND NOT is_acknowledged)
    UNION ALL
    SELECT 'photo', owner_id, id, is_acknowledged, owner_id || id, 8192 + octet_length(image_base64)
    FROM card_photos JOIN (
      SELECT owner_id, photo_id AS id, min(is_acknowledged) AS is_acknowledged
      FROM card_photo_references GROUP BY owner_id, photo_id
    ) USING (owner_id, id)
    ORDER BY kind, is_acknowledged, size, key
  )`;

export async function selectRecordsWithinQuota(userDatabase: SqlExecutor) {
  const candidates = await selectJsonArray<BackupRecord & { sizeBytes: number }>(
    userDatabase,
    SELECT_CANDIDATES_SQL,
    [],
  );
  let remainingBytes = MAX_BACKUP_BYTES;
  const records: BackupRecord[] = [];
  const omittedRecords: BackupRecord[] = [];
  for (const candidate of candidates) {
    const isWithinQuota = candidate.sizeBytes <= remainingBytes;
    if (isWithinQuota) remainingBytes -= candidate.sizeBytes;
    (isWithinQuota ? records : omittedRecords).push(candidate);
  }
  return { records, omittedRecords };
}

export function listBackupRecords(backup: SqlExecutor): Promise<BackupRecord[]> {
  return backup.selectRows('SELECT key, kind, owner_id AS ownerId, id FROM records');
}

export async function readBackupValue(backup: SqlExecutor, key: string): Promise<string | null> {
  const rows = await backup.selectRows<{ value: string }>(
    'SELECT value FROM records WHERE key = ?',
    [key],
  );
  return rows[0]?.value ?? null;
}

/** Writes only the records that differ. */
export async function updateBackupRecords(
  backup: Database,
  userDatabase: SqlExecutor,
  records: BackupRecord[],
): Promise<void> {
  const staleKeys = new Set(
    await selectJsonArray<string>(backup, 'SELECT json_group_array(key) AS items FROM records', []),
  );
  const missingRecords = records.filter(({ key }) => !staleKeys.delete(key));
  if (staleKeys.size === 0 && missingRecords.length === 0) return;

  await backup.runTransaction(async (sql) => {
    // Deleting first lets the new rows reuse the pages, so the file stays within the quota.
    await sql.runStatement('DELETE FROM records WHERE key IN (SELECT value FROM json_each(?))', [
      JSON.stringify([...staleKeys]),
    ]);
    for (const { key, kind, ownerId, id } of missingRecords) {
      const scope = { sql: userDatabase, ownerId };
      const source = await (kind === 'card' ? readLocalCard(scope, id) : readPhoto(scope, id));
      if (source === null) continue;
      const value = typeof source === 'string' ? source : JSON.stringify(source);
      await sql.runStatement('INSERT INTO records VALUES (?, ?, ?, ?, ?)', [
        key,
        kind,
        ownerId,
        id,
        value,
      ]);
    }
  });
}
