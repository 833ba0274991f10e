import { createSerialQueue } from '@guide/core/async';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { listCards, type WalletCard } from './card-table';
import { listConflicts, type CardConflict } from './conflict-table';
import type { CardPhotos } from './photo-table';

/** Everything that is needed to restore a card after its deletion. */
export interface CardSnapshot {
  card: WalletCard;
  photos: CardPhotos;
}

interface WalletState {
  /** Favourites first, then by name. */
  cards: readonly WalletCard[];
  /** False from a change of account until its cards have been read. */
  isLoaded: boolean;
  conflicts: readonly CardConflict[];
  /** The latest deletion, while it can be undone. */
  deletion: CardSnapshot | null;
  /** The latest discarded conflict, while it can be undone. */
  discardedEdit: { conflict: CardConflict; photos: CardPhotos } | null;
  /** Increases when a photo arrives from the server. */
  downloadedPhotoCount: number;
}

export type WalletStore = Awaited<ReturnType<typeof openWalletStore>>;

/** Opens the in-memory view of the current owner's cards. */
export async function openWalletStore({ memberData }: RuntimeContext) {
  const store = createStore<WalletState>(() => ({
    cards: [],
    isLoaded: false,
    conflicts: [],
    deletion: null,
    discardedEdit: null,
    downloadedPhotoCount: 0,
  }));
  const enqueueRead = createSerialQueue();
  const { getScope } = memberData;

  function reloadCards(): Promise<void> {
    return enqueueRead(async () => {
      const scope = getScope();
      const cards = await listCards(scope);
      const conflicts = await listConflicts(scope);
      if (scope.ownerId !== getScope().ownerId) return;
      store.setState({ cards, conflicts, isLoaded: true });
    });
  }

  memberData.addOwnerChangeListener(() => store.setState(store.getInitialState()));
  memberData.addReloadListener(reloadCards);
  await reloadCards();
  return { store, getScope, reloadCards };
}
