import type { Coordinates } from '@guide/core/geo';
import { Marker, type MarkerProps } from '@vis.gl/react-maplibre';
import classes from './map.module.css';

interface MapMarkerProps extends Omit<MarkerProps, 'latitude' | 'longitude'> {
  position: Coordinates;
  /** Draws the marker above the others. */
  isRaised?: boolean;
}

export function MapMarker({ position: { lat, lon }, isRaised, ...props }: MapMarkerProps) {
  const className = isRaised ? `${classes.marker} ${classes.raisedMarker}` : classes.marker;
  return <Marker latitude={lat} longitude={lon} className={className} {...props} />;
}
