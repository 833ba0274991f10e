import { HOUR_MS } from '@guide/core/time';
import { migrateDatabase, type Database, type SqlExecutor } from '@guide/replica/sqlite';
import { GUEST_OWNER_ID, type OwnerScope } from '../storage/owner-scope';
import type { SyncScheduler } from '../sync/sync-scheduler';
import type { SessionManager } from './session-manager';

// Every account that has data on this device. Release 1.0 did not always store the address.
const MIGRATIONS = ['CREATE TABLE accounts (id TEXT PRIMARY KEY, email TEXT)'];

export interface MemberTables {
  /** The owner column of each table whose rows are transferred and erased with their owner. */
  ownerColumns?: Record<string, string>;
  /** Runs before the rows of `source` move to the member `userId`, in the same transaction. */
  prepareTransfer?: (source: OwnerScope, userId: string) => Promise<void>;
  /** Runs before the rows of `scope` are deleted, in the same transaction. */
  prepareErasure?: (scope: OwnerScope) => Promise<void>;
}

export type MemberData = Awaited<ReturnType<typeof openMemberData>>;

interface MemberDataContext {
  userDatabase: Database;
  session: SessionManager;
  sync: SyncScheduler;
  reportError: (error: unknown) => void;
}

async function countChangedRows(sql: SqlExecutor): Promise<number | undefined> {
  return (await sql.selectRows<{ rowCount: number }>('SELECT total_changes() AS rowCount'))[0]
    ?.rowCount;
}

/**
 * Applies one rule to all registered tables.
 *
 * - Sign-in transfers the guest's rows to the member.
 * - Sign-out hides the member's rows, and keeps them with their unsent writes.
 * - Only the server's deletion record erases them.
 * - An account that a server restore has lost is transferred to the next one with its address.
 */
export async function openMemberData({
  userDatabase,
  session,
  sync,
  reportError,
}: MemberDataContext) {
  await migrateDatabase(userDatabase, 'accounts', MIGRATIONS);
  const registrations: MemberTables[] = [];
  const reloadListeners: (() => Promise<void>)[] = [];

  async function reloadData(): Promise<void> {
    await Promise.all(reloadListeners.map((listener) => listener()));
  }

  /** Resolves to whether `ownerId` had any rows. A `userId` of `null` erases them. */
  function moveRows(ownerId: string, userId: string | null): Promise<boolean> {
    return userDatabase.runTransaction(async (sql) => {
      if (userId !== null && userId !== session.getUserId()) return false;
      const initialCount = await countChangedRows(sql);
      for (const { ownerColumns = {}, prepareTransfer, prepareErasure } of registrations) {
        const scope = { sql, ownerId };
        await (userId === null ? prepareErasure?.(scope) : prepareTransfer?.(scope, userId));
        for (const [table, column] of Object.entries(ownerColumns)) {
          await (userId === null
            ? sql.runStatement(`DELETE FROM ${table} WHERE ${column} = ?`, [ownerId])
            : sql.runStatement(`UPDATE OR REPLACE ${table} SET ${column} = ? WHERE ${column} = ?`, [
                userId,
                ownerId,
              ]));
        }
      }
      await sql.runStatement('DELETE FROM accounts WHERE id = ?', [ownerId]);
      return (await countChangedRows(sql)) !== initialCount;
    });
  }

  /** Resolves to whether the guest had any rows to transfer. */
  async function completeSignIn(): Promise<boolean> {
    const { user } = session.store.getState();
    if (!user) return false;
    await userDatabase.runStatement(
      `INSERT INTO accounts (id, email) VALUES (?, ?)
       ON CONFLICT DO UPDATE SET email = excluded.email WHERE email IS NULL`,
      [user.id, user.email],
    );
    return moveRows(GUEST_OWNER_ID, user.id);
  }

  async function reconcileAccounts(): Promise<void> {
    // A crash or a full disk can have interrupted the sign-in.
    if (await completeSignIn()) await reloadData();
    const { user } = session.store.getState();
    const signedOutAccounts = await userDatabase.selectRows<{ id: string; email: string | null }>(
      'SELECT id, email FROM accounts WHERE id IS NOT ?',
      [user?.id ?? null],
    );
    for (const { id, email } of signedOutAccounts) {
      const isDeleted = await session.applyDeletionRecord(id);
      if (!isDeleted && email === user?.email && (await moveRows(id, user.id))) await reloadData();
    }
  }

  session.addUserListener(() => completeSignIn().catch(reportError).then(reloadData));
  session.addDeletionListener((userId) => moveRows(userId, null).then(reloadData));
  sync.registerTask({ intervalMs: HOUR_MS, synchronizeData: reconcileAccounts });

  return {
    /** Returns the scope of the signed-in member, or else of the guest. */
    getScope: (sql: SqlExecutor = userDatabase): OwnerScope => ({
      sql,
      ownerId: session.getUserId() ?? GUEST_OWNER_ID,
    }),
    registerTables: (tables: MemberTables) => void registrations.push(tables),
    /** `listener` is awaited after a sign-in, sign-out, transfer or erasure, and must make no request. */
    addReloadListener: (listener: () => Promise<void>) => void reloadListeners.push(listener),
    /** `listener` runs synchronously, so that no frame shows the previous owner's data. */
    addOwnerChangeListener: (listener: () => void) =>
      void session.store.subscribe(({ user }, previousState) => {
        if (user?.id !== previousState.user?.id) listener();
      }),
  };
}
