import type { Coordinates } from '@guide/core/geo';
import type { Street, StreetLookup, StreetQuery } from '@guide/streets';
import { useEffect, useState } from 'react';
import { useRuntime } from './use-runtime';

/** Returns the street at `position`, or `null` during the lookup and without a match. */
export function useStreet(position: StreetQuery | null): Street | null {
  const { loadStreetNetwork, platform } = useRuntime();
  const [result, setResult] = useState<Coordinates & { street: Street | null }>();
  const lat = position?.lat;
  const lon = position?.lon;
  const heading = position?.heading;

  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    loadStreetNetwork()
      .then((lookup: StreetLookup) =>
        setResult({ lat, lon, street: lookup.findStreet({ lat, lon, heading }) }),
      )
      .catch(platform.reportError);
  }, [lat, lon, heading, loadStreetNetwork, platform]);

  return result && result.lat === lat && result.lon === lon ? result.street : null;
}
