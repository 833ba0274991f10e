import type { Coordinates } from '@guide/core/geo';
import { Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from './map-context';
import classes from './map.module.css';

interface MapMarkerProps {
  position: Coordinates;
  /** Draws the marker above the others. Read once. */
  isRaised?: boolean;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
  children: ReactNode;
}

/** Centres `children` on a position of the map in `MapContext`. */
export function MapMarker({
  position: { lat, lon },
  isRaised,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const map = useMap();
  const [marker] = useState(
    () =>
      new Marker({
        element: document.createElement('div'),
        className: isRaised ? `${classes.marker} ${classes.raisedMarker}` : classes.marker,
        draggable: onDragEnd !== undefined,
      }),
  );
  const reportDragEnd = useEffectEvent(() => {
    const position = marker.getLngLat();
    onDragEnd?.({ lat: position.lat, lon: position.lng });
  });

  useEffect(() => {
    marker.setLngLat({ lat, lon });
  }, [marker, lat, lon]);

  useEffect(() => {
    if (!map) return;
    const subscription = marker.addTo(map).on('dragend', () => reportDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);

  return createPortal(children, marker.getElement());
}
