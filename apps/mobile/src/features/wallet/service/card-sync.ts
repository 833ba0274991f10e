import type { ApiClient } from '@guide/core/api';
import { createSerialQueue } from '@guide/core/async';
import { cardRoutes } from '@guide/core/contracts/cards';
import { fetchFeedChanges } from '@guide/core/feeds';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { listCards, readLocalCard } from './card-table';
import { applyCardChanges, applyUploadResult } from './merge-server-versions';
import { readCursor, registerOwner } from './owner-table';
import { startPhotoSync } from './photo-sync';
import { deleteUnreferencedPhotos } from './photo-table';
import { GUEST_OWNER_ID, transferWallet, type WalletScope } from './wallet-schema';
import type { WalletStore } from './wallet-store';

export interface WalletTransaction extends WalletScope {
  /** Does nothing for a guest. */
  enqueueUploads: (cardIds: Iterable<string>) => Promise<void>;
}

export type CardSync = Awaited<ReturnType<typeof startCardSync>>;

export async function startCardSync(context: RuntimeContext, walletStore: WalletStore) {
  const { userDatabase, session, outbox, sync, platform } = context;
  const { getScope, reloadCards } = walletStore;
  const photoSync = await startPhotoSync(context, walletStore);
  // Uploads and feed reads are serialized, so a response is never older than what is already stored.
  const enqueueRequest = createSerialQueue();

  /** An outbox entry names only the card, so repeated offline edits cost one upload. */
  async function uploadCard(api: ApiClient, ownerId: string, cardId: string): Promise<void> {
    const scope = { sql: userDatabase, ownerId };
    const localCard = await readLocalCard(scope, cardId);
    if (!localCard) return;

    const sentAt = localCard.isAcknowledged
      ? undefined
      : formatTimestamp(platform.clock.getTimeMs());
    const { version, isPhotoMissing } = await api.request(cardRoutes.uploadVersion, {
      body: { version: localCard.version, sentAt },
    });
    await userDatabase.runTransaction((sql) =>
      applyUploadResult({ sql, ownerId }, localCard.version, version),
    );
    if (version.versionId !== localCard.version.versionId) await reloadCards();

    const missingPhotoId = isPhotoMissing ? version.content?.photoId : undefined;
    await photoSync.replaceUpload(ownerId, cardId, missingPhotoId);
  }

  const uploads = await outbox.openQueue({
    type: 'card',
    payloadSchema: z.string(),
    sendPayload: (cardId, { api, userId }) => enqueueRequest(() => uploadCard(api, userId, cardId)),
  });

  /** Commits writes to the current owner's cards together with their outbox entries. */
  async function runTransaction<TResult>(
    task: (transaction: WalletTransaction) => Promise<TResult>,
  ): Promise<TResult> {
    const { user } = session.store.getState();
    const result = await uploads.runTransaction(async (sql, addEntry) => {
      const transaction: WalletTransaction = {
        sql,
        ownerId: user?.id ?? GUEST_OWNER_ID,
        async enqueueUploads(cardIds) {
          if (!user) return;
          for (const id of cardIds) await addEntry({ userId: user.id, id, payload: id });
        },
      };
      if (user) await registerOwner(transaction, user.email);
      const taskResult = await task(transaction);
      await deleteUnreferencedPhotos(transaction);
      return taskResult;
    });
    await reloadCards();
    return result;
  }

  async function transferGuestCards(): Promise<void> {
    const [guestCard] = await listCards({ sql: userDatabase, ownerId: GUEST_OWNER_ID });
    if (!guestCard || session.getUserId() === null) return;
    await runTransaction(async (transaction) =>
      transaction.enqueueUploads(await transferWallet(transaction, GUEST_OWNER_ID)),
    );
  }

  async function downloadChanges(api: ApiClient, scope: WalletScope): Promise<void> {
    const changes = await fetchFeedChanges(await readCursor(scope), (query) =>
      api.request(cardRoutes.listChanges, { query }),
    );
    if (session.getUserId() !== scope.ownerId) return;
    if (!changes.isReset && changes.upserts.length === 0) return;
    await runTransaction(async (transaction) =>
      transaction.enqueueUploads(await applyCardChanges(transaction, changes)),
    );
  }

  async function synchronizeData(): Promise<void> {
    const scope = getScope();
    if (scope.ownerId === GUEST_OWNER_ID) return;
    // Completes a sign-in that a crash or a full disk interrupted.
    await transferGuestCards();
    const api = session.createUserApi(scope.ownerId);
    await enqueueRequest(() => downloadChanges(api, scope));
    await photoSync.downloadPhotos(api, scope);
  }

  const getUploadState = () => ({
    entries: [...uploads.store.getState().entries, ...photoSync.uploads.getState().entries],
  });
  const uploadStore = createStore(getUploadState);
  for (const queueStore of [uploads.store, photoSync.uploads]) {
    queueStore.subscribe(() => uploadStore.setState(getUploadState()));
  }

  session.addUserListener(async () => {
    await transferGuestCards().catch(platform.reportError);
    await reloadCards();
  });
  sync.registerTask({ intervalMs: MINUTE_MS, synchronizeData });
  return { uploads: uploadStore, runTransaction, synchronizeData };
}
