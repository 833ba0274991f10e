import { getTileUrlTemplate, MAX_TILE_ZOOM } from '@guide/core/contracts/dataset';
import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
  VariableAnchorOffsetCollectionSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_COLORS, type MapColors } from './map-colors';

const SOURCE_ID = 'base';
const ROAD_WIDTH_ZOOMS = [6, 11, 14, 18];

/** In drawing order. `widths` are pixels at each of `ROAD_WIDTH_ZOOMS`. */
const ROAD_CLASSES = [
  { kinds: ['service'], color: 'street', widths: [0, 0, 0.8, 7] },
  { kinds: ['minor'], color: 'street', widths: [0, 0.3, 2.4, 18] },
  { kinds: ['tertiary'], color: 'street', widths: [0, 1, 4, 22] },
  { kinds: ['secondary'], color: 'mainRoad', widths: [0.3, 1.3, 4.5, 24] },
  { kinds: ['primary', 'trunk'], color: 'mainRoad', widths: [0.8, 2.2, 6.5, 30] },
  { kinds: ['motorway'], color: 'motorway', widths: [1.4, 3.2, 7.5, 32] },
] as const;

/** In ascending label priority. */
const SETTLEMENT_CLASSES = [
  { kind: 'district', textSize: 12, maxZoom: 15 },
  { kind: 'village', textSize: 12, maxZoom: 15 },
  { kind: 'town', textSize: 13, maxZoom: 14 },
  { kind: 'city', textSize: 15, maxZoom: 12 },
] as const;

/** A name that collides with a marker or another name moves this far to a free side. */
const LABEL_OFFSET_PIXELS = 24;

/** Below zoom 6 that offset is over 20 km, so a crowd of names would stand on the wrong cities. */
const HAS_LABEL_AT_ZOOM: ExpressionSpecification = [
  'any',
  ['>=', ['zoom'], 6],
  ['>=', ['to-number', ['get', 'population']], 120_000],
];

interface MapStyleOptions {
  /** The origin that serves the vector tiles. */
  serverUrl: string;
  colorScheme: keyof typeof MAP_COLORS;
  /** A CSS font family of the page. The style has no `glyphs`, so MapLibre draws labels locally. */
  fontFamily: string;
}

function matchKinds(kinds: readonly string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', [...kinds]]];
}

function createAreaLayer(
  sourceLayer: string,
  color: string,
  kind?: string,
): FillLayerSpecification {
  return {
    id: kind ?? sourceLayer,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': sourceLayer,
    ...(kind && { filter: matchKinds([kind]) }),
    paint: { 'fill-color': color },
  };
}

function createRoadLayers(colors: MapColors, part: 'casing' | 'fill'): LineLayerSpecification[] {
  const isCasing = part === 'casing';
  return ROAD_CLASSES.map(({ kinds, color, widths }) => ({
    id: `road-${kinds[0]}-${part}`,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': 'roads',
    filter: matchKinds(kinds),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': isCasing ? colors[`${color}Casing`] : colors[color],
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        ...ROAD_WIDTH_ZOOMS.flatMap((zoom, index) => {
          const width = widths[index] ?? 0;
          return [zoom, isCasing ? width + Math.min(2, width * 0.6) : width];
        }),
      ],
    },
  }));
}

function createAnchorOffsets(textSize: number): VariableAnchorOffsetCollectionSpecification {
  const ems = LABEL_OFFSET_PIXELS / textSize;
  const diagonalEms = ems * Math.SQRT1_2;
  // prettier-ignore
  return [
    'center', [0, 0],
    'top', [0, ems], 'bottom', [0, -ems], 'left', [ems, 0], 'right', [-ems, 0],
    'top-left', [diagonalEms, diagonalEms], 'top-right', [-diagonalEms, diagonalEms],
    'bottom-left', [diagonalEms, -diagonalEms], 'bottom-right', [-diagonalEms, -diagonalEms],
  ];
}

function createLabelLayers(colors: MapColors, fontFamily: string): SymbolLayerSpecification[] {
  const halo = { 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.4 };
  const roadLabels: SymbolLayerSpecification = {
    id: 'road-label',
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'roads',
    minzoom: 12,
    layout: {
      'symbol-placement': 'line',
      'text-pitch-alignment': 'viewport',
      'text-field': ['coalesce', ['get', 'name'], ['get', 'ref'], ''],
      'text-font': [fontFamily],
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 18, 14],
    },
    paint: { 'text-color': colors.minorLabel, ...halo },
  };
  const settlementLabels = SETTLEMENT_CLASSES.map(
    ({ kind, textSize, maxZoom }): SymbolLayerSpecification => ({
      id: `${kind}-label`,
      type: 'symbol',
      source: SOURCE_ID,
      'source-layer': 'settlements',
      maxzoom: maxZoom,
      filter: ['all', matchKinds([kind]), HAS_LABEL_AT_ZOOM],
      layout: {
        'symbol-sort-key': ['-', ['get', 'population']],
        'text-field': ['get', 'name'],
        'text-font': [fontFamily],
        'text-size': textSize,
        'text-variable-anchor-offset': createAnchorOffsets(textSize),
        ...(kind === 'district' && { 'text-transform': 'uppercase', 'text-letter-spacing': 0.12 }),
      },
      paint: { 'text-color': kind === 'district' ? colors.minorLabel : colors.label, ...halo },
    }),
  );
  return [roadLabels, ...settlementLabels];
}

/** Returns the map style for the server's vector tiles. */
export function createMapStyle({
  serverUrl,
  colorScheme,
  fontFamily,
}: MapStyleOptions): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  return {
    version: 8,
    sources: {
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [getTileUrlTemplate(serverUrl)],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
      createAreaLayer('landuse', colors.builtUp, 'residential'),
      createAreaLayer('water', colors.water),
      createAreaLayer('landuse', colors.park, 'park'),
      {
        id: 'boundary',
        type: 'line',
        source: SOURCE_ID,
        'source-layer': 'boundaries',
        paint: { 'line-color': colors.boundary, 'line-width': 1.5, 'line-dasharray': [4, 2] },
      },
      ...createRoadLayers(colors, 'casing'),
      ...createRoadLayers(colors, 'fill'),
      ...createLabelLayers(colors, fontFamily),
    ],
  };
}
