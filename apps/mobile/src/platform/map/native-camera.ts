import { RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapRegion } from './map-component';
import {
  getLonDegreesPerDp,
  getMetersPerDp,
  getVisibleRegion,
  type ViewSize,
} from './map-geometry';

const APPLE_MAPS_FIELD_OF_VIEW_DEGREES = 30;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(camera: MapCamera, size: ViewSize): Region {
  const { minLat, minLon, maxLat, maxLon } = getVisibleRegion(camera, size).bounds;
  return {
    ...toLatLng(camera.center),
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLon - minLon,
  };
}

export function fromNativeRegion(region: Region, size: ViewSize): MapRegion {
  // Android reports a negative span when the view includes the antimeridian.
  const lonSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2((getLonDegreesPerDp(0) * size.width) / lonSpan);
  return getVisibleRegion({ center: fromLatLng(region), zoom: Math.max(0, zoom) }, size);
}

/** Google Maps reads `zoom`, for a world of 256 dp. Apple Maps reads `altitude`. */
export function toNativeCamera(camera: MapCamera, size: ViewSize): Camera {
  const halfAngleRadians = (APPLE_MAPS_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE;
  return {
    center: toLatLng(camera.center),
    heading: camera.headingDegrees ?? 0,
    pitch: 0,
    zoom: camera.zoom + 1,
    altitude: (size.height * getMetersPerDp(camera)) / 2 / Math.tan(halfAngleRadians),
  };
}
