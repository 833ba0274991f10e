import { randomUUID } from 'node:crypto';
import type { ParkingRecord } from '@guide/core/parking';
import { formatTimestamp, HOUR_MS } from '@guide/core/time';

export function createActiveParkingRecord(plannedEndMs: number): ParkingRecord {
  return {
    id: randomUUID(),
    version: 1,
    state: 'active',
    plate: 'ABC123',
    zoneCode: 'Z1',
    city: 'Budapest',
    smsNumber: '+12025550101',
    startAt: formatTimestamp(plannedEndMs - HOUR_MS),
    plannedEndAt: formatTimestamp(plannedEndMs),
    endAt: null,
    costEstimate: 0,
    isStartConfirmed: true,
    isStopAutomatic: false,
  };
}
