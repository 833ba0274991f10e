import { BUDAPEST_CENTER, getDistanceMeters, type Coordinates } from '@guide/core/geo';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import type { LocationState } from '../../../runtime/location-tracker';

/** Ignoring smaller movements keeps GPS noise from reordering a list during a tap. */
const MIN_MOVEMENT_METERS = 25;

function getNextPosition(
  previous: Coordinates | null,
  { permission, fix }: LocationState,
): Coordinates | null {
  if (permission !== 'granted') return null;
  if (!fix || (previous && getDistanceMeters(previous, fix) < MIN_MOVEMENT_METERS)) return previous;
  return { lat: fix.lat, lon: fix.lon };
}

/** Returns the origin of list distances: the user's position, or `BUDAPEST_CENTER` without one. */
export function useSearchOrigin(): { origin: Coordinates; isUserPosition: boolean } {
  const { store } = useRuntime().location;
  const [position, setPosition] = useState(() => getNextPosition(null, store.getState()));

  useEffect(() => {
    const updatePosition = () =>
      setPosition((previous) => getNextPosition(previous, store.getState()));
    updatePosition();
    return store.subscribe(updatePosition);
  }, [store]);

  return { origin: position ?? BUDAPEST_CENTER, isUserPosition: position !== null };
}
