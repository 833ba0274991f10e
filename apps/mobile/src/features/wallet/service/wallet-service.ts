import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { OwnerScope } from '../../../storage/owner-scope';
import { startCardBackup } from './card-backup';
import { startCardSync } from './card-sync';
import { readLocalCard, type WalletCard } from './card-table';
import { createCardTransfer } from './card-transfer';
import { createConflictResolution } from './conflict-resolution';
import { readCardPhotos, readPhoto, writeCardPhotos } from './photo-table';
import { migrateWalletTables } from './wallet-schema';
import { openWalletStore, type CardSnapshot } from './wallet-store';
import {
  assertCapacity,
  writeCardEdit,
  type CardInput,
  type WalletTransaction,
} from './write-card-edit';

async function getCard(scope: OwnerScope, cardId: string): Promise<WalletCard> {
  const content = (await readLocalCard(scope, cardId))?.version.content;
  if (!content) throw new Error(`The wallet has no card with id ${cardId}`);
  return { ...content, id: cardId };
}

async function readSnapshot(scope: OwnerScope, card: WalletCard): Promise<CardSnapshot> {
  return { card, photos: await readCardPhotos(scope, card) };
}

/** Every write resolves once it is committed on the device. One that rejects has changed nothing. */
export async function createWalletService(context: RuntimeContext) {
  const { userDatabase, sync, platform } = context;
  await migrateWalletTables(userDatabase);
  const walletStore = await openWalletStore(context);
  const cardBackup = await startCardBackup(context, walletStore);
  const cardSync = await startCardSync(context, walletStore);
  const { store, getScope, reloadCards } = walletStore;
  const { uploads, runTransaction } = cardSync;

  async function enqueueRejectedUploads({ addEntry }: WalletTransaction): Promise<void> {
    for (const { id, rejectionCode } of uploads.getState().entries) {
      if (rejectionCode !== null) await addEntry({ id, payload: id });
    }
  }

  /**
   * Applies `changes` to the card as it is now, which keeps what another device changed since
   * `snapshot`. A card that was deleted meanwhile is restored from `snapshot`.
   */
  const saveCardChanges = ({ card, photos }: CardSnapshot, changes: Partial<CardInput>) =>
    runTransaction(async (transaction) => {
      const current = (await readLocalCard(transaction, card.id))?.version.content;
      if (current && Object.keys(changes).length === 0) return;
      if (!current) {
        await assertCapacity(transaction, 1);
        await writeCardPhotos(transaction, photos);
      }
      await writeCardEdit(
        platform,
        transaction,
        card.id,
        { ...(current ?? card), ...changes },
        card,
      );
    });

  return {
    ...cardBackup,
    ...createCardTransfer(context, walletStore, cardSync),
    ...createConflictResolution(context, walletStore, cardSync),
    store,
    /** The outbox entries of cards, then those of photos. Their ids are card ids. */
    uploads,
    synchronizeData: () => sync.runTask(cardSync.synchronizeData),
    retryRejectedUploads: () => runTransaction(enqueueRejectedUploads),
    readPhoto: (photoId: string) => readPhoto(getScope(), photoId),
    readSnapshot: (card: WalletCard) => readSnapshot(getScope(), card),
    saveCardChanges,

    async loadAllCards(): Promise<readonly WalletCard[]> {
      if (!store.getState().isLoaded) await reloadCards();
      return store.getState().cards;
    },

    /** Resolves to the card's id. Rejects with `CardLimitError` when the wallet is full. */
    addCard: (input: CardInput) =>
      runTransaction(async (transaction) => {
        await assertCapacity(transaction, 1);
        const cardId = platform.createUuid();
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
        return readSnapshot(transaction, card);
      });
      if (ownerId === getScope().ownerId) store.setState({ deletion });
    },

    /** The restored card is a later edit, so it also returns on devices that saw the tombstone. */
    async undoDeletion(): Promise<void> {
      const { deletion } = store.getState();
      if (!deletion) return;
      await saveCardChanges(deletion, {});
      store.setState({ deletion: null });
    },
  };
}
