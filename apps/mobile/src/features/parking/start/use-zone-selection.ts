import { getDistanceMeters, type LocationFix } from '@guide/core/geo';
import { createZoneIndex, type ZoneDetection } from '@guide/core/parking';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';

const UNKNOWN_ACCURACY_METERS = 30;
const NO_DETECTION: ZoneDetection = { zone: null, neighbors: [] };

function getAccuracyMeters(fix: LocationFix): number {
  return fix.accuracyMeters ?? UNKNOWN_ACCURACY_METERS;
}

function isJitter(previous: LocationFix, next: LocationFix): boolean {
  const accuracyMeters = getAccuracyMeters(next);
  const isMuchMoreAccurate = accuracyMeters < getAccuracyMeters(previous) / 2;
  return !isMuchMoreAccurate && getDistanceMeters(previous, next) < accuracyMeters;
}

/** At a boundary, jitter would change the zone between the user's check and their tap on Start. */
function useStableFix(): LocationFix | null {
  const { store } = useRuntime().location;
  const [fix, setFix] = useState(store.getState().fix);
  useEffect(() => {
    function updateFix(): void {
      const next = store.getState().fix;
      setFix((previous) => (previous && next && isJitter(previous, next) ? previous : next));
    }
    updateFix();
    return store.subscribe(updateFix);
  }, [store]);
  return fix;
}

export type ZoneSelection = ReturnType<typeof useZoneSelection>;

/** The code follows the detected zone until the user enters one. */
export function useZoneSelection() {
  const zones = useStore(useRuntime().publicData.parkingZones.store, (state) => state.records);
  const fix = useStableFix();
  const [manualCode, setManualCode] = useState<string | null>(null);

  const index = useMemo(() => createZoneIndex(zones), [zones]);
  const detection = useMemo(
    () => (fix ? index.detectZone(fix, getAccuracyMeters(fix)) : NO_DETECTION),
    [index, fix],
  );
  const code = manualCode ?? detection.zone?.code ?? '';
  const zone = useMemo(() => index.findZoneByCode(code, fix), [index, code, fix]);

  return { index, fix, detection, code, zone, setManualCode };
}
