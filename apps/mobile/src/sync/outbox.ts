import type { ApiClient } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import type { Database, SqlExecutor } from '@guide/replica/sqlite';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionManager } from '../session/session-manager';
import { parseStoredJson } from '../storage/stored-json';
import {
  deleteRowById,
  deleteRowBySequence,
  deleteUserRows,
  findOldestPendingRow,
  listRows,
  markRowRejected,
  migrateOutboxTable,
  replaceRow,
} from './outbox-table';
import { getProblemCode, isPermanentRejection } from './request-errors';
import type { SyncScheduler } from './sync-scheduler';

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
  await migrateOutboxTable(userDatabase);
  session.addDeletionListener((userId) => deleteUserRows(userDatabase, userId));
  return { openQueue: (operation) => openQueue(context, operation) };
}

async function openQueue<TPayload>(
  { userDatabase, session, sync }: OutboxContext,
  operation: OutboxOperation<TPayload>,
): Promise<OutboxQueue<TPayload>> {
  const store = createStore<OutboxState<TPayload>>(() => ({ entries: [], retryCode: null }));
  const enqueueUpload = createSerialQueue();
  const { type, payloadSchema } = operation;
  const getQueueKey = () => ({ userId: session.getUserId(), type });

  async function reloadEntries(): Promise<void> {
    const queueKey = getQueueKey();
    const rows = await listRows(userDatabase, queueKey);
    if (queueKey.userId !== session.getUserId()) return;
    store.setState({
      entries: rows.flatMap(({ id, payloadJson, rejectionCode }) => {
        const payload = parseStoredJson(payloadSchema, payloadJson);
        return payload === undefined ? [] : { id, payload, rejectionCode };
      }),
    });
  }

  /** Resolves to `false` when no entry is left. */
  async function uploadOldestEntry(): Promise<boolean> {
    const row = await findOldestPendingRow(userDatabase, getQueueKey());
    if (!row) return false;

    const { sequence, userId } = row;
    const payload = parseStoredJson(payloadSchema, row.payloadJson);
    if (payload === undefined) {
      // The error is reported once, and the next poll continues with the following entry.
      await markRowRejected(userDatabase, sequence, 'unreadable-payload');
      throw new Error(`Outbox entry ${sequence} does not match the schema of "${type}"`);
    }
    try {
      await operation.sendPayload(payload, { api: session.createUserApi(userId), userId });
      await deleteRowBySequence(userDatabase, sequence);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      await markRowRejected(userDatabase, sequence, error.problem.code);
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
        retryCode = getProblemCode(error);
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
          replaceRow(transaction, {
            userId,
            type,
            id,
            payloadJson: JSON.stringify(payloadSchema.parse(payload)),
          }),
        ),
      );
      await reloadEntries();
      void sync.runTask(uploadEntries);
      return result;
    },
    async removeEntry(id) {
      await deleteRowById(userDatabase, getQueueKey(), id);
      await reloadEntries();
    },
  };

  await reloadEntries();
  session.addUserListener(reloadEntries);
  sync.registerTask({ intervalMs: 0, synchronizeData: uploadEntries });
  return queue;
}
