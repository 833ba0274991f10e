import {
  getProblemCode,
  problemCodeSchema,
  ResponseSchemaError,
  type ApiClient,
  type ProblemCode,
} from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import type { Database } from '@guide/replica/sqlite';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MemberData } from '../session/member-data';
import type { SessionManager } from '../session/session-manager';
import { GUEST_OWNER_ID, type OwnerScope } from '../storage/owner-scope';
import { parseStoredJson } from '../storage/stored-json';
import {
  countPendingIds,
  deleteRowById,
  deleteRowBySequence,
  findOldestPendingRow,
  insertRow,
  listRows,
  markRowRejected,
  migrateOutboxTable,
} from './outbox-table';
import { isPermanentRejection } from './request-errors';
import type { SyncScheduler } from './sync-scheduler';

export interface OutboxOperation<TPayload> {
  /** Stored with each entry, so it never changes. */
  type: string;
  payloadSchema: z.ZodType<TPayload>;
  /** Repeated until it resolves, so it must be idempotent. `api` acts only as `userId`. */
  sendPayload(
    payload: TPayload,
    sender: { api: ApiClient; userId: string; isSignedIn: boolean },
  ): Promise<void>;
  /** `sendPayload` also runs without the author's token. If rejected then, the entry stays pending. */
  isSentAfterSignOut?: boolean;
  /** A guest's entries are stored, and sent by the member who signs in next. */
  keepsGuestEntries?: boolean;
}

export interface NewOutboxEntry<TPayload> {
  id: string;
  payload: TPayload;
}

export interface OutboxEntry<TPayload> extends NewOutboxEntry<TPayload> {
  /** The problem code of a permanent rejection. The entry stays, unsent, until it is removed. */
  rejectionCode: ProblemCode | null;
}

interface OutboxState<TPayload> {
  /** The entries of the current owner, oldest first. */
  entries: OutboxEntry<TPayload>[];
  /** The problem code with which the server postponed the latest upload. */
  retryCode: ProblemCode | null;
}

export interface OutboxTransaction<TPayload> extends OwnerScope {
  /** Replaces an entry with the same id, unless `conflictAction` is `IGNORE`. A guest's requires `keepsGuestEntries`. */
  addEntry: (entry: NewOutboxEntry<TPayload>, conflictAction?: 'IGNORE') => Promise<void>;
}

