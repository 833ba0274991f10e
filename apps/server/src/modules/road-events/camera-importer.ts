import type { SourceSpeedCamera } from '@guide/core/dataset';
import { getSpeedCameraKey } from '@guide/dataset';
import { eq, sql } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { roadEventFeed } from './road-event-feed';
import { roadEvents } from './tables';

export const speedCameraImporter = createImporter<SourceSpeedCamera, typeof roadEvents>({
  table: roadEvents,
  feed: roadEventFeed,
  isLive: eq(roadEvents.status, 'active'),
  getKey: getSpeedCameraKey,
  getContentColumns: (camera) => ({
    type: camera.type,
    subtype: camera.subtype,
    lat: camera.lat,
    lon: camera.lon,
    street: camera.street,
    settlement: camera.settlement,
    heading: camera.heading,
    speedLimit: camera.speedLimit,
  }),
  getInitialColumns: (timestamp) => ({
    isFixed: true,
    isReviewed: true,
    status: 'active',
    createdAt: timestamp,
    validFrom: timestamp,
    validTo: null,
  }),
  getRetiredColumns: (timestamp) => ({
    status: 'expired',
    validTo: sql`greatest(${roadEvents.validFrom}, ${timestamp})`,
  }),
});
