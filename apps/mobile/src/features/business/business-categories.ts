import type { Place, PlaceCategory } from '@guide/core/places';

/** The categories that an owner can choose or claim. */
export const BUSINESS_CATEGORIES: readonly PlaceCategory[] = [
  'shop',
  'pharmacy',
  'tobacco',
  'carpark',
  'attraction',
  'cycling',
];

export function isClaimable({ category, event }: Place): boolean {
  return !event && BUSINESS_CATEGORIES.includes(category);
}
