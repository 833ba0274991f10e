import { copyCardFields } from '@guide/core/cards';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import type { CardSync } from './card-sync';
import { readLocalCard } from './card-table';
import { deleteConflict, listConflicts, writeConflict, type CardConflict } from './conflict-table';
import { readCardPhotos, writeCardPhotos } from './photo-table';
import type { WalletStore } from './wallet-store';
import { assertCapacity, writeCardEdit, type WalletTransaction } from './write-card-edit';

/** The resolution of the losing edit: it is dropped, returns to the card, or becomes a second card. */
type ConflictResolution = 'discard' | 'restore' | 'duplicate';

export function createConflictResolution(
  { platform }: RuntimeContext,
  { store, getScope }: WalletStore,
  { runTransaction }: CardSync,
) {
  /** An existing card keeps the fields that were not in conflict. */
  async function writeLosingEdit(
    transaction: WalletTransaction,
    cardId: string,
    { content, fields }: CardConflict,
  ): Promise<void> {
    const current = (await readLocalCard(transaction, cardId))?.version.content;
    if (!current) await assertCapacity(transaction, 1);
    await writeCardEdit(
      platform,
      transaction,
      cardId,
      copyCardFields(current ?? content, content, fields),
    );
  }

  async function resolveConflict(
    conflictId: string,
    resolution: ConflictResolution,
  ): Promise<void> {
    const { ownerId } = getScope();
    const discardedEdit = await runTransaction(async (transaction) => {
      const conflict = (await listConflicts(transaction)).find(({ id }) => id === conflictId);
      if (!conflict) return null;
      await deleteConflict(transaction, conflictId);
      if (resolution === 'discard') {
        return { conflict, photos: await readCardPhotos(transaction, conflict.content) };
      }
      const cardId = resolution === 'restore' ? conflict.cardId : platform.createUuid();
      await writeLosingEdit(transaction, cardId, conflict);
      return null;
    });
    if (discardedEdit && ownerId === getScope().ownerId) store.setState({ discardedEdit });
  }

  async function undoDiscard(): Promise<void> {
    const { discardedEdit } = store.getState();
    if (!discardedEdit) return;
    await runTransaction(async (transaction) => {
      await writeCardPhotos(transaction, discardedEdit.photos);
      await writeConflict(transaction, discardedEdit.conflict);
    });
    store.setState({ discardedEdit: null });
  }

  return { resolveConflict, undoDiscard };
}
