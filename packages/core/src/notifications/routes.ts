import { z } from 'zod';
import { defineRoute } from '../api';
import { notificationPreferencesSchema } from './preferences';

const deviceParamsSchema = z.object({ id: z.uuid() });

export const notificationRoutes = {
  getPreferences: defineRoute({
    method: 'GET',
    path: '/account/notification-preferences',
    summary: 'Get the notification preferences of the caller, or null if none were saved',
    access: 'member',
    response: z.object({ preferences: notificationPreferencesSchema.nullable() }),
  }),
  savePreferences: defineRoute({
    method: 'PUT',
    path: '/account/notification-preferences',
    summary: 'Replace the notification preferences of the caller',
    access: 'member',
    body: notificationPreferencesSchema,
  }),
  registerDevice: defineRoute({
    method: 'PUT',
    path: '/devices/:id',
    summary: "Register an installation for the caller's push messages",
    access: 'member',
    params: deviceParamsSchema,
    body: z.object({ pushToken: z.string().min(1).max(256) }),
  }),
  /** Public, since a phone that signed out offline calls it later. The random id is the secret. */
  unregisterDevice: defineRoute({
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Stop the push messages to an installation',
    access: 'public',
    params: deviceParamsSchema,
  }),
};
