import { z } from 'zod';
import { defineRoute } from '../api';
import { notificationPreferencesSchema } from './preferences';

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
  /** The registration ends with the caller's session, so signing out removes it. */
  registerDevice: defineRoute({
    method: 'PUT',
    path: '/devices/:id',
    summary: "Register an installation for the caller's push messages",
    access: 'member',
    params: z.object({ id: z.uuid() }),
    body: z.object({ pushToken: z.string().min(1).max(256) }),
  }),
};
