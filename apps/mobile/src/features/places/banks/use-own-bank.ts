import type { PlaceCategory } from '@guide/core/places';
import { useStore } from 'zustand';
import { useSearchService } from '../context';
import type { BankId } from './banks';

/** Returns the user's bank if it narrows a list of `category`. */
export function useOwnBank(category: PlaceCategory | undefined): BankId | null {
  return useStore(useSearchService().store, ({ bankId }) => (category === 'atm' ? bankId : null));
}
