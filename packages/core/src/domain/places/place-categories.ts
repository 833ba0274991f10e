import { z } from 'zod';

interface PlaceCategoryTraits {
  /** A `leisure` category has dated events as well as places. */
  group: 'nearby' | 'leisure';
  /** Whether the app offers an owner to list or claim such a place. */
  isClaimable: boolean;
  /**
   * Covers photos, discounts and promotions. Only a list of a `common` category filters by them.
   * Hungarian advertising law allows only a neutral directory of tobacco shops.
   */
  advertising: 'common' | 'rare' | 'forbidden';
  /**
   * How far apart two sources may put one place, if they agree on its name and if one has none.
   * It is smaller where neighbours are close and alike.
   */
  matchMeters: [named: number, unnamed: number];
}

/** The rules that differ between the categories, in display order. */
export const PLACE_CATEGORY_TRAITS = {
  carpark: { group: 'nearby', isClaimable: true, advertising: 'common', matchMeters: [100, 25] },
  fuel: { group: 'nearby', isClaimable: true, advertising: 'common', matchMeters: [60, 40] },
  pharmacy: { group: 'nearby', isClaimable: true, advertising: 'common', matchMeters: [150, 50] },
  atm: { group: 'nearby', isClaimable: false, advertising: 'rare', matchMeters: [40, 15] },
  shop: { group: 'nearby', isClaimable: true, advertising: 'common', matchMeters: [75, 5] },
  tobacco: { group: 'nearby', isClaimable: true, advertising: 'forbidden', matchMeters: [150, 75] },
  police: { group: 'nearby', isClaimable: false, advertising: 'rare', matchMeters: [150, 75] },
  attraction: { group: 'leisure', isClaimable: true, advertising: 'common', matchMeters: [150, 5] },
  cycling: { group: 'leisure', isClaimable: true, advertising: 'common', matchMeters: [75, 5] },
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
