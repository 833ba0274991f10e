import { randomBytes, randomUUID } from 'node:crypto';
import type { RouteInput } from '@guide/core/api';
import {
  parkingModerationRoutes,
  parkingRoutes,
  vehicleRoutes,
} from '@guide/core/contracts/parking';
import { HOUR_MS } from '@guide/core/time';
import { createActiveParkingRecord } from '../parking-record';
import { defineSample, type SampleContext } from './sample-definition';

const SWAPPED_DAY_INPUT = { params: { id: '2027-12-11' }, body: { isWorkingDay: true } };

function createSessionInput({ server }: SampleContext) {
  const record = createActiveParkingRecord(server.clock.getTimeMs() + HOUR_MS);
  return { body: { deviceId: randomUUID(), record } };
}

function createVehicleInput() {
  return { params: { id: randomUUID() }, body: { plate: 'ABC123', label: '' } };
}

function createZoneInput(): RouteInput<typeof parkingModerationRoutes.saveZone> {
  return {
    params: { id: randomUUID() },
    body: {
      code: randomBytes(6).toString('hex'),
      city: 'Budapest',
      // prettier-ignore
      polygon: { type: 'MultiPolygon', coordinates: [[[[19, 47], [19.01, 47], [19, 47.01], [19, 47]]]] },
      smsNumber: '+12025550101',
      tariffPerHour: 600,
      paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1080 }],
    },
  };
}

export const PARKING_SAMPLES = [
  defineSample(parkingRoutes.saveSession, createSessionInput),
  defineSample(parkingRoutes.updateSessionAfterSignOut, async (context) => {
    const { body } = createSessionInput(context);
    await context.member.api.request(parkingRoutes.saveSession, { body });
    const record = { ...body.record, version: body.record.version + 1 };
    return { body: { ...body, record, userId: context.member.user.id } };
  }),
  defineSample(vehicleRoutes.saveVehicle, createVehicleInput),
  defineSample(vehicleRoutes.deleteVehicle, async ({ member }) => {
    const input = createVehicleInput();
    await member.api.request(vehicleRoutes.saveVehicle, input);
    return { params: input.params, query: {} };
  }),
  defineSample(parkingModerationRoutes.saveZone, createZoneInput),
  ...[parkingModerationRoutes.getZone, parkingModerationRoutes.removeZone].map((route) =>
    defineSample(route, async ({ moderator }) => {
      const input = createZoneInput();
      await moderator.api.request(parkingModerationRoutes.saveZone, input);
      return { params: input.params };
    }),
  ),
  defineSample(parkingModerationRoutes.saveCalendarYear, () => ({
    params: { id: '2027' },
    body: { isComplete: true },
  })),
  defineSample(parkingModerationRoutes.saveSwappedDay, () => SWAPPED_DAY_INPUT),
  defineSample(parkingModerationRoutes.removeSwappedDay, async ({ moderator }) => {
    await moderator.api.request(parkingModerationRoutes.saveSwappedDay, SWAPPED_DAY_INPUT);
    return { params: SWAPPED_DAY_INPUT.params };
  }),
];
