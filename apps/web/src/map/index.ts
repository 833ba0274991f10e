export { BaseMap } from './base-map';
export { MapMarker } from './map-marker';
export { MapPortal, MapPortalProvider } from './map-portal';
export { MARKER_SIZE_PIXELS } from './marker-collision';
export { MarkerCollisionLayer } from './marker-collision-layer';
export { MovablePin } from './movable-pin';
export { SettlementSearch } from './settlement-search';
export { fitPositions, STREET_ZOOM, useMap, useViewport } from './viewport';
