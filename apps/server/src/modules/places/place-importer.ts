import type { SourcePlace } from '@guide/core/dataset';
import { isAdvertisingAllowed, type CarPark } from '@guide/core/places';
import { getPlaceKey } from '@guide/dataset';
import { eq } from 'drizzle-orm';
import type { ImportTarget } from '../../infrastructure/importer';
import { placeFeed } from './place-feed';
import { placeMatcher } from './place-matcher';
import { places, type OwnerTexts, type PlaceRow } from './tables';

/** Whether a car park charges is one fact, so "paid" replaces the "free" of a lower source. */
function combineFees(carParks: (CarPark | null | undefined)[], merged: CarPark): CarPark {
  if (!merged.hasFee || merged.tariffPerHour !== 0) return merged;
  const { hasFee, tariffPerHour, ...details } = merged;
  const topCarPark = carParks.find((carPark) => carPark?.hasFee || carPark?.tariffPerHour === 0);
  return topCarPark?.hasFee ? { ...details, hasFee } : { ...details, tariffPerHour };
}

/** The texts that return when the owner leaves follow the sources meanwhile. */
function updateUnclaimedTexts(
  texts: OwnerTexts,
  { previous, next }: Record<'previous' | 'next', Partial<PlaceRow>>,
): OwnerTexts {
  const updatedTexts = { ...texts };
  for (const name of Object.keys(texts) as (keyof OwnerTexts)[]) {
    if (texts[name] === (previous[name] ?? '')) updatedTexts[name] = next[name] ?? '';
  }
  return updatedTexts;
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
    isSample,
  }),
  nestedColumns: ['carPark'],
  columnGroups: [
    ['lat', 'lon'],
    ['discountText', 'discountPercent'],
  ],
  combineSources: (sources, { carPark }) =>
    carPark
      ? {
          carPark: combineFees(
            sources.map(({ content }) => content.carPark),
            carPark,
          ),
        }
      : {},
  getDependentColumns: ({ category, unclaimedTexts }, sourceContent) => ({
    ...(!isAdvertisingAllowed(category) && {
      discountText: null,
      discountPercent: null,
      photos: null,
      acceptedCardProgramIds: null,
    }),
    unclaimedTexts: unclaimedTexts && updateUnclaimedTexts(unclaimedTexts, sourceContent),
  }),
  getInitialColumns: () => ({ source: 'provider', status: 'live' }),
  getRetiredColumns: () => ({ status: 'retired' }),
};
