import type { ApiClient } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { GUEST_ITEM_VERSION, type ItemVersions } from '@guide/core/schemas';
import { MINUTE_MS } from '@guide/core/time';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../runtime/runtime-context';
import { createDocumentStorage } from '../storage/document-table';
import { GUEST_OWNER_ID, type OwnerScope } from '../storage/owner-scope';
import type { NewOutboxEntry, OutboxTransaction } from './outbox';

const DOWNLOAD_INTERVAL_MS = 15 * MINUTE_MS;

interface MemberDocumentDefinition<TValue, TChange> {
  /** The name of the stored document and the type of its outbox entries, so it never changes. */
  name: string;
  valueSchema: z.ZodType<TValue>;
  changeSchema: z.ZodType<TChange>;
  defaultValue: NoInfer<TValue>;
  fetchValue: (api: ApiClient) => Promise<NoInfer<TValue>>;
  /** Must be idempotent. Resolves to the server's value after `change`. */
  sendChange: (change: TChange, api: ApiClient, storedValue: TValue) => Promise<NoInfer<TValue>>;
  /** Applies a guest's or an unsent change. Omitted: `value` shows only what the server has. */
  applyChange?: (value: TValue, change: TChange) => NoInfer<TValue>;
  /**
   * Returns the change that gives item `id` of `serverValue` its state in `value`. A result that
   * `changeSchema` rejects leaves the item out.
   */
  createChange: (id: string, value: TValue, serverValue: TValue) => object | undefined;
  /** Whether a rejected change stays applied, and is sent again after each download. */
  shouldRetry?: (change: TChange) => boolean;
  /** Sign-in copies the guest's value instead of moving it, so it applies again after sign-out. */
  keepsGuestValue?: boolean;
}

/**
 * Synchronizes a member's small value, which is downloaded whole. Only changes are uploaded, one
 * item each, so a device never writes back a value that it merely cached.
 */
export async function openMemberDocument<TValue extends { versions: ItemVersions }, TChange>(
  { memberData, outbox, session, sync, userDatabase }: RuntimeContext,
  definition: MemberDocumentDefinition<TValue, TChange>,
) {
  const {
    name,
    changeSchema,
    defaultValue,
    shouldRetry,
    applyChange = (value) => value,
  } = definition;
  const storage = createDocumentStorage(name, definition.valueSchema);
  const readValue = async (scope: OwnerScope) =>
    (await storage.readDocument(scope)) ?? defaultValue;
  // Requests are serialized, so a response is never older than what is already stored.
  const enqueueRequest = createSerialQueue();
  const queue = await outbox.openQueue({
    type: name,
    payloadSchema: changeSchema,
    sendPayload: (change, { userId }) =>
      storeResponse(userId, (api, value) => definition.sendChange(change, api, value)),
  });
  let storedValue = await readValue(memberData.getScope());

  function computeState() {
    const { entries } = queue.store.getState();
    const changes = entries
      .filter(({ payload, rejectionCode }) => rejectionCode === null || shouldRetry?.(payload))
      .map(({ payload }) => payload);
    return {
      value: changes.reduce<TValue>(applyChange, storedValue),
      entries,
      hasUnsentChanges: changes.length > 0,
    };
  }

  const store = createStore(computeState);

  function publishValue(value: TValue): void {
    storedValue = value;
    store.setState(computeState());
  }

  async function reloadValue(): Promise<void> {
    const scope = memberData.getScope();
    const value = await readValue(scope);
    if (scope.ownerId === memberData.getScope().ownerId) publishValue(value);
  }

  /** Queues the items of `value` that are newer than those of `serverValue`, oldest first. */
  async function queueNewerItems(
    transaction: OutboxTransaction<TChange>,
    value: TValue,
    serverValue: TValue,
  ): Promise<void> {
    const newerItems = Object.entries(value.versions)
      .filter(([id, version]) => version > (serverValue.versions[id] ?? -1))
      .sort(([, firstVersion], [, secondVersion]) => firstVersion - secondVersion);
    for (const [id, version] of newerItems) {
      const change = definition.createChange(id, value, serverValue);
      const payload = change && changeSchema.safeParse({ ...change, version }).data;
      // An entry that is already queued is newer still.
      if (payload) await transaction.addEntry({ id, payload }, 'IGNORE');
    }
  }

  /** Stores the result of `sendRequest`, and queues each write that the server has lost. */
  function storeResponse(
    userId: string,
    sendRequest: (api: ApiClient, storedValue: TValue) => Promise<TValue>,
  ): Promise<void> {
    return enqueueRequest(async () => {
      const value = await readValue({ sql: userDatabase, ownerId: userId });
      const serverValue = await sendRequest(session.createUserApi(userId), value);
      if (value !== defaultValue && JSON.stringify(serverValue) === JSON.stringify(value)) return;
      await queue.runTransaction(async (transaction) => {
        if (transaction.ownerId !== userId) return;
        await queueNewerItems(transaction, value, serverValue);
        await storage.writeDocument(transaction, serverValue);
      });
      await reloadValue();
    });
  }

  /** `id` names the changed item. Its unsent change, if it has one, is replaced. */
  async function submitChange({ id, payload }: NewOutboxEntry<TChange>): Promise<void> {
    await queue.runTransaction(async (transaction) => {
      if (transaction.ownerId !== GUEST_OWNER_ID) return transaction.addEntry({ id, payload });
      const value = applyChange(await readValue(transaction), payload);
      const versions = { ...value.versions, [id]: GUEST_ITEM_VERSION };
      await storage.writeDocument(transaction, { ...value, versions });
    });
    await reloadValue();
  }

  async function retryRejectedChanges(isRetried = shouldRetry): Promise<void> {
    for (const entry of queue.store.getState().entries) {
      if (entry.rejectionCode !== null && isRetried?.(entry.payload)) await submitChange(entry);
    }
  }

  async function synchronizeData(): Promise<void> {
    const userId = session.getUserId();
    if (userId === null) return;
    await storeResponse(userId, definition.fetchValue);
    await retryRejectedChanges();
  }

  memberData.registerTables({
    async prepareTransfer(source, userId) {
      const target = queue.joinTransaction({ sql: source.sql, ownerId: userId });
      const isCopied = definition.keepsGuestValue && source.ownerId === GUEST_OWNER_ID;
      if (isCopied && (await storage.readDocument(target))) return;
      await queueNewerItems(target, await readValue(source), defaultValue);
      if (!isCopied) await storage.deleteDocument(source);
    },
    prepareErasure: storage.deleteDocument,
  });
  memberData.addOwnerChangeListener(() => publishValue(defaultValue));
  memberData.addReloadListener(reloadValue);
  queue.store.subscribe(() => publishValue(storedValue));
  sync.registerTask({ intervalMs: DOWNLOAD_INTERVAL_MS, synchronizeData });

  return {
    /** `value` is the current owner's, with the unsent changes of `entries` applied. */
    store,
    submitChange,
    runTransaction: queue.runTransaction,
    discardChange: queue.removeEntry,
    retryRejectedChanges,
    storeResponse,
    synchronizeData,
  };
}
