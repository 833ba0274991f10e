import { z } from 'zod';
import { notificationPreferencesSchema, preferenceChangeSchema } from '../domain/notifications';
import { idParamsSchema, itemVersionsSchema } from '../lib/schemas';
import { defineRoute } from './api';

const preferenceDocumentSchema = notificationPreferencesSchema.extend({
  versions: itemVersionsSchema,
});

export const notificationRoutes = {
  getPreferences: defineRoute({
    method: 'GET',
    path: '/account/notification-preferences',
    summary: 'Get the notification preferences of the caller',
    access: 'member',
    response: preferenceDocumentSchema,
  }),
  /** The response shows whether an opt-in was applied: a newer opt-out overrides it. */
  changePreference: defineRoute({
    method: 'PATCH',
    path: '/account/notification-preferences',
    summary: 'Turn one promotion category or road event type on or off for the caller',
    access: 'member',
    body: preferenceChangeSchema,
    response: preferenceDocumentSchema,
  }),
  /** The registration ends with the caller's session, so signing out removes it. */
  registerDevice: defineRoute({
    method: 'PUT',
    path: '/devices/:id',
    summary: "Register an installation for the caller's push messages",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ pushToken: z.string().min(1).max(256) }),
  }),
};
