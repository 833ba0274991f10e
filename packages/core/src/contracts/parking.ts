import { z } from 'zod';
import { swappedDaySchema } from '../domain/calendar';
import {
  parkingRecordSchema,
  parkingZoneSchema,
  vehicleSchema,
  parkingZoneInputSchema,
} from '../domain/parking';
import { idParamsSchema } from '../lib/schemas';
import { defineRoute } from './api';
import { defineFeedRoute } from './feeds';
import { pageQuerySchema, pageSchema } from './paging';

const dateParamsSchema = z.object({
  id: z.iso.date().startsWith('20', 'id must be a date from 2000 to 2099'),
});
const vehicleListSchema = z.object({ vehicles: z.array(vehicleSchema) });

export const parkingUploadSchema = z.object({
  record: parkingRecordSchema,
  /** The installation that started the session. Only it receives the parking-end push. */
  deviceId: z.uuid(),
});

export const parkingRoutes = {
  listZoneChanges: defineFeedRoute('parking-zones', 'public', parkingZoneSchema),
  listSwappedDayChanges: defineFeedRoute('swapped-days', 'public', swappedDaySchema),
  listSessions: defineRoute({
    method: 'GET',
    path: '/parking-sessions',
    summary: 'List the parking sessions of the caller, in pages ordered by id',
    access: 'member',
    query: z.object({ afterId: z.uuid().optional() }),
    response: z.object({ records: z.array(parkingRecordSchema), hasMore: z.boolean() }),
  }),
  saveSession: defineRoute({
    method: 'POST',
    path: '/parking-sessions',
    summary: 'Store a version of a parking session and schedule its parking-end push',
    access: 'member',
    body: parkingUploadSchema,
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
    body: vehicleSchema.omit({ id: true }),
    response: vehicleListSchema,
  }),
  deleteVehicle: defineRoute({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle',
    access: 'member',
    params: idParamsSchema,
    response: vehicleListSchema,
  }),
};

export const parkingModerationRoutes = {
  listZones: defineRoute({
    method: 'GET',
    path: '/moderation/parking-zones',
    summary: 'List parking zones by code, optionally filtered by code or city',
    access: 'moderator',
    query: pageQuerySchema,
    response: pageSchema.extend({ zones: z.array(parkingZoneSchema) }),
  }),
  saveZone: defineRoute({
    method: 'PUT',
    path: '/moderation/parking-zones/:id',
    summary: 'Create or replace a parking zone',
    access: 'moderator',
    params: idParamsSchema,
    body: parkingZoneInputSchema,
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
  listSwappedDays: defineRoute({
    method: 'GET',
    path: '/moderation/swapped-days',
    summary: 'List the swapped working days and rest days, the latest first',
    access: 'moderator',
    response: z.object({ swappedDays: z.array(swappedDaySchema) }),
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
};
