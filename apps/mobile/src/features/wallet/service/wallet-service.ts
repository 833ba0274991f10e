import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { OwnerScope } from '../../../storage/owner-scope';
import { startCardSync } from './card-sync';
import { readLocalCard, type WalletCard } from './card-table';
import { createCardTransfer } from './card-transfer';
import { deleteConflict, listConflicts } from './conflict-table';
import { readPhoto } from './photo-table';
import { migrateWalletTables } from './wallet-schema';
import { openWalletStore } from './wallet-store';
import {
  assertCapacity,
  writeCardEdit,
  type CardInput,
  type WalletTransaction,
} from './write-card-edit';

/** What becomes of the losing edit: it is dropped, replaces the card, or becomes a second card. */
export type ConflictResolution = 'discard' | 'restore' | 'duplicate';

async function getCard(scope: OwnerScope, cardId: string): Promise<WalletCard> {
  const content = (await readLocalCard(scope, cardId))?.version.content;
  if (!content) throw new Error(`The wallet has no card with id ${cardId}`);
  return { ...content, id: cardId };
}

/** Every write resolves once it is committed on the device. One that rejects has changed nothing. */
export async function createWalletService(context: RuntimeContext) {
  const { userDatabase, sync, platform } = context;
  await migrateWalletTables(userDatabase);
  const walletStore = await openWalletStore(context);
  const cardSync = await startCardSync(context, walletStore);
  const { store, getScope, reloadCards } = walletStore;
  const { uploads, runTransaction } = cardSync;

  async function enqueueRejectedUploads({ addEntry }: WalletTransaction): Promise<void> {
    for (const { id, rejectionCode } of uploads.getState().entries) {
      if (rejectionCode !== null) await addEntry({ id, payload: id });
    }
  }

  return {
    ...createCardTransfer(context, walletStore, cardSync),
    store,
    /** The outbox entries of cards, then those of photos. Their ids are card ids. */
    uploads,
    synchronizeData: () => sync.runTask(cardSync.synchronizeData),
    retryRejectedUploads: () => runTransaction(enqueueRejectedUploads),
    readPhoto: (photoId: string) => readPhoto(getScope(), photoId),

    async loadAllCards(): Promise<readonly WalletCard[]> {
      if (!store.getState().isLoaded) await reloadCards();
      return store.getState().cards;
    },

    /**
     * Resolves to the card's id; passing that of a deleted card restores it. Rejects with
     * `CardLimitError` when the wallet is full.
     */
    addCard: (input: CardInput, cardId = platform.createUuid()) =>
      runTransaction(async (transaction) => {
        await assertCapacity(transaction, 1);
        await writeCardEdit(platform, transaction, cardId, input);
        return cardId;
      }),

    updateCard: (cardId: string, changes: Partial<CardInput>) =>
      runTransaction(async (transaction) => {
        const card = await getCard(transaction, cardId);
        await writeCardEdit(platform, transaction, cardId, { ...card, ...changes });
      }),

    async deleteCard(cardId: string): Promise<void> {
      const { ownerId } = getScope();
      const deletion = await runTransaction(async (transaction) => {
        const card = await getCard(transaction, cardId);
        await writeCardEdit(platform, transaction, cardId, null);
        // The deletion frees quota, so an upload that the server rejected may now succeed.
        await enqueueRejectedUploads(transaction);
        return { card, photoBase64: await readPhoto(transaction, card.photoId) };
      });
      if (ownerId === getScope().ownerId) store.setState({ deletion });
    },

    /** The restored card is a later edit, so it also returns on devices that saw the tombstone. */
    async undoDeletion(): Promise<void> {
      const { deletion } = store.getState();
      if (!deletion) return;
      const { card, photoBase64 } = deletion;
      await runTransaction((transaction) =>
        writeCardEdit(platform, transaction, card.id, { ...card, photoBase64 }),
      );
      store.setState({ deletion: null });
    },

    resolveConflict: (conflictId: string, resolution: ConflictResolution) =>
      runTransaction(async (transaction) => {
        const conflict = (await listConflicts(transaction)).find(({ id }) => id === conflictId);
        if (conflict && resolution !== 'discard') {
          const cardId = resolution === 'restore' ? conflict.cardId : platform.createUuid();
          await writeCardEdit(platform, transaction, cardId, conflict.content);
        }
        await deleteConflict(transaction, conflictId);
      }),
  };
}
