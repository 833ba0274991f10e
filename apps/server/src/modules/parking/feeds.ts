import type { SwappedDay } from '@guide/core/calendar';
import { parkingRoutes } from '@guide/core/contracts/parking';
import type { ParkingZone } from '@guide/core/parking';
import { and, not } from 'drizzle-orm';
import { createReadOnlyView, isAnyOf } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { parkingZones, swappedDays } from './tables';

export const parkingZoneView = createReadOnlyView(parkingZones);

export function convertToParkingZone(row: typeof parkingZones.$inferSelect): ParkingZone {
  return {
    id: row.id,
    code: row.code,
    city: row.city,
    polygon: row.polygon,
    smsNumber: row.smsNumber,
    tariffPerHour: row.tariffPerHour,
    maxMinutes: row.maxMinutes ?? undefined,
    billingIncrementMinutes: row.billingIncrementMinutes ?? undefined,
    minimumMinutes: row.minimumMinutes ?? undefined,
    paidPeriods: row.paidPeriods ?? undefined,
    dataDate: row.dataDate ?? undefined,
    isSample: row.isSample || undefined,
  };
}

export const parkingZoneFeed: PublicFeed<ParkingZone> = {
  name: 'parking-zones',
  route: parkingRoutes.listZoneChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction
      .select()
      .from(parkingZones)
      .where(and(isAnyOf(parkingZones.id, ids), not(parkingZones.isRemoved)));
    return rows.map(convertToParkingZone);
  },
};

export const swappedDayFeed: PublicFeed<SwappedDay> = {
  name: 'swapped-days',
  route: parkingRoutes.listSwappedDayChanges,
  loadRecords: (transaction, ids) =>
    transaction.select().from(swappedDays).where(isAnyOf(swappedDays.id, ids)),
};
