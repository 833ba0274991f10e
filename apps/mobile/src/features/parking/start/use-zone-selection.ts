import type { LocationFix } from '@guide/core/geo';
import {
  getAccuracyMeters,
  getPaymentState,
  isManualEntryCurrent,
  MAX_ZONE_CODE_LENGTH,
  selectZoneFix,
  type ManualZoneEntry,
  type ZoneDetection,
} from '@guide/core/parking';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRuntime } from '../../../hooks/use-runtime';
import { useRuleIndex, useSwappedDays, useZoneIndex } from '../use-parking-state';

const NO_DETECTION: ZoneDetection = { zone: null, neighbors: [] };

interface ZoneEntry extends ManualZoneEntry {
  /** The user reads a code from the sign, whereas a link carries a detected one. */
  source: 'user' | 'link';
}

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

/** Handles `/parking?zone=<code>`, which the offer on arrival opens. */
function useZoneLink(selectCode: (code: string) => void): void {
  const { zone: linkedCode } = useLocalSearchParams<{ zone?: string | string[] }>();
  // The global router rejects calls during the first render of a cold start.
  const navigation = useNavigation<{ setParams(params: { zone: undefined }): void }>();
  const handleLink = useEffectEvent((code: string) => {
    navigation.setParams({ zone: undefined });
    selectCode(code.slice(0, MAX_ZONE_CODE_LENGTH));
  });
  useEffect(() => {
    if (typeof linkedCode === 'string') handleLink(linkedCode);
  }, [linkedCode]);
}

export type ZoneSelection = ReturnType<typeof useZoneSelection>;

/** The code follows the detected zone, unless `isManualEntryCurrent` accepts a manual entry. */
export function useZoneSelection(timeMs: number) {
  const { platform } = useRuntime();
  const index = useZoneIndex();
  const ruleIndex = useRuleIndex();
  const swappedDays = useSwappedDays();
  const fix = useZoneFix(timeMs);
  const [latestEntry, setLatestEntry] = useState<ZoneEntry | null>(null);

  function enterCode(code: string | null, source: ZoneEntry['source']): void {
    const enteredAtMs = platform.clock.getTimeMs();
    setLatestEntry(code === null ? null : { code, source, position: fix, enteredAtMs });
  }
  useZoneLink((code) => enterCode(code, 'link'));

  const detection = useMemo(
    () => (fix ? index.detectZone(fix, getAccuracyMeters(fix)) : NO_DETECTION),
    [index, fix],
  );
  const entry = latestEntry && isManualEntryCurrent(latestEntry, fix, timeMs) ? latestEntry : null;
  const code = entry?.code ?? detection.zone?.code ?? '';
  const mappedZone = useMemo(() => index.findZoneByCode(code, fix), [index, code, fix]);
  const zone = mappedZone
    ? ruleIndex.getTerms(mappedZone, timeMs)
    : ruleIndex.findTermsByCode(code.trim(), timeMs);
  const otherZone = zone && detection.zone?.code !== zone.code ? detection.zone : null;
  // A code that may have been retired must not contradict the sign.
  const suggestedCode =
    otherZone && ruleIndex.isCodeCurrent(otherZone, timeMs) ? otherZone.code : null;

  return {
    fix,
    detection,
    code,
    zone,
    payment: zone && getPaymentState(zone, timeMs, swappedDays),
    /** The code at the user's position, if it differs from the selected one. */
    suggestedCode,
    /** The position allows or suggests another zone. */
    hasAlternatives: detection.neighbors.length > 0 || otherZone !== null,
    /** The code may have been retired, and the user has not read it from the sign. */
    isCodeUnverified:
      zone !== null &&
      entry?.source !== 'user' &&
      !ruleIndex.isCodeCurrent(mappedZone ?? zone, timeMs),
    setManualCode: (code: string | null) => enterCode(code, 'user'),
  };
}
