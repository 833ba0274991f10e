import type { SourceParkingZone } from '@guide/core/dataset';
import { getParkingZoneKey } from '@guide/dataset';
import { not } from 'drizzle-orm';
import { createImporter } from '../../infrastructure/importer';
import { parkingZoneFeed } from './feeds';
import { parkingZones } from './tables';

export const parkingZoneImporter = createImporter<SourceParkingZone, typeof parkingZones>({
  table: parkingZones,
  feed: parkingZoneFeed,
  isLive: not(parkingZones.isRemoved),
  getKey: getParkingZoneKey,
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
  getInitialColumns: () => ({ isRemoved: false }),
  getRetiredColumns: () => ({ isRemoved: true }),
});
