import type { ApiClient } from '@guide/core/api';
import { cardRoutes } from '@guide/core/contracts/cards';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openMemberFeed } from '../../../sync/member-feed';
import type { OutboxEntry } from '../../../sync/outbox';
import { readLocalCard, readLocalCards } from './card-table';
import { deleteResolvedConflicts } from './conflict-table';
import { markGuestCards, mergeGuestDuplicates } from './guest-duplicates';
import { applyCardChanges, applyUploadResult } from './merge-server-versions';
import { replacePhotoUpload, startPhotoSync } from './photo-sync';
import { deleteUnreferencedPhotos } from './photo-table';
import type { WalletStore } from './wallet-store';
import type { WalletTransaction } from './write-card-edit';

export type CardSync = Awaited<ReturnType<typeof startCardSync>>;

export async function startCardSync(context: RuntimeContext, walletStore: WalletStore) {
  const { userDatabase, session, sync, platform } = context;
  const { getScope, reloadCards } = walletStore;
  const { frontUploads, backUploads, downloadPhotos } = await startPhotoSync(context, walletStore);

  async function uploadCard(api: ApiClient, ownerId: string, cardId: string): Promise<void> {
    const scope = { sql: userDatabase, ownerId };
    const localCard = await readLocalCard(scope, cardId);
    if (!localCard) return;

    const sentAt = localCard.isAcknowledged
      ? undefined
      : formatTimestamp(platform.clock.getTimeMs());
    const { version, isPhotoMissing, isBackPhotoMissing } = await api.request(
      cardRoutes.uploadVersion,
      {
        body: { version: localCard.version, sentAt },
      },
    );
    const hasChanged = await userDatabase.runTransaction((sql) =>
      applyUploadResult({ sql, ownerId }, localCard.version, version),
    );
    if (hasChanged) await reloadCards();

    const key = { userId: ownerId, id: cardId };
    const { photoId, backPhotoId } = version.content ?? {};
    await replacePhotoUpload(frontUploads, key, isPhotoMissing ? photoId : undefined);
    await replacePhotoUpload(backUploads, key, isBackPhotoMissing ? backPhotoId : undefined);
  }

  const { uploads, downloadChanges } = await openMemberFeed(context, {
    route: cardRoutes.listChanges,
    upload: {
      type: 'card',
      payloadSchema: z.string(),
      sendPayload: (cardId, { api, userId }) => uploadCard(api, userId, cardId),
    },
    ownerColumns: {
      cards: 'owner_id',
      card_conflicts: 'owner_id',
      card_photos: 'owner_id',
      guest_cards: 'owner_id',
    },
    prepareTransfer: markGuestCards,
    listUploads: async (scope) =>
      [...(await readLocalCards(scope)).keys()].map((id) => ({ id, payload: id })),
    async applyChanges(transaction, changes) {
      for (const id of await applyCardChanges(transaction, changes)) {
        await transaction.addEntry({ id, payload: id });
      }
      await mergeGuestDuplicates(platform, transaction, changes.upserts);
      await deleteResolvedConflicts(transaction);
      await deleteUnreferencedPhotos(transaction);
    },
  });

  /** Commits writes to the current owner's cards together with their outbox entries. */
  async function runTransaction<TResult>(
    task: (transaction: WalletTransaction) => Promise<TResult>,
  ): Promise<TResult> {
    const result = await uploads.runTransaction(async (transaction) => {
      const taskResult = await task(transaction);
      await deleteResolvedConflicts(transaction);
      await deleteUnreferencedPhotos(transaction);
      return taskResult;
    });
    await reloadCards();
    return result;
  }

  async function synchronizeData(): Promise<void> {
    if (session.getUserId() === null) return;
    const scope = getScope();
    if (await downloadChanges()) await reloadCards();
    await downloadPhotos(session.createUserApi(scope.ownerId), scope);
  }

  const queueStores = [uploads.store, frontUploads.store, backUploads.store];
  const getUploadState = () => ({
    entries: queueStores.flatMap<OutboxEntry<unknown>>((store) => store.getState().entries),
  });
  const uploadStore = createStore(getUploadState);
  for (const queueStore of queueStores) {
    queueStore.subscribe(() => uploadStore.setState(getUploadState()));
  }

  sync.registerTask({ intervalMs: MINUTE_MS, synchronizeData });
  return { uploads: uploadStore, runTransaction, synchronizeData };
}
