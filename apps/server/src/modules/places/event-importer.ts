import type { EventItem, Place } from '@guide/core/places';
import { eq } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { placeFeed } from './place-feed';
import { places } from './tables';

export interface SourceEvent extends Pick<
  Place,
  'category' | 'name' | 'lat' | 'lon' | 'address' | 'description' | 'website'
> {
  key: string;
  event: EventItem;
}

/** Matches by key alone, since the occurrences of one series share their name and position. */
export const eventImporter = createImporter<SourceEvent, typeof places>({
  table: places,
  feed: placeFeed,
  isLive: eq(places.status, 'live'),
  getKey: ({ key }) => key,
  getContentColumns: ({ category, name, lat, lon, address, description, website, event }) => ({
    category,
    name,
    lat,
    lon,
    address,
    description,
    website,
    event,
  }),
  getInitialColumns: () => ({ source: 'provider', status: 'live' }),
  getRetiredColumns: () => ({ status: 'retired' }),
});
