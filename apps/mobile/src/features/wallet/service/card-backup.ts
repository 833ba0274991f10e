import { createSerialQueue } from '@guide/core/async';
import { localCardSchema } from '@guide/core/cards';
import {
  createDatabase,
  migrateDatabase,
  readValue,
  writeValue,
  type Database,
  type SqlExecutor,
} from '@guide/replica/sqlite';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { isCorruptionError, isDatabaseCorrupt } from '../../../storage/database-corruption';
import { GUEST_OWNER_ID } from '../../../storage/owner-scope';
import { parseStoredJson } from '../../../storage/stored-json';
import {
  BACKUP_DATABASE_NAME,
  BACKUP_MIGRATIONS,
  listBackupRecords,
  readBackupValue,
  selectRecordsWithinQuota,
  updateBackupRecords,
} from './backup-records';
import { writeLocalCard } from './card-table';
import { writePhoto } from './photo-table';
import type { WalletStore } from './wallet-store';

/** The system backup omits `user.db`, so a new phone lacks this key. */
const RESTORED_KEY = 'card-backup-restored';

type BackupTask = (backup: Database) => Promise<void>;

/** A member's cards stay hidden until they sign in. The first feed read then uploads what the server lacks. */
async function restoreRecords(backup: SqlExecutor, sql: SqlExecutor): Promise<void> {
  const storedRows = await sql.selectRows<{ key: string }>(
    'SELECT owner_id || id AS key FROM cards',
  );
  const storedKeys = new Set(storedRows.map(({ key }) => key));
  for (const { key, kind, ownerId, id } of await listBackupRecords(backup)) {
    if (storedKeys.has(ownerId + id)) continue;
    const value = await readBackupValue(backup, key).catch((error: unknown) => {
      // One corrupt record must not prevent the restore of the others.
      if (isCorruptionError(error)) return null;
      throw error;
    });
    const card = kind === 'card' && parseStoredJson(localCardSchema, value);
    if (card) await writeLocalCard({ sql, ownerId }, card);
    if (kind === 'photo' && value !== null) await writePhoto({ sql, ownerId }, id, value);
  }
  // Only a listed account is erased when the server reports its deletion.
  await sql.runStatement(
    'INSERT OR IGNORE INTO accounts (id) SELECT owner_id FROM cards WHERE owner_id <> ?',
    [GUEST_OWNER_ID],
  );
  await writeValue(sql, RESTORED_KEY, '');
}

/**
 * Mirrors the cards and photos to the one database that Android backs up, and restores them from it
 * on a new phone. `user.db` cannot be backed up: it holds positions and the running session.
 */
export async function startCardBackup(
  { platform, userDatabase, addDisposer }: RuntimeContext,
  { store, reloadCards }: WalletStore,
) {
  const enqueueTask = createSerialQueue();
  // The server has a member's photos, so only the guest's count.
  const backupStore = createStore(() => ({ omittedPhotoCount: 0 }));
  let isRestored = (await readValue(userDatabase, RESTORED_KEY)) !== null;
  let isDisposed = false;
  let queuedUpdate: Promise<void> | null = null;

  /** Resolves to whether `task` failed on a corrupt backup. Any other failure rejects. */
  async function runBackupTask(task: BackupTask): Promise<{ isCorrupt: boolean }> {
    const backup = createDatabase(await platform.databases.openConnection(BACKUP_DATABASE_NAME));
    try {
      await backup.executeScript('PRAGMA secure_delete = ON');
      await migrateDatabase(backup, 'backup', BACKUP_MIGRATIONS);
      await task(backup);
      return { isCorrupt: false };
    } catch (error) {
      // If the error comes from `userDatabase`, the backup is the only intact copy.
      if (!isCorruptionError(error) || !(await isDatabaseCorrupt(backup))) throw error;
      platform.reportError(error);
      return { isCorrupt: true };
    } finally {
      await backup.closeConnection();
    }
  }

  async function withBackup(task: BackupTask): Promise<void> {
    if (isDisposed) return;
    try {
      const { isCorrupt } = await runBackupTask(task);
      if (!isCorrupt) return;
      await platform.databases.deleteDatabase(BACKUP_DATABASE_NAME);
      await runBackupTask(task);
    } catch (error) {
      // Disposal closes `userDatabase` without waiting for an update.
      if (!isDisposed) platform.reportError(error);
    }
  }

  async function restoreOnce(backup: Database): Promise<void> {
    if (isRestored) return;
    await userDatabase.runTransaction((sql) => restoreRecords(backup, sql));
    isRestored = true;
    await reloadCards();
  }

  /** Resolves once the backup holds every earlier change, or its failure has been reported. */
  function updateBackup(): Promise<void> {
    queuedUpdate ??= enqueueTask(() => {
      queuedUpdate = null;
      return withBackup(async (backup) => {
        // After a failed restore, an update would erase the only copy.
        await restoreOnce(backup);
        const { records, omittedRecords } = await selectRecordsWithinQuota(userDatabase);
        await updateBackupRecords(backup, userDatabase, records);
        const guestRecords = omittedRecords.filter(({ ownerId }) => ownerId === GUEST_OWNER_ID);
        backupStore.setState({ omittedPhotoCount: guestRecords.length });
      });
    });
    return queuedUpdate;
  }

  if (!isRestored) await withBackup(restoreOnce);
  addDisposer(() => void (isDisposed = true));
  store.subscribe(() => void updateBackup());
  void updateBackup();
  return { backupStore, updateBackup };
}
