import { createSerialQueue } from '@guide/core/async';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { listCards, type WalletCard } from './card-table';
import { listConflicts, type CardConflict } from './conflict-table';
import { GUEST_OWNER_ID, type WalletScope } from './wallet-schema';

interface WalletState {
  /** Favourites first, then by name. */
  cards: readonly WalletCard[];
  /** False from a change of account until its cards have been read. */
  isLoaded: boolean;
  conflicts: readonly CardConflict[];
  /** The latest deletion, while it can be undone. */
  deletion: { card: WalletCard; photoBase64: string | null } | null;
  /** Increases when a photo arrives from the server. */
  downloadedPhotoCount: number;
}

export type WalletStore = Awaited<ReturnType<typeof openWalletStore>>;

/** Opens the in-memory view of the current owner's cards. */
export async function openWalletStore({ userDatabase, session, addDisposer }: RuntimeContext) {
  const store = createStore<WalletState>(() => ({
    cards: [],
    isLoaded: false,
    conflicts: [],
    deletion: null,
    downloadedPhotoCount: 0,
  }));
  const enqueueRead = createSerialQueue();

  function getScope(): WalletScope {
    return { sql: userDatabase, ownerId: session.getUserId() ?? GUEST_OWNER_ID };
  }

  function reloadCards(): Promise<void> {
    return enqueueRead(async () => {
      const scope = getScope();
      const cards = await listCards(scope);
      const conflicts = await listConflicts(scope);
      if (scope.ownerId !== getScope().ownerId) return;
      store.setState({ cards, conflicts, isLoaded: true });
    });
  }

  // Synchronous, so that no frame shows an account's cards after it has signed out.
  addDisposer(
    session.store.subscribe((state, previousState) => {
      if (state.user?.id !== previousState.user?.id) store.setState(store.getInitialState());
    }),
  );
  await reloadCards();
  return { store, getScope, reloadCards };
}
