import type { LocationFix } from '@guide/core/geo';
import {
  createZoneIndex,
  getAccuracyMeters,
  isManualEntryCurrent,
  selectZoneFix,
  type ManualZoneEntry,
  type ZoneDetection,
} from '@guide/core/parking';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';

const NO_DETECTION: ZoneDetection = { zone: null, neighbors: [] };

function useZoneFix(timeMs: number): LocationFix | null {
  const { store } = useRuntime().location;
  const [fix, setFix] = useState(() => selectZoneFix(null, store.getState().fix, timeMs));
  useEffect(() => {
    function updateFix(): void {
      const latestFix = store.getState().fix;
      setFix((previous) => selectZoneFix(previous, latestFix, timeMs));
    }
    updateFix();
    return store.subscribe(updateFix);
  }, [store, timeMs]);
  return fix;
}

export type ZoneSelection = ReturnType<typeof useZoneSelection>;

/** The code follows the detected zone, unless `isManualEntryCurrent` accepts a manual entry. */
export function useZoneSelection(timeMs: number) {
  const { publicData, platform } = useRuntime();
  const zones = useStore(publicData.parkingZones.store, (state) => state.records);
  const fix = useZoneFix(timeMs);
  const [manualEntry, setManualEntry] = useState<ManualZoneEntry | null>(null);

  const index = useMemo(() => createZoneIndex(zones), [zones]);
  const detection = useMemo(
    () => (fix ? index.detectZone(fix, getAccuracyMeters(fix)) : NO_DETECTION),
    [index, fix],
  );
  const code =
    manualEntry && isManualEntryCurrent(manualEntry, fix, timeMs)
      ? manualEntry.code
      : (detection.zone?.code ?? '');
  const zone = useMemo(() => index.findZoneByCode(code, fix), [index, code, fix]);

  return {
    index,
    fix,
    detection,
    code,
    zone,
    /** The position allows or suggests another zone. */
    hasAlternatives:
      detection.neighbors.length > 0 ||
      (detection.zone !== null && detection.zone.code !== zone?.code),
    setManualCode: (manualCode: string | null) =>
      setManualEntry(
        manualCode === null
          ? null
          : { code: manualCode, position: fix, enteredAtMs: platform.clock.getTimeMs() },
      ),
  };
}
