import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { createDocumentStorage } from '../../../storage/document-table';
import type { OwnerScope } from '../../../storage/owner-scope';
import { bankIdSchema, type BankId } from '../banks/banks';
import { destinationSchema, isSameDestination, type Destination } from '../destination/destination';

const MAX_RECENT_COUNT = 8;

export const favoriteKindSchema = z.enum(['home', 'work']);
export type FavoriteKind = z.infer<typeof favoriteKindSchema>;

const searchStateSchema = z.object({
  home: destinationSchema.nullable().default(null),
  work: destinationSchema.nullable().default(null),
  /** The results that the user opened, latest first. */
  recentDestinations: z.array(destinationSchema).default([]),
  bankId: bankIdSchema.nullable().catch(null),
});
type SearchState = z.infer<typeof searchStateSchema>;

const EMPTY_STATE: SearchState = { home: null, work: null, recentDestinations: [], bankId: null };
const storage = createDocumentStorage('search', searchStateSchema);
const readState = async (scope: OwnerScope) => (await storage.readDocument(scope)) ?? EMPTY_STATE;

function mergeDestinations(newer: Destination[], older: Destination[]): Destination[] {
  const isDistinct = (destination: Destination) =>
    !newer.some((other) => isSameDestination(other, destination));
  return [...newer, ...older.filter(isDistinct)].slice(0, MAX_RECENT_COUNT);
}

async function transferState(source: OwnerScope, userId: string): Promise<void> {
  const sourceState = await storage.readDocument(source);
  if (!sourceState) return;
  const target = { sql: source.sql, ownerId: userId };
  const { home, work, recentDestinations, bankId } = await readState(target);
  await storage.writeDocument(target, {
    home: sourceState.home ?? home,
    work: sourceState.work ?? work,
    recentDestinations: mergeDestinations(sourceState.recentDestinations, recentDestinations),
    bankId: sourceState.bankId ?? bankId,
  });
  await storage.deleteDocument(source);
}

/**
 * Holds the stored search state. It reveals where its owner lives, so it never leaves the device, and
 * is hidden and erased like member data.
 */
export async function createSearchService({ memberData, userDatabase }: RuntimeContext) {
  const { getScope } = memberData;
  const store = createStore(() => EMPTY_STATE);

  async function reloadState(): Promise<void> {
    const scope = getScope();
    const state = await readState(scope);
    if (scope.ownerId === getScope().ownerId) store.setState(state);
  }

  async function updateState(getChange: (state: SearchState) => Partial<SearchState>) {
    await userDatabase.runTransaction(async (sql) => {
      const scope = getScope(sql);
      const state = await readState(scope);
      await storage.writeDocument(scope, { ...state, ...getChange(state) });
    });
    await reloadState();
  }

  memberData.registerTables({
    prepareTransfer: transferState,
    prepareErasure: storage.deleteDocument,
  });
  memberData.addOwnerChangeListener(() => store.setState(EMPTY_STATE));
  memberData.addReloadListener(reloadState);
  await reloadState();
  return {
    store,
    addRecentDestination: (destination: Destination) =>
      updateState(({ recentDestinations }) => ({
        recentDestinations: mergeDestinations([destination], recentDestinations),
      })),
    clearRecentDestinations: () => updateState(() => ({ recentDestinations: [] })),
    /** A place is stored as an address, which outlives its listing. */
    setFavorite: (kind: FavoriteKind, destination: Destination | null) =>
      updateState(() => ({ [kind]: destination && { ...destination, placeId: undefined } })),
    setBank: (bankId: BankId | null) => updateState(() => ({ bankId })),
  };
}
