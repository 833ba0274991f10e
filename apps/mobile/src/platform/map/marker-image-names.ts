import type { MapMarker, MapUserPosition } from './map-component';
import { roundClusterCount } from './marker-appearance';

// The names of the files in assets/markers, which `npm run generate:markers` writes.

export const SELECTION_IMAGE_NAME = 'selection';

export function getMarkerImageName({
  kind,
  appearance,
}: Pick<MapMarker, 'kind' | 'appearance'>): string {
  const name = kind.replace(':', '-').replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return appearance === 'stale' && kind.startsWith('event:') ? `${name}-stale` : name;
}

export function getClusterImageName(count: number): string {
  return `cluster-${roundClusterCount(count)}`;
}

/** Apple Maps cannot rotate a marker, so the arrow appears only when the heading points up. */
export function getUserPositionImageName(
  { headingDegrees }: MapUserPosition,
  isFollowing = false,
): 'arrow' | 'dot' {
  return isFollowing && typeof headingDegrees === 'number' ? 'arrow' : 'dot';
}
