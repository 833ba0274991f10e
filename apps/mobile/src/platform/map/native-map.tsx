import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { createCameraAnimator } from './camera-animator';
import { GOOGLE_MAP_STYLES } from './google-map-style';
import type { MapComponent, MapComponentProps } from './map-component';
import {
  FOLLOW_DURATION_MS,
  FOLLOW_PITCH_DEGREES,
  getMapPadding,
  getVisibleRegion,
  MOVE_DURATION_MS,
  type ViewSize,
} from './map-geometry';
import { fromLatLng, fromNativeRegion, toNativeCamera, toNativeRegion } from './native-camera';
import { NativeOverlays } from './native-overlays';

/** Returns the platform's default map. Google Maps crashes on mount in a build without a key. */
export function getNativeMap(): MapComponent | null {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? null : NativeMap;
}

export function NativeMap({ ref, ...props }: MapComponentProps) {
  const { label, initialCamera, colorScheme, isFollowing, isInteractive, onPress, onRegionChange } =
    props;
  const mapRef = useRef<MapView>(null);
  const requestedCameraRef = useRef(initialCamera);
  const [size, setSize] = useState<ViewSize | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [animator] = useState(createCameraAnimator);
  useEffect(() => animator.stopAnimation, [animator]);

  function reportRequestedRegion(viewSize: ViewSize): void {
    onRegionChange?.(getVisibleRegion(requestedCameraRef.current, viewSize));
  }

  function showRequestedCamera(viewSize: ViewSize, isAnimated: boolean): void {
    const camera = requestedCameraRef.current;
    const pitchDegrees = isFollowing ? FOLLOW_PITCH_DEGREES : 0;
    if (Platform.OS === 'ios' && isFollowing) {
      // iOS keeps delivering frames in the background, where drive mode runs for hours.
      const durationMs =
        isAnimated && AppState.currentState !== 'background' ? FOLLOW_DURATION_MS : 0;
      animator.animateCamera(camera, durationMs, (frameCamera) =>
        mapRef.current?.setCamera(toNativeCamera(frameCamera, viewSize, pitchDegrees)),
      );
    } else if (Platform.OS === 'android' || camera.headingDegrees !== undefined) {
      const nativeCamera = toNativeCamera(camera, viewSize, pitchDegrees);
      const duration = isFollowing ? FOLLOW_DURATION_MS : MOVE_DURATION_MS;
      // `animateCamera` replaces a duration of 0 with 500.
      if (isAnimated) mapRef.current?.animateCamera(nativeCamera, { duration });
      else mapRef.current?.setCamera(nativeCamera);
    } else {
      // Apple Maps has no zoom. A region gives it the exact scale, but has no heading.
      mapRef.current?.animateToRegion(
        toNativeRegion(camera, viewSize),
        isAnimated ? MOVE_DURATION_MS : 0,
      );
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      requestedCameraRef.current = camera;
      if (!size) return;
      if (isReady) showRequestedCamera(size, isFollowing || !props.isMotionReduced);
      else reportRequestedRegion(size);
    },
  }));

  function handleRegionChange(nativeRegion: Region, viewSize: ViewSize): void {
    // A map that is not ready is at its provider's default, or at an outdated `initialCamera`.
    if (!isReady) return;
    const region = fromNativeRegion(nativeRegion, viewSize);
    // Android reports readiness again on each return to the screen, which must not undo a pan.
    if (!isFollowing) requestedCameraRef.current = region;
    onRegionChange?.(region);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const viewSize = { width: layout.width, height: layout.height - (props.bottomInsetDp ?? 0) };
    if (viewSize.width <= 0 || viewSize.height <= 0) return;
    setSize(viewSize);
    if (isReady && isFollowing) showRequestedCamera(viewSize, false);
    // A map reports no region before it is ready, nor for a resize that leaves its camera in place.
    else reportRequestedRegion(viewSize);
  }

  return (
    <View style={[styles.fill, !isInteractive && styles.inert]} onLayout={handleLayout}>
      {size && (
        <MapView
          ref={mapRef}
          style={styles.fill}
          accessibilityLabel={label}
          initialRegion={toNativeRegion(initialCamera, size)}
          // Android applies padding only to a map that is ready.
          mapPadding={isReady ? getMapPadding(props, size.height) : undefined}
          // Apple Maps takes no custom style.
          mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
          userInterfaceStyle={colorScheme}
          customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
          // Apple Maps ignores the camera's heading and pitch without these. An inert map gets no gesture.
          rotateEnabled={!isInteractive}
          pitchEnabled={!isInteractive}
          // In a tilted view they would hide the road.
          showsBuildings={!isFollowing}
          showsCompass={false}
          showsIndoors={false}
          showsPointsOfInterests={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => {
            setIsReady(true);
            // On Android, the padding that follows would cancel an animation.
            showRequestedCamera(size, false);
          }}
          onRegionChangeComplete={(region) => handleRegionChange(region, size)}
          onPress={({ nativeEvent }) => {
            if (nativeEvent.action !== 'marker-press')
              onPress?.(fromLatLng(nativeEvent.coordinate));
          }}
        >
          <NativeOverlays {...props} />
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: 'none' } });
