import { RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapRegion } from './map-component';
import {
  getCameraDistanceDp,
  getLonDegreesPerDp,
  getMetersPerDp,
  getVisibleRegion,
  type ViewSize,
} from './map-geometry';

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

/** Google Maps reads `zoom`, for a world of 256 dp. Apple Maps reads `altitude`, above the ground. */
export function toNativeCamera(camera: MapCamera, size: ViewSize, pitchDegrees: number): Camera {
  const distanceMeters = getCameraDistanceDp(size.height) * getMetersPerDp(camera);
  return {
    center: toLatLng(camera.center),
    heading: camera.headingDegrees ?? 0,
    pitch: pitchDegrees,
    zoom: camera.zoom + 1,
    altitude: distanceMeters * Math.cos(pitchDegrees * RADIANS_PER_DEGREE),
  };
}
