import { BUDAPEST_CENTER, getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCamera, MapHandle, MapRegion } from '../../platform/map/map-component';
import { getMetersPerDp } from '../../platform/map/map-geometry';
import { STREET_ZOOM } from './clustering/map-pins';

// Clusters change at integer zoom levels. The offset of 0.1 absorbs the map's rounding error.
const CAPITAL_CAMERA: MapCamera = { center: BUDAPEST_CENTER, zoom: 12.1 };
const POSITION_ZOOM = STREET_ZOOM + 0.1;
/** A smaller displacement does not move the camera, so that pins can be tapped. */
const FOLLOW_TOLERANCE_DP = 60;

function createCamera({ lat, lon }: Coordinates, zoom = POSITION_ZOOM): MapCamera {
  return { center: { lat, lon }, zoom };
}

function isNearCenter(position: Coordinates, camera: MapCamera): boolean {
  return getDistanceMeters(position, camera.center) < FOLLOW_TOLERANCE_DP * getMetersPerDp(camera);
}

/** Starts at `BUDAPEST_CENTER` without a `fix`, and follows `fix` until the user pans the map. */
export function useMapCamera(fix: Coordinates | null) {
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => (fix ? createCamera(fix) : CAPITAL_CAMERA));
  const [region, setRegion] = useState<MapRegion | null>(null);
  /** `null` when not following. The map can still report `previousTarget` after the next request. */
  const followRef = useRef<{ target?: MapCamera; previousTarget?: MapCamera } | null>({
    target: fix ? initialCamera : undefined,
  });

  function followPosition(position: Coordinates, zoom?: number): void {
    const camera = createCamera(position, zoom);
    followRef.current = { target: camera, previousTarget: followRef.current?.target };
    mapRef.current?.moveCamera(camera);
  }

  function showPosition(position: Coordinates, zoom?: number): void {
    followRef.current = null;
    mapRef.current?.moveCamera(createCamera(position, zoom));
  }

  function handleRegionChange(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    const { target, previousTarget = initialCamera } = followRef.current ?? {};
    if (!target) return;
    if (isNearCenter(target.center, nextRegion)) {
      followRef.current = { target: { ...target, zoom: nextRegion.zoom }, previousTarget: target };
    } else if (!isNearCenter(previousTarget.center, nextRegion)) followRef.current = null;
  }

  const handleFix = useEffectEvent((position: Coordinates) => {
    if (!followRef.current) return;
    const { target } = followRef.current;
    if (!target || !isNearCenter(position, target)) followPosition(position, target?.zoom);
  });
  useEffect(() => {
    if (fix && isFocused) handleFix(fix);
  }, [fix, isFocused]);

  return { mapRef, initialCamera, region, handleRegionChange, followPosition, showPosition };
}
