import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createSerialQueue } from '../../../storage/serial-queue';
import { listCards, type WalletCard } from './card-table';
import { listConflicts, type CardConflict } from './conflict-table';
import { GUEST_OWNER_ID, type WalletScope } from './wallet-schema';

/** Fills the first screen. Reading no more at launch keeps its time independent of wallet size. */
const FIRST_PAGE_CARD_COUNT = 16;

interface WalletState {
  /** Favourites first, then by name. Only the first page until `isComplete`. */
  cards: readonly WalletCard[];
  isComplete: boolean;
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
    isComplete: false,
    conflicts: [],
    deletion: null,
    downloadedPhotoCount: 0,
  }));
  const enqueueRead = createSerialQueue();

  function getScope(): WalletScope {
    return { sql: userDatabase, ownerId: session.getUserId() ?? GUEST_OWNER_ID };
  }

  function readCards(maxCardCount?: number): Promise<void> {
    return enqueueRead(async () => {
      const scope = getScope();
      const cards = await listCards(scope, maxCardCount);
      const conflicts = await listConflicts(scope);
      if (scope.ownerId !== getScope().ownerId) return;
      store.setState({ cards, conflicts, isComplete: cards.length !== maxCardCount });
    });
  }

  // Synchronous, so that no frame shows an account's cards after it has signed out.
  addDisposer(
    session.store.subscribe((state, previousState) => {
      if (state.user?.id !== previousState.user?.id) store.setState(store.getInitialState());
    }),
  );
  await readCards(FIRST_PAGE_CARD_COUNT);
  return { store, getScope, reloadCards: () => readCards() };
}
