import type { BoundingBox, Coordinates, MultiPolygon } from '@guide/core/geo';
import type { LegendKind } from '@guide/design/map-style';
import type { ComponentType, Ref } from 'react';

export interface MapCamera {
  center: Coordinates;
  /** The world is `512 * 2 ** zoom` dp wide: 6 shows Hungary, 11 a city and 16 a few blocks. */
  zoom: number;
  /** The compass direction that points up. North by default. */
  headingDegrees?: number;
}

export interface MapRegion {
  center: Coordinates;
  zoom: number;
  bounds: BoundingBox;
}

export interface MapMarker extends Coordinates {
  id: string;
  kind: LegendKind;
  /** The accessible name. */
  label: string;
  /** A name that is drawn below the pin. Each is a native view, like a `MapTextLabel`. */
  caption?: string;
  /** `stale` is grey. `pending` is translucent. */
  appearance?: 'stale' | 'pending';
}

export interface MapCluster extends Coordinates {
  id: string;
  count: number;
  /** The icon beside the count. */
  kind: LegendKind;
  /** The accessible name. */
  label: string;
}

export interface MapPolygon {
  id: string;
  geometry: MultiPolygon;
  isSelected?: boolean;
}

/** A short text, such as a price. Each is a native view, so a map has at most a few dozen. */
interface MapTextLabel extends Coordinates {
  id: string;
  text: string;
}

export interface MapUserPosition extends Coordinates {
  /** While the map follows the user, a heading draws an upward arrow instead of a dot. */
  headingDegrees?: number | null;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapComponentProps {
  ref?: Ref<MapHandle>;
  /** The accessible name. */
  label: string;
  initialCamera: MapCamera;
  /** Tilts the view, puts its centre in the lower part, and moves linearly between cameras a second apart. */
  isFollowing?: boolean;
  /** Whether the user can pan and zoom. */
  isInteractive: boolean;
  /** Makes the camera jump, unless `isFollowing`. */
  isMotionReduced?: boolean;
  /** The height that a panel covers. The region, the centre and the provider's logo lie above it. */
  bottomInsetDp?: number;
  colorScheme: 'light' | 'dark';
  markers?: readonly MapMarker[];
  clusters?: readonly MapCluster[];
  polygons?: readonly MapPolygon[];
  textLabels?: readonly MapTextLabel[];
  /** Highlights the pin at this position. */
  selectedPosition?: Coordinates;
  /** The road on which drive mode looks for events. */
  watchedRoad?: readonly Coordinates[];
  userPosition?: MapUserPosition | null;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onClusterPress?: (cluster: MapCluster) => void;
  /** Called after the first layout and whenever a movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}

/** A map that fills its parent. Each entry point passes its own. */
export type MapComponent = ComponentType<MapComponentProps>;
