import type { SourcePlace } from '@guide/core/dataset';
import type { CarPark } from '@guide/core/places';
import { getPlaceKey } from '@guide/dataset';
import { eq } from 'drizzle-orm';
import type { ImportTarget } from '../../infrastructure/importer';
import { getProhibitedColumns, PLACE_MERGE_RULES, recordSourceChange } from './claims';
import { placeFeed } from './place-feed';
import { placeMatcher } from './place-matcher';
import { places } from './tables';

/** Whether a car park charges is one fact, so "paid" replaces the "free" of a lower source. */
function combineFees(carParks: (CarPark | null | undefined)[], merged: CarPark): CarPark {
  if (!merged.hasFee || merged.tariffPerHour !== 0) return merged;
  const { hasFee, tariffPerHour, ...details } = merged;
  const topCarPark = carParks.find((carPark) => carPark?.hasFee || carPark?.tariffPerHour === 0);
  return topCarPark?.hasFee ? { ...details, hasFee } : { ...details, tariffPerHour };
}

/** Its importer must also republish the places' promotions, so the imports module creates it. */
export const placeImportTarget: ImportTarget<SourcePlace, typeof places> = {
  table: places,
  feed: placeFeed,
  isLive: eq(places.status, 'live'),
  getKey: getPlaceKey,
  matcher: placeMatcher,
  getLabel: ({ name, address, lat, lon }) =>
    [name, address || `${lat}, ${lon}`].filter(Boolean).join(', '),
  getContentColumns: (place, isSample) => ({
    category: place.category,
    name: place.name,
    lat: place.lat,
    lon: place.lon,
    address: place.address,
    brand: place.brand,
    searchTerms: place.searchTerms,
    description: place.description,
    phone: place.phone,
    website: place.website,
    email: place.email,
    hours: place.hours,
    discountText: place.discountText,
    discountPercent: place.discountPercent,
    carPark: place.carPark,
    sight: place.sight,
    isSample,
  }),
  ...PLACE_MERGE_RULES,
  combineSources: (sources, { carPark }) =>
    carPark
      ? {
          carPark: combineFees(
            sources.map(({ content }) => content.carPark),
            carPark,
          ),
        }
      : {},
  getDependentColumns: ({ category, claims }, sourceContent) => ({
    ...getProhibitedColumns(category),
    claims: recordSourceChange(claims, sourceContent),
  }),
  getInitialColumns: () => ({ source: 'provider', status: 'live' }),
  getRetiredColumns: () => ({ status: 'retired' }),
};
