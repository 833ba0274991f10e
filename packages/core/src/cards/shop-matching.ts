import type { CardProgram } from '../club';
import type { Place } from '../places';
import { createSearchKey } from '../text';
import type { CardContent } from './card';

type MatchableCard = Pick<CardContent, 'name' | 'cardProgramId'>;
type MatchableShop = Pick<Place, 'name' | 'brand' | 'acceptedCardProgramIds'>;

/** Words that name a kind of card, shop or company and so identify none. */
const GENERIC_WORDS = new Set(
  `a az the es and my card club clubcard loyalty plus kartya klub klubkartya husegkartya pontgyujto
   torzsvasarloi abc bolt uzlet aruhaz shop store market gyogyszertar patika pharmacy drogeria
   pekseg bt kft zrt`.split(/\s+/),
);

/** Pads the words with spaces, so that `includes` matches whole words only. */
function createMatchKey(name: string): string | null {
  const words = createSearchKey(name)
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
  return words.join('').length < 2 ? null : ` ${words.join(' ')} `;
}

/**
 * Returns a function that lists the cards for a shop: those of a programme that it accepts, and
 * those whose name contains, or is contained in, its name, its brand or such a programme's name.
 */
export function createShopCardMatcher<TCard extends MatchableCard>(
  cards: readonly TCard[],
  programs: readonly Pick<CardProgram, 'id' | 'name'>[],
): (shop: MatchableShop) => TCard[] {
  const cardKeys = cards.map((card) => createMatchKey(card.name));
  return ({ name, brand = '', acceptedCardProgramIds = [] }) => {
    const programNames = programs
      .filter(({ id }) => acceptedCardProgramIds.includes(id))
      .map((program) => program.name);
    const shopKeys = [name, brand, ...programNames].flatMap((text) => createMatchKey(text) ?? []);
    return cards.filter(({ cardProgramId }, index) => {
      if (cardProgramId && acceptedCardProgramIds.includes(cardProgramId)) return true;
      const cardKey = cardKeys[index];
      return cardKey && shopKeys.some((key) => key.includes(cardKey) || cardKey.includes(key));
    });
  };
}