export interface OutboxQueue<TPayload> {
  store: StoreApi<OutboxState<TPayload>>;
  /** Stores `entry`, replacing one with the same id, and starts an upload. */
  addEntry(entry: NewOutboxEntry<TPayload> & { userId: string }): Promise<void>;
  /** Commits writes to the current owner's rows atomically with the entries that `task` adds. */
  runTransaction: <TResult>(
    task: (transaction: OutboxTransaction<TPayload>) => Promise<TResult>,
  ) => Promise<TResult>;
  /** Adds entries for the owner of `scope`, within the caller's transaction. */
  joinTransaction(scope: OwnerScope): OutboxTransaction<TPayload>;
  removeEntry: (id: string) => Promise<void>;
  /** Keeps the entry unsent, as if the server had rejected it with `code`. */
  rejectEntry: (id: string, code: ProblemCode) => Promise<void>;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

interface OutboxContext {
  userDatabase: Database;
  session: SessionManager;
  memberData: MemberData;
  sync: SyncScheduler;
}

/** Opens the persistent queue of all writes to the server. */
export async function openOutbox(context: OutboxContext) {
  const { userDatabase, memberData } = context;
  await migrateOutboxTable(userDatabase);
  memberData.registerTables({ ownerColumns: { outbox: 'user_id' } });
  return {
    openQueue: <TPayload>(operation: OutboxOperation<TPayload>) => openQueue(context, operation),
    /** Counts the signed-in member's writes that the server has neither stored nor rejected. */
    countUnsentWrites: () => countPendingIds(memberData.getScope()),
  };
}

async function openQueue<TPayload>(
  { userDatabase, session, memberData, sync }: OutboxContext,
  operation: OutboxOperation<TPayload>,
): Promise<OutboxQueue<TPayload>> {
  const store = createStore<OutboxState<TPayload>>(() => ({ entries: [], retryCode: null }));
  const enqueueUpload = createSerialQueue();
  const { type, payloadSchema } = operation;
  const { getScope } = memberData;
  /** Pending entries that are tried again only after a launch or a change of owner. */
  let skippedSequences: number[] = [];

  async function reloadEntries(): Promise<void> {
    const scope = getScope();
    const rows = await listRows(scope, type);
    if (scope.ownerId !== getScope().ownerId) return;
    store.setState({
      entries: rows.flatMap(({ id, payloadJson, rejectionCode: storedCode }) => {
        const rejectionCode = storedCode === null ? null : problemCodeSchema.parse(storedCode);
        const payload = parseStoredJson(payloadSchema, payloadJson);
        return payload === undefined ? [] : { id, payload, rejectionCode };
      }),
    });
  }

  /** Resolves to `false` when no entry is left. */
  async function uploadOldestEntry(): Promise<boolean> {
    const scope = getScope();
    if (operation.keepsGuestEntries && scope.ownerId === GUEST_OWNER_ID) return false;
    // A change of owner during the request replaces the array, which discards a later skip.
    const currentSkips = skippedSequences;
    const row = await findOldestPendingRow(scope, operation, currentSkips);
    if (!row) return false;

    const { sequence, userId } = row;
    const payload = parseStoredJson(payloadSchema, row.payloadJson);
    if (payload === undefined) {
      // The error is reported once, and the next poll continues with the following entry.
      await markRowRejected(userDatabase, sequence, 'unreadable-payload');
      throw new Error(`Outbox entry ${sequence} does not match the schema of "${type}"`);
    }
    const isSignedIn = userId === session.getUserId();
    try {
      await operation.sendPayload(payload, {
        api: session.createUserApi(userId),
        userId,
        isSignedIn,
      });
      await deleteRowBySequence(userDatabase, sequence);
    } catch (error) {
      if (error instanceof ResponseSchemaError) currentSkips.push(sequence);
      if (!isPermanentRejection(error)) throw error;
      if (isSignedIn) await markRowRejected(userDatabase, sequence, error.problem.code);
      else currentSkips.push(sequence);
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
    addEntry: (entry) =>
      queue.runTransaction(({ sql }) =>
        queue.joinTransaction({ sql, ownerId: entry.userId }).addEntry(entry),
      ),
    async runTransaction(task) {
      const result = await userDatabase.runTransaction((sql) =>
        task(queue.joinTransaction(getScope(sql))),
      );
      await reloadEntries();
      void sync.runTask(uploadEntries);
      return result;
    },
    joinTransaction: (scope) => ({
      ...scope,
      async addEntry({ id, payload }, conflictAction) {
        if (scope.ownerId === GUEST_OWNER_ID && !operation.keepsGuestEntries) return;
        const payloadJson = JSON.stringify(payloadSchema.parse(payload));
        await insertRow(scope, { type, id, payloadJson }, conflictAction ?? 'REPLACE');
      },
    }),
    removeEntry: (id) => deleteRowById(getScope(), type, id).then(reloadEntries),
    async rejectEntry(id, code) {
      const row = (await listRows(getScope(), type)).find((other) => other.id === id);
      if (row) await markRowRejected(userDatabase, row.sequence, code);
      await reloadEntries();
    },
  };

  await reloadEntries();
  memberData.addOwnerChangeListener(() => {
    skippedSequences = [];
    store.setState(store.getInitialState());
  });
  memberData.addReloadListener(reloadEntries);
  sync.registerTask({ intervalMs: 0, synchronizeData: uploadEntries });
  return queue;
}
