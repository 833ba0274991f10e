import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useContext, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type {
  MapCamera,
  MapComponentProps,
  MapHandle,
  MapRegion,
} from '../../platform/map/map-component';
import { isSameCamera } from '../../platform/map/map-geometry';
import { useIsMotionReduced } from '../feedback/feedback-provider';
import { Icon } from '../icon';
import { Text } from '../text';
import { createThemedStyles, SPACING, useTheme } from '../theme';
import { MapErrorBoundary } from './map-error-boundary';
import { MapContext } from './map-provider';

interface MapViewProps extends Omit<
  MapComponentProps,
  'initialCamera' | 'colorScheme' | 'isInteractive' | 'isMotionReduced'
> {
  /** The map starts at this camera and moves to it whenever one of its values changes. */
  camera: MapCamera;
  isInteractive?: boolean;
  /** Sets the size. Without it the map fills a flex parent. */
  style?: StyleProp<ViewStyle>;
}

/** The entry point's map in the current theme, with the attribution of the data drawn on it. */
export function MapView({
  ref,
  camera,
  onRegionChange,
  style,
  isInteractive = true,
  ...mapProps
}: MapViewProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const { PlatformMap, disableMap } = useContext(MapContext);
  const mapRef = useRef<MapHandle>(null);
  const currentCameraRef = useRef(camera);

  function moveCamera(nextCamera: MapCamera): void {
    currentCameraRef.current = nextCamera;
    mapRef.current?.moveCamera(nextCamera);
  }

  function handleRegionChange(region: MapRegion): void {
    currentCameraRef.current = {
      ...currentCameraRef.current,
      center: region.center,
      zoom: region.zoom,
    };
    onRegionChange?.(region);
  }

  // A parent that passes the reported region back as `camera` must not interrupt the next gesture.
  const applyCamera = useEffectEvent(() => {
    if (!isSameCamera(camera, currentCameraRef.current)) moveCamera(camera);
  });
  useEffect(
    () => applyCamera(),
    [camera.center.lat, camera.center.lon, camera.zoom, camera.headingDegrees],
  );
  useImperativeHandle(ref, () => ({ moveCamera }));

  if (!PlatformMap) {
    return (
      <View style={[styles.frame, styles.unavailable, style ?? styles.fill]}>
        <Icon icon={MapPinOff} color="textMuted" />
        <Text variant="caption" color="textMuted" align="center">
          {t('map.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style ?? styles.fill]}>
      <MapErrorBoundary onError={disableMap}>
        <PlatformMap
          {...mapProps}
          isInteractive={isInteractive}
          isMotionReduced={isMotionReduced}
          ref={mapRef}
          initialCamera={camera}
          colorScheme={colorScheme}
          onRegionChange={handleRegionChange}
        />
      </MapErrorBoundary>
      <Text
        color="textMuted"
        maxFontSizeMultiplier={1.2}
        style={[styles.attribution, { bottom: mapProps.bottomInsetDp ?? 0 }]}
      >
        {t('map.attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flex: 1 },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    margin: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: 4,
    backgroundColor: colors.background,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));
