import type { Formatter } from '@guide/core/format';
import { getPricePerHour, type Place } from '@guide/core/places';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../platform/map/map-component';
import type { Destination } from './destination/destination';

export function getPlaceType({ category, event, sight }: Place, t: TFunction<'places'>): string {
  if (sight && sight.type !== 'landmark') return t(`sightTypes.${sight.type}`);
  return event ? t(`eventKinds.${event.kind}`) : t(`categories.${category}.singular`);
}

/** Returns `name`, else `brand`, else the label of the place's type. */
export function getPlaceName(place: Place, t: TFunction<'places'>): string {
  return place.name || place.brand || getPlaceType(place, t);
}

export function createPlaceDestination(place: Place, t: TFunction<'places'>): Destination {
  const { id: placeId, address: area, lat, lon } = place;
  const searchText = place.event?.isPositionApproximate ? area : undefined;
  return { name: getPlaceName(place, t), area, lat, lon, searchText, placeId };
}

export function createPlaceMarker(place: Place, t: TFunction<'places'>): MapMarker {
  const { id, lat, lon, category } = place;
  return { id, lat, lon, kind: `place:${category}`, label: getPlaceName(place, t) };
}

export function formatPricePerHour(
  forints: number,
  t: TFunction<'places'>,
  { formatPrice }: Formatter,
): string {
  return forints === 0
    ? t('carPark.free')
    : t('carPark.pricePerHour', { price: formatPrice(forints) });
}

/** Returns the hourly price after the discount, or else the most that is known about the tariff. */
export function formatCarParkTariff(
  place: Place,
  t: TFunction<'places'>,
  formatter: Formatter,
): string {
  const price = getPricePerHour(place);
  if (price !== undefined) return formatPricePerHour(price, t, formatter);
  return (
    place.carPark?.tariffNote || t(place.carPark?.hasFee ? 'carPark.paid' : 'carPark.unknownTariff')
  );
}

/** Returns the number without the percent sign. */
export function formatPercent(percent: number, { formatNumber }: Formatter): string {
  return formatNumber(percent, Number.isInteger(percent) ? 0 : 1);
}
