import type { SourcePlace } from '@guide/core/dataset';
import { getPlaceKey } from '@guide/dataset';
import { eq } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { placeFeed } from './place-feed';
import { places } from './tables';

export const placeImporter = createImporter<SourcePlace, typeof places>({
  table: places,
  feed: placeFeed,
  isLive: eq(places.status, 'live'),
  getKey: getPlaceKey,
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
  getInitialColumns: () => ({ source: 'provider', status: 'live' }),
  getRetiredColumns: () => ({ status: 'retired' }),
});
