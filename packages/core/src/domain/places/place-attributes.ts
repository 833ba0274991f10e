import type { Place } from './place';
import { PLACE_CATEGORY_TRAITS } from './place-categories';

export function isClaimable({ category, event }: Place): boolean {
  return !event && PLACE_CATEGORY_TRAITS[category].isClaimable;
}

export function hasDiscount({ discountPercent, discountText }: Place): boolean {
  return discountPercent !== undefined || Boolean(discountText);
}

/** Returns a car park's tariff after its discount, or `undefined` when the tariff is unknown. */
export function getPricePerHour({ carPark, discountPercent = 0 }: Place): number | undefined {
  if (carPark?.tariffPerHour === undefined) return undefined;
  return Math.round((carPark.tariffPerHour * (100 - discountPercent)) / 100);
}

/** A car park without details has no name, tariff, discount or P+R flag, like most in OpenStreetMap. */
export function isCarParkWithoutDetails(place: Place): boolean {
  const { category, name, carPark } = place;
  return (
    category === 'carpark' &&
    name === '' &&
    !carPark?.isParkAndRide &&
    !carPark?.tariffPerHour &&
    !hasDiscount(place)
  );
}
