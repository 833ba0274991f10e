import { parkingRoutes, parkingUploadSchema } from '@guide/core/contracts/parking';
import { isUnresolved, parkingSessionSchema, type ParkingSession } from '@guide/core/parking';
import { migrateDatabase } from '@guide/replica/sqlite';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { loadDeviceId } from '../../../storage/device-id';
import { parseStoredJson } from '../../../storage/stored-json';

const MIGRATIONS = [
  // `sequence` orders the sessions, because the clock can be set back. A guest's user_id is NULL.
  `CREATE TABLE parking_sessions (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT,
    is_unresolved INTEGER NOT NULL,
    session TEXT NOT NULL
  )`,
];

/** An unresolved session belongs to the phone's SIM, so it stays visible to whoever uses the app. */
const VISIBLE_CONDITION = 'is_unresolved OR user_id IS NULL OR user_id = ?';
const NO_LIMIT = -1;

export interface SessionRepository {
  /** Lists the sessions of the guest and of the signed-in member, the latest first. */
  listSessions(limit?: number): Promise<ParkingSession[]>;
  /** Also queues the upload of a session that a member started. */
  saveSession(session: ParkingSession): Promise<void>;
}

export async function openSessionRepository(context: RuntimeContext): Promise<SessionRepository> {
  const { userDatabase, outbox, platform } = context;
  await migrateDatabase(userDatabase, 'parking', MIGRATIONS);
  const deviceId = await loadDeviceId(userDatabase, platform.createUuid);
  const uploads = await outbox.openQueue({
    type: 'parking-session',
    // This schema drops the car's position and note.
    payloadSchema: parkingUploadSchema,
    sendPayload: (body, { api }) => api.request(parkingRoutes.saveSession, { body }),
  });

  context.session.addDeletionListener((userId) =>
    userDatabase.runTransaction(async (transaction) => {
      await transaction.runStatement(
        'UPDATE parking_sessions SET user_id = NULL WHERE user_id = ? AND is_unresolved',
        [userId],
      );
      await transaction.runStatement('DELETE FROM parking_sessions WHERE user_id = ?', [userId]);
    }),
  );

  async function listSessions(limit = NO_LIMIT): Promise<ParkingSession[]> {
    const rows = await userDatabase.selectRows<{ session: string }>(
      `SELECT session FROM parking_sessions WHERE ${VISIBLE_CONDITION}
       ORDER BY is_unresolved DESC, sequence DESC LIMIT ?`,
      [context.session.getUserId(), limit],
    );
    const sessions = rows.flatMap(
      (row) => parseStoredJson(parkingSessionSchema, row.session) ?? [],
    );
    const unreadableCount = rows.length - sessions.length;
    if (unreadableCount === 0) return sessions;

    // An unreadable row must neither fail the launch nor count towards `limit`.
    if (limit !== NO_LIMIT) return (await listSessions()).slice(0, limit);
    platform.reportError(new Error(`parking_sessions has ${unreadableCount} unreadable rows`));
    return sessions;
  }

  return {
    listSessions,
    saveSession: (session) =>
      uploads.runTransaction(async (transaction, addEntry) => {
        await transaction.runStatement(
          `INSERT INTO parking_sessions (id, user_id, is_unresolved, session) VALUES (?, ?, ?, ?)
           ON CONFLICT (id) DO UPDATE
           SET is_unresolved = excluded.is_unresolved, session = excluded.session`,
          [
            session.id,
            context.session.getUserId(),
            Number(isUnresolved(session)),
            // Parsing rejects a session that the next launch could not read.
            JSON.stringify(parkingSessionSchema.parse(session)),
          ],
        );
        const [row] = await transaction.selectRows<{ userId: string | null }>(
          'SELECT user_id AS userId FROM parking_sessions WHERE id = ?',
          [session.id],
        );
        if (!row?.userId) return;
        const payload = { record: session, deviceId };
        await addEntry({ userId: row.userId, id: session.id, payload });
      }),
  };
}
