import type { MultiPolygon } from '@guide/core/geo';
import type { MapColors } from '@guide/design/map-style';
import type { Map as MapLibre } from 'maplibre-gl';
import {
  TerraDraw,
  TerraDrawModeUndoRedo,
  TerraDrawPolygonMode,
  TerraDrawSessionUndoRedo,
  type GeoJSONStoreFeatures,
  type HexColor,
} from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';

export type Polygons = MultiPolygon['coordinates'];

/** Terra Draw rejects holes and more than nine decimal places, so each ring is a rounded feature. */
export function convertToFeatures(polygons: Polygons): GeoJSONStoreFeatures[] {
  const roundPosition = (position: number[]) => position.map((value) => Number(value.toFixed(9)));
  return polygons.flatMap((rings, polygonIndex) =>
    rings.map((ring, ringIndex) => ({
      type: 'Feature' as const,
      geometry: { type: 'Polygon' as const, coordinates: [ring.map(roundPosition)] },
      properties: { mode: 'polygon', polygonIndex, ringIndex },
    })),
  );
}

/** An unfinished ring is included once it has three vertices, without the one under the pointer. */
export function convertToPolygons(features: GeoJSONStoreFeatures[]): Polygons {
  const ringsByPolygon = new Map<unknown, number[][][]>();
  for (const { id, geometry, properties } of features) {
    if (geometry.type !== 'Polygon') continue;
    const { polygonIndex = id, ringIndex = 0, committedCoordinateCount = -1 } = properties;
    const vertices = geometry.coordinates.flat().slice(0, Number(committedCoordinateCount));
    if (vertices.length < 3) continue;
    const rings = ringsByPolygon.get(polygonIndex) ?? [];
    rings[Number(ringIndex)] = [...vertices, ...vertices.slice(0, 1)];
    ringsByPolygon.set(polygonIndex, rings);
  }
  return [...ringsByPolygon.values()] as Polygons;
}

/** The style of `map` must have loaded. */
export function startPolygonEditor(map: MapLibre, colors: MapColors): TerraDraw {
  const { zone, land } = colors as Record<keyof MapColors, HexColor>;
  const mode = new TerraDrawPolygonMode({
    editable: true,
    showCoordinatePoints: true,
    pointerDistance: 16,
    // Escape closes the dialog.
    keyEvents: { cancel: null },
    styles: {
      fillColor: ({ properties }) => (properties.ringIndex ? land : zone),
      fillOpacity: ({ properties }) => (properties.ringIndex ? 0.7 : 0.25),
      outlineColor: zone,
      outlineWidth: 2,
      coordinatePointColor: zone,
      closingPointColor: zone,
    },
  });
  const editor = new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({ map }),
    modes: [mode],
    undoRedo: {
      modeLevel: new TerraDrawModeUndoRedo(),
      sessionLevel: new TerraDrawSessionUndoRedo(),
    },
  });
  editor.start();
  editor.setMode(mode.mode);
  return editor;
}
