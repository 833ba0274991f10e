import type { Coordinates } from '@guide/core/geo';
import {
  createRuleIndex,
  createZoneIndex,
  getPaymentState,
  type PaymentState,
  type ZoneTerms,
} from '@guide/core/parking';
import type { StoreApi } from 'zustand/vanilla';
import type { RuntimeContext } from '../../../runtime/runtime-context';

interface ZoneAtPosition {
  zone: ZoneTerms;
  isInside: boolean;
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
    /**
     * Returns the zone at or beside `position`, and whether it must be paid for now. On a boundary the
     * position may be on the wrong side, so a zone that may charge precedes a free one.
     */
    findParkingAt(position: Coordinates): ZoneAtPosition | null {
      const timeMs = clock.getTimeMs();
      const swappedDays = publicData.swappedDays.store.getState().records;
      const { zone: containingZone, neighbors } = getZoneIndex().detectZone(position, 0);
      const matches = (containingZone ? [containingZone, ...neighbors] : neighbors).map(
        (record) => {
          const zone = getRuleIndex().getTerms(record, timeMs);
          const payment = getPaymentState(zone, timeMs, swappedDays);
          return { zone, isInside: record === containingZone, payment };
        },
      );
      return matches.find(({ payment }) => payment.status !== 'unpaid') ?? matches[0] ?? null;
    },
  };
}
