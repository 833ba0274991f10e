import { isDeepStrictEqual } from 'node:util';
import type { SourceParkingZone } from '@guide/core/dataset';
import { createSearchKey } from '@guide/core/text';
import { getParkingZoneKey } from '@guide/dataset';
import { not } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { parkingZoneFeed } from './feeds';
import { parkingZones } from './tables';

function getCityCode({ code, city }: { code: string; city: string }): string {
  return createSearchKey(`${code}/${city}`);
}

export const parkingZoneImporter = createImporter<SourceParkingZone, typeof parkingZones>({
  table: parkingZones,
  feed: parkingZoneFeed,
  isLive: not(parkingZones.isRemoved),
  getKey: getParkingZoneKey,
  // A city has one zone of a code, also if a moderator drew it or its number has changed.
  matcher: {
    getRowCondition: () => undefined,
    createSearch(rows) {
      const liveRowsLast = rows.toSorted(
        (first, second) => Number(second.isRemoved) - Number(first.isRemoved),
      );
      const rowByCityCode = new Map(liveRowsLast.map((row) => [getCityCode(row), row]));
      return (zone) => {
        const row = rowByCityCode.get(getCityCode(zone));
        return row ? [{ row, confidence: 'certain', distanceMeters: 0 }] : [];
      };
    },
  },
  getLabel: ({ code, city }) => `${code}, ${city}`,
  getContentColumns: (zone, isSample) => ({
    code: zone.code,
    city: zone.city,
    polygon: zone.polygon,
    smsNumber: zone.smsNumber,
    tariffPerHour: zone.tariffPerHour,
    maxMinutes: zone.maxMinutes,
    billingIncrementMinutes: zone.billingIncrementMinutes,
    minimumMinutes: zone.minimumMinutes,
    paidPeriods: zone.paidPeriods,
    unknownDayTypes: zone.unknownDayTypes,
    dataDate: zone.dataDate,
    isSample,
  }),
  columnGroups: [['paidPeriods', 'unknownDayTypes']],
  // `dataDate` is the date of the tariff, so it has the tariff's origin.
  combineSources: ([topSource]) => ({ dataDate: topSource?.content.dataDate ?? null }),
  getDependentColumns: (row, { next }) => ({
    dataDate: row.tariffPerHour === next.tariffPerHour ? next.dataDate : row.dataDate,
    editedFields:
      (row.editedFields as (keyof typeof next)[] | null)?.filter(
        (field) => !isDeepStrictEqual(row[field], next[field]),
      ) ?? null,
  }),
  getInitialColumns: () => ({ isRemoved: false }),
  getRetiredColumns: () => ({ isRemoved: true }),
});
