import type { Coordinates } from '@guide/core/geo';
import { MAP_COLORS } from '@guide/design/map-style';
import { Image, Platform, StyleSheet, Text, View } from 'react-native';
import { Marker, Polygon, type MapMarkerProps } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../assets/markers';
import type { MapCluster, MapComponentProps, MapPolygon, MapTextLabel } from './map-component';
import {
  getCountBadgeLayout,
  getMarkerLayout,
  getPolygonAppearance,
  MARKER_TOUCH_SIZE_DP,
  PENDING_MARKER_OPACITY,
  TEXT_LABEL_APPEARANCE,
  USER_POSITION_Z_INDEXES,
} from './marker-appearance';
import {
  getClusterImageName,
  getMarkerImageName,
  getUserPositionImageName,
} from './marker-image-names';
import { toLatLng } from './native-camera';

const IMAGE_SIZE = { width: MARKER_TOUCH_SIZE_DP, height: MARKER_TOUCH_SIZE_DP };

interface ImageMarkerProps extends Omit<MapMarkerProps, 'coordinate'> {
  position: Coordinates;
  imageName: string;
  /** Moves the image right and up from `position`, in dp. */
  offsetDp?: number;
}

/**
 * A marker with a React child is slow or cropped on Android. On iOS it needs one: the `image` prop
 * is loaded through the legacy bridge, which no longer exists.
 */
function ImageMarker({ position, imageName, offsetDp = 0, ...markerProps }: ImageMarkerProps) {
  const image = MARKER_IMAGES[imageName];
  const hasChildImage = Platform.OS === 'ios';
  return (
    <Marker
      coordinate={toLatLng(position)}
      image={hasChildImage ? undefined : image}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{
        x: 0.5 - offsetDp / MARKER_TOUCH_SIZE_DP,
        y: 0.5 + offsetDp / MARKER_TOUCH_SIZE_DP,
      }}
      centerOffset={{ x: offsetDp, y: -offsetDp }}
      tracksViewChanges={false}
      stopPropagation
      {...markerProps}
    >
      {hasChildImage && (
        <Image source={image} style={IMAGE_SIZE} alt={markerProps.accessibilityLabel} />
      )}
    </Marker>
  );
}

/** The icon and the count are separate markers, so that no image is needed per combination. */
function ClusterMarker({ cluster, onPress }: { cluster: MapCluster; onPress: () => void }) {
  const { kind, count, label } = cluster;
  return (
    <>
      {kind && (
        <ImageMarker
          position={cluster}
          imageName={getMarkerImageName({ kind })}
          zIndex={getMarkerLayout({ kind }).zIndex}
          onPress={onPress}
        />
      )}
      <ImageMarker
        {...getCountBadgeLayout(cluster)}
        position={cluster}
        imageName={getClusterImageName(count)}
        accessibilityLabel={label}
        onPress={onPress}
      />
    </>
  );
}

/** Prices have no bundled image. Android draws the child into a bitmap again after each layout. */
function TextMarker({ label }: { label: MapTextLabel }) {
  return (
    <Marker
      coordinate={toLatLng(label)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={TEXT_LABEL_APPEARANCE.zIndex}
      accessibilityLabel={label.text}
    >
      <View collapsable={false} style={styles.label}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.labelText}>
          {label.text}
        </Text>
      </View>
    </Marker>
  );
}

function MultiPolygon({ polygon, color }: { polygon: MapPolygon; color: string }) {
  const { fillOpacity, lineWidth } = getPolygonAppearance(polygon);
  const alphaHex = Math.round(fillOpacity * 255)
    .toString(16)
    .padStart(2, '0');
  return polygon.geometry.coordinates.map((rings, index) => {
    const [outline = [], ...holes] = rings.map((ring) =>
      ring.map(([lon, lat]) => toLatLng({ lat, lon })),
    );
    return (
      <Polygon
        key={index}
        coordinates={outline}
        holes={holes}
        fillColor={`${color}${alphaHex}`}
        strokeColor={color}
        strokeWidth={lineWidth}
      />
    );
  });
}

export function NativeOverlays({
  colorScheme,
  isFollowing,
  markers,
  clusters,
  polygons,
  textLabels,
  userPosition,
  onMarkerPress,
  onClusterPress,
}: MapComponentProps) {
  return (
    <>
      {polygons?.map((polygon) => (
        <MultiPolygon key={polygon.id} polygon={polygon} color={MAP_COLORS[colorScheme].zone} />
      ))}
      {textLabels?.map((label) => (
        <TextMarker key={`${label.id}/${label.text}`} label={label} />
      ))}
      {clusters?.map((cluster) => (
        <ClusterMarker
          key={cluster.id}
          cluster={cluster}
          onPress={() => onClusterPress?.(cluster)}
        />
      ))}
      {markers?.map((marker) => (
        <ImageMarker
          key={marker.id}
          position={marker}
          imageName={getMarkerImageName(marker)}
          opacity={marker.appearance === 'pending' ? PENDING_MARKER_OPACITY : 1}
          zIndex={getMarkerLayout(marker).zIndex}
          accessibilityLabel={marker.label}
          onPress={() => onMarkerPress?.(marker)}
        />
      ))}
      {userPosition && (
        <ImageMarker
          position={userPosition}
          imageName={getUserPositionImageName(userPosition, isFollowing)}
          zIndex={USER_POSITION_Z_INDEXES[getUserPositionImageName(userPosition, isFollowing)]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    justifyContent: 'center',
    height: TEXT_LABEL_APPEARANCE.height,
    paddingHorizontal: TEXT_LABEL_APPEARANCE.padding,
    borderRadius: TEXT_LABEL_APPEARANCE.cornerRadius,
    backgroundColor: TEXT_LABEL_APPEARANCE.fill,
  },
  labelText: {
    color: TEXT_LABEL_APPEARANCE.textColor,
    fontSize: TEXT_LABEL_APPEARANCE.fontSize,
    fontWeight: 'bold',
  },
});
