import { getDistanceMeters, type Coordinates } from '@guide/core/geo';
import type { Place } from '@guide/core/places';
import { getPromotionEndMs, type Promotion, type PromotionCategory } from '@guide/core/promotions';
import { createSearchKey } from '@guide/core/text';
import * as en from '@guide/design/texts/en';
import * as hu from '@guide/design/texts/hu';

export interface FeedItem {
  promotion: Promotion;
  place: Place;
  distanceMeters: number;
  endMs: number;
}

// Normalizing text is the main cost of a large feed, so search keys are computed lazily.
const searchKeyCache = new WeakMap<Promotion, { place: Place; searchKey: string }>();

function getSearchKey({ promotion, place }: FeedItem): string {
  const cached = searchKeyCache.get(promotion);
  if (cached?.place === place) return cached.searchKey;
  const { title, description, category } = promotion;
  const categoryNames = [en, hu].map((texts) => texts.promotionCategories[category]);
  const searchKey = createSearchKey(
    [title, description, place.name, place.address, ...categoryNames].join(' '),
  );
  searchKeyCache.set(promotion, { place, searchKey });
  return searchKey;
}

/** Joins `promotions` with `places`, nearest to `origin` first. Omits an unknown `placeId`. */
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
      const distanceMeters = getDistanceMeters(origin, place);
      return { promotion, place, distanceMeters, endMs: getPromotionEndMs(promotion) };
    })
    .sort(
      (first, second) => first.distanceMeters - second.distanceMeters || first.endMs - second.endMs,
    );
}

/** Keeps the items of `categories` that contain every word of `searchText`. */
export function filterFeedItems(
  items: readonly FeedItem[],
  categories: readonly PromotionCategory[],
  searchText: string,
): FeedItem[] {
  const words = createSearchKey(searchText).split(' ').filter(Boolean);
  return items.filter(
    (item) =>
      categories.includes(item.promotion.category) &&
      words.every((word) => getSearchKey(item).includes(word)),
  );
}
