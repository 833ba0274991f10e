import type { CalendarEntry } from '@guide/core/calendar';
import { parkingRoutes } from '@guide/core/contracts/parking';
import type { ParkingRule, ParkingZone } from '@guide/core/parking';
import { and, not } from 'drizzle-orm';
import { createReadOnlyView, isAnyOf } from '../../infrastructure/database';
import type { PublicFeed } from '../../infrastructure/feeds';
import { completeYears, parkingRules, parkingZones, swappedDays } from './tables';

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
    unknownDayTypes: row.unknownDayTypes ?? undefined,
    dataDate: row.dataDate ?? undefined,
    editedFields: row.editedFields ?? undefined,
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

export function convertToParkingRule({
  id,
  content,
}: typeof parkingRules.$inferSelect): ParkingRule {
  return { id, ...content };
}

export const parkingRuleFeed: PublicFeed<ParkingRule> = {
  name: 'parking-rules',
  route: parkingRoutes.listRuleChanges,
  async loadRecords(transaction, ids) {
    const rows = await transaction
      .select()
      .from(parkingRules)
      .where(and(isAnyOf(parkingRules.id, ids), not(parkingRules.isRemoved)));
    return rows.map(convertToParkingRule);
  },
};

export const swappedDayFeed: PublicFeed<CalendarEntry> = {
  name: 'swapped-days',
  route: parkingRoutes.listSwappedDayChanges,
  async loadRecords(transaction, ids) {
    // Both tables have a few rows a year, and PostgreSQL cannot compare a year with a date.
    const entries = [
      ...(await transaction.select().from(swappedDays)),
      ...(await transaction.select().from(completeYears)),
    ];
    return entries.filter(({ id }) => ids.includes(id));
  },
};
