import type { Coordinates } from '@guide/core/geo';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import { findOwnHeading } from './road-side';

/** Returns `findOwnHeading` for `position`, or `travelHeading` until the street file is open. */
export function useOwnHeading(position: Coordinates | null, travelHeading: number | undefined) {
  const { loadStreetNetwork, platform } = useRuntime();
  const [heading, setHeading] = useState<number>();

  useEffect(() => {
    if (!position) return;
    loadStreetNetwork()
      .then((network) => setHeading(findOwnHeading(network, position, travelHeading)))
      .catch(platform.reportError);
  }, [position, travelHeading, loadStreetNetwork, platform]);

  return heading ?? travelHeading;
}
