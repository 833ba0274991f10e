import type { Coordinates } from '@guide/core/geo';
import type { LegendKind } from '@guide/design/map-style';
import type { LngLat } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { CategoryIcon } from '../ui';
import { MapMarker } from './map-marker';
import { useMap } from './viewport';

interface MovablePinProps {
  kind: LegendKind;
  value: Coordinates | undefined;
  onChange: (position: Coordinates) => void;
}

const convertToCoordinates = ({ lat, lng }: LngLat): Coordinates => ({ lat, lon: lng });

/** A position input: a click on the map sets `value`, and so does a drag of the marker. */
export function MovablePin({ kind, value, onChange }: MovablePinProps) {
  const map = useMap();
  // `Marker` is controlled, so a render during a drag would move it back to `value`.
  const [dragPosition, setDragPosition] = useState<Coordinates>();

  useEffect(() => {
    const subscription = map?.on('click', ({ lngLat }) => onChange(convertToCoordinates(lngLat)));
    return () => subscription?.unsubscribe();
  }, [map, onChange]);

  if (!value) return null;
  return (
    <MapMarker
      position={dragPosition ?? value}
      isRaised
      draggable
      onDrag={({ lngLat }) => setDragPosition(convertToCoordinates(lngLat))}
      onDragEnd={({ lngLat }) => {
        setDragPosition(undefined);
        onChange(convertToCoordinates(lngLat));
      }}
    >
      <CategoryIcon kind={kind} size={48} />
    </MapMarker>
  );
}
