import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { Place } from '@guide/core/places';
import {
  PROMOTION_CATEGORY_NAMES,
  type Promotion,
  type PromotionCategory,
} from '@guide/core/promotions';
import { createSearchKey } from '@guide/core/text';

export interface FeedItem {
  promotion: Promotion;
  place: Place;
  distanceMeters: number;
  searchKey: string;
}

/** Joins promotions with their shops, nearest first. One whose shop is unknown is left out. */
export function createFeedItems(
  promotions: readonly Promotion[],
  places: readonly Place[],
  origin: Coordinates,
): FeedItem[] {
  const placesById = new Map(places.map((place) => [place.id, place]));
  return promotions
    .flatMap((promotion) => {
      const place = placesById.get(promotion.placeId);
      if (!place) return [];
      const { title, description, category } = promotion;
      const categoryNames = Object.values(PROMOTION_CATEGORY_NAMES).map((names) => names[category]);
      const searchKey = createSearchKey(
        [title, description, place.name, place.address, ...categoryNames].join(' '),
      );
      return { promotion, place, searchKey, distanceMeters: getDistanceMeters(origin, place) };
    })
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        Date.parse(first.promotion.validTo) - Date.parse(second.promotion.validTo),
    );
}

/** Keeps the items of `categories` that contain every word of `searchText`. */
export function filterFeedItems(
  items: readonly FeedItem[],
  categories: readonly PromotionCategory[],
  searchText: string,
): FeedItem[] {
  const words = createSearchKey(searchText).split(' ');
  return items.filter(
    ({ promotion, searchKey }) =>
      categories.includes(promotion.category) && words.every((word) => searchKey.includes(word)),
  );
}
