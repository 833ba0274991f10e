import type { SymbolLayerSpecification } from 'maplibre-gl';

/** The diameter of a pin or a cluster. */
export const MARKER_SIZE_PIXELS = 32;
/** MapLibre's default `text-padding`, which every name has. */
const LABEL_PADDING_PIXELS = 2;

/** An invisible symbol that consists of its padding, so that its size depends on no font. */
export const MARKER_COLLISION_LAYER = {
  type: 'symbol',
  layout: {
    'text-field': '0',
    'text-font': ['Fira Sans'],
    'text-size': 1,
    'text-padding': MARKER_SIZE_PIXELS / 2 - LABEL_PADDING_PIXELS,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
} satisfies Omit<SymbolLayerSpecification, 'id' | 'source'>;
