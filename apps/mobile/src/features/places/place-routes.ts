import type { PlaceCategory } from '@guide/core/places';
import { router, type Href } from 'expo-router';
import type { Destination } from './destination/destination';

/** The categories that have a screen of their own instead of the plain list. */
const CATEGORY_PATHS: Partial<Record<PlaceCategory, string>> = {
  carpark: '/car-parks',
  attraction: '/attractions',
  cycling: '/cycling',
};

export function openCategory(category: PlaceCategory): void {
  router.push(CATEGORY_PATHS[category] ?? `/categories/${category}`);
}

export function getPlaceHref(id: string): Href {
  return { pathname: '/places/[id]', params: { id } };
}

export function openPlace(id: string): void {
  router.push(getPlaceHref(id));
}

export function openDestination({ placeId, ...params }: Destination): void {
  router.push(placeId ? getPlaceHref(placeId) : { pathname: '/destination', params });
}
