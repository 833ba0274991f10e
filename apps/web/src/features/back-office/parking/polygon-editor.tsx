import type { Coordinates, MultiPolygon } from '@guide/core/geo';
import { useForceUpdate } from '@mantine/hooks';
import { LngLatBounds } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { MapMarker, useMap } from '../../../map';
import classes from '../back-office.module.css';
import { roundDegrees } from '../form';

export type Polygons = MultiPolygon['coordinates'];
type Position = [lon: number, lat: number];

/** With more vertices in view, the handles appear after zooming in. */
const MAX_HANDLE_COUNT = 150;

const convertToPosition = ({ lat, lon }: Coordinates): Position => [
  roundDegrees(lon),
  roundDegrees(lat),
];

/** Lists the positions without the repeated last one of each ring. */
export function listVertices(polygons: Polygons): Position[] {
  return polygons.flat().flatMap((ring) => ring.slice(0, -1));
}

export function createPolygons(vertices: Position[]): Polygons {
  return vertices[0] ? [[[...vertices, vertices[0]]]] : [];
}

/** Compares by value, so that both ends of a closed ring move together. */
function moveVertex(polygons: Polygons, vertex: Position, target: Position): Polygons {
  const movePosition = (position: Position) =>
    String(position) === String(vertex) ? target : position;
  return polygons.map((rings) => rings.map((ring) => ring.map(movePosition)));
}

interface PolygonEditorProps {
  polygons: Polygons;
  /** A click on the map appends a vertex. */
  isDrawing: boolean;
  onChange: (polygons: Polygons) => void;
}

/** Draws `polygons` over the surrounding map, with a draggable handle on each vertex. */
export function PolygonEditor({ polygons, isDrawing, onChange }: PolygonEditorProps) {
  const map = useMap();
  const forceUpdate = useForceUpdate();
  const vertices = listVertices(polygons);

  const appendVertex = useEffectEvent((coordinates: Coordinates) => {
    if (isDrawing) onChange(createPolygons([...vertices, convertToPosition(coordinates)]));
  });
  const fitView = useEffectEvent(() => {
    const bounds = vertices.reduce((box, vertex) => box.extend(vertex), new LngLatBounds());
    if (!bounds.isEmpty()) map?.fitBounds(bounds, { padding: 48, animate: false });
  });
  useEffect(() => {
    const subscriptions = [
      map?.on('move', forceUpdate),
      map?.on('click', ({ lngLat }) => appendVertex({ lat: lngLat.lat, lon: lngLat.lng })),
    ];
    fitView();
    return () => subscriptions.forEach((subscription) => subscription?.unsubscribe());
  }, [map, forceUpdate]);

  if (!map) return null;
  const formatRing = (ring: Position[]) =>
    `M${ring
      .map((position) => map.project(position))
      .map(({ x, y }) => `${x} ${y}`)
      .join(' ')}z`;
  const viewBounds = map.getBounds();
  const visibleVertices = vertices.filter((vertex) => viewBounds.contains(vertex));
  return (
    <>
      <svg className={classes.polygon} aria-hidden>
        <path d={polygons.flat().map(formatRing).join('')} />
      </svg>
      {visibleVertices.length <= MAX_HANDLE_COUNT &&
        visibleVertices.map(([lon, lat], index) => (
          <MapMarker
            key={index}
            position={{ lat, lon }}
            isRaised
            onDragEnd={(target) =>
              onChange(moveVertex(polygons, [lon, lat], convertToPosition(target)))
            }
          >
            <span className={classes.vertex} />
          </MapMarker>
        ))}
    </>
  );
}
