import { z } from 'zod';

interface PlaceCategoryTraits {
  /** The section of Discover. A `leisure` category has dated events as well as places. */
  group: 'nearby' | 'leisure';
  /** Whether the app offers an owner to list or claim such a place. */
  isClaimable: boolean;
  /**
   * Covers photos, discounts and promotions. Only a list of a `common` category filters by them.
   * Hungarian advertising law allows only a neutral directory of tobacco shops.
   */
  advertising: 'common' | 'rare' | 'forbidden';
}

/** The rules that differ between the categories, in display order. */
export const PLACE_CATEGORY_TRAITS = {
  carpark: { group: 'nearby', isClaimable: true, advertising: 'common' },
  fuel: { group: 'nearby', isClaimable: true, advertising: 'common' },
  pharmacy: { group: 'nearby', isClaimable: true, advertising: 'common' },
  atm: { group: 'nearby', isClaimable: false, advertising: 'rare' },
  shop: { group: 'nearby', isClaimable: true, advertising: 'common' },
  tobacco: { group: 'nearby', isClaimable: true, advertising: 'forbidden' },
  police: { group: 'nearby', isClaimable: false, advertising: 'rare' },
  attraction: { group: 'leisure', isClaimable: true, advertising: 'common' },
  cycling: { group: 'leisure', isClaimable: true, advertising: 'common' },
} satisfies Record<string, PlaceCategoryTraits>;

export type PlaceCategory = keyof typeof PLACE_CATEGORY_TRAITS;
export const PLACE_CATEGORIES = Object.keys(PLACE_CATEGORY_TRAITS) as readonly PlaceCategory[];
export const placeCategorySchema = z.enum(PLACE_CATEGORIES);

export function listPlaceCategories(
  predicate: (traits: PlaceCategoryTraits) => boolean,
): PlaceCategory[] {
  return PLACE_CATEGORIES.filter((category) => predicate(PLACE_CATEGORY_TRAITS[category]));
}

export function isAdvertisingAllowed(category: PlaceCategory): boolean {
  return PLACE_CATEGORY_TRAITS[category].advertising !== 'forbidden';
}
