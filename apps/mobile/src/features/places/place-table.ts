import type { Place } from '@guide/core/places';
import { defineJsonFeedTable } from '../../sync/json-feed-table';

export const placeTable = defineJsonFeedTable<Place>('places');
