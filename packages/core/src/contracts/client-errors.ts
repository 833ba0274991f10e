import { z } from 'zod';
import { errorChainSchema } from '../domain/client-errors';
import { timestampSchema } from '../lib/time';
import { appVersionSchema, defineRoute } from './api';
import { pageQuerySchema, pageSchema } from './paging';

export const clientErrorSchema = z.object({
  appVersion: appVersionSchema,
  platform: z.enum(['android', 'ios']),
  /** The error ended the app's process. */
  isFatal: z.boolean(),
  chain: errorChainSchema,
});
export type ClientError = z.infer<typeof clientErrorSchema>;

const errorGroupSchema = clientErrorSchema.extend({
  id: z.string(),
  reportCount: z.int(),
  firstReportedAt: timestampSchema,
  lastReportedAt: timestampSchema,
});

export const clientErrorRoutes = {
  reportError: defineRoute({
    method: 'POST',
    path: '/client-errors',
    summary: 'Report an error of the app, anonymously',
    access: 'public',
    body: clientErrorSchema,
    maxBodyBytes: 16 * 1024,
    allowsOutdatedApp: true,
  }),
  listErrors: defineRoute({
    method: 'GET',
    path: '/moderation/client-errors',
    summary: 'List the distinct errors of the app by version, newest first, and then by frequency',
    access: 'moderator',
    query: pageQuerySchema.extend({ appVersion: appVersionSchema.optional() }),
    response: pageSchema.extend({
      errors: z.array(errorGroupSchema),
      /** Every version with an error, whatever the filter. */
      versions: z.array(errorGroupSchema.pick({ appVersion: true, reportCount: true })),
    }),
  }),
};
