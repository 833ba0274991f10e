import {
  isUnresolved,
  parkingSessionSchema,
  type ParkingRecord,
  type ParkingSession,
} from '@guide/core/parking';
import { migrateDatabase, selectJsonArray, type Database } from '@guide/replica/sqlite';
import type { OwnerScope } from '../../../storage/owner-scope';
import { parseStoredJson } from '../../../storage/stored-json';

const MIGRATIONS = [
  // The sessions that this device started. `sequence` orders them, because the clock can be set back.
  `CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  )`,
  // The records of the member feed.
  `CREATE TABLE parking_records (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    record TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  INSERT OR IGNORE INTO accounts (id) SELECT user_id FROM parking_sessions WHERE user_id NOT NULL;
  UPDATE parking_sessions SET user_id = '' WHERE user_id IS NULL`,
  // The car's position and note move from the session to the parked car's document.
  `INSERT OR IGNORE INTO key_values (key, value)
  SELECT 'parked-car', json_object('car', json_object(
    'position', session -> 'carPosition',
    'note', session ->> 'carNote',
    'parkedAt', session ->> 'startAt'
  )) FROM parking_sessions
  WHERE CASE WHEN is_unresolved AND json_valid(session)
    THEN session ->> 'carPosition' NOT NULL OR session ->> 'carNote' <> '' END
  ORDER BY sequence DESC LIMIT 1;
  UPDATE parking_sessions SET session = json_remove(session, '$.carPosition', '$.carNote')
  WHERE json_valid(session)`,
];

/** Owns the session of a deleted account until it is resolved, so that no other account gets it. */
const DELETED_OWNER_ID = 'deleted';
export const NO_LIMIT = -1;

export function migrateParkingTables(database: Database): Promise<void> {
  return migrateDatabase(database, 'parking', MIGRATIONS);
}

/** Lists the latest session first. An unreadable row is `undefined`. */
export async function readSessions(
  { sql, ownerId }: OwnerScope,
  { includesAnyUnresolved = false, limit = NO_LIMIT } = {},
): Promise<(ParkingSession | undefined)[]> {
  const rows = await sql.selectRows<{ session: string }>(
    `SELECT session FROM parking_sessions WHERE user_id = ? OR (is_unresolved AND ?)
     ORDER BY is_unresolved DESC, sequence DESC LIMIT ?`,
    [ownerId, Number(includesAnyUnresolved), limit],
  );
  return rows.map((row) => parseStoredJson(parkingSessionSchema, row.session));
}

/** Resolves to the owner of the session, who may have signed out, or `null` for a deleted account. */
export async function writeSession(
  { sql, ownerId }: OwnerScope,
  session: ParkingSession,
): Promise<string | null> {
  await sql.runStatement(
    `INSERT INTO parking_sessions (id, user_id, is_unresolved, session) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET is_unresolved = excluded.is_unresolved, session = excluded.session`,
    [
      session.id,
      // A later version has no row only if that was erased with its account.
      session.version === 0 ? ownerId : DELETED_OWNER_ID,
      Number(isUnresolved(session)),
      // Parsing rejects a session that the next launch could not read.
      JSON.stringify(parkingSessionSchema.parse(session)),
    ],
  );
  const [row] = await sql.selectRows<{ ownerId: string }>(
    'SELECT user_id AS ownerId FROM parking_sessions WHERE id = ? AND user_id <> ?',
    [session.id, DELETED_OWNER_ID],
  );
  if (!row && !isUnresolved(session)) {
    await sql.runStatement('DELETE FROM parking_sessions WHERE id = ?', [session.id]);
  }
  return row?.ownerId ?? null;
}

/** Exempts the unresolved session from the erasure of its owner's rows. */
export function detachUnresolvedSession({ sql, ownerId }: OwnerScope): Promise<void> {
  return sql.runStatement(
    'UPDATE parking_sessions SET user_id = ? WHERE user_id = ? AND is_unresolved',
    [DELETED_OWNER_ID, ownerId],
  );
}

export function readRecords({ sql, ownerId }: OwnerScope): Promise<ParkingRecord[]> {
  return selectJsonArray(
    sql,
    'SELECT json_group_array(json(record)) AS items FROM parking_records WHERE owner_id = ?',
    [ownerId],
  );
}

/** Lists the running sessions that other devices started. */
export function readRemoteRunningRecords({ sql, ownerId }: OwnerScope): Promise<ParkingRecord[]> {
  return selectJsonArray(
    sql,
    `SELECT json_group_array(json(record)) AS items FROM parking_records
     WHERE owner_id = ? AND record ->> 'state' NOT IN ('ended', 'failed')
       AND id NOT IN (SELECT id FROM parking_sessions)`,
    [ownerId],
  );
}

/** Keeps a stored record of a higher version, which a restored server has lost. */
export function writeRecords(
  { sql, ownerId }: OwnerScope,
  records: ParkingRecord[],
): Promise<void> {
  return sql.runStatement(
    `INSERT INTO parking_records (owner_id, id, record)
     SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET record = excluded.record
     WHERE excluded.record ->> 'version' >= record ->> 'version'`,
    [ownerId, JSON.stringify(records)],
  );
}
