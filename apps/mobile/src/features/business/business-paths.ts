import type { Href } from 'expo-router';

/** Returns the screen on which an owner manages the place. */
export function getShopHref(placeId: string): Href {
  return { pathname: '/business/shops/[id]', params: { id: placeId } };
}

export function getClaimHref(placeId: string): Href {
  return { pathname: '/business/claim', params: { placeId } };
}
