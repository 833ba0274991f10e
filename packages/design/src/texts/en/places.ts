import type { PlaceCategory } from '@guide/core/places';
import type { PromotionCategory } from '@guide/core/promotions';

export const placeLabels = {
  places: 'Places',
  shops: 'Shops',
  promotions: 'Promotions',
};

export const placeCategories: Record<PlaceCategory, string> = {
  atm: 'ATM',
  tobacco: 'Tobacco shop',
  pharmacy: 'Pharmacy',
  police: 'Police station',
  shop: 'Shop',
  carpark: 'Car park',
  fuel: 'Fuel station',
  attraction: 'Attraction',
  cycling: 'Cycling place',
};

export const eventKinds = {
  attraction: 'Event',
  cycling: 'Cycling event',
  org_notice: 'Cycling notice',
};

export const submissionTypes = {
  place: 'Place',
  event: 'Event',
  listing: 'New shop',
  promotion: 'Promotion',
  tariff: 'Car park tariff',
  wrongInfo: 'Wrong info',
  fixedCamera: 'Fixed camera',
  longClosure: 'Long restriction',
};

export const statuses = {
  live: 'Live',
  rejected: 'Rejected',
  removed: 'Removed',
};

export const promotionCategories: Record<PromotionCategory, string> = {
  fashion: 'Fashion',
  groceries: 'Groceries',
  dining: 'Food and drink',
  health: 'Health and beauty',
  home: 'Home and garden',
  electronics: 'Electronics',
  sport: 'Sport',
  automotive: 'Cars',
  leisure: 'Leisure',
  services: 'Services',
};
