import type { Coordinates } from '@guide/core/geo';
import { MAP_COLORS } from '@guide/design/map-style';
import { Fragment } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { MapCluster, MapComponentProps, MapPolygon } from './map-component';
import {
  getMarkerLayout,
  getPolygonAppearance,
  PENDING_MARKER_OPACITY,
  UNDERLAY_SIZE_DP,
  USER_POSITION_Z_INDEXES,
  WATCHED_ROAD_LINES,
} from './marker-appearance';
import {
  getClusterImageName,
  getMarkerImageName,
  getUserPositionImageName,
  SELECTION_IMAGE_NAME,
} from './marker-image-names';
import { toLatLng } from './native-camera';
import { CaptionMarker, ImageMarker, LabelMarker } from './native-markers';

function addOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** The icon and the count are separate markers, so that no image is needed per combination. */
function ClusterMarker({ cluster, onPress }: { cluster: MapCluster; onPress: () => void }) {
  const { zIndex } = getMarkerLayout(cluster);
  return (
    <>
      <ImageMarker
        position={cluster}
        imageName={getClusterImageName(cluster.count)}
        sizeDp={UNDERLAY_SIZE_DP}
        anchor={{ x: 0, y: 0.5 }}
        zIndex={zIndex - 1}
        onPress={onPress}
      />
      <ImageMarker
        position={cluster}
        imageName={getMarkerImageName(cluster)}
        zIndex={zIndex}
        accessibilityLabel={cluster.label}
        onPress={onPress}
      />
    </>
  );
}

function MultiPolygon({ polygon, color }: { polygon: MapPolygon; color: string }) {
  const { fillOpacity, lineOpacity, lineWidth } = getPolygonAppearance(polygon);
  return polygon.geometry.coordinates.map((rings, index) => {
    const [outline = [], ...holes] = rings.map((ring) =>
      ring.map(([lon, lat]) => toLatLng({ lat, lon })),
    );
    return (
      <Polygon
        key={index}
        coordinates={outline}
        holes={holes}
        fillColor={addOpacity(color, fillOpacity)}
        strokeColor={addOpacity(color, lineOpacity)}
        strokeWidth={lineWidth}
      />
    );
  });
}

function WatchedRoad({ path, color }: { path: readonly Coordinates[]; color: string }) {
  const coordinates = path.map(toLatLng);
  return WATCHED_ROAD_LINES.map(({ width, opacity }) => (
    <Polyline
      key={width}
      coordinates={coordinates}
      strokeColor={addOpacity(color, opacity)}
      strokeWidth={width}
    />
  ));
}

export function NativeOverlays({
  colorScheme,
  isFollowing,
  markers,
  clusters,
  polygons,
  textLabels,
  selectedPosition,
  watchedRoad = [],
  userPosition,
  onMarkerPress,
  onClusterPress,
}: MapComponentProps) {
  const colors = MAP_COLORS[colorScheme];
  return (
    <>
      {polygons?.map((polygon) => (
        <MultiPolygon key={polygon.id} polygon={polygon} color={colors.zone} />
      ))}
      {watchedRoad.length > 1 && <WatchedRoad path={watchedRoad} color={colors.watchedRoad} />}
      {selectedPosition && (
        <ImageMarker
          position={selectedPosition}
          imageName={SELECTION_IMAGE_NAME}
          sizeDp={UNDERLAY_SIZE_DP}
        />
      )}
      {textLabels?.map((label) => (
        <LabelMarker
          key={`${label.id}/${label.text}/${colorScheme}`}
          position={label}
          text={label.text}
          colors={colors}
        />
      ))}
      {clusters?.map((cluster) => (
        <ClusterMarker
          key={cluster.id}
          cluster={cluster}
          onPress={() => onClusterPress?.(cluster)}
        />
      ))}
      {markers?.map((marker) => (
        <Fragment key={marker.id}>
          {marker.caption !== undefined && (
            <CaptionMarker
              key={`${marker.caption}/${colorScheme}`}
              position={marker}
              text={marker.caption}
              colors={colors}
              onPress={() => onMarkerPress?.(marker)}
            />
          )}
          <ImageMarker
            position={marker}
            imageName={getMarkerImageName(marker)}
            opacity={marker.appearance === 'pending' ? PENDING_MARKER_OPACITY : 1}
            zIndex={getMarkerLayout(marker).zIndex}
            accessibilityLabel={marker.label}
            onPress={() => onMarkerPress?.(marker)}
          />
        </Fragment>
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
