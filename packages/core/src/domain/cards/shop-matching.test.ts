import { expect, test } from 'vitest';
import { createShopCardMatcher } from './shop-matching';

test.each([
  ['Tesco Clubcard', { name: 'TESCO Expressz' }, true],
  ['dm active beauty', { name: 'dm-drogerie markt', brand: 'dm' }, true],
  ['Muller kartya', { name: 'Müller' }, true],
  ['H&M', { name: 'H & M' }, true],
  ['MySPAR', { name: 'INTERSPAR' }, true],
  ['Auchan Bizalomkártya', { name: 'Auchan Budaörs' }, true],
  ['MOL Move', { name: 'Oktogon', brand: 'MOL Bubi' }, false],
  ['dm', { name: 'Admiral' }, false],
  ['BENU Gyógyszertár', { name: 'Gyógyszertár' }, false],
  ['Klubkártya', { name: '' }, false],
])('card %j at shop %j matches: %s', (name, shop, isMatch) => {
  expect(createShopCardMatcher([{ name }], [])(shop)).toHaveLength(isMatch ? 1 : 0);
});

test.each([{ name: 'Renamed card', cardProgramId: 'club' }, { name: 'Útitárs' }])(
  'the club card %j matches the shops that accept its programme',
  (card) => {
    const matchCards = createShopCardMatcher([card], [{ id: 'club', name: 'Útitárs Klub' }]);
    expect(matchCards({ name: 'Shop', acceptedCardProgramIds: ['club'] })).toEqual([card]);
    expect(matchCards({ name: 'Shop', acceptedCardProgramIds: ['other'] })).toEqual([]);
  },
);
