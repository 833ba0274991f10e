import { RADIANS_PER_DEGREE, type Coordinates } from '@guide/core/geo';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapRegion } from './map-component';
import { getLonDegreesPerDp, getMetersPerDp } from './map-geometry';

const APPLE_MAPS_FIELD_OF_VIEW_DEGREES = 30;

export interface ViewSize {
  width: number;
  height: number;
}

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion({ center, zoom }: MapCamera, size: ViewSize): Region {
  const lonDegreesPerDp = getLonDegreesPerDp(zoom);
  return {
    ...toLatLng(center),
    latitudeDelta: size.height * lonDegreesPerDp * Math.cos(center.lat * RADIANS_PER_DEGREE),
    longitudeDelta: size.width * lonDegreesPerDp,
  };
}

export function fromNativeRegion(region: Region, size: ViewSize): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    center: fromLatLng(region),
    zoom: Math.log2((getLonDegreesPerDp(0) * size.width) / longitudeDelta),
    bounds: {
      minLat: latitude - latitudeDelta / 2,
      minLon: longitude - longitudeDelta / 2,
      maxLat: latitude + latitudeDelta / 2,
      maxLon: longitude + longitudeDelta / 2,
    },
  };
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
