import { createSearchKey } from '../../lib/text';
import type { CardProgram } from '../club';
import type { Place } from '../places';
import type { CardContent } from './card';
import { LOYALTY_PROGRAMS } from './loyalty-programs';

type MatchableCard = Pick<CardContent, 'name' | 'cardProgramId'>;
type MatchableShop = Pick<Place, 'name' | 'brand' | 'acceptedCardProgramIds'>;

/** Stop words: generic terms for a card, shop or company. */
const GENERIC_WORDS = new Set(
  `a az the es and my card club clubcard loyalty plus kartya klub klubkartya husegkartya pontgyujto
   torzsvasarloi abc bolt uzlet aruhaz shop store market gyogyszertar patika pharmacy drogeria
   pekseg bt kft zrt`.split(/\s+/),
);

function splitSignificantWords(name: string): string[] {
  const words = createSearchKey(name)
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !GENERIC_WORDS.has(word));
  return words.join('').length < 2 ? [] : words;
}

function containsPhrase(words: string[], phrase: string[]): boolean {
  return ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `);
}

const BRANDS_BY_CARD_NAME = new Map(
  LOYALTY_PROGRAMS.map(({ name, brands }) => [name.toLowerCase(), brands]),
);

/** Indexes the cards by each word of their name and brands, and by their programme's id. */
function indexCards<TCard extends MatchableCard>(cards: readonly TCard[]) {
  const entriesByKey = new Map<string, { card: TCard; cardIndex: number; words: string[] }[]>();
  for (const [cardIndex, card] of cards.entries()) {
    for (const name of [card.name, ...(BRANDS_BY_CARD_NAME.get(card.name.toLowerCase()) ?? [])]) {
      const entry = { card, cardIndex, words: splitSignificantWords(name) };
      for (const key of entry.words.concat(card.cardProgramId ?? [])) {
        const entries = entriesByKey.get(key) ?? [];
        entries.push(entry);
        entriesByKey.set(key, entries);
      }
    }
  }
  return (key: string) => entriesByKey.get(key) ?? [];
}

/**
 * Returns a function that lists the cards for a shop: those of a programme that it accepts, and
 * those whose name contains, or is contained in, its name, its brand or such a programme's name.
 */
export function createShopCardMatcher<TCard extends MatchableCard>(
  cards: readonly TCard[],
  programs: readonly Pick<CardProgram, 'id' | 'name'>[],
): (shop: MatchableShop) => TCard[] {
  const findEntries = indexCards(cards);
  return ({ name, brand = '', acceptedCardProgramIds = [] }) => {
    const programNames = programs
      .filter(({ id }) => acceptedCardProgramIds.includes(id))
      .map((program) => program.name);
    const nameMatches = [name, brand, ...programNames]
      .map(splitSignificantWords)
      .flatMap((shopWords) =>
        shopWords
          .flatMap(findEntries)
          .filter(
            ({ words }) => containsPhrase(shopWords, words) || containsPhrase(words, shopWords),
          ),
      );
    const programMatches = acceptedCardProgramIds.flatMap((id) =>
      findEntries(id).filter(({ card }) => card.cardProgramId === id),
    );
    const matchingCards = [...nameMatches, ...programMatches]
      .sort((first, second) => first.cardIndex - second.cardIndex)
      .map(({ card }) => card);
    return [...new Set(matchingCards)];
  };
}
