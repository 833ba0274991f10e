import { useMemo } from 'react';
import { useWalletCards } from './use-wallet-cards';

export function useOrderedCards() {
  const cards = useWalletCards();
  return useMemo(() => ({ cards, nearbyCards: new Set<(typeof cards)[number]>() }), [cards]);
}
