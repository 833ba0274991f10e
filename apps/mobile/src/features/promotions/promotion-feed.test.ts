import type { Place } from '@guide/core/places';
import { PROMOTION_CATEGORIES, type Promotion } from '@guide/core/promotions';
import { expect, it } from 'vitest';
import { createFeedItems, filterFeedItems, type FeedItem } from './promotion-feed';

const origin = { lat: 47.5, lon: 19 };
const nearShop = { id: 'near', name: 'Fűzfa Divat', lat: 47.51, lon: 19 } as Place;
const farShop = { id: 'far', name: 'Sportbolt', address: 'Győr', lat: 47.68, lon: 17.63 } as Place;

const defaults = { description: '', category: 'fashion', validTo: '2027-07-31' } as const;
const promotions: Promotion[] = [
  { ...defaults, id: 'shoes', placeId: 'far', title: 'Futócipők', category: 'sport' },
  { ...defaults, id: 'coats', placeId: 'near', title: 'Őszi kabátok' },
  { ...defaults, id: 'scarves', placeId: 'near', title: 'Sálak', validTo: '2027-01-31' },
  { ...defaults, id: 'hats', placeId: 'unknown', title: 'Kalapok' },
];
const items = createFeedItems(promotions, [nearShop, farShop], origin);

const listIds = (feedItems: FeedItem[]) => feedItems.map(({ promotion }) => promotion.id);

it('sorts by distance, then by end time, and omits promotions of unknown shops', () => {
  expect(listIds(items)).toEqual(['scarves', 'coats', 'shoes']);
});

it.each([
  ['  ', ['scarves', 'coats', 'shoes']],
  ['KABAT fuzfa', ['coats']],
  ['gyor', ['shoes']],
  ['fashion', ['scarves', 'coats']],
  ['kabát győr', []],
])('searches for %j in the promotion, its shop and its category', (searchText, expectedIds) => {
  expect(listIds(filterFeedItems(items, PROMOTION_CATEGORIES, searchText))).toEqual(expectedIds);
});

it('finds a renamed shop by its new name only', () => {
  expect(filterFeedItems(items, ['sport'], 'sportbolt')).toHaveLength(1);

  const nextItems = createFeedItems(promotions, [{ ...farShop, name: 'Maraton' }], origin);

  expect(filterFeedItems(nextItems, ['sport'], 'sportbolt')).toHaveLength(0);
  expect(filterFeedItems(nextItems, ['sport'], 'maraton')).toHaveLength(1);
});
