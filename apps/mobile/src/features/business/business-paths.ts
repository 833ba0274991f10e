import type { Href } from 'expo-router';

/** Returns the route of the management screen for `placeId`. */
export function getShopHref(placeId: string): Href {
  return { pathname: '/business/shops/[id]', params: { id: placeId } };
}

export function getClaimHref(placeId: string): Href {
  return { pathname: '/business/claim', params: { placeId } };
}
