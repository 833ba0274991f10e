import type { Formatter } from '@guide/core/format';
import type { Place } from '@guide/core/places';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../platform/map/map-component';

export function getPlaceType({ category, event }: Place, t: TFunction<'places'>): string {
  return event ? t(`eventKinds.${event.kind}`) : t(`categories.${category}.singular`);
}

/** Returns `name`, else `brand`, else the label of the place's type. */
export function getPlaceName(place: Place, t: TFunction<'places'>): string {
  return place.name || place.brand || getPlaceType(place, t);
}

export function createPlaceMarker(place: Place, t: TFunction<'places'>): MapMarker {
  const { id, lat, lon, category } = place;
  return { id, lat, lon, kind: `place:${category}`, label: getPlaceName(place, t) };
}

export function formatPricePerHour(
  forints: number | undefined,
  t: TFunction<'places'>,
  { formatPrice }: Formatter,
): string {
  if (forints === undefined) return t('carPark.unknownTariff');
  return forints === 0
    ? t('carPark.free')
    : t('carPark.pricePerHour', { price: formatPrice(forints) });
}

/** Returns the number without the percent sign. */
export function formatPercent(percent: number, { formatNumber }: Formatter): string {
  return formatNumber(percent, Number.isInteger(percent) ? 0 : 1);
}
