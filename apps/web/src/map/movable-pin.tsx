import type { Coordinates } from '@guide/core/geo';
import type { LegendKind } from '@guide/design/map-style';
import { useEffect, useEffectEvent } from 'react';
import { CategoryIcon } from '../ui';
import { useMap } from './map-context';
import { MapMarker } from './map-marker';

interface MovablePinProps {
  kind: LegendKind;
  value: Coordinates | undefined;
  onChange: (position: Coordinates) => void;
}

/** A position input: a click on the map places the pin, and dragging moves it. */
export function MovablePin({ kind, value, onChange }: MovablePinProps) {
  const map = useMap();
  const reportPosition = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = map?.on('click', ({ lngLat }) =>
      reportPosition({ lat: lngLat.lat, lon: lngLat.lng }),
    );
    return () => subscription?.unsubscribe();
  }, [map]);

  return (
    value && (
      <MapMarker position={value} isRaised onDragEnd={onChange}>
        <CategoryIcon kind={kind} size={48} />
      </MapMarker>
    )
  );
}
