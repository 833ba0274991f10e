import { getDistanceMeters, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@guide/core/geo';
import type { MapCamera, MapComponentProps, MapRegion } from './map-component';

export const MIN_MAP_ZOOM = 4;
export const MAX_MAP_ZOOM = 19;

export const MOVE_DURATION_MS = 400;
export const FOLLOW_DURATION_MS = 1000;
/** Leaves 70% of the view for the road ahead. */
export const FOLLOW_TOP_PADDING_RATIO = 0.4;
export const FOLLOW_PITCH_DEGREES = 50;
/** The vertical angle of Apple Maps' camera. MapLibre's is wider. */
const FIELD_OF_VIEW_DEGREES = 30;

const WORLD_WIDTH_AT_ZOOM_0_DP = 512;

export interface ViewSize {
  width: number;
  height: number;
}

export function getLonDegreesPerDp(zoom: number): number {
  return 360 / (WORLD_WIDTH_AT_ZOOM_0_DP * 2 ** zoom);
}

export function getMetersPerDp({ center, zoom }: MapCamera): number {
  return getLonDegreesPerDp(zoom) * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
}

/** Returns the distance from the camera to the centre of a view, at the scale of that centre. */
export function getCameraDistanceDp(heightDp: number): number {
  return heightDp / 2 / Math.tan((FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE);
}

/** `heightDp` excludes `bottomInsetDp`. */
export function getMapPadding(
  { isFollowing, bottomInsetDp = 0 }: Pick<MapComponentProps, 'isFollowing' | 'bottomInsetDp'>,
  heightDp: number,
) {
  const top = isFollowing ? heightDp * FOLLOW_TOP_PADDING_RATIO : 0;
  return { top, right: 0, bottom: bottomInsetDp, left: 0 };
}

/** Returns what a north-up view shows, using the scale at its centre. */
export function getVisibleRegion({ center, zoom }: MapCamera, size: ViewSize): MapRegion {
  const lonDelta = (size.width / 2) * getLonDegreesPerDp(zoom);
  const latDelta = ((size.height / 2) * getMetersPerDp({ center, zoom })) / METERS_PER_DEGREE;
  const { lat, lon } = center;
  return {
    center,
    zoom,
    bounds: {
      minLat: lat - latDelta,
      minLon: lon - lonDelta,
      maxLat: lat + latDelta,
      maxLon: lon + lonDelta,
    },
  };
}

/** Allows for a map's rounding to whole pixels. */
export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  return (
    getDistanceMeters(first.center, second.center) < getMetersPerDp(first) &&
    Math.abs(first.zoom - second.zoom) < 0.01 &&
    first.headingDegrees === second.headingDegrees
  );
}
