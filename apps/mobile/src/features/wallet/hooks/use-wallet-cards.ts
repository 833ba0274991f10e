import { createShopCardMatcher } from '@guide/core/cards';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useCardPrograms } from '../../../hooks/use-card-programs';
import { useRuntime } from '../../../hooks/use-runtime';
import { useWalletService } from '../context';

/** Also repeats a read that failed after a change of account. */
export function useWalletCards() {
  const { platform } = useRuntime();
  const wallet = useWalletService();
  useEffect(() => {
    wallet.loadAllCards().catch(platform.reportError);
  }, [wallet, platform]);
  return useStore(wallet.store, (state) => state.cards);
}

/** Returns a function that lists the user's cards for a shop. */
export function useShopCardMatcher() {
  const cards = useWalletCards();
  const programs = useCardPrograms();
  return useMemo(() => createShopCardMatcher(cards, programs), [cards, programs]);
}
