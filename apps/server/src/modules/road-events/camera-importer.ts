import type { SourceSpeedCamera } from '@guide/core/dataset';
import { combineCameraSubtypes } from '@guide/core/road-events';
import { getSpeedCameraKey } from '@guide/dataset';
import { eq, sql } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { cameraMatcher } from './camera-matcher';
import { formatEventTitle } from './event-rows';
import { roadEventFeed } from './road-event-feed';
import { roadEvents } from './tables';

export const speedCameraImporter = createImporter<SourceSpeedCamera, typeof roadEvents>({
  table: roadEvents,
  feed: roadEventFeed,
  isLive: eq(roadEvents.status, 'active'),
  getKey: getSpeedCameraKey,
  matcher: cameraMatcher,
  getLabel: formatEventTitle,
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
  columnGroups: [['lat', 'lon', 'heading']],
  combineSources(sources, merged) {
    const contents = sources.map(({ content }) => content);
    const datasetCamera = sources.find(({ isDataset }) => isDataset)?.content;
    const isTwoWay = sources.some(
      ({ content, isDataset }) => !isDataset && content.heading === null,
    );
    return {
      // A source that does not tell the types apart says `speedcam`.
      type: contents.some(({ type }) => type === 'superSpeedcam') ? 'superSpeedcam' : 'speedcam',
      subtype: combineCameraSubtypes(contents.map(({ subtype }) => subtype ?? undefined)) ?? null,
      // The dataset's camera is on its road, whereas a list's position can be nearer to another.
      lat: datasetCamera?.lat ?? merged.lat,
      lon: datasetCamera?.lon ?? merged.lon,
      street: datasetCamera?.street || merged.street,
      heading: isTwoWay ? null : merged.heading,
    };
  },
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
