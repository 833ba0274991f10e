import { ApiError, type ApiClient } from '@guide/core/api';
import { cardRoutes } from '@guide/core/cards';
import { fetchFeedChanges } from '@guide/core/feeds';
import { formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { fromByteArray } from 'base64-js';
import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createSerialQueue } from '../../../storage/serial-queue';
import { listCards, readLocalCard } from './card-table';
import { applyCardChanges, applyUploadResult } from './merge-server-versions';
import { readCursor, registerOwner } from './owner-table';
import { deleteUnreferencedPhotos, listMissingPhotos, readPhoto, writePhoto } from './photo-table';
import { GUEST_OWNER_ID, transferWallet, type WalletScope } from './wallet-schema';
import type { WalletStore } from './wallet-store';

const JPEG_MARKER_PREFIX = 0xff;

export interface WalletTransaction extends WalletScope {
  /** Does nothing for a guest. */
  enqueueUploads: (cardIds: Iterable<string>) => Promise<void>;
}

export type CardSync = Awaited<ReturnType<typeof startCardSync>>;

export async function startCardSync(
  { userDatabase, session, outbox, sync, platform }: RuntimeContext,
  { store, getScope, reloadCards }: WalletStore,
) {
  // Uploads and feed reads take turns, so a response is never older than what is already stored.
  const enqueueRequest = createSerialQueue();
  const enqueuePhotoDownload = createSerialQueue();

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

    const photoId = isPhotoMissing ? version.content?.photoId : undefined;
    const imageBase64 = await readPhoto(scope, photoId);
    if (photoId === undefined || imageBase64 === null) return;
    await api.request(cardRoutes.uploadPhoto, {
      params: { id: cardId, photoId },
      body: { imageBase64 },
    });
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

  async function adoptGuestCards(): Promise<void> {
    const [guestCard] = await listCards({ sql: userDatabase, ownerId: GUEST_OWNER_ID }, 1);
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

  async function downloadPhotos(api: ApiClient, scope: WalletScope): Promise<void> {
    for (const params of await listMissingPhotos(scope)) {
      const bytes = await api
        .requestBytes(cardRoutes.getPhoto, { params })
        .catch((error: unknown) => {
          // The device that took the photo has not uploaded it yet.
          if (error instanceof ApiError && error.problem.status === 404) return null;
          throw error;
        });
      if (session.getUserId() !== scope.ownerId) return;
      // A captive portal answers with a page of its own.
      if (bytes?.[0] !== JPEG_MARKER_PREFIX) continue;
      await writePhoto(scope, params.photoId, fromByteArray(bytes));
      store.setState((state) => ({ downloadedPhotoCount: state.downloadedPhotoCount + 1 }));
    }
  }

  async function synchronize(): Promise<void> {
    const scope = getScope();
    if (scope.ownerId === GUEST_OWNER_ID) return;
    // Completes a sign-in that a crash or a full disk interrupted.
    await adoptGuestCards();
    const api = session.createUserApi(scope.ownerId);
    await enqueueRequest(() => downloadChanges(api, scope));
    await enqueuePhotoDownload(() => downloadPhotos(api, scope));
  }

  session.addUserListener(async () => {
    await adoptGuestCards().catch(platform.reportError);
    await reloadCards();
  });
  sync.registerTask({ intervalMs: MINUTE_MS, synchronize });
  return { uploads: uploads.store, runTransaction, synchronize };
}
