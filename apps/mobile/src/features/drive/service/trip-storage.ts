import { createSerialQueue, runSteps } from '@guide/core/async';
import { decodeBase64, encodeBase64 } from '@guide/core/base64';
import { migrateDatabase } from '@guide/replica/sqlite';
import {
  createTurnHistory,
  decodeTrip,
  encodeTrip,
  type Trip,
  type TurnHistory,
} from '@guide/streets';
import { createLazyLoader } from '../../../runtime/lazy-loader';
import type { RuntimeContext } from '../../../runtime/runtime-context';

const KEY_NAME = 'trip-key';
// The rowid orders the trips, so that not even their times are stored in the clear. The ciphertext is
// Base64, because expo-sqlite's web build returns a BLOB as a view that the next row overwrites.
const MIGRATIONS = [
  'CREATE TABLE trips (id TEXT PRIMARY KEY, ciphertext TEXT NOT NULL)',
  "ALTER TABLE trips ADD COLUMN owner_id TEXT NOT NULL DEFAULT ''",
];

/**
 * Stores each owner's trips encrypted. The secure store keeps their key on this device only, so a
 * backup or a copy of the database reveals no route.
 */
export async function openTripStorage({ memberData, platform, userDatabase }: RuntimeContext) {
  const { cipher, reportError, secureStorage } = platform;
  const enqueueTask = createSerialQueue();
  const migrateTable = createLazyLoader(async () => {
    await migrateDatabase(userDatabase, 'trips', MIGRATIONS);
    memberData.registerTables({ ownerColumns: { trips: 'owner_id' } });
  });
  // The app must start on a full disk, so each use retries.
  await migrateTable().catch(reportError);

  function runTask<TResult>(task: () => Promise<TResult>): Promise<TResult> {
    return enqueueTask(() => migrateTable().then(task));
  }

  /** Trips without a key come from another phone's backup, and nothing can read them. */
  async function readKey(): Promise<string | null> {
    const key = await secureStorage.getItem(KEY_NAME);
    if (key === null) await userDatabase.runStatement('DELETE FROM trips');
    return key;
  }

  async function createKey(): Promise<string> {
    const key = await cipher.generateKey();
    await secureStorage.setItem(KEY_NAME, key);
    return key;
  }

  async function loadHistory(ownerId: string): Promise<TurnHistory> {
    const history = createTurnHistory();
    const key = await readKey();
    if (key === null) return history;
    const rows = await userDatabase.selectRows<{ rowid: number; ciphertext: string }>(
      'SELECT rowid, ciphertext FROM trips WHERE owner_id = ? ORDER BY rowid',
      [ownerId],
    );
    const loadedRowIds: number[] = [];
    // Each decryption lets the event loop run, so a long history delays no alert.
    for (const { rowid, ciphertext } of rows) {
      const bytes = runSteps(decodeBase64(ciphertext));
      const trip = await cipher.decryptBytes(bytes, key).then(decodeTrip).catch(reportError);
      if (!trip) continue;
      history.addTrip(trip);
      loadedRowIds.push(rowid);
    }
    // The history has dropped the oldest trips that exceed its limits.
    await userDatabase.runStatement('DELETE FROM trips WHERE owner_id = ? AND rowid < ?', [
      ownerId,
      loadedRowIds.at(-history.trips.length) ?? 0,
    ]);
    return history;
  }

  return {
    loadHistory: (ownerId: string) => runTask(() => loadHistory(ownerId)),
    /** Replaces the earlier version of the trip `id`. */
    saveTrip: (ownerId: string, id: string, trip: Trip) =>
      runTask(async () => {
        const key = (await readKey()) ?? (await createKey());
        await userDatabase.runStatement(
          'REPLACE INTO trips (owner_id, id, ciphertext) VALUES (?, ?, ?)',
          [ownerId, id, runSteps(encodeBase64(await cipher.encryptBytes(encodeTrip(trip), key)))],
        );
      }),
    deleteOwnerTrips: (ownerId: string) =>
      runTask(async () => {
        await userDatabase.runStatement('DELETE FROM trips WHERE owner_id = ?', [ownerId]);
        const otherRows = await userDatabase.selectRows('SELECT 1 FROM trips LIMIT 1');
        if (otherRows.length === 0) await secureStorage.removeItem(KEY_NAME);
      }),
    /** Deleting the key also makes any copy of the trips unreadable. Either deletion suffices. */
    deleteTrips: () =>
      runTask(async () => {
        await Promise.all([
          secureStorage.removeItem(KEY_NAME),
          userDatabase.runStatement('DELETE FROM trips'),
        ]);
      }),
  };
}
