export { BaseMap } from './base-map';
export { fitPositions, MapContext, STREET_ZOOM, useMap, useViewport } from './map-context';
export { MapMarker } from './map-marker';
export { MovablePin } from './movable-pin';
export { SettlementSearch } from './settlement-search';
