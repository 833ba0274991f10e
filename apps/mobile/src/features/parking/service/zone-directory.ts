import type { Coordinates } from '@guide/core/geo';
import {
  createRuleIndex,
  createZoneIndex,
  getPaymentState,
  NEIGHBOR_MARGIN_METERS,
  type PaymentState,
  type ZoneTerms,
} from '@guide/core/parking';
import type { StoreApi } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';

interface ZoneAtPosition {
  zone: ZoneTerms;
  /** 0 inside the zone. */
  distanceMeters: number;
  payment: PaymentState;
}

/** Returns a function that builds the index at its first call after each change of the records. */
function createIndexGetter<TRecord, TIndex>(
  store: Pick<StoreApi<{ records: readonly TRecord[] }>, 'getState'>,
  createIndex: (records: readonly TRecord[]) => TIndex,
): () => TIndex {
  let cache: { records: readonly TRecord[]; index: TIndex } | undefined;
  return () => {
    const { records } = store.getState();
    if (cache?.records !== records) cache = { records, index: createIndex(records) };
    return cache.index;
  };
}

export type ZoneDirectory = ReturnType<typeof createZoneDirectory>;

/** Looks up the replicated zones, with the parking rules of the current day applied. */
export function createZoneDirectory({ publicData, platform: { clock } }: RuntimeContext) {
  const getZoneIndex = createIndexGetter(publicData.parkingZones.store, createZoneIndex);
  const getRuleIndex = createIndexGetter(publicData.parkingRules.store, createRuleIndex);

  return {
    getZoneIndex,
    getRuleIndex,
    /** Of several zones with `code`, returns the one nearest to `position`. */
    findZoneByCode(code: string, position: Coordinates | null): ZoneTerms | null {
      const zone = getZoneIndex().findZoneByCode(code, position);
      return zone
        ? getRuleIndex().getTerms(zone, clock.getTimeMs())
        : getRuleIndex().findTermsByCode(code.trim(), clock.getTimeMs());
    },
    /** Returns the zone at `position`, or else the nearest, and whether it must be paid for now. */
    findParkingAt(
      position: Coordinates,
      radiusMeters = NEIGHBOR_MARGIN_METERS,
    ): ZoneAtPosition | null {
      const match = getZoneIndex().findNearestZone(position, radiusMeters);
      if (!match) return null;
      const timeMs = clock.getTimeMs();
      const zone = getRuleIndex().getTerms(match.zone, timeMs);
      const swappedDays = publicData.swappedDays.store.getState().records;
      const payment = getPaymentState(zone, timeMs, swappedDays);
      return { zone, distanceMeters: match.distanceMeters, payment };
    },
  };
}
