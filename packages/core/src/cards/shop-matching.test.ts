import { expect, test } from 'vitest';
import { createShopCardMatcher } from './shop-matching';

test.each([
  ['Tesco Clubcard', { name: 'TESCO Expressz' }, true],
  ['dm active beauty', { name: 'dm-drogerie markt', brand: 'dm' }, true],
  ['Muller kartya', { name: 'Müller' }, true],
  ['H&M', { name: 'H & M' }, true],
  ['dm', { name: 'Admiral' }, false],
  ['BENU Gyógyszertár', { name: 'Gyógyszertár' }, false],
  ['Klubkártya', { name: '' }, false],
])('card %j at shop %j matches: %s', (name, shop, isMatch) => {
  expect(createShopCardMatcher([{ name }])(shop)).toHaveLength(isMatch ? 1 : 0);
});

test('a club card matches the shops that accept its programme', () => {
  const card = { name: 'Renamed card', cardProgramId: 'club' };
  const matchCards = createShopCardMatcher([card]);
  expect(matchCards({ name: 'Shop', acceptedCardProgramIds: ['club'] })).toEqual([card]);
  expect(matchCards({ name: 'Shop', acceptedCardProgramIds: ['other'] })).toEqual([]);
});
