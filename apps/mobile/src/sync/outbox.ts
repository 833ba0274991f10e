import { ApiError, type ApiClient } from '@guide/core/api';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, SqlExecutor } from '../storage/database';
import { migrateDatabase } from '../storage/migrate-database';
import { createSerialQueue } from '../storage/serial-queue';
import { parseStoredJson } from '../storage/stored-json';
import { isPermanentRejection } from './request-errors';
import type { SessionManager } from './session-manager';
import type { SyncScheduler } from './sync-scheduler';

const MIGRATIONS = [
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    payload TEXT NOT NULL,
    rejection_code TEXT,
    UNIQUE (user_id, type, id)
  )`,
];

export interface OutboxOperation<TPayload> {
  /** Stored with each entry, so it never changes. */
  type: string;
  payloadSchema: z.ZodType<TPayload>;
  /** Repeated until it resolves, so it must be idempotent. `api` acts only as `userId`. */
  sendPayload(payload: TPayload, sender: { api: ApiClient; userId: string }): Promise<void>;
}

export interface OutboxEntry<TPayload> {
  id: string;
  payload: TPayload;
  /** The problem code of a permanent rejection. The entry stays, unsent, until it is removed. */
  rejectionCode: string | null;
}

interface NewOutboxEntry<TPayload> {
  userId: string;
  id: string;
  payload: TPayload;
}

interface OutboxState<TPayload> {
  /** The entries of the signed-in member, oldest first. */
  entries: OutboxEntry<TPayload>[];
  /** The problem code with which the server postponed the latest upload. */
  retryCode: string | null;
}

export interface OutboxQueue<TPayload> {
  store: StoreApi<OutboxState<TPayload>>;
  /** Stores `entry`, replacing one with the same id, and starts an upload. */
  addEntry(entry: NewOutboxEntry<TPayload>): Promise<void>;
  /** Commits the caller's own writes atomically with the entries that `task` adds. */
  runTransaction<TResult>(
    task: (
      transaction: SqlExecutor,
      addEntry: (entry: NewOutboxEntry<TPayload>) => Promise<void>,
    ) => Promise<TResult>,
  ): Promise<TResult>;
  removeEntry(id: string): Promise<void>;
}

/** The persistent queue of all writes to the server. An entry waits until its author is signed in. */
export interface Outbox {
  openQueue<TPayload>(operation: OutboxOperation<TPayload>): Promise<OutboxQueue<TPayload>>;
}

interface OutboxContext {
  userDatabase: Database;
  session: SessionManager;
  sync: SyncScheduler;
}

export async function openOutbox(context: OutboxContext): Promise<Outbox> {
  const { userDatabase, session } = context;
  await migrateDatabase(userDatabase, 'outbox', MIGRATIONS);
  session.addDeletionListener((userId) =>
    userDatabase.runStatement('DELETE FROM outbox WHERE user_id = ?', [userId]),
  );
  return { openQueue: (operation) => openQueue(context, operation) };
}

async function openQueue<TPayload>(
  { userDatabase, session, sync }: OutboxContext,
  operation: OutboxOperation<TPayload>,
): Promise<OutboxQueue<TPayload>> {
  const store = createStore<OutboxState<TPayload>>(() => ({ entries: [], retryCode: null }));
  const enqueueUpload = createSerialQueue();
  const parsePayload = (json: string) => parseStoredJson(operation.payloadSchema, json);

  async function reloadEntries(): Promise<void> {
    const userId = session.getUserId();
    const rows = await userDatabase.selectRows<OutboxEntry<string>>(
      `SELECT id, payload, rejection_code AS rejectionCode FROM outbox
       WHERE user_id = ? AND type = ? ORDER BY sequence`,
      [userId, operation.type],
    );
    if (userId !== session.getUserId()) return;
    store.setState({
      entries: rows.flatMap((row) => {
        const payload = parsePayload(row.payload);
        return payload === undefined ? [] : { ...row, payload };
      }),
    });
  }

  function rejectEntry(sequence: number, rejectionCode: string): Promise<void> {
    return userDatabase.runStatement('UPDATE outbox SET rejection_code = ? WHERE sequence = ?', [
      rejectionCode,
      sequence,
    ]);
  }

  /** Resolves to `false` when no entry is left. */
  async function uploadOldestEntry(): Promise<boolean> {
    const [row] = await userDatabase.selectRows<{
      sequence: number;
      userId: string;
      payload: string;
    }>(
      `SELECT sequence, user_id AS userId, payload FROM outbox
       WHERE user_id = ? AND type = ? AND rejection_code IS NULL ORDER BY sequence LIMIT 1`,
      [session.getUserId(), operation.type],
    );
    if (!row) return false;

    // A replacement written during the request has a new sequence, so these statements keep it.
    const { sequence, userId } = row;
    const payload = parsePayload(row.payload);
    if (payload === undefined) {
      // The error is reported once, and the next poll continues with the following entry.
      await rejectEntry(sequence, 'unreadable-payload');
      throw new Error(`Outbox entry ${sequence} does not match the schema of "${operation.type}"`);
    }
    try {
      await operation.sendPayload(payload, {
        api: session.createUserApi(userId),
        userId,
      });
      await userDatabase.runStatement('DELETE FROM outbox WHERE sequence = ?', [sequence]);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      await rejectEntry(sequence, error.problem.code);
    }
    return true;
  }

  function uploadEntries(): Promise<void> {
    return enqueueUpload(async () => {
      let uploadCount = 0;
      let retryCode = null;
      try {
        while (await uploadOldestEntry()) uploadCount += 1;
      } catch (error) {
        if (error instanceof ApiError) retryCode = error.problem.code;
        throw error;
      } finally {
        if (retryCode !== store.getState().retryCode) store.setState({ retryCode });
        if (uploadCount > 0) await reloadEntries();
      }
    });
  }

  const queue: OutboxQueue<TPayload> = {
    store,
    addEntry: (entry) => queue.runTransaction((_, addEntry) => addEntry(entry)),
    async runTransaction(task) {
      const result = await userDatabase.runTransaction((transaction) =>
        task(transaction, async ({ userId, id, payload }) =>
          transaction.runStatement(
            'REPLACE INTO outbox (user_id, type, id, payload) VALUES (?, ?, ?, ?)',
            [userId, operation.type, id, JSON.stringify(operation.payloadSchema.parse(payload))],
          ),
        ),
      );
      await reloadEntries();
      void sync.runTask(uploadEntries);
      return result;
    },
    async removeEntry(id) {
      await userDatabase.runStatement(
        'DELETE FROM outbox WHERE user_id = ? AND type = ? AND id = ?',
        [session.getUserId(), operation.type, id],
      );
      await reloadEntries();
    },
  };

  await reloadEntries();
  session.addUserListener(reloadEntries);
  sync.registerTask({ intervalMs: 0, synchronize: uploadEntries });
  return queue;
}
