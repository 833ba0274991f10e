import { z } from 'zod';
import type { RuntimeContext } from '../../../runtime/runtime-context';
import { openPersistentStore } from '../../../storage/persistent-store';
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

/** Holds what search remembers. It reveals where the user lives, so it never leaves the device. */
export async function createSearchService({ userDatabase }: RuntimeContext) {
  const { store, updateState } = await openPersistentStore(
    userDatabase,
    'search',
    searchStateSchema,
  );
  return {
    store,
    addRecentDestination: (destination: Destination) =>
      updateState(({ recentDestinations }) => ({
        recentDestinations: [
          destination,
          ...recentDestinations.filter((other) => !isSameDestination(other, destination)),
        ].slice(0, MAX_RECENT_COUNT),
      })),
    clearRecentDestinations: () => updateState({ recentDestinations: [] }),
    /** A place is stored as an address, which outlives its listing. */
    setFavorite: (kind: FavoriteKind, destination: Destination | null) =>
      updateState({ [kind]: destination && { ...destination, placeId: undefined } }),
    setBank: (bankId: BankId | null) => updateState({ bankId }),
  };
}
