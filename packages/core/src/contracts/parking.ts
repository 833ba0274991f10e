import { z } from 'zod';
import { calendarEntrySchema, completeYearSchema, swappedDaySchema } from '../domain/calendar';
import {
  parkingRecordSchema,
  parkingRuleSchema,
  parkingZoneSchema,
  vehicleSchema,
  parkingZoneInputSchema,
} from '../domain/parking';
import {
  changeVersionSchema,
  expectedVersionSchema,
  idParamsSchema,
  itemVersionsSchema,
} from '../lib/schemas';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';
import { pageQuerySchema, pageSchema } from './paging';

const dateParamsSchema = z.object({
  id: z.iso.date().startsWith('20', 'id must be a date from 2000 to 2099'),
});
const vehicleListSchema = z.object({
  vehicles: z.array(vehicleSchema),
  versions: itemVersionsSchema,
});

const parkingUploadSchema = z.object({
  record: parkingRecordSchema,
  /** Sent only by the installation that started the session, which receives the parking-end push. */
  deviceId: z.uuid().optional(),
});

export const parkingRoutes = {
  listZoneChanges: defineFeedRoute('parking-zones', 'public', parkingZoneSchema),
  listRuleChanges: defineFeedRoute('parking-rules', 'public', parkingRuleSchema),
  listSwappedDayChanges: defineFeedRoute('swapped-days', 'public', calendarEntrySchema),
  listSessionChanges: defineFeedRoute('parking-sessions', 'member', parkingRecordSchema),
  saveSession: defineRoute({
    method: 'POST',
    path: '/parking-sessions',
    summary: 'Store a version of a parking session and schedule its parking-end push',
    access: 'member',
    body: parkingUploadSchema,
  }),
  /**
   * A running session outlives a sign-out. The credential is the combination of `record.id`,
   * `deviceId` and `userId`, all random. Problem code: `not-found` unless a stored session has them,
   * has the same plate, zone and SMS number, and is running or ended less than a day ago.
   */
  updateSessionAfterSignOut: defineRoute({
    method: 'POST',
    path: '/parking-sessions/updates',
    summary: 'Store a later version of a session from the signed-out device that started it',
    access: 'public',
    body: parkingUploadSchema.required().extend({ userId: z.uuid() }),
  }),
};

export const vehicleRoutes = {
  listVehicles: defineRoute({
    method: 'GET',
    path: '/vehicles',
    summary: 'List the vehicles of the caller',
    access: 'member',
    response: vehicleListSchema,
  }),
  saveVehicle: defineRoute({
    method: 'PUT',
    path: '/vehicles/:id',
    summary: 'Create or change a vehicle, replacing any other with its plate',
    access: 'member',
    params: idParamsSchema,
    body: vehicleSchema.omit({ id: true }).extend({ version: changeVersionSchema }),
    response: vehicleListSchema,
  }),
  deleteVehicle: defineRoute({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle',
    access: 'member',
    params: idParamsSchema,
    query: z.object({
      version: z.coerce.number<number>().pipe(changeVersionSchema.unwrap()).optional(),
    }),
    response: vehicleListSchema,
  }),
};

const moderatedZoneSchema = parkingZoneSchema.extend({ version: z.string() });
export type ModeratedZone = z.infer<typeof moderatedZoneSchema>;

export const parkingModerationRoutes = {
  listZones: defineRoute({
    method: 'GET',
    path: '/moderation/parking-zones',
    summary: 'List parking zones by code, optionally filtered by code or city',
    access: 'moderator',
    query: pageQuerySchema,
    response: pageSchema.extend({ zones: z.array(moderatedZoneSchema) }),
  }),
  getZone: defineRoute({
    method: 'GET',
    path: '/moderation/parking-zones/:id',
    summary: 'Get the current version of a parking zone',
    access: 'moderator',
    params: idParamsSchema,
    response: z.object({ zone: moderatedZoneSchema }),
  }),
  /** Problem codes: `record-changed`, `zone-code-in-use`. */
  saveZone: defineRoute({
    method: 'PUT',
    path: '/moderation/parking-zones/:id',
    summary: 'Create or replace a parking zone',
    access: 'moderator',
    params: idParamsSchema,
    body: parkingZoneInputSchema.safeExtend({ expectedVersion: expectedVersionSchema }),
    response: z.object({ zone: parkingZoneSchema }),
    maxBodyBytes: 1024 * 1024,
  }),
  removeZone: defineRoute({
    method: 'DELETE',
    path: '/moderation/parking-zones/:id',
    summary: 'Remove a parking zone',
    access: 'moderator',
    params: idParamsSchema,
  }),
  listRules: defineRoute({
    method: 'GET',
    path: '/moderation/parking-rules',
    summary: 'List the imported parking rules by code, optionally filtered by code or city',
    access: 'moderator',
    query: pageQuerySchema,
    response: pageSchema.extend({ rules: z.array(parkingRuleSchema) }),
  }),
  listSwappedDays: defineRoute({
    method: 'GET',
    path: '/moderation/swapped-days',
    summary:
      'List the swapped working days and rest days, and the complete years, the latest first',
    access: 'moderator',
    response: z.object({
      swappedDays: z.array(swappedDaySchema),
      completeYears: z.array(completeYearSchema),
    }),
  }),
  saveSwappedDay: defineRoute({
    method: 'PUT',
    path: '/moderation/swapped-days/:id',
    summary: 'Declare a date a working day or a rest day',
    access: 'moderator',
    params: dateParamsSchema,
    body: swappedDaySchema.omit({ id: true }),
  }),
  removeSwappedDay: defineRoute({
    method: 'DELETE',
    path: '/moderation/swapped-days/:id',
    summary: 'Return a date to the ordinary calendar',
    access: 'moderator',
    params: dateParamsSchema,
  }),
  saveCalendarYear: defineRoute({
    method: 'PUT',
    path: '/moderation/calendar-years/:id',
    summary: 'State whether every swapped day of a year has been entered',
    access: 'moderator',
    params: completeYearSchema,
    body: z.object({ isComplete: z.boolean() }),
  }),
};
