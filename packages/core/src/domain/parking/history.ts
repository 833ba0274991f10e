import { formatLocalDate } from '../../lib/time';
import type { ParkingRecord } from './parking-session';

export interface ParkingMonth {
  /** YYYY-MM in Europe/Budapest. */
  month: string;
  totalCost: number;
  /** Every record's cost is known to equal the operator's bill. */
  isExact: boolean;
  records: ParkingRecord[];
}

/** Keeps the highest version of each session, and sorts the latest start first. */
export function mergeParkingRecords(records: readonly ParkingRecord[]): ParkingRecord[] {
  const recordsById = new Map<string, ParkingRecord>();
  for (const record of records) {
    const knownVersion = recordsById.get(record.id)?.version ?? -1;
    if (record.version > knownVersion) recordsById.set(record.id, record);
  }
  return [...recordsById.values()].sort(
    (first, second) => Date.parse(second.startAt) - Date.parse(first.startAt),
  );
}

/** Groups `records` by the month in which they started, keeping their order. */
export function groupRecordsByMonth(records: readonly ParkingRecord[]): ParkingMonth[] {
  const groupsByMonth = new Map<string, ParkingMonth>();
  for (const record of records) {
    const month = formatLocalDate(Date.parse(record.startAt)).slice(0, 7);
    const group = groupsByMonth.get(month) ?? { month, totalCost: 0, isExact: true, records: [] };
    group.totalCost += record.costEstimate;
    group.isExact &&= record.costAccuracy === 'exact';
    group.records.push(record);
    groupsByMonth.set(month, group);
  }
  return [...groupsByMonth.values()];
}
