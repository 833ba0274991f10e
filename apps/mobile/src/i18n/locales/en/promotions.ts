import * as shared from '@guide/design/texts/en';

export const promotions = {
  title: shared.placeLabels.promotions,
  categories: shared.promotionCategories,
  offerCount_one: '{{count}} on now',
  offerCount_other: '{{count}} on now',
  search: 'Search promotions and shops',
  filters: { preferred: 'For you', all: 'All' },
  preferences: 'Choose categories',
  noCategories: {
    title: 'What are you interested in?',
    message: 'Choose categories to see their promotions here and hear about new ones.',
  },
  noMatch: 'No matching promotions',
  showAll: 'Show all categories',
  empty: {
    title: 'No promotions right now',
    message: 'Promotions appear here as soon as shops publish them.',
  },
};
